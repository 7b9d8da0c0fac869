from datetime import UTC, datetime

import pytest

from crewline.hours.service import is_number_open
from tests.support.api import get_error, get_json, list_items
from tests.support.factories import create_number

THURSDAY_HOURS = {"weekday": 3, "opens": "09:00", "closes": "17:00"}


@pytest.fixture(autouse=True)
async def thursday_morning_in_summer(admin_client, clock):
    clock.move_to(datetime(2027, 7, 1, 7, 30, tzinfo=UTC))
    await admin_client.put("/opening-hours", json={"items": [THURSDAY_HOURS]})


async def is_open(context, number):
    async with context.begin_transaction() as session:
        return await is_number_open(session, number)


async def test_hours_are_returned_as_local_clock_times(agent_client):
    assert await list_items(agent_client, "/opening-hours") == [THURSDAY_HOURS]


async def test_status_follows_summer_time(agent_client):
    hours = await get_json(agent_client, "/opening-hours")

    assert (hours["isOpen"], hours["nextChangeAt"]) == (True, "2027-07-01T15:00:00Z")


async def test_saving_replaces_the_previous_hours(admin_client):
    response = await admin_client.put("/opening-hours", json={"items": []})

    assert response.json()["items"] == []


@pytest.mark.parametrize("fields", [{"weekday": 7}, {"opens": "25:00"}, {"opens": "09:00Z"}])
async def test_invalid_interval_is_refused(admin_client, fields):
    response = await admin_client.put("/opening-hours", json={"items": [THURSDAY_HOURS | fields]})

    assert get_error(response) == (422, "invalid_request")


async def test_number_uses_its_own_timezone(context, organisation):
    number = await create_number(context, org_id=organisation.id, timezone="Europe/London")

    assert not await is_open(context, number)


async def test_closure_closes_all_numbers(context, admin_client, business_number):
    await admin_client.post("/closures", json={"date": "2027-06-28", "lastDate": "2027-07-01"})

    assert not await is_open(context, business_number)


async def test_closure_closes_only_the_chosen_numbers(context, admin_client, business_number):
    other_number = await create_number(context, org_id=business_number.org_id)
    request_body = {"date": "2027-07-01", "numberIds": [str(other_number.id)]}

    await admin_client.post("/closures", json=request_body)

    assert await is_open(context, business_number)
    assert not await is_open(context, other_number)


async def test_deleted_closure_no_longer_applies(context, admin_client, business_number):
    closure = (await admin_client.post("/closures", json={"date": "2027-07-01"})).json()

    await admin_client.delete(f"/closures/{closure['id']}")

    assert await is_open(context, business_number)


async def test_timezone_change_skips_numbers_with_their_own(context, admin_client, business_number):
    await create_number(context, org_id=business_number.org_id, timezone="Europe/London")

    await admin_client.put("/organisation/timezone", json={"timezone": "Europe/Warsaw"})

    timezones = {number["timezone"] for number in await list_items(admin_client, "/numbers")}
    assert timezones == {"Europe/Warsaw", "Europe/London"}
