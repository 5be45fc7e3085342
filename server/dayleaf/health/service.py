from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.database import find_owned_row
from dayleaf.entries.models import Entry, EntrySource
from dayleaf.entries.service import add_entry
from dayleaf.estimates.estimator import EntryKind
from dayleaf.health.models import ImportedWorkout
from dayleaf.health.schemas import HealthImport, HealthWorkout
from dayleaf.metrics.models import SleepSource, StepsSource
from dayleaf.metrics.schemas import MetricsUpdate
from dayleaf.metrics.service import update_metrics


async def import_health_data(
    session: AsyncSession, user: User, body: HealthImport, now: datetime
) -> None:
    for workout in body.workouts:
        await _import_workout(session, user, workout, now)
    for day in body.days:
        update = MetricsUpdate(
            steps=day.steps,
            steps_source=StepsSource.HEALTH,
            sleep_min=day.sleep_min,
            sleep_source=SleepSource.HEALTH,
        )
        await update_metrics(session, user.id, day.date, update)


async def _import_workout(
    session: AsyncSession, user: User, workout: HealthWorkout, now: datetime
) -> None:
    is_new = await session.scalar(
        insert(ImportedWorkout)
        .values(user_id=user.id, external_id=workout.external_id)
        .on_conflict_do_nothing()
        .returning(ImportedWorkout.external_id)
    )
    if not is_new or await find_owned_row(session, Entry, user.id, workout.id):
        return
    entry = add_entry(
        session,
        user,
        entry_id=workout.id,
        source=EntrySource.HEALTH,
        kind=EntryKind.ACTIVITY,
        raw_text=workout.raw_text,
        date=workout.date,
        time=workout.time,
        now=now,
    )
    entry.external_id = workout.external_id
    entry.duration_min = workout.duration_min
    entry.distance_km = workout.distance_km
    entry.kcal_burned = workout.kcal_burned
