"""Selects the records of the export. Each label is a CSV column.

They select plain rows, because building ORM objects would take most of an export's time.
"""

from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, Text, case, cast, func, literal, select

from dayleaf.entries.models import Entry, ExerciseSet, Item
from dayleaf.metrics.models import DailyMetric

# "Egg (2 large, 143 kcal)" or "Zorblax (no estimate)".
_ENERGY = case((Item.estimated, func.concat(Item.kcal, " kcal")), else_="no estimate")
_ITEM_DESCRIPTION = func.format(
    "%s (%s)", Item.name, func.concat_ws(", ", func.nullif(Item.quantity, ""), _ENERGY)
)
_SET_DESCRIPTION = func.format(
    "%s: %s x %s kg",
    ExerciseSet.exercise_name,
    ExerciseSet.reps,
    func.trim_scale(ExerciseSet.weight_kg),
)


def _join_descriptions(
    model: type[Item | ExerciseSet], description: ColumnElement[Any]
) -> ScalarSelect[str]:
    descriptions = func.aggregate_strings(description, "; ").aggregate_order_by(model.position)
    return select(descriptions).where(model.entry_id == Entry.id).scalar_subquery()


ENTRY_RECORDS = select(
    literal("entry").label("record_type"),
    Entry.date,
    func.to_char(Entry.time, "HH24:MI").label("time"),
    Entry.raw_text.label("text"),
    Entry.kind,
    Entry.source,
    Entry.status,
    Entry.kcal,
    Entry.protein_g,
    Entry.carbs_g,
    Entry.fat_g,
    Entry.duration_min,
    Entry.distance_km,
    Entry.kcal_burned,
    cast(Entry.confirmed, Text).label("confirmed"),
    _join_descriptions(Item, _ITEM_DESCRIPTION).label("items"),
    _join_descriptions(ExerciseSet, _SET_DESCRIPTION).label("sets"),
).order_by(Entry.date, Entry.time, Entry.sequence_number)

METRIC_RECORDS = select(
    literal("daily_metric").label("record_type"),
    DailyMetric.date,
    DailyMetric.water_ml,
    DailyMetric.steps,
    DailyMetric.steps_source,
    DailyMetric.sleep_min,
    DailyMetric.sleep_source,
).order_by(DailyMetric.date)
