from enum import StrEnum
from pathlib import PurePath
from typing import Self

from pydantic import ConfigDict, Field, field_validator, model_validator

from spalla.errors import DomainError, ErrorCode
from spalla.schemas import Schema

FILE_TYPES = ("glb", "obj", "ply")


class Units(StrEnum):
    METRES = "m"
    CENTIMETRES = "cm"
    MILLIMETRES = "mm"
    INCHES = "in"


MILLIMETRES_PER_UNIT = {
    Units.METRES: 1000.0,
    Units.CENTIMETRES: 10.0,
    Units.MILLIMETRES: 1.0,
    Units.INCHES: 25.4,
}


class Axis(StrEnum):
    PLUS_X = "+x"
    MINUS_X = "-x"
    PLUS_Y = "+y"
    MINUS_Y = "-y"
    PLUS_Z = "+z"
    MINUS_Z = "-z"

    @classmethod
    def _missing_(cls, value: object) -> "Axis | None":
        """Accept `Y` and `y` for `+y`."""
        text = str(value).strip().lower()
        return next((axis for axis in cls if axis in (text, f"+{text}")), None)

    @property
    def vector(self) -> tuple[float, ...]:
        sign, name = self.value
        return tuple(float(f"{sign}1") if name == other else 0.0 for other in "xyz")

    def is_parallel_to(self, other: "Axis") -> bool:
        return self.value[1] == other.value[1]


class PreparationOptions(Schema):
    """What staff state about a source file. The defaults are glTF's conventions."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    units: Units = Units.METRES
    up: Axis = Axis.PLUS_Y
    front: Axis = Axis.PLUS_Z
    lower_cut_mm: float = Field(default=0, ge=0, le=100)

    @field_validator("units", mode="before")
    @classmethod
    def normalise_units(cls, value: object) -> str:
        return str(value).strip().lower()

    @model_validator(mode="after")
    def check_axes(self) -> Self:
        if self.up.is_parallel_to(self.front):
            raise ValueError(f"up ({self.up}) and front ({self.front}) must be different axes")
        return self


def parse_file_type(file_name: str) -> str:
    suffix = PurePath(file_name).suffix
    file_type = suffix.lower().removeprefix(".")
    if file_type not in FILE_TYPES:
        raise DomainError(
            ErrorCode.MESH_REJECTED,
            f"The file extension must be .glb, .obj or .ply, not {suffix!r}.",
        )
    return file_type
