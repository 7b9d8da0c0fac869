import pytest

from tests.support.api import get_conversation, get_error, list_conversation_ids, list_items


async def post_label(client, name="Urgent"):
    return await client.post("/labels", json={"name": name, "colour": "red"})


@pytest.fixture
async def label_id(agent_client, conversation_id):
    """The label "Urgent", applied to the conversation."""
    label_id = (await post_label(agent_client)).json()["id"]
    await agent_client.put(f"/conversations/{conversation_id}/labels/{label_id}")
    return label_id


async def test_label_filter_lists_a_labelled_conversation(agent_client, conversation_id, label_id):
    assert await list_conversation_ids(agent_client, labelId=label_id) == [conversation_id]


async def test_removed_label_no_longer_matches(agent_client, conversation_id, label_id):
    await agent_client.delete(f"/conversations/{conversation_id}/labels/{label_id}")

    assert await list_conversation_ids(agent_client, labelId=label_id) == []


async def test_label_gets_a_new_name_and_colour(agent_client, label_id):
    await agent_client.put(f"/labels/{label_id}", json={"name": " URGENT ", "colour": "teal"})

    assert await list_items(agent_client, "/labels") == [
        {"id": label_id, "name": "URGENT", "colour": "teal"}
    ]


async def test_name_that_differs_only_in_case_is_refused(agent_client, label_id):
    assert get_error(await post_label(agent_client, "urgent")) == (409, "label_name_taken")


async def test_deleted_label_is_removed_from_its_conversations(
    admin_client, conversation_id, label_id, run_jobs
):
    await admin_client.delete(f"/labels/{label_id}")
    await run_jobs()

    assert (await get_conversation(admin_client, conversation_id))["labelIds"] == []


async def test_agent_cannot_delete_a_label(agent_client, label_id):
    assert get_error(await agent_client.delete(f"/labels/{label_id}")) == (403, "admin_required")


async def test_label_of_another_organisation_cannot_be_applied(
    agent_client, other_org_client, conversation_id
):
    label_id = (await post_label(other_org_client)).json()["id"]

    response = await agent_client.put(f"/conversations/{conversation_id}/labels/{label_id}")

    assert response.status_code == 404
