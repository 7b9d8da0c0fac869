"""Customers and what their phones show."""

from fastapi import APIRouter, Response
from pydantic import Field

from dev.simulator.control.lookups import PathCustomer, get_record
from dev.simulator.dependencies import RequestSimulator
from dev.simulator.models import ChatMessage, Customer, DeliveryStatus, SimulatorModel

router = APIRouter()


class CustomerRequest(SimulatorModel):
    """An omitted `phone` is generated; null means that the customer has none."""

    name: str = Field(min_length=1)
    phone: str | None = Field(None, pattern=r"^\+\d{7,15}$")
    username: str | None = None
    final_delivery_status: DeliveryStatus = "read"


@router.get("/customers")
async def list_customers(simulator: RequestSimulator) -> list[Customer]:
    return list(simulator.state.customers.values())


@router.post("/customers")
async def add_customer(body: CustomerRequest, simulator: RequestSimulator) -> Customer:
    existing_customer = simulator.find_customer_by_phone(body.phone) if body.phone else None
    return existing_customer or simulator.add_customer(**body.model_dump(exclude_unset=True))


@router.get("/customers/{customer_id}/messages")
async def list_messages(customer: PathCustomer, simulator: RequestSimulator) -> list[ChatMessage]:
    return simulator.list_messages(customer)


@router.get("/media/{media_id}")
async def get_media(media_id: str, simulator: RequestSimulator) -> Response:
    media = get_record(simulator.state.media, media_id)
    headers = {"Content-Disposition": "attachment"}
    return Response(media.data, media_type=media.mime_type, headers=headers)
