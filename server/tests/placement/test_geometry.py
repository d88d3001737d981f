from math import cos, radians, sin
from uuid import uuid4

import pytest

from spalla.placement.geometry import build_rest_frame
from spalla.placement.schemas import Placement


def build_frame_on_flat_chest(rotation_deg, tilt_deg):
    placement = Placement(
        mesh_id=uuid4(),
        anchor_x=90,
        anchor_y=-80,
        anchor_z=60,
        rotation_deg=rotation_deg,
        tilt_deg=tilt_deg,
        confirmed_at=None,
    )
    return build_rest_frame(placement, surface_normal=[0, 0, 1])


@pytest.mark.parametrize(("rotation_deg", "expected_deg"), [(0, 35), (30, 65), (-30, 5)])
def test_positive_rotation_raises_the_shoulder_end(rotation_deg, expected_deg):
    frame = build_frame_on_flat_chest(rotation_deg, tilt_deg=0)

    angle = radians(expected_deg)
    assert frame.length_axis == pytest.approx([cos(angle), sin(angle), 0])


def test_tilt_turns_the_top_away_from_the_neck():
    frame = build_frame_on_flat_chest(rotation_deg=0, tilt_deg=20)

    zero, tilt = radians(35), radians(20)
    expected = [sin(zero) * sin(tilt), -cos(zero) * sin(tilt), cos(tilt)]
    assert frame.top_normal == pytest.approx(expected)
