"""Reads the multipart body. A route parameter would read it before authentication."""

from typing import Any

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.types import Message

from kindpatch.roster_import.limits import MAX_FILE_BYTES, create_file_error, create_size_error
from kindpatch.roster_import.schemas import ImportOptions

# The allowance covers the multipart boundaries and the option fields.
MAX_BODY_BYTES = MAX_FILE_BYTES + 16 * 2**10


def describe_request_body() -> dict[str, Any]:
    """Return the OpenAPI `requestBody` of the import route."""
    schema = ImportOptions.model_json_schema()
    schema["properties"]["file"] = {"type": "string", "format": "binary"}
    schema["required"] = ["file"]
    return {"required": True, "content": {"multipart/form-data": {"schema": schema}}}


def limit_body_size(request: Request) -> Request:
    """Return a request that raises 413 once more than MAX_BODY_BYTES have arrived."""
    byte_count = 0

    async def receive_message() -> Message:
        nonlocal byte_count
        message = await request.receive()
        byte_count += len(message.get("body", b""))
        if byte_count > MAX_BODY_BYTES:
            raise create_size_error()
        return message

    return Request(request.scope, receive_message)


def parse_options(fields: dict[str, Any]) -> ImportOptions:
    try:
        return ImportOptions.model_validate(fields)
    except ValidationError as error:
        raise RequestValidationError(
            [{**problem, "loc": ("body", *problem["loc"])} for problem in error.errors()]
        ) from error


async def read_upload(request: Request) -> tuple[bytes, ImportOptions]:
    """`file` is a file part, or a text part that holds pasted rows."""
    limited_request = limit_body_size(request)
    async with limited_request.form(max_files=1, max_part_size=MAX_BODY_BYTES) as form:
        fields = {name: value for name, value in form.items() if value != ""}
        file = fields.pop("file", None)
        if file is None:
            raise create_file_error("file_required", "Choose a file or paste your list")
        content = file.encode() if isinstance(file, str) else await file.read()
    if len(content) > MAX_FILE_BYTES:
        raise create_size_error()
    return content, parse_options(fields)
