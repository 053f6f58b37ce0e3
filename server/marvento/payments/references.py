"""Random codes that people read aloud and type."""

import secrets

# Crockford's Base32: no I, L, O or U.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
REFERENCE_LENGTH = 10

_LOOKALIKES = str.maketrans("ILO", "110")


def generate_code(length: int) -> str:
    """Return `length` random characters of five bits each."""
    return "".join(CODE_ALPHABET[byte % len(CODE_ALPHABET)] for byte in secrets.token_bytes(length))


def normalize_code(text: str) -> str:
    """Return typed or scanned `text` in upper case, without separators or lookalike letters."""
    characters = (character for character in text if character.isascii() and character.isalnum())
    return "".join(characters).upper().translate(_LOOKALIKES)


def generate_reference() -> str:
    """Return a booking reference such as `7KQ2M-X9HD4`."""
    return normalize_reference(generate_code(REFERENCE_LENGTH))


def normalize_reference(text: str) -> str:
    """Return a typed booking reference in its stored form."""
    code = normalize_code(text)
    middle = REFERENCE_LENGTH // 2
    return f"{code[:middle]}-{code[middle:]}"
