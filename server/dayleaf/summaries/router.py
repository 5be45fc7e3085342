from typing import Annotated

from fastapi import APIRouter, Query

from dayleaf.auth.dependencies import CurrentUser
from dayleaf.dependencies import Session
from dayleaf.schemas import LocalDate
from dayleaf.summaries import service
from dayleaf.summaries.periods import Period
from dayleaf.summaries.schemas import SummaryResponse

router = APIRouter(tags=["summaries"])


@router.get("/summaries")
async def get_summary(
    period: Period,
    start_date: Annotated[LocalDate, Query(alias="startDate")],
    session: Session,
    user: CurrentUser,
) -> SummaryResponse:
    """A startDate inside a week or month selects that week or month."""
    return await service.get_summary(session, user.id, period, start_date)
