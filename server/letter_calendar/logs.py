"""Describes unexpected errors for the log without quoting what users sent."""

import traceback

from sqlalchemy.exc import IntegrityError, OperationalError, ProgrammingError


def describe_error(error: BaseException) -> str:
    stack = "".join(traceback.format_tb(error.__traceback__))
    return f"{type(error).__name__}: {get_safe_message(error)}\n{stack}"


def get_safe_message(error: BaseException) -> str:
    """Keep a message about the infrastructure. Any other can quote a parser's input."""
    if isinstance(error, IntegrityError | OperationalError | ProgrammingError):
        # The lines after the first quote the row that violates a constraint.
        return str(error.orig).partition("\n")[0]
    return str(error) if isinstance(error, OSError) else "message withheld"
