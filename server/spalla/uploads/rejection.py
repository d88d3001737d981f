"""Why the worker refuses an uploaded file."""

from enum import StrEnum


class RejectionReason(StrEnum):
    EMPTY = "empty"
    CHECKSUM_MISMATCH = "checksum_mismatch"
    NOT_VIDEO = "not_video"
    NO_VIDEO_TRACK = "no_video_track"
    DAMAGED = "damaged"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"


class VideoRejectedError(Exception):
    """The file's content is at fault, so a retry with the same bytes cannot succeed."""

    def __init__(self, reason: RejectionReason) -> None:
        super().__init__(reason)
        self.reason = reason
