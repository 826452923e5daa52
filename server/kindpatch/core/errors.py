"""Domain errors. `core.error_handlers` maps them to HTTP responses."""


class CommandError(Exception):
    """A `kindpatch` command cannot proceed. The message tells the administrator what to change."""


class ApiError(Exception):
    """A refusal with a stable `code`. `field_errors` is keyed by camelCase request field."""

    status_code: int

    def __init__(self, code: str, message: str, field_errors: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors = field_errors
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The record does not exist, or the user may not know that it does."""

    status_code = 404

    def __init__(self, resource_name: str, message: str | None = None) -> None:
        super().__init__(
            f"{resource_name.replace(' ', '_')}_not_found",
            message or f"This {resource_name} is no longer available",
        )


class ConflictError(ApiError):
    status_code = 409


class GoneError(ApiError):
    status_code = 410


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class UnavailableError(ApiError):
    status_code = 503


class ThrottledError(ApiError):
    status_code = 429

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__("throttled", message)
        self.headers["Retry-After"] = str(retry_after_seconds)
