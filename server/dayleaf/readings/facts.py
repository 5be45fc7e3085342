"""Computes the figures and patterns that a reading puts into words."""

import datetime as dt
from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.entries.models import Entry
from dayleaf.estimates.time_words import strip_time_words
from dayleaf.llm.facts import (
    BestDayFacts,
    Comparison,
    DayReadingFacts,
    PeriodReadingFacts,
    ReadingFacts,
)
from dayleaf.summaries.day_facts import MAX_ENTRY_TEXT_LENGTH, build_day_facts, format_date
from dayleaf.summaries.figures import format_daily_figures
from dayleaf.summaries.periods import DateRange, Period
from dayleaf.summaries.queries import DayAggregate, aggregate_days
from dayleaf.summaries.service import compute_averages, find_best_day, select_logged_days

RECENT_DAYS = dt.timedelta(days=7)
SIMILARITY_TOLERANCE = 0.07
MAX_REPEATED_ENTRY_COUNT = 4
MAX_DISTINCT_TEXT_COUNT = 200


async def build_reading_facts(
    session: AsyncSession, user: User, period: Period, date_range: DateRange, now: dt.datetime
) -> ReadingFacts:
    today = user.convert_to_local_time(now).date()
    if period is Period.DAY:
        return await _build_day_reading_facts(session, user, date_range.start_date, today)

    days = await aggregate_days(session, user.id, date_range)
    logged_days = select_logged_days(days)
    return PeriodReadingFacts(
        hide_calories=user.hide_calories,
        period=period,
        logged_day_count=len(logged_days),
        dates_without_entries=[
            format_date(day.date) for day in days if not day.entry_count and day.date < today
        ],
        daily_averages=format_daily_figures(compute_averages(logged_days), user),
        best_day=_build_best_day_facts(days, user),
        workout_count=sum(day.workout_count for day in days),
        repeated_entries=await _count_repeated_entries(session, user.id, date_range),
        workout_days_compared_with_others=_compare_days(
            [day for day in logged_days if day.workout_count and day.date < today],
            [day for day in logged_days if not day.workout_count and day.date < today],
            user,
        ),
    )


async def _build_day_reading_facts(
    session: AsyncSession, user: User, date: dt.date, today: dt.date
) -> DayReadingFacts:
    *earlier_days, day = await aggregate_days(session, user.id, DateRange(date - RECENT_DAYS, date))
    recent_days = select_logged_days(earlier_days)
    comparisons = _compare_days([day], recent_days, user)
    is_in_progress = date >= today
    if is_in_progress:
        # A running total below the average of whole days carries no information.
        comparisons = {
            name: comparison
            for name, comparison in comparisons.items()
            if name == "sleep" or comparison != "lower"
        }
    return DayReadingFacts(
        hide_calories=user.hide_calories,
        day=await build_day_facts(session, user, day),
        is_in_progress=is_in_progress,
        recent_day_count=len(recent_days),
        recent_averages=format_daily_figures(compute_averages(recent_days), user),
        compared_with_recent_days=comparisons,
    )


def _build_best_day_facts(days: Sequence[DayAggregate], user: User) -> BestDayFacts | None:
    day = find_best_day(days)
    if day is None:
        return None
    return BestDayFacts(format_date(day.date), day.habits_done, format_daily_figures(day, user))


def _compare_days(
    days: Sequence[DayAggregate], baseline_days: Sequence[DayAggregate], user: User
) -> dict[str, Comparison]:
    """Compare the averages that both groups of days have."""
    averages, baseline = compute_averages(days), compute_averages(baseline_days)
    pairs = {
        "energy": (averages.kcal, baseline.kcal),
        "sleep": (averages.sleep_min, baseline.sleep_min),
        "steps": (averages.steps, baseline.steps),
        "water": (averages.water_ml, baseline.water_ml),
    }
    if user.hide_calories:
        del pairs["energy"]
    return {
        name: _classify_ratio(value / baseline_value)
        for name, (value, baseline_value) in pairs.items()
        if value and baseline_value
    }


def _classify_ratio(ratio: float) -> Comparison:
    if abs(ratio - 1) <= SIMILARITY_TOLERANCE:
        return "similar"
    return "higher" if ratio > 1 else "lower"


async def _count_repeated_entries(
    session: AsyncSession, user_id: UUID, date_range: DateRange
) -> dict[str, dict[str, int]]:
    rows = await session.execute(
        select(Entry.kind, Entry.raw_text, func.count())
        .where(Entry.user_id == user_id, Entry.date.between(*date_range), Entry.confirmed)
        .where(func.length(Entry.raw_text).between(1, MAX_ENTRY_TEXT_LENGTH))
        .group_by(Entry.kind, Entry.raw_text)
        .order_by(func.count().desc(), Entry.raw_text)
        .limit(MAX_DISTINCT_TEXT_COUNT)
    )
    counts_by_kind: dict[str, Counter[str]] = defaultdict(Counter)
    for kind, text, count in rows:
        counts_by_kind[kind][strip_time_words(text).lower()] += count
    return {
        kind: {
            text: count for text, count in counts.most_common(MAX_REPEATED_ENTRY_COUNT) if count > 1
        }
        for kind, counts in counts_by_kind.items()
    }
