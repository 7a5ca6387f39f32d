"""A short, seeded Schemathesis run over every operation in the OpenAPI document."""

from threading import Thread

import hypothesis
import pytest
import schemathesis
import uvicorn
from schemathesis.specs.openapi.checks import positive_data_acceptance

from app.billing.gateway import Store
from app.main import create_api
from app.services import Integrations
from dev.processes import find_free_port, wait_until

# The default list of refusals lacks 413, which a string far over its `maxLength` gets.
config = schemathesis.Config.from_dict(
    {"checks": {"negative_data_rejection": {"expected-statuses": ["4xx", "503"]}}}
)
schema = schemathesis.openapi.from_dict(create_api().openapi(), config=config)


@pytest.fixture
def integrations(apple_id, app_store):
    return Integrations(apple_id.create_client(), dict.fromkeys(Store, app_store.create_gateway()))


@pytest.fixture
def base_url(app, settings, served_road_data):
    settings.sign_in_rate_limit = settings.email_rate_limit = settings.account_rate_limit
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, port=port, log_config=None))
    thread = Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{port}"
    server.should_exit = True
    thread.join()


@schema.parametrize()
@hypothesis.settings(
    max_examples=10,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_operation_conforms_to_document(case, base_url, create_account):
    # A new account each time, because some operations revoke the token.
    headers = create_account(is_premium=True).headers

    # Input that fits the schema can still be refused: a wrong code, a point outside the roads.
    case.call_and_validate(
        base_url=base_url, headers=headers, excluded_checks=[positive_data_acceptance]
    )
