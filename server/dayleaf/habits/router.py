from collections.abc import Sequence
from typing import Annotated

from fastapi import APIRouter, Query

from dayleaf.auth.dependencies import CurrentUser, LockedUser
from dayleaf.dependencies import PathId, Session
from dayleaf.habits import service
from dayleaf.habits.models import Habit
from dayleaf.habits.schemas import (
    DateRange,
    HabitCheckResponse,
    HabitCheckUpdate,
    HabitCreate,
    HabitResponse,
    HabitUpdate,
)
from dayleaf.idempotency.service import REPLAY_RESPONSES, Idempotency
from dayleaf.schemas import LocalDate

router = APIRouter(tags=["habits"])


@router.get("/habits", response_model=list[HabitResponse])
async def list_habits(session: Session, user: CurrentUser) -> Sequence[Habit]:
    return await service.list_habits(session, user.id)


@router.post("/habits", status_code=201, response_model=HabitResponse, responses=REPLAY_RESPONSES)
async def create_habit(
    body: HabitCreate, session: Session, user: LockedUser, idempotency: Idempotency
) -> Habit:
    return await idempotency.write_row(Habit, lambda: service.create_habit(session, user.id, body))


@router.patch("/habits/{id}", response_model=HabitResponse, responses=REPLAY_RESPONSES)
async def update_habit(
    habit_id: PathId,
    body: HabitUpdate,
    session: Session,
    user: LockedUser,
    idempotency: Idempotency,
) -> Habit:
    return await idempotency.write_row(
        Habit, lambda: service.update_habit(session, user.id, habit_id, body)
    )


@router.delete("/habits/{id}", status_code=204)
async def delete_habit(
    habit_id: PathId, session: Session, user: LockedUser, idempotency: Idempotency
) -> None:
    if not idempotency.is_replay:
        await service.delete_habit(session, user.id, habit_id)


@router.put("/habits/{id}/checks/{date}")
async def set_habit_check(
    habit_id: PathId,
    date: LocalDate,
    body: HabitCheckUpdate,
    session: Session,
    user: LockedUser,
    idempotency: Idempotency,
) -> HabitCheckResponse:
    if not idempotency.is_replay:
        await service.set_habit_check(session, user.id, habit_id, date, done=body.done)
    return HabitCheckResponse(habit_id=habit_id, date=date, done=body.done)


@router.get("/habit-checks")
async def list_habit_checks(
    dates: Annotated[DateRange, Query()], session: Session, user: CurrentUser
) -> list[HabitCheckResponse]:
    return await service.list_habit_checks(session, user.id, dates.start_date, dates.end_date)
