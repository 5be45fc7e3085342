from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.locking import lock_user
from dayleaf.accounts.models import Tier, User
from dayleaf.billing.models import Purchase
from dayleaf.billing.schemas import PurchaseCreate
from dayleaf.billing.verifier import PurchaseVerifier
from dayleaf.errors import ApiError, UnauthorizedError
from dayleaf.events.schemas import Topic
from dayleaf.events.service import publish_change


class ReceiptInUseError(ApiError):
    status_code = 409
    code = "receipt_in_use"


class PremiumRequiredError(ApiError):
    status_code = 403
    code = "premium_required"


def require_premium(user: User, now: datetime) -> None:
    if user.get_tier(now) is not Tier.PREMIUM:
        raise PremiumRequiredError("This route needs the premium tier.")


async def redeem_receipt(
    session: AsyncSession, verifier: PurchaseVerifier, user_id: UUID, body: PurchaseCreate
) -> User:
    """Extend Premium to the expiry that was stored when the transaction was first seen."""
    # Releases the connection while the store answers.
    await session.commit()
    verified_purchase = await verifier.verify_receipt(body.product_id, body.receipt)

    user = await lock_user(session, user_id)
    if user is None:
        raise UnauthorizedError
    await session.execute(
        insert(Purchase)
        .values(
            transaction_id=verified_purchase.transaction_id,
            user_id=user.id,
            product_id=body.product_id,
            expires_at=verified_purchase.expires_at,
        )
        .on_conflict_do_nothing()
    )
    purchase = await session.get_one(Purchase, verified_purchase.transaction_id)
    if purchase.user_id != user.id:
        raise ReceiptInUseError("receipt belongs to another account.")
    if user.premium_until is None or user.premium_until < purchase.expires_at:
        user.premium_until = purchase.expires_at
        publish_change(session, user.id, Topic.ACCOUNT)
    return user
