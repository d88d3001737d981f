"""FastAPI dependencies. None of them holds a database connection once it has returned."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from spalla.context import AppContext
from spalla.orders.models import Order
from spalla.staff.service import authenticate_staff
from spalla.unlock.tokens import authorise_player

_player_bearer = HTTPBearer(scheme_name="PlayerToken", auto_error=False)
_staff_bearer = HTTPBearer(scheme_name="StaffApiKey", auto_error=False)


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def authorise_connection(connection: HTTPConnection, token: str, order_id: str) -> Order:
    state = connection.app.state
    return await authorise_player(state.context.settings, state.order_loader, token, order_id)


async def get_player_order(
    order_id: str,
    connection: HTTPConnection,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(_player_bearer)],
) -> Order:
    return await authorise_connection(connection, bearer.credentials if bearer else "", order_id)


def get_staff_name(
    context: Context,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(_staff_bearer)],
) -> str:
    return authenticate_staff(context, bearer.credentials if bearer else "")


PlayerOrder = Annotated[Order, Depends(get_player_order)]
StaffName = Annotated[str, Depends(get_staff_name)]
