from datetime import timedelta
from uuid import UUID

from crewline.core.jobs import JobPayload, JobQueue


class IndexSourceJob(JobPayload):
    job_name = "index_knowledge_source"
    queue = JobQueue.MEDIA
    timeout = timedelta(minutes=20)

    org_id: UUID
    source_id: UUID
    revision: int
