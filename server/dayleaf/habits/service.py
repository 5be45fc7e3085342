import datetime as dt
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.database import find_owned_row, get_owned_row
from dayleaf.events.schemas import Topic
from dayleaf.events.service import publish_change
from dayleaf.habits.models import Habit, HabitCheck
from dayleaf.habits.schemas import HabitCheckResponse, HabitCreate, HabitUpdate


async def list_habits(session: AsyncSession, user_id: UUID) -> Sequence[Habit]:
    statement = select(Habit).where(Habit.user_id == user_id).order_by(Habit.sequence_number)
    return (await session.scalars(statement)).all()


async def create_habit(session: AsyncSession, user_id: UUID, body: HabitCreate) -> Habit:
    if existing_habit := await find_owned_row(session, Habit, user_id, body.id):
        return existing_habit
    habit = Habit(id=body.id or uuid4(), user_id=user_id, **body.model_dump(exclude={"id"}))
    await _save_habit(session, habit)
    return habit


async def update_habit(
    session: AsyncSession, user_id: UUID, habit_id: UUID, body: HabitUpdate
) -> Habit:
    habit = await get_owned_row(session, Habit, user_id, habit_id)
    for name, value in body.model_dump(exclude_none=True).items():
        setattr(habit, name, value)
    if "time" in body.model_fields_set:
        habit.time = body.time
    await _save_habit(session, habit)
    return habit


async def delete_habit(session: AsyncSession, user_id: UUID, habit_id: UUID) -> None:
    if habit := await find_owned_row(session, Habit, user_id, habit_id):
        await session.delete(habit)
        publish_change(session, user_id, Topic.HABITS)
        publish_change(session, user_id, Topic.HABIT_CHECKS)


async def set_habit_check(
    session: AsyncSession, user_id: UUID, habit_id: UUID, date: dt.date, *, done: bool
) -> None:
    habit = await get_owned_row(session, Habit, user_id, habit_id)
    await session.merge(HabitCheck(habit_id=habit.id, date=date, user_id=user_id, done=done))
    publish_change(session, user_id, Topic.HABIT_CHECKS, date)


async def list_habit_checks(
    session: AsyncSession, user_id: UUID, start_date: dt.date, end_date: dt.date
) -> list[HabitCheckResponse]:
    rows = await session.execute(
        select(HabitCheck.habit_id, HabitCheck.date, HabitCheck.done)
        .where(HabitCheck.user_id == user_id, HabitCheck.date.between(start_date, end_date))
        .order_by(HabitCheck.date, HabitCheck.habit_id)
    )
    return [HabitCheckResponse.model_validate(row) for row in rows]


async def _save_habit(session: AsyncSession, habit: Habit) -> None:
    if habit.time is None:
        habit.reminder = False
    session.add(habit)
    await session.flush()
    publish_change(session, habit.user_id, Topic.HABITS)
