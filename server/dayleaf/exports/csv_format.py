"""One rectangular table for entries and daily metrics, told apart by `record_type`."""

import csv
from collections.abc import Iterable, Mapping
from io import StringIO

from dayleaf.entries.models import Entry, Item
from dayleaf.metrics.models import DailyMetric

# Columns that are copied from the attribute of the same name.
ENTRY_COLUMNS = (
    "kind",
    "source",
    "status",
    "kcal",
    "protein_g",
    "carbs_g",
    "fat_g",
    "duration_min",
    "distance_km",
    "kcal_burned",
)
METRIC_COLUMNS = ("water_ml", "steps", "steps_source", "sleep_min", "sleep_source")
COLUMNS = (
    *("record_type", "date", "time", "text"),
    *ENTRY_COLUMNS,
    *("confirmed", "items", "sets"),
    *METRIC_COLUMNS,
)
# Excel reads a CSV file as UTF-8 only after a byte order mark.
HEADER = "\N{BYTE ORDER MARK}" + ",".join(COLUMNS) + "\r\n"

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")

Record = Mapping[str, object]


def convert_entry(entry: Entry) -> Record:
    return {
        "record_type": "entry",
        "date": entry.date,
        "time": entry.time.strftime("%H:%M"),
        "text": entry.raw_text,
        **{column: getattr(entry, column) for column in ENTRY_COLUMNS},
        "confirmed": str(entry.confirmed).lower(),
        "items": "; ".join(_describe_item(item) for item in entry.items),
        "sets": "; ".join(
            f"{exercise_set.exercise_name}: {exercise_set.reps} x {exercise_set.weight_kg:g} kg"
            for exercise_set in entry.set_logs
        ),
    }


def convert_metrics(metrics: DailyMetric) -> Record:
    return {
        "record_type": "daily_metric",
        "date": metrics.date,
        **{column: getattr(metrics, column) for column in METRIC_COLUMNS},
    }


def format_records(records: Iterable[Record]) -> str:
    output = StringIO()
    csv.writer(output).writerows(
        [_escape_formula(record.get(column)) for column in COLUMNS] for record in records
    )
    return output.getvalue()


def _describe_item(item: Item) -> str:
    energy = f"{item.kcal} kcal" if item.estimated else "no estimate"
    return f"{item.name} ({', '.join(filter(None, [item.quantity, energy]))})"


def _escape_formula(value: object) -> object:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value
