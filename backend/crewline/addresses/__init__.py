"""Resolves an address from contacts' saved points, shared locations and postal codes."""
