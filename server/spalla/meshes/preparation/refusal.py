from enum import StrEnum

from spalla.errors import DomainError, ErrorCode


class RefusalCause(StrEnum):
    UNREADABLE_FILE = "unreadable_file"
    IMPLAUSIBLE_SIZE = "implausible_size"
    WRONG_AXIS = "wrong_axis"
    SEVERAL_PEOPLE = "several_people"
    NO_SHOULDERS = "no_shoulders"
    HEAD_ON_SHOULDER = "head_on_shoulder"
    NECK_COVERED = "neck_covered"
    CHIN_NOT_SEPARABLE = "chin_not_separable"
    CUT_TOO_LOW = "cut_too_low"
    OBSTRUCTED = "obstructed"
    TOO_FRAGMENTED = "too_fragmented"


class MeshRefusedError(DomainError):
    """The source cannot be turned into a mesh that is both usable and face-free."""

    def __init__(self, cause: RefusalCause, message: str) -> None:
        super().__init__(ErrorCode.MESH_REJECTED, message)
        self.cause = cause
