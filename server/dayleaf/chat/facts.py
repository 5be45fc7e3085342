from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.chat.schemas import ChatMessageResponse
from dayleaf.llm.facts import ChatFacts, ChatTurn
from dayleaf.summaries.day_facts import build_day_facts
from dayleaf.summaries.periods import DateRange
from dayleaf.summaries.queries import aggregate_days

MAX_TURN_LENGTH = 800


async def build_chat_facts(
    session: AsyncSession, user: User, history: list[ChatMessageResponse], text: str, now: datetime
) -> ChatFacts:
    local_now = user.convert_to_local_time(now)
    [today] = await aggregate_days(session, user.id, DateRange(local_now.date(), local_now.date()))
    return ChatFacts(
        hide_calories=user.hide_calories,
        units=user.units,
        local_time=f"{local_now:%H:%M}",
        today=await build_day_facts(session, user, today),
        history=[ChatTurn(message.role, message.text[:MAX_TURN_LENGTH]) for message in history],
        message=text,
    )
