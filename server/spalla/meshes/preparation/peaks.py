"""Splits a scene into peaks: a head, the top of a book, a cropped neck.

Each horizontal layer of voxels falls into contours. A peak is a contour with none above it,
and owns what can be reached from it without ever going up. So a book that touches the
shoulder leaves the outline of the head and neck above that height undisturbed.
"""

from dataclasses import dataclass

import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import breadth_first_order

from spalla.meshes.preparation.surface import FloatArray, Y, build_voxel_graph, label_components

VOXEL_SIZE_MM = 8.0
MIN_PROMINENCE_MM = 24.0
MIN_CLUSTER_VOXEL_COUNT = 200


@dataclass(frozen=True)
class Peak:
    points: FloatArray
    # Distance from the top down to where it joins a higher peak, or else to its lowest point.
    prominence_mm: float


def find_peaks(points: FloatArray) -> list[Peak]:
    """Return the prominent peaks of a point cloud, highest first."""
    voxels, voxel_indices, pairs = build_voxel_graph(points, VOXEL_SIZE_MM)
    is_level = voxels[pairs[:, 0], Y] == voxels[pairs[:, 1], Y]
    voxel_contours = label_components(len(voxels), pairs[is_level])
    contour_count = voxel_contours.max() + 1
    layers = np.zeros(contour_count, dtype=np.intp)
    layers[voxel_contours] = voxels[:, Y]

    links = voxel_contours[pairs[~is_level]]
    lower, upper = np.take_along_axis(links, np.argsort(layers[links], axis=1), axis=1).T
    descents = coo_array(
        (np.ones(len(links)), (upper, lower)), shape=(contour_count, contour_count)
    ).tocsr()

    point_contours = voxel_contours[voxel_indices]
    voxel_clusters = label_components(len(voxels), pairs)
    is_substantial = np.bincount(voxel_clusters)[voxel_clusters] >= MIN_CLUSTER_VOXEL_COUNT
    tops = np.setdiff1d(voxel_contours[is_substantial], lower)
    is_claimed = np.zeros(contour_count, dtype=bool)
    peaks = []
    for top in tops[np.argsort(-layers[tops], kind="stable")]:
        reached = breadth_first_order(descents, top, return_predecessors=False)
        base_layer = layers[reached[is_claimed[reached]]].max(initial=layers[reached].min())
        is_claimed[reached] = True
        prominence_mm = float(layers[top] - base_layer) * VOXEL_SIZE_MM
        if prominence_mm >= MIN_PROMINENCE_MM:
            peaks.append(Peak(points[np.isin(point_contours, reached)], prominence_mm))
    return peaks
