from fastapi import APIRouter

from dayleaf.auth.dependencies import LockedUser
from dayleaf.dependencies import Session
from dayleaf.idempotency.service import Idempotency
from dayleaf.metrics import service
from dayleaf.metrics.models import DailyMetric
from dayleaf.metrics.schemas import MetricsResponse, MetricsUpdate, WaterChange
from dayleaf.schemas import LocalDate

router = APIRouter(tags=["metrics"])


@router.put("/metrics/{date}", response_model=MetricsResponse)
async def update_metrics(
    date: LocalDate,
    body: MetricsUpdate,
    session: Session,
    user: LockedUser,
    idempotency: Idempotency,
) -> DailyMetric:
    if idempotency.is_replay:
        return await service.get_metrics(session, user.id, date)
    return await service.update_metrics(session, user.id, date, body)


@router.post("/metrics/{date}/water", response_model=MetricsResponse)
async def add_water(
    date: LocalDate, body: WaterChange, session: Session, user: LockedUser, idempotency: Idempotency
) -> DailyMetric:
    if idempotency.is_replay:
        return await service.get_metrics(session, user.id, date)
    return await service.add_water(session, user.id, date, body.delta_ml)
