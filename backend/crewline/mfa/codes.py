"""Checks TOTP codes and recovery codes. Each code is accepted once."""

import hmac
import secrets

import pyotp

from crewline.core.clock import get_current_time
from crewline.core.secrets import decrypt_secret, derive_key
from crewline.core.settings import Settings
from crewline.mfa.models import TotpCredential
from crewline.mfa.schemas import normalize_code

RECOVERY_CODE_COUNT = 10
# Omits the characters that are easily confused: 0, 1, I, L and O.
RECOVERY_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
RECOVERY_CODE_GROUP_LENGTH = 5


def find_time_step(secret: str, code: str) -> int | None:
    """Return the time step of code, allowing one step of clock drift in either direction."""
    totp = pyotp.TOTP(secret)
    current_step = totp.timecode(get_current_time())
    steps = (current_step + 1, current_step, current_step - 1)
    return next(
        (step for step in steps if hmac.compare_digest(totp.generate_otp(step), code)), None
    )


def generate_recovery_codes() -> list[str]:
    return [f"{_generate_group()}-{_generate_group()}" for _ in range(RECOVERY_CODE_COUNT)]


def hash_recovery_code(settings: Settings, code: str) -> str:
    """Use a keyed hash, because a 50-bit code could be recovered from a plain one."""
    key = derive_key(settings, "recovery-code")
    return hmac.digest(key, normalize_code(code).encode(), "sha256").hex()


def consume_code(settings: Settings, credential: TotpCredential, code: str) -> bool:
    """Return whether code is valid, and if so mark it as used in credential."""
    code_hash = hash_recovery_code(settings, code)
    if code_hash in credential.recovery_code_hashes:
        credential.recovery_code_hashes = [
            item for item in credential.recovery_code_hashes if item != code_hash
        ]
        return True
    step = find_time_step(decrypt_secret(settings, credential.encrypted_secret), code)
    if step is None or step <= credential.last_used_step:
        return False
    credential.last_used_step = step
    return True


def _generate_group() -> str:
    return "".join(
        secrets.choice(RECOVERY_CODE_ALPHABET) for _ in range(RECOVERY_CODE_GROUP_LENGTH)
    )
