"""JSON logs, one object per line, without personal data or secrets."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any, Literal

import psycopg

LogLevel = Literal["DEBUG", "INFO", "WARNING", "ERROR"]

MAX_CHAINED_EXCEPTIONS = 5

request_id_var: ContextVar[str | None] = ContextVar("request_id", default=None)


class JsonFormatter(logging.Formatter):
    """A record may add keys with `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "pid": record.process,
            "message": record.getMessage().strip(),
            **getattr(record, "fields", {}),
        }
        if request_id := request_id_var.get():
            entry["request_id"] = request_id
        if record.exc_info and record.exc_info[1]:
            entry["exceptions"] = describe_exception_chain(record.exc_info[1])
        return json.dumps(entry, default=str)


def describe_exception_chain(error: BaseException | None) -> list[dict[str, Any]]:
    """Return `error` followed by its causes."""
    descriptions: list[dict[str, Any]] = []
    while error is not None and len(descriptions) < MAX_CHAINED_EXCEPTIONS:
        descriptions.append(describe_exception(error))
        error = error.__cause__ or error.__context__
    return descriptions


def describe_exception(error: BaseException) -> dict[str, Any]:
    """Omit the message: database, validation and look-up errors quote the offending value."""
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    if isinstance(error, psycopg.Error):
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    return description


def create_log_config(level: LogLevel) -> dict[str, Any]:
    """Return the `logging.config.dictConfig` input that Uvicorn applies in each worker.

    Libraries stay at WARNING, because at INFO they log URLs and client addresses.
    """
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": {"()": "marvento.logs.JsonFormatter"}},
        "handlers": {
            "stdout": {
                "class": "logging.StreamHandler",
                "formatter": "json",
                "stream": "ext://sys.stdout",
            }
        },
        "root": {"handlers": ["stdout"], "level": "WARNING"},
        "loggers": {"marvento": {"level": level}},
    }
