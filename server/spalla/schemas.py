import unicodedata
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

from spalla.errors import ErrorCode

BINARY_SCHEMA = {"type": "string", "format": "binary"}

_CONTROL_CATEGORIES = {"Cc", "Zl", "Zp"}


def _reject_control_characters(text: str) -> str:
    if any(unicodedata.category(character) in _CONTROL_CATEGORIES for character in text):
        raise ValueError("must be one line without control characters")
    return text


Text = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1),
    AfterValidator(_reject_control_characters),
]


class Schema(BaseModel):
    """Base of all request and response bodies: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )

    @field_validator("*")
    @classmethod
    def reject_nul_characters(cls, value: object) -> object:
        """PostgreSQL cannot store NUL in text."""
        if isinstance(value, str) and "\0" in value:
            raise ValueError("must not contain NUL characters")
        return value


class ErrorResponse(Schema):
    error: ErrorCode
    message: str
    attempts_remaining: int | SkipJsonSchema[None] = Field(
        default=None, description="Failed unlock attempts left before the lockout."
    )
    retry_after_s: int | SkipJsonSchema[None] = Field(
        default=None, description="Seconds until the lockout ends."
    )
