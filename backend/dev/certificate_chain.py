"""A test certificate chain with the extensions that Apple's verifier requires."""

import hmac
from base64 import b64encode
from collections.abc import Mapping
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

# From the root down. Apple marks its intermediate and its signing certificate with these OIDs.
MARKER_OIDS_BY_ROLE = {
    "root": None,
    "intermediate": "1.2.840.113635.100.6.2.1",
    "leaf": "1.2.840.113635.100.6.11.1",
}
DER_NULL = b"\x05\x00"


def derive_private_key(seed: bytes, role: str) -> ec.EllipticCurvePrivateKey:
    # 31 bytes always lie below the order of the curve.
    scalar = int.from_bytes(hmac.digest(seed, role.encode(), "sha256")[:31])
    return ec.derive_private_key(scalar, ec.SECP256R1())


def build_name(role: str) -> x509.Name:
    return x509.Name.from_rfc4514_string(f"CN=Steadyway test {role}")


def issue_certificate(seed: bytes, role: str, issuer_role: str) -> bytes:
    public_key = derive_private_key(seed, role).public_key()
    issuer_key = derive_private_key(seed, issuer_role)
    is_authority = role != "leaf"
    key_usage = x509.KeyUsage(
        digital_signature=not is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        encipher_only=False,
        decipher_only=False,
    )
    authority_key_id = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key())
    builder = (
        x509.CertificateBuilder()
        .subject_name(build_name(role))
        .issuer_name(build_name(issuer_role))
        .public_key(public_key)
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2020, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2120, 1, 1, tzinfo=UTC))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(public_key), critical=False)
        .add_extension(authority_key_id, critical=False)
    )
    if marker_oid := MARKER_OIDS_BY_ROLE[role]:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), DER_NULL)
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, SHA256()).public_bytes(Encoding.DER)


class CertificateChain:
    """Chains built from one `seed` trust each other, so the API and the worker can share one."""

    def __init__(self, seed: bytes) -> None:
        self.root_certificate = issue_certificate(seed, "root", issuer_role="root")
        self._certificates = (
            issue_certificate(seed, "leaf", issuer_role="intermediate"),
            issue_certificate(seed, "intermediate", issuer_role="root"),
            self.root_certificate,
        )
        self._signing_key = jwt.Key.load(derive_private_key(seed, "leaf"), "ES256")

    def sign_payload(self, payload: Mapping[str, object]) -> str:
        x5c = [b64encode(certificate).decode() for certificate in self._certificates]
        return jwt.encode(dict(payload), self._signing_key, "ES256", headers={"x5c": x5c})
