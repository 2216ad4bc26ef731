import logging
import traceback
from types import TracebackType

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)

REDACTED_TEXT = "[redacted]"


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack without its message, which can quote a database row."""

    def format(self, record: logging.LogRecord) -> str:
        exception = record.exc_info[1] if record.exc_info else None
        if exception is None:
            return super().format(record)

        # Celery, asyncio and Django's on_commit also quote the exception in their own message.
        message = record.getMessage()
        for exception_text in filter(None, [repr(exception), str(exception)]):
            message = message.replace(exception_text, REDACTED_TEXT)
        # exc_text caches the traceback that any earlier handler formatted.
        changes = {"msg": message, "args": None, "exc_text": None}
        return super().format(logging.makeLogRecord(vars(record) | changes))

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802
        exception_type, _, exception_traceback = ei
        stack = "".join(traceback.format_tb(exception_traceback))
        return f"Traceback (most recent call last):\n{stack}{exception_type!r}"
