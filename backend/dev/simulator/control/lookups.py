"""Dependencies that resolve a path parameter to its record."""

from typing import Annotated, TypeVar

from fastapi import Depends, HTTPException

from dev.simulator.dependencies import RequestSimulator
from dev.simulator.models import Account, Customer, PhoneNumber

RecordT = TypeVar("RecordT")


def get_record(records: dict[str, RecordT], record_id: str) -> RecordT:
    if record_id not in records:
        raise HTTPException(404, f"id={record_id} not found")
    return records[record_id]


async def get_account(account_id: str, simulator: RequestSimulator) -> Account:
    return get_record(simulator.state.accounts, account_id)


async def get_number(number_id: str, simulator: RequestSimulator) -> PhoneNumber:
    return get_record(simulator.state.numbers, number_id)


async def get_customer(customer_id: str, simulator: RequestSimulator) -> Customer:
    return get_record(simulator.state.customers, customer_id)


PathAccount = Annotated[Account, Depends(get_account)]
PathNumber = Annotated[PhoneNumber, Depends(get_number)]
PathCustomer = Annotated[Customer, Depends(get_customer)]
