"""Quotes: their lines and totals, their document, and sending it as a PDF."""
