from uuid import uuid4

from crewline.calls.models import Call
from crewline.core.clock import get_current_time
from dev.fakes.fake_call_gateway import FAKE_SDP
from tests.routes.registry import Id
from tests.support.calls import SIP_ACCOUNT
from tests.support.factories import save_entity

START = {"id": str(uuid4()), "numberId": Id("number_id"), "sdp": FAKE_SDP}

AGENT_OPERATIONS = {
    "answer_call",
    "decline_call",
    "get_call",
    "get_call_counts",
    "get_call_settings",
    "hang_up_call",
    "list_active_calls",
    "list_calls",
    "mark_calls_seen",
    "request_test_ring",
    "send_call_tones",
    "start_call",
    "update_call_settings",
}
REQUEST_BODIES = {
    "answer_call": [{"sdp": FAKE_SDP}],
    "mark_calls_seen": [{"callIds": [Id("call_id")]}, {"conversationId": Id("conversation_id")}],
    "save_sip_account": [SIP_ACCOUNT],
    "send_call_tones": [{"tones": "1"}],
    "start_call": [START | {"conversationId": Id("conversation_id")}],
}


async def create_call(tenant):
    call = Call(
        org_id=tenant.admin.org_id,
        conversation_id=await tenant.get_id("conversation_id"),
        direction="in",
        state="missed",
        ended_at=get_current_time(),
        is_unseen=True,
    )
    return (await save_entity(tenant.context, call)).id


ID_FACTORIES = {"call_id": create_call}
