"""Daily AI credits. They follow the server's clock in the user's time zone."""

import datetime as dt
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import Tier, User
from dayleaf.errors import ApiError
from dayleaf.events.schemas import Topic
from dayleaf.events.service import publish_change
from dayleaf.usage.models import AiUsage, Counter
from dayleaf.usage.schemas import Counters, TierLimits, UsageResponse

TIER_LIMITS = TierLimits(
    free=Counters(parses=15, photos=3, chats=10, readings=2),
    premium=Counters(parses=100, photos=20, chats=100, readings=10),
)


class LimitReachedError(ApiError):
    status_code = 429
    code = "limit"


@dataclass(frozen=True)
class Credit:
    """One spent credit. A refund goes to `date`, even after midnight."""

    user_id: UUID
    date: dt.date
    counter: Counter


def get_limits(user: User, now: dt.datetime) -> Counters:
    return TIER_LIMITS.premium if user.get_tier(now) is Tier.PREMIUM else TIER_LIMITS.free


async def get_usage(session: AsyncSession, user: User, now: dt.datetime) -> UsageResponse:
    """Return the counters that apply at `now`.

    A day's first credit fixes its reset time, and dates only move forward, so that a change of
    time zone brings no additional reset.
    """
    time_zone = ZoneInfo(user.time_zone)
    today = now.astimezone(time_zone).date()
    latest_row = await session.scalar(
        select(AiUsage)
        .where(AiUsage.user_id == user.id)
        .order_by(AiUsage.date.desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )
    if latest_row is None or (latest_row.date < today and latest_row.resets_at <= now):
        resets_at = _get_end_of_day(today, time_zone)
        return UsageResponse(
            date=today, resets_at=resets_at, parses=0, photos=0, chats=0, readings=0
        )
    usage = UsageResponse.model_validate(latest_row)
    if usage.resets_at <= now:
        # The user has moved west, where that date has not ended yet.
        usage.resets_at = _get_end_of_day(usage.date, time_zone)
    return usage


async def spend_credit(
    session: AsyncSession, user: User, counter: Counter, now: dt.datetime
) -> Credit:
    """Increment `counter` atomically, or raise LimitReachedError."""
    usage = await get_usage(session, user, now)
    limit = getattr(get_limits(user, now), counter)
    column = getattr(AiUsage, counter)
    spent_count = await session.scalar(
        insert(AiUsage)
        .values(user_id=user.id, date=usage.date, resets_at=usage.resets_at, **{counter.value: 1})
        .on_conflict_do_update(
            index_elements=[AiUsage.user_id, AiUsage.date],
            set_={column: column + 1},
            where=column < limit,
        )
        .returning(column)
    )
    if spent_count is None:
        raise LimitReachedError(
            f"The daily limit of {limit} {counter} is reached. "
            f"It resets at {usage.resets_at.isoformat()}."
        )
    publish_change(session, user.id, Topic.ACCOUNT)
    return Credit(user.id, usage.date, counter)


async def refund_credit(session: AsyncSession, credit: Credit) -> None:
    column = getattr(AiUsage, credit.counter)
    await session.execute(
        update(AiUsage)
        .where(AiUsage.user_id == credit.user_id, AiUsage.date == credit.date)
        .values({column: column - 1})
    )
    publish_change(session, credit.user_id, Topic.ACCOUNT)


def _get_end_of_day(date: dt.date, time_zone: ZoneInfo) -> dt.datetime:
    midnight = dt.datetime.combine(date + dt.timedelta(days=1), dt.time.min, time_zone)
    return midnight.astimezone(dt.UTC)
