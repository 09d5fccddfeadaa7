from dataclasses import dataclass
from datetime import timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.errors import ServiceUnavailableError, SignedInElsewhereError, UnauthenticatedError
from vahini.models.account import USER_IS_NOT_DELETED, AuthSession, User
from vahini.models.check_in import ReplacedSession
from vahini.realtime.publisher import publish_replacement
from vahini.services.common.context import TOKEN_ALGORITHM, Context

SESSION_LIFETIME = timedelta(days=60)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)
# How long a replaced session can still deliver an SOS.
REPLACED_SESSION_SOS_PERIOD = timedelta(hours=24)
TOKEN_CACHE_SIZE = 20_000

SELECT_CALLER = (
    select(AuthSession.phone, AuthSession.expires_at, User)
    .outerjoin(User, (User.phone == AuthSession.phone) & USER_IS_NOT_DELETED)
    .where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Caller:
    session_id: UUID
    phone: str
    # None until a new number has registered.
    user: User | None


def create_session(context: Context, session: AsyncSession, phone: str) -> str:
    """Store a session for `phone` and return its token. Only the row holds the expiry."""
    session_id = uuid4()
    expires_at = context.get_now() + SESSION_LIFETIME
    session.add(AuthSession(id=session_id, phone=phone, expires_at=expires_at))
    return jwt.encode({"sid": str(session_id)}, context.token_key, TOKEN_ALGORITHM)


@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def decode_session_id(context: Context, token: str) -> UUID:
    """Only a validly signed token is cached. Expiry and revocation are in the session's row."""
    try:
        claims = jwt.decode(
            token, context.token_key, [TOKEN_ALGORITHM], options={"require": ["sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("token is missing, malformed or wrongly signed") from error
    return UUID(claims["sid"])


async def authenticate_session(context: Context, session_id: UUID) -> Caller:
    """This is a request's first query, so an overloaded worker sheds load here: the requests
    that it has admitted still finish in time."""
    if context.authentication_slots.locked():
        raise ServiceUnavailableError("too many requests are waiting for the database")
    now = context.get_now()
    async with context.authentication_slots, context.open_autocommit_session() as session:
        row = (await session.execute(SELECT_CALLER, {"session_id": session_id})).one_or_none()
        if row is None and await session.get(ReplacedSession, session_id) is not None:
            raise SignedInElsewhereError("session was ended by a newer sign-in")
        if row is None or row.expires_at <= now:
            raise UnauthenticatedError("session has expired or was revoked")
        if row.expires_at < now + SESSION_LIFETIME - SESSION_RENEWAL_INTERVAL:
            await session.execute(
                update(AuthSession)
                .where(AuthSession.id == session_id)
                .values(expires_at=now + SESSION_LIFETIME)
            )
    return Caller(session_id, row.phone, row.User)


async def authenticate_sos_session(context: Context, session_id: UUID) -> Caller:
    """Also accept a replaced session: whoever took over the account must not silence an SOS."""
    try:
        return await authenticate_session(context, session_id)
    except SignedInElsewhereError:
        query = (
            select(User)
            .join(ReplacedSession, ReplacedSession.user_id == User.id)
            .where(
                ReplacedSession.id == session_id,
                ReplacedSession.replaced_at > context.get_now() - REPLACED_SESSION_SOS_PERIOD,
                USER_IS_NOT_DELETED,
            )
        )
        async with context.open_autocommit_session() as session:
            user = await session.scalar(query)
        if user is None:
            raise
        return Caller(session_id, user.phone, user)


async def replace_other_sessions(
    context: Context, session: AsyncSession, user: User, kept_session_id: UUID
) -> int:
    """End every session of `user` but `kept_session_id`, and return their count."""
    now = context.get_now()
    result = await session.scalars(
        delete(AuthSession)
        .where(AuthSession.phone == user.phone, AuthSession.id != kept_session_id)
        .where(AuthSession.expires_at > now)
        .returning(AuthSession.id)
    )
    session_ids = result.all()
    for session_id in session_ids:
        session.add(ReplacedSession(id=session_id, user_id=user.id, replaced_at=now))
        publish_replacement(session, session_id)
    return len(session_ids)
