import asyncio
from collections.abc import Callable

WAIT_INTERVAL_SECONDS = 0.1
WAIT_ATTEMPT_COUNT = 100


async def wait_until(condition: Callable[[], object]) -> None:
    """Return when condition holds, or after WAIT_ATTEMPT_COUNT checks."""
    for _ in range(WAIT_ATTEMPT_COUNT):
        if condition():
            return
        await asyncio.sleep(WAIT_INTERVAL_SECONDS)
