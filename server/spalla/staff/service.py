"""Staff API keys."""

import hashlib
import secrets

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from spalla.clock import get_current_time
from spalla.context import AppContext
from spalla.errors import DomainError, ErrorCode, create_unauthorised_error
from spalla.staff.models import ApiKey
from spalla.staff.schemas import ApiKeyCreation, ApiKeySummary

KEY_PREFIX = "spalla_"
KEY_BYTES = 32


def create_api_key(context: AppContext, name: str) -> str:
    """Return a new key. It cannot be read again."""
    name = ApiKeyCreation(name=name).name
    key = KEY_PREFIX + secrets.token_urlsafe(KEY_BYTES)
    statement = (
        insert(ApiKey)
        .values(name=name, key_digest=_hash_key(key), created_at=get_current_time())
        .on_conflict_do_nothing()
        .returning(ApiKey.name)
    )
    with context.begin() as session:
        if session.scalar(statement) is None:
            raise DomainError(ErrorCode.ALREADY_EXISTS, f"The API key name {name!r} is taken.")
    return key


def list_api_keys(context: AppContext) -> list[ApiKeySummary]:
    with context.begin() as session:
        api_keys = session.scalars(select(ApiKey).order_by(ApiKey.created_at))
        return [ApiKeySummary.model_validate(api_key) for api_key in api_keys]


def revoke_api_key(context: AppContext, name: str) -> ApiKeySummary:
    with context.begin() as session:
        api_key = session.get(ApiKey, name.strip())
        if api_key is None:
            raise DomainError(ErrorCode.NOT_FOUND, f"No API key is named {name!r}.")
        api_key.revoked_at = api_key.revoked_at or get_current_time()
    return ApiKeySummary.model_validate(api_key)


def authenticate_staff(context: AppContext, key: str) -> str:
    """Return the name of a valid key."""
    query = select(ApiKey.name).where(
        ApiKey.key_digest == _hash_key(key), ApiKey.revoked_at.is_(None)
    )
    with context.begin() as session:
        name = session.scalar(query)
    if name is None:
        raise create_unauthorised_error("The API key is missing, invalid or revoked.")
    return name


def _hash_key(key: str) -> str:
    """A key has 256 random bits, so it needs no salt and no slow hash."""
    return hashlib.sha256(key.encode()).hexdigest()
