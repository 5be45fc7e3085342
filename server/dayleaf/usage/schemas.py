import datetime as dt

from dayleaf.schemas import Schema


class Counters(Schema):
    parses: int
    photos: int
    chats: int
    readings: int


class UsageResponse(Counters):
    date: dt.date
    resets_at: dt.datetime


class TierLimits(Schema):
    free: Counters
    premium: Counters
