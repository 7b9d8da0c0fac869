"""Sends queued messages through WhatsApp, in order and at most once per attempt."""
