from fastapi import APIRouter

from dayleaf.auth.dependencies import CurrentUser
from dayleaf.days import service
from dayleaf.days.schemas import DayResponse
from dayleaf.dependencies import Session
from dayleaf.schemas import LocalDate

router = APIRouter(tags=["days"])


@router.get("/days/{date}")
async def get_day(date: LocalDate, session: Session, user: CurrentUser) -> DayResponse:
    return await service.get_day(session, user.id, date)
