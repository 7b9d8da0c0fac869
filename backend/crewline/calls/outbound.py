from sqlalchemy.ext.asyncio import AsyncSession

from crewline.address_book.schemas import StartConversationRequest
from crewline.address_book.service import start_conversation
from crewline.auth.identity import Member
from crewline.calls.actions import require_idle_user
from crewline.calls.destinations import parse_destination
from crewline.calls.models import Call
from crewline.calls.schemas import StartCallRequest
from crewline.calls.service import load_call, notify_controller, record_call_update
from crewline.calls.sip_accounts import list_registered_number_ids
from crewline.conversations.message_types import MessageDirection
from crewline.conversations.service import get_conversation
from crewline.core.database import get_org_entity
from crewline.core.errors import ConflictError, ErrorCode
from crewline.numbers.models import BusinessNumber


async def start_outbound_call(
    session: AsyncSession, request: StartCallRequest, user: Member
) -> Call:
    number = await get_org_entity(
        session, BusinessNumber, org_id=user.org_id, entity_id=request.number_id
    )
    conversation = await start_conversation(
        session,
        org_id=user.org_id,
        user_id=user.id,
        request=await _resolve_destination(session, request, number),
    )
    if stored_call := await session.get(Call, request.id):
        if stored_call.auth_session_id != user.auth_session_id:
            raise ConflictError(ErrorCode.CONFLICT, f"id={request.id} belongs to another call")
        return await load_call(session, org_id=user.org_id, call_id=request.id)
    if number.id not in await list_registered_number_ids(session, org_id=user.org_id):
        detail = f"number_id={number.id} has no registered SIP account"
        raise ConflictError(ErrorCode.SIP_NOT_REGISTERED, detail)
    await require_idle_user(session, user)
    call = Call(
        id=request.id,
        org_id=user.org_id,
        conversation=conversation,
        direction=MessageDirection.OUT,
        user_id=user.id,
        auth_session_id=user.auth_session_id,
        pending_sdp=request.sdp,
    )
    session.add(call)
    await session.flush()
    record_call_update(session, call)
    await notify_controller(session, call)
    return call


async def _resolve_destination(
    session: AsyncSession, request: StartCallRequest, number: BusinessNumber
) -> StartConversationRequest:
    if request.conversation_id is None:
        phone_e164 = parse_destination(request.phone_number or "", country=number.country)
        return StartConversationRequest(number_id=number.id, phone_number=phone_e164)
    conversation = await get_conversation(
        session, org_id=number.org_id, conversation_id=request.conversation_id
    )
    parse_destination(conversation.contact.phone_e164 or "", country=number.country)
    return StartConversationRequest(number_id=number.id, contact_id=conversation.contact_id)
