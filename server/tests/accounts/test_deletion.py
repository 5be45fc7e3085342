from sqlalchemy import func, select

from dayleaf.database import Base
from dayleaf.llm.models import AssistantCall
from dayleaf.usage.models import Counter
from tests.support import api, assistant_api


async def fill_every_table(client, storage):
    await api.create_entry(client)
    await api.create_entry(client, source="manual", items=[api.build_item()])
    await api.create_photo_entry(client)
    await api.update_metrics(client, steps=100)
    await api.check_habit(client, await api.create_habit(client))
    await api.create_routine(client)
    await api.create_gym_session(client)
    await api.import_health_data(client, [api.build_workout()])
    account = await api.purchase_premium(client)
    await client.post("/auth/code/request", json={"email": account["email"]})
    await client.patch("/account", json={}, headers={"Idempotency-Key": "key"})
    await assistant_api.send_message(client)
    await assistant_api.create_reading(client)
    # No request leaves this row behind: it exists only while the assistant is writing.
    async with storage.session_factory.begin() as session:
        session.add(
            AssistantCall(
                user_id=account["id"],
                counter=Counter.CHATS,
                request_key="key",
                credit_date=func.current_date(),
                expires_at=func.now(),
            )
        )


async def count_rows_by_table(storage):
    async with storage.session_factory() as session:
        return {
            name: await session.scalar(select(func.count()).select_from(table))
            for name, table in Base.metadata.tables.items()
        }


async def test_deletion_empties_every_table(client, storage):
    await fill_every_table(client, storage)
    row_counts = await count_rows_by_table(storage)
    empty_tables = [name for name, row_count in row_counts.items() if row_count == 0]
    assert empty_tables == [], "fill_every_table must write to each new table"

    await client.delete("/account")

    assert await count_rows_by_table(storage) == dict.fromkeys(row_counts, 0)


async def test_deletion_keeps_the_rows_of_other_users(client, other_client, storage):
    await fill_every_table(other_client, storage)
    other_day = await api.get_day(other_client)
    await fill_every_table(client, storage)

    await client.delete("/account")

    assert all((await count_rows_by_table(storage)).values())
    assert await api.get_day(other_client) == other_day


async def test_deletion_removes_only_that_users_photos(client, other_client, settings):
    await api.create_photo_entry(client)
    other_entry = await api.create_photo_entry(other_client)

    await client.delete("/account")

    assert [path.stem for path in settings.photo_directory.glob("*/*")] == [other_entry["id"]]


async def test_a_running_estimate_leaves_nothing_behind(client, storage, estimator, run_jobs):
    await api.create_entry(client)
    estimator.during_next_call = lambda: client.delete("/account")

    await run_jobs()

    assert not any((await count_rows_by_table(storage)).values())


async def test_deletion_revokes_the_token(client):
    assert (await client.delete("/account")).status_code == 204
    assert (await client.get("/account")).status_code == 401


async def test_the_same_email_starts_again_with_an_empty_journal(client):
    await api.create_entry(client)
    await client.delete("/account")

    await api.sign_up(client)

    assert (await api.get_day(client))["entries"] == []
