"""Builds small videos in memory, and decodes them for comparison."""

import hashlib
import io
from fractions import Fraction
from functools import cache

import av
import numpy as np

from spalla.sheet.board import create_charuco_board

# Width and height. Small frames keep the tests fast, but a board needs more pixels.
PLAIN_FRAME_SIZE = (64, 64)
BOARD_FRAME_SIZE = (240, 320)
FRAME_RATE = 4
LOCATION = "+48.8577+002.2950/"
ENCODER_OPTIONS = {
    "libx264": {"preset": "veryfast", "x264-params": "scenecut=0"},
    "libx265": {"preset": "ultrafast", "x265-params": "scenecut=0:log-level=none:pools=1"},
}


def draw_frame(index, width, height, has_board):
    image = np.full((height, width), 255, np.uint8)
    if has_board:
        image[20:300, 20:220] = create_charuco_board().generateImage((200, 280))
    image[:8, : 1 + index % width] = 0
    return image


def add_silence(container, stream, duration_s):
    samples = np.zeros((1, int(stream.rate * duration_s)), np.float32)
    frame = av.AudioFrame.from_ndarray(samples, format="fltp", layout="mono")
    frame.sample_rate, frame.pts = stream.rate, 0
    container.mux(stream.encode(frame) + stream.encode(None))


@cache
def create_video(
    duration_s=20,
    *,
    codec="libx264",
    container_format="mp4",
    rotation=0,
    has_audio=False,
    has_variable_rate=False,
    board_duration_s=0,
    movflags="",
    first_index=0,
):
    """Return a video with one keyframe a second and a location tag."""
    size = BOARD_FRAME_SIZE if board_duration_s else PLAIN_FRAME_SIZE
    buffer = io.BytesIO()
    options = {"movflags": movflags} if movflags else {}
    with av.open(buffer, "w", format=container_format, container_options=options) as container:
        container.metadata["location"] = LOCATION
        stream = container.add_stream(codec, rate=FRAME_RATE, options=ENCODER_OPTIONS[codec])
        stream.width, stream.height, stream.gop_size = *size, FRAME_RATE
        stream.codec_context.time_base = Fraction(1, 1000)
        stream.set_display_rotation(rotation)
        audio = container.add_stream("aac", rate=8000, layout="mono") if has_audio else None
        for index in range(int(duration_s * FRAME_RATE)):
            image = draw_frame(first_index + index, *size, index < board_duration_s * FRAME_RATE)
            frame = av.VideoFrame.from_ndarray(image, format="gray")
            jitter_ms = index % 3 * 40 if has_variable_rate else 0
            frame.pts, frame.time_base = index * 1000 // FRAME_RATE + jitter_ms, Fraction(1, 1000)
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
        if audio:
            add_silence(container, audio, duration_s)
    return buffer.getvalue()


def create_audio_file():
    buffer = io.BytesIO()
    with av.open(buffer, "w", format="mp4") as container:
        add_silence(container, container.add_stream("aac", rate=8000, layout="mono"), 20)
    return buffer.getvalue()


def hash_frames(content):
    """Return the presentation time and the checksum of each decoded frame."""
    with av.open(io.BytesIO(content)) as container:
        return [
            (round(frame.time, 3), hashlib.sha256(frame.to_ndarray().tobytes()).hexdigest())
            for frame in container.decode(video=0)
        ]
