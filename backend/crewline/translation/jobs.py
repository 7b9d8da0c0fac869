from datetime import timedelta
from uuid import UUID

from crewline.core.jobs import JobPayload, JobQueue


class TranslateMessageJob(JobPayload):
    """Translate a customer's message into each language that the team's members use."""

    job_name = "translate_message"
    queue = JobQueue.INFERENCE
    timeout = timedelta(minutes=5)

    org_id: UUID
    message_id: UUID
