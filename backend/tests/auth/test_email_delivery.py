"""From the API, through Redis and a Celery worker, to an SMTP server."""

import pytest

from app.task_queue import TaskName
from app.tasks import create_worker

EMAIL = "driver@example.com"


@pytest.mark.usefixtures("celery_worker")
def test_emailed_code_signs_in(client, smtp_relay):
    client.post("/auth/email/request", json={"email": EMAIL})
    smtp_relay.wait_for_envelope()

    code = smtp_relay.get_latest_code(EMAIL)

    assert client.post("/auth/email/verify", json={"email": EMAIL, "code": code}).is_success


@pytest.mark.usefixtures("celery_worker")
def test_email_is_retried_after_transient_failure(client, smtp_relay):
    smtp_relay.refusals = [451]

    client.post("/auth/email/request", json={"email": EMAIL})

    assert smtp_relay.wait_for_envelope().rcpt_tos == [EMAIL]


def test_email_is_retried_throughout_long_outage(services, smtp_relay):
    smtp_relay.refusals = [451] * 10

    create_worker(services).tasks[TaskName.SEND_SIGN_IN_CODE].apply((EMAIL, "123456"))

    assert smtp_relay.get_latest_code(EMAIL) == "123456"


def test_email_is_not_retried_after_permanent_failure(smtp_relay, run_task):
    smtp_relay.refusals = [550]

    run_task(TaskName.SEND_SIGN_IN_CODE, EMAIL, "123456")

    assert smtp_relay.get_latest_code() is None


def test_internationalised_domain_is_sent_as_ascii(smtp_relay, run_task):
    run_task(TaskName.SEND_SIGN_IN_CODE, "driver@bücher.example.com", "123456")

    assert smtp_relay.wait_for_envelope().rcpt_tos == ["driver@xn--bcher-kva.example.com"]
