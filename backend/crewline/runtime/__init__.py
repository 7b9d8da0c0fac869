"""What routes and tasks run with: the server context and its transactions."""
