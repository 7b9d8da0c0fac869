from http import HTTPStatus

from fastapi import APIRouter

from crewline.auth.dependencies import RequestUser
from crewline.notifications import devices
from crewline.notifications.schemas import DeviceTokenRequest
from crewline.runtime.dependencies import DatabaseSession

router = APIRouter(tags=["notifications"])


@router.put("/me/device-token", status_code=HTTPStatus.NO_CONTENT)
async def register_device_token(
    body: DeviceTokenRequest, session: DatabaseSession, user: RequestUser
) -> None:
    await devices.register_device_token(session, auth_session_id=user.auth_session_id, request=body)
