"""Describes one day to the assistant, for both day readings and chat."""

import datetime as dt

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.entries.models import Entry
from dayleaf.habits.models import Habit, HabitCheck
from dayleaf.llm.facts import DayFacts, EntryFacts
from dayleaf.summaries.figures import format_daily_figures, format_entry_figures
from dayleaf.summaries.queries import DayAggregate

# These bound the size of the prompt.
MAX_ROW_COUNT = 30
MAX_ENTRY_TEXT_LENGTH = 200


async def build_day_facts(session: AsyncSession, user: User, day: DayAggregate) -> DayFacts:
    latest_entries = await session.scalars(
        select(Entry)
        .where(Entry.user_id == user.id, Entry.date == day.date, Entry.confirmed)
        .order_by(Entry.time.desc(), Entry.sequence_number.desc())
        .limit(MAX_ROW_COUNT)
    )
    habit_names = await session.scalars(
        select(Habit.name)
        .join(HabitCheck)
        .where(HabitCheck.user_id == user.id, HabitCheck.date == day.date, HabitCheck.done)
        .order_by(Habit.sequence_number)
        .limit(MAX_ROW_COUNT)
    )
    return DayFacts(
        date=format_date(day.date),
        entries=[
            _build_entry_facts(entry, user) for entry in reversed(latest_entries.unique().all())
        ],
        totals=format_daily_figures(day, user),
        habits_done=list(habit_names),
    )


def format_date(date: dt.date) -> str:
    return f"{date:%A} {date.day} {date:%B}"


def _build_entry_facts(entry: Entry, user: User) -> EntryFacts:
    # A photo entry can have no text.
    text = entry.raw_text or ", ".join(item.name for item in entry.items)
    return EntryFacts(
        time=f"{entry.time:%H:%M}",
        kind=entry.kind,
        text=text[:MAX_ENTRY_TEXT_LENGTH],
        figures=format_entry_figures(entry, user),
    )
