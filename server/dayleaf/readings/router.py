from typing import Annotated

from fastapi import APIRouter, Query

from dayleaf.auth.dependencies import CurrentUser, LockedUser
from dayleaf.dependencies import Context, Now, PathId, Session
from dayleaf.idempotency.service import IdempotencyKey
from dayleaf.llm.metering import derive_row_id
from dayleaf.readings import service
from dayleaf.readings.schemas import ReadingCreate, ReadingResponse
from dayleaf.schemas import LocalDate
from dayleaf.summaries.periods import Period

router = APIRouter(tags=["readings"])


@router.get("/readings")
async def get_reading(
    period: Period,
    start_date: Annotated[LocalDate, Query(alias="startDate")],
    session: Session,
    user: CurrentUser,
) -> ReadingResponse | None:
    return await service.find_reading(session, user.id, period, start_date)


@router.post("/readings")
async def create_reading(
    body: ReadingCreate,
    session: Session,
    user: CurrentUser,
    context: Context,
    idempotency_key: IdempotencyKey = None,
) -> ReadingResponse:
    """Returns the period's stored reading without a charge, unless regenerate is true."""
    reading_id = body.id or derive_row_id(user.id, idempotency_key)
    return await service.create_reading(session, user, context.services, reading_id, body)


@router.post("/readings/{id}/report", status_code=204)
async def report_reading(reading_id: PathId, session: Session, user: LockedUser, now: Now) -> None:
    await service.report_reading(session, user.id, reading_id, now)
