import hashlib
from dataclasses import dataclass
from datetime import timedelta

from dayleaf.billing.verifier import InvalidReceiptError, ProductId, VerifiedPurchase
from dayleaf.clock import Clock

RECEIPT_PREFIX = "sandbox:"
DURATION_BY_PRODUCT = {
    ProductId.PREMIUM_MONTHLY: timedelta(days=30),
    ProductId.PREMIUM_YEARLY: timedelta(days=365),
}


@dataclass(frozen=True)
class SandboxPurchaseVerifier:
    clock: Clock

    async def verify_receipt(self, product_id: ProductId, receipt: str) -> VerifiedPurchase:
        if not receipt.startswith(RECEIPT_PREFIX):
            raise InvalidReceiptError(f"receipt does not start with {RECEIPT_PREFIX!r}.")
        return VerifiedPurchase(
            transaction_id=hashlib.sha256(receipt.encode()).hexdigest(),
            expires_at=self.clock() + DURATION_BY_PRODUCT[product_id],
        )
