from datetime import datetime, timedelta

import pytest

from tests.support.api import get_error, list_items
from tests.support.hours import build_shift
from tests.support.locations import VENLO, list_visible_user_ids, set_sharing_mode, share_position

# A Monday in Amsterdam. Both scheduled modes have a window from 08:00 to 12:00 and 13:00 to 17:00.
WINDOW_START = datetime.fromisoformat("2030-01-07T07:00:00Z")
WINDOW_END = WINDOW_START + timedelta(hours=4)
SECOND = timedelta(seconds=1)


@pytest.fixture(params=["openingHours", "onCall"])
async def scheduled_mode(request, admin_client, agent, time_machine):
    time_machine.move_to(WINDOW_START, tick=False)
    if request.param == "onCall":
        await admin_client.post("/shifts", json=build_shift(agent, start_hour=0, end_hour=4))
        await admin_client.post("/shifts", json=build_shift(agent, start_hour=5, end_hour=9))
    else:
        items = [
            {"weekday": 0, "opens": "08:00", "closes": "12:00"},
            {"weekday": 0, "opens": "13:00", "closes": "17:00"},
        ]
        (await admin_client.put("/opening-hours", json={"items": items})).raise_for_status()
    return request.param


@pytest.mark.parametrize(
    ("upload_time", "expected_status"),
    [
        (WINDOW_START - SECOND, 409),
        (WINDOW_START, 204),
        (WINDOW_END - SECOND, 204),
        (WINDOW_END, 409),
    ],
)
async def test_upload_is_accepted_only_within_the_window(
    agent_client, scheduled_mode, time_machine, upload_time, expected_status
):
    await set_sharing_mode(agent_client, scheduled_mode)
    time_machine.move_to(upload_time)

    response = await agent_client.put("/location", json=VENLO)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("request_time", "expected_count"),
    [(WINDOW_END - SECOND, 1), (WINDOW_END, 0), (WINDOW_END + timedelta(minutes=61), 0)],
    ids=["before the end", "at the end", "in the next window"],
)
async def test_position_is_visible_only_in_its_own_window(
    agent_client, scheduled_mode, time_machine, request_time, expected_count
):
    time_machine.move_to(WINDOW_END - SECOND)
    await share_position(agent_client, scheduled_mode)

    time_machine.move_to(request_time)

    assert len(await list_visible_user_ids(agent_client)) == expected_count


async def test_visible_until_is_limited_by_the_window(agent_client, scheduled_mode, time_machine):
    time_machine.move_to(WINDOW_END - SECOND)
    await share_position(agent_client, scheduled_mode)

    [position] = await list_items(agent_client, "/locations")

    assert datetime.fromisoformat(position["visibleUntil"]) == WINDOW_END


async def test_response_lists_the_current_and_upcoming_windows(
    agent_client, scheduled_mode, time_machine
):
    time_machine.move_to(WINDOW_START + timedelta(hours=1))

    sharing = await set_sharing_mode(agent_client, scheduled_mode)

    assert sharing["windows"][:2] == [
        {"start": "2030-01-07T07:00:00Z", "end": "2030-01-07T11:00:00Z"},
        {"start": "2030-01-07T12:00:00Z", "end": "2030-01-07T16:00:00Z"},
    ]


@pytest.mark.parametrize("scheduled_mode", ["openingHours"], indirect=True)
async def test_closure_ends_the_window(agent_client, admin_client, scheduled_mode):
    await share_position(agent_client, scheduled_mode)

    await admin_client.post("/closures", json={"date": "2030-01-07"})

    assert await list_visible_user_ids(admin_client) == []


async def test_always_has_one_window_without_an_end(agent_client):
    sharing = await set_sharing_mode(agent_client, "always")

    assert [window["end"] for window in sharing["windows"]] == [None]


async def test_organisation_without_hours_has_no_window(agent_client):
    sharing = await set_sharing_mode(agent_client, "openingHours")

    assert (sharing["hasOpeningHours"], sharing["windows"]) == (False, [])


@pytest.mark.parametrize("mode", ["off", "openingHours", "onCall"])
async def test_mode_without_a_window_refuses_an_upload(agent_client, admin_client, colleague, mode):
    await admin_client.post("/shifts", json=build_shift(colleague))
    await set_sharing_mode(agent_client, mode)

    response = await agent_client.put("/location", json=VENLO)

    assert get_error(response) == (409, "outside_sharing_window")
