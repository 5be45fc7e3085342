import datetime as dt
from uuid import UUID

from pydantic import Field, field_validator

from dayleaf.entries.schemas import DurationMin, SetLog, SetResult
from dayleaf.schemas import LocalDate, LocalTime, Name, Omittable, Schema


class ExerciseInput(Schema):
    id: Omittable[UUID] = None
    name: Name


class RoutineUpdate(Schema):
    name: Name
    exercises: list[ExerciseInput] = Field(min_length=1, max_length=50)

    @field_validator("exercises")
    @classmethod
    def reject_duplicate_ids(cls, exercises: list[ExerciseInput]) -> list[ExerciseInput]:
        ids = [exercise.id for exercise in exercises if exercise.id]
        if len(ids) != len(set(ids)):
            raise ValueError("Each exercise should have a different id")
        return exercises


class RoutineCreate(RoutineUpdate):
    id: Omittable[UUID] = None


class ExerciseResponse(Schema):
    id: UUID
    name: str
    order: int
    last_sets: list[SetResult]


class RoutineResponse(Schema):
    id: UUID
    name: str
    last_session_date: dt.date | None
    exercises: list[ExerciseResponse]


class GymSessionCreate(Schema):
    id: Omittable[UUID] = None
    routine_id: UUID
    name: Name
    date: LocalDate
    time: LocalTime
    duration_min: DurationMin | None = None
    sets: list[SetLog] = Field(min_length=1, max_length=500)
