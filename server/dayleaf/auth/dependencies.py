from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dayleaf.accounts.locking import lock_user
from dayleaf.accounts.models import User
from dayleaf.auth.models import AuthSession
from dayleaf.auth.rate_limiter import RateLimitScope
from dayleaf.auth.sessions import authenticate_token
from dayleaf.dependencies import Context, Now, Session
from dayleaf.errors import UnauthorizedError

Bearer = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_auth_session(
    bearer: Bearer, session: Session, context: Context, now: Now
) -> AuthSession:
    if bearer is None:
        raise UnauthorizedError
    return await authenticate_token(session, context.settings, bearer.credentials, now)


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]
"""The caller of an endpoint that reads."""


async def lock_current_user(auth_session: CurrentAuthSession, session: Session) -> User:
    user = await lock_user(session, auth_session.user_id)
    if user is None:
        raise UnauthorizedError
    return user


LockedUser = Annotated[User, Depends(lock_current_user)]
"""The caller of an endpoint that writes; see `lock_user`."""


async def limit_client_address(request: Request, context: Context) -> None:
    address = request.client.host if request.client else ""
    await context.rate_limiter.count_attempt(RateLimitScope.ADDRESS, address)
