"""Burned energy, from the definition of one MET as 1 kcal per kilogram per hour."""

from collections.abc import Sequence
from typing import NamedTuple

from dayleaf.estimates.activities.activity_types import ActivityType, load_activity_types
from dayleaf.estimates.estimator import EntryKind, Estimate

REFERENCE_WEIGHT_KG = 70


class Workout(NamedTuple):
    """One activity of an entry. None marks a value that the text does not give."""

    activity_type: ActivityType | None
    duration_min: float | None
    distance_km: float | None


def estimate_strength_training_kcal(duration_min: int) -> int:
    return round(_compute_kcal(load_activity_types()["strength training"].met, duration_min))


def estimate_workouts(workouts: Sequence[Workout]) -> Estimate:
    """Sum `workouts`. A missing duration is derived from the distance at the typical speed."""
    total_min = total_km = total_kcal = 0.0
    for workout in workouts:
        duration_min = workout.duration_min or _derive_duration_min(workout)
        total_min += duration_min
        total_km += workout.distance_km or 0
        total_kcal += _compute_kcal(_select_met(workout), duration_min)
    return Estimate(
        EntryKind.ACTIVITY,
        duration_min=round(total_min) or None,
        distance_km=round(total_km, 2) or None,
        kcal_burned=round(total_kcal) or None,
    )


def _compute_kcal(met: float, duration_min: float) -> float:
    return met * REFERENCE_WEIGHT_KG * duration_min / 60


def _derive_duration_min(workout: Workout) -> float:
    activity_type, _, distance_km = workout
    if activity_type and activity_type.typical_speed_kmh and distance_km:
        return distance_km / activity_type.typical_speed_kmh * 60
    return 0


def _select_met(workout: Workout) -> float:
    activity_type, duration_min, distance_km = workout
    if activity_type is None:
        return 0
    met_by_speed = activity_type.met_by_speed_kmh
    if not (met_by_speed and duration_min and distance_km):
        return activity_type.met
    speed_kmh = distance_km / duration_min * 60
    return met_by_speed[min(met_by_speed, key=lambda table_speed: abs(table_speed - speed_kmh))]
