from fastapi import APIRouter

from dayleaf.auth.dependencies import LockedUser
from dayleaf.dependencies import Now, Session
from dayleaf.health import service
from dayleaf.health.schemas import HealthImport
from dayleaf.idempotency.service import Idempotency

router = APIRouter(tags=["health"])


@router.post("/health/imports", status_code=204)
async def import_health_data(
    body: HealthImport, session: Session, user: LockedUser, now: Now, idempotency: Idempotency
) -> None:
    if not idempotency.is_replay:
        await service.import_health_data(session, user, body, now)
