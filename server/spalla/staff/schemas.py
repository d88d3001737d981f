from datetime import datetime
from typing import Annotated

from pydantic import Field

from spalla.schemas import Schema, Text


class ApiKeyCreation(Schema):
    name: Annotated[Text, Field(max_length=64)]


class ApiKeySummary(Schema):
    name: str
    created_at: datetime
    revoked_at: datetime | None
