import pytest

from dev.simulator.payloads import build_body, build_number_entry
from tests.support.api import list_conversation_ids, list_messages


@pytest.fixture
def post_items(simulator, whatsapp_number):
    """Return a function that posts message items in one signed webhook."""

    async def post_message_items(*items, customers=()):
        entry = build_number_entry(whatsapp_number, customers=customers, messages=items)
        return await simulator.webhooks.post_body(build_body(entry))

    return post_message_items


@pytest.fixture
def list_threads(agent_client):
    """Return a function that lists one field of each message, per conversation in New."""

    async def list_thread_values(field="body"):
        return [
            [message[field] for message in await list_messages(agent_client, conversation_id)]
            for conversation_id in await list_conversation_ids(agent_client)
        ]

    return list_thread_values
