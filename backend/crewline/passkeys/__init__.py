"""Registration of passkeys, and sign-in with them (WebAuthn)."""
