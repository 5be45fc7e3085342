from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from dayleaf.entries.schemas import DistanceKm, DurationMin, EntryText, KcalBurned
from dayleaf.metrics.schemas import SleepMin, Steps
from dayleaf.schemas import STORABLE, LocalDate, LocalTime, Omittable, Schema


class HealthWorkout(Schema):
    id: Omittable[UUID] = None
    external_id: Annotated[str, StringConstraints(min_length=1, max_length=255), STORABLE]
    raw_text: EntryText
    date: LocalDate
    time: LocalTime
    duration_min: DurationMin
    distance_km: DistanceKm | None = None
    kcal_burned: KcalBurned | None = None


class HealthDay(Schema):
    date: LocalDate
    steps: Steps | None = None
    sleep_min: SleepMin | None = None


class HealthImport(Schema):
    workouts: list[HealthWorkout] = Field(max_length=500)
    days: list[HealthDay] = Field(max_length=100)
