"""Brings a source file into the form that trimesh parses, or refuses it with the cause."""

import codecs
import json
import re
import struct

from spalla.meshes.preparation.refusal import MeshRefusedError, RefusalCause

GLB_COMPRESSIONS = {
    "KHR_draco_mesh_compression": "Draco",
    "EXT_meshopt_compression": "meshopt",
    "KHR_meshopt_compression": "meshopt",
}
# Magic, version, file length, and the length and type of the JSON chunk.
GLB_HEADER = struct.Struct("<4sIII4s")
PLY_HEADER_END = re.compile(rb"[\r\n]end_header[ \t]*(?:\r\n?|\n)")
PLY_DECLARATION = re.compile(
    rb"ply|format \w+ \S+|element \S+ \d{1,12}|property (list \w+ )?\w+ [^\x00-\x20]+"
)
MAX_QUOTED_LENGTH = 80


def normalize_content(content: bytes, file_type: str) -> bytes:
    if not content:
        raise build_unreadable_refusal(file_type, "it is empty")
    if file_type == "glb":
        _check_glb_uncompressed(content)
        return content
    content = content.removeprefix(codecs.BOM_UTF8)
    return _reduce_obj(content) if file_type == "obj" else _reduce_ply(content)


def build_unreadable_refusal(
    file_type: str, cause: str, remedy: str = "Export it again."
) -> MeshRefusedError:
    return MeshRefusedError(
        RefusalCause.UNREADABLE_FILE,
        f"The file is not a readable {file_type.upper()} file: {cause}. {remedy}",
    )


def _check_glb_uncompressed(content: bytes) -> None:
    try:
        json_length = GLB_HEADER.unpack_from(content)[3]
        document = json.loads(content[GLB_HEADER.size : GLB_HEADER.size + json_length])
        required_extensions = set(document.get("extensionsRequired", []))
    except (struct.error, ValueError, AttributeError, TypeError, RecursionError) as error:
        raise build_unreadable_refusal(
            "glb", "it has no complete binary glTF header", "Export it again as binary glTF."
        ) from error
    for extension, compression in GLB_COMPRESSIONS.items():
        if extension in required_extensions:
            raise build_unreadable_refusal(
                "glb", f"it uses {compression} compression", "Export it again without compression."
            )


def _reduce_obj(content: bytes) -> bytes:
    """Keep only the positions and faces, in the spacing that trimesh's parser assumes.

    It skips an indented vertex line, which shifts every later index, and spends most of its
    time on texture coordinates.
    """
    statements = re.findall(rb"(?:^|[\r\n])[ \t]*([vf][ \t][^\r\n#]*)", content)
    if not statements:
        raise build_unreadable_refusal(
            "obj", "it has no vertex or face lines", "Export it again as OBJ, in ASCII or UTF-8."
        )
    reduced = re.sub(rb"/\S*", b"", b"\n".join(statements).replace(b"\t", b" "))
    _check_decimal_separator(reduced, "obj")
    return reduced


def _reduce_ply(content: bytes) -> bytes:
    """Drop comments and blank lines: trimesh reads only UTF-8, and counts a blank line as a row."""
    header_end = PLY_HEADER_END.search(content)
    if header_end is None:
        raise build_unreadable_refusal(
            "ply", "it has no end_header line", "Export it again as PLY, in binary or ASCII."
        )
    declarations = _parse_ply_header(content[: header_end.start()])
    body = content[header_end.end() :]
    if any(declaration.startswith(b"format ascii") for declaration in declarations):
        _check_decimal_separator(body, "ply")
        rows = [row for row in body.splitlines() if row.strip()]
        _check_ply_row_count(declarations, len(rows))
        body = b"\n".join(rows)
    return b"\n".join([*declarations, b"end_header", body])


def _parse_ply_header(header: bytes) -> list[bytes]:
    declarations = []
    for line_number, line in enumerate(header.splitlines(), start=1):
        declaration = b" ".join(line.split())
        if not declaration or declaration.startswith((b"comment", b"obj_info")):
            continue
        if not PLY_DECLARATION.fullmatch(declaration):
            text = line[:MAX_QUOTED_LENGTH].decode(errors="replace")
            raise build_unreadable_refusal(
                "ply",
                f"line {line_number}, {text!r}, is not a valid header line",
                "Correct that line, or export the file again.",
            )
        declarations.append(declaration)
    return declarations


def _check_ply_row_count(declarations: list[bytes], row_count: int) -> None:
    """trimesh reads a truncated ASCII file as a mesh with fewer faces."""
    elements = [line for line in declarations if line.startswith(b"element")]
    expected_count = sum(int(element.split()[-1]) for element in elements)
    if row_count < expected_count:
        raise build_unreadable_refusal(
            "ply", f"it is truncated, with {row_count:,} of the {expected_count:,} declared rows"
        )


def _check_decimal_separator(numbers: bytes, file_type: str) -> None:
    if b"," in numbers:
        raise build_unreadable_refusal(
            file_type,
            "its numbers contain commas",
            "Export it again with a point as the decimal separator.",
        )
