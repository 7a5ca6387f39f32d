"""Core fixtures. Each run has a database of its own, and each test a Redis key prefix."""

import os
import secrets
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from redis import Redis
from sqlalchemy import text

from app.config import Settings
from app.database import create_database_engine, open_session
from app.main import create_app
from dev.database import DEFAULT_REDIS_URL, create_temporary_database, get_default_database_url

pytest_plugins = [
    f"tests.fixtures.{path.stem}"
    for path in sorted(Path(__file__).parent.glob("fixtures/[!_]*.py"))
]

UNREACHED_RATE_LIMIT = "1000000/minute"


@pytest.fixture(scope="session")
def database_url():
    server_url = os.environ.get("DATABASE_URL") or get_default_database_url()
    with create_temporary_database(server_url) as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    """A session that really commits, so that the API sees its rows."""
    with open_session(engine) as session:
        yield session


@pytest.fixture
def settings(database_url, engine, tmp_path):
    """Settings with no road data. The accounts and Redis keys made under them are deleted."""
    settings = Settings(
        _env_file=None,
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL,
        redis_key_prefix=f"steadyway-test-{uuid4().hex}",
        road_data_directory=tmp_path / "road-data",
        token_secret=secrets.token_hex(32),
        smtp_host="127.0.0.1",
        smtp_security="none",
        account_rate_limit=UNREACHED_RATE_LIMIT,
        practice_rate_limit=UNREACHED_RATE_LIMIT,
    )
    yield settings
    with engine.begin() as connection:
        for table_name in ("profile", "email_code", "apple_refresh_token"):
            connection.execute(text(f"DELETE FROM {table_name}"))
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            redis.delete(key)


@pytest.fixture
def integrations():
    """No Apple or Google client. A test module overrides this fixture to supply stand-ins."""


@pytest.fixture
def app(settings, integrations):
    return create_app(settings, integrations)


@pytest.fixture
def services(app):
    yield app.state.services
    app.state.services.close_connections()


@pytest.fixture
def client(app):
    """A client with no token."""
    with TestClient(app) as client:
        yield client
