"""The production log: one JSON object a line, without personal data."""

import logging
import re
import traceback
from typing import Any

import structlog
from sqlalchemy.exc import DBAPIError
from structlog.typing import EventDict, WrappedLogger

from vahini.errors import SmsUnavailableError

# These append the repr of arguments or results, in parentheses or on further lines.
VALUE_QUOTING_LOGGERS = {"asyncio", "py.warnings"}
REQUEST_FIELDS = ("method", "route", "status", "duration_ms", "app_version")
CLIENT_ERROR_FIELDS = ("platform", "error_name", "stack")


def _omit_handshakes(record: logging.LogRecord) -> bool:
    """uvicorn's line for each WebSocket handshake quotes the URL and the client."""
    return record.levelno > logging.INFO or "websockets" not in record.pathname


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "vahini.logs.create_formatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "vahini": {"level": "INFO"},
        "uvicorn.error": {"level": "INFO", "filters": [_omit_handshakes]},
        # It warns at every tick that a long job overlaps.
        "apscheduler": {"level": "ERROR"},
    },
}


def create_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ExtraAdder([*REQUEST_FIELDS, *CLIENT_ERROR_FIELDS]),
            _remove_values_from_message,
            _remove_values_from_traceback,
        ],
        pass_foreign_args=True,
        processor=structlog.processors.JSONRenderer(),
    )


def _remove_values_from_message(_logger: WrappedLogger, _name: str, entry: EventDict) -> EventDict:
    record: logging.LogRecord = entry["_record"]
    arguments = entry.pop("positional_args")
    if record.name in VALUE_QUOTING_LOGGERS:
        entry["event"] = re.split(r"[(\n]", entry["event"])[0]
    elif arguments and isinstance(arguments, tuple):
        entry["event"] = str(record.msg) % tuple(
            _describe_exception(argument) if isinstance(argument, BaseException) else argument
            for argument in arguments
        )
    return entry


def _remove_values_from_traceback(
    _logger: WrappedLogger, _name: str, entry: EventDict
) -> EventDict:
    _type, error, stack = entry.pop("exc_info", (None, None, None))
    if error is not None:
        entry["exception"] = _describe_exception(error)
        entry["stack"] = [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(stack)
        ]
    return entry


def _describe_exception(error: BaseException) -> str:
    """Log the exception type only: psycopg and pydantic messages contain rows and inputs."""
    if isinstance(error, SmsUnavailableError):
        return error.message
    if isinstance(error, DBAPIError) and error.orig is not None:
        return _describe_exception(error.orig)
    return f"{type(error).__module__}.{type(error).__qualname__}"
