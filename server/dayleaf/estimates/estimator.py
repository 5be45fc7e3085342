"""The interface between the worker and whatever turns text or a photo into numbers."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from dayleaf.estimates.nutrition import Nutrition

MAX_ITEM_COUNT = 50


class EntryKind(StrEnum):
    FOOD = "food"
    ACTIVITY = "activity"
    LEISURE = "leisure"


@dataclass(frozen=True, slots=True)
class EstimatedItem:
    """One food of a meal. `nutrition` is None for a food that was not recognized."""

    name: str
    quantity: str
    grams: float | None
    nutrition: Nutrition | None


@dataclass(frozen=True, slots=True)
class Estimate:
    kind: EntryKind
    items: tuple[EstimatedItem, ...] = ()
    duration_min: int | None = None
    distance_km: float | None = None
    kcal_burned: int | None = None


class EstimateError(Exception):
    """No usable estimate exists. The message never contains the user's text."""


class Estimator(Protocol):
    async def estimate_text(self, text: str, kind: EntryKind | None) -> Estimate:
        """Estimate `text`, detecting its kind when `kind` is None. Raises EstimateError."""

    async def estimate_photo(self, jpeg: bytes, note: str) -> Estimate:
        """Estimate the meal in `jpeg`; `note` may be empty. Raises EstimateError."""
