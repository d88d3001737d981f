"""The sizes that the maker builds, and the ways in which people write them."""

import re
import unicodedata
from enum import StrEnum

from spalla.errors import DomainError, ErrorCode


class Instrument(StrEnum):
    VIOLIN = "violin"
    VIOLA = "viola"


SIZES = {
    Instrument.VIOLIN: ("4/4", "7/8", "3/4", "1/2", "1/4", "1/8", "1/10", "1/16", "1/32"),
    Instrument.VIOLA: ('10"', '11"', '12"', '13"', '14"', '15"', '15.5"', '16"', '16.5"', '17"'),
}

_FULL_SIZE_NAMES = {"full", "1/1"}
_SIZE_WORD = re.compile(r"[ -]?\bsize\b ?")
_INCHES = re.compile(
    r"""
    (?P<whole>\d\d)
    (?: [.,]0+ | (?P<half> [.,]50* | [ -]{0,3}1/2 ) )?
    [ -]? (?: ["“”] | ['’′]{2} | in\.? | inch | inches )?
    """,
    re.VERBOSE,
)


def parse_size(instrument: Instrument, text: str) -> str:
    """Return the label in `SIZES` that `text` names. 15.5, 15½ and 15.5" are one size."""
    label = _convert_to_label(text)
    if label not in SIZES[instrument]:
        raise DomainError(
            ErrorCode.INVALID_REQUEST,
            f"size {text!r} is not a {instrument} size. "
            f"Expected one of: {', '.join(SIZES[instrument])}.",
        )
    return label


def _convert_to_label(text: str) -> str:
    # NFKC expands a vulgar fraction with a fraction slash, and a double prime to two primes.
    normalised = unicodedata.normalize("NFKC", text).replace("⁄", "/").lower()
    normalised = re.sub(" ?/ ?", "/", " ".join(normalised.split()))
    normalised = _SIZE_WORD.sub("", normalised)
    if normalised in _FULL_SIZE_NAMES:
        return "4/4"
    if match := _INCHES.fullmatch(normalised):
        return match["whole"] + ('.5"' if match["half"] else '"')
    return normalised
