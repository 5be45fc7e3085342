"""A user's earlier meals. Of entries with the same words, the last one to get items counts."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.entries.models import Entry
from dayleaf.entries.schemas import EntryItem
from dayleaf.estimates.time_words import strip_time_words
from dayleaf.meals.key import compute_meal_key
from dayleaf.meals.schemas import FrequentMeal

MAX_FREQUENT_MEAL_COUNT = 100


async def find_latest_items(session: AsyncSession, user_id: UUID, raw_text: str) -> list[EntryItem]:
    """Return an empty list if the user has no estimated meal with these words."""
    meal_key = compute_meal_key(raw_text)
    if meal_key is None:
        return []
    entry = await session.scalar(
        select(Entry)
        .where(Entry.user_id == user_id, Entry.meal_key == meal_key)
        .order_by(Entry.items_updated_at.desc())
        .limit(1)
    )
    return _convert_items(entry) if entry else []


async def list_frequent_meals(session: AsyncSession, user_id: UUID) -> list[FrequentMeal]:
    log_count = func.count().label("log_count")
    updated_at = func.max(Entry.items_updated_at).label("updated_at")
    meals = (
        select(Entry.meal_key, log_count, updated_at)
        .where(Entry.user_id == user_id, Entry.meal_key.is_not(None))
        .group_by(Entry.meal_key)
        .order_by(log_count.desc(), updated_at.desc())
        .limit(MAX_FREQUENT_MEAL_COUNT)
        .subquery()
    )
    rows = await session.execute(
        select(Entry, meals.c.log_count)
        .join(meals, Entry.meal_key == meals.c.meal_key)
        .where(Entry.user_id == user_id, Entry.items_updated_at == meals.c.updated_at)
        .order_by(meals.c.log_count.desc(), meals.c.updated_at.desc())
    )
    return [
        FrequentMeal(
            entry_id=entry.id,
            raw_text=strip_time_words(entry.raw_text),
            kcal=entry.kcal,
            items=_convert_items(entry),
            log_count=count,
        )
        for entry, count in rows.unique()
    ]


def _convert_items(entry: Entry) -> list[EntryItem]:
    return [EntryItem.model_validate(item) for item in entry.items]
