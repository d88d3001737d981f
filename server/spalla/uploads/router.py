from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Request, Response
from fastapi.responses import StreamingResponse

from spalla.dependencies import Context, PlayerOrder, StaffName
from spalla.schemas import BINARY_SCHEMA
from spalla.uploads import chunks, downloads, service
from spalla.uploads.schemas import CreatedUpload, ScanManifest, UploadCreation, UploadState

router = APIRouter(tags=["uploads"])
staff_router = APIRouter()

UPLOAD_PATH = "/orders/{order_id}/uploads/{remote_file_id}"
_BINARY_CONTENT = {"schema": BINARY_SCHEMA}
_BYTE_COUNT_HEADER = {"schema": {"type": "integer"}}


@router.post("/orders/{order_id}/uploads")
def start_upload(context: Context, order: PlayerOrder, creation: UploadCreation) -> CreatedUpload:
    """Start one pass. A repeat returns the same id, unless that upload was rejected or expired."""
    return CreatedUpload(remote_file_id=service.start_upload(context, order.id, creation).id)


@router.put(
    UPLOAD_PATH,
    status_code=204,
    responses={204: {"headers": {"Upload-Offset": _BYTE_COUNT_HEADER}}},
    openapi_extra={"requestBody": {"content": {"application/octet-stream": _BINARY_CONTENT}}},
)
async def append_chunk(
    context: Context,
    order: PlayerOrder,
    remote_file_id: UUID,
    offset: Annotated[int, Header(alias="Upload-Offset", ge=0)],
    request: Request,
) -> Response:
    """Append up to 16 MB. A 409 `offset_mismatch` carries the right `Upload-Offset` header."""
    new_offset = await chunks.receive_chunk(context, order, remote_file_id, offset, request)
    return Response(status_code=204, headers={"Upload-Offset": str(new_offset)})


@router.head(
    UPLOAD_PATH,
    response_class=Response,
    responses={
        200: {"headers": {"Upload-Offset": _BYTE_COUNT_HEADER, "Upload-Length": _BYTE_COUNT_HEADER}}
    },
)
def get_upload_offset(context: Context, order: PlayerOrder, remote_file_id: UUID) -> Response:
    upload = service.get_upload(context, order, remote_file_id)
    offset = service.sync_progress(context, upload).offset
    return Response(
        headers={"Upload-Offset": str(offset), "Upload-Length": str(upload.bytes_total)}
    )


@router.get(UPLOAD_PATH)
def get_upload_state(context: Context, order: PlayerOrder, remote_file_id: UUID) -> UploadState:
    upload = service.get_upload(context, order, remote_file_id)
    status = service.sync_progress(context, upload).status
    return UploadState(status=status, rejection_reason=upload.rejection_reason)


@staff_router.get("/orders/{order_id}/scan")
def get_scan_manifest(context: Context, order_id: UUID) -> ScanManifest:
    return downloads.read_manifest(context, order_id)


@staff_router.get(
    "/orders/{order_id}/scan/videos/{video_id}",
    response_class=Response,
    responses={200: {"content": {"video/mp4": _BINARY_CONTENT}}},
)
def download_video(
    context: Context, staff_name: StaffName, order_id: UUID, video_id: UUID
) -> StreamingResponse:
    """Download one pass. The copy is recorded with the API key's name."""
    upload, content = downloads.open_video(context, order_id, video_id, staff_name)
    headers = {
        "Content-Length": str(upload.stored_size_bytes),
        "Content-Disposition": f'attachment; filename="{upload.file_name}"',
    }
    return StreamingResponse(content, media_type="video/mp4", headers=headers)
