"""An upload's files in the staging directory, which all API and worker processes share.

The size of the data file is the upload offset. A writer stores a random fencing token in the
lock file and checks it, under `flock`, before each write. It holds no lock while it waits for
the network, so a new request in any process displaces a stalled one at once.
"""

import asyncio
import fcntl
import os
import secrets
import shutil
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

import aiofiles.os

FENCING_TOKEN_BYTES = 16
LOCK_POLL_INTERVAL_S = 0.005
MAX_WRITE_PARTS = os.sysconf("SC_IOV_MAX")

write_parts = aiofiles.os.wrap(os.writev)


class NotWriterError(Exception):
    """The request's offset is stale, or a newer request has displaced it."""


class VerificationRunningError(Exception):
    """Another worker holds the upload's verification lock."""


def get_uploads_directory(staging_directory: Path) -> Path:
    return staging_directory / "uploads"


def _sync_path(path: Path) -> int:
    """Flush `path` to disk and return a size up to which its content is durable."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        size = os.fstat(descriptor).st_size
        os.fsync(descriptor)
        return size
    finally:
        os.close(descriptor)


class ChunkWriter:
    """Appends to the data file for as long as its fencing token is the current one."""

    def __init__(self, data_descriptor: int, lock_descriptor: int) -> None:
        self._data_descriptor = data_descriptor
        self._lock_descriptor = lock_descriptor
        self._fencing_token = secrets.token_bytes(FENCING_TOKEN_BYTES)

    async def claim_file(self, offset: int) -> None:
        async with self._hold_lock():
            if os.fstat(self._data_descriptor).st_size != offset:
                raise NotWriterError
            os.pwrite(self._lock_descriptor, self._fencing_token, 0)

    async def write_block(self, *parts: bytes) -> None:
        """Append `parts` in order. They are joined, which copies them, only after a short write."""
        async with self._hold_lock():
            if os.fstat(self._data_descriptor).st_nlink == 0:
                raise FileNotFoundError("The staged upload was removed during the request.")
            if os.pread(self._lock_descriptor, FENCING_TOKEN_BYTES, 0) != self._fencing_token:
                raise NotWriterError
            while True:
                byte_count = await write_parts(self._data_descriptor, parts[:MAX_WRITE_PARTS])
                if byte_count == sum(map(len, parts)):
                    return
                parts = (b"".join(parts)[byte_count:],)

    @asynccontextmanager
    async def _hold_lock(self) -> AsyncIterator[None]:
        # Polled: blocked waiters could fill the thread pool that the holder needs for its write.
        while True:
            try:
                fcntl.flock(self._lock_descriptor, fcntl.LOCK_EX | fcntl.LOCK_NB)
                break
            except BlockingIOError:
                await asyncio.sleep(LOCK_POLL_INTERVAL_S)
        try:
            yield
        finally:
            fcntl.flock(self._lock_descriptor, fcntl.LOCK_UN)


@dataclass(frozen=True)
class StagedUpload:
    """Only `create_files` creates the directory, so nothing can write to a removed upload."""

    staging_directory: Path
    upload_id: UUID

    @property
    def directory(self) -> Path:
        return get_uploads_directory(self.staging_directory) / str(self.upload_id)

    @property
    def data_path(self) -> Path:
        return self.directory / "data"

    @property
    def lock_path(self) -> Path:
        return self.directory / "lock"

    @property
    def stripped_path(self) -> Path:
        return self.directory / "stripped.mp4"

    def create_files(self) -> None:
        self.directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self.data_path.touch()
        self.lock_path.touch()
        _sync_path(self.directory)
        _sync_path(self.directory.parent)

    def remove_files(self) -> None:
        while self.directory.exists():
            # Another process may be removing the same files.
            with suppress(FileNotFoundError):
                shutil.rmtree(self.directory)

    def sync_offset(self) -> int:
        """Return the number of bytes received, once all of them are durable."""
        return _sync_path(self.data_path)

    @contextmanager
    def hold_verification_lock(self) -> Iterator[None]:
        """Exclude other workers and the purge. The lock ends with its process."""
        with self.data_path.open("r+b") as data_file:
            try:
                fcntl.flock(data_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
            except BlockingIOError:
                raise VerificationRunningError from None
            yield

    def is_under_verification(self) -> bool:
        try:
            with suppress(FileNotFoundError), self.hold_verification_lock():
                pass
        except VerificationRunningError:
            return True
        return False

    @asynccontextmanager
    async def open_writer(self, offset: int) -> AsyncIterator[ChunkWriter]:
        """Become the upload's only writer, or raise `NotWriterError` if `offset` is stale."""
        # Opening and closing cost less than handing them to a thread; only writes are handed over.
        with (
            self.lock_path.open("r+b", buffering=0) as lock_file,
            open(self.data_path, "ab", buffering=0, opener=_open_existing_file) as data_file,
        ):
            writer = ChunkWriter(data_file.fileno(), lock_file.fileno())
            await writer.claim_file(offset)
            yield writer


def _open_existing_file(path: str, flags: int) -> int:
    return os.open(path, flags & ~os.O_CREAT)
