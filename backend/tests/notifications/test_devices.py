import json
from unittest.mock import ANY

import pytest

from crewline.notifications.models import DeviceToken
from tests.support.api import assign_conversation
from tests.support.push import register_device
from tests.support.queries import count_rows


@pytest.fixture
def push_message(relay, send_customer_text, run_jobs):
    async def send_and_run_jobs(body="No hot water"):
        await send_customer_text(body)
        await run_jobs()

    return send_and_run_jobs


async def test_ios_device_gets_an_alert(relay, agent_client, conversation_id, push_message):
    await register_device(agent_client, "token", isSandbox=True)

    await push_message()

    assert relay.items == [
        {
            "notif_id": ANY,
            "tokens": ["token"],
            "platform": 1,
            "topic": "app.crewline",
            "push_type": "alert",
            "priority": "high",
            "development": True,
            "title": "Anna Weber",
            "message": "No hot water",
            "sound": "default",
            "thread-id": conversation_id,
            "data": {"body": {"conversationId": conversation_id}},
        }
    ]


async def test_android_device_gets_a_data_only_push(
    relay, agent_client, conversation_id, push_message
):
    await register_device(agent_client, "token", platform="android")

    await push_message()

    [item] = relay.items
    assert item.keys() == {"notif_id", "tokens", "platform", "android", "data"}
    assert json.loads(item["data"]["body"]) == {"conversationId": conversation_id}


async def test_text_is_in_the_language_of_the_device(
    relay, agent, agent_client, colleague_client, conversation_id, run_jobs
):
    await register_device(agent_client, "token", language="nl")

    await assign_conversation(colleague_client, conversation_id, agent)
    await run_jobs()

    assert relay.items[0]["message"] == "Dit gesprek is aan jou toegewezen"


async def test_long_message_fits_in_four_kilobytes(relay, agent_client, push_message):
    await register_device(agent_client, "token")

    await push_message("🔥" * 4096)

    assert len(json.dumps(relay.items[0], ensure_ascii=False).encode()) < 4096


@pytest.mark.parametrize(
    ("error", "expected_token_count"),
    [("Unregistered", 0), ("Requested entity was not found.", 0), ("BadDeviceToken", 1)],
)
async def test_only_an_unregistered_token_is_deleted(
    context, relay, agent_client, push_message, error, expected_token_count
):
    await register_device(agent_client, "token")
    relay.errors_by_token["token"] = error

    await push_message()

    assert await count_rows(context, DeviceToken) == expected_token_count


async def test_new_token_replaces_the_previous_one(relay, agent_client, push_message):
    await register_device(agent_client, "old")
    await register_device(agent_client, "new")

    await push_message()

    assert relay.list_tokens() == ["new"]


async def test_token_moves_to_the_next_user_of_the_phone(
    relay, agent_client, other_org_client, push_message
):
    await register_device(agent_client, "token")
    await register_device(other_org_client, "token")

    await push_message()

    assert relay.items == []


async def test_signing_out_unregisters_the_device(relay, agent_client, push_message):
    await register_device(agent_client, "token")

    (await agent_client.post("/auth/logout")).raise_for_status()
    await push_message()

    assert relay.items == []
