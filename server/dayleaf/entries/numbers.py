"""Changes an entry's kind and numbers together, so that they always agree."""

from collections.abc import Sequence

from sqlalchemy import func

from dayleaf.entries.models import Entry, Item
from dayleaf.entries.schemas import EntryItem, EntryNumbers
from dayleaf.estimates.estimator import EntryKind
from dayleaf.meals.key import compute_meal_key

ACTIVITY_FIELDS = {"duration_min", "distance_km", "kcal_burned"}


def infer_kind(numbers: EntryNumbers, current_kind: EntryKind) -> EntryKind:
    """Return the kind that can hold `numbers`, for a request that names no kind."""
    if numbers.items:
        return EntryKind.FOOD
    if numbers.distance_km is not None or numbers.kcal_burned is not None:
        return EntryKind.ACTIVITY
    if numbers.duration_min is not None and current_kind is EntryKind.FOOD:
        return EntryKind.ACTIVITY
    return current_kind


def apply_numbers(entry: Entry, kind: EntryKind, numbers: EntryNumbers) -> None:
    """Write the fields that are set in `numbers`, then clear those that `kind` lacks."""
    entry.kind = kind
    if numbers.items is not None:
        set_items(entry, numbers.items)
    for name in ACTIVITY_FIELDS & numbers.model_fields_set:
        setattr(entry, name, getattr(numbers, name))

    if kind is EntryKind.FOOD:
        entry.duration_min = None
    else:
        set_items(entry, [])
    if kind is not EntryKind.ACTIVITY:
        entry.distance_km = entry.kcal_burned = entry.routine_id = None
        entry.set_logs = []


def set_items(entry: Entry, items: Sequence[EntryItem]) -> None:
    entry.items = [Item(position=index, **item.model_dump()) for index, item in enumerate(items)]
    entry.kcal = sum(item.kcal for item in items)
    entry.protein_g = round(sum(item.protein_g for item in items), 1)
    entry.carbs_g = round(sum(item.carbs_g for item in items), 1)
    entry.fat_g = round(sum(item.fat_g for item in items), 1)
    # A photo's note does not describe the whole plate.
    is_reusable = not entry.has_photo and any(item.estimated for item in items)
    entry.meal_key = compute_meal_key(entry.raw_text) if is_reusable else None
    # PostgreSQL's clock orders writes that come from different hosts.
    entry.items_updated_at = func.clock_timestamp()
