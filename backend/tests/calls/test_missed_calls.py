import pytest

from tests.support.api import (
    get_conversation,
    get_json,
    list_conversations,
    list_items,
    set_conversation_status,
)
from tests.support.calls import fetch_call, fetch_call_conversation
from tests.support.push import register_device


async def test_missed_call_is_unread_in_the_inbox(calls, agent_client):
    await calls.miss_call()

    [conversation] = await list_conversations(agent_client)
    assert (conversation["unreadCount"], conversation["lastMessage"]["call"]["state"]) == (
        1,
        "missed",
    )


async def test_call_does_not_open_the_service_window(calls, agent_client):
    conversation = await fetch_call_conversation(agent_client, await calls.miss_call())

    assert conversation["lastCustomerMessageAt"] is None


async def test_missed_call_reopens_a_closed_conversation(calls, agent_client, conversation_id):
    await set_conversation_status(agent_client, conversation_id, "closed")

    await calls.miss_call()

    assert (await get_conversation(agent_client, conversation_id))["status"] == "open"


async def test_missed_call_notifies_the_team(calls, relay, agent_client, run_jobs):
    await register_device(agent_client, "agent")

    await calls.miss_call()
    await run_jobs()

    assert [item["message"] for item in relay.items] == ["Missed call"]


@pytest.mark.parametrize("phone", ["0612345678", "31612345678", "0031612345678"])
async def test_carrier_formats_match_the_whatsapp_contact(
    calls, agent_client, conversation_id, phone
):
    call = await calls.miss_call(phone)

    assert (await fetch_call(agent_client, call))["conversationId"] == str(conversation_id)


async def test_withheld_callers_stay_separate_contacts(calls, agent_client):
    await calls.miss_call(None)
    await calls.miss_call(None)

    assert len({item["contact"]["id"] for item in await list_items(agent_client, "/calls")}) == 2


async def test_missed_filter_omits_answered_calls(calls, answered_call, agent_client):
    await calls.end_call(answered_call)
    missed_call = await calls.miss_call()

    items = await list_items(agent_client, "/calls", filter="missed")

    assert [item["id"] for item in items] == [str(missed_call.id)]


async def test_seen_call_leaves_the_count_of_the_whole_team(calls, agent_client, colleague_client):
    seen_call = await calls.miss_call()
    await calls.miss_call()

    await agent_client.post("/calls/seen", json={"callIds": [str(seen_call.id)]})

    assert await get_json(colleague_client, "/calls/counts") == {"missed": 1, "voicemail": 0}


async def test_calling_back_marks_the_missed_call_seen(calls, agent_client):
    missed_call = await calls.miss_call()

    await calls.end_call(await calls.start_outbound_call(agent_client), 486)

    assert not (await fetch_call(agent_client, missed_call))["isUnseen"]


async def test_erasing_the_contact_ends_and_deletes_their_call(calls, answered_call, admin_client):
    contact = (await fetch_call(admin_client, answered_call))["contact"]

    (await admin_client.delete(f"/contacts/{contact['id']}")).raise_for_status()
    await calls.run_controller()

    assert answered_call.state == "ended"
    assert (await admin_client.get(f"/calls/{answered_call.id}")).status_code == 404
