"""Linking, configuring and unlinking business numbers."""
