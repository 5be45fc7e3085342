"""The interface to the app stores. docs/deployment.md says what an implementation must check."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

from dayleaf.errors import ApiError


class ProductId(StrEnum):
    PREMIUM_MONTHLY = "premium_monthly"
    PREMIUM_YEARLY = "premium_yearly"


@dataclass(frozen=True)
class VerifiedPurchase:
    """One paid period. Every receipt for that period gives the same `transaction_id`."""

    transaction_id: str
    expires_at: datetime


class InvalidReceiptError(ApiError):
    status_code = 422
    code = "invalid_receipt"


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, product_id: ProductId, receipt: str) -> VerifiedPurchase:
        """Raises InvalidReceiptError, or UnavailableError if the store does not answer."""


class RejectingPurchaseVerifier:
    """Production's verifier until a store is connected."""

    async def verify_receipt(self, product_id: ProductId, receipt: str) -> VerifiedPurchase:
        raise InvalidReceiptError("receipt cannot be verified: no app store is connected.")
