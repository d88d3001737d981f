from fastapi import APIRouter, Depends, FastAPI

from spalla import health
from spalla.body_limit import BodyLimitMiddleware
from spalla.context import AppContext
from spalla.dependencies import get_staff_name
from spalla.error_handlers import add_error_handlers
from spalla.events import router as events
from spalla.meshes import router as meshes
from spalla.orders import router as orders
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
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(SecurityHeadersMiddleware)
    return app


def create_routed_app() -> FastAPI:
    """Create an app with routes and no resources, which is enough to describe the API."""
    app = FastAPI(
        title="Spalla API",
        version="1.0.0",
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused."},
            "5XX": {"model": ErrorResponse, "description": "The server failed."},
        },
    )
    staff_router = APIRouter(
        prefix="/staff", tags=["staff"], dependencies=[Depends(get_staff_name)]
    )
    app.include_router(health.router)
    app.include_router(events.router)
    app.include_router(sheet.router)
    for feature in (unlock, orders, uploads, meshes, placement, retention):
        app.include_router(feature.router)
        staff_router.include_router(feature.staff_router)
    app.include_router(staff_router)
    return app
