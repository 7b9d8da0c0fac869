"""Replaces an authenticator app."""

from typing import Annotated

import pyotp
from fastapi import APIRouter, Body

from dev.seed.accounts import load_accounts
from dev.simulator.models import JsonObject

router = APIRouter()


@router.post("/authenticator")
async def generate_code(secret: Annotated[str, Body(embed=True)]) -> JsonObject:
    """An empty `secret` selects the one in dev/accounts.json. An invalid one gives no code."""
    try:
        return {"code": pyotp.TOTP("".join(secret.split()) or load_accounts().totp_secret).now()}
    except ValueError:
        return {"code": None}
