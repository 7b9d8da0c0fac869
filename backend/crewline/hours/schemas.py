import datetime as dt
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, PlainSerializer, model_validator

from crewline.core.events import Event
from crewline.core.schemas import DisplayName, Page, RequestModel, ResponseModel, TimezoneName

MAX_INTERVAL_COUNT = 42
MAX_SHIFT_DURATION = dt.timedelta(days=366)


def validate_clock_time(value: dt.time) -> dt.time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError(f"expected a local time as HH:MM, got {value}")
    return value


ClockTime = Annotated[
    dt.time,
    AfterValidator(validate_clock_time),
    PlainSerializer(lambda value: f"{value:%H:%M}", return_type=str, when_used="json"),
]


class OpeningIntervalRequest(RequestModel):
    weekday: int = Field(ge=0, le=6, description="0 is Monday.")
    opens: ClockTime
    closes: ClockTime = Field(description="On the next day, if it is not after opens.")


class OpeningHoursRequest(RequestModel):
    items: list[OpeningIntervalRequest] = Field(max_length=MAX_INTERVAL_COUNT)


class OpeningIntervalResponse(ResponseModel):
    weekday: int
    opens: ClockTime
    closes: ClockTime


class OpeningHoursResponse(Page[OpeningIntervalResponse]):
    timezone: str
    is_open: bool
    next_change_at: dt.datetime | None


class TimezoneRequest(RequestModel):
    timezone: TimezoneName


class ClosureRequest(RequestModel):
    name: DisplayName | None = None
    date: dt.date
    last_date: dt.date | None = Field(None, description="Included. The default is date.")
    number_ids: list[UUID] | None = Field(None, min_length=1, max_length=100)

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.last_date and self.last_date < self.date:
            raise ValueError(f"lastDate={self.last_date} is before date={self.date}")
        return self


class ClosureResponse(ResponseModel):
    id: UUID
    name: str | None
    date: dt.date
    last_date: dt.date
    number_ids: list[UUID] | None


class ShiftRequest(RequestModel):
    user_id: UUID
    start: AwareDatetime
    end: AwareDatetime

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if not dt.timedelta() < self.end - self.start <= MAX_SHIFT_DURATION:
            raise ValueError(f"end must be after start, by at most {MAX_SHIFT_DURATION.days} days")
        return self


class ShiftResponse(ResponseModel):
    id: UUID
    user_id: UUID
    start: dt.datetime
    end: dt.datetime


class EmptyEventData(ResponseModel):
    """The client fetches the changed list again."""


class HoursUpdatedEvent(Event):
    """The opening hours or a closure changed."""

    type: Literal["hours.updated"] = "hours.updated"
    data: EmptyEventData = EmptyEventData()


class ShiftsUpdatedEvent(Event):
    type: Literal["shifts.updated"] = "shifts.updated"
    data: EmptyEventData = EmptyEventData()
