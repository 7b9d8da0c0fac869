from datetime import timedelta

import pytest

from crewline.locations.tasks import delete_hidden_positions
from crewline.positions.models import Position
from tests.support.locations import set_sharing_mode, share_position
from tests.support.queries import count_rows


@pytest.fixture(autouse=True)
async def shared_position(agent_client):
    await share_position(agent_client)


@pytest.mark.parametrize("mode", ["off", "onCall"])
async def test_mode_without_an_active_window_deletes_the_position(context, agent_client, mode):
    await set_sharing_mode(agent_client, mode)

    assert await count_rows(context, Position) == 0


async def test_sign_out_deletes_the_position(context, agent_client):
    await agent_client.post("/auth/logout")

    assert await count_rows(context, Position) == 0


async def test_deactivation_deletes_the_position(context, admin_client, agent):
    await admin_client.patch(f"/users/{agent.id}", json={"isActive": False})

    assert await count_rows(context, Position) == 0


@pytest.mark.parametrize(("key", "expected_count"), [("teamMap", 0), ("aiQuotes", 1)])
async def test_only_the_map_flag_deletes_the_position(context, admin_client, key, expected_count):
    await admin_client.put(f"/features/{key}", json={"enabled": False})

    assert await count_rows(context, Position) == expected_count


@pytest.mark.parametrize(("age_hours", "expected_count"), [(1, 1), (3, 0)])
async def test_periodic_task_deletes_only_a_hidden_position(
    context, clock, age_hours, expected_count
):
    clock.shift(timedelta(hours=age_hours))

    await delete_hidden_positions(context)

    assert await count_rows(context, Position) == expected_count
