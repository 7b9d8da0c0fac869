"""Greetings, recordings and transcripts. Only workers and the controller import this package."""
