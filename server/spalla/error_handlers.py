"""Maps every exception to an `ErrorResponse`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from spalla.errors import HTTP_STATUSES, DomainError, ErrorCode, describe_validation_errors
from spalla.media.store import MediaStoreError
from spalla.schemas import ErrorResponse

logger = logging.getLogger(__name__)

_FRAMEWORK_ERROR_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def _create_response(error: DomainError) -> JSONResponse:
    body = ErrorResponse(
        error=error.code,
        message=error.message,
        attempts_remaining=error.attempts_remaining,
        retry_after_s=error.retry_after_s,
    )
    return JSONResponse(
        body.model_dump(mode="json", exclude_none=True), HTTP_STATUSES[error.code], error.headers
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        return _create_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI leaves the body as bytes unless its Content-Type is JSON.
        if isinstance(error.body, bytes):
            message = "The body must be JSON, sent with the header Content-Type: application/json."
        else:
            message = describe_validation_errors(error.errors())
        return _create_response(DomainError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = _FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return _create_response(DomainError(code, error.detail, headers=error.headers))

    @app.exception_handler(MediaStoreError)
    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("The database or the media store failed", exc_info=error)
        message = "The service is temporarily unavailable. Retry later."
        return _create_response(DomainError(ErrorCode.UNAVAILABLE, message))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # Starlette re-raises the exception afterwards, and uvicorn logs it.
        return _create_response(DomainError(ErrorCode.INTERNAL_ERROR, "Internal server error."))
