import hashlib
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer

from spalla.cli import OrderArgument, get_context, get_operator_name, print_json, resolve_order_id
from spalla.errors import DomainError, ErrorCode
from spalla.uploads import downloads
from spalla.uploads.schemas import ScanVideo

commands = typer.Typer()

MANIFEST_FILE_NAME = "manifest.json"


@commands.command()
def show_scan(cli_context: typer.Context, order: OrderArgument) -> None:
    """Show the stored scan's manifest, without downloading its videos."""
    context = get_context(cli_context)
    print_json(downloads.read_manifest(context, resolve_order_id(context, order)))


@commands.command()
def download_scan(
    cli_context: typer.Context,
    order: OrderArgument,
    output_directory: Annotated[Path, typer.Argument(help="Created if it does not exist.")],
) -> None:
    """Download both videos and the manifest. The copies are recorded for later erasure."""
    context = get_context(cli_context)
    manifest = downloads.read_manifest(context, resolve_order_id(context, order))
    directory = output_directory.expanduser().resolve()
    paths = [directory / video.file_name for video in manifest.videos]
    manifest_path = directory / MANIFEST_FILE_NAME
    for path in [*paths, manifest_path]:
        if path.exists():
            raise DomainError(ErrorCode.ALREADY_EXISTS, f"{path} exists. Use another directory.")
    try:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        with _remove_on_failure([*paths, manifest_path]):
            for video, path in zip(manifest.videos, paths, strict=True):
                path.touch(mode=0o600)
                _, chunks = downloads.open_video(
                    context, manifest.order_id, video.id, get_operator_name()
                )
                _write_video(video, chunks, path)
            manifest_path.write_text(manifest.model_dump_json(indent=2) + "\n", encoding="utf-8")
    except OSError as error:
        message = f"Cannot write to {directory}: {error.strerror}."
        raise DomainError(ErrorCode.INVALID_REQUEST, message) from error
    typer.echo(directory)


@contextmanager
def _remove_on_failure(paths: list[Path]) -> Iterator[None]:
    """Leave no partial scan that could be taken for a complete one."""
    try:
        yield
    except BaseException:
        for path in paths:
            path.unlink(missing_ok=True)
        raise


def _write_video(video: ScanVideo, chunks: Iterator[bytes], path: Path) -> None:
    digest = hashlib.sha256()
    with (
        path.open("wb") as file,
        typer.progressbar(length=video.size_bytes, label=video.file_name, file=sys.stderr) as bar,
    ):
        for chunk in chunks:
            file.write(chunk)
            digest.update(chunk)
            bar.update(len(chunk))
    if digest.hexdigest() != video.sha256:
        message = f"The checksum of {video.file_name} differs from the manifest. Retry."
        raise DomainError(ErrorCode.UNAVAILABLE, message)
