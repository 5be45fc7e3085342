from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]
"""Returns the current instant as an aware datetime."""


def get_system_time() -> datetime:
    return datetime.now(UTC)
