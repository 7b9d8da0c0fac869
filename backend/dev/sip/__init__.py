"""Real SIP for the call tests and benchmark: Janus, Kamailio as carrier, baresip as customer."""
