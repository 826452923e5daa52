"""JSON log lines that hold no tokens, codes, passwords or users' text."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

REQUEST_ID: ContextVar[str | None] = ContextVar("request_id", default=None)

# Other libraries put request data and exception text into their messages, so their records are
# identified by source line alone.
PACKAGES_WITH_SAFE_MESSAGES = ("kindpatch", "uvicorn", "apscheduler")


def describe_exception(error: BaseException) -> list[dict[str, Any]]:
    """Describe `error` and its causes without their messages, which can quote a row or a body."""
    chain: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.__cause__ or cause.__context__
    return [
        {
            "type": f"{type(link).__module__}.{type(link).__qualname__}",
            "errno": link.errno if isinstance(link, OSError) else None,
            "frames": [
                f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(link.__traceback__)
            ],
        }
        for link in chain
    ]


class JsonFormatter(logging.Formatter):
    """`extra={"fields": {...}}` adds keys to the line."""

    def format(self, record: logging.LogRecord) -> str:
        line: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat("T", "milliseconds"),
            "level": record.levelname.lower(),
            "logger": record.name,
        }
        if record.name.partition(".")[0] in PACKAGES_WITH_SAFE_MESSAGES:
            line["message"] = record.getMessage().strip()
            line.update(getattr(record, "fields", {}))
        else:
            line["source"] = f"{record.pathname}:{record.lineno}"
        if request_id := REQUEST_ID.get():
            line["requestId"] = request_id
        if record.exc_info and record.exc_info[1]:
            line["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(line)


def omits_websocket_url(record: logging.LogRecord) -> bool:
    """Uvicorn logs the path and query of each handshake even when its access log is off."""
    return '"WebSocket %s"' not in str(record.msg)


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "kindpatch": {"level": "INFO"},
        "uvicorn.error": {"level": "INFO", "filters": [omits_websocket_url]},
    },
}
