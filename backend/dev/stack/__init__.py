"""Starts the local processes, for `npm run dev` and for the Playwright tests."""
