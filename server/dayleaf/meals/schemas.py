from uuid import UUID

from dayleaf.entries.schemas import EntryItem
from dayleaf.schemas import Schema


class FrequentMeal(Schema):
    entry_id: UUID
    raw_text: str
    kcal: int
    items: list[EntryItem]
    log_count: int
