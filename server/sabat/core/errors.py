from collections.abc import Mapping
from typing import Any, ClassVar


class AppError(Exception):
    """A refused request. The app translates `code` and interpolates `details`; `message` is for developers."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, **details: Any) -> None:
        super().__init__(message)
        self.message = message
        self.details = details

    @property
    def headers(self) -> Mapping[str, str]:
        return {}


class UnauthorizedError(AppError):
    status_code = 401
    code = "unauthorized"

    @property
    def headers(self) -> Mapping[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(AppError):
    status_code = 403
    code = "forbidden"


class NotFoundError(AppError):
    """The record does not exist, or belongs to another user."""

    status_code = 404
    code = "not_found"


class ConflictError(AppError):
    """The request is well formed, but the current state does not allow it."""

    status_code = 409
    code = "conflict"


class PayloadTooLargeError(AppError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(AppError):
    status_code = 422
    code = "invalid_input"


class RetryLaterError(AppError):
    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(message, retry_after_seconds=retry_after_seconds)

    @property
    def headers(self) -> Mapping[str, str]:
        return {"Retry-After": str(self.details["retry_after_seconds"])}


class RateLimitedError(RetryLaterError):
    status_code = 429
    code = "rate_limited"


class InternalError(AppError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(RetryLaterError):
    status_code = 503
    code = "service_unavailable"
