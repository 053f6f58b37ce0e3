from alembic import context
from sqlalchemy import NullPool, create_engine

from marvento.config import DatabaseSettings
from marvento.database import create_sqlalchemy_url
from marvento.models import metadata

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(create_sqlalchemy_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
