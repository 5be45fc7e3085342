"""Step 3: separates the quantity of a phrase from the words that name its food."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from typing import NamedTuple, TypeVar

from dayleaf.estimates.foods.numbers import ARTICLES, read_number
from dayleaf.estimates.foods.units import EGG, SIZES_BY_STEMS, UNITS_BY_STEMS, Dimension, Size, Unit
from dayleaf.estimates.foods.words import Word

T = TypeVar("T")

# The numbers of "6 inch sub" and "2 minute noodles" count nothing.
DESCRIPTIVE_UNIT_STEMS = frozenset({"inch", "cm", "minute", "min", "hour", "grain", "layer"})
LINKING_TOKENS = ARTICLES | {"of", "x"}
# In "a bit of cheese" and "a side of fries", the article counts nothing.
UNCOUNTED_TOKENS = frozenset({"bit", "little", "lot", "side", "touch", "mix", "selection"})
# The weight in "2 cans (12 oz)" is that of one can, but in "2 slices (56 g)" it is the total.
PACKAGE_UNIT_NAMES = frozenset(
    {"bag", "bottle", "box", "can", "container", "glass", "jar", "mug", "packet"}
)


@dataclass(frozen=True, slots=True)
class Quantity:
    count: float | None = None
    unit: Unit | None = None
    size: Size | None = None

    @property
    def is_stated(self) -> bool:
        return self.count is not None or self.unit is not None

    @property
    def is_precise(self) -> bool:
        return self.unit is not None and self.unit.is_precise

    @property
    def count_or_one(self) -> float:
        return 1 if self.count is None else self.count


class QuantitySpan(NamedTuple):
    quantity: Quantity
    start_index: int
    end_index: int


def parse_quantity(words: Sequence[Word]) -> tuple[Quantity, list[Word]]:
    """Return the quantity that `words` state, wherever it stands, and the other words."""
    spans = find_quantity_spans(words)
    used_indexes = {index for span in spans for index in range(span.start_index, span.end_index)}
    other_words = [word for index, word in enumerate(words) if index not in used_indexes]
    is_per_piece = any(word.token in ("each", "apiece", "x") for word in other_words)
    quantity = _combine_spans(spans, is_per_piece)
    if any(word.token == "shared" for word in other_words):
        quantity = replace(quantity, count=quantity.count_or_one / 2)
    return quantity, other_words


def find_quantity_spans(words: Sequence[Word]) -> list[QuantitySpan]:
    """Find each run of number, size and unit, any of which may be missing: "2 large cups"."""
    tokens = ["" if word.is_in_name else word.token for word in words]
    stems = ["" if word.is_in_name else word.stem for word in words]
    is_omelet = any(word.stem == "omelet" for word in words)
    spans = []
    start_index, has_count = 0, False
    while start_index < len(words):
        count, index = _read_count(tokens, start_index)
        size, index = _read_longest(SIZES_BY_STEMS, stems, index)
        unit, index = _read_longest(UNITS_BY_STEMS, stems, index)
        has_count = has_count or count is not None  # 3 tomato slices
        if unit and count is None and (unit.is_precise or not has_count):
            if _implies_one(unit, tokens[index - 1]):
                count = 1 if unit.is_precise else None
            else:
                unit = None
        following = words[index].stem if index < len(words) else ""
        if is_omelet and following == "egg" and unit is None and (count or 0) > 1:
            unit = EGG
        if index > start_index and (unit or following not in DESCRIPTIVE_UNIT_STEMS):
            spans.append(QuantitySpan(Quantity(count, unit, size), start_index, index))
        start_index = max(index, start_index + 1)
    return spans


def _implies_one(unit: Unit, token: str) -> bool:
    """Whether a unit without a count means one: "slice of ham", but not "ham slices"."""
    is_plural = re.search(r"[^s]s$", token) is not None
    return len(token) > 2 and not is_plural and unit.dimension is not Dimension.KCAL


def _read_count(tokens: Sequence[str], index: int) -> tuple[float | None, int]:
    # In a meal, the word "zero" names a sugar-free product.
    number = None if tokens[index] == "zero" else read_number(tokens, index)
    if number is None:
        is_uncounted = not UNCOUNTED_TOKENS.isdisjoint(tokens[index + 1 : index + 2])
        return (1, index + 1) if tokens[index] in ARTICLES and not is_uncounted else (None, index)
    index = number.end_index
    while index < len(tokens) and tokens[index] in LINKING_TOKENS:  # half of a cup
        index += 1
    return number.value, index


def _read_longest(
    table: Mapping[tuple[str, ...], T], stems: Sequence[str], index: int
) -> tuple[T | None, int]:
    for length in (2, 1):
        key = tuple(stems[index : index + length])
        if key in table:
            return table[key], index + len(key)
    return None, index


def _combine_spans(spans: Sequence[QuantitySpan], is_per_piece: bool) -> Quantity:
    """Merge the spans of one phrase. A weight or volume overrides the informal quantity."""
    precise = next((span for span in spans if span.quantity.is_precise), None)
    informal = _merge_informal([span.quantity for span in spans if not span.quantity.is_precise])
    if precise is None:
        return informal

    follows_count = any(  # two 12 oz cans
        span.end_index == precise.start_index and span.quantity.unit is None for span in spans
    )
    is_package = informal.unit is not None and informal.unit.name in PACKAGE_UNIT_NAMES
    piece_count = informal.count_or_one if is_per_piece or follows_count or is_package else 1
    return Quantity(piece_count * precise.quantity.count_or_one, precise.quantity.unit)


def _merge_informal(quantities: Sequence[Quantity]) -> Quantity:
    """Take the first count, unit and size. A later count overrides them: a plate of 6 wings."""
    counted = next((item for item in quantities if item.count not in (None, 1)), None)
    if counted and counted is not quantities[0]:
        return counted
    return Quantity(
        next((item.count for item in quantities if item.count is not None), None),
        next((item.unit for item in quantities if item.unit), None),
        next((item.size for item in quantities if item.size), None),
    )
