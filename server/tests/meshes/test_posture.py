import pytest

from spalla.meshes.preparation.refusal import MeshRefusedError, RefusalCause
from tests.meshes import scans
from tests.meshes.evaluation import classify_output
from tests.meshes.posed_bodies import Pose, build_posed_body

# A child's size, which has fewer sample points and so runs faster.
BODY_SCALE = 0.55

ACCEPTED_POSES = {
    "jaw just above the shoulder": {
        "head_pitch_deg": -9,
        "head_yaw_deg": -15,
        "head_roll_deg": 31,
        "neck_shortening_mm": 40,
    },
    "short neck": {"head_pitch_deg": 8, "neck_shortening_mm": 28},
    "hair down the back": {"hairstyle": "down the back"},
}

REFUSED_POSES = {
    "cheek on the shoulder": (
        {"head_pitch_deg": 7, "head_yaw_deg": 23, "head_roll_deg": 39, "neck_shortening_mm": 43},
        RefusalCause.HEAD_ON_SHOULDER,
    ),
    "head lying on the shoulder": (
        {"head_roll_deg": 55, "neck_shortening_mm": 55},
        RefusalCause.HEAD_ON_SHOULDER,
    ),
    "jaw on the shoulder, cropped above it": (
        {"head_roll_deg": 38, "neck_shortening_mm": 50, "crop_height_mm": 90},
        RefusalCause.HEAD_ON_SHOULDER,
    ),
    "hair that hides the shoulders": (
        {"hairstyle": "on the shoulders", "hair_width_scale": 1.25},
        RefusalCause.NECK_COVERED,
    ),
    "hair over the left collarbone": (
        {"hairstyle": "over both collarbones", "hair_width_scale": 0.9},
        RefusalCause.NECK_COVERED,
    ),
}


@pytest.mark.parametrize("pose", ACCEPTED_POSES)
def test_removes_the_jaw_and_keeps_the_left_shoulder(prepare_scan, pose):
    body = build_posed_body(Pose(**ACCEPTED_POSES[pose], body_scale=BODY_SCALE))

    prepared = prepare_scan(body.mesh)

    assert classify_output(body, prepared) == "clean"


@pytest.mark.parametrize("pose", REFUSED_POSES)
def test_refusal_names_the_posture(prepare_scan, pose):
    parameters, expected_cause = REFUSED_POSES[pose]
    body = build_posed_body(Pose(**parameters, body_scale=BODY_SCALE))

    with pytest.raises(MeshRefusedError) as refusal:
        prepare_scan(body.mesh)

    assert refusal.value.cause is expected_cause


def test_refuses_long_hair_that_faces_backward(prepare_scan):
    body = build_posed_body(Pose(hairstyle="down the back", body_scale=BODY_SCALE))

    with pytest.raises(MeshRefusedError, match="front -z"):
        prepare_scan(scans.rotate_mesh(body.mesh, 180, scans.Y_AXIS))
