"""A client for the Sign in with Apple REST API."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta

import httpx
import jwt

from app.auth.errors import AppleUnavailableError, InvalidAppleCredentialError
from app.auth.schemas import AppleCredential
from app.clock import get_current_time
from app.config import Settings

APPLE_ID_URL = "https://appleid.apple.com"
REQUEST_TIMEOUT_S = 5
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
CLOCK_SKEW = timedelta(seconds=30)


@dataclass(frozen=True)
class AppleGrant:
    subject: str
    refresh_token: str


def get_error_code(response: httpx.Response) -> str | None:
    """Return the `error` of Apple's `ErrorResponse`, if the body is one."""
    try:
        error_code: str | None = response.json().get("error")
    except ValueError:
        return None
    return error_code


def require_success(response: httpx.Response) -> None:
    if not response.is_success:
        # A wrong key, team or bundle id shows only in this code, as `invalid_client`.
        reason = get_error_code(response) or response.status_code
        raise AppleUnavailableError(f"Apple's {response.url.path} returned {reason}.")


@dataclass(frozen=True, repr=False)
class AppleIdClient:
    bundle_id: str
    team_id: str
    key_id: str
    private_key: jwt.Key
    jwks_client: jwt.PyJWKClient
    http_client: httpx.Client

    def redeem_credential(self, credential: AppleCredential) -> AppleGrant:
        """Verify the identity token, then spend the single-use code, which prevents a replay."""
        claims = self._decode_identity_token(credential.identity_token)
        if claims.get("nonce") != hashlib.sha256(credential.nonce.encode()).hexdigest():
            raise InvalidAppleCredentialError("nonce does not match identity_token.")
        response = self._post_form(
            "/auth/token", code=credential.authorization_code, grant_type="authorization_code"
        )
        if get_error_code(response) == "invalid_grant":
            raise InvalidAppleCredentialError("authorization_code has expired or has been used.")
        require_success(response)
        tokens = response.json()
        if self._decode_identity_token(tokens["id_token"])["sub"] != claims["sub"]:
            raise InvalidAppleCredentialError("authorization_code belongs to another user.")
        return AppleGrant(subject=str(claims["sub"]), refresh_token=tokens["refresh_token"])

    def revoke_refresh_token(self, refresh_token: str) -> None:
        """Apple answers 200 for a token that was already invalid, so any error is a failure."""
        require_success(
            self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")
        )

    def _decode_identity_token(self, identity_token: str) -> dict[str, object]:
        try:
            return jwt.decode(
                identity_token,
                self.jwks_client.get_signing_key_from_jwt(identity_token),
                algorithms=["RS256"],
                audience=self.bundle_id,
                issuer=APPLE_ID_URL,
                leeway=CLOCK_SKEW,
                options={"require": ["exp", "sub"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise AppleUnavailableError("Apple's signing keys are unreachable.") from error
        except jwt.PyJWTError as error:
            raise InvalidAppleCredentialError("identity_token failed verification.") from error

    def _post_form(self, path: str, **fields: str) -> httpx.Response:
        form = {"client_id": self.bundle_id, "client_secret": self._sign_client_secret(), **fields}
        try:
            return self.http_client.post(APPLE_ID_URL + path, data=form)
        except httpx.HTTPError as error:
            raise AppleUnavailableError(f"Apple's {path} is unreachable.") from error

    def _sign_client_secret(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self.team_id,
            "sub": self.bundle_id,
            "aud": APPLE_ID_URL,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self.private_key, "ES256", headers={"kid": self.key_id})


def create_apple_id_client(settings: Settings) -> AppleIdClient | None:
    if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key_file):
        return None
    return AppleIdClient(
        bundle_id=settings.app_bundle_id,
        team_id=settings.apple_team_id,
        key_id=settings.apple_key_id,
        private_key=jwt.Key.load(settings.apple_private_key_file.read_bytes(), "ES256"),
        jwks_client=jwt.PyJWKClient(f"{APPLE_ID_URL}/auth/keys", timeout=REQUEST_TIMEOUT_S),
        http_client=httpx.Client(timeout=REQUEST_TIMEOUT_S),
    )
