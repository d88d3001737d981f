from typing import Any
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData, UploadFile

from spalla.body_limit import KILOBYTE, set_body_limit
from spalla.dependencies import Context, PlayerOrder
from spalla.errors import DomainError, ErrorCode
from spalla.meshes import publishing
from spalla.meshes.isolation import MAX_SOURCE_BYTES
from spalla.meshes.preparation.options import Axis, PreparationOptions, Units
from spalla.meshes.schemas import Model3D, Publication
from spalla.meshes.service import load_published_mesh, read_glb
from spalla.schemas import BINARY_SCHEMA

router = APIRouter(tags=["meshes"])
staff_router = APIRouter()

MULTIPART_OVERHEAD_BYTES = 16 * KILOBYTE
# Further publishes wait here, without a thread, so that memory use stays bounded.
PUBLISH_LIMITER = CapacityLimiter(2)


class GlbResponse(Response):
    media_type = "model/gltf-binary"


_GLB_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {GlbResponse.media_type: {"schema": BINARY_SCHEMA}}}
}
_PUBLISH_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {
        "file": BINARY_SCHEMA,
        "units": {"enum": list(Units)},
        "up": {"enum": list(Axis)},
        "front": {"enum": list(Axis)},
        "lowerCutMm": {"type": "number"},
    },
}


@router.get("/orders/{order_id}/model")
def get_model(order: PlayerOrder, context: Context) -> Model3D:
    mesh = load_published_mesh(context, order.id)
    return Model3D(
        mesh_id=mesh.id,
        mesh_url=router.url_path_for("download_model", order_id=order.id, mesh_id=mesh.id),
        format="glb",
        face_removed=True,
        published_at=mesh.published_at,
    )


@router.get("/orders/{order_id}/model/{mesh_id}", response_class=Response, responses=_GLB_RESPONSES)
def download_model(order: PlayerOrder, mesh_id: UUID, context: Context) -> GlbResponse:
    mesh = load_published_mesh(context, order.id, mesh_id)
    return GlbResponse(read_glb(context.media_store, mesh))


@staff_router.get("/orders/{order_id}/mesh", response_class=Response, responses=_GLB_RESPONSES)
def download_mesh(order_id: UUID, context: Context) -> GlbResponse:
    return GlbResponse(read_glb(context.media_store, load_published_mesh(context, order_id)))


@staff_router.post(
    "/orders/{order_id}/mesh",
    status_code=201,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": _PUBLISH_FORM_SCHEMA}},
        }
    },
)
async def publish_mesh(order_id: UUID, request: Request, context: Context) -> Publication:
    await to_thread.run_sync(publishing.check_publishable, context, order_id)
    set_body_limit(request, MAX_SOURCE_BYTES + MULTIPART_OVERHEAD_BYTES, "mesh")
    async with request.form(max_files=1) as form:
        upload, options = _parse_form(form)
        return await to_thread.run_sync(
            publishing.publish_mesh,
            context,
            order_id,
            upload.file,
            upload.filename or "",
            options,
            limiter=PUBLISH_LIMITER,
        )


def _parse_form(form: FormData) -> tuple[UploadFile, PreparationOptions]:
    fields = dict(form)
    upload = fields.pop("file", None)
    if not isinstance(upload, UploadFile):
        raise DomainError(
            ErrorCode.INVALID_REQUEST, "file: send the mesh as a multipart/form-data file field"
        )
    try:
        return upload, PreparationOptions.model_validate(fields)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
