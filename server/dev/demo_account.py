"""Seeds an account with six weeks of history, so that every screen has content."""

import datetime as dt

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.accounts.service import create_user
from dayleaf.auth.hashing import hash_password
from dayleaf.entries.models import Entry, EntrySource
from dayleaf.entries.numbers import apply_numbers
from dayleaf.entries.schemas import SetLog
from dayleaf.entries.service import add_entry
from dayleaf.estimates.catalog_estimator import CatalogEstimator
from dayleaf.estimates.foods.catalog import load_catalog
from dayleaf.habits.models import HabitCheck
from dayleaf.habits.service import create_habit, list_habits
from dayleaf.jobs.results import convert_estimate
from dayleaf.metrics.models import DailyMetric, SleepSource, StepsSource
from dayleaf.routines.gym_sessions import create_gym_session
from dayleaf.routines.models import Routine
from dayleaf.routines.schemas import ExerciseInput, GymSessionCreate, RoutineCreate
from dayleaf.routines.service import create_routine
from dayleaf.settings import Settings
from dayleaf.storage import open_storage
from dev.demo_journal import HABITS, ROUTINES, DemoDay, generate_day, is_unlogged_day

DEMO_EMAIL = "demo@example.com"
DEMO_PASSWORD = "dayleaf-demo"
DAY_COUNT = 42
# Today has entries up to this time at least, so that the app never opens on an empty day.
MIN_TIME_TODAY = dt.time(13)
WEIGHT_STEP_KG = 2.5

DemoDays = dict[dt.date, DemoDay]


async def seed_demo_account(settings: Settings, local_now: dt.datetime) -> None:
    """Create the account if it is missing, and add the days after its latest entry."""
    async with open_storage(settings) as storage, storage.session_factory.begin() as session:
        user = await _get_or_create_user(session, local_now - dt.timedelta(days=DAY_COUNT))
        days = await _generate_missing_days(session, user, local_now.date())
        _add_text_entries(session, user, days, local_now)
        await _add_gym_sessions(session, user, days, local_now)
        await _add_metrics(session, user, days)
        await _add_habit_checks(session, user, days)
    print(f"Demo account: {DEMO_EMAIL}, password {DEMO_PASSWORD}", flush=True)


async def _get_or_create_user(session: AsyncSession, created_at: dt.datetime) -> User:
    user = await create_user(session, DEMO_EMAIL, None, created_at)
    if user is None:
        query = select(User).where(User.email == DEMO_EMAIL).with_for_update(key_share=True)
        return (await session.scalars(query)).one()
    user.password_hash = await hash_password(DEMO_PASSWORD)
    user.display_name = "Sam"
    user.email_verified = True
    user.ai_consent_accepted_at = created_at
    for habit in HABITS:
        await create_habit(session, user.id, habit)
    for name, weights in ROUTINES.items():
        exercises = [ExerciseInput(name=exercise_name) for exercise_name in weights]
        await create_routine(session, user.id, RoutineCreate(name=name, exercises=exercises))
    return user


async def _generate_missing_days(session: AsyncSession, user: User, today: dt.date) -> DemoDays:
    latest_date = await session.scalar(select(func.max(Entry.date)).where(Entry.user_id == user.id))
    dates = (today - dt.timedelta(days=offset) for offset in reversed(range(DAY_COUNT)))
    return {
        date: generate_day(date)
        for date in dates
        if date > (latest_date or dt.date.min) and (date == today or not is_unlogged_day(date))
    }


def _add_text_entries(
    session: AsyncSession, user: User, days: DemoDays, local_now: dt.datetime
) -> None:
    estimator = CatalogEstimator(load_catalog())
    for date, day in days.items():
        for time, text in day.texts_by_time.items():
            if date == local_now.date() and time > max(local_now.time(), MIN_TIME_TODAY):
                continue
            result = convert_estimate(estimator.parse_text(text, None).estimate, None)
            entry = add_entry(
                session,
                user,
                entry_id=None,
                source=EntrySource.TEXT,
                kind=result.kind,
                raw_text=text,
                date=date,
                time=time,
                now=min(local_now, dt.datetime.combine(date, time, local_now.tzinfo)),
            )
            apply_numbers(entry, result.kind, result.numbers)


async def _add_gym_sessions(
    session: AsyncSession, user: User, days: DemoDays, now: dt.datetime
) -> None:
    routines = await session.scalars(select(Routine).where(Routine.user_id == user.id))
    routines_by_name = {routine.name: routine for routine in routines}
    for date, day in days.items():
        if routine := routines_by_name.get(day.routine_name or ""):
            fortnight_count = (date - user.created_at.date()).days // 14
            gym_session = GymSessionCreate(
                routine_id=routine.id,
                name=routine.name,
                date=date,
                time=dt.time(7),
                duration_min=50,
                sets=_build_sets(routine, WEIGHT_STEP_KG * fortnight_count),
            )
            await create_gym_session(session, user, gym_session, now)


def _build_sets(routine: Routine, added_weight_kg: float) -> list[SetLog]:
    return [
        SetLog(
            exercise_id=exercise.id,
            exercise_name=exercise.name,
            set_no=set_no,
            reps=8,
            weight_kg=ROUTINES[routine.name].get(exercise.name, 0) + added_weight_kg,
        )
        for exercise in routine.exercises
        for set_no in (1, 2, 3)
    ]


async def _add_metrics(session: AsyncSession, user: User, days: DemoDays) -> None:
    statement = insert(DailyMetric).values(
        user_id=user.id, steps_source=StepsSource.DEVICE, sleep_source=SleepSource.MANUAL
    )
    rows = [
        {"date": date, "water_ml": day.water_ml, "steps": day.steps, "sleep_min": day.sleep_min}
        for date, day in days.items()
    ]
    if rows:
        await session.execute(statement.on_conflict_do_nothing(), rows)


async def _add_habit_checks(session: AsyncSession, user: User, days: DemoDays) -> None:
    rows = [
        {"habit_id": habit.id, "user_id": user.id, "date": date, "done": True}
        for habit in await list_habits(session, user.id)
        for date, day in days.items()
        if habit.name in day.habit_names
    ]
    if rows:
        await session.execute(insert(HabitCheck).on_conflict_do_nothing(), rows)
