"""A generated certificate chain in the shape of the App Store's."""

from base64 import b64encode
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding


def issue_certificate(name, issuer_name, key, issuer_key, oid):
    return (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime(2026, 1, 1, tzinfo=UTC))
        .not_valid_after(datetime(2028, 1, 1, tzinfo=UTC))
        .add_extension(x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00"), False)
        .sign(issuer_key, hashes.SHA256())
        .public_bytes(Encoding.DER)
    )


class CertificateChain:
    def __init__(
        self, leaf_oid="1.2.840.113635.100.6.11.1", intermediate_oid="1.2.840.113635.100.6.2.1"
    ):
        root_key, issuer_key, leaf_key = (ec.generate_private_key(ec.SECP256R1()) for _ in range(3))
        self.signing_key = leaf_key
        self.root = issue_certificate("Root", "Root", root_key, root_key, "1.2.3")
        self.intermediate = issue_certificate("CA", "Root", issuer_key, root_key, intermediate_oid)
        self.leaf = issue_certificate("Leaf", "CA", leaf_key, issuer_key, leaf_oid)

    def sign_payload(self, payload):
        chain = [b64encode(der).decode() for der in (self.leaf, self.intermediate, self.root)]
        return jwt.encode(payload, jwt.Key.load(self.signing_key, "ES256"), headers={"x5c": chain})
