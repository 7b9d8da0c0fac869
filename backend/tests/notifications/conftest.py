from dataclasses import replace

import httpx
import pytest

from crewline.providers.push.relay import PushRelay
from tests.support.push import FakePushRelay


@pytest.fixture
async def relay(context, conversation_id, run_jobs):
    """A relay that receives the pushes after the conversation's first message."""
    await run_jobs()
    fake_relay = FakePushRelay()
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(fake_relay.handle_request))
    push_relay = PushRelay(http_client, url="http://relay.test")
    context.providers = replace(context.providers, push_relay=push_relay)
    return fake_relay
