from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection
from starlette.routing import Match
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from vahini.adapters.clock import Clock
from vahini.domain.enums import DocumentPart
from vahini.domain.json_depth import exceeds_json_depth
from vahini.errors import InvalidInputError, RateLimitedError, TooLargeError, UnauthenticatedError
from vahini.routers import sos
from vahini.routers.documents import DOCUMENTS_PATH
from vahini.routers.error_handlers import build_vahini_error_response
from vahini.routers.socket import read_token
from vahini.services.accounts.sessions import decode_session_id
from vahini.services.common.context import Context
from vahini.services.common.rate_limits import RateLimits, check_rate
from vahini.services.ride_flow.onboarding import MAX_PHOTO_BYTES

# A full batch of pings is about 150 KB.
MAX_BODY_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = len(DocumentPart) * MAX_PHOTO_BYTES + MAX_BODY_BYTES
# The deepest request body has 2 levels.
MAX_JSON_DEPTH = 16


class ServerTimeMiddleware:
    """Adds a `Server-Time` header, from which the app corrects a wrong phone clock."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self._app = app
        self._clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                server_time = self._clock.get_now().isoformat(timespec="milliseconds")
                message["headers"] = [*message["headers"], (b"server-time", server_time.encode())]
            await send(message)

        await self._app(scope, receive, send_with_time if scope["type"] == "http" else send)


class BodyLimitMiddleware:
    """Refuses a body that is declared too large before reading it, and cuts off any other."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        max_bytes = MAX_UPLOAD_BYTES if scope["path"] == DOCUMENTS_PATH else MAX_BODY_BYTES
        if int(Headers(scope=scope).get("content-length", 0)) > max_bytes:
            error = TooLargeError(f"body exceeds {max_bytes} bytes", maximum_bytes=max_bytes)
            return await build_vahini_error_response(error)(scope, receive, send)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                # FastAPI turns any other exception during body parsing into a 400.
                raise HTTPException(TooLargeError.status_code, f"body exceeds {max_bytes} bytes")
            return message

        return await self._app(scope, receive_within_limit, send)


class JsonDepthMiddleware:
    """Refuses deeply nested JSON before the parser recurses into it."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"] == DOCUMENTS_PATH:
            return await self._app(scope, receive, send)
        chunks: list[bytes] = []

        async def receive_within_depth() -> Message:
            message = await receive()
            chunks.append(message.get("body", b""))
            is_last_chunk = message["type"] == "http.request" and not message.get("more_body")
            if is_last_chunk and exceeds_json_depth(b"".join(chunks), MAX_JSON_DEPTH):
                detail = f"body nests deeper than {MAX_JSON_DEPTH} levels"
                raise HTTPException(InvalidInputError.status_code, detail)
            return message

        return await self._app(scope, receive_within_depth, send)


class RateLimitMiddleware:
    """Counts requests and socket handshakes per session, or per address without a valid token."""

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
        address = connection.client.host if connection.client else None
        check_rate(limits.requests_by_address, address, context.get_now())
    else:
        if not _is_sos_request(connection.scope):
            check_rate(limits.requests_by_session, session_id, context.get_now())
