"""Customers and the identifiers that they are known by."""
