"""Sign-in, sessions and the identity of a request."""
