"""Device tokens, and push notifications about conversations."""
