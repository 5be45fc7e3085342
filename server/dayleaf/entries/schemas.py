import datetime as dt
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints, model_validator

from dayleaf.entries.models import EntrySource, EntryStatus
from dayleaf.estimates.estimator import MAX_ITEM_COUNT, EntryKind
from dayleaf.estimates.nutrition import MAX_ITEM_KCAL
from dayleaf.estimates.validation import MAX_DISTANCE_KM, MAX_DURATION_MIN, MAX_KCAL_BURNED
from dayleaf.schemas import (
    MAX_NAME_LENGTH,
    STORABLE,
    LocalDate,
    LocalTime,
    Name,
    Omittable,
    Schema,
    round_to,
)

MAX_TEXT_LENGTH = 1000
KCAL_PER_GRAM_OF_CARBS = 4

EntryText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH),
    STORABLE,
]
NoteText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH), STORABLE
]
Quantity = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH), STORABLE
]
Grams = Annotated[int, Field(ge=0, le=10_000)]
MacroGrams = Annotated[float, Field(ge=0, le=MAX_ITEM_KCAL / KCAL_PER_GRAM_OF_CARBS), round_to(1)]
DurationMin = Annotated[int, Field(ge=0, le=MAX_DURATION_MIN)]
DistanceKm = Annotated[float, Field(ge=0, le=MAX_DISTANCE_KM), round_to(3)]
KcalBurned = Annotated[int, Field(ge=0, le=MAX_KCAL_BURNED)]
WrittenOn = Annotated[
    Omittable[LocalDate],
    Field(description='The date of writing, which "yesterday" counts from. Defaults to date.'),
]


class EntryItem(Schema):
    # One OpenAPI component for requests and responses, in which every field is present.
    model_config = ConfigDict(
        json_schema_mode_override="serialization", json_schema_serialization_defaults_required=True
    )

    name: Name
    quantity: Quantity = ""
    grams: Grams | None = None
    kcal: int = Field(ge=0, le=MAX_ITEM_KCAL)
    protein_g: MacroGrams
    carbs_g: MacroGrams
    fat_g: MacroGrams
    estimated: bool = Field(default=True, description="False for a food that was not recognized.")

    @model_validator(mode="after")
    def mark_numbers_as_estimated(self) -> Self:
        self.estimated |= any((self.kcal, self.protein_g, self.carbs_g, self.fat_g))
        return self


class SetResult(Schema):
    set_no: int = Field(ge=1, le=100)
    reps: int = Field(ge=0, le=1000)
    # Three decimals keep a weight in pounds unchanged through any number of conversions.
    weight_kg: Annotated[float, Field(ge=0, le=1000, description="0 is body weight."), round_to(3)]


class SetLog(SetResult):
    exercise_id: UUID
    exercise_name: Name


class EntryNumbers(Schema):
    """The numbers of an entry, with the same bounds for a user's edit and for an estimate."""

    items: Omittable[Annotated[list[EntryItem], Field(max_length=MAX_ITEM_COUNT)]] = None
    duration_min: DurationMin | None = None
    distance_km: DistanceKm | None = None
    kcal_burned: KcalBurned | None = None

    @property
    def has_activity_numbers(self) -> bool:
        return (self.duration_min, self.distance_km, self.kcal_burned) != (None, None, None)

    @property
    def has_numbers(self) -> bool:
        return bool(self.items) or self.has_activity_numbers


class EntryCreate(EntryNumbers):
    id: Omittable[UUID] = None
    raw_text: EntryText
    kind: Literal["auto", "food", "activity", "leisure"] = "auto"
    date: LocalDate
    time: LocalTime
    written_on: WrittenOn = None
    source: Literal["text", "manual"] = "text"

    @model_validator(mode="after")
    def reject_numbers_with_text_source(self) -> Self:
        if self.source == "text" and self.has_numbers:
            raise ValueError("items, durationMin, distanceKm and kcalBurned need source manual")
        return self


class EntryUpdate(EntryNumbers):
    raw_text: Omittable[NoteText] = None
    date: Omittable[LocalDate] = None
    time: Omittable[LocalTime] = None
    kind: Omittable[EntryKind] = None
    confirmed: Omittable[bool] = None


class EntryResponse(Schema):
    id: UUID
    date: dt.date
    time: LocalTime
    kind: EntryKind
    source: EntrySource
    raw_text: str
    status: EntryStatus
    kcal: int
    protein_g: float
    carbs_g: float
    fat_g: float
    duration_min: int | None
    distance_km: float | None
    kcal_burned: int | None
    created_at: dt.datetime
    has_photo: bool
    confirmed: bool
    external_id: str | None
    items: list[EntryItem]
    set_logs: list[SetLog]
