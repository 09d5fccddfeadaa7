from starlette.requests import HTTPConnection
from starlette.routing import Match
from starlette.types import ASGIApp, Receive, Scope, Send

from vahini.errors import RateLimitedError, UnauthenticatedError
from vahini.routers import sos
from vahini.routers.error_handlers import build_vahini_error_response
from vahini.routers.socket import read_token
from vahini.services.accounts.sessions import decode_session_id
from vahini.services.common.context import Context
from vahini.services.common.rate_limits import RateLimits, check_rate


class RateLimitMiddleware:
    """Counts requests and socket handshakes per session, or per address without a valid token.

    Sets `state.session_id` to the token's session ID or None, so that routes need not decode it.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan":
            try:
                _check_request_rate(HTTPConnection(scope))
            except RateLimitedError as error:
                return await build_vahini_error_response(error)(scope, receive, send)
        return await self._app(scope, receive, send)


def _is_sos_request(scope: Scope) -> bool:
    return any(route.matches(scope)[0] is Match.FULL for route in sos.router.routes)


def _check_request_rate(connection: HTTPConnection) -> None:
    context: Context = connection.app.state.context
    limits: RateLimits = connection.app.state.rate_limits
    try:
        session_id = decode_session_id(context, read_token(connection))
    except UnauthenticatedError:
        connection.state.session_id = None
        address = connection.client.host if connection.client else None
        check_rate(limits.requests_by_address, address, context.get_now())
    else:
        connection.state.session_id = session_id
        if not _is_sos_request(connection.scope):
            check_rate(limits.requests_by_session, session_id, context.get_now())
