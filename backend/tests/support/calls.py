import asyncio
from uuid import UUID, uuid4

from crewline.calls.controller.call_controller import CallController
from dev.fakes.fake_call_gateway import FAKE_SDP, FakeCallGateway
from tests.support.api import get_json

SIP_ACCOUNT = {"domain": "sip.carrier.example", "username": "maasveld", "password": "sip-secret"}
CUSTOMER_PHONE = "+31612345678"


class CallHarness:
    """Runs the controller step by step on a fake gateway, and plays the customer."""

    def __init__(self, context, number):
        self.context = context
        self.number = number
        self.gateway = FakeCallGateway()
        self.controller = CallController(context, self.gateway)

    async def run_controller(self):
        """Do everything that is due."""
        await self.controller.registrar.sync_accounts()
        await self._handle_events()
        await self.controller.advance_calls()
        await self._handle_events()
        for call_id, task in list(self.controller.recording_tasks.items()):
            while not task.done() and self.gateway.calls[call_id].state != "voicemail":
                await asyncio.wait([task], timeout=0.01)

    async def restart_controller(self):
        """Replace the controller as after a crash, which loses the unread events."""
        for task in self.controller.recording_tasks.values():
            task.cancel()
        self.gateway.events = asyncio.Queue()
        self.controller = CallController(self.context, self.gateway)
        await self.controller.resume_calls()
        await self.run_controller()

    async def start_inbound_call(self, phone=CUSTOMER_PHONE):
        call = self.gateway.start_customer_call(self.number.id, phone)
        await self.run_controller()
        return call

    async def end_call(self, call, sip_status=200, recording=b""):
        self.gateway.end_customer_call(call, sip_status, recording=recording)
        await self.run_controller()
        return call

    async def miss_call(self, phone=CUSTOMER_PHONE):
        return await self.end_call(await self.start_inbound_call(phone), 487)

    async def post_call(self, client, **fields):
        destination = {} if "conversationId" in fields else {"phoneNumber": CUSTOMER_PHONE}
        defaults = {"id": str(uuid4()), "numberId": str(self.number.id), "sdp": FAKE_SDP}
        return await client.post("/calls", json=defaults | destination | fields)

    async def start_outbound_call(self, client, **fields):
        response = (await self.post_call(client, **fields)).raise_for_status()
        await self.run_controller()
        return self.gateway.calls[UUID(response.json()["id"])]

    async def post_action(self, client, call, action, **request_body):
        response = await client.post(f"/calls/{call.id}/{action}", json=request_body)
        await self.run_controller()
        return response

    async def answer_call(self, client, call):
        return await self.post_action(client, call, "answer", sdp=FAKE_SDP)

    async def _handle_events(self):
        events = [self.gateway.events.get_nowait() for _ in range(self.gateway.events.qsize())]
        await asyncio.gather(*map(self.controller.handle_event, events))


async def fetch_call(client, call):
    return await get_json(client, f"/calls/{call.id}")


async def fetch_call_result(client, call):
    stored_call = await fetch_call(client, call)
    return stored_call["state"], stored_call["endReason"]


async def fetch_call_card(client, call):
    return (await fetch_call(client, call))["message"]["call"]


async def fetch_call_conversation(client, call):
    return await get_json(
        client, f"/conversations/{(await fetch_call(client, call))['conversationId']}"
    )
