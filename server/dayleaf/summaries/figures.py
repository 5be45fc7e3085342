"""Formats figures for the assistant, in the user's units and without hidden ones."""

from dayleaf.accounts.models import Units, User
from dayleaf.entries.models import Entry
from dayleaf.estimates.activities.measures import KM_PER_MILE
from dayleaf.llm.facts import Figures
from dayleaf.summaries.queries import DayAggregate
from dayleaf.summaries.schemas import DailyFigures

ML_PER_FLUID_OUNCE = 29.5735


def format_daily_figures(values: DailyFigures | DayAggregate, user: User) -> Figures:
    figures = _format_energy(values.kcal, values.kcal_burned, user)
    if "energy" in figures:
        figures["protein"] = f"{values.protein_g:.0f} g"
        figures["carbs"] = f"{values.carbs_g:.0f} g"
        figures["fat"] = f"{values.fat_g:.0f} g"
    if values.water_ml:
        figures["water"] = _format_volume(values.water_ml, user.units)
    if values.steps:
        figures["steps"] = f"{values.steps:,}"
    if values.sleep_min:
        figures["sleep"] = _format_duration(values.sleep_min)
    return figures


def format_entry_figures(entry: Entry, user: User) -> Figures:
    figures = _format_energy(entry.kcal, entry.kcal_burned, user)
    if entry.duration_min:
        figures["duration"] = _format_duration(entry.duration_min)
    if entry.distance_km:
        figures["distance"] = _format_distance(entry.distance_km, user.units)
    return figures


def _format_energy(kcal: int, kcal_burned: int | None, user: User) -> Figures:
    if user.hide_calories:
        return {}
    values = {"energy": kcal, "burned": kcal_burned}
    return {name: f"{value:,} kcal" for name, value in values.items() if value}


def _format_volume(volume_ml: int, units: Units) -> str:
    if units is Units.IMPERIAL:
        return f"{volume_ml / ML_PER_FLUID_OUNCE:.0f} fl oz"
    return f"{volume_ml / 1000:.1f} l" if volume_ml >= 1000 else f"{volume_ml} ml"


def _format_distance(distance_km: float, units: Units) -> str:
    if units is Units.IMPERIAL:
        return f"{round(distance_km / KM_PER_MILE, 1):g} mi"
    return f"{round(distance_km, 1):g} km"


def _format_duration(duration_min: int) -> str:
    hours, minutes = divmod(duration_min, 60)
    if hours == 0:
        return f"{minutes} min"
    return f"{hours} h {minutes} min" if minutes else f"{hours} h"
