"""An in-process stand-in for appleid.apple.com, signing with a key that it generates."""

import hashlib
import secrets
from datetime import timedelta
from functools import cache
from urllib.parse import parse_qsl

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from jwt.algorithms import RSAAlgorithm

from app.auth.apple_id import APPLE_ID_URL, AppleIdClient
from app.auth.schemas import AppleCredential
from app.clock import get_current_time

KEY_ID = "stand-in"
TEAM_ID = "STANDIN001"


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class StandInJwksClient(jwt.PyJWKClient):
    def fetch_data(self) -> dict[str, object]:
        jwk = RSAAlgorithm.to_jwk(get_signing_key().public_key(), as_dict=True)
        return {"keys": [{**jwk, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]}


class AppleIdStandIn:
    def __init__(self, bundle_id: str) -> None:
        self.bundle_id = bundle_id
        self.is_available = True
        self.forced_error_code: str | None = None
        self.live_refresh_tokens: set[str] = set()
        self._subjects_by_authorization_code: dict[str, str] = {}
        self._client_key = ec.generate_private_key(ec.SECP256R1())

    def create_client(self) -> AppleIdClient:
        return AppleIdClient(
            bundle_id=self.bundle_id,
            team_id=TEAM_ID,
            key_id=KEY_ID,
            private_key=jwt.Key.load(self._client_key, "ES256"),
            jwks_client=StandInJwksClient(f"{APPLE_ID_URL}/auth/keys"),
            http_client=httpx.Client(transport=httpx.MockTransport(self._handle_request)),
        )

    def issue_credential(self, subject: str, nonce: str, **claims: object) -> AppleCredential:
        """Do what the phone's sign-in sheet does. `claims` override those of the token."""
        authorization_code = secrets.token_urlsafe()
        self._subjects_by_authorization_code[authorization_code] = subject
        nonce_digest = hashlib.sha256(nonce.encode()).hexdigest()
        return AppleCredential(
            identity_token=self._sign_identity_token(subject, nonce=nonce_digest, **claims),
            authorization_code=authorization_code,
            nonce=nonce,
        )

    def _sign_identity_token(self, subject: str, **claims: object) -> str:
        now = get_current_time()
        default_claims = {
            "iss": APPLE_ID_URL,
            "aud": self.bundle_id,
            "sub": subject,
            "iat": now,
            "exp": now + timedelta(minutes=10),
        }
        key = jwt.Key.load(get_signing_key(), "RS256")
        return jwt.encode(default_claims | claims, key, "RS256", headers={"kid": KEY_ID})

    def _handle_request(self, request: httpx.Request) -> httpx.Response:
        if not self.is_available:
            return httpx.Response(503)
        if self.forced_error_code:
            return httpx.Response(400, json={"error": self.forced_error_code})
        form = dict(parse_qsl(request.content.decode()))
        jwt.decode(
            form["client_secret"],
            jwt.Key.load(self._client_key.public_key(), "ES256"),
            algorithms=["ES256"],
            audience=APPLE_ID_URL,
            issuer=TEAM_ID,
            subject=form["client_id"],
        )
        if request.url.path == "/auth/revoke":
            self.live_refresh_tokens.discard(form["token"])
            return httpx.Response(200)
        subject = self._subjects_by_authorization_code.pop(form["code"], None)
        if subject is None:
            return httpx.Response(400, json={"error": "invalid_grant"})
        refresh_token = secrets.token_urlsafe()
        self.live_refresh_tokens.add(refresh_token)
        tokens = {"id_token": self._sign_identity_token(subject), "refresh_token": refresh_token}
        return httpx.Response(200, json=tokens)
