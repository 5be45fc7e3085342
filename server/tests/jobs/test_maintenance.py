import pytest
from sqlalchemy import func, select

from dayleaf.auth.models import AuthSession, SignInCode
from dayleaf.idempotency.models import IdempotencyRecord
from dayleaf.jobs.maintenance import delete_expired_rows
from tests.support.api import EMAIL


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (SignInCode, {"minutes": 9}, 1),
        (SignInCode, {"minutes": 10}, 0),
        (AuthSession, {"days": 89}, 1),
        (AuthSession, {"days": 90}, 0),
        (IdempotencyRecord, {"days": 364}, 1),
        (IdempotencyRecord, {"days": 365}, 0),
    ],
)
async def test_a_row_is_kept_until_it_expires(client, storage, clock, model, age, expected_count):
    await client.post("/auth/code/request", json={"email": EMAIL})
    await client.patch("/account", json={}, headers={"Idempotency-Key": "key"})
    clock.advance(**age)

    async with storage.session_factory() as session:
        await delete_expired_rows(session, clock.now)

        assert await session.scalar(select(func.count()).select_from(model)) == expected_count
