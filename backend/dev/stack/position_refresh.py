"""Keeps the seeded positions from expiring: python -m dev.stack.position_refresh"""

import asyncio
from contextlib import suppress

from crewline.core.database_errors import DATABASE_ERRORS
from crewline.domains import load_metadata
from crewline.runtime.context import ServerContext
from dev.providers import create_dev_providers
from dev.seed.locations import refresh_seeded_positions
from dev.settings import create_dev_settings

REFRESH_INTERVAL_SECONDS = 30


async def refresh_positions_forever() -> None:
    load_metadata()
    settings = create_dev_settings()
    context = ServerContext(settings, create_dev_providers(settings))
    while True:
        # An exit would stop the whole stack, so a database outage only skips this refresh.
        with suppress(*DATABASE_ERRORS):
            async with context.begin_transaction() as session:
                await refresh_seeded_positions(session)
        await asyncio.sleep(REFRESH_INTERVAL_SECONDS)


if __name__ == "__main__":
    asyncio.run(refresh_positions_forever())
