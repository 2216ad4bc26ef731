import time
from collections.abc import Callable

POLL_INTERVAL_SECONDS = 0.2


def wait_until(
    condition: Callable[[], object], *, description: str, timeout_seconds: float = 120
) -> float:
    """Return the seconds until condition was truthy, or raise TimeoutError."""
    started_at = time.monotonic()
    while not condition():
        if time.monotonic() - started_at > timeout_seconds:
            raise TimeoutError(f"Waited {timeout_seconds} s until {description}.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return time.monotonic() - started_at
