from datetime import datetime, timedelta
from uuid import UUID

from crewline.core.jobs import JobPayload, JobQueue

MEDIA_TRANSFER_TIMEOUT = timedelta(minutes=5)


class DeliverNextMessageJob(JobPayload):
    """Send the conversation's oldest queued message."""

    job_name = "deliver_next_message"

    org_id: UUID
    conversation_id: UUID


class UploadMediaJob(JobPayload):
    """Upload the file of a queued message to Meta, then deliver the message."""

    job_name = "upload_media"
    queue = JobQueue.MEDIA
    timeout = MEDIA_TRANSFER_TIMEOUT

    org_id: UUID
    message_id: UUID


class SendReadReceiptJob(JobPayload):
    job_name = "send_read_receipt"

    org_id: UUID
    conversation_id: UUID
    read_until: datetime


class ProcessInboundMessageJob(JobPayload):
    """All work that follows a customer's message, so that its webhook inserts one job."""

    job_name = "process_inbound_message"

    org_id: UUID
    message_id: UUID


class DownloadMediaJob(JobPayload):
    job_name = "download_media"
    queue = JobQueue.MEDIA
    timeout = MEDIA_TRANSFER_TIMEOUT

    org_id: UUID
    message_id: UUID


class UpdateBroadcastResultJob(JobPayload):
    """Copy the status of a broadcast's message to its recipient."""

    job_name = "update_broadcast_result"
    queue = JobQueue.BROADCASTS

    org_id: UUID
    broadcast_id: UUID
    conversation_id: UUID


class UpdateOutOfHoursResultJob(JobPayload):
    """Copy the outcome of an out-of-hours message to the card of its call."""

    job_name = "update_out_of_hours_result"

    org_id: UUID
    message_id: UUID
