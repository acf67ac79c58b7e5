from flask_wtf import FlaskForm
from pydantic_core import PydanticCustomError
from wtforms import EmailField, PasswordField, ValidationError
from wtforms.validators import InputRequired, Length

from letter_calendar.accounts.schemas import MAX_PASSWORD_LENGTH
from letter_calendar.schemas import normalize_email

MIN_PASSWORD_LENGTH = 8


class EmailForm(FlaskForm):  # type: ignore[misc]  # Flask-WTF has no type information.
    email = EmailField(
        "Email",
        [InputRequired("Enter your email address")],
        render_kw={"autocomplete": "email", "placeholder": "you@example.com"},
    )

    def validate_email(self, field: EmailField) -> None:
        try:
            field.data = normalize_email(field.data or "")
        except PydanticCustomError as error:
            raise ValidationError(error.message()) from None


class PasswordForm(FlaskForm):  # type: ignore[misc]  # Flask-WTF has no type information.
    password = PasswordField(
        "Password",
        [
            InputRequired("Choose a password"),
            Length(min=MIN_PASSWORD_LENGTH, message="Use at least %(min)d characters"),
            Length(max=MAX_PASSWORD_LENGTH, message="Use at most %(max)d characters"),
        ],
        description=f"At least {MIN_PASSWORD_LENGTH} characters. A few words work well.",
        # With `maxlength`, a browser would truncate a pasted password without saying so.
        render_kw={
            "autocomplete": "new-password",
            "placeholder": "New password",
            "maxlength": False,
        },
    )
