import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from dayleaf.schemas import LocalDate, LocalTime, Name, Omittable, Schema

MAX_RANGE_DAY_COUNT = 366

Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Sunday.")]
Weekdays = Annotated[
    list[Weekday], Field(min_length=1, max_length=7), AfterValidator(lambda days: sorted(set(days)))
]


class HabitCreate(Schema):
    id: Omittable[UUID] = None
    name: Name
    time: LocalTime | None = None
    days: Weekdays
    reminder: bool = False


class HabitUpdate(Schema):
    name: Omittable[Name] = None
    time: LocalTime | None = None
    days: Omittable[Weekdays] = None
    reminder: Omittable[bool] = None
    archived: Omittable[bool] = None


class HabitResponse(Schema):
    id: UUID
    name: str
    time: LocalTime | None
    days: list[Weekday]
    reminder: bool
    archived: bool


class HabitCheckUpdate(Schema):
    done: bool


class HabitCheckResponse(Schema):
    habit_id: UUID
    date: dt.date
    done: bool


class DateRange(Schema):
    """Both dates are included."""

    start_date: LocalDate
    end_date: LocalDate

    @model_validator(mode="after")
    def validate_length(self) -> Self:
        if not 0 <= (self.end_date - self.start_date).days <= MAX_RANGE_DAY_COUNT:
            raise ValueError(f"endDate should be 0 to {MAX_RANGE_DAY_COUNT} days after startDate")
        return self
