"""Turns every exception into an ErrorResponse."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from dayleaf.database import CONNECTION_ERRORS
from dayleaf.errors import ApiError
from dayleaf.idempotency.service import ReplayedRowDeletedError
from dayleaf.schemas import ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 5
CODE_BY_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "too_large"}


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(ReplayedRowDeletedError)(_handle_replay_of_deleted_row)
    for error_class in CONNECTION_ERRORS:
        app.exception_handler(error_class)(_handle_connection_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_api_error(_: Request, error: ApiError) -> Response:
    return _build_response(error.status_code, error.code, str(error), error.headers)


async def _handle_validation_error(_: Request, error: RequestValidationError) -> Response:
    messages = []
    for item in error.errors()[:MAX_REPORTED_FIELD_COUNT]:
        request_part, *path = item["loc"]
        if not path or item["type"] == "json_invalid":
            path = [request_part]
        field_name = ".".join(str(segment) for segment in path)
        messages.append(f"{field_name}: {item['msg'].removeprefix('Value error, ')}")
    return _build_response(422, "validation", "; ".join(messages))


async def _handle_http_error(_: Request, error: HTTPException) -> Response:
    if code := CODE_BY_STATUS.get(error.status_code):
        return _build_response(error.status_code, code, error.detail, error.headers)
    # The framework's only other error is a body that it cannot parse.
    return _build_response(422, "validation", f"body: {error.detail}")


async def _handle_replay_of_deleted_row(_: Request, __: Exception) -> Response:
    return Response(status_code=204)


async def _handle_connection_error(_: Request, error: Exception) -> Response:
    logger.warning("PostgreSQL is unavailable: %s", type(error).__name__)
    return _build_response(503, "unavailable", "The database is unavailable. Retry the request.")


async def _handle_unexpected_error(_: Request, __: Exception) -> Response:
    # Starlette raises the exception again after this response, and uvicorn logs it.
    return _build_response(500, "internal", "The server failed to process the request.")


def _build_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> Response:
    body = ErrorResponse(code=code, message=message)
    return JSONResponse(body.model_dump(), status_code, headers)
