import secrets

import pytest
from alembic import command
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from fastapi.testclient import TestClient
from pydantic import ValidationError

from app.billing.gateway import ProductId
from app.config import Settings
from app.main import create_app
from dev.certificate_chain import CertificateChain
from dev.database import create_alembic_config
from tests.api_helpers import get_error


def build_settings(**fields):
    return Settings(
        _env_file=None,
        database_url="postgresql:///unused",
        redis_url="redis://unused.invalid",
        **{"token_secret": secrets.token_hex(32), **fields},
    )


@pytest.mark.parametrize(
    "token_secret", ["", "0123456789", "a" * 64, "change-this-to-a-long-random-value-123"]
)
def test_weak_token_secret_is_refused(token_secret):
    with pytest.raises(ValidationError, match="TOKEN_SECRET must be"):
        build_settings(token_secret=token_secret)


def test_partial_integration_names_missing_setting():
    with pytest.raises(ValidationError, match="APPLE_KEY_ID, APPLE_PRIVATE_KEY_FILE"):
        build_settings(apple_team_id="TEAM")


def test_malformed_rate_limit_is_refused():
    with pytest.raises(ValidationError, match="sign_in_rate_limit"):
        build_settings(sign_in_rate_limit="often")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/dev/emails/latest"),
        ("GET", "/dev/map-features"),
        ("GET", "/dev/start-points"),
        ("POST", "/dev/apple/identity"),
        ("POST", "/dev/store/purchases"),
    ],
)
def test_dev_route_is_absent(client, method, path):
    assert client.request(method, path).json() == {"code": "not_found", "message": "Not Found"}


def test_dev_apple_credential_is_not_trusted(client, apple_id):
    credential = apple_id.issue_credential("subject", "nonce")

    response = client.post("/auth/apple", json=credential.model_dump())

    assert get_error(response) == (503, "apple_sign_in_unavailable")


def test_dev_store_proof_is_not_trusted(settings, account, app_store, tmp_path):
    private_key = ec.generate_private_key(ec.SECP256R1())
    settings.app_store_private_key_file = tmp_path / "key.p8"
    settings.app_store_private_key_file.write_bytes(
        private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    settings.app_store_root_certificate_file = tmp_path / "root.cer"
    settings.app_store_root_certificate_file.write_bytes(CertificateChain(b"root").root_certificate)
    settings.app_store_app_id = 1
    settings.app_store_issuer_id = settings.app_store_key_id = "id"
    settings.accept_sandbox_purchases = True
    purchase = app_store.create_purchase(ProductId.MONTHLY, account.profile.id)
    body = {"store": "app_store", "proof": app_store.sign_transaction(purchase)}

    with TestClient(create_app(settings)) as client:
        response = client.post("/billing/verify", json=body, headers=account.headers)

    assert get_error(response) == (400, "invalid_proof")


def test_migrations_match_models(engine):
    config = create_alembic_config()
    with engine.connect() as connection:
        config.attributes["connection"] = connection

        command.check(config)
