from functools import cache

from sqlalchemy import Select, select, true
from sqlalchemy.orm import contains_eager

from dayleaf.entries.models import Entry, ExerciseSet, Item


@cache
def select_timeline() -> Select[Entry]:
    """Select entries in time order, with their items and set logs, in one statement.

    The ordered LATERAL subqueries force one index look-up per entry. With a plain join PostgreSQL
    overestimates the entries of a user who has a long history, and scans all items instead.
    """
    statement = select(Entry).order_by(Entry.date, Entry.time, Entry.sequence_number)
    for collection, model in ((Entry.items, Item), (Entry.set_logs, ExerciseSet)):
        rows = select(model).where(model.entry_id == Entry.id).order_by(model.position).lateral()
        statement = (
            statement.outerjoin_from(Entry, rows, true())
            .options(contains_eager(collection, alias=rows))
            .order_by(rows.c.position)
        )
    return statement
