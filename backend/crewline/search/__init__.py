"""Search over contacts and messages."""
