from datetime import timedelta
from uuid import UUID

from crewline.core.jobs import JobPayload, JobQueue


class SendRingTestJob(JobPayload):
    job_name = "send_ring_test"

    org_id: UUID
    user_id: UUID
    call_id: UUID


class ConvertGreetingJob(JobPayload):
    job_name = "convert_greeting"
    queue = JobQueue.MEDIA

    org_id: UUID
    number_id: UUID
    upload_id: UUID


class TranscribeVoicemailJob(JobPayload):
    job_name = "transcribe_voicemail"
    queue = JobQueue.INFERENCE
    timeout = timedelta(minutes=6)

    org_id: UUID
    call_id: UUID


class SummariseVoicemailJob(JobPayload):
    job_name = "summarise_voicemail"
    queue = JobQueue.INFERENCE
    timeout = timedelta(minutes=5)

    org_id: UUID
    call_id: UUID
