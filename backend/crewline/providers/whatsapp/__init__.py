"""The WhatsApp Cloud API: requests, errors and webhook bodies."""
