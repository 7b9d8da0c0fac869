from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from crewline.core.schemas import ResponseModel
from crewline.runtime.dependencies import DatabaseSession

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200, or 503 if the database is unavailable."""
    await session.execute(select(1))
    return HealthResponse()
