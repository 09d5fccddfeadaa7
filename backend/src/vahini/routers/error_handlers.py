"""Gives every failure the same body: `{code, message, details}`."""

import logging
from collections.abc import Sequence
from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from psycopg.errors import LockNotAvailable
from pydantic.alias_generators import to_camel
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from vahini.errors import (
    InvalidInputError,
    LinkInNameError,
    NotFoundError,
    NotMobileNumberError,
    ServiceUnavailableError,
    TooLargeError,
    VahiniError,
)
from vahini.routers.responses import REQUEST_ID_HEADER
from vahini.schemas.base import ErrorView

MAX_REPORTED_FIELD_COUNT = 10
HTTP_ERROR_CODES = {404: NotFoundError.code, 405: "method_not_allowed", 413: TooLargeError.code}
# The rules in schemas/fields.py that have an error code of their own, by problem type.
FIELD_ERROR_TYPES = {error.code: error for error in (LinkInNameError, NotMobileNumberError)}

logger = logging.getLogger(__name__)


def build_error_view(error: VahiniError) -> ErrorView:
    details = {to_camel(name): value for name, value in error.details.items()}
    return ErrorView(code=error.code, message=error.message, details=details)


def _build_error_response(status_code: int, view: ErrorView) -> Response:
    return Response(view.model_dump_json(), status_code, media_type="application/json")


def build_vahini_error_response(error: VahiniError) -> Response:
    return _build_error_response(error.status_code, build_error_view(error))


def build_invalid_input_error(problems: Sequence[ErrorDetails]) -> InvalidInputError:
    """Report each invalid field. The input is not echoed: it can be large or secret."""
    fields = {
        ".".join(map(str, problem["loc"][1:] or problem["loc"])) or "message": problem["msg"]
        for problem in problems[:MAX_REPORTED_FIELD_COUNT]
    }
    message = "; ".join(f"{name}: {problem}" for name, problem in fields.items())
    error_type = FIELD_ERROR_TYPES.get(problems[0]["type"], InvalidInputError)
    return error_type(message, fields=fields)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(VahiniError)
    async def handle_vahini_error(_request: Request, error: VahiniError) -> Response:
        return build_vahini_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(request: Request, error: RequestValidationError) -> Response:
        problems = error.errors()
        if any(problem["loc"][0] == "path" for problem in problems):
            return await handle_vahini_error(request, NotFoundError("path names no resource"))
        return await handle_vahini_error(request, build_invalid_input_error(problems))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        code = HTTP_ERROR_CODES.get(error.status_code, InvalidInputError.code)
        view = ErrorView(code=code, message=error.detail, details={})
        response = _build_error_response(error.status_code, view)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_failure(request: Request, error: Exception) -> Response:
        is_lock_timeout = isinstance(error.__cause__, LockNotAvailable)
        message = "timed out waiting for a lock" if is_lock_timeout else "database is unavailable"
        logger.error("Database request failed: %s", error)
        return await handle_vahini_error(request, ServiceUnavailableError(message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> Response:
        view = ErrorView(code="internal_error", message="request failed unexpectedly", details={})
        response = _build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, view)
        # This handler runs outside every middleware.
        response.headers[REQUEST_ID_HEADER] = request.scope["request_id"]
        return response
