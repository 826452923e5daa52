"""Maps every exception to the `{code, message, fieldErrors}` response."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from kindpatch.core.errors import ApiError
from kindpatch.core.schemas import ErrorResponse

MAX_REPORTED_FIELD_COUNT = 20

logger = logging.getLogger(__name__)


def create_error_response(
    status_code: int,
    code: str,
    message: str,
    field_errors: dict[str, str] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, field_errors=field_errors)
    return JSONResponse(body.model_dump(by_alias=True, exclude_none=True), status_code, headers)


def get_field_name(error: Mapping[str, Any]) -> str:
    source, *path = error["loc"]
    return ".".join(map(str, path)) if path and error["type"] != "json_invalid" else str(source)


def describe_validation_error(error: Mapping[str, Any]) -> str:
    """Echo numbers and query values only: body text can be a password or a child's work."""
    rejected_value = error.get("input")
    is_query_value = error["loc"][0] == "query" and rejected_value is not None
    description = str(error["msg"]).removeprefix("Value error, ")
    if is_query_value or (
        isinstance(rejected_value, int | float) and "string" not in error["type"]
    ):
        return f"{description}, got {rejected_value!a:.50}"
    return description


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(
            error.status_code, error.code, error.message, error.field_errors, error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = {
            get_field_name(field_error): describe_validation_error(field_error)
            for field_error in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        }
        message = "; ".join(f"{name}: {description}" for name, description in field_errors.items())
        return create_error_response(422, "invalid_request", message, field_errors)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return create_error_response(error.status_code, code, error.detail, headers=error.headers)

    @app.exception_handler(database_errors.IntegrityError)
    async def handle_constraint_violation(_: Request, error: Exception) -> JSONResponse:
        # Services check each rule first, so a violation means that a concurrent request won.
        logger.info("Constraint violation: %s", type(error.__cause__).__name__)
        return create_error_response(409, "conflict", "Someone else just changed this. Try again.")

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("Database unavailable: %s", type(error.__cause__ or error).__name__)
        return create_error_response(503, "unavailable", "The server is busy. Try again soon.")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return create_error_response(500, "internal_error", "Something went wrong. Try again.")
