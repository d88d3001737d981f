import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

from spalla.media.store import READ_CHUNK_BYTES, MediaNotFoundError, MediaStoreError

_PARTIAL_SUFFIX = ".partial"


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise MediaStoreError(f"The media directory failed: {error}") from error


def _stream_file(file: BinaryIO) -> Iterator[bytes]:
    with _translate_errors(), file:
        while chunk := file.read(READ_CHUNK_BYTES):
            yield chunk


class DirectoryMediaStore:
    """Stores each object as a file whose relative path is its key."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def put_file(self, key: str, path: Path) -> None:
        partial_path = self.directory / f"{key}.{uuid4().hex}{_PARTIAL_SUFFIX}"
        with _translate_errors():
            partial_path.parent.mkdir(parents=True, exist_ok=True)
            shutil.copyfile(path, partial_path)
            partial_path.replace(self.directory / key)

    def read_chunks(self, key: str) -> Iterator[bytes]:
        with _translate_errors():
            try:
                return _stream_file((self.directory / key).open("rb"))
            except FileNotFoundError as error:
                raise MediaNotFoundError(key) from error

    def list_keys(self, prefix: str) -> list[str]:
        return [name for name in self._list_files(prefix) if not name.endswith(_PARTIAL_SUFFIX)]

    def delete_prefix(self, prefix: str) -> None:
        with _translate_errors():
            for name in self._list_files(prefix):
                (self.directory / name).unlink(missing_ok=True)

    def _list_files(self, prefix: str) -> list[str]:
        paths = (self.directory / prefix.rpartition("/")[0]).rglob("*")
        names = (path.relative_to(self.directory).as_posix() for path in paths if path.is_file())
        return sorted(name for name in names if name.startswith(prefix))
