"""The pushes that make a closed app ring."""

from collections.abc import Collection
from contextlib import suppress
from typing import Literal
from uuid import UUID

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.calls.jobs import SendRingTestJob
from crewline.calls.models import Call
from crewline.calls.schemas import CallReference, RingTestEvent
from crewline.calls.state_machine import INBOUND_RING_TIMEOUT
from crewline.core.clock import get_current_time
from crewline.core.events import record_event
from crewline.core.schemas import ResponseModel
from crewline.core.settings import Settings
from crewline.notifications.devices import list_device_tokens, send_push_items
from crewline.notifications.models import DeviceToken, DeviceTokenKind
from crewline.notifications.schemas import NotificationText
from crewline.providers.push.items import (
    DevicePlatform,
    PushItem,
    build_android_item,
    build_ios_item,
)
from crewline.runtime.context import ServerContext


class CallPush(ResponseModel):
    type: Literal["call.ringing", "call.test"]
    call_id: UUID
    caller_name: str
    handle: str


WITHHELD_CALLER = NotificationText(en="Withheld number", nl="Anoniem nummer")
RING_TEST_CALLER = NotificationText(en="Crewline test call", nl="Crewline-testoproep")


async def list_call_devices(
    session: AsyncSession, *, org_id: UUID, user_ids: Collection[UUID]
) -> list[DeviceToken]:
    """Return the PushKit tokens of iOS devices and the FCM tokens of Android devices."""
    voip_tokens = await list_device_tokens(
        session, org_id=org_id, user_ids=user_ids, kind=DeviceTokenKind.VOIP
    )
    alert_tokens = await list_device_tokens(
        session, org_id=org_id, user_ids=user_ids, kind=DeviceTokenKind.ALERT
    )
    return [
        *(token for token in voip_tokens if token.platform == DevicePlatform.IOS),
        *(token for token in alert_tokens if token.platform == DevicePlatform.ANDROID),
    ]


async def push_ringing_call(context: ServerContext, call: Call) -> None:
    async with context.begin_transaction() as session:
        devices = await list_call_devices(
            session, org_id=call.org_id, user_ids=call.ringing_user_ids
        )
    items = []
    for device in devices:
        handle = call.contact.phone_e164 or WITHHELD_CALLER.get_translation(device.language)
        push = CallPush(
            type="call.ringing",
            call_id=call.id,
            caller_name=call.contact.name or handle,
            handle=handle,
        )
        items.append(_build_push_item(device, push, context.settings))
    await send_push_items(context, items)


async def send_ring_test(context: ServerContext, job: SendRingTestJob) -> None:
    async with context.begin_transaction() as session:
        devices = await list_call_devices(session, org_id=job.org_id, user_ids=[job.user_id])
        event = RingTestEvent(data=CallReference(call_id=job.call_id))
        record_event(session, event, org_id=job.org_id, recipient_ids=[job.user_id])
    items = []
    for device in devices:
        name = RING_TEST_CALLER.get_translation(device.language)
        push = CallPush(type="call.test", call_id=job.call_id, caller_name=name, handle=name)
        items.append(_build_push_item(device, push, context.settings))
    # A retry would ring the phone long after the test.
    with suppress(httpx.HTTPError):
        await send_push_items(context, items)


def _build_push_item(device: DeviceToken, push: CallPush, settings: Settings) -> PushItem:
    if device.platform == DevicePlatform.ANDROID:
        item = build_android_item(device, data={"body": push.model_dump_json()})
        item["android"]["ttl"] = f"{INBOUND_RING_TIMEOUT.seconds}s"
        return item
    return {
        **build_ios_item(device, topic=f"{settings.app_bundle_id}.voip", push_type="voip"),
        "expiration": int((get_current_time() + INBOUND_RING_TIMEOUT).timestamp()),
        "data": push.model_dump(mode="json"),
    }
