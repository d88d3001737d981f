import pytest

from dev.prepare import prepare_environment
from tests.processes import find_free_port


def test_stopped_database_gets_one_line_that_names_the_fix(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/spalla_dev")

    with pytest.raises(SystemExit) as refusal:
        prepare_environment()

    (line,) = str(refusal.value).splitlines()
    assert "start it, or set DATABASE_URL" in line
