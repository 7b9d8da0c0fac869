"""What colleagues do with a conversation besides writing to the customer."""
