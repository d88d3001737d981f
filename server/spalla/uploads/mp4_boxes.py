"""Checks on the top-level boxes of an MP4 or MOV file, which FFmpeg reads leniently."""

from pathlib import Path

ESSENTIAL_BOX_TYPES = (b"moov", b"moof", b"mdat")
HEADER_BYTES = 8
# A box whose size field has this value is followed by a 64-bit size.
LARGE_SIZE_MARKER = 1
MAX_BOX_COUNT = 100_000


def has_mp4_signature(path: Path) -> bool:
    with path.open("rb") as file:
        return file.read(HEADER_BYTES)[4:] == b"ftyp"


def is_truncated(path: Path) -> bool:
    """Return whether a box of media or index data extends past the end of the file."""
    remaining_bytes = path.stat().st_size
    with path.open("rb") as file:
        for _ in range(MAX_BOX_COUNT):
            start = file.tell()
            box_bytes, box_type = int.from_bytes(file.read(4)), file.read(4)
            if box_bytes == LARGE_SIZE_MARKER:
                box_bytes = int.from_bytes(file.read(8))
            if box_bytes > remaining_bytes:
                return box_type in ESSENTIAL_BOX_TYPES
            if box_bytes < HEADER_BYTES:
                break
            remaining_bytes -= box_bytes
            file.seek(start + box_bytes)
    return False
