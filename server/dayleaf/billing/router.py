from fastapi import APIRouter

from dayleaf.accounts.schemas import AccountResponse
from dayleaf.accounts.service import get_account
from dayleaf.auth.dependencies import CurrentUser
from dayleaf.billing import service
from dayleaf.billing.schemas import PurchaseCreate
from dayleaf.dependencies import Context, Now, Session

router = APIRouter(tags=["billing"])


@router.post("/billing/purchases")
async def create_purchase(
    body: PurchaseCreate, session: Session, user: CurrentUser, context: Context, now: Now
) -> AccountResponse:
    user = await service.redeem_receipt(session, context.services.purchase_verifier, user.id, body)
    return await get_account(session, user, now)
