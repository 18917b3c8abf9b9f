"""Verification of the JWS in which the App Store signs transactions and notifications."""

from base64 import b64decode
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

from tickerlight.billing.receipts import InvalidReceiptError

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

_VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    InvalidSignature,
    UnsupportedAlgorithm,
    KeyError,
    TypeError,
    ValueError,
)


def decode_signed_data(signed_data: str, root: x509.Certificate) -> dict[str, Any]:
    """Return the payload of `signed_data`, or raise InvalidReceiptError."""
    try:
        # The chain's own root is ignored: only the configured `root` is trusted.
        leaf, intermediate, _ = (
            x509.load_der_x509_certificate(b64decode(encoded))
            for encoded in jwt.get_unverified_header(signed_data)["x5c"]
        )
        _verify_certificate(intermediate, root, INTERMEDIATE_OID)
        _verify_certificate(leaf, intermediate, LEAF_OID)
        payload = jwt.decode(signed_data, _get_verification_key(leaf))
        signed_at = datetime.fromtimestamp(payload["signedDate"] / 1000, UTC)
    except _VERIFICATION_ERRORS as error:
        raise InvalidReceiptError from error
    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise InvalidReceiptError
    return payload


def _verify_certificate(
    certificate: x509.Certificate, issuer: x509.Certificate, required_oid: x509.ObjectIdentifier
) -> None:
    certificate.verify_directly_issued_by(issuer)
    certificate.extensions.get_extension_for_oid(required_oid)


def _get_verification_key(leaf: x509.Certificate) -> jwt.Key:
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError(f"leaf key must be an elliptic curve key: type={type(public_key).__name__}")
    return jwt.Key.load(public_key, "ES256")
