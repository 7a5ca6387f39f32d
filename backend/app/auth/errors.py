from app.errors import ApiError


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, message: str) -> None:
        super().__init__(message, {"WWW-Authenticate": "Bearer"})


class AccountDeletedError(UnauthorizedError):
    """Tells the token's device to erase its copy of the account."""

    code = "account_deleted"


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"


class CodeExpiredError(ApiError):
    status_code = 400
    code = "code_expired"


class TooManyAttemptsError(ApiError):
    status_code = 400
    code = "too_many_attempts"


class InvalidAppleCredentialError(ApiError):
    status_code = 401
    code = "invalid_apple_credential"


class AppleUnavailableError(ApiError):
    status_code = 503
    code = "apple_sign_in_unavailable"
