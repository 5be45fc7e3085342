"""Errors that reach the client as `{code, message}`. A domain subclasses ApiError for its own."""

from typing import ClassVar


class ApiError(Exception):
    """The message is sent to the client, and never contains a secret or journal text."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.headers = headers


class InvalidRequestError(ApiError):
    status_code = 422
    code = "validation"


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self) -> None:
        super().__init__(
            "The bearer token is missing, invalid, expired or revoked.",
            {"WWW-Authenticate": "Bearer"},
        )


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class TooLargeError(ApiError):
    status_code = 413
    code = "too_large"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
