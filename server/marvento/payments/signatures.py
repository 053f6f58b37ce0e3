"""HMAC signatures of the gateway contract (docs/payment-gateway.md)."""

import hashlib
import hmac
import re
import time
from collections.abc import Mapping

SIGNATURE_HEADER = "Gateway-Signature"
TIMESTAMP_TOLERANCE_SECONDS = 300
SIGNED_FORM_FIELDS = ("reference", "amount_cents", "currency", "expires_at", "return_url")

_HEADER_PATTERN = re.compile(r"t=(?P<timestamp>[0-9]{1,12}),v1=(?P<digest>[0-9a-f]{64})")


def sign_form(secret: str, fields: Mapping[str, str]) -> str:
    """Return the signature of the card form's hidden fields."""
    payload = "\n".join(fields[name] for name in SIGNED_FORM_FIELDS)
    return _compute_digest(secret, payload.encode())


def sign_message(secret: str, payload: bytes, timestamp: int | None = None) -> str:
    """Return the `Gateway-Signature` header value for `payload`. Uses real time by default."""
    if timestamp is None:
        timestamp = int(time.time())
    return f"t={timestamp},v1={_compute_digest(secret, b'%d.%b' % (timestamp, payload))}"


def verify_message(secret: str, payload: bytes, header: str) -> bool:
    """Return whether `header` signs `payload` with a timestamp within the tolerance."""
    match = _HEADER_PATTERN.fullmatch(header)
    if match is None:
        return False
    timestamp = int(match["timestamp"])
    if abs(time.time() - timestamp) > TIMESTAMP_TOLERANCE_SECONDS:
        return False
    return hmac.compare_digest(header, sign_message(secret, payload, timestamp))


def _compute_digest(secret: str, payload: bytes) -> str:
    return hmac.new(secret.encode(), payload, hashlib.sha256).hexdigest()
