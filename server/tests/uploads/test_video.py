import hashlib
import random
from contextlib import suppress
from pathlib import Path

import av
import pytest

from spalla.uploads.rejection import RejectionReason, VideoRejectedError
from spalla.uploads.video import verify_video
from tests.uploads.videos import create_audio_file, create_video, hash_frames

FRAGMENTED = "frag_keyframe+empty_moov+delay_moov"


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "stripped.mp4"


@pytest.fixture
def verify_content(tmp_path, output_path):
    def verify(content, sha256=None, output_path=output_path):
        input_path = tmp_path / "data"
        input_path.write_bytes(content)
        return verify_video(input_path, output_path, sha256 or hashlib.sha256(content).hexdigest())

    return verify


@pytest.fixture
def get_rejection_reason(verify_content):
    def get_reason(content, sha256=None):
        with pytest.raises(VideoRejectedError) as rejection:
            verify_content(content, sha256)
        return rejection.value.reason

    return get_reason


@pytest.mark.parametrize(
    "options",
    [
        {},
        {"container_format": "mov"},
        {"codec": "libx265"},
        {"codec": "libx265", "container_format": "mov", "has_audio": True},
        {"rotation": 90},
        {"has_variable_rate": True},
        {"movflags": FRAGMENTED},
    ],
    ids=str,
)
def test_keeps_every_frame_and_its_time(verify_content, output_path, options):
    content = create_video(**options)

    verify_content(content)

    assert hash_frames(output_path.read_bytes()) == hash_frames(content)


def test_keeps_the_rotation(verify_content, output_path):
    verify_content(create_video(rotation=90))

    with av.open(output_path) as container:
        assert next(container.decode(video=0)).rotation == 90


def test_tags_hevc_for_quicktime(verify_content, output_path):
    verify_content(create_video(codec="libx265"))

    with av.open(output_path) as container:
        assert container.streams.video[0].codec_context.codec_tag == "hvc1"


def test_removes_the_audio_track(verify_content, output_path):
    verify_content(create_video(has_audio=True))

    with av.open(output_path) as container:
        assert [stream.type for stream in container.streams] == ["video"]


def test_removes_the_location(verify_content, output_path):
    content = create_video(container_format="mov")
    assert b"+48.8577" in content

    verify_content(content)

    with av.open(output_path) as container:
        assert "location" not in container.metadata
    assert b"+48.8577" not in output_path.read_bytes()


def test_describes_the_stripped_file(verify_content, output_path):
    video = verify_content(create_video(has_audio=True))

    assert video.size_bytes == output_path.stat().st_size
    assert video.sha256 == hashlib.sha256(output_path.read_bytes()).hexdigest()
    assert video.duration_s == pytest.approx(20, abs=0.3)


@pytest.mark.parametrize(("board_duration_s", "expected"), [(0, 0), (15, 75), (20, 100)])
def test_measures_coverage_without_rejecting_on_it(verify_content, board_duration_s, expected):
    video = verify_content(create_video(board_duration_s=board_duration_s))

    assert video.coverage.percentage == expected


@pytest.mark.parametrize("duration_s", [19.25, 240.75])
def test_tolerates_one_second_outside_the_duration_limits(verify_content, duration_s):
    video = verify_content(create_video(duration_s))

    assert video.duration_s == pytest.approx(duration_s, abs=0.3)


@pytest.mark.parametrize(
    ("create_content", "expected"),
    [
        (lambda: b"", RejectionReason.EMPTY),
        (lambda: random.Random(1).randbytes(5000), RejectionReason.NOT_VIDEO),
        (lambda: create_video(container_format="matroska"), RejectionReason.NOT_VIDEO),
        (create_audio_file, RejectionReason.NO_VIDEO_TRACK),
        (lambda: create_video(18.5), RejectionReason.TOO_SHORT),
        (lambda: create_video(241.5), RejectionReason.TOO_LONG),
    ],
    ids=["empty", "random", "matroska", "audio", "short", "long"],
)
def test_rejects_with_a_reason(get_rejection_reason, create_content, expected):
    assert get_rejection_reason(create_content()) == expected


def test_rejects_a_wrong_checksum(get_rejection_reason):
    assert get_rejection_reason(create_video(), "0" * 64) == RejectionReason.CHECKSUM_MISMATCH


@pytest.mark.parametrize("share", [0.05, 0.5, 0.8, 0.9, 0.99])
def test_rejects_a_truncated_file(get_rejection_reason, share):
    content = create_video(has_audio=True)

    truncated = content[: int(len(content) * share)]

    assert get_rejection_reason(truncated) == RejectionReason.DAMAGED


def test_accepts_a_vendor_trailer_after_the_last_box(verify_content):
    video = verify_content(create_video() + b"camera vendor trailer")

    assert video.duration_s == pytest.approx(20, abs=0.3)


def test_rejects_a_truncated_file_whose_header_is_intact(get_rejection_reason):
    content = create_video(30, movflags=FRAGMENTED)

    truncated = content[: content.rindex(b"mdat") + 20]

    assert get_rejection_reason(truncated) == RejectionReason.DAMAGED


@pytest.mark.parametrize(
    "playlist",
    [
        "ffconcat version 1.0\nfile other.mp4\n",
        "#EXTM3U\n#EXT-X-TARGETDURATION:20\n#EXTINF:20,\nother.mp4\n#EXT-X-ENDLIST\n",
    ],
    ids=["concat", "hls"],
)
def test_rejects_a_playlist_that_references_a_video(get_rejection_reason, tmp_path, playlist):
    (tmp_path / "other.mp4").write_bytes(create_video())

    assert get_rejection_reason(playlist.encode()) == RejectionReason.NOT_VIDEO


@pytest.mark.parametrize("seed", range(12))
def test_a_corrupt_header_gives_a_result_or_a_rejection(verify_content, seed):
    generator = random.Random(seed)
    content = bytearray(create_video())
    header_offset = content.rindex(b"moov")
    for _ in range(8):
        content[generator.randrange(header_offset, len(content))] = generator.randrange(256)

    with suppress(VideoRejectedError):
        assert verify_content(bytes(content)).coverage.analysed_frame_count > 0


@pytest.mark.skipif(not Path("/dev/full").exists(), reason="Needs the Linux /dev/full device.")
def test_a_full_disk_is_not_a_rejection(verify_content):
    with pytest.raises(OSError, match="No space left"):
        verify_content(create_video(), output_path=Path("/dev/full"))
