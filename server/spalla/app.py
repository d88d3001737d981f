from fastapi import APIRouter, Depends, FastAPI

from spalla import health
from spalla.body_limit import BodyLimitMiddleware
from spalla.context import AppContext
from spalla.dependencies import get_staff_name
from spalla.error_handlers import add_error_handlers
from spalla.events import router as events
from spalla.meshes import router as meshes
from spalla.orders import router as orders
from spalla.orders.loader import OrderLoader
from spalla.placement import router as placement
from spalla.retention import router as retention
from spalla.schemas import ErrorResponse
from spalla.security_headers import SecurityHeadersMiddleware
from spalla.sheet import router as sheet
from spalla.unlock import router as unlock
from spalla.uploads import router as uploads


def create_app(context: AppContext) -> FastAPI:
    app = create_routed_app()
    app.state.context = context
    app.state.order_loader = OrderLoader(context)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(SecurityHeadersMiddleware)
    return app


def create_routed_app() -> FastAPI:
    """Create an app with routes and no resources, which is enough to describe the API."""
    app = FastAPI(
        title="Spalla API",
        version="1.1.0",
        openapi_url=None,
        # Telemetry would expose request bodies, which hold unlock codes, to an exporter.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server failed."},
        },
    )
    staff_router = APIRouter(
        prefix="/staff", tags=["staff"], dependencies=[Depends(get_staff_name)]
    )
    # Routes are matched in order, so the busiest come first.
    for feature in (orders, uploads, unlock, meshes, placement, retention):
        app.include_router(feature.router)
        staff_router.include_router(feature.staff_router)
    for router in (events.router, sheet.router, health.router, staff_router):
        app.include_router(router)
    return app
