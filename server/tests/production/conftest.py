import pytest

from tests.production.variables import create_production_variables


@pytest.fixture
def production_variables(tmp_path):
    return create_production_variables(tmp_path)
