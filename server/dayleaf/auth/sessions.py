"""Revocable tokens: a JWT names an AuthSession row, which holds the expiry."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.accounts.service import get_account
from dayleaf.auth.models import AuthSession, SignInMethod
from dayleaf.auth.schemas import SessionResponse
from dayleaf.errors import UnauthorizedError
from dayleaf.events.service import publish_revocation
from dayleaf.settings import Settings

JWT_ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)


async def open_auth_session(
    session: AsyncSession, settings: Settings, user: User, method: SignInMethod, now: datetime
) -> SessionResponse:
    auth_session = AuthSession(
        id=uuid4(), user=user, method=method, created_at=now, expires_at=now + IDLE_TIMEOUT
    )
    session.add(auth_session)
    claims = {"sub": str(user.id), "sid": str(auth_session.id)}
    token = jwt.encode(claims, _load_key(settings), JWT_ALGORITHM)
    return SessionResponse(token=token, user=await get_account(session, user, now))


async def authenticate_token(
    session: AsyncSession, settings: Settings, token: str, now: datetime
) -> AuthSession:
    """Return the token's session and slide its expiry forward, or raise UnauthorizedError."""
    try:
        claims = jwt.decode(token, _load_key(settings), [JWT_ALGORITHM], {"require": ["sid"]})
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    auth_session = await session.get(AuthSession, UUID(claims["sid"]))
    if auth_session is None or auth_session.expires_at <= now:
        raise UnauthorizedError
    if auth_session.expires_at + RENEWAL_INTERVAL <= now + IDLE_TIMEOUT:
        await session.execute(
            update(AuthSession)
            .where(AuthSession.id == auth_session.id)
            .values(expires_at=now + IDLE_TIMEOUT)
        )
        # Holding this row while waiting for the user's lock could deadlock with a revocation.
        await session.commit()
    return auth_session


async def revoke_session(session: AsyncSession, auth_session: AuthSession) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))
    publish_revocation(session, auth_session.user_id)


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, except_id: UUID | None = None
) -> None:
    await session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != except_id)
    )
    publish_revocation(session, user_id)


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)
