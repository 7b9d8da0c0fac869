"""Receives WhatsApp's webhooks."""
