from fastapi import APIRouter, Request
from sqlalchemy import delete

from crewline.attachments.uploads import UPLOAD_OPENAPI, receive_upload
from crewline.calls.greetings import GREETING_POLICY, queue_greeting_upload, remove_greeting
from crewline.calls.models import SipAccount, VoicemailGreeting
from crewline.calls.sip_accounts import record_telephony_update, store_sip_account
from crewline.calls.telephony_schemas import SipAccountRequest, TelephonyResponse
from crewline.numbers.dependencies import AdminNumber
from crewline.numbers.service import lock_number
from crewline.runtime.dependencies import DatabaseSession, RequestContext

router = APIRouter(prefix="/numbers/{number_id}")


@router.get("/telephony")
async def get_telephony(number: AdminNumber, session: DatabaseSession) -> TelephonyResponse:
    return TelephonyResponse(
        sip_account=await session.get(SipAccount, number.id),
        greeting=await session.get(VoicemailGreeting, number.id, populate_existing=True),
    )


@router.put("/sip-account")
async def save_sip_account(
    body: SipAccountRequest, number: AdminNumber, context: RequestContext, session: DatabaseSession
) -> TelephonyResponse:
    await store_sip_account(session, context.settings, number, body)
    return await get_telephony(number, session)


@router.delete("/sip-account")
async def delete_sip_account(number: AdminNumber, session: DatabaseSession) -> TelephonyResponse:
    await session.execute(delete(SipAccount).filter_by(number_id=number.id))
    record_telephony_update(session, org_id=number.org_id, number_id=number.id)
    return await get_telephony(number, session)


@router.put("/greeting", openapi_extra=UPLOAD_OPENAPI)
async def upload_greeting(
    request: Request, number: AdminNumber, context: RequestContext, session: DatabaseSession
) -> TelephonyResponse:
    """Store an audio file of up to 16 MB and a minute. A job checks and converts it."""
    upload = await receive_upload(
        request, context, session, org_id=number.org_id, policy=GREETING_POLICY
    )
    # receive_upload committed, which released the lock.
    number = await lock_number(session, number.id)
    await queue_greeting_upload(session, number, upload.id)
    return await get_telephony(number, session)


@router.delete("/greeting")
async def delete_greeting(number: AdminNumber, session: DatabaseSession) -> TelephonyResponse:
    await remove_greeting(session, number)
    return await get_telephony(number, session)
