"""The routes that link a number: listing, registration and webhook subscription."""

from typing import Literal

import phonenumbers
from fastapi import APIRouter, Request
from pydantic import BaseModel, Field

from dev.simulator.dependencies import RequestSimulator
from dev.simulator.errors import GraphError
from dev.simulator.graph.access import AuthorisedAccount, AuthorisedNumber
from dev.simulator.graph.paging import DEFAULT_PAGE_SIZE, build_page
from dev.simulator.models import JsonObject, PhoneNumber

MAX_REGISTRATION_ATTEMPTS = 10

router = APIRouter()


class RegistrationRequest(BaseModel):
    messaging_product: Literal["whatsapp"]
    pin: str = Field(pattern=r"^\d{6}$")


def serialise_number(number: PhoneNumber) -> JsonObject:
    return {
        "id": number.id,
        "display_phone_number": phonenumbers.format_number(
            phonenumbers.parse(number.e164), phonenumbers.PhoneNumberFormat.INTERNATIONAL
        ),
        "verified_name": number.name,
        "status": "CONNECTED" if number.is_registered else "PENDING",
        "code_verification_status": "VERIFIED",
        "quality_rating": "GREEN",
    }


@router.get("/{account_id}/phone_numbers")
async def list_numbers(
    request: Request,
    account: AuthorisedAccount,
    simulator: RequestSimulator,
    limit: int = DEFAULT_PAGE_SIZE,
    after: str | None = None,
) -> JsonObject:
    numbers = [item for item in simulator.state.numbers.values() if item.account_id == account.id]
    items = [serialise_number(number) for number in numbers]
    return build_page(request, items, limit=limit, after=after)


@router.post("/{number_id}/register")
async def register_number(body: RegistrationRequest, number: AuthorisedNumber) -> JsonObject:
    number.registration_attempt_count += 1
    if number.registration_attempt_count > MAX_REGISTRATION_ATTEMPTS:
        raise GraphError(133016, f"More than {MAX_REGISTRATION_ATTEMPTS} registration attempts")
    if number.pin not in (None, body.pin):
        raise GraphError(133005, "pin differs from the number's existing PIN")
    number.pin = body.pin
    number.is_registered = True
    return {"success": True}


@router.get("/{account_id}/subscribed_apps")
async def list_subscriptions(account: AuthorisedAccount) -> JsonObject:
    subscription = {"whatsapp_business_api_data": {"name": "Crewline"}}
    return {"data": [subscription] if account.is_subscribed else []}


@router.post("/{account_id}/subscribed_apps")
async def subscribe_app(account: AuthorisedAccount) -> JsonObject:
    account.is_subscribed = True
    return {"success": True}


@router.delete("/{account_id}/subscribed_apps")
async def unsubscribe_app(account: AuthorisedAccount) -> JsonObject:
    account.is_subscribed = False
    return {"success": True}
