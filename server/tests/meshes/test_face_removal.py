import numpy as np
import pytest
from scipy.spatial import KDTree

from tests.meshes import scans
from tests.meshes.scans import (
    X_AXIS,
    Y_AXIS,
    Z_AXIS,
    build_mannequin,
    combine_meshes,
    rotate_mesh,
    turn_head,
)

MIN_FACE_CLEARANCE_MM = 4

# Each keeps the mannequin's vertex order, so that its head and shoulder can be found again.
POSES = {
    "upright": lambda mesh: mesh,
    "small child": lambda mesh: mesh.apply_scale(0.5),
    "large adult": lambda mesh: mesh.apply_scale(1.3),
    "chin lowered": lambda mesh: turn_head(mesh, 25, X_AXIS),
    "chin lowered on a short neck": lambda mesh: scans.shorten_neck(
        turn_head(mesh, 30, X_AXIS), 30
    ),
    "chin raised": lambda mesh: turn_head(mesh, -25, X_AXIS),
    "head tilted left": lambda mesh: turn_head(mesh, -30, Z_AXIS),
    "head tilted right": lambda mesh: turn_head(mesh, 30, Z_AXIS),
    "head turned and lowered": lambda mesh: turn_head(turn_head(mesh, 25, X_AXIS), 45, Y_AXIS),
    "body turned": lambda mesh: rotate_mesh(mesh, 25, Y_AXIS),
    "body leaning sideways": lambda mesh: rotate_mesh(mesh, 10, Z_AXIS),
    "body leaning back": lambda mesh: rotate_mesh(mesh, -15, X_AXIS),
}

# Each leaves the head and the left shoulder where the mannequin has them.
SCANS = {
    "cropped at the neck": lambda mesh: scans.keep_below(mesh, 80),
    "cropped at the neck's base": lambda mesh: scans.keep_below(mesh, 55),
    "cropped above the chin": lambda mesh: scans.keep_below(mesh, 150),
    "cropped below the shoulders": lambda mesh: scans.keep_above(mesh, -70),
    "front only, noisy, with holes": lambda mesh: scans.add_noise_and_holes(
        scans.keep_filmed_faces(mesh)
    ),
    "head detached by a hole": lambda mesh: combine_meshes(
        scans.keep_below(mesh, 75), scans.keep_above(mesh, 100)
    ),
    "long hair": lambda mesh: combine_meshes(
        mesh, scans.build_ellipsoid([100, 190, 85], [0, 130, -30])
    ),
    "collar": lambda mesh: combine_meshes(
        mesh, scans.build_cylinder(68, [0, 20, -12], [0, 75, -5])
    ),
    "hat": lambda mesh: combine_meshes(mesh, scans.build_cylinder(190, [0, 250, 0], [0, 258, 0])),
    "whole body on a chair": lambda _: scans.build_seated_player(),
}

INTRUDERS = {
    "book beside the head": lambda: scans.build_book([-350, 100, 80], yaw_deg=20),
    "book in front of the right shoulder": lambda: scans.build_book([-190, 20, 160], yaw_deg=30),
    "book on the right shoulder": lambda: scans.build_book([-230, 90, 10], yaw_deg=20),
    "book against the right arm": lambda: scans.build_book([-305, -100, 0]),
    "helper's arm on the right shoulder": lambda: scans.build_cylinder(
        38, [-150, 20, 0], [-600, 100, 100]
    ),
    "fragment near the chest": lambda: scans.build_ellipsoid([8, 8, 8], [30, -40, 130]),
    "fragment far away": lambda: scans.build_ellipsoid([20, 20, 20], [40_000, 9000, 0]),
}


def assert_only_head_removed(prepared, mannequin, tolerance_mm=0.5):
    published = scans.read_in_source_space(prepared)
    head = mannequin.vertices[scans.get_head_mask()]
    left_shoulder = mannequin.vertices[scans.get_left_shoulder_mask()]
    assert KDTree(head).query(published.vertices)[0].min() > MIN_FACE_CLEARANCE_MM
    assert np.quantile(scans.measure_distances(published, left_shoulder), 0.99) < tolerance_mm


@pytest.mark.parametrize("pose", POSES)
def test_removes_the_head_and_keeps_the_left_shoulder_in_each_pose(prepare_scan, pose):
    mannequin = POSES[pose](build_mannequin())

    prepared = prepare_scan(mannequin)

    assert_only_head_removed(prepared, mannequin)


@pytest.mark.parametrize("scan", SCANS)
def test_removes_the_head_and_keeps_the_left_shoulder_of_each_scan(prepare_scan, scan):
    prepared = prepare_scan(SCANS[scan](build_mannequin()))

    assert_only_head_removed(prepared, build_mannequin(), tolerance_mm=2)


@pytest.mark.parametrize("intruder", INTRUDERS)
def test_keeps_nothing_but_the_player(prepare_scan, intruder):
    mannequin = build_mannequin()

    prepared = prepare_scan(combine_meshes(mannequin, INTRUDERS[intruder]()))

    published = scans.read_in_source_space(prepared)
    assert scans.measure_distances(mannequin, published.vertices[:-1]).max() < 0.5
    assert_only_head_removed(prepared, mannequin)
