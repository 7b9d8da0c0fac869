from http import HTTPStatus

from fastapi import APIRouter, Response

from crewline.core.geography import GeoPoint
from crewline.core.schemas import Page
from crewline.locations import positions, sharing
from crewline.locations.dependencies import TeamMapUser
from crewline.locations.schemas import (
    LocationSharingRequest,
    LocationSharingResponse,
    PositionResponse,
)
from crewline.runtime.dependencies import DatabaseSession

router = APIRouter(tags=["locations"])


@router.get("/me/location-sharing")
async def get_location_sharing(
    session: DatabaseSession, user: TeamMapUser
) -> LocationSharingResponse:
    return await sharing.get_location_sharing(session, user)


@router.put("/me/location-sharing")
async def set_location_sharing(
    body: LocationSharingRequest, session: DatabaseSession, user: TeamMapUser
) -> LocationSharingResponse:
    """Set the caller's own mode. It lasts until the caller's session ends."""
    await sharing.set_sharing_mode(session, user, body.mode)
    return await sharing.get_location_sharing(session, user)


@router.put("/location", status_code=HTTPStatus.NO_CONTENT)
async def store_position(body: GeoPoint, session: DatabaseSession, user: TeamMapUser) -> None:
    """Replace the caller's position. Outside the mode's window: 409 outside_sharing_window."""
    await positions.store_position(session, user, body)


@router.get("/locations")
async def list_positions(
    response: Response, session: DatabaseSession, user: TeamMapUser
) -> Page[PositionResponse]:
    # The phone's HTTP client would otherwise write the coordinates to its disk cache.
    response.headers["Cache-Control"] = "no-store"
    items = await positions.list_visible_positions(session, org_id=user.org_id)
    return Page[PositionResponse](items=items)
