"""Base class and field types of the API's schemas. Validation messages are shown to users."""

from datetime import date, datetime
from functools import cache
from typing import Annotated, Any
from zoneinfo import available_timezones

from babel import Locale, UnknownLocaleError
from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from letter_calendar.text import clean_line, clean_text

MIN_YEAR = 1900
MAX_YEAR = 2199


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, populate_by_name=True, serialize_by_alias=True
    )


class ErrorResponse(ApiModel):
    code: str
    message: str = Field(description="Fit to show to the user.")
    fields: dict[str, str] | None = Field(None, description="A message per invalid field.")


class IdempotencyHeaders(ApiModel):
    idempotency_key: str | None = Field(None, alias="Idempotency-Key", pattern=r"^[!-~]{1,128}$")


def create_field_error(message: str) -> PydanticCustomError:
    return PydanticCustomError("invalid", "{message}", {"message": message})


def limit_text(
    max_length: int, *, missing_message: str | None = None, is_multiline: bool = False
) -> BeforeValidator:
    """Return a validator that cleans text. Blank text is None, or an error if it is required."""

    def validate_text(value: Any) -> Any:
        if isinstance(value, str):
            value = (clean_text(value) if is_multiline else clean_line(value)) or None
        if value is None and missing_message:
            raise create_field_error(missing_message)
        if isinstance(value, str) and len(value) > max_length:
            raise create_field_error(f"Use at most {max_length:,} characters")
        return value

    return BeforeValidator(validate_text)


def parse_moment(value: Any) -> date | datetime:
    if isinstance(value, str):
        try:
            value = datetime.fromisoformat(value) if "T" in value else date.fromisoformat(value)
        except ValueError:
            value = None
    if not isinstance(value, date):
        raise create_field_error("Enter a date, or a date and time")
    if isinstance(value, datetime) and value.tzinfo is None:
        raise create_field_error("A time needs its offset from UTC")
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise create_field_error(f"Choose a year from {MIN_YEAR} to {MAX_YEAR}")
    return value


@cache
def get_timezone_names() -> frozenset[str]:
    return frozenset(available_timezones() - {"localtime", "Factory"})


def validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise create_field_error("Choose a time zone from the list")
    return name


def validate_locale(tag: str) -> str:
    try:
        Locale.parse(tag, sep="-")
    except (UnknownLocaleError, ValueError):
        raise create_field_error("That language and region isn’t known") from None
    return tag


def normalize_email(address: str) -> str:
    try:
        return validate_email(address.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        raise create_field_error("Enter a valid email address") from None


Moment = Annotated[datetime | date, BeforeValidator(parse_moment)]
TimezoneName = Annotated[str, AfterValidator(validate_timezone)]
LocaleTag = Annotated[str, Field(pattern=r"^[A-Za-z0-9-]{2,35}$"), AfterValidator(validate_locale)]
EmailAddress = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
