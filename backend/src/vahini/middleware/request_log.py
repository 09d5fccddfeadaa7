import logging
import re
import secrets
import time
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

from vahini.routers.responses import REQUEST_ID_HEADER
from vahini.settings import APP_VERSION_PATTERN

APP_VERSION_HEADER = "x-app-version"

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Gives each request and socket an ID for its log lines, and logs each HTTP response."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            return await self._app(scope, receive, send)
        scope["request_id"] = secrets.token_hex(8)
        # Left bound: uvicorn logs an unhandled exception after this call, in the same task.
        bind_contextvars(request_id=scope["request_id"])
        if scope["type"] == "websocket":
            return await self._app(scope, receive, send)
        return await self._serve_request(scope, receive, send)

    async def _serve_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        start = time.perf_counter()
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                header = (REQUEST_ID_HEADER.encode(), scope["request_id"].encode())
                message["headers"] = [*message["headers"], header]
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                # The template, since URLs hold share tokens, positions and search text.
                "route": getattr(scope.get("route"), "path", None),
                "status": status,
                "duration_ms": round((time.perf_counter() - start) * 1000, 1),
                "app_version": _read_app_version(scope),
            }
            logger.info("request", extra=fields)


def _read_app_version(scope: Scope) -> str | None:
    version = Headers(scope=scope).get(APP_VERSION_HEADER, "")
    return version if re.fullmatch(APP_VERSION_PATTERN, version) else None
