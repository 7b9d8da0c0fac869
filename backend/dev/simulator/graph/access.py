"""Token checks. A token reaches only the objects of its own account."""

from typing import Annotated

from fastapi import Depends, Header

from dev.simulator.dependencies import RequestSimulator
from dev.simulator.errors import GraphError
from dev.simulator.models import Account, PhoneNumber


class UnknownObjectError(GraphError):
    def __init__(self, object_id: str) -> None:
        details = f"id={object_id} does not exist or the token has no permission for it"
        super().__init__(100, details, subcode=33)


async def list_token_account_ids(
    simulator: RequestSimulator, authorization: Annotated[str, Header()] = ""
) -> set[str]:
    scheme, _, token = authorization.partition(" ")
    account_ids = {
        account.id
        for account in simulator.state.accounts.values()
        if account.access_token == token and not account.is_token_revoked
    }
    if scheme not in ("Bearer", "OAuth") or not account_ids:
        raise GraphError(190, "The access token is unknown or revoked")
    return account_ids


TokenAccountIds = Annotated[set[str], Depends(list_token_account_ids)]


async def get_account(
    account_id: str, simulator: RequestSimulator, account_ids: TokenAccountIds
) -> Account:
    if account_id not in account_ids:
        raise UnknownObjectError(account_id)
    return simulator.state.accounts[account_id]


async def get_number(
    number_id: str, simulator: RequestSimulator, account_ids: TokenAccountIds
) -> PhoneNumber:
    number = simulator.state.numbers.get(number_id)
    if number is None or number.account_id not in account_ids:
        raise UnknownObjectError(number_id)
    return number


AuthorisedAccount = Annotated[Account, Depends(get_account)]
AuthorisedNumber = Annotated[PhoneNumber, Depends(get_number)]
