from concurrent.futures import ThreadPoolExecutor
from threading import get_ident

import psycopg
import pytest
from sqlalchemy import event, text

from app.database import create_lookup_engine

GET_BACKEND_PID = text("SELECT pg_backend_pid()")


@pytest.fixture
def lookup_engine(database_url):
    engine = create_lookup_engine(database_url)
    yield engine
    engine.dispose()


def get_backend_pid(engine):
    with engine.connect() as connection:
        return connection.scalar(GET_BACKEND_PID)


def test_healthy_connection_is_reused(lookup_engine):
    assert get_backend_pid(lookup_engine) == get_backend_pid(lookup_engine)


def test_connection_closed_by_server_is_replaced(lookup_engine, session):
    closed_pid = get_backend_pid(lookup_engine)
    session.scalar(text("SELECT pg_terminate_backend(:pid, 5000)"), {"pid": closed_pid})

    assert get_backend_pid(lookup_engine) != closed_pid


def test_idle_connection_that_fails_its_ping_is_replaced(lookup_engine, monkeypatch):
    def fail_ping(_connection):
        raise psycopg.OperationalError("connection reset")

    idle_pid = get_backend_pid(lookup_engine)
    monkeypatch.setattr("app.database.PING_AFTER_IDLE_S", 0)
    monkeypatch.setattr(lookup_engine.dialect, "do_ping", fail_ping)

    assert get_backend_pid(lookup_engine) != idle_pid


def test_planner_settings_survive_checkin(lookup_engine):
    get_backend_pid(lookup_engine)

    with lookup_engine.connect() as connection:
        assert connection.scalar(text("SHOW enable_seqscan")) == "off"


@pytest.mark.parametrize("engine_name", ["engine", "lookup_engine"])
def test_service_connection_has_a_tcp_timeout(services, engine_name):
    with getattr(services, engine_name).connect() as connection:
        parameters = connection.connection.driver_connection.info.get_parameters()

    assert parameters["tcp_user_timeout"] == "10000"


def test_authentication_uses_a_bounded_thread_count(signed_in_client, services):
    thread_ids = set()
    event.listen(services.lookup_engine, "checkout", lambda *_: thread_ids.add(get_ident()))

    with ThreadPoolExecutor(16) as executor:
        list(executor.map(signed_in_client.get, ["/profile"] * 32))

    assert 1 <= len(thread_ids) <= services.settings.executor_thread_count
