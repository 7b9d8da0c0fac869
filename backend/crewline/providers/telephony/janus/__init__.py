"""A call gateway on the SIP plugin of Janus."""
