from datetime import timedelta

from crewline.hours.on_call import list_on_call_user_ids
from tests.support.api import get_error, list_items
from tests.support.hours import build_shift


async def get_on_call_ids(context, organisation):
    async with context.begin_transaction() as session:
        return await list_on_call_user_ids(session, org_id=organisation.id)


async def test_only_a_current_shift_puts_its_user_on_call(
    context, admin_client, organisation, agent, colleague
):
    await admin_client.post("/shifts", json=build_shift(agent))
    await admin_client.post("/shifts", json=build_shift(colleague, start_hour=1, end_hour=2))

    assert await get_on_call_ids(context, organisation) == {agent.id}


async def test_shift_can_be_reassigned(context, admin_client, organisation, agent, colleague):
    shift = (await admin_client.post("/shifts", json=build_shift(agent))).json()

    await admin_client.put(f"/shifts/{shift['id']}", json=build_shift(colleague))

    assert await get_on_call_ids(context, organisation) == {colleague.id}


async def test_deleted_shift_is_not_listed(admin_client, agent):
    shift = (await admin_client.post("/shifts", json=build_shift(agent))).json()

    await admin_client.delete(f"/shifts/{shift['id']}")

    assert await list_items(admin_client, "/shifts") == []


async def test_ended_shift_is_not_listed(admin_client, agent, clock):
    await admin_client.post("/shifts", json=build_shift(agent))

    clock.shift(timedelta(hours=2))

    assert await list_items(admin_client, "/shifts") == []


async def test_shift_must_end_after_its_start(admin_client, agent):
    response = await admin_client.post("/shifts", json=build_shift(agent, start_hour=2, end_hour=2))

    assert get_error(response) == (422, "invalid_request")
