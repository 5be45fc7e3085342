"""Physical activities and their metabolic equivalents (MET).

Each `met` in the CSV files is the value of its `compendium_code` in: Ainsworth et al., "2011
Compendium of Physical Activities: a second update of codes and MET values", Medicine and Science
in Sports and Exercise 43(8), 1575-1581, as tabulated in
https://github.com/andyreagan/compendium-of-physical-activity. The keywords, the choice of code
and `typical_speed_kmh` are model-labelled.
"""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from dayleaf.estimates.activities.measures import KM_PER_MILE


@dataclass(frozen=True, slots=True)
class ActivityType:
    name: str
    keywords: list[str]
    met: float
    typical_speed_kmh: float | None
    met_by_speed_kmh: dict[float, float]


@cache
def load_activity_types() -> dict[str, ActivityType]:
    """Return the activity types by name."""
    speed_rows = _read_rows("speed_mets.csv")
    return {
        row["name"]: ActivityType(
            name=row["name"],
            keywords=row["keywords"].split("|"),
            met=float(row["met"]),
            typical_speed_kmh=float(row["typical_speed_kmh"]) if row["typical_speed_kmh"] else None,
            met_by_speed_kmh={
                float(speed_row["speed_mph"]) * KM_PER_MILE: float(speed_row["met"])
                for speed_row in speed_rows
                if speed_row["name"] == row["name"]
            },
        )
        for row in _read_rows("activity_types.csv")
    }


def _read_rows(file_name: str) -> list[dict[str, str]]:
    with Path(__file__).with_name(file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))
