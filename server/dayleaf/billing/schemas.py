from pydantic import Field

from dayleaf.billing.verifier import ProductId
from dayleaf.schemas import Schema


class PurchaseCreate(Schema):
    product_id: ProductId
    receipt: str = Field(min_length=1, max_length=200_000)
