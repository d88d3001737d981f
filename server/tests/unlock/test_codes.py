import pytest
from hypothesis import given
from hypothesis import strategies as st

from spalla.unlock.codes import CODE_ALPHABET, format_code, generate_code, normalise_code

SEPARATORS = (
    " \t\r\n-\u00a0\u00ad\u200b\u200d\u200e\u2011\u2013\u2014\u2060\u2212\u3000\ufeff\uff0d"
)
FULL_WIDTH_OFFSET = 0xFEE0

codes = st.text(CODE_ALPHABET, min_size=12, max_size=12)


@given(codes, st.data())
def test_case_width_and_separators_do_not_change_the_code(code, data):
    typed = ""
    for character in code:
        cased = data.draw(st.sampled_from([character, character.lower()]))
        typed += chr(ord(cased) + data.draw(st.sampled_from([0, FULL_WIDTH_OFFSET])))
        typed += data.draw(st.text(SEPARATORS, max_size=2))

    assert normalise_code(typed) == code


@pytest.mark.parametrize(
    ("text", "cause"),
    [
        ("K7MQ4XWD9RTO", "O, 0, I or 1"),
        ("K7MQ4XWD9RT0", "O, 0, I or 1"),
        ("K7MQ4XWD9RTi", "O, 0, I or 1"),
        ("K7MQ4XWD9RT１", "O, 0, I or 1"),
        ("K7MQ4XWD9RTB!", "only the letters"),
        ("K7MQ4XWD9Rß", "only the letters"),
        ("K7MQ4XWD9RT²", "only the letters"),
        ("K7MQ4XWD9RT", "not 11"),
        ("K7MQ4XWD9RTBB", "not 13"),
        ("", "not 0"),
    ],
)
def test_malformed_code_is_refused_with_its_cause(text, cause):
    with pytest.raises(ValueError, match=cause):
        normalise_code(text)


def test_generated_codes_use_all_32_symbols_and_no_others():
    symbols = set("".join(generate_code() for _ in range(500)))

    assert symbols == set("ABCDEFGHJKLMNPQRSTUVWXYZ23456789")


def test_code_is_formatted_in_three_groups():
    assert format_code("K7MQ4XWD9RTB") == "K7MQ-4XWD-9RTB"
