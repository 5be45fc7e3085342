from fastapi import APIRouter, Depends

from dayleaf.auth import codes, passwords
from dayleaf.auth.dependencies import CurrentAuthSession, limit_client_address
from dayleaf.auth.models import SignInMethod
from dayleaf.auth.rate_limiter import RateLimitScope
from dayleaf.auth.schemas import (
    CodeRequest,
    CodeVerification,
    LoginRequest,
    PasswordUpdate,
    SessionResponse,
    SignupRequest,
)
from dayleaf.auth.sessions import open_auth_session, revoke_session
from dayleaf.dependencies import Context, Now, Session

ADDRESS_LIMIT = Depends(limit_client_address)

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=201, dependencies=[ADDRESS_LIMIT])
async def sign_up(
    body: SignupRequest, session: Session, context: Context, now: Now
) -> SessionResponse:
    await context.rate_limiter.count_attempt(RateLimitScope.SIGNUP, body.email)
    user = await passwords.register_user(session, body, now)
    return await open_auth_session(session, context.settings, user, SignInMethod.PASSWORD, now)


@router.post("/auth/login", dependencies=[ADDRESS_LIMIT])
async def log_in(
    body: LoginRequest, session: Session, context: Context, now: Now
) -> SessionResponse:
    await context.rate_limiter.count_attempt(RateLimitScope.LOGIN, body.email)
    user = await passwords.authenticate_password(session, body)
    response = await open_auth_session(session, context.settings, user, SignInMethod.PASSWORD, now)
    await session.commit()
    await context.rate_limiter.reset_attempts(RateLimitScope.LOGIN, body.email)
    return response


@router.post("/auth/code/request", status_code=204, dependencies=[ADDRESS_LIMIT])
async def request_code(body: CodeRequest, session: Session, context: Context, now: Now) -> None:
    await context.rate_limiter.count_attempt(RateLimitScope.CODE, body.email)
    await codes.send_code(session, context.settings, context.services.mailer, body.email, now)


@router.post("/auth/code/verify", dependencies=[ADDRESS_LIMIT])
async def verify_code(
    body: CodeVerification, session: Session, context: Context, now: Now
) -> SessionResponse:
    user = await codes.authenticate_code(session, context.settings, body, now)
    return await open_auth_session(session, context.settings, user, SignInMethod.CODE, now)


@router.post("/auth/logout", status_code=204)
async def log_out(session: Session, auth_session: CurrentAuthSession) -> None:
    await revoke_session(session, auth_session)


@router.put("/account/password", status_code=204)
async def change_password(
    body: PasswordUpdate,
    session: Session,
    auth_session: CurrentAuthSession,
    context: Context,
    now: Now,
) -> None:
    email = auth_session.user.email
    await context.rate_limiter.count_attempt(RateLimitScope.PASSWORD_CHANGE, email)
    await passwords.change_password(session, auth_session, body, now)
    await session.commit()
    await context.rate_limiter.reset_attempts(RateLimitScope.LOGIN, email)
