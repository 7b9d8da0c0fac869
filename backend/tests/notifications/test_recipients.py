import asyncio

from dev.simulator.payloads import build_message_item, build_number_entry
from tests.support.api import assign_conversation, post_message


async def test_unassigned_conversation_notifies_every_member(deliver_pushes, send_customer_text):
    await send_customer_text("Hello?")

    assert await deliver_pushes() == ["admin", "agent", "colleague"]


async def test_assigned_conversation_notifies_the_assignee_and_followers(
    deliver_pushes, agent, agent_client, colleague_client, conversation_id, send_customer_text
):
    await assign_conversation(agent_client, conversation_id, agent)
    await colleague_client.put(f"/conversations/{conversation_id}/follow")

    await send_customer_text("Hello?")

    assert await deliver_pushes() == ["agent", "colleague"]


async def test_new_assignee_is_notified(deliver_pushes, agent_client, colleague, conversation_id):
    await assign_conversation(agent_client, conversation_id, colleague)

    assert await deliver_pushes() == ["colleague"]


async def test_self_assignment_notifies_no_one(
    deliver_pushes, agent, agent_client, conversation_id
):
    await assign_conversation(agent_client, conversation_id, agent)

    assert await deliver_pushes() == []


async def test_mentioned_user_is_notified_without_following(
    deliver_pushes, agent, agent_client, colleague, conversation_id
):
    await assign_conversation(agent_client, conversation_id, agent)

    await post_message(
        agent_client, conversation_id, kind="note", mentionedUserIds=[str(colleague.id)]
    )

    assert await deliver_pushes() == ["colleague"]


async def test_note_notifies_everyone_once_except_its_author(
    deliver_pushes, agent, agent_client, colleague, conversation_id
):
    user_ids = [str(agent.id), str(colleague.id)]

    await post_message(agent_client, conversation_id, kind="note", mentionedUserIds=user_ids)

    assert await deliver_pushes() == ["admin", "colleague"]


async def test_concurrent_duplicate_webhooks_notify_once(
    deliver_pushes, simulator, customer, whatsapp_number
):
    item = build_message_item(customer, "text", {"body": "Hello?"})
    entry = build_number_entry(whatsapp_number, messages=[item])

    await asyncio.gather(simulator.post_entry(entry), simulator.post_entry(entry))

    assert await deliver_pushes() == ["admin", "agent", "colleague"]
