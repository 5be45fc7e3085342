"""A user's earlier meals. Of entries with the same words, the last one to get items counts."""

from itertools import groupby
from operator import itemgetter
from uuid import UUID

from sqlalchemy import RowMapping, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.entries.models import Entry, Item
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
    return [EntryItem.model_validate(item) for item in entry.items] if entry else []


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
    # Plain rows, one per item: ORM objects would take most of this request's time.
    rows = await session.execute(
        select(Entry.raw_text, meals.c.log_count, *Item.__table__.columns)
        .join_from(Entry, meals, Entry.meal_key == meals.c.meal_key)
        .join(Item)
        .where(Entry.user_id == user_id, Entry.items_updated_at == meals.c.updated_at)
        .order_by(meals.c.log_count.desc(), meals.c.updated_at.desc(), Entry.id, Item.position)
    )
    rows_by_entry = groupby(rows.mappings(), key=itemgetter("entry_id"))
    return [_build_frequent_meal(list(item_rows)) for _, item_rows in rows_by_entry]


def _build_frequent_meal(item_rows: list[RowMapping]) -> FrequentMeal:
    items = [EntryItem.model_validate(dict(row)) for row in item_rows]
    return FrequentMeal(
        entry_id=item_rows[0]["entry_id"],
        raw_text=strip_time_words(item_rows[0]["raw_text"]),
        kcal=sum(item.kcal for item in items),
        items=items,
        log_count=item_rows[0]["log_count"],
    )
