"""Sign-in with a one-time code, which also creates accounts and resets passwords."""

import secrets
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.accounts.models import User
from dayleaf.accounts.service import create_user
from dayleaf.auth.errors import DisclaimerRequiredError, InvalidCodeError
from dayleaf.auth.hashing import compute_keyed_hash
from dayleaf.auth.mailer import Mailer
from dayleaf.auth.models import SignInCode
from dayleaf.auth.schemas import CodeVerification
from dayleaf.auth.sessions import revoke_user_sessions
from dayleaf.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


async def send_code(
    session: AsyncSession, settings: Settings, mailer: Mailer, email: str, now: datetime
) -> None:
    """Replace the address's code. No account is looked up, so the response reveals none."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": _hash_code(settings, email, code),
        "attempt_count": 0,
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    await session.commit()
    await mailer.send_message(
        recipient=email,
        subject="Your Dayleaf sign-in code",
        body=(
            f"Your Dayleaf code is {code}\n\n"
            f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this message.\n"
        ),
    )


async def authenticate_code(
    session: AsyncSession, settings: Settings, body: CodeVerification, now: datetime
) -> User:
    await _consume_code(session, settings, body, now)
    if body.disclaimer_accepted:
        await create_user(session, body.email, body.time_zone, now)
    user = await session.scalar(select(User).where(User.email == body.email).with_for_update())
    if user is None:
        # The rollback restores the code for a second attempt with the disclaimer.
        raise DisclaimerRequiredError
    if not user.email_verified:
        # Whoever registered this address earlier never proved that it is theirs.
        user.email_verified = True
        user.password_hash = None
        await revoke_user_sessions(session, user.id)
    return user


async def _consume_code(
    session: AsyncSession, settings: Settings, body: CodeVerification, now: datetime
) -> None:
    # The row lock makes simultaneous attempts count one by one.
    code = await session.get(SignInCode, body.email, with_for_update=True)
    if code is None or code.expires_at <= now or code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise InvalidCodeError
    if not secrets.compare_digest(code.code_hash, _hash_code(settings, body.email, body.code)):
        code.attempt_count += 1
        await session.commit()
        raise InvalidCodeError
    await session.delete(code)


def _hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_keyed_hash(settings, f"sign-in code:{email}:{code}")
