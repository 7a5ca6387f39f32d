import httpx
import pytest
from sqlalchemy import text
from websockets.sync.client import connect

from app.task_queue import TaskName, create_celery
from dev.processes import (
    WORKER_COMMAND,
    ChildProcess,
    build_api_command,
    find_free_port,
    is_api_healthy,
    wait_until,
)
from tests.api_helpers import build_drive, build_place

# Every private value contains one of these.
PRIVATE_WORD = "zebedee"
LATITUDE = 50.654321
EMAIL = f"{PRIVATE_WORD}@example.com"


@pytest.fixture
def failing_drive_table(engine):
    """Make an insert fail with an error in which PostgreSQL quotes the whole row."""
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE drive ADD CONSTRAINT always_fails CHECK (false)"))
    yield
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE drive DROP CONSTRAINT always_fails"))


@pytest.fixture
def road_data_directory(tmp_path_factory, road_data):
    # The fixture names each version after its directory.
    return tmp_path_factory.getbasetemp() / road_data.version_id


@pytest.fixture
def environment(settings, smtp_relay, road_data_directory):
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "TOKEN_SECRET": settings.token_secret.get_secret_value(),
        "ROAD_DATA_DIRECTORY": str(road_data_directory),
        "SMTP_HOST": settings.smtp_host,
        "SMTP_PORT": str(settings.smtp_port),
        "SMTP_SECURITY": "none",
        "LOG_LEVEL": "DEBUG",
    }


def send_private_requests(base_url, account):
    point = {"lat": LATITUDE, "lng": LATITUDE}
    route = {"origin": point, "destination": point, "avoid_motorways": True, "avoid_traffic": True}
    with httpx.Client(base_url=base_url, headers=account.headers) as client:
        client.post("/auth/email/request", json={"email": EMAIL})
        client.post("/auth/email/verify", json={"email": EMAIL, "code": PRIVATE_WORD})
        client.get("/places/search", params={"q": PRIVATE_WORD, **point})
        client.get(f"/{PRIVATE_WORD}")
        client.post("/route", json=route)
        client.post("/places", json=build_place(label=PRIVATE_WORD * 10, **point))
        client.post("/drives", json=build_drive(note=PRIVATE_WORD, origin_lat=LATITUDE))
    with connect(f"{base_url.replace('http', 'ws')}/live-updates?q={PRIVATE_WORD}") as websocket:
        websocket.send(PRIVATE_WORD)


@pytest.mark.usefixtures("failing_drive_table")
def test_api_log_omits_private_values(environment, account, tmp_path):
    log_path = tmp_path / "api.log"
    port = find_free_port()
    base_url = f"http://127.0.0.1:{port}"

    with ChildProcess(build_api_command(port), log_path, environment):
        wait_until(lambda: is_api_healthy(base_url))
        send_private_requests(base_url, account)

    log = log_path.read_text()
    assert "GET /places/search 200" in log
    assert "CheckViolation (SQLSTATE 23514)" in log
    assert PRIVATE_WORD not in log
    assert str(LATITUDE) not in log


def test_worker_log_omits_email_address(environment, services, smtp_relay, tmp_path):
    log_path = tmp_path / "worker.log"
    smtp_relay.refusals = [451, 550]
    services.task_queue.enqueue(TaskName.SEND_SIGN_IN_CODE, EMAIL, "123456")
    # An invalid address makes the task raise an error that quotes it.
    services.task_queue.enqueue(TaskName.SEND_SIGN_IN_CODE, f"{EMAIL} {EMAIL}", "123456")
    # An unregistered task makes Celery log the whole message.
    create_celery(services.settings).send_task("unregistered_task", [EMAIL])
    expected_entries = ("will be retried", "email refused", "raised unexpected", "unregistered")

    with ChildProcess(WORKER_COMMAND, log_path, environment):
        wait_until(lambda: all(entry in log_path.read_text() for entry in expected_entries))

    assert PRIVATE_WORD not in log_path.read_text()
