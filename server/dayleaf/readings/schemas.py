import datetime as dt
from uuid import UUID

from dayleaf.schemas import LocalDate, Omittable, Schema
from dayleaf.summaries.periods import Period


class ReadingCreate(Schema):
    id: Omittable[UUID] = None
    period: Period
    start_date: LocalDate
    regenerate: bool = False


class ReadingResponse(Schema):
    id: UUID
    period: Period
    start_date: dt.date
    text: str
    created_at: dt.datetime
    outdated: bool
