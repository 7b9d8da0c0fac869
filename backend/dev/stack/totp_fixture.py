"""Lets Playwright sign the same admin in several times within one TOTP time step."""

from fastapi import APIRouter
from sqlalchemy import update

from crewline.mfa.models import TotpCredential
from crewline.runtime.dependencies import DatabaseSession
from crewline.users.models import User

router = APIRouter()


@router.delete("/users/{email}/used-totp-codes")
async def clear_used_totp_codes(email: str, session: DatabaseSession) -> None:
    await session.execute(
        update(TotpCredential)
        .where(TotpCredential.user_id == User.id, User.email == email)
        .values(last_used_step=0)
    )
