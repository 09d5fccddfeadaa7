import re
from typing import Annotated

from fastapi import Depends, Query
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from vahini.domain.enums import Role
from vahini.errors import ForbiddenError, RegistrationRequiredError
from vahini.models.account import User
from vahini.services.context import Context
from vahini.services.sessions import Caller, authenticate_session, decode_session_id

SOS_PATH = re.compile(r"/rides/[^/]+/sos")

# Every dependency is async: FastAPI would run a plain function in a thread.


async def get_context(connection: HTTPConnection) -> Context:
    state = connection.app.state
    is_sos = SOS_PATH.fullmatch(connection.scope["path"])
    context: Context = state.sos_context if is_sos else state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]
BearerToken = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_caller(context: AppContext, bearer: BearerToken) -> Caller:
    session_id = decode_session_id(context, bearer.credentials if bearer else "")
    return await authenticate_session(context, session_id)


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def get_user(caller: CurrentCaller) -> User:
    if caller.user is None:
        raise RegistrationRequiredError("this session's phone has no user; call POST /me first")
    return caller.user


CurrentUser = Annotated[User, Depends(get_user)]


def require_role(user: User, *roles: Role) -> User:
    if user.role not in roles:
        raise ForbiddenError(f"role={user.role} is not one of: {', '.join(roles)}")
    return user


async def get_passenger(user: CurrentUser) -> User:
    return require_role(user, Role.PASSENGER)


async def get_driver(user: CurrentUser) -> User:
    return require_role(user, Role.DRIVER)


async def get_participant(user: CurrentUser) -> User:
    return require_role(user, Role.PASSENGER, Role.DRIVER)


async def get_operator(user: CurrentUser) -> User:
    return require_role(user, Role.OPS)


CurrentParticipant = Annotated[User, Depends(get_participant)]
CurrentOperator = Annotated[User, Depends(get_operator)]
CurrentPassenger = Annotated[User, Depends(get_passenger)]
CurrentDriver = Annotated[User, Depends(get_driver)]
Cursor = Annotated[str | None, Query(max_length=200)]
