"""Logging that keeps journal text, codes and tokens out of the output."""

import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Prints each exception's type and stack without its message.

    Messages quote data: PostgreSQL's the failing row, pydantic's the input value.
    """

    def format(self, record: logging.LogRecord) -> str:
        # Another handler's formatter may have cached the full traceback on the record.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        lines = []
        error: traceback.TracebackException | None = traceback.TracebackException(*exc_info)
        while error is not None:
            lines.append(f"{error.exc_type.__module__}.{error.exc_type.__qualname__} at\n")
            lines.extend(error.stack.format())
            error = error.__cause__ or error.__context__
        return "".join(lines).rstrip()


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(message)s"))
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    for name in ("dayleaf", "uvicorn"):
        logging.getLogger(name).setLevel(logging.INFO)
