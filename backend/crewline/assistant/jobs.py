from datetime import timedelta
from uuid import UUID

from crewline.core.jobs import JobPayload, JobQueue


class AnswerCustomerJob(JobPayload):
    job_name = "answer_customer"
    queue = JobQueue.INFERENCE
    # Longer than the sum of its model requests' timeouts, so that a slow model leaves a note.
    timeout = timedelta(minutes=10)

    org_id: UUID
    conversation_id: UUID
    message_id: UUID
