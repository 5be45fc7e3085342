from fastapi import APIRouter

from dayleaf.auth.dependencies import CurrentUser, LockedUser
from dayleaf.dependencies import Now, PathId, Session
from dayleaf.entries.models import Entry
from dayleaf.entries.schemas import EntryResponse
from dayleaf.idempotency.service import REPLAY_RESPONSES, Idempotency
from dayleaf.routines import gym_sessions, service
from dayleaf.routines.models import Routine
from dayleaf.routines.schemas import GymSessionCreate, RoutineCreate, RoutineResponse, RoutineUpdate

router = APIRouter(tags=["routines"])


@router.get("/routines")
async def list_routines(session: Session, user: CurrentUser) -> list[RoutineResponse]:
    return await service.list_routines(session, user.id)


@router.post("/routines", status_code=201, responses=REPLAY_RESPONSES)
async def create_routine(
    body: RoutineCreate, session: Session, user: LockedUser, idempotency: Idempotency
) -> RoutineResponse:
    routine = await idempotency.write_row(
        Routine, lambda: service.create_routine(session, user.id, body)
    )
    return await service.build_routine_response(session, routine)


@router.put("/routines/{id}", responses=REPLAY_RESPONSES)
async def update_routine(
    routine_id: PathId,
    body: RoutineUpdate,
    session: Session,
    user: LockedUser,
    idempotency: Idempotency,
) -> RoutineResponse:
    routine = await idempotency.write_row(
        Routine, lambda: service.update_routine(session, user.id, routine_id, body)
    )
    return await service.build_routine_response(session, routine)


@router.delete("/routines/{id}", status_code=204)
async def delete_routine(
    routine_id: PathId, session: Session, user: LockedUser, idempotency: Idempotency
) -> None:
    if not idempotency.is_replay:
        await service.delete_routine(session, user.id, routine_id)


@router.post(
    "/gym-sessions", status_code=201, response_model=EntryResponse, responses=REPLAY_RESPONSES
)
async def create_gym_session(
    body: GymSessionCreate, session: Session, user: LockedUser, now: Now, idempotency: Idempotency
) -> Entry:
    return await idempotency.write_row(
        Entry, lambda: gym_sessions.create_gym_session(session, user, body, now)
    )
