from dataclasses import replace
from unittest.mock import Mock
from uuid import uuid4

from crewline.calls.models import Call, CallState
from crewline.core.clock import get_current_time
from tests.routes.registry import Id
from tests.support.factories import save_entity

SDP = "v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 0\r\n"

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
FILTER_OPERATIONS = {"mark_calls_seen"}
REQUEST_BODIES = {
    "mark_calls_seen": [
        {"callIds": [Id("call_id")]},
        {"conversationId": Id("called_conversation_id")},
    ],
    "start_call": [
        {
            "id": str(uuid4()),
            "numberId": Id("calling_number_id"),
            "conversationId": Id("conversation_id"),
            "sdp": SDP,
        }
    ],
}


async def create_missed_call(tenant):
    call = Call(
        org_id=tenant.admin.org_id,
        conversation_id=await tenant.get_id("conversation_id"),
        direction="in",
        state=CallState.MISSED,
        ended_at=get_current_time(),
        is_unseen=True,
    )
    return (await save_entity(tenant.context, call)).id


async def get_called_conversation_id(tenant):
    await tenant.get_id("call_id")
    return await tenant.get_id("conversation_id")


async def get_calling_number_id(tenant):
    # The API only checks that a gateway is configured; the call controller connects to it.
    tenant.context.providers = replace(tenant.context.providers, connect_call_gateway=Mock())
    return await tenant.get_id("number_id")


ID_FACTORIES = {
    "calling_number_id": get_calling_number_id,
    "call_id": create_missed_call,
    "called_conversation_id": get_called_conversation_id,
}
