"""Point samples of a surface.

The body is analysed as evenly spread points, so that the result does not depend on the
source's triangle density, seams or division into parts.
"""

import numpy as np
import trimesh
from numpy.typing import NDArray
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components
from scipy.spatial import KDTree

FloatArray = NDArray[np.float64]
IndexArray = NDArray[np.intp]

X, Y, Z = 0, 1, 2
ROW_HEIGHT_MM = 4.0

AREA_PER_POINT_MM2 = 3.0
MIN_POINT_COUNT = 20_000
MAX_POINT_COUNT = 1_500_000


def sample_points(mesh: trimesh.Trimesh) -> tuple[FloatArray, IndexArray]:
    """Return reproducible points on a mesh in millimetres, and the face index of each."""
    point_count = np.clip(mesh.area / AREA_PER_POINT_MM2, MIN_POINT_COUNT, MAX_POINT_COUNT)
    points, face_indices = trimesh.sample.sample_surface(mesh, int(point_count), seed=0)[:2]
    return np.asarray(points), np.asarray(face_indices)


def build_voxel_graph(
    points: FloatArray, voxel_size_mm: float
) -> tuple[IndexArray, IndexArray, IndexArray]:
    """Return the occupied voxels, each point's voxel index, and the pairs of adjacent voxels."""
    cells = ((points - points.min(axis=0)) // voxel_size_mm).astype(np.intp)
    keys = np.ravel_multi_index(tuple(cells.T), tuple(cells.max(axis=0) + 1))
    _, first_indices, voxel_indices = np.unique(keys, return_index=True, return_inverse=True)
    voxels = cells[first_indices]
    return voxels, voxel_indices, KDTree(voxels).query_pairs(1, p=np.inf, output_type="ndarray")


def label_components(node_count: int, edges: IndexArray) -> IndexArray:
    """Return the connected component of each node of an undirected graph."""
    graph = coo_array((np.ones(len(edges), dtype=bool), edges.T), shape=(node_count, node_count))
    return np.asarray(connected_components(graph, directed=False)[1], dtype=np.intp)


def get_midrange(values: FloatArray) -> float:
    return float(values.min() + values.max()) / 2


def measure_profile(heights: FloatArray, values: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return each occupied row's height and largest value, from the top row down."""
    top = heights.max()
    row_indices = ((top - heights) // ROW_HEIGHT_MM).astype(np.intp)
    maxima = np.full(row_indices.max() + 1, -np.inf)
    np.maximum.at(maxima, row_indices, values)
    occupied_rows = np.flatnonzero(np.isfinite(maxima))
    return top - (occupied_rows + 0.5) * ROW_HEIGHT_MM, maxima[occupied_rows]
