from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import NoticeKind
from vahini.models.account import USER_IS_NOT_DELETED, USER_IS_OPERATOR, User
from vahini.models.message import Notice
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.events import Topic
from vahini.schemas.notices import UnreadCountView
from vahini.services.common.context import Context


def add_notice(session: AsyncSession, notice: Notice) -> None:
    session.add(notice)
    publish_change(session, notice.user_id, Topic.NOTICES)


async def notify_operators(
    session: AsyncSession,
    kind: NoticeKind,
    now: datetime,
    ticket_id: UUID | None = None,
    *,
    subject_user_id: UUID | None = None,
) -> None:
    session.add_all(
        Notice(
            user_id=operator.id,
            kind=kind,
            ticket_id=ticket_id,
            subject_user_id=subject_user_id,
            created_at=now,
        )
        for operator in await list_operators(session)
    )
    publish_change(session, OPERATORS, Topic.NOTICES, Topic.OPERATIONS)


async def list_operators(session: AsyncSession) -> Sequence[User]:
    return (await session.scalars(select(User).where(USER_IS_OPERATOR, USER_IS_NOT_DELETED))).all()


async def count_unread_notices(context: Context, user: User) -> UnreadCountView:
    query = select(func.count()).where(Notice.user_id == user.id, Notice.read_at.is_(None))
    async with context.begin_transaction() as session:
        return UnreadCountView(unread_count=await session.scalar(query))


async def mark_notices_read(context: Context, user: User, until: datetime) -> None:
    async with context.begin_transaction() as session:
        await session.execute(
            update(Notice)
            .where(Notice.user_id == user.id, Notice.read_at.is_(None), Notice.created_at <= until)
            .values(read_at=context.get_now())
        )
        publish_change(session, user.id, Topic.NOTICES)
