from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from spalla.dependencies import Context
from spalla.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health(context: Context) -> Health:
    """Reply 200 if the database answers, and 503 otherwise."""
    with context.begin() as session:
        session.execute(select(1))
    return Health(status="ok")
