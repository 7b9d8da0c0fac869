from http import HTTPStatus

from fastapi import APIRouter

from crewline.auth.dependencies import RequestAdmin
from crewline.core.errors import ErrorCode, InvalidInputError
from crewline.core.schemas import Page
from crewline.number_setup import accounts, linking
from crewline.number_setup.schemas import (
    AccountNumberResponse,
    NumberConnectionRequest,
    NumberLinkRequest,
    NumberSettingsRequest,
    WhatsAppAccountRequest,
)
from crewline.number_setup.settings import update_number_settings
from crewline.numbers.dependencies import AdminNumber
from crewline.numbers.schemas import NumberResponse
from crewline.numbers.service import decrypt_credentials
from crewline.runtime.dependencies import DatabaseSession, RequestContext

router = APIRouter(prefix="/numbers", tags=["numbers"])


@router.post("/lookup")
async def list_account_numbers(
    body: WhatsAppAccountRequest,
    context: RequestContext,
    session: DatabaseSession,
    admin: RequestAdmin,
) -> Page[AccountNumberResponse]:
    """List the numbers of a WhatsApp Business Account. POST keeps the token out of the URL."""
    return Page(items=await accounts.list_account_numbers(context, session, body))


@router.post("")
async def link_number(
    body: NumberLinkRequest, context: RequestContext, session: DatabaseSession, admin: RequestAdmin
) -> NumberResponse:
    number = await linking.link_number(context, session, body, org_id=admin.org_id)
    return NumberResponse.model_validate(number)


@router.post("/{number_id}/reconnect")
async def reconnect_number(
    body: NumberConnectionRequest,
    context: RequestContext,
    session: DatabaseSession,
    number: AdminNumber,
) -> NumberResponse:
    """Repeat the linking of a number, with its stored token unless the body has a new one."""
    access_token = body.access_token or decrypt_credentials(context.settings, number).access_token
    if not access_token:
        detail = f"accessToken is required, since number_id={number.id} is unlinked"
        raise InvalidInputError(ErrorCode.INVALID_REQUEST, detail)
    request = NumberLinkRequest(
        wa_business_account_id=number.wa_business_account_id,
        wa_phone_number_id=number.wa_phone_number_id,
        access_token=access_token,
        pin=body.pin,
    )
    await linking.link_number(context, session, request, org_id=number.org_id)
    return NumberResponse.model_validate(number)


@router.patch("/{number_id}")
async def update_number(
    body: NumberSettingsRequest, session: DatabaseSession, number: AdminNumber
) -> NumberResponse:
    await update_number_settings(session, number, body)
    return NumberResponse.model_validate(number)


@router.delete("/{number_id}", status_code=HTTPStatus.NO_CONTENT)
async def unlink_number(
    context: RequestContext, session: DatabaseSession, number: AdminNumber
) -> None:
    """Stop sending and receiving. The number stays listed, with its conversations."""
    linking.unlink_number(session, context.settings, number)
