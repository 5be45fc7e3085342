import datetime as dt
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.events.schemas import Topic
from dayleaf.events.service import publish_change
from dayleaf.metrics.models import DailyMetric, SleepSource, StepsSource
from dayleaf.metrics.schemas import MAX_WATER_ML, MetricsResponse, MetricsUpdate


async def get_metrics(session: AsyncSession, user_id: UUID, date: dt.date) -> DailyMetric:
    """Return the stored row, or an empty one that is not in the session."""
    return await session.get(DailyMetric, (user_id, date)) or DailyMetric(
        user_id=user_id, date=date, water_ml=0, steps=0, steps_source=StepsSource.DEVICE
    )


async def update_metrics(
    session: AsyncSession, user_id: UUID, date: dt.date, body: MetricsUpdate
) -> DailyMetric:
    metrics = await get_metrics(session, user_id, date)
    previous_values = MetricsResponse.model_validate(metrics)
    if body.water_ml is not None:
        metrics.water_ml = body.water_ml
    if body.steps:
        _merge_steps(metrics, body.steps, body.steps_source)
    if "sleep_min" in body.model_fields_set:
        _merge_sleep(metrics, body.sleep_min, body.sleep_source)
    # Imports repeat the same days on every launch; only a change makes other devices refetch.
    if MetricsResponse.model_validate(metrics) != previous_values:
        _save_metrics(session, metrics)
    return metrics


async def add_water(
    session: AsyncSession, user_id: UUID, date: dt.date, delta_ml: int
) -> DailyMetric:
    metrics = await get_metrics(session, user_id, date)
    metrics.water_ml = min(max(metrics.water_ml + delta_ml, 0), MAX_WATER_ML)
    _save_metrics(session, metrics)
    return metrics


def _save_metrics(session: AsyncSession, metrics: DailyMetric) -> None:
    session.add(metrics)
    publish_change(session, metrics.user_id, Topic.METRICS, metrics.date)


def _merge_steps(metrics: DailyMetric, steps: int, source: StepsSource) -> None:
    if source is metrics.steps_source:
        metrics.steps = max(metrics.steps, steps)
    elif source is StepsSource.HEALTH:
        metrics.steps, metrics.steps_source = steps, source


def _merge_sleep(metrics: DailyMetric, sleep_min: int | None, source: SleepSource) -> None:
    # iOS reports denied access as no data, so an empty import must not erase anything.
    if source is SleepSource.HEALTH and (
        not sleep_min or metrics.sleep_source is SleepSource.MANUAL
    ):
        return
    metrics.sleep_min = sleep_min
    metrics.sleep_source = None if sleep_min is None else source
