import datetime as dt
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewline.core.models import Base, OrgId, PrimaryKey


class OpeningHours(Base):
    """One stored WeeklyInterval."""

    __tablename__ = "opening_hours"

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId] = mapped_column(index=True)
    weekday: Mapped[int]
    opens: Mapped[dt.time]
    closes: Mapped[dt.time]


class HolidayClosure(Base):
    __tablename__ = "holiday_closures"

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId] = mapped_column(index=True)
    name: Mapped[str | None]
    date: Mapped[dt.date]
    last_date: Mapped[dt.date]
    # NULL closes every number.
    number_ids: Mapped[list[UUID] | None]


class OnCallShift(Base):
    __tablename__ = "on_call_shifts"
    __table_args__ = (
        CheckConstraint('start < "end"', name="start_before_end"),
        Index(None, "org_id", "end"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    start: Mapped[dt.datetime]
    end: Mapped[dt.datetime]
