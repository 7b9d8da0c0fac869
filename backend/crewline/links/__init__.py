"""Links that open the app: their URLs, fallback page and association files."""
