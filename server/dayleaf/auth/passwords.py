"""Sign-up, sign-in and password changes. No connection is held while a password is hashed."""

from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.locking import lock_user
from dayleaf.accounts.models import User
from dayleaf.accounts.service import create_user
from dayleaf.auth.errors import (
    DisclaimerRequiredError,
    EmailTakenError,
    InvalidCredentialsError,
    WrongPasswordError,
)
from dayleaf.auth.hashing import hash_password, verify_password
from dayleaf.auth.models import AuthSession, SignInMethod
from dayleaf.auth.schemas import LoginRequest, PasswordUpdate, SignupRequest
from dayleaf.auth.sessions import revoke_user_sessions
from dayleaf.errors import UnauthorizedError

PASSWORD_RESET_WINDOW = timedelta(minutes=15)


async def register_user(session: AsyncSession, body: SignupRequest, now: datetime) -> User:
    if not body.disclaimer_accepted:
        raise DisclaimerRequiredError
    password_hash = await hash_password(body.password)
    user = await create_user(session, body.email, body.time_zone, now)
    if user is None:
        raise EmailTakenError("An account with this email already exists.")
    user.password_hash = password_hash
    return user


async def authenticate_password(session: AsyncSession, body: LoginRequest) -> User:
    user = await session.scalar(select(User).where(User.email == body.email))
    await session.commit()
    password_hash = user.password_hash if user else None
    if not await verify_password(body.password, password_hash) or user is None:
        raise InvalidCredentialsError
    # The password can be changed or revoked while it is being verified.
    user = await lock_user(session, user.id)
    if user is None or user.password_hash != password_hash:
        raise InvalidCredentialsError
    return user


async def change_password(
    session: AsyncSession, auth_session: AuthSession, body: PasswordUpdate, now: datetime
) -> None:
    await session.commit()
    if _needs_current_password(auth_session, now) and not await verify_password(
        body.current_password or "", auth_session.user.password_hash
    ):
        raise WrongPasswordError("currentPassword is missing or incorrect.")
    password_hash = await hash_password(body.new_password)

    # The session can be revoked while the passwords are being hashed.
    user = await lock_user(session, auth_session.user_id)
    is_signed_in = await session.scalar(select(exists().where(AuthSession.id == auth_session.id)))
    if user is None or not is_signed_in:
        raise UnauthorizedError
    user.password_hash = password_hash
    await revoke_user_sessions(session, user.id, except_id=auth_session.id)


def _needs_current_password(auth_session: AuthSession, now: datetime) -> bool:
    is_reset = (
        auth_session.method is SignInMethod.CODE
        and now - auth_session.created_at <= PASSWORD_RESET_WINDOW
    )
    return auth_session.user.password_hash is not None and not is_reset
