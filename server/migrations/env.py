from alembic import context
from sqlalchemy import NullPool, create_engine

import dayleaf.app  # noqa: F401 (the routers import every model)
from dayleaf.database import Base, parse_database_url
from dayleaf.settings import DatabaseSettings, load_settings

settings = context.config.attributes.get("settings") or load_settings(DatabaseSettings)
engine = create_engine(parse_database_url(settings.database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
