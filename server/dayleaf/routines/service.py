from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.database import find_owned_row, get_owned_row
from dayleaf.events.schemas import Topic
from dayleaf.events.service import publish_change
from dayleaf.routines.gym_sessions import find_last_session_dates, find_last_sets
from dayleaf.routines.models import Routine, RoutineExercise
from dayleaf.routines.schemas import ExerciseResponse, RoutineCreate, RoutineResponse, RoutineUpdate


async def list_routines(session: AsyncSession, user_id: UUID) -> list[RoutineResponse]:
    routines = await session.scalars(
        select(Routine).where(Routine.user_id == user_id).order_by(Routine.sequence_number)
    )
    return await _build_responses(session, user_id, list(routines))


async def build_routine_response(session: AsyncSession, routine: Routine) -> RoutineResponse:
    [response] = await _build_responses(session, routine.user_id, [routine])
    return response


async def create_routine(session: AsyncSession, user_id: UUID, body: RoutineCreate) -> Routine:
    if existing_routine := await find_owned_row(session, Routine, user_id, body.id):
        return existing_routine
    routine = Routine(id=body.id or uuid4(), user_id=user_id)
    _save_routine(session, routine, body)
    return routine


async def update_routine(
    session: AsyncSession, user_id: UUID, routine_id: UUID, body: RoutineUpdate
) -> Routine:
    routine = await get_owned_row(session, Routine, user_id, routine_id)
    _save_routine(session, routine, body)
    return routine


async def delete_routine(session: AsyncSession, user_id: UUID, routine_id: UUID) -> None:
    if routine := await find_owned_row(session, Routine, user_id, routine_id):
        await session.delete(routine)
        publish_change(session, user_id, Topic.ROUTINES)


def _save_routine(session: AsyncSession, routine: Routine, body: RoutineUpdate) -> None:
    routine.name = body.name
    routine.exercises = [
        RoutineExercise(id=exercise.id or uuid4(), name=exercise.name, position=index)
        for index, exercise in enumerate(body.exercises)
    ]
    session.add(routine)
    publish_change(session, routine.user_id, Topic.ROUTINES)


async def _build_responses(
    session: AsyncSession, user_id: UUID, routines: list[Routine]
) -> list[RoutineResponse]:
    routine_ids = [routine.id for routine in routines]
    sets_by_exercise_id = await find_last_sets(session, user_id, routine_ids)
    date_by_routine_id = await find_last_session_dates(session, user_id)
    return [
        RoutineResponse(
            id=routine.id,
            name=routine.name,
            last_session_date=date_by_routine_id.get(routine.id),
            exercises=[
                ExerciseResponse(
                    id=exercise.id,
                    name=exercise.name,
                    order=exercise.position,
                    last_sets=sets_by_exercise_id.get(exercise.id, []),
                )
                for exercise in routine.exercises
            ],
        )
        for routine in routines
    ]
