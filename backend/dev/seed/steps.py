"""Runs the seed steps."""

import asyncio
from collections.abc import Awaitable, Callable
from pathlib import Path

from sqlalchemy import select

from crewline.core.settings import Settings
from crewline.domains import load_metadata
from crewline.runtime.context import ServerContext
from crewline.users.models import User
from dev.providers import create_dev_providers
from dev.seed.attachments import seed_attachments
from dev.seed.callbacks import seed_callbacks
from dev.seed.calls import seed_calls
from dev.seed.companies import seed_companies
from dev.seed.context import SeedContext
from dev.seed.conversations import seed_conversations
from dev.seed.hours import seed_hours
from dev.seed.knowledge import seed_knowledge
from dev.seed.labels import seed_labels
from dev.seed.locations import seed_addresses, seed_locations
from dev.seed.numbers import seed_numbers
from dev.seed.organisations import seed_organisations
from dev.seed.sends import seed_quotes, seed_scheduled_sends
from dev.seed.simulator_state import populate_simulator
from dev.seed.templates import seed_templates
from dev.simulator.persistence import save_state

# A step can use the flushed records of the steps before it.
SEED_STEPS: list[Callable[[SeedContext], Awaitable[None]]] = [
    seed_organisations,
    seed_numbers,
    seed_hours,
    seed_companies,
    seed_labels,
    seed_knowledge,
    seed_conversations,
    seed_attachments,
    seed_callbacks,
    seed_calls,
    seed_templates,
    seed_quotes,
    seed_scheduled_sends,
    seed_locations,
    seed_addresses,
]


async def seed_missing_data(settings: Settings, simulator_state_path: Path) -> None:
    """Seed the database if it has no user, and write the simulator's state if it has none."""
    load_metadata()
    server = ServerContext(settings, create_dev_providers(settings))
    try:
        async with server.begin_transaction() as session:
            context = SeedContext(session, settings)
            is_database_empty = await session.scalar(select(User.id).limit(1)) is None
            if is_database_empty:
                for run_step in SEED_STEPS:
                    await run_step(context)
                    await session.flush()
            if is_database_empty or not await asyncio.to_thread(simulator_state_path.exists):
                await populate_simulator(context)
                save_state(context.simulator.state, simulator_state_path)
    finally:
        await server.close()
