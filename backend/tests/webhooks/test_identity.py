import pytest

from dev.simulator.models import generate_message_id
from tests.support.api import get_conversation, list_conversations


def build_item(wa_id=None, user_id=None, system=None):
    content = {"type": "system", "system": system} if system else {"type": "text"}
    return {"id": generate_message_id(), "from": wa_id, "from_user_id": user_id, **content}


async def list_phone_numbers(client):
    return [item["contact"]["phoneE164"] for item in await list_conversations(client)]


async def test_sender_without_phone_number_gets_a_conversation(post_items, agent_client):
    await post_items(build_item(user_id="NL.1"))

    assert await list_phone_numbers(agent_client) == [None]


async def test_phone_number_is_added_when_it_becomes_known(post_items, agent_client):
    await post_items(build_item(user_id="NL.1"), build_item("31612345678", "NL.1"))

    assert await list_phone_numbers(agent_client) == ["+31612345678"]


async def test_phone_number_is_kept_when_meta_omits_it(post_items, agent_client):
    await post_items(build_item("31612345678", "NL.1"), build_item(user_id="NL.1"))

    assert await list_phone_numbers(agent_client) == ["+31612345678"]


@pytest.mark.parametrize(
    ("dialled_form", "other_form"),
    [("5541988887777", "554188887777"), ("525512345678", "5215512345678")],
    ids=["Brazil", "Mexico"],
)
async def test_two_forms_of_a_mobile_number_are_one_contact(
    post_items, agent_client, dialled_form, other_form
):
    await post_items(build_item(dialled_form), build_item(other_form))

    assert await list_phone_numbers(agent_client) == [f"+{dialled_form}"]


async def test_brazilian_landline_is_not_merged_with_a_mobile(post_items, agent_client):
    await post_items(build_item("5541933337777"), build_item("554133337777"))

    assert await list_phone_numbers(agent_client) == ["+554133337777", "+5541933337777"]


async def test_late_message_from_a_former_number_keeps_the_new_number(post_items, agent_client):
    change = {"type": "user_changed_number", "wa_id": "31687654321"}

    await post_items(build_item("31612345678", system=change), build_item("31612345678"))

    assert await list_phone_numbers(agent_client) == ["+31687654321"]


async def test_rotated_user_id_keeps_the_conversation(post_items, agent_client):
    change = {"type": "user_changed_user_id", "user_id": "NL.2", "previous_user_id": "NL.1"}

    await post_items(
        build_item(user_id="NL.1"), build_item(system=change), build_item(user_id="NL.2")
    )

    assert len(await list_conversations(agent_client)) == 1


async def test_contact_name_follows_the_profile(
    customer, send_customer_text, agent_client, conversation_id
):
    customer.name = "Anna Schmidt"

    await send_customer_text("Hello")

    conversation = await get_conversation(agent_client, conversation_id)
    assert conversation["contact"]["name"] == "Anna Schmidt"
