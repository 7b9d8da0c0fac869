"""The intervals in which a sharing mode allows a position."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewline.hours.on_call import list_on_call_intervals
from crewline.hours.schedule import Interval, Schedule, list_open_intervals
from crewline.hours.service import load_org_schedule
from crewline.positions.models import SharingMode


class WindowLoader:
    """Lists windows within [start, end), and loads the opening hours of org_id at most once."""

    def __init__(
        self, session: AsyncSession, *, org_id: UUID, start: datetime, end: datetime
    ) -> None:
        self._session = session
        self._org_id = org_id
        self._period = Interval(start, end)
        self._schedule: Schedule | None = None

    async def load_schedule(self) -> Schedule:
        if self._schedule is None:
            self._schedule = await load_org_schedule(self._session, org_id=self._org_id)
        return self._schedule

    async def list_windows(self, mode: SharingMode, user_id: UUID) -> list[Interval]:
        start, end = self._period
        match mode:
            case SharingMode.OFF:
                return []
            case SharingMode.ALWAYS:
                return [self._period]
            case SharingMode.ON_CALL:
                return await list_on_call_intervals(
                    self._session, user_id=user_id, start=start, end=end
                )
            case SharingMode.OPENING_HOURS:
                schedule = await self.load_schedule()
                # A schedule without hours is always open, which must not mean always tracked.
                return list_open_intervals(schedule, start, end) if schedule.has_hours else []
