import asyncio
import secrets
from datetime import datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.errors import (
    RateLimitedError,
    ResendTooSoonError,
    SignInCodeExpiredError,
    SignInLockedError,
    SmsUnavailableError,
    VahiniError,
    WrongSignInCodeError,
)
from vahini.messages import render_message
from vahini.models.account import SignInChallenge, SignInCodeSend, User
from vahini.schemas.accounts import CodeRequest, CodeSentView, SessionView, UserView
from vahini.services.accounts import find_user_by_phone
from vahini.services.audit import record_operator_action
from vahini.services.context import Context
from vahini.services.sessions import create_session

CODE_LIFETIME = timedelta(minutes=5)
RESEND_DELAY = timedelta(seconds=30)
SEND_LIMIT_WINDOW = timedelta(hours=1)
MAX_SENDS_PER_PHONE = 5
# Carriers put many phones behind one address.
MAX_SENDS_PER_ADDRESS = 1000
MAX_FAILED_ATTEMPTS = 5
LOCK_DURATION = timedelta(minutes=15)


async def request_code(context: Context, request: CodeRequest, client_address: str) -> CodeSentView:
    phone = request.phone
    code = f"{secrets.randbelow(10**6):06d}"
    async with context.begin_transaction() as session:
        challenge = await lock_or_create_challenge(session, phone, context.get_now())
        now = context.get_now()
        check_not_locked(challenge, now)
        await check_send_limits(session, phone, client_address, now)
        challenge.code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
        challenge.code_expires_at = now + CODE_LIFETIME
        send = SignInCodeSend(phone=phone, client_address=client_address, sent_at=now)
        session.add(send)

    try:
        text = render_message(request.language, "sign_in_code", code=code)
        await context.adapters.sms_sender.send_sms(phone, text)
    except SmsUnavailableError:
        # A code that was never sent must not use up her limits.
        async with context.begin_transaction() as session:
            await session.execute(delete(SignInCodeSend).where(SignInCodeSend.id == send.id))
        raise
    return CodeSentView(phone=phone, resend_at=now + RESEND_DELAY, expires_at=now + CODE_LIFETIME)


async def verify_code(context: Context, phone: str, code: str) -> SessionView:
    async with context.begin_transaction() as session:
        challenge = await session.get(SignInChallenge, phone, with_for_update=True)
        now = context.get_now()
        if challenge is not None:
            check_not_locked(challenge, now)
        if challenge is None or challenge.code_hash is None or challenge.code_expires_at <= now:
            raise SignInCodeExpiredError("phone has no valid code; request a new one")

        if await asyncio.to_thread(pbkdf2_sha256.verify, code, challenge.code_hash):
            await session.delete(challenge)
            user = await find_user_by_phone(session, phone)
            return SessionView(
                token=create_session(context, session, phone),
                user=None if user is None else UserView.model_validate(user),
            )
        refusal = record_failed_attempt(challenge, now)
    # Commit before raising: a rollback would reset failed_attempt_count.
    raise refusal


async def unlock_sign_in(context: Context, operator: User, phone: str) -> None:
    async with context.begin_transaction() as session:
        await session.execute(delete(SignInChallenge).where(SignInChallenge.phone == phone))
        await session.execute(delete(SignInCodeSend).where(SignInCodeSend.phone == phone))
        user = await find_user_by_phone(session, phone)
        user_id = None if user is None else user.id
        record_operator_action(context, session, operator, "unlock_sign_in", user_id)


async def lock_or_create_challenge(
    session: AsyncSession, phone: str, now: datetime
) -> SignInChallenge:
    # The no-op update locks and returns a row that already exists.
    result = await session.scalars(
        insert(SignInChallenge)
        .values(phone=phone, code_expires_at=now)
        .on_conflict_do_update(index_elements=[SignInChallenge.phone], set_={"phone": phone})
        .returning(SignInChallenge)
    )
    return result.one()


def check_not_locked(challenge: SignInChallenge, now: datetime) -> None:
    if challenge.locked_until is not None and challenge.locked_until > now:
        raise SignInLockedError("phone is locked", retry_at=challenge.locked_until)


def record_failed_attempt(challenge: SignInChallenge, now: datetime) -> VahiniError:
    challenge.failed_attempt_count += 1
    attempts_left = MAX_FAILED_ATTEMPTS - challenge.failed_attempt_count
    if attempts_left > 0:
        return WrongSignInCodeError("code does not match", attempts_left=attempts_left)
    challenge.failed_attempt_count = 0
    challenge.code_hash = None
    challenge.locked_until = now + LOCK_DURATION
    return SignInLockedError(
        f"phone is locked after {MAX_FAILED_ATTEMPTS} wrong codes", retry_at=challenge.locked_until
    )


async def check_send_limits(
    session: AsyncSession, phone: str, client_address: str, now: datetime
) -> None:
    is_same_phone = SignInCodeSend.phone == phone
    is_same_address = SignInCodeSend.client_address == client_address
    limits = [
        (RateLimitedError, is_same_address, MAX_SENDS_PER_ADDRESS, SEND_LIMIT_WINDOW),
        (RateLimitedError, is_same_phone, MAX_SENDS_PER_PHONE, SEND_LIMIT_WINDOW),
        (ResendTooSoonError, is_same_phone, 1, RESEND_DELAY),
    ]
    for error_type, condition, max_count, window in limits:
        sent_at = await find_nth_latest_send_time(session, condition, max_count)
        if sent_at is not None and sent_at + window > now:
            raise error_type(
                f"limit of {max_count} codes per {window.total_seconds():.0f} s was reached",
                retry_at=sent_at + window,
            )


async def find_nth_latest_send_time(
    session: AsyncSession, condition: ColumnElement[bool], rank: int
) -> datetime | None:
    sent_at = SignInCodeSend.sent_at
    result = await session.scalars(
        select(sent_at).where(condition).order_by(sent_at.desc()).offset(rank - 1).limit(1)
    )
    return result.one_or_none()
