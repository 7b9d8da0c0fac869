from datetime import timedelta

from sqlalchemy import select

from crewline.locations.positions import list_visible_positions
from crewline.locations.tasks import delete_hidden_positions
from crewline.users.models import User
from dev.seed.locations import SIMULATED_PHONES, refresh_seeded_positions
from dev.seed.steps import seed_missing_data


async def test_refresh_restores_the_expired_seeded_positions(context, tmp_path, clock):
    await seed_missing_data(context.settings, tmp_path / "simulator.json")
    clock.shift(timedelta(days=3))
    await delete_hidden_positions(context)

    async with context.begin_transaction() as session:
        await refresh_seeded_positions(session)
        org_id = await session.scalar(select(User.org_id).filter_by(name="Joris Bakker"))
        positions = await list_visible_positions(session, org_id=org_id)

    assert len(positions) == len(SIMULATED_PHONES)
