"""What an order stores about its code and its device. Neither is stored in clear."""

import hmac
from typing import Literal

from passlib.hash import pbkdf2_sha256

from spalla.orders.models import Order
from spalla.settings import Settings
from spalla.unlock.codes import generate_code


def compute_digest(
    settings: Settings, purpose: Literal["code", "device", "attempt"], value: str
) -> str:
    """Return a keyed digest of `value`, which can be indexed but not reversed without the key."""
    key = settings.code_lookup_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()


def store_code(settings: Settings, order: Order, code: str) -> None:
    order.code_digest = compute_digest(settings, "code", code)
    order.code_hash = pbkdf2_sha256.hash(code)


def verify_code(order: Order, code: str) -> bool:
    return pbkdf2_sha256.verify(code, order.code_hash)


def replace_code(settings: Settings, order: Order) -> str:
    """Give the order a new code, and revoke all access that the previous one gave."""
    code = generate_code()
    store_code(settings, order, code)
    unbind_device(order)
    return code


def unbind_device(order: Order) -> None:
    """Free the code for any device, and revoke the tokens issued so far."""
    order.device_digest = None
    order.token_version += 1
