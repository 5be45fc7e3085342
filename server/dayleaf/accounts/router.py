from fastapi import APIRouter

from dayleaf.accounts import service
from dayleaf.accounts.schemas import AccountResponse, AccountUpdate
from dayleaf.auth.dependencies import CurrentUser, LockedUser
from dayleaf.dependencies import Context, Now, Session
from dayleaf.idempotency.service import Idempotency

router = APIRouter(tags=["account"])


@router.get("/account")
async def get_account(session: Session, user: CurrentUser, now: Now) -> AccountResponse:
    return await service.get_account(session, user, now)


@router.patch("/account")
async def update_account(
    body: AccountUpdate, session: Session, user: LockedUser, now: Now, idempotency: Idempotency
) -> AccountResponse:
    if not idempotency.is_replay:
        service.update_account(session, user, body, now)
    return await service.get_account(session, user, now)


@router.delete("/account", status_code=204)
async def delete_account(session: Session, user: CurrentUser, context: Context) -> None:
    # Not LockedUser: a code sign-in locks the code and then the user, and so must this.
    await service.delete_account(session, context.storage.photo_store, user)
