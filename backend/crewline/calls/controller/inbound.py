from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.models import AuthSession
from crewline.calls.completion import end_call
from crewline.calls.destinations import parse_caller_number
from crewline.calls.models import IS_LIVE, Call
from crewline.calls.schemas import CallRingingEvent
from crewline.contacts.identity import ContactIdentity
from crewline.conversations.call_types import CallEndReason
from crewline.conversations.message_types import MessageDirection
from crewline.conversations.service import record_conversation_update, resolve_conversation
from crewline.core.events import record_event
from crewline.hours.on_call import list_on_call_user_ids
from crewline.hours.service import is_number_open
from crewline.numbers.models import BusinessNumber
from crewline.providers.telephony.gateway import CallOffered
from crewline.users.models import User


async def create_inbound_call(session: AsyncSession, offer: CallOffered) -> Call:
    number = await session.get_one(BusinessNumber, offer.number_id)
    is_open = await is_number_open(session, number)
    user_ids = await _list_available_user_ids(session, org_id=number.org_id, is_open=is_open)
    # A withheld caller has no alias, and therefore becomes a new contact.
    identity = ContactIdentity(
        phone_e164=parse_caller_number(offer.caller_number, country=number.country)
    )
    conversation = await resolve_conversation(session, number=number, identity=identity)
    if conversation.version == 0:
        record_conversation_update(session, conversation)
    call = Call(
        id=offer.call_id,
        org_id=number.org_id,
        conversation=conversation,
        direction=MessageDirection.IN,
        is_out_of_hours=not is_open,
        ringing_user_ids=user_ids,
        remote_sdp=offer.sdp,
    )
    session.add(call)
    await session.flush()
    if offer.sdp is None:
        await end_call(session, call, CallEndReason.NO_ANSWER)
    elif user_ids:
        record_event(
            session, CallRingingEvent(data=call), org_id=call.org_id, recipient_ids=user_ids
        )
    return call


async def _list_available_user_ids(
    session: AsyncSession, *, org_id: UUID, is_open: bool
) -> list[UUID]:
    is_signed_in = exists().where(AuthSession.user_id == User.id)
    is_in_call = exists().where(Call.org_id == org_id, Call.user_id == User.id, IS_LIVE)
    query = select(User.id).where(
        User.org_id == org_id, User.is_active, User.is_receiving_calls, is_signed_in, ~is_in_call
    )
    if not is_open:
        query = query.where(User.id.in_(await list_on_call_user_ids(session, org_id=org_id)))
    return list(await session.scalars(query))
