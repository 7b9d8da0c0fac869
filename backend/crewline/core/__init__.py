"""Settings, database access, errors, the event log and the job outbox."""
