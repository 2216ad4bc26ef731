import logging
import traceback
from types import TracebackType

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack without its message, which can quote a database row."""

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802
        exception_type, _, exception_traceback = ei
        stack = "".join(traceback.format_tb(exception_traceback))
        return f"Traceback (most recent call last):\n{stack}{exception_type!r}"
