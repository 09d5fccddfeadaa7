from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from vahini.domain.enums import DocumentPart
from vahini.errors import TooLargeError
from vahini.routers.documents import DOCUMENTS_PATH, RENEWALS_PATH
from vahini.routers.driver import CHECK_INS_PATH
from vahini.routers.error_handlers import build_vahini_error_response
from vahini.services.ride_flow.onboarding import MAX_PHOTO_BYTES

# A full batch of pings is about 150 KB.
MAX_BODY_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = len(DocumentPart) * MAX_PHOTO_BYTES + MAX_BODY_BYTES
MAX_BYTES_BY_PATH = {
    DOCUMENTS_PATH: MAX_UPLOAD_BYTES,
    CHECK_INS_PATH: MAX_PHOTO_BYTES + MAX_BODY_BYTES,
    RENEWALS_PATH: MAX_PHOTO_BYTES + MAX_BODY_BYTES,
}


class BodyLimitMiddleware:
    """Responds with 413 when Content-Length or the received byte count exceeds the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        max_bytes = MAX_BYTES_BY_PATH.get(scope["path"], MAX_BODY_BYTES)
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
