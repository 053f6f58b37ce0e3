"""The `Idempotency-Key` header of the requests that create a purchase or a booking."""

import hashlib
from typing import Annotated

from fastapi import Header
from pydantic import BaseModel

from marvento.errors import ConflictError

MAX_KEY_LENGTH = 128

IdempotencyKey = Annotated[
    str, Header(alias="Idempotency-Key", max_length=MAX_KEY_LENGTH, pattern=r"^[ -~]+$")
]


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"

    def __init__(self) -> None:
        super().__init__("The Idempotency-Key was already used with a different request body.")


def hash_request(request: BaseModel) -> str:
    """Return the digest that tells a repeated request from another one with the same key."""
    return hashlib.sha256(request.model_dump_json().encode()).hexdigest()
