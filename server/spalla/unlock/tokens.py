"""Players' bearer tokens."""

from datetime import timedelta
from uuid import UUID

import jwt

from spalla.clock import get_current_time
from spalla.errors import DomainError, ErrorCode, create_unauthorised_error
from spalla.orders.loader import OrderLoader
from spalla.orders.models import Order
from spalla.settings import Settings

ALGORITHM = "HS256"
# The app keeps no code to renew a token with, so a token outlasts the order's retention.
TOKEN_LIFETIME = timedelta(days=5 * 365)


def issue_token(settings: Settings, order: Order) -> str:
    claims = {
        "sub": str(order.id),
        "ver": order.token_version,
        "exp": get_current_time() + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, settings.token_signing_key.get_secret_value(), ALGORITHM)


async def authorise_player(
    settings: Settings, loader: OrderLoader, token: str, order_id: str
) -> Order:
    """Return the token's order. Any other `order_id` is reported as missing, existing or not."""
    try:
        claims = jwt.decode(
            token,
            settings.token_signing_key.get_secret_value(),
            [ALGORITHM],
            options={"require": ["sub", "ver", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise create_unauthorised_error("The token is missing, invalid or expired.") from None
    order = await loader.load_order(UUID(claims["sub"]))
    if order is None or order.token_version != claims["ver"]:
        raise create_unauthorised_error("The token is revoked.")
    if str(order.id) != order_id.lower():
        raise DomainError(ErrorCode.NOT_FOUND, "The order does not exist.")
    return order
