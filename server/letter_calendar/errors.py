"""The API's one error format: `{code, message, fields?}`."""

from http import HTTPStatus
from typing import Any

from apiflask import APIFlask, HTTPError
from flask.typing import ResponseReturnValue
from flask_limiter import RateLimitExceeded
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from letter_calendar.schemas import ErrorResponse

INVALID_INPUT_MESSAGE = "Check the highlighted fields"
MESSAGES_BY_STATUS = {
    400: "That request couldn’t be read",
    401: "Your session has expired. Sign in again.",
    404: "That’s no longer here",
    413: "That’s too large to send",
    429: "Too many attempts. Try again in a few minutes.",
}
DEFAULT_MESSAGE = "Something went wrong. Try again."


class ApiError(Exception):
    """A refusal. `message` is shown to the user."""

    def __init__(
        self, status: HTTPStatus, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(f"{status.value} {code}: {message}")
        self.status = status
        self.response = ErrorResponse(code=code, message=message, fields=fields)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__(
            HTTPStatus.NOT_FOUND, "not_found", f"This {resource_name} is no longer here"
        )


class ForbiddenError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, code, message)


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message)


class PlusRequiredError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.PAYMENT_REQUIRED, "plus_required", message)


class InvalidInputError(ApiError):
    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid", message, {field_name: message})

    @classmethod
    def from_validation_error(cls, error: ValidationError) -> "InvalidInputError":
        first_error = error.errors()[0]
        return cls(str(first_error["loc"][0]), first_error["msg"])


def convert_api_error(error: ApiError) -> ResponseReturnValue:
    return error.response.model_dump(exclude_none=True), error.status


def convert_rate_limit_error(error: RateLimitExceeded) -> ResponseReturnValue:
    """Show the `error_message` that the route's limit declares."""
    status = HTTPStatus.TOO_MANY_REQUESTS
    message = error.description if error.limit.error_message else MESSAGES_BY_STATUS[status]
    return convert_api_error(ApiError(status, "too_many_requests", str(message)))


def convert_http_error(error: HTTPError) -> tuple[dict[str, Any], int, Any]:
    """Convert the errors that Flask and APIFlask raise, schema validation among them."""
    status = HTTPStatus(error.status_code)
    if status == HTTPStatus.UNPROCESSABLE_ENTITY:
        messages_by_location: Any = error.detail
        fields = {
            name: messages[0]
            for messages_by_field in messages_by_location.values()
            for name, messages in messages_by_field.items()
        }
        message = next(iter(fields.values())) if len(fields) == 1 else INVALID_INPUT_MESSAGE
        response = ErrorResponse(code="invalid", message=message, fields=fields)
    else:
        code = status.phrase.lower().replace(" ", "_")
        response = ErrorResponse(code=code, message=MESSAGES_BY_STATUS.get(status, DEFAULT_MESSAGE))
    return response.model_dump(exclude_none=True), status, error.headers


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(convert_http_error)
    app.register_error_handler(ApiError, convert_api_error)

    @app.errorhandler(OperationalError)
    def convert_database_outage(error: OperationalError) -> ResponseReturnValue:
        app.logger.error("Database operation failed: %s", error.orig)
        return convert_http_error(HTTPError(HTTPStatus.SERVICE_UNAVAILABLE))
