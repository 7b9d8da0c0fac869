"""The organisation and its members, as the members see and manage them."""
