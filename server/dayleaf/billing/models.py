from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.billing.verifier import ProductId
from dayleaf.database import Base, UserId


class Purchase(Base):
    __tablename__ = "purchases"

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    product_id: Mapped[ProductId]
    expires_at: Mapped[datetime]
