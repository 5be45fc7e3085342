"""The estimator that needs no model: its numbers come from the food and activity tables."""

from dataclasses import dataclass
from typing import NamedTuple

from dayleaf.estimates.activities.activity_parser import (
    is_fully_parsed,
    parse_activity,
    parse_leisure,
)
from dayleaf.estimates.estimator import EntryKind, Estimate, EstimatedItem, EstimateError
from dayleaf.estimates.foods.catalog import FoodCatalog
from dayleaf.estimates.foods.meal_parser import parse_meal
from dayleaf.estimates.foods.tokens import tokenize
from dayleaf.estimates.kind_detection import detect_kind, strip_context_clauses
from dayleaf.estimates.mixed_entries import MixedEntry, split_mixed_entry
from dayleaf.estimates.time_words import strip_time_words
from dayleaf.estimates.validation import validate_estimate


class CatalogResult(NamedTuple):
    estimate: Estimate
    is_exact: bool
    """Whether exact matches account for every word of the text."""


@dataclass(frozen=True)
class CatalogEstimator:
    catalog: FoodCatalog

    async def estimate_text(self, text: str, kind: EntryKind | None) -> Estimate:
        return self.parse_text(text, kind).estimate

    async def estimate_photo(self, jpeg: bytes, note: str) -> Estimate:
        raise EstimateError("a photo estimate requires a language model")

    def parse_text(self, text: str, kind: EntryKind | None) -> CatalogResult:
        """Raises EstimateError if nothing is recognized or a value is out of range."""
        estimate, is_exact = self._parse_by_kind(strip_time_words(text), kind)
        return CatalogResult(validate_estimate(estimate), is_exact)

    def _parse_by_kind(self, text: str, kind: EntryKind | None) -> CatalogResult:
        if kind in (None, EntryKind.FOOD) and (parts := split_mixed_entry(text, self.catalog)):
            return self._parse_mixed_entry(parts)

        tokens = tokenize(text)
        match kind or detect_kind(text, self.catalog):
            case EntryKind.FOOD:
                meal = parse_meal(strip_context_clauses(text, self.catalog), self.catalog)
                return CatalogResult(Estimate(EntryKind.FOOD, meal.items), meal.is_exact)
            case EntryKind.ACTIVITY:
                estimate = parse_activity(tokens)
                if estimate is None:
                    raise EstimateError("no activity, duration or distance was recognized")
                return CatalogResult(estimate, is_fully_parsed(tokens))
            case EntryKind.LEISURE:
                is_exact = kind is EntryKind.LEISURE or is_fully_parsed(tokens)
                return CatalogResult(parse_leisure(tokens), is_exact)

    def _parse_mixed_entry(self, parts: MixedEntry) -> CatalogResult:
        meal = parse_meal(parts.meal_text, self.catalog)
        activity_items = (
            EstimatedItem(text[0].upper() + text[1:], quantity="", grams=None, nutrition=None)
            for text in parts.activity_texts
        )
        estimate = Estimate(EntryKind.FOOD, (*meal.items, *activity_items))
        return CatalogResult(estimate, is_exact=False)
