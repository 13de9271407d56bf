"""Converts every failure to the `{code, message, details}` response."""

from typing import Any

import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from starlette.exceptions import HTTPException

from sabat.core.errors import (
    AppError,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
)

logger = structlog.get_logger()

DATABASE_RETRY_AFTER_SECONDS = 2
MAX_REPORTED_FIELD_COUNT = 20
LIMIT_CONTEXT_KEYS = ("min_length", "max_length", "gt", "ge", "lt", "le")


class ErrorResponse(BaseModel):
    code: str
    message: str
    details: dict[str, Any]


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(AppError)(handle_app_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(sqlalchemy.exc.TimeoutError)(handle_database_unavailable)
    app.exception_handler(sqlalchemy.exc.OperationalError)(handle_database_unavailable)


async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, details=error.details)
    return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    """Report each field and the rule that it broke, without the input, which may be private or not encodable."""
    failures = error.errors()[:MAX_REPORTED_FIELD_COUNT]
    fields = [describe_field_failure(failure) for failure in failures]
    message = "; ".join(f"{field['field']}: {failure['msg']}" for field, failure in zip(fields, failures, strict=True))
    printable_message = message.encode(errors="replace").decode()
    return await handle_app_error(request, InvalidInputError(printable_message, fields=fields))


def describe_field_failure(failure: dict[str, Any]) -> dict[str, Any]:
    context = failure.get("ctx", {})
    limit = next((context[key] for key in LIMIT_CONTEXT_KEYS if key in context), None)
    path = ".".join(str(part) for part in failure["loc"][1:])
    return {"field": path, "rule": failure["type"], "limit": jsonable_encoder(limit)}


async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
    if isinstance(error.__cause__, RecursionError):
        return await handle_app_error(request, InvalidInputError("The request body is nested too deeply"))
    code = NotFoundError.code if error.status_code == NotFoundError.status_code else InvalidInputError.code
    body = ErrorResponse(code=code, message=error.detail, details={})
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def handle_database_unavailable(request: Request, error: sqlalchemy.exc.SQLAlchemyError) -> JSONResponse:
    logger.warning("database_unavailable", error_type=type(getattr(error, "orig", error)).__name__)
    unavailable = ServiceUnavailableError("The database is unavailable or overloaded", DATABASE_RETRY_AFTER_SECONDS)
    return await handle_app_error(request, unavailable)
