from dataclasses import replace

import httpx
import pytest

from crewline.providers.push.relay import PushRelay
from tests.support.push import FakePushRelay, register_device


@pytest.fixture
async def relay(context, conversation_id, run_jobs):
    """A relay that receives the pushes after the conversation's first message."""
    await run_jobs()
    fake_relay = FakePushRelay()
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(fake_relay.handle_request))
    push_relay = PushRelay(http_client, url="http://relay.test")
    context.providers = replace(context.providers, push_relay=push_relay)
    return fake_relay


@pytest.fixture
async def deliver_pushes(
    relay, agent_client, colleague_client, admin_client, other_org_client, run_jobs
):
    """Return a function that runs the jobs and lists the users who were notified by them."""
    await register_device(agent_client, "agent")
    await register_device(colleague_client, "colleague")
    await register_device(admin_client, "admin")
    await register_device(other_org_client, "outsider")

    async def list_notified_users():
        relay.items.clear()
        await run_jobs()
        return relay.list_tokens()

    return list_notified_users
