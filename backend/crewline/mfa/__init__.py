"""Two-factor authentication with TOTP and recovery codes."""
