"""Fakes of the providers that development does not run."""
