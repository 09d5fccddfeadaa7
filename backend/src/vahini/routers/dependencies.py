from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from vahini.domain.enums import Role
from vahini.errors import ForbiddenError, RegistrationRequiredError, UnauthenticatedError
from vahini.models.account import User
from vahini.services.accounts.sessions import (
    Caller,
    authenticate_session,
    authenticate_sos_session,
)
from vahini.services.common.context import Context

# Every dependency is async: FastAPI would run a plain function in a thread.


async def _get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


AppContext = Annotated[Context, Depends(_get_context)]
BearerToken = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def _get_session_id(connection: HTTPConnection, bearer: BearerToken) -> UUID:
    """RateLimitMiddleware has verified the token's signature."""
    session_id: UUID | None = connection.state.session_id
    if bearer is None or session_id is None:
        raise UnauthenticatedError("token is missing, malformed or wrongly signed")
    return session_id


SessionId = Annotated[UUID, Depends(_get_session_id)]


async def _get_caller(context: AppContext, session_id: SessionId) -> Caller:
    return await authenticate_session(context, session_id)


CurrentCaller = Annotated[Caller, Depends(_get_caller)]


async def get_user(caller: CurrentCaller) -> User:
    if caller.user is None:
        raise RegistrationRequiredError("this session's phone has no user; call POST /me first")
    return caller.user


CurrentUser = Annotated[User, Depends(get_user)]


def require_role(user: User, *roles: Role) -> User:
    if user.role not in roles:
        raise ForbiddenError(f"role={user.role} is not one of: {', '.join(roles)}")
    return user


async def _get_passenger(user: CurrentUser) -> User:
    return require_role(user, Role.PASSENGER)


async def _get_driver(user: CurrentUser) -> User:
    return require_role(user, Role.DRIVER)


async def _get_participant(user: CurrentUser) -> User:
    return require_role(user, Role.PASSENGER, Role.DRIVER)


async def _get_operator(user: CurrentUser) -> User:
    return require_role(user, Role.OPS)


CurrentParticipant = Annotated[User, Depends(_get_participant)]
CurrentOperator = Annotated[User, Depends(_get_operator)]
CurrentPassenger = Annotated[User, Depends(_get_passenger)]
CurrentDriver = Annotated[User, Depends(_get_driver)]
Cursor = Annotated[str | None, Query(max_length=200)]


async def _acquire_sos_context(
    connection: HTTPConnection, session_id: SessionId
) -> AsyncIterator[Context]:
    """Admit one request per session to the SOS pool. The others wait and are never refused."""
    context: Context = connection.app.state.sos_context
    async with context.sos_locks_by_caller.get_lock(session_id):
        yield context


# scope="function" releases the lock before the response is written to a client that may be slow.
SosContext = Annotated[Context, Depends(_acquire_sos_context, scope="function")]


async def _get_sos_user(context: SosContext, session_id: SessionId) -> User:
    return await get_user(await authenticate_sos_session(context, session_id))


SosUser = Annotated[User, Depends(_get_sos_user)]


async def _get_sos_participant(user: SosUser) -> User:
    return await _get_participant(user)


async def _get_sos_driver(user: SosUser) -> User:
    return await _get_driver(user)


SosParticipant = Annotated[User, Depends(_get_sos_participant)]
SosDriver = Annotated[User, Depends(_get_sos_driver)]


async def _acquire_guest_sos_context(connection: HTTPConnection) -> AsyncIterator[Context]:
    """A guest has no session and a token can be invented, so requests queue by client address."""
    context: Context = connection.app.state.sos_context
    async with context.sos_locks_by_caller.get_lock(connection.client and connection.client.host):
        yield context


GuestSosContext = Annotated[Context, Depends(_acquire_guest_sos_context, scope="function")]
