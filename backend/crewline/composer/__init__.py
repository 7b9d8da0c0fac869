"""Accepts what a user writes in a conversation."""
