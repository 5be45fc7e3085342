"""Step 3: separates the quantity of a phrase from the words that name its food."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from typing import NamedTuple, TypeVar

from dayleaf.estimates.foods.numbers import ARTICLES, read_number
from dayleaf.estimates.foods.units import EGG, SIZES_BY_STEMS, UNITS_BY_STEMS, Size, Unit
from dayleaf.estimates.foods.words import Word

T = TypeVar("T")

LENGTH_STEMS = frozenset({"inch", "cm"})
LINKING_TOKENS = ARTICLES | {"of", "x"}
# In "a bit of cheese" and "a side of fries", the article counts nothing.
UNCOUNTED_TOKENS = frozenset({"bit", "little", "lot", "side", "touch", "mix", "selection"})
# The weight in "2 cans (12 oz)" is that of one can, but in "2 slices (56 g)" it is the total.
PACKAGE_UNIT_NAMES = frozenset({"bag", "bottle", "box", "can", "container", "jar", "packet"})


@dataclass(frozen=True, slots=True)
class Quantity:
    count: float | None = None
    unit: Unit | None = None
    size: Size | None = None

    @property
    def is_stated(self) -> bool:
        return self.count is not None or self.unit is not None


class QuantitySpan(NamedTuple):
    quantity: Quantity
    start_index: int
    end_index: int


def parse_quantity(words: Sequence[Word]) -> tuple[Quantity, list[Word]]:
    """Return the quantity that `words` state, wherever it stands, and the other words."""
    spans = find_quantity_spans(words)
    used_indexes = {index for span in spans for index in range(span.start_index, span.end_index)}
    other_words = [word for index, word in enumerate(words) if index not in used_indexes]
    is_per_piece = any(word.token in ("each", "apiece") for word in other_words)
    return _combine_spans(spans, is_per_piece), other_words


def find_quantity_spans(words: Sequence[Word]) -> list[QuantitySpan]:
    """Find each run of number, size and unit, any of which may be missing: "2 large cups"."""
    tokens = ["" if word.is_in_name else word.token for word in words]
    stems = ["" if word.is_in_name else word.stem for word in words]
    is_omelet = any(word.stem == "omelet" for word in words)
    spans = []
    start_index = 0
    while start_index < len(words):
        count, index = _read_count(tokens, start_index)
        size, index = _read_longest(SIZES_BY_STEMS, stems, index)
        unit, index = _read_longest(UNITS_BY_STEMS, stems, index)
        following = words[index].stem if index < len(words) else ""
        if is_omelet and following == "egg" and unit is None and (count or 0) > 1:
            unit = EGG
        if index > start_index and following not in LENGTH_STEMS:
            spans.append(QuantitySpan(Quantity(count, unit, size), start_index, index))
        start_index = max(index, start_index + 1)
    return spans


def _read_count(tokens: Sequence[str], index: int) -> tuple[float | None, int]:
    number = read_number(tokens, index)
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
    precise_spans = [span for span in spans if span.quantity.unit and span.quantity.unit.is_precise]
    informal_spans = [span for span in spans if span not in precise_spans]
    informal = [span.quantity for span in informal_spans]
    counts = [quantity.count for quantity in informal if quantity.count is not None]
    counted = next((quantity for quantity in informal if quantity.count not in (None, 1)), None)
    unit = next((quantity.unit for quantity in informal if quantity.unit), None)
    if counted and (counted.unit or (informal[0].unit and informal[0].count == 1)):
        unit = counted.unit  # a plate of 6 wings
    count = counted.count if counted else next(iter(counts), None)

    precise = next((span for span in precise_spans if span.quantity.count is not None), None)
    if precise is None or precise.quantity.count is None:
        size = next((quantity.size for quantity in informal if quantity.size), None)
        return Quantity(count, unit, size)

    follows_count = any(  # two 12 oz cans
        span.end_index == precise.start_index and span.quantity.unit is None
        for span in informal_spans
    )
    is_package = unit is not None and unit.name in PACKAGE_UNIT_NAMES
    if count is not None and (is_per_piece or follows_count or is_package):
        return replace(precise.quantity, count=count * precise.quantity.count, size=None)
    return replace(precise.quantity, size=None)
