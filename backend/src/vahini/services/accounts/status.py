"""Suspending and restoring a locked user. A deleted user's suspension stays on the phone."""

import hmac

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import NoticeKind, UserStatus
from vahini.domain.sms import SmsSubject
from vahini.messages import render_message
from vahini.models.account import SuspendedPhone, User
from vahini.models.message import Notice
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.events import Topic
from vahini.services.common.context import Context
from vahini.services.notifications.notices import add_notice
from vahini.services.notifications.outbox import queue_sms


async def suspend_user(
    context: Context, session: AsyncSession, user: User, reason: str, *, is_automatic: bool = True
) -> None:
    user.awaits_suspension_review = is_automatic
    user.suspension_reason = reason
    user.suspended_at = context.get_now()
    if user.status is UserStatus.DELETED:
        await insert_suspended_phone(context, session, user.phone)
    else:
        user.status = UserStatus.SUSPENDED
        _announce_status(context, session, user, NoticeKind.ACCOUNT_SUSPENDED)


async def restore_user(context: Context, session: AsyncSession, user: User) -> None:
    user.awaits_suspension_review = False
    user.suspension_reason = None
    user.suspended_at = None
    user.restored_at = context.get_now()
    await _delete_suspended_phone(context, session, user.phone)
    if user.status is UserStatus.SUSPENDED:
        user.status = UserStatus.ACTIVE
        _announce_status(context, session, user, NoticeKind.ACCOUNT_RESTORED)


def _announce_status(context: Context, session: AsyncSession, user: User, kind: NoticeKind) -> None:
    now = context.get_now()
    add_notice(
        session, Notice(user_id=user.id, kind=kind, reason=user.suspension_reason, created_at=now)
    )
    queue_sms(
        session, user, render_message(user.language, kind), now, subject=SmsSubject(kind, user.id)
    )
    publish_change(session, user.id, Topic.ACCOUNT, Topic.DRIVER)
    publish_change(session, OPERATORS, Topic.OPERATIONS)


def _hash_phone(context: Context, phone: str) -> str:
    key = context.settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"suspended-phone:{phone}".encode(), "sha256").hexdigest()


async def insert_suspended_phone(context: Context, session: AsyncSession, phone: str) -> None:
    await session.merge(SuspendedPhone(phone_hash=_hash_phone(context, phone)))


async def _delete_suspended_phone(context: Context, session: AsyncSession, phone: str) -> None:
    is_same_phone = SuspendedPhone.phone_hash == _hash_phone(context, phone)
    await session.execute(delete(SuspendedPhone).where(is_same_phone))


async def is_phone_suspended(context: Context, session: AsyncSession, phone: str) -> bool:
    return await session.get(SuspendedPhone, _hash_phone(context, phone)) is not None
