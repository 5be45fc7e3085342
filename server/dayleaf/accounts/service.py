from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.accounts.schemas import AccountResponse, AccountUpdate
from dayleaf.auth.models import SignInCode
from dayleaf.events.schemas import Topic
from dayleaf.events.service import publish_change, publish_revocation
from dayleaf.photos.store import PhotoStore
from dayleaf.usage.service import TIER_LIMITS, get_limits, get_usage


async def create_user(
    session: AsyncSession, email: str, time_zone: str | None, now: datetime
) -> User | None:
    """Return None if `email` already has an account."""
    return await session.scalar(
        insert(User)
        .values(email=email, time_zone=time_zone or "UTC", created_at=now)
        .on_conflict_do_nothing()
        .returning(User)
    )


async def get_account(session: AsyncSession, user: User, now: datetime) -> AccountResponse:
    return AccountResponse(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        units=user.units,
        water_tap_ml=user.water_tap_ml,
        health_linked=user.health_linked,
        tier=user.get_tier(now),
        premium_until=user.premium_until,
        created_at=user.created_at,
        time_zone=user.time_zone,
        hide_calories=user.hide_calories,
        reminders_enabled=user.reminders_enabled,
        ai_consent_accepted=user.ai_consent_accepted_at is not None,
        has_password=user.password_hash is not None,
        usage=await get_usage(session, user, now),
        limits=get_limits(user, now),
        tier_limits=TIER_LIMITS,
    )


def update_account(session: AsyncSession, user: User, body: AccountUpdate, now: datetime) -> None:
    for name, value in body.model_dump(exclude_none=True, exclude={"ai_consent_accepted"}).items():
        setattr(user, name, value)
    if body.ai_consent_accepted is not None:
        accepted_at = user.ai_consent_accepted_at or now
        user.ai_consent_accepted_at = accepted_at if body.ai_consent_accepted else None
    publish_change(session, user.id, Topic.ACCOUNT)


async def delete_account(session: AsyncSession, photo_store: PhotoStore, user: User) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    await session.execute(delete(User).where(User.id == user.id))
    # Before the commit: after a failure here the account still exists, and the user can retry.
    await photo_store.delete_user_photos(user.id)
    publish_revocation(session, user.id)
