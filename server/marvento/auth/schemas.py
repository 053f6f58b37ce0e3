from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from marvento.accounts.schemas import UserProfile
from marvento.auth.email_codes import CODE_LENGTH
from marvento.i18n import DEFAULT_LOCALE, Locale
from marvento.schemas import ApiModel, Text

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form of `email`, or raise `ValueError`."""
    # `test_environment` skips the DNS lookup and admits the reserved .test domain.
    address = validate_email(email.strip(), allow_smtputf8=False, test_environment=True)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_code(code: str) -> str:
    """Return the digits of `code`, which may contain spaces, or raise `ValueError`."""
    digits = "".join(code.split())
    if not (len(digits) == CODE_LENGTH and digits.isascii() and digits.isdigit()):
        raise ValueError(f"code must have {CODE_LENGTH} digits")
    return digits


Email = Annotated[
    Text, StringConstraints(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)
]


class CodeRequest(ApiModel):
    email: Email
    locale: Locale = Field(default=DEFAULT_LOCALE, description="The language of the mail.")


class CodeVerification(ApiModel):
    email: Email
    code: Annotated[str, AfterValidator(normalize_code)]
    locale: Locale | None = Field(default=None, description="Becomes the user's locale.")


class SignInResult(ApiModel):
    token: str
    user: UserProfile
