"""Streams a request body into a staged upload. No database connection is held meanwhile."""

import asyncio
from collections.abc import AsyncGenerator
from contextlib import aclosing, suppress
from uuid import UUID

from starlette.concurrency import run_in_threadpool
from starlette.requests import ClientDisconnect, Request

from spalla.body_limit import MEGABYTE, set_body_limit
from spalla.context import AppContext
from spalla.errors import DomainError, ErrorCode
from spalla.orders.models import Order
from spalla.uploads import service
from spalla.uploads.models import Upload, UploadStatus
from spalla.uploads.staging import NotWriterError

MAX_CHUNK_BYTES = 16 * MEGABYTE
WRITE_BLOCK_BYTES = MEGABYTE
IDLE_TIMEOUT_S = 60


async def receive_chunk(
    context: AppContext, order: Order, upload_id: UUID, offset: int, request: Request
) -> int:
    """Append the request's body at `offset`, and return the new offset once it is durable."""
    set_body_limit(request, MAX_CHUNK_BYTES, "chunk")
    upload = await run_in_threadpool(service.get_upload, context, order, upload_id)
    if upload.status is UploadStatus.RECEIVING:
        with suppress(NotWriterError, FileNotFoundError), service.translate_disk_full():
            await _write_body(context, upload, offset, request)
            return (await run_in_threadpool(service.sync_progress, context, upload)).offset
        # Another request or a deletion intervened, so the row may have changed too.
        upload = await run_in_threadpool(service.get_upload, context, order, upload_id)
    progress = await run_in_threadpool(service.sync_progress, context, upload)
    raise DomainError(
        ErrorCode.OFFSET_MISMATCH,
        f"The chunk at offset {offset} was not applied. The upload is at {progress.offset}.",
        headers={"Upload-Offset": str(progress.offset)},
    )


async def _write_body(context: AppContext, upload: Upload, offset: int, request: Request) -> None:
    staged = service.get_staged_upload(context, upload.id)
    async with staged.open_writer(offset) as writer, aclosing(_read_blocks(request)) as blocks:
        _check_end_offset(upload, offset + int(request.headers.get("content-length", 0)))
        async for parts in blocks:
            offset += sum(map(len, parts))
            _check_end_offset(upload, offset)
            await writer.write_block(*parts)


def _check_end_offset(upload: Upload, end_offset: int) -> None:
    if end_offset > upload.bytes_total:
        message = f"The chunk ends at {end_offset}, past bytesTotal of {upload.bytes_total}."
        raise DomainError(ErrorCode.PAYLOAD_TOO_LARGE, message)


async def _read_blocks(request: Request) -> AsyncGenerator[list[bytes], None]:
    """Group the body into blocks. A cut or idle body ends early, and what arrived is kept."""
    stream = request.stream()
    parts: list[bytes] = []
    byte_count = 0
    with suppress(ClientDisconnect, TimeoutError, StopAsyncIteration):
        while True:
            async with asyncio.timeout(IDLE_TIMEOUT_S):
                parts.append(await anext(stream))
            byte_count += len(parts[-1])
            if byte_count >= WRITE_BLOCK_BYTES:
                yield parts
                parts, byte_count = [], 0
    if byte_count:
        yield parts
