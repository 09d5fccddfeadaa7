"""Codes are hashed outside transactions: waiting for a thread must not hold a connection."""

import asyncio
import logging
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
from vahini.services.accounts.profiles import find_user_by_phone
from vahini.services.accounts.sessions import create_session
from vahini.services.common.audit import record_operator_action
from vahini.services.common.context import Context

CODE_LIFETIME = timedelta(minutes=5)
RESEND_DELAY = timedelta(seconds=30)
SEND_LIMIT_WINDOW = timedelta(hours=1)
MAX_SENDS_PER_PHONE = 5
# Carriers put many phones behind one address.
MAX_SENDS_PER_ADDRESS = 1000
MAX_FAILED_ATTEMPTS = 5
LOCK_DURATION = timedelta(minutes=15)

logger = logging.getLogger(__name__)


async def request_code(context: Context, request: CodeRequest, client_address: str) -> CodeSentView:
    phone = request.phone
    code = f"{secrets.randbelow(10**6):06d}"
    async with context.begin_transaction() as session:
        challenge = await _lock_or_create_challenge(session, phone, context.get_now())
        now = context.get_now()
        _check_not_locked(challenge, now)
        await _check_send_limits(session, phone, client_address, now)
        send = SignInCodeSend(phone=phone, client_address=client_address, sent_at=now)
        session.add(send)

    # After the limits, so that a refused request costs no hash.
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    try:
        text = render_message(request.language, "sign_in_code", code=code)
        await context.adapters.sms_sender.send_sign_in_code(phone, text)
    except SmsUnavailableError as error:
        logger.warning("Sign-in code was not sent: %s", error)
        # A code that was never sent must not count towards the limits.
        async with context.begin_transaction() as session:
            await session.execute(delete(SignInCodeSend).where(SignInCodeSend.id == send.id))
        raise

    # After the SMS, so that a failed send leaves the previous code valid.
    async with context.begin_transaction() as session:
        challenge = await _lock_or_create_challenge(session, phone, now)
        challenge.code_hash = code_hash
        challenge.code_expires_at = now + CODE_LIFETIME
    return CodeSentView(phone=phone, resend_at=now + RESEND_DELAY, expires_at=now + CODE_LIFETIME)


async def verify_code(context: Context, phone: str, code: str) -> SessionView:
    # Concurrent guesses wait here, so those past MAX_FAILED_ATTEMPTS cost no hash.
    async with context.sign_in_locks_by_phone.get_lock(phone):
        async with context.open_autocommit_session() as session:
            challenge = await session.get(SignInChallenge, phone)
        code_hash = _get_valid_code_hash(challenge, context.get_now())
        is_match = await asyncio.to_thread(pbkdf2_sha256.verify, code, code_hash)
        return await _commit_attempt(context, phone, code_hash, is_match=is_match)


async def _commit_attempt(
    context: Context, phone: str, code_hash: str, *, is_match: bool
) -> SessionView:
    """Check the challenge again under its row lock: while `code_hash` was being compared, another
    worker may have used, replaced or locked it. `is_match` then stays undisclosed."""
    async with context.begin_transaction() as session:
        challenge = await session.get(SignInChallenge, phone, with_for_update=True)
        now = context.get_now()
        if challenge is None or _get_valid_code_hash(challenge, now) != code_hash:
            raise SignInCodeExpiredError("code was used or replaced during verification")
        if is_match:
            await session.delete(challenge)
            user = await find_user_by_phone(session, phone)
            return SessionView(
                token=create_session(context, session, phone),
                user=None if user is None else UserView.model_validate(user),
            )
        error = _record_failed_attempt(challenge, now)
    # Commit before raising: a rollback would reset failed_attempt_count.
    raise error


async def unlock_sign_in(context: Context, operator: User, phone: str) -> None:
    async with context.begin_transaction() as session:
        await session.execute(delete(SignInChallenge).where(SignInChallenge.phone == phone))
        await session.execute(delete(SignInCodeSend).where(SignInCodeSend.phone == phone))
        user = await find_user_by_phone(session, phone)
        user_id = None if user is None else user.id
        record_operator_action(context, session, operator, "unlock_sign_in", user_id)


async def _lock_or_create_challenge(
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


def _check_not_locked(challenge: SignInChallenge, now: datetime) -> None:
    if challenge.locked_until is not None and challenge.locked_until > now:
        raise SignInLockedError("phone is locked", retry_at=challenge.locked_until)


def _get_valid_code_hash(challenge: SignInChallenge | None, now: datetime) -> str:
    if challenge is not None:
        _check_not_locked(challenge, now)
    if challenge is None or challenge.code_hash is None or challenge.code_expires_at <= now:
        raise SignInCodeExpiredError("phone has no valid code; request a new one")
    return challenge.code_hash


def _record_failed_attempt(challenge: SignInChallenge, now: datetime) -> VahiniError:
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


async def _check_send_limits(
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
        sent_at = await _find_nth_latest_send_time(session, condition, max_count)
        if sent_at is not None and sent_at + window > now:
            raise error_type(
                f"limit of {max_count} codes per {window.total_seconds():.0f} s was reached",
                retry_at=sent_at + window,
            )


async def _find_nth_latest_send_time(
    session: AsyncSession, condition: ColumnElement[bool], position: int
) -> datetime | None:
    sent_at = SignInCodeSend.sent_at
    result = await session.scalars(
        select(sent_at).where(condition).order_by(sent_at.desc()).offset(position - 1).limit(1)
    )
    return result.one_or_none()
