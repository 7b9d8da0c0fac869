import pytest

from tests.support.api import get_conversation, list_items
from tests.support.factories import create_number
from tests.support.queries import list_event_data


@pytest.fixture
async def contact_id(agent_client, conversation_id):
    return (await get_conversation(agent_client, conversation_id))["contactId"]


@pytest.fixture
def rename_profile(agent_client, conversation_id, customer, send_customer_text):
    """Return a function that writes under a new profile name, and returns the contact's name."""

    async def write_with_name(name):
        customer.name = name
        await send_customer_text("Hello")
        return (await get_conversation(agent_client, conversation_id))["contact"]["name"]

    return write_with_name


async def test_changes_reach_colleagues_as_an_event(context, agent_client, contact_id):
    changes = {"address": "Parkstraat 31", "language": "de", "isOptedOut": True}

    await agent_client.patch(f"/contacts/{contact_id}", json=changes)

    event = (await list_event_data(context, "conversation.updated"))[-1]
    assert event["contact"].items() >= changes.items()


async def test_name_set_by_staff_survives_a_new_profile_name(
    agent_client, contact_id, rename_profile
):
    await agent_client.patch(f"/contacts/{contact_id}", json={"name": "Mrs Weber"})

    assert await rename_profile("Annie") == "Mrs Weber"


async def test_cleared_name_follows_the_profile_again(agent_client, contact_id, rename_profile):
    for name in ("Mrs Weber", ""):
        await agent_client.patch(f"/contacts/{contact_id}", json={"name": name})

    assert await rename_profile("Annie") == "Annie"


async def test_conversations_on_all_numbers_are_listed(
    context, organisation, agent_client, conversation_id, contact_id
):
    number = await create_number(context, org_id=organisation.id)
    request_body = {"numberId": str(number.id), "contactId": contact_id}
    second_id = (await agent_client.post("/conversations", json=request_body)).json()["id"]

    conversations = await list_items(agent_client, f"/contacts/{contact_id}/conversations")

    assert [item["id"] for item in conversations] == [second_id, conversation_id]


async def test_contact_of_another_organisation_is_not_found(other_org_client, contact_id):
    response = await other_org_client.patch(f"/contacts/{contact_id}", json={"name": "Someone"})

    assert response.status_code == 404
