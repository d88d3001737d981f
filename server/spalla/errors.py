"""The closed set of errors that the API and the CLI report."""

from collections.abc import Mapping, Sequence
from enum import StrEnum
from typing import Any


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    UNAUTHORISED = "unauthorised"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INTERNAL_ERROR = "internal_error"
    UNAVAILABLE = "unavailable"
    NOT_RECOGNISED = "not_recognised"
    ALREADY_USED = "already_used"
    LOCKED = "locked"
    ALREADY_EXISTS = "already_exists"
    INVALID_STATUS = "invalid_status"
    ORDER_CANCELLED = "order_cancelled"
    CONSENT_REQUIRED = "consent_required"
    PROCESSING_STARTED = "processing_started"
    OFFSET_MISMATCH = "offset_mismatch"
    UPLOAD_EXPIRED = "upload_expired"
    SESSION_GONE = "session_gone"
    STORAGE_FULL = "storage_full"
    MESH_REJECTED = "mesh_rejected"
    MESH_NOT_PUBLISHED = "mesh_not_published"
    MESH_DELETED = "mesh_deleted"
    MESH_REPUBLISHED = "mesh_republished"
    PLACEMENT_LOCKED = "placement_locked"
    ANCHOR_OFF_MESH = "anchor_off_mesh"


HTTP_STATUSES = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.UNAUTHORISED: 401,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.UNAVAILABLE: 503,
    ErrorCode.NOT_RECOGNISED: 404,
    ErrorCode.ALREADY_USED: 409,
    ErrorCode.LOCKED: 429,
    ErrorCode.ALREADY_EXISTS: 409,
    ErrorCode.INVALID_STATUS: 409,
    ErrorCode.ORDER_CANCELLED: 409,
    ErrorCode.CONSENT_REQUIRED: 422,
    ErrorCode.PROCESSING_STARTED: 409,
    ErrorCode.OFFSET_MISMATCH: 409,
    ErrorCode.UPLOAD_EXPIRED: 404,
    ErrorCode.SESSION_GONE: 410,
    ErrorCode.STORAGE_FULL: 507,
    ErrorCode.MESH_REJECTED: 422,
    ErrorCode.MESH_NOT_PUBLISHED: 404,
    ErrorCode.MESH_DELETED: 404,
    ErrorCode.MESH_REPUBLISHED: 409,
    ErrorCode.PLACEMENT_LOCKED: 409,
    ErrorCode.ANCHOR_OFF_MESH: 422,
}


class DomainError(Exception):
    """A refusal that the caller can act on. `message` is sent to the caller."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        headers: Mapping[str, str] | None = None,
        attempts_remaining: int | None = None,
        retry_after_s: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = dict(headers or {})
        self.attempts_remaining = attempts_remaining
        self.retry_after_s = retry_after_s


def create_unauthorised_error(message: str) -> DomainError:
    return DomainError(ErrorCode.UNAUTHORISED, message, headers={"WWW-Authenticate": "Bearer"})


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name each invalid field and its cause. The input is omitted, since it may be a secret."""
    descriptions = []
    for error in errors:
        location = ".".join(str(part) for part in error["loc"])
        cause = error["msg"].removeprefix("Value error, ")
        descriptions.append(f"{location}: {cause}" if location else cause)
    return "; ".join(descriptions)
