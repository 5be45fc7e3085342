from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dayleaf.auth.dependencies import CurrentUser, LockedUser
from dayleaf.chat import service
from dayleaf.chat.schemas import ChatCreate, ChatMessageResponse, ChatPage
from dayleaf.dependencies import Context, Now, PathId, Session
from dayleaf.idempotency.service import IdempotencyKey
from dayleaf.llm.metering import derive_row_id
from dayleaf.schemas import Omittable

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

router = APIRouter(tags=["chat"])


@router.post("/chat")
async def send_chat_message(
    body: ChatCreate,
    session: Session,
    user: CurrentUser,
    context: Context,
    idempotency_key: IdempotencyKey = None,
) -> ChatMessageResponse:
    """Returns the reply. The same id again returns the stored reply without a second charge."""
    message_id = body.id or derive_row_id(user.id, idempotency_key)
    reply = await service.answer_message(session, user, context.services, message_id, body.text)
    return ChatMessageResponse.model_validate(reply)


@router.get("/chat/messages")
async def list_chat_messages(
    session: Session,
    user: CurrentUser,
    before: Omittable[UUID] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> ChatPage:
    return await service.list_messages(session, user.id, before, limit)


@router.post("/chat/messages/{id}/report", status_code=204)
async def report_chat_message(
    message_id: PathId, session: Session, user: LockedUser, now: Now
) -> None:
    await service.report_message(session, user.id, message_id, now)
