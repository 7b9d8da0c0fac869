import pytest

from crewline.number_setup.tasks import schedule_token_checks
from tests.support.api import (
    list_conversations,
    list_items,
    list_messages,
    post_message,
)


@pytest.fixture
def number_path(business_number):
    return f"/numbers/{business_number.id}"


async def list_states(client):
    return [(item["status"], item["errorCode"]) for item in await list_items(client, "/numbers")]


async def test_settings_keep_omitted_fields(admin_client, number_path):
    await admin_client.patch(number_path, json={"name": "Service"})

    number = (await admin_client.patch(number_path, json={"aiMode": "always"})).json()

    assert (number["name"], number["aiMode"]) == ("Service", "always")


async def test_null_clears_only_optional_settings(admin_client, number_path):
    await admin_client.patch(number_path, json={"name": "Service"})

    number = (await admin_client.patch(number_path, json={"name": None, "country": None})).json()

    assert (number["name"], number["country"]) == (None, "NL")


async def test_hourly_check_detects_a_revoked_token(
    context, admin_client, business_number, whatsapp_account, run_jobs
):
    whatsapp_account.is_token_revoked = True

    await schedule_token_checks(context)
    await run_jobs()

    assert await list_states(admin_client) == [("error", "access_token_invalid")]


async def test_new_token_restores_every_number_of_the_account(
    context, admin_client, number_path, link_number, simulator, whatsapp_account, run_jobs
):
    await link_number(admin_client, waPhoneNumberId=simulator.add_number(whatsapp_account).id)
    await run_jobs()
    whatsapp_account.access_token = "new-token"
    await schedule_token_checks(context)
    await run_jobs()

    await admin_client.post(f"{number_path}/reconnect", json={"accessToken": " new-token\n"})

    assert await list_states(admin_client) == [("active", None), ("active", None)]


async def test_unlinked_number_keeps_its_history_and_receives_nothing(
    admin_client, number_path, conversation_id, send_customer_text
):
    await admin_client.delete(number_path)

    await send_customer_text("Is anyone there?")

    messages = await list_messages(admin_client, conversation_id)
    assert [message["body"] for message in messages] == ["My boiler is leaking"]


async def test_queued_reply_fails_after_unlinking(
    admin_client, number_path, conversation_id, run_jobs
):
    await post_message(admin_client, conversation_id)

    await admin_client.delete(number_path)
    await run_jobs()

    messages = await list_messages(admin_client, conversation_id)
    assert "number_unavailable" in [message["errorCode"] for message in messages]
    assert await list_states(admin_client) == [("unlinked", None)]


async def test_linking_again_restores_the_same_number(
    admin_client, number_path, business_number, link_number
):
    await admin_client.delete(number_path)

    number = (await link_number(admin_client)).json()

    assert (number["id"], number["status"]) == (str(business_number.id), "active")


async def test_unlinked_number_can_move_to_another_organisation(
    admin_client, other_org_client, number_path, link_number, send_customer_text
):
    await admin_client.delete(number_path)
    await link_number(other_org_client)

    await send_customer_text("Hello")

    assert await list_conversations(admin_client) == []
    assert len(await list_conversations(other_org_client)) == 1
