"""Accounts, numbers and the faults that can be forced on them."""

from fastapi import APIRouter

from dev.simulator.control.lookups import PathAccount, PathNumber
from dev.simulator.dependencies import RequestSimulator
from dev.simulator.models import Account, JsonObject, PhoneNumber, SendFault, SimulatorModel

router = APIRouter()


class TokenRequest(SimulatorModel):
    is_revoked: bool


class WebhookHoldRequest(SimulatorModel):
    is_held: bool


@router.get("/accounts")
async def list_accounts(simulator: RequestSimulator) -> list[Account]:
    return list(simulator.state.accounts.values())


@router.post("/accounts")
async def add_account(fields: JsonObject, simulator: RequestSimulator) -> Account:
    return simulator.add_account(**fields)


@router.put("/accounts/{account_id}/token")
async def set_token_state(body: TokenRequest, account: PathAccount) -> None:
    account.is_token_revoked = body.is_revoked


@router.post("/accounts/{account_id}/numbers")
async def add_number(
    fields: JsonObject, account: PathAccount, simulator: RequestSimulator
) -> PhoneNumber:
    return simulator.add_number(account, **fields)


@router.get("/numbers")
async def list_numbers(simulator: RequestSimulator) -> list[PhoneNumber]:
    return list(simulator.state.numbers.values())


@router.post("/numbers/{number_id}/send-faults")
async def add_send_fault(fault: SendFault, number: PathNumber) -> None:
    number.send_faults.append(fault)


@router.put("/numbers/{number_id}/webhooks")
async def set_webhook_hold(body: WebhookHoldRequest, number: PathNumber) -> None:
    number.are_webhooks_held = body.is_held


@router.post("/numbers/{number_id}/webhooks/flush")
async def flush_webhooks(
    number: PathNumber, simulator: RequestSimulator, status: str | None = None
) -> None:
    await simulator.flush_webhooks(number=number, status=status)


@router.post("/webhooks")
async def post_webhook(body: JsonObject, simulator: RequestSimulator) -> JsonObject:
    """Sign an arbitrary `body`, post it once and report the API's status code."""
    return {"statusCode": (await simulator.webhooks.post_body(body)).status_code}
