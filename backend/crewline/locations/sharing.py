"""A user's own sharing mode."""

from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewline.auth.identity import Member
from crewline.core.clock import get_current_time
from crewline.core.events import record_event
from crewline.hours.schedule import DAY
from crewline.locations.positions import delete_hidden_positions
from crewline.locations.schemas import LocationSharingResponse, SharingUpdatedEvent, SharingWindow
from crewline.locations.windows import WindowLoader
from crewline.positions.models import LocationShare, SharingMode

WINDOW_SEARCH_PERIOD = timedelta(days=31)


async def get_location_sharing(session: AsyncSession, user: Member) -> LocationSharingResponse:
    share = await session.get(LocationShare, user.id)
    now = get_current_time()
    search_end = now + WINDOW_SEARCH_PERIOD
    # Starting a day earlier preserves the start of today's window.
    loader = WindowLoader(session, org_id=user.org_id, start=now - DAY, end=search_end)
    windows_by_mode = {
        mode: [
            SharingWindow(start=start, end=None if start <= now and end == search_end else end)
            for start, end in await loader.list_windows(mode, user.id)
            if end > now
        ]
        for mode in SharingMode
    }
    current_mode = share.mode if share else SharingMode.OFF
    return LocationSharingResponse(
        mode=current_mode,
        is_this_device=share is not None and share.auth_session_id == user.auth_session_id,
        windows=windows_by_mode[current_mode],
        has_opening_hours=(await loader.load_schedule()).has_hours,
        next_opening_hours_window=next(iter(windows_by_mode[SharingMode.OPENING_HOURS]), None),
        next_on_call_window=next(iter(windows_by_mode[SharingMode.ON_CALL]), None),
    )


async def set_sharing_mode(session: AsyncSession, user: Member, mode: SharingMode) -> None:
    if mode == SharingMode.OFF:
        await session.execute(delete(LocationShare).filter_by(user_id=user.id))
    else:
        values = {"mode": mode, "auth_session_id": user.auth_session_id}
        await session.execute(
            insert(LocationShare)
            .values(user_id=user.id, **values)
            .on_conflict_do_update(index_elements=["user_id"], set_=values)
        )
        await delete_hidden_positions(session, org_id=user.org_id)
    event = SharingUpdatedEvent(data=mode)
    record_event(session, event, org_id=user.org_id, recipient_ids=[user.id])
