import pytest

from dev.simulator.payloads import build_number_entry, build_status_item
from tests.support.api import get_message, post_message


@pytest.fixture
async def reply_id(agent_client, conversation_id):
    """A queued reply with the body "First"."""
    return (await post_message(agent_client, conversation_id, "First")).json()["id"]


@pytest.fixture
def get_reply_state(agent_client, conversation_id, reply_id):
    async def get_state():
        message = await get_message(agent_client, conversation_id, reply_id)
        return message["status"], message["errorCode"]

    return get_state


@pytest.fixture
def post_status(simulator, customer, whatsapp_number, reply_id):
    """Return a function that reports a status for the first attempt of the reply."""

    async def post_status_webhook(status, error_code=None):
        item = build_status_item(
            customer, "wamid.reply", status, callback_data=reply_id, error_code=error_code
        )
        await simulator.post_entry(build_number_entry(whatsapp_number, statuses=[item]))

    return post_status_webhook
