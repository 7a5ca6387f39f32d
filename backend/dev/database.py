"""Creates and migrates local databases, for the dev entry, the tests and the benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import Engine, make_url

from app.config import BACKEND_DIRECTORY
from app.database import CONNECT_TIMEOUT_S, create_database_engine

DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"
# Debian's, then that of Homebrew and Postgres.app.
SOCKET_DIRECTORIES = (Path("/var/run/postgresql"), Path("/tmp"))


def get_default_database_url() -> str:
    """Prefer the local socket, where the current OS user needs no password."""
    for directory in SOCKET_DIRECTORIES:
        if (directory / ".s.PGSQL.5432").exists():
            return f"postgresql:///steadyway?host={directory}"
    return "postgresql://127.0.0.1/steadyway"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_S,
    )


def create_database_if_absent(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            # template0 allows UTF-8 on a cluster that was initialised with another encoding.
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def create_alembic_config() -> Config:
    return Config(BACKEND_DIRECTORY / "alembic.ini")


def migrate_database(engine: Engine) -> None:
    config = create_alembic_config()
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `server_url`."""
    name = f"steadyway_test_{uuid4().hex[:12]}"
    database_url = replace_database_name(server_url, name)
    create_database_if_absent(database_url)
    try:
        engine = create_database_engine(database_url)
        migrate_database(engine)
        engine.dispose()
        yield database_url
    finally:
        with connect_to_maintenance_database(server_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
