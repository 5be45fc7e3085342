import json

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from dayleaf.database import Base
from dev.write_openapi import OPENAPI_PATH


async def test_the_openapi_file_is_current(app):
    assert json.loads(OPENAPI_PATH.read_text()) == app.openapi(), "Run `npm run generate:api`."


async def test_the_migrations_match_the_models(storage):
    def list_differences(session):
        return compare_metadata(MigrationContext.configure(session.connection()), Base.metadata)

    async with storage.session_factory() as session:
        assert await session.run_sync(list_differences) == []
