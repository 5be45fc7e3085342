from dayleaf.errors import ApiError


class DisclaimerRequiredError(ApiError):
    status_code = 422
    code = "disclaimer_required"

    def __init__(self) -> None:
        super().__init__("disclaimerAccepted must be true to create an account.")


class EmailTakenError(ApiError):
    status_code = 409
    code = "email_taken"


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("The email or password is incorrect.")


class InvalidCodeError(ApiError):
    status_code = 401
    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("The code is incorrect, expired or already used.")


class WrongPasswordError(ApiError):
    status_code = 403
    code = "wrong_password"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"Too many attempts. Retry after {retry_after_seconds} seconds.",
            {"Retry-After": str(retry_after_seconds)},
        )
