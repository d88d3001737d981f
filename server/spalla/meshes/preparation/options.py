from enum import StrEnum
from typing import Self

from pydantic import BaseModel, ConfigDict, Field, model_validator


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

    @property
    def vector(self) -> tuple[float, ...]:
        sign, name = self.value
        return tuple(float(f"{sign}1") if name == other else 0.0 for other in "xyz")

    def is_parallel_to(self, other: "Axis") -> bool:
        return self.value[1] == other.value[1]


class PreparationOptions(BaseModel):
    """What staff state about a source file. The defaults are glTF's conventions."""

    model_config = ConfigDict(frozen=True)

    units: Units = Units.METRES
    up: Axis = Axis.PLUS_Y
    front: Axis = Axis.PLUS_Z
    lower_cut_mm: float = Field(default=0, ge=0, le=100, allow_inf_nan=False)

    @model_validator(mode="after")
    def check_axes(self) -> Self:
        if self.up.is_parallel_to(self.front):
            raise ValueError(f"up ({self.up}) and front ({self.front}) must be different axes")
        return self
