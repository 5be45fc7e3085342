from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User


async def lock_user(session: AsyncSession, user_id: UUID) -> User | None:
    """Lock the user's row until the transaction ends. Returns None if the account is deleted.

    Every transaction that changes a user's journal takes this lock first, in API and worker.
    One user's writes therefore run one at a time, and can read, decide and write without a race.
    """
    return await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
