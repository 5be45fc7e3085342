"""The checks that every estimator applies to its result."""

from dayleaf.estimates.estimator import MAX_ITEM_COUNT, EntryKind, Estimate, EstimateError
from dayleaf.estimates.nutrition import MAX_ITEM_KCAL

MAX_DURATION_MIN = 24 * 60
MAX_DISTANCE_KM = 1000
MAX_KCAL_BURNED = 20_000


def validate_estimate(estimate: Estimate) -> Estimate:
    """Return `estimate`, or raise EstimateError if it has no recognized food or exceeds a bound."""
    item_kcals = [item.nutrition.kcal for item in estimate.items if item.nutrition]
    if estimate.kind is EntryKind.FOOD and not item_kcals:
        raise EstimateError("no food was recognized")
    for name, value, maximum in (
        ("item count", len(estimate.items), MAX_ITEM_COUNT),
        ("item kcal", max(item_kcals, default=0), MAX_ITEM_KCAL),
        ("duration_min", estimate.duration_min, MAX_DURATION_MIN),
        ("distance_km", estimate.distance_km, MAX_DISTANCE_KM),
        ("kcal_burned", estimate.kcal_burned, MAX_KCAL_BURNED),
    ):
        if value is not None and value > maximum:
            raise EstimateError(f"{name} {value:g} exceeds {maximum}")
    return estimate
