"""Streams the event log to the app over WebSockets."""
