"""One template sent to many conversations."""
