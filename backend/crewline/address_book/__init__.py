"""Editing contacts, and starting a conversation with one."""
