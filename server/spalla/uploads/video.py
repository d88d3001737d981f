"""Verifies an uploaded file and rewrites it as an MP4 that holds its video track only.

PyAV and OpenCV are slow to import, so only the worker imports this module.
"""

import errno
import hashlib
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import av
import cv2
from av.container import InputContainer
from av.stream import Disposition
from av.video.stream import VideoStream

from spalla.uploads.coverage import BoardCoverage, measure_coverage
from spalla.uploads.mp4_boxes import has_mp4_signature, is_truncated
from spalla.uploads.rejection import RejectionReason, VideoRejectedError

MIN_DURATION_S = 20
MAX_DURATION_S = 240
DURATION_TOLERANCE_S = 1
MIN_SAMPLE_INTERVAL_S = 0.9
MAX_FRAME_PIXEL_COUNT = 4096 * 4096

# FFmpeg reports a fault of the host and a fault of the file with the same exception class.
HOST_ERRNOS = {errno.ENOSPC, errno.EDQUOT, errno.EIO, errno.ENOENT, errno.EMFILE}


@dataclass(frozen=True)
class VerifiedVideo:
    """Describes the stripped file."""

    size_bytes: int
    sha256: str
    duration_s: float
    coverage: BoardCoverage


def verify_video(input_path: Path, output_path: Path, expected_sha256: str) -> VerifiedVideo:
    """Write the stripped video to `output_path`, or raise `VideoRejectedError`.

    Any other exception is a fault of the host, and the call can be retried.
    """
    if input_path.stat().st_size == 0:
        raise VideoRejectedError(RejectionReason.EMPTY)
    if compute_sha256(input_path) != expected_sha256:
        raise VideoRejectedError(RejectionReason.CHECKSUM_MISMATCH)
    if is_truncated(input_path):
        raise VideoRejectedError(RejectionReason.DAMAGED)
    try:
        _remux_video_track(input_path, output_path)
        with _open_mp4(output_path) as container:
            duration_s = (container.duration or 0) / av.time_base
            _check_duration(duration_s)
            coverage = measure_coverage(_sample_keyframes(container))
    except av.FFmpegError as error:
        if error.errno in HOST_ERRNOS:
            raise
        is_mp4 = has_mp4_signature(input_path)
        reason = RejectionReason.DAMAGED if is_mp4 else RejectionReason.NOT_VIDEO
        raise VideoRejectedError(reason) from error
    if coverage.analysed_frame_count == 0:
        raise VideoRejectedError(RejectionReason.DAMAGED)
    return VerifiedVideo(
        size_bytes=output_path.stat().st_size,
        sha256=compute_sha256(output_path),
        duration_s=round(duration_s, 3),
        coverage=coverage,
    )


def compute_sha256(path: Path) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, "sha256").hexdigest()


def _open_mp4(path: Path) -> InputContainer:
    # With format probing, a playlist or a concat script could make FFmpeg read other files.
    return av.open(
        path,
        mode="r",
        format="mov",
        container_options={"enable_drefs": "0"},
        options={"max_pixels": str(MAX_FRAME_PIXEL_COUNT)},
        metadata_errors="ignore",
    )


def _find_video_stream(container: InputContainer) -> VideoStream:
    for stream in container.streams.video:
        if not stream.disposition & Disposition.attached_pic:
            return stream
    raise VideoRejectedError(RejectionReason.NO_VIDEO_TRACK)


def _remux_video_track(input_path: Path, output_path: Path) -> None:
    """Copy the video packets and the rotation. Other tracks and all metadata are left out."""
    with _open_mp4(input_path) as source, av.open(output_path, mode="w", format="mp4") as output:
        source_stream = _find_video_stream(source)
        if source_stream.codec_context is None or not source_stream.index_entries:
            raise VideoRejectedError(RejectionReason.DAMAGED)
        if source_stream.codec_context.name not in output.supported_codecs:
            raise VideoRejectedError(RejectionReason.NOT_VIDEO)
        output_stream = output.add_stream_from_template(source_stream, opaque=True)
        if source_stream.codec_context.name == "hevc":
            # The muxer's default tag, hev1, does not play in QuickTime.
            output_stream.codec_context.codec_tag = "hvc1"

        packet_count = 0
        for packet in source.demux(source_stream):
            if packet.size > 0 and not packet.is_corrupt:
                packet.stream = output_stream
                output.mux(packet)
                packet_count += 1
        if packet_count < len(source_stream.index_entries):
            raise VideoRejectedError(RejectionReason.DAMAGED)


def _check_duration(duration_s: float) -> None:
    if duration_s < MIN_DURATION_S - DURATION_TOLERANCE_S:
        raise VideoRejectedError(RejectionReason.TOO_SHORT)
    if duration_s > MAX_DURATION_S + DURATION_TOLERANCE_S:
        raise VideoRejectedError(RejectionReason.TOO_LONG)


def _sample_keyframes(container: InputContainer) -> Iterator[cv2.typing.MatLike]:
    """Yield about one gray frame per second. Only keyframes decode without their neighbours."""
    stream = container.streams.video[0]
    decoder = stream.codec_context
    decoder.options = {"max_pixels": str(MAX_FRAME_PIXEL_COUNT)}
    decoder.thread_count = 1
    next_sample_time_s = float("-inf")
    for packet in container.demux(stream):
        if not packet.is_keyframe or packet.pts is None:
            continue
        time_s = float(packet.pts * packet.time_base)
        if time_s < next_sample_time_s:
            continue
        next_sample_time_s = time_s + MIN_SAMPLE_INTERVAL_S
        for frame in decoder.decode(packet) + decoder.decode(None):
            yield frame.to_ndarray(format="gray")
        decoder.flush_buffers()
