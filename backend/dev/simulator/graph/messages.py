"""POST /{number_id}/messages: sends and read receipts."""

import re

import httpx
from fastapi import APIRouter
from fastapi.responses import JSONResponse, Response
from starlette.types import Receive, Scope, Send

from dev.simulator.dependencies import RequestSimulator
from dev.simulator.errors import GraphError
from dev.simulator.graph import sending
from dev.simulator.graph.access import AuthorisedNumber
from dev.simulator.graph.message_schemas import ReadReceiptRequest, SendRequest
from dev.simulator.models import JsonObject, PhoneNumber, generate_message_id
from dev.simulator.simulator import Simulator

USER_ID_PATTERN = re.compile(r"[A-Z]{2}\.[\w.]+")

router = APIRouter()


class LostResponse(Response):
    """Aborts after the headers: uvicorn closes the socket, ASGITransport re-raises the error."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await send({"type": "http.response.start", "status": 200, "headers": []})
        raise httpx.ReadError("The simulator closed the connection as instructed")


@router.post("/{number_id}/messages")
async def post_message(
    body: SendRequest | ReadReceiptRequest, number: AuthorisedNumber, simulator: RequestSimulator
) -> Response:
    if not number.is_registered:
        raise GraphError(133010, f"number_id={number.id} is not registered")
    if isinstance(body, ReadReceiptRequest):
        mark_messages_read(simulator, number, body.message_id)
        return JSONResponse({"success": True})
    return send_message(simulator, number, body)


def send_message(simulator: Simulator, number: PhoneNumber, body: SendRequest) -> Response:
    sending.check_throughput(number)
    if body.to and USER_ID_PATTERN.fullmatch(body.to):
        # Meta accepts a business-scoped user id in `to`, then delivers and reports nothing.
        return build_send_response(generate_message_id(), {"input": body.to})
    customer = sending.resolve_recipient(simulator, body)
    message = sending.build_message(simulator, number, customer, body)
    fault = number.send_faults.pop(0) if number.send_faults else None
    if fault and fault.kind == "error_response":
        raise GraphError(fault.code, f"The simulator was instructed to fail with code={fault.code}")
    if fault and fault.kind == "lost_request":
        return LostResponse()
    if fault and fault.kind == "failed_status":
        message.error_code = fault.code
    sending.accept_message(simulator, number, customer, message)
    if fault and fault.kind == "lost_response":
        return LostResponse()
    if body.to:
        return build_send_response(message.id, {"input": body.to, "wa_id": customer.wa_id})
    return build_send_response(message.id, {"input": body.recipient, "user_id": customer.id})


def build_send_response(message_id: str, contact: JsonObject) -> Response:
    return JSONResponse(
        {"messaging_product": "whatsapp", "contacts": [contact], "messages": [{"id": message_id}]}
    )


def mark_messages_read(simulator: Simulator, number: PhoneNumber, message_id: str) -> None:
    """Mark the customer's message `message_id` and the earlier ones in its chat as read."""
    target = simulator.state.messages.get(message_id)
    if target is None or target.number_id != number.id or target.sender != "customer":
        raise GraphError(131009, f"message_id={message_id} is not an inbound message")
    for message in simulator.list_messages(simulator.state.customers[target.customer_id]):
        if message.number_id == number.id and message.sender == "customer":
            message.is_read = True
        if message is target:
            break
