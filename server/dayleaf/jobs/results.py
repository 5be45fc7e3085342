"""Validates an Estimate and writes a job's outcome to its entry."""

import datetime as dt
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.entries.models import EntryStatus
from dayleaf.entries.numbers import apply_numbers
from dayleaf.entries.schemas import EntryItem, EntryNumbers
from dayleaf.entries.service import apply_time_words, record_entry_change
from dayleaf.estimates.estimator import EntryKind, Estimate, EstimatedItem, EstimateError
from dayleaf.estimates.nutrition import Nutrition
from dayleaf.estimates.validation import validate_estimate
from dayleaf.jobs.models import EstimateJob
from dayleaf.schemas import MAX_NAME_LENGTH
from dayleaf.usage.service import refund_credit


@dataclass(frozen=True)
class JobResult:
    kind: EntryKind
    numbers: EntryNumbers


def convert_estimate(estimate: Estimate, requested_kind: EntryKind | None) -> JobResult:
    """Round `estimate` and hold it to the API's bounds. Raises EstimateError."""
    if requested_kind not in (None, estimate.kind):
        raise EstimateError(f"Expected kind {requested_kind}, got {estimate.kind}.")
    validate_estimate(estimate)
    try:
        numbers = EntryNumbers(
            items=[_convert_item(item) for item in estimate.items],
            duration_min=estimate.duration_min,
            distance_km=estimate.distance_km,
            kcal_burned=estimate.kcal_burned,
        )
    except (ValueError, OverflowError) as error:
        raise EstimateError("The estimate has a value that is out of range.") from error
    return JobResult(estimate.kind, numbers)


async def finish_job(
    session: AsyncSession, job: EstimateJob, result: JobResult | None, now: dt.datetime
) -> None:
    """Write `result`. If it is None the entry fails, keeps its numbers, and is refunded."""
    entry = job.entry
    if result is None:
        await refund_credit(session, job.credit)
        entry.status = EntryStatus.FAILED
    else:
        apply_numbers(entry, result.kind, result.numbers)
        entry.status = EntryStatus.PARSED
    if entry.follows_time_words:
        apply_time_words(session, await session.get_one(User, entry.user_id), entry)
    record_entry_change(session, entry, now)
    await session.delete(job)


def _convert_item(item: EstimatedItem) -> EntryItem:
    nutrition = item.nutrition or Nutrition()
    return EntryItem(
        name=item.name[:MAX_NAME_LENGTH],
        quantity=item.quantity[:MAX_NAME_LENGTH],
        grams=None if item.grams is None else round(item.grams),
        kcal=round(nutrition.kcal),
        protein_g=nutrition.protein_g,
        carbs_g=nutrition.carbs_g,
        fat_g=nutrition.fat_g,
        estimated=item.nutrition is not None,
    )
