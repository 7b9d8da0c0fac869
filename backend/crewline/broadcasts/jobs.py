from datetime import timedelta
from uuid import UUID

from crewline.core.jobs import JobPayload, JobQueue
from crewline.messages.jobs import MEDIA_TRANSFER_TIMEOUT


class BroadcastJob(JobPayload):
    queue = JobQueue.BROADCASTS

    org_id: UUID
    broadcast_id: UUID


class StartBroadcastJob(BroadcastJob):
    job_name = "start_broadcast"


class UploadBroadcastMediaJob(BroadcastJob):
    job_name = "upload_broadcast_media"
    queue = JobQueue.MEDIA
    timeout = MEDIA_TRANSFER_TIMEOUT


class SendBroadcastBatchJob(BroadcastJob):
    """Send to a few recipients, then enqueue itself again so that other jobs run in between."""

    job_name = "send_broadcast_batch"
    timeout = timedelta(seconds=30)
