"""Uploads a broadcast's header file once per number, instead of once per recipient."""

from uuid import UUID

from sqlalchemy import select

from crewline.broadcasts.jobs import UploadBroadcastMediaJob
from crewline.broadcasts.models import BroadcastRecipient, RecipientStatus
from crewline.broadcasts.progress import lock_broadcast
from crewline.delivery.media_upload import request_upload
from crewline.delivery.refusals import (
    DELIVERY_ERRORS_BY_PROVIDER_CODE,
    TEMPORARY_ERRORS_BY_PROVIDER_CODE,
)
from crewline.messages.models import DeliveryErrorCode
from crewline.numbers.models import BusinessNumber
from crewline.providers.whatsapp.errors import WhatsAppRefusalError
from crewline.runtime.context import ServerContext


async def upload_header_media(
    context: ServerContext, job: UploadBroadcastMediaJob
) -> dict[UUID, str] | DeliveryErrorCode:
    """Return Meta's media ids by number id, or its refusal. A temporary failure is raised."""
    number_ids = select(BroadcastRecipient.number_id).filter_by(
        broadcast_id=job.broadcast_id, status=RecipientStatus.PENDING
    )
    async with context.begin_transaction() as session:
        broadcast = await lock_broadcast(session, org_id=job.org_id, broadcast_id=job.broadcast_id)
        query = select(BusinessNumber).where(BusinessNumber.id.in_(number_ids))
        numbers = (await session.scalars(query)).all()

    media_ids: dict[UUID, str] = {}
    if broadcast.attachment is None:
        return media_ids
    for number in numbers:
        if not number.is_connected:
            return DeliveryErrorCode.NUMBER_UNAVAILABLE
        match await request_upload(context, number, broadcast.attachment):
            case str(media_id):
                media_ids[number.id] = media_id
            case WhatsAppRefusalError(code=code) if code not in TEMPORARY_ERRORS_BY_PROVIDER_CODE:
                default_error = DeliveryErrorCode.PROVIDER_REJECTED
                return DELIVERY_ERRORS_BY_PROVIDER_CODE.get(code, default_error)
            case Exception() as error:
                raise error
    return media_ids
