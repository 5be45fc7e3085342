import datetime as dt
from enum import StrEnum
from typing import Literal

from dayleaf.schemas import Schema


class Topic(StrEnum):
    ENTRIES = "entries"
    METRICS = "metrics"
    HABIT_CHECKS = "habitChecks"
    HABITS = "habits"
    ROUTINES = "routines"
    ACCOUNT = "account"


class ChangeEvent(Schema):
    type: Literal["changed"]
    topic: Topic
    date: dt.date | None


class TokenMessage(Schema):
    token: str
