"""Chooses, checks and writes callback times. The model's own text never states one."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from babel import localedata
from babel.dates import format_skeleton

from crewline.core.clock import get_current_time

OFFERED_SLOT_COUNT = 3
MIN_NOTICE = timedelta(minutes=30)
OFFER_SPACING = timedelta(hours=2)


def select_offered_slots(free_slots: Sequence[datetime]) -> list[datetime]:
    offered_slots: list[datetime] = []
    earliest_time = get_current_time() + MIN_NOTICE
    for slot in free_slots:
        if slot >= earliest_time and len(offered_slots) < OFFERED_SLOT_COUNT:
            offered_slots.append(slot)
            earliest_time = slot + OFFER_SPACING
    return offered_slots


def find_slot(free_slots: Sequence[datetime], local_time: str, zone: ZoneInfo) -> datetime | None:
    """Return the free slot that starts at local_time, which has the form YYYY-MM-DDTHH:MM."""
    return next(
        (
            slot
            for slot in free_slots
            if local_time.startswith(f"{slot.astimezone(zone):%Y-%m-%dT%H:%M}")
        ),
        None,
    )


def format_slots(slots: Sequence[datetime], zone: ZoneInfo, language: str) -> str:
    locale = language if localedata.exists(language) else "en"
    return "\n".join(
        f"• {format_skeleton('MMMEd', slot, zone, locale=locale)}, {slot.astimezone(zone):%H:%M}"
        for slot in slots
    )
