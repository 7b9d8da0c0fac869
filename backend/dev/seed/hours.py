"""The firm's opening hours, holidays and on-call rota."""

from datetime import date, time, timedelta

from crewline.hours.models import HolidayClosure, OnCallShift, OpeningHours
from dev.seed.context import SeedContext

# Weekday, opens and closes.
WEEKLY_INTERVALS = [
    *[(weekday, time(8), time(17, 30)) for weekday in range(4)],
    (4, time(8), time(12)),
    (4, time(13), time(16)),
    (5, time(9), time(12)),
]
# Name, month, day and the numbers that close; none for all.
HOLIDAYS: list[tuple[str, int, int, list[str]]] = [
    ("King’s Day", 4, 27, ["Service NL", "Sales"]),
    ("German Unity Day", 10, 3, ["Service DE"]),
    ("Christmas Day", 12, 25, []),
]
ROTA_USER_KEYS = ["daan", "joris", "jolanta", "ruben"]


async def seed_hours(context: SeedContext) -> None:
    org_id = context.organisation.id
    context.session.add_all(
        OpeningHours(org_id=org_id, weekday=weekday, opens=opens, closes=closes)
        for weekday, opens, closes in WEEKLY_INTERVALS
    )
    context.session.add_all(build_closure(context, *holiday) for holiday in HOLIDAYS)
    for week_index, user_key in enumerate(ROTA_USER_KEYS):
        start = context.parse_time("2d 08:00") + timedelta(weeks=week_index)
        user_id = context.users[user_key].id
        context.session.add(
            OnCallShift(org_id=org_id, user_id=user_id, start=start, end=start + timedelta(weeks=1))
        )


def build_closure(
    context: SeedContext, name: str, month: int, day: int, number_names: list[str]
) -> HolidayClosure:
    next_date = date(context.now.year, month, day)
    if next_date <= context.now.date():
        next_date = next_date.replace(year=next_date.year + 1)
    return HolidayClosure(
        org_id=context.organisation.id,
        name=name,
        date=next_date,
        last_date=next_date,
        number_ids=[context.numbers[number_name].id for number_name in number_names] or None,
    )
