from typing import Annotated

from pydantic import AfterValidator, Field

from spalla.orders.schemas import Order
from spalla.schemas import Schema
from spalla.unlock.codes import normalise_code


class UnlockRequest(Schema):
    code: Annotated[str, Field(max_length=256, repr=False), AfterValidator(normalise_code)]
    device_id: str = Field(min_length=1, max_length=256)
    attempt_id: str | None = Field(
        default=None,
        min_length=1,
        max_length=256,
        description="A retry with the same id and the same code counts as one attempt.",
    )


class UnlockResponse(Schema):
    token: str = Field(repr=False)
    order: Order
