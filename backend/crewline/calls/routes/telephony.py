from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from sqlalchemy import delete

from crewline.attachments.uploads import UPLOAD_OPENAPI, receive_upload
from crewline.auth.dependencies import RequestAdmin
from crewline.calls.greetings import GREETING_POLICY, queue_greeting_upload, remove_greeting
from crewline.calls.models import SipAccount, VoicemailGreeting
from crewline.calls.schemas import SipAccountRequest, TelephonyResponse
from crewline.calls.sip_accounts import record_telephony_update, store_sip_account
from crewline.core.database import get_org_entity
from crewline.numbers.models import BusinessNumber
from crewline.runtime.dependencies import DatabaseSession, RequestContext

router = APIRouter(prefix="/numbers/{number_id}")


async def lock_path_number(
    number_id: UUID, session: DatabaseSession, admin: RequestAdmin
) -> BusinessNumber:
    return await get_org_entity(
        session, BusinessNumber, org_id=admin.org_id, entity_id=number_id, for_update=True
    )


LockedNumber = Annotated[BusinessNumber, Depends(lock_path_number)]


@router.get("/telephony")
async def get_telephony(number: LockedNumber, session: DatabaseSession) -> TelephonyResponse:
    return TelephonyResponse(
        sip_account=await session.get(SipAccount, number.id),
        greeting=await session.get(VoicemailGreeting, number.id, populate_existing=True),
    )


@router.put("/sip-account")
async def save_sip_account(
    body: SipAccountRequest, number: LockedNumber, context: RequestContext, session: DatabaseSession
) -> TelephonyResponse:
    await store_sip_account(session, context.settings, number, body)
    return await get_telephony(number, session)


@router.delete("/sip-account")
async def delete_sip_account(number: LockedNumber, session: DatabaseSession) -> TelephonyResponse:
    await session.execute(delete(SipAccount).filter_by(number_id=number.id))
    record_telephony_update(session, org_id=number.org_id, number_id=number.id)
    return await get_telephony(number, session)


@router.put("/greeting", openapi_extra=UPLOAD_OPENAPI)
async def upload_greeting(
    request: Request, number: LockedNumber, context: RequestContext, session: DatabaseSession
) -> TelephonyResponse:
    """Store an audio file of up to 16 MB and a minute. A job checks and converts it."""
    upload = await receive_upload(
        request, context, session, org_id=number.org_id, policy=GREETING_POLICY
    )
    # receive_upload committed, which released the lock.
    await session.refresh(number, with_for_update={"key_share": True})
    await queue_greeting_upload(session, number, upload.id)
    return await get_telephony(number, session)


@router.delete("/greeting")
async def delete_greeting(number: LockedNumber, session: DatabaseSession) -> TelephonyResponse:
    await remove_greeting(session, number)
    return await get_telephony(number, session)
