from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from crewline.assistant.customer_texts import SLOT_UNAVAILABLE
from crewline.hours.models import OpeningHours
from tests.support.api import list_items
from tests.support.callbacks import post_callback
from tests.support.factories import create_conversation, save_entity

TIMEZONE = ZoneInfo("Europe/Amsterdam")


def build_local_time(day_offset, hour, minute=0):
    day = datetime.now(TIMEZONE).date() + timedelta(days=day_offset)
    return datetime.combine(day, time(hour, minute), TIMEZONE)


@pytest.fixture(autouse=True)
async def daily_opening_hours(context, organisation):
    for weekday in range(7):
        hours = OpeningHours(
            org_id=organisation.id, weekday=weekday, opens=time(9), closes=time(17)
        )
        await save_entity(context, hours)


@pytest.fixture
def request_time(model_server, ask_assistant):
    async def propose_booking(local_time):
        model_server.reply |= {
            "action": "book_callback",
            "reply": "We will call you:",
            "callback_time": f"{local_time:%Y-%m-%dT%H:%M}",
        }
        return await ask_assistant("That time suits me")

    return propose_booking


async def list_ai_callback_times(client):
    callbacks = await list_items(client, "/callbacks")
    return [
        datetime.fromisoformat(item["dueAt"]) for item in callbacks if item["createdBy"] == "ai"
    ]


async def test_offer_lists_three_slots(model_server, ask_assistant):
    model_server.reply |= {"action": "offer_callback", "reply": "When can we call?"}

    [reply] = await ask_assistant("Please call me")

    assert reply.count("•") == 3


async def test_chosen_slot_is_booked(admin_client, request_time):
    slot = build_local_time(2, 14)

    await request_time(slot)

    assert await list_ai_callback_times(admin_client) == [slot]


async def test_confirmation_states_the_booked_time(request_time):
    [reply] = await request_time(build_local_time(2, 14, 15))

    assert reply.endswith("14:15")


@pytest.mark.parametrize(
    "local_time",
    [(-1, 14), (2, 17), (2, 14, 5), (90, 14)],
    ids=["past", "after closing", "not a quarter hour", "too far ahead"],
)
async def test_invalid_slot_is_not_booked(admin_client, request_time, local_time):
    await request_time(build_local_time(*local_time))

    assert await list_ai_callback_times(admin_client) == []


async def test_taken_slot_gets_a_new_offer(context, business_number, admin_client, request_time):
    slot = build_local_time(2, 14)
    other_conversation = await create_conversation(context, business_number)
    await post_callback(admin_client, other_conversation.id, dueAt=slot.isoformat())

    [reply] = await request_time(slot)

    assert SLOT_UNAVAILABLE["en"] in reply


async def test_second_choice_moves_the_callback(admin_client, request_time):
    await request_time(build_local_time(2, 14))

    await request_time(build_local_time(3, 10))

    assert await list_ai_callback_times(admin_client) == [build_local_time(3, 10)]


async def test_own_booked_time_is_confirmed_again(request_time):
    slot = build_local_time(2, 14)
    await request_time(slot)

    [_, reply] = await request_time(slot)

    assert reply.startswith("We will call you:")
