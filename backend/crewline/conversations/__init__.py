"""Conversations and the inbox folders that list them."""
