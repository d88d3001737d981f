"""Measures face removal on seeded random poses: `python -m tests.meshes.evaluation --help`."""

import argparse
import tempfile
from collections import Counter
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import trimesh
from scipy.spatial import KDTree

from spalla.meshes.preparation.options import PreparationOptions
from spalla.meshes.preparation.pipeline import PreparedMesh, prepare_mesh
from spalla.meshes.preparation.refusal import MeshRefusedError
from tests.meshes import scans
from tests.meshes.posed_bodies import HAIRSTYLES, Pose, PosedBody, build_posed_body

ON_SURFACE_TOLERANCE_MM = 0.1
MAX_SHOULDER_ERROR_MM = 0.5

ORDINARY_RANGES = {
    "head_pitch_deg": (-15, 15),
    "head_yaw_deg": (-25, 25),
    "head_roll_deg": (-10, 10),
    "neck_shortening_mm": (0, 25),
    "head_scale": (0.95, 1.15),
    "body_pitch_deg": (-8, 8),
    "body_yaw_deg": (-20, 20),
    "body_scale": (0.55, 1.2),
    "hair_width_scale": (0.85, 1.15),
}
CHEEK_ON_SHOULDER_RANGES = {
    **ORDINARY_RANGES,
    "head_pitch_deg": (-15, 20),
    "head_yaw_deg": (-20, 45),
    "head_roll_deg": (25, 50),
    "neck_shortening_mm": (25, 60),
}
RANGES_BY_GROUP = {
    "ordinary": ORDINARY_RANGES,
    "strong pose": {
        **ORDINARY_RANGES,
        "head_pitch_deg": (-20, 35),
        "head_yaw_deg": (-50, 50),
        "head_roll_deg": (-30, 30),
        "neck_shortening_mm": (0, 40),
    },
    "cheek on shoulder": CHEEK_ON_SHOULDER_RANGES,
    "long hair": ORDINARY_RANGES,
    "cheek on shoulder, cropped": {**CHEEK_ON_SHOULDER_RANGES, "crop_height_mm": (65, 120)},
}


def generate_poses(group: str, seed: int, pose_count: int) -> Iterator[Pose]:
    generator = np.random.default_rng([seed, list(RANGES_BY_GROUP).index(group)])
    hairstyles = list(HAIRSTYLES) if group == "long hair" else [None]
    for index in range(pose_count):
        yield Pose(
            **{name: generator.uniform(*bounds) for name, bounds in RANGES_BY_GROUP[group].items()},
            hairstyle=hairstyles[index % len(hairstyles)],
            is_back_open=generator.random() < 1 / 3,
        )


def join_scanned_head(path: Path) -> trimesh.Trimesh:
    """Return the mannequin's body with the head and neck of three.js's LeePerrySmith.glb."""
    bust = trimesh.load_mesh(path)
    head = trimesh.Trimesh(bust.vertices * 50 + [4, 111, -4], bust.faces).subdivide()
    head = head.slice_plane([0, 50, 0], [0, 1, 0.5])
    mannequin = scans.build_mannequin()
    nearest = mannequin.vertices[KDTree(mannequin.vertices).query(head.vertices)[1]]
    weights = np.clip((head.vertices @ [0, 1, 0.5] - 55) / 40, 0, 1)[:, None]
    head.vertices = weights * head.vertices + (1 - weights) * nearest
    return scans.combine_meshes(mannequin.slice_plane([0, 56, 0], [0, -1, -0.5]), head)


def classify_output(body: PosedBody, prepared: PreparedMesh) -> str:
    """Return the most serious defect of the output, or "clean"."""
    published = scans.read_in_source_space(prepared)
    # The cap, a fan around the last vertex, is not part of the scanned surface.
    published = scans.keep_faces(published, (published.faces < len(published.vertices) - 1).all(1))
    for label, points in (("face kept", body.face), ("skin under the jaw kept", body.under_jaw)):
        if (
            len(points)
            and scans.measure_distances(published, points).min() < ON_SURFACE_TOLERANCE_MM
        ):
            return label
    errors_mm = scans.measure_distances(published, body.left_shoulder)
    return "clean" if np.quantile(errors_mm, 0.99) < MAX_SHOULDER_ERROR_MM else "left shoulder cut"


def evaluate_body(body: PosedBody) -> str:
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory, "source.ply")
        body.mesh.export(path)
        try:
            return classify_output(body, prepare_mesh(path, PreparationOptions(units="mm")))
        except MeshRefusedError as refusal:
            return f"refused: {refusal.cause}"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--seed", type=int, required=True)
    parser.add_argument("--pose-count", type=int, default=36, help="Poses in each group")
    parser.add_argument("--head", type=Path, help="LeePerrySmith.glb, for half of the poses")
    arguments = parser.parse_args()

    skins = [None, join_scanned_head(arguments.head)] if arguments.head else [None]
    for group in RANGES_BY_GROUP:
        outcomes: Counter[str] = Counter()
        for index, pose in enumerate(generate_poses(group, arguments.seed, arguments.pose_count)):
            skin = skins[index // len(HAIRSTYLES) % len(skins)]
            outcome = evaluate_body(build_posed_body(pose, skin))
            outcomes[outcome] += 1
            print(f"{group} {index}: {outcome}", flush=True)
        print(f"{group}, total: {dict(sorted(outcomes.items()))}", flush=True)


if __name__ == "__main__":
    main()
