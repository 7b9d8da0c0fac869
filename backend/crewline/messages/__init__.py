"""The items of a conversation's thread."""
