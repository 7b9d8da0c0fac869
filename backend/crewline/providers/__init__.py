"""Clients of outside systems. They import no domain package."""
