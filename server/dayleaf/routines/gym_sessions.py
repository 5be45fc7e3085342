"""A finished gym session is an activity entry with set logs."""

import datetime as dt
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.database import find_owned_row
from dayleaf.entries.models import Entry, EntrySource, ExerciseSet
from dayleaf.entries.schemas import SetResult
from dayleaf.entries.service import add_entry
from dayleaf.estimates.activities.energy import estimate_strength_training_kcal
from dayleaf.estimates.estimator import EntryKind
from dayleaf.routines.models import RoutineExercise
from dayleaf.routines.schemas import GymSessionCreate


async def create_gym_session(
    session: AsyncSession, user: User, body: GymSessionCreate, now: dt.datetime
) -> Entry:
    if existing_entry := await find_owned_row(session, Entry, user.id, body.id):
        return existing_entry
    entry = add_entry(
        session,
        user,
        entry_id=body.id,
        source=EntrySource.ROUTINE,
        kind=EntryKind.ACTIVITY,
        raw_text=body.name,
        date=body.date,
        time=body.time,
        now=now,
    )
    entry.routine_id = body.routine_id
    entry.duration_min = body.duration_min
    if body.duration_min:
        entry.kcal_burned = estimate_strength_training_kcal(body.duration_min)
    entry.set_logs = [
        ExerciseSet(position=index, **set_log.model_dump())
        for index, set_log in enumerate(body.sets)
    ]
    await session.flush()
    return entry


async def find_last_sets(
    session: AsyncSession, user_id: UUID, routine_ids: list[UUID]
) -> dict[UUID, list[SetResult]]:
    """Map each exercise id to its sets in the latest session that included the exercise."""
    is_set_of_exercise = ExerciseSet.exercise_id == RoutineExercise.id
    # Reads the routine's sessions backwards, and stops at the first that has the exercise.
    latest_session = (
        select(Entry.id)
        .where(Entry.user_id == user_id, Entry.routine_id == RoutineExercise.routine_id)
        .where(Entry.set_logs.any(is_set_of_exercise))
        .order_by(Entry.date.desc(), Entry.time.desc(), Entry.sequence_number.desc())
        .limit(1)
        .correlate(RoutineExercise)
        .lateral()
    )
    exercise_sets = await session.scalars(
        select(ExerciseSet)
        .join_from(RoutineExercise, latest_session, true())
        .join(ExerciseSet, ExerciseSet.entry_id == latest_session.c.id)
        .where(RoutineExercise.routine_id.in_(routine_ids), is_set_of_exercise)
        .order_by(ExerciseSet.set_no)
    )
    sets_by_exercise_id: dict[UUID, list[SetResult]] = {}
    for exercise_set in exercise_sets:
        result = SetResult.model_validate(exercise_set)
        sets_by_exercise_id.setdefault(exercise_set.exercise_id, []).append(result)
    return sets_by_exercise_id


async def find_last_session_dates(
    session: AsyncSession, user_id: UUID
) -> dict[UUID | None, dt.date]:
    """Map each routine id to the date of its latest session."""
    rows = await session.execute(
        select(Entry.routine_id, func.max(Entry.date))
        .where(Entry.user_id == user_id, Entry.routine_id.is_not(None))
        .group_by(Entry.routine_id)
    )
    return dict(rows.all())
