"""Triangle operations on the mesh in mesh space."""

import fast_simplification
import numpy as np
import trimesh
from scipy.spatial import ConvexHull

from spalla.meshes.preparation.neck_cut import NeckCut
from spalla.meshes.preparation.refusal import MeshRefusedError, RefusalCause
from spalla.meshes.preparation.surface import (
    FloatArray,
    IndexArray,
    X,
    Z,
    build_voxel_graph,
    label_components,
    sample_points,
)

WELD_DECIMAL_DIGITS = 2
PLANE_TOLERANCE_MM = 0.02
ROUGH_MARGIN_MM = 10.0
MAX_RIM_DENT_MM = 6.0
CONTACT_VOXEL_SIZE_MM = 3.0
MIN_PART_AREA_RATIO = 0.01


def select_faces(mesh: trimesh.Trimesh, face_mask: np.ndarray) -> trimesh.Trimesh:
    """Return the selected faces with coincident vertices welded, which closes texture seams."""
    if not face_mask.any():
        raise MeshRefusedError(RefusalCause.CUT_TOO_LOW, "Nothing remains below the neck cut.")
    selection = trimesh.Trimesh(mesh.vertices, mesh.faces[face_mask], process=False)
    selection.merge_vertices(digits_vertex=WELD_DECIMAL_DIGITS)
    first, second, third = selection.faces.T
    selection.update_faces((first != second) & (second != third) & (third != first))
    selection.remove_unreferenced_vertices()
    return selection


def crop_to_box_roughly(mesh: trimesh.Trimesh, box: FloatArray) -> trimesh.Trimesh:
    """Drop the faces that are well outside `box`, without splitting any."""
    low, high = box[0] - ROUGH_MARGIN_MM, box[1] + ROUGH_MARGIN_MM
    is_beyond_side = np.hstack([mesh.vertices < low, mesh.vertices > high])
    is_face_beyond_side = np.asarray(is_beyond_side[mesh.faces].all(axis=1))
    return select_faces(mesh, ~np.asarray(is_face_beyond_side.any(axis=1)))


def crop_to_cut_roughly(mesh: trimesh.Trimesh, cut: NeckCut) -> trimesh.Trimesh:
    """Drop the faces that are well above `cut`, without splitting any."""
    distances = cut.measure_distances(mesh.vertices)
    return select_faces(mesh, distances[mesh.faces].min(axis=1) < ROUGH_MARGIN_MM)


def crop_exactly(mesh: trimesh.Trimesh, cut: NeckCut, box: FloatArray) -> trimesh.Trimesh:
    """Return the part of the mesh that is inside `box` and below `cut`."""
    planes = [(cut.origin, -cut.normal)]
    planes += [(box[0], axis) for axis in np.eye(3)] + [(box[1], -axis) for axis in np.eye(3)]
    vertices, faces = mesh.vertices, mesh.faces
    for origin, normal in planes:
        vertices, faces, _ = trimesh.intersections.slice_faces_plane(
            vertices, faces, plane_normal=normal, plane_origin=origin
        )
    return select_faces(trimesh.Trimesh(vertices, faces, process=False), np.ones(len(faces), bool))


def keep_body(mesh: trimesh.Trimesh, width_mm: float) -> trimesh.Trimesh:
    """Keep the parts that touch one another around the neck's base, and no small fragment."""
    face_parts = label_components(len(mesh.vertices), mesh.edges)[mesh.faces[:, 0]]
    points, face_indices = sample_points(mesh)
    voxels, voxel_indices, pairs = build_voxel_graph(points, CONTACT_VOXEL_SIZE_MM)
    point_clusters = label_components(len(voxels), pairs)[voxel_indices]
    is_near_neck = np.linalg.norm(points, axis=1) < 0.45 * width_mm
    body_cluster = np.bincount(point_clusters, weights=is_near_neck).argmax()

    body_parts = np.unique(face_parts[face_indices[point_clusters == body_cluster]])
    areas = np.bincount(face_parts, weights=mesh.area_faces)[body_parts]
    kept_parts = body_parts[areas >= MIN_PART_AREA_RATIO * areas.max()]
    return select_faces(mesh, np.isin(face_parts, kept_parts))


def decimate_mesh(mesh: trimesh.Trimesh, triangle_count: int) -> trimesh.Trimesh:
    if len(mesh.faces) <= triangle_count:
        return mesh
    vertices, faces = fast_simplification.simplify(
        mesh.vertices, mesh.faces, target_count=triangle_count
    )
    return trimesh.Trimesh(vertices, faces, process=False)


def orient_outward(mesh: trimesh.Trimesh) -> trimesh.Trimesh:
    """Reverse the winding if the faces point toward the body's vertical axis."""
    outward = mesh.triangles_center * [1, 0, 1]
    if np.einsum("ij,ij,i->", mesh.face_normals, outward, mesh.area_faces) >= 0:
        return mesh
    return trimesh.Trimesh(mesh.vertices, mesh.faces[:, ::-1], process=False)


def find_rim(mesh: trimesh.Trimesh, cut: NeckCut) -> FloatArray:
    """Return the vertices of the open edges that lie in the plane of the cut."""
    open_edges = mesh.edges[trimesh.grouping.group_rows(mesh.edges_sorted, require_count=1)]
    boundary = mesh.vertices[np.unique(open_edges)]
    return np.asarray(boundary[cut.measure_distances(boundary) > -PLANE_TOLERANCE_MM])


def build_cap(rim: FloatArray) -> tuple[FloatArray, IndexArray]:
    """Return a flat fan around its last vertex. It also closes the arc of a front-only scan."""
    # Hair or a collar can give several loops; the fan covers the outermost.
    edges = ConvexHull(rim[:, [X, Z]], qhull_options="QJ").equations
    rim = rim[(rim[:, [X, Z]] @ edges[:, :2].T + edges[:, 2]).max(axis=1) > -MAX_RIM_DENT_MM]
    center = rim.mean(axis=0)
    offsets = rim - center
    ordered_rim = rim[np.argsort(np.arctan2(offsets[:, X], offsets[:, Z]))]
    indices = np.arange(len(rim))
    faces = np.column_stack([np.full(len(rim), len(rim)), indices, np.roll(indices, -1)])
    return np.vstack([ordered_rim, center]), faces
