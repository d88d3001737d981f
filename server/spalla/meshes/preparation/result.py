from dataclasses import dataclass


@dataclass(frozen=True)
class PreparedMesh:
    glb: bytes
    triangle_count: int
    shoulder_width_mm: int
    # Row-major 4x4 matrix from mesh space to the source file's coordinates.
    mesh_to_source: list[list[float]]
