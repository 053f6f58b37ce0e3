"""The base form and the fields that accept what people type. `csrf` protects every POST."""

from collections.abc import Callable
from typing import Any, Self

from fastapi import Request
from starlette.datastructures import ImmutableMultiDict
from wtforms import DateField, Field, Form, FormField, StringField, TextAreaField
from wtforms.validators import DataRequired, Length, ValidationError
from wtforms.widgets import EmailInput

from marvento.auth.schemas import MAX_EMAIL_LENGTH, normalize_email
from marvento.i18n import DEFAULT_LOCALE, Locale, TranslatedText
from marvento.schemas import MAX_YEAR, MIN_YEAR

REQUIRED_MESSAGE = "Fill this in."
LANGUAGE_NAMES = {
    Locale.ES: "Spanish",
    Locale.EN: "English",
    Locale.CA: "Catalan",
    Locale.FR: "French",
}


def clean_text(text: str) -> str:
    """Drop outer spaces, carriage returns and NUL, which PostgreSQL cannot store."""
    return text.replace("\x00", "").replace("\r\n", "\n").strip()


def clean_values(values: ImmutableMultiDict[str, Any]) -> ImmutableMultiDict[str, str]:
    """Return the cleaned text values. Routes read uploaded files from `request.form()`."""
    return ImmutableMultiDict(
        [
            (name, clean_text(value))
            for name, value in values.multi_items()
            if isinstance(value, str)
        ]
    )


class StaffForm(Form):
    @classmethod
    async def from_body(cls, request: Request, **options: Any) -> Self:
        return cls(clean_values(await request.form()), **options)

    @classmethod
    def from_query(cls, request: Request, **options: Any) -> Self:
        return cls(clean_values(request.query_params), **options)

    def add_error(self, field_name: str | None, message: str) -> None:
        """Show `message` beside a field, or above the form if `field_name` is None."""
        if field_name is None:
            self.form_errors.append(message)
        else:
            self[field_name].errors = [*self[field_name].errors, message]


def require_value() -> DataRequired:
    return DataRequired(REQUIRED_MESSAGE)


def limit_length(max_length: int) -> Length:
    return Length(max=max_length, message=f"Use {max_length} characters or fewer.")


def normalize_with(normalize: Callable[[str], str], message: str) -> Callable[[Form, Field], None]:
    """Return a validator that applies `normalize`, and shows `message` on `ValueError`."""

    def validate_field(_: Form, field: Field) -> None:
        try:
            field.data = normalize(field.data or "")
        except ValueError:
            raise ValidationError(message) from None

    return validate_field


def create_email_field(label: str, **options: Any) -> StringField:
    return StringField(
        label,
        [
            require_value(),
            limit_length(MAX_EMAIL_LENGTH),
            normalize_with(normalize_email, "Enter an address such as name@example.com."),
        ],
        widget=EmailInput(),
        render_kw={"autocomplete": "email", "autocapitalize": "none"},
        **options,
    )


class BoundedDateField(DateField):
    """Accepts 2027-03-31 and 31/03/2027, within the years that the API accepts."""

    def __init__(self, label: str, validators: list[Any] | None = None, **options: Any) -> None:
        super().__init__(label, validators, format=["%Y-%m-%d", "%d/%m/%Y"], **options)

    def process_formdata(self, values: list[str]) -> None:
        try:
            super().process_formdata(values)
        except ValueError:
            raise ValueError("Enter a date such as 31/03/2027.") from None
        if self.data is not None and not MIN_YEAR <= self.data.year <= MAX_YEAR:
            raise ValueError(f"Choose a year from {MIN_YEAR} to {MAX_YEAR}.")


class TranslatedTextField(FormField):
    """One input per language. Only the default language can be required."""

    def __init__(
        self,
        label: str,
        *,
        max_length: int,
        is_required: bool = True,
        is_multiline: bool = False,
        **options: Any,
    ) -> None:
        field_class = TextAreaField if is_multiline else StringField
        fields = {}
        for locale, name in LANGUAGE_NAMES.items():
            validators = [require_value()] if is_required and locale == DEFAULT_LOCALE else []
            fields[locale.value] = field_class(name, [*validators, limit_length(max_length)])
        super().__init__(type("TranslationsForm", (Form,), fields), label, **options)

    @property
    def data(self) -> TranslatedText:
        """Omits empty languages, so that they fall back to the default one."""
        return {locale: text for locale, text in self.form.data.items() if text}
