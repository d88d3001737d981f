from collections.abc import Iterator
from pathlib import Path
from typing import Protocol

READ_CHUNK_BYTES = 1024 * 1024


class MediaStoreError(Exception):
    """The store could not complete an operation."""


class MediaNotFoundError(MediaStoreError):
    def __init__(self, key: str) -> None:
        super().__init__(f"The media store has no object with key {key!r}.")


class MediaStore(Protocol):
    """Private object storage for videos and meshes. Failures raise `MediaStoreError`."""

    def put_file(self, key: str, path: Path) -> None:
        """Store the file at `path` under `key`. Readers never see a partial object."""

    def read_chunks(self, key: str) -> Iterator[bytes]:
        """Stream an object. A missing key raises `MediaNotFoundError` before iteration."""

    def list_keys(self, prefix: str) -> list[str]:
        """Return the keys that start with `prefix`, sorted."""

    def delete_prefix(self, prefix: str) -> None:
        """Erase each object whose key starts with `prefix`, with old versions and partial data."""
