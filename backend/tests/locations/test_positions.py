from datetime import timedelta

import pytest

from crewline.core.clock import get_current_time
from tests.support.api import get_error, get_json, list_items
from tests.support.dump import dump_database
from tests.support.locations import VENLO, list_visible_user_ids, set_sharing_mode, share_position


async def test_sharing_is_off_by_default(agent_client):
    assert (await get_json(agent_client, "/me/location-sharing"))["mode"] == "off"


async def test_only_a_sharing_colleague_is_listed(agent, agent_client, colleague_client):
    await share_position(agent_client)

    assert await list_visible_user_ids(colleague_client) == [str(agent.id)]


async def test_another_organisation_sees_no_position(agent_client, other_org_client):
    await share_position(agent_client)

    assert await list_visible_user_ids(other_org_client) == []


async def test_upload_replaces_the_previous_position(agent_client):
    await share_position(agent_client)

    await agent_client.put("/location", json={"lat": 0, "lng": 0})

    assert [item["lat"] for item in await list_items(agent_client, "/locations")] == [0]


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(hours=2), 1), (timedelta(hours=2, seconds=1), 0)]
)
async def test_position_is_hidden_after_two_hours(agent_client, time_machine, age, expected_count):
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)
    await share_position(agent_client)

    time_machine.shift(age)

    assert len(await list_visible_user_ids(agent_client)) == expected_count


@pytest.mark.parametrize("fields", [{"lat": 90.1}, {"lng": -180.1}, {"lat": "NaN"}, {"lng": None}])
async def test_invalid_coordinate_is_refused(agent_client, fields):
    await set_sharing_mode(agent_client, "always")

    response = await agent_client.put("/location", json=VENLO | fields)

    assert get_error(response) == (422, "invalid_request")


async def test_admin_cannot_set_the_mode_of_another_user(admin_client, agent):
    request_body = {"mode": "always", "userId": str(agent.id)}

    response = await admin_client.put("/me/location-sharing", json=request_body)

    assert get_error(response) == (422, "invalid_request")


async def test_device_that_set_the_mode_last_is_the_sharing_one(user_client, second_device_client):
    await set_sharing_mode(user_client, "always")

    second_sharing = await set_sharing_mode(second_device_client, "always")

    first_sharing = await get_json(user_client, "/me/location-sharing")
    assert (first_sharing["isThisDevice"], second_sharing["isThisDevice"]) == (False, True)


async def test_coordinates_are_stored_in_one_table(agent_client, database_connection):
    await share_position(agent_client)

    dump = dump_database(database_connection)

    assert [name for name, rows in dump.items() if str(VENLO["lat"]) in str(rows)] == ["positions"]


async def test_position_list_forbids_http_caching(agent_client):
    assert (await agent_client.get("/locations")).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("method", "path", "request_body"),
    [
        ("GET", "/locations", None),
        ("GET", "/addresses?query=5911", None),
        ("GET", "/me/location-sharing", None),
        ("PUT", "/me/location-sharing", {"mode": "always"}),
        ("PUT", "/location", VENLO),
    ],
)
async def test_route_refuses_while_the_flag_is_off(admin_client, method, path, request_body):
    await admin_client.put("/features/teamMap", json={"enabled": False})

    response = await admin_client.request(method, path, json=request_body)

    assert get_error(response) == (403, "feature_disabled")
