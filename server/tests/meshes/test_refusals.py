import pytest

from spalla.meshes.preparation.refusal import MeshRefusedError, RefusalCause
from tests.meshes import scans
from tests.meshes.scans import X_AXIS, Y_AXIS, Z_AXIS, build_mannequin, combine_meshes, rotate_mesh


def build_child(position):
    return build_mannequin().apply_scale(0.55).apply_translation(position)


REFUSED_SCANS = {
    "twice life size": (lambda mesh: mesh.apply_scale(2), RefusalCause.IMPLAUSIBLE_SIZE),
    "doll": (lambda mesh: mesh.apply_scale(0.3), RefusalCause.IMPLAUSIBLE_SIZE),
    "child beside an adult": (
        lambda mesh: combine_meshes(mesh, build_child([420, -150, 0])),
        RefusalCause.SEVERAL_PEOPLE,
    ),
    "child leaning on an adult": (
        lambda mesh: combine_meshes(mesh, build_child([-300, -200, 0])),
        RefusalCause.SEVERAL_PEOPLE,
    ),
    "child on an adult's lap": (
        lambda mesh: combine_meshes(mesh, build_child([0, -240, 130])),
        RefusalCause.OBSTRUCTED,
    ),
    "hand on the left shoulder": (
        lambda mesh: combine_meshes(mesh, scans.build_cylinder(30, [185, 0, 0], [185, 120, -40])),
        RefusalCause.OBSTRUCTED,
    ),
    "chin on the chest": (
        lambda mesh: scans.shorten_neck(scans.turn_head(mesh, 50, X_AXIS), 60),
        RefusalCause.CHIN_NOT_SEPARABLE,
    ),
    "beard down to the chest": (
        lambda mesh: combine_meshes(mesh, scans.build_ellipsoid([35, 100, 35], [0, 20, 85])),
        RefusalCause.CHIN_NOT_SEPARABLE,
    ),
    "head only": (lambda mesh: scans.keep_above(mesh, 70), RefusalCause.NO_SHOULDERS),
    "chest only": (lambda mesh: scans.keep_below(mesh, -40), RefusalCause.NO_SHOULDERS),
    "book only": (lambda _: scans.build_book([0, 0, 0]), RefusalCause.NO_SHOULDERS),
}


@pytest.mark.parametrize("scan", REFUSED_SCANS)
def test_refusal_names_the_cause(prepare_scan, scan):
    build_scan, expected_cause = REFUSED_SCANS[scan]

    with pytest.raises(MeshRefusedError) as refusal:
        prepare_scan(build_scan(build_mannequin()))

    assert refusal.value.cause is expected_cause


@pytest.mark.parametrize(
    ("angle_deg", "axis", "expected_axes"),
    [
        (90, X_AXIS, "up +z and front -y"),
        (-90, X_AXIS, "up -z and front +y"),
        (90, Z_AXIS, "up -x and front +z"),
        (-90, Z_AXIS, "up +x and front +z"),
        (180, Z_AXIS, "up -y and front +z"),
        (90, Y_AXIS, "up +y and front +x"),
        (180, Y_AXIS, "up +y and front -z"),
    ],
)
def test_wrong_axis_refusal_names_the_right_axes(prepare_scan, angle_deg, axis, expected_axes):
    with pytest.raises(MeshRefusedError, match=r"^Wrong axis") as refusal:
        prepare_scan(rotate_mesh(build_mannequin(), angle_deg, axis))

    assert refusal.value.message.endswith(f"appears to have {expected_axes}.")


def test_refuses_a_cropped_mesh_that_faces_backward(prepare_scan):
    with pytest.raises(MeshRefusedError, match="front -z"):
        prepare_scan(rotate_mesh(scans.keep_below(build_mannequin(), 80), 180, Y_AXIS))


def test_wrong_units_refusal_names_the_right_units(prepare_scan):
    with pytest.raises(MeshRefusedError, match=r"Implausible size with units m\..*units mm"):
        prepare_scan(build_mannequin(), units="m")


def test_refuses_a_cut_lowered_into_the_shoulder(prepare_scan):
    with pytest.raises(MeshRefusedError, match="Lowering the cut by 90 mm"):
        prepare_scan(build_mannequin(), lower_cut_mm=90)
