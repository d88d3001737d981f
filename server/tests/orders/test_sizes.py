import pytest

from spalla.errors import DomainError
from spalla.orders.sizes import Instrument, parse_size


@pytest.mark.parametrize(
    "text",
    ["15.5", "15½", '15.5"', "15 ½″", "15,5", "15 1/2", "15-1/2 in", "15.50 inches", " 15.5” "],
)
def test_spellings_of_a_half_inch_size_are_one_size(text):
    assert parse_size(Instrument.VIOLA, text) == '15.5"'


@pytest.mark.parametrize(
    "text", ["16", '16"', "16.0", "16in", "16-inch", "16''", "１６", "Size 16"]
)
def test_spellings_of_a_whole_inch_size_are_one_size(text):
    assert parse_size(Instrument.VIOLA, text) == '16"'


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("¾", "3/4"),
        ("⅒", "1/10"),
        (" 1 / 2 ", "1/2"),
        ("1/8 size", "1/8"),
        ("Full size", "4/4"),
        ("full-size", "4/4"),
    ],
)
def test_spellings_of_a_violin_size(text, expected):
    assert parse_size(Instrument.VIOLIN, text) == expected


@pytest.mark.parametrize(
    ("instrument", "text"),
    [
        ("violin", '16"'),
        ("violin", "1/3"),
        ("violin", "14"),
        ("viola", "4/4"),
        ("viola", "9"),
        ("viola", "18"),
        ("viola", "14.5"),
        ("viola", "15.55"),
        ("viola", "15 cm"),
        ("viola", "1 5"),
    ],
)
def test_impossible_size_is_refused_with_the_valid_ones(instrument, text):
    with pytest.raises(DomainError, match=f"is not a {instrument} size. Expected one of: "):
        parse_size(Instrument(instrument), text)
