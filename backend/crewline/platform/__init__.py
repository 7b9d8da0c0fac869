"""The routes with which the parent platform provisions organisations and users."""
