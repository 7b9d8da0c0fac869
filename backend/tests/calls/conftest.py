import httpx
import pytest

from crewline.providers.push.relay import PushRelay
from tests.support.calls import SIP_ACCOUNT, CallHarness
from tests.support.closures import close_organisation
from tests.support.providers import replace_providers
from tests.support.push import FakePushRelay


@pytest.fixture
async def calls(context, business_number, admin_client, agent_client, colleague_client):
    """A registered number, on which the agent and the colleague receive calls."""
    await admin_client.put(f"/numbers/{business_number.id}/sip-account", json=SIP_ACCOUNT)
    await admin_client.put("/me/call-settings", json={"isReceivingCalls": False})
    harness = CallHarness(context, business_number)
    await harness.run_controller()
    yield harness
    await harness.controller.close()


@pytest.fixture
async def ringing_call(calls):
    return await calls.start_inbound_call()


@pytest.fixture
async def answered_call(calls, ringing_call, agent_client):
    await calls.answer_call(agent_client, ringing_call)
    return ringing_call


@pytest.fixture
async def closed_office(context, organisation):
    await close_organisation(context, organisation)


@pytest.fixture
def relay(context):
    fake_relay = FakePushRelay()
    http_client = httpx.AsyncClient(transport=httpx.MockTransport(fake_relay.handle_request))
    replace_providers(context, push_relay=PushRelay(http_client, url="http://relay.test"))
    return fake_relay
