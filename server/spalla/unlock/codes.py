"""The format of unlock codes."""

import secrets
import string
import unicodedata

CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 12
GROUP_LENGTH = 4

_LOOK_ALIKE_CHARACTERS = set("O0I1")
# Dash punctuation and invisible format characters, such as the zero-width space.
_SEPARATOR_CATEGORIES = {"Pd", "Cf"}
_OTHER_DASHES = set("\N{MINUS SIGN}\N{HYPHEN BULLET}")
_FULL_WIDTH_OFFSET = ord("\N{FULLWIDTH DIGIT ZERO}") - ord("0")
# Unicode's own case and compatibility mappings would also turn ß into SS and ² into 2.
_TO_UPPER_ASCII = {
    ord(character) + offset: character.upper()
    for character in string.ascii_letters + string.digits
    for offset in (0, _FULL_WIDTH_OFFSET)
}


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def format_code(code: str) -> str:
    starts = range(0, CODE_LENGTH, GROUP_LENGTH)
    return "-".join(code[start : start + GROUP_LENGTH] for start in starts)


def normalise_code(text: str) -> str:
    """Return the clean code, or raise a `ValueError` that names the cause but not the code."""
    code = "".join(
        character for character in text.translate(_TO_UPPER_ASCII) if not _is_separator(character)
    )
    if _LOOK_ALIKE_CHARACTERS.intersection(code):
        raise ValueError("must not contain O, 0, I or 1")
    if not set(code).issubset(CODE_ALPHABET):
        raise ValueError("must contain only the letters A-Z and the digits 2-9")
    if len(code) != CODE_LENGTH:
        raise ValueError(f"must have {CODE_LENGTH} characters, not {len(code)}")
    return code


def _is_separator(character: str) -> bool:
    return (
        character.isspace()
        or character in _OTHER_DASHES
        or unicodedata.category(character) in _SEPARATOR_CATEGORIES
    )
