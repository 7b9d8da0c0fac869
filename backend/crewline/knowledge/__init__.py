"""The websites, documents and notes from which the assistant answers."""
