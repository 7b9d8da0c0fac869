"""Turns documents and websites into plain text. Only the worker imports this package."""
