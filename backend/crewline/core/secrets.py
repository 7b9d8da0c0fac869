"""Encryption of stored secrets and hashing of single-purpose tokens."""

import base64
import hashlib
import hmac
import secrets

from cryptography.fernet import Fernet

from crewline.core.settings import Settings


def derive_key(settings: Settings, purpose: str) -> bytes:
    """Derive an independent 32-byte key from SECRET_KEY for each purpose."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def encrypt_secret(settings: Settings, plaintext: str) -> str:
    return _create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_secret(settings: Settings, ciphertext: str) -> str:
    return _create_cipher(settings).decrypt(ciphertext).decode()


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def _create_cipher(settings: Settings) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key(settings, "stored-secrets")))
