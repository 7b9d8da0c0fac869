"""The development process for calls: the real controller on the fake gateway."""
