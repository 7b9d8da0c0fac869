from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from crewline.auth.dependencies import RequestAdmin, RequestUser
from crewline.core.database import get_org_entity
from crewline.core.schemas import Page
from crewline.hours import closures, on_call, service, timezones
from crewline.hours.models import HolidayClosure, OnCallShift
from crewline.hours.schemas import (
    ClosureRequest,
    ClosureResponse,
    OpeningHoursRequest,
    OpeningHoursResponse,
    ShiftRequest,
    ShiftResponse,
    TimezoneRequest,
)
from crewline.runtime.dependencies import DatabaseSession

router = APIRouter(tags=["hours"])


async def get_closure(
    closure_id: UUID, session: DatabaseSession, admin: RequestAdmin
) -> HolidayClosure:
    return await get_org_entity(
        session, HolidayClosure, org_id=admin.org_id, entity_id=closure_id, for_update=True
    )


async def get_shift(shift_id: UUID, session: DatabaseSession, admin: RequestAdmin) -> OnCallShift:
    return await get_org_entity(
        session, OnCallShift, org_id=admin.org_id, entity_id=shift_id, for_update=True
    )


AdminClosure = Annotated[HolidayClosure, Depends(get_closure)]
AdminShift = Annotated[OnCallShift, Depends(get_shift)]


@router.get("/opening-hours")
async def get_opening_hours(session: DatabaseSession, user: RequestUser) -> OpeningHoursResponse:
    return await service.get_opening_hours(session, org_id=user.org_id)


@router.put("/opening-hours")
async def replace_opening_hours(
    body: OpeningHoursRequest, session: DatabaseSession, admin: RequestAdmin
) -> OpeningHoursResponse:
    await service.replace_opening_hours(session, body, org_id=admin.org_id)
    return await service.get_opening_hours(session, org_id=admin.org_id)


@router.get("/timezones")
async def list_timezones(user: RequestUser) -> Page[str]:
    return Page[str](items=timezones.list_timezone_names())


@router.put("/organisation/timezone", status_code=HTTPStatus.NO_CONTENT)
async def set_timezone(
    body: TimezoneRequest, session: DatabaseSession, admin: RequestAdmin
) -> None:
    await timezones.set_org_timezone(session, body.timezone, org_id=admin.org_id)


@router.get("/closures")
async def list_closures(session: DatabaseSession, user: RequestUser) -> Page[ClosureResponse]:
    return Page[ClosureResponse](items=await closures.list_closures(session, org_id=user.org_id))


@router.post("/closures")
async def create_closure(
    body: ClosureRequest, session: DatabaseSession, admin: RequestAdmin
) -> ClosureResponse:
    closure = HolidayClosure(org_id=admin.org_id)
    await closures.save_closure(session, closure, body)
    return ClosureResponse.model_validate(closure)


@router.put("/closures/{closure_id}")
async def update_closure(
    body: ClosureRequest, session: DatabaseSession, closure: AdminClosure
) -> ClosureResponse:
    await closures.save_closure(session, closure, body)
    return ClosureResponse.model_validate(closure)


@router.delete("/closures/{closure_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_closure(session: DatabaseSession, closure: AdminClosure) -> None:
    await closures.delete_closure(session, closure)


@router.get("/shifts")
async def list_shifts(session: DatabaseSession, user: RequestUser) -> Page[ShiftResponse]:
    return Page[ShiftResponse](items=await on_call.list_shifts(session, org_id=user.org_id))


@router.post("/shifts")
async def create_shift(
    body: ShiftRequest, session: DatabaseSession, admin: RequestAdmin
) -> ShiftResponse:
    shift = OnCallShift(org_id=admin.org_id)
    await on_call.save_shift(session, shift, body)
    return ShiftResponse.model_validate(shift)


@router.put("/shifts/{shift_id}")
async def update_shift(
    body: ShiftRequest, session: DatabaseSession, shift: AdminShift
) -> ShiftResponse:
    await on_call.save_shift(session, shift, body)
    return ShiftResponse.model_validate(shift)


@router.delete("/shifts/{shift_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_shift(session: DatabaseSession, shift: AdminShift) -> None:
    await on_call.delete_shifts(session, OnCallShift.id == shift.id, org_id=shift.org_id)
