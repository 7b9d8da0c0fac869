"""The organisation's business numbers."""
