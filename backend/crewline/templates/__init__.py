"""Message templates: a copy of Meta's list, and sending them now or at a set time."""
