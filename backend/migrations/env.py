"""Runs migrations on the connection that the caller passes, or else on `DATABASE_URL`."""

from importlib import import_module

from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

from app.config import BACKEND_DIRECTORY, StorageSettings
from app.database import create_database_engine


def run_migrations(connection: Connection) -> None:
    for models_path in BACKEND_DIRECTORY.glob("app/*/models.py"):
        import_module(f"app.{models_path.parent.name}.models")
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(StorageSettings().database_url).connect() as connection:
        run_migrations(connection)
