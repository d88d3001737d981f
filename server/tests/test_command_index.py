import pytest

from spalla.command_index import COMMAND_FEATURES, EMAIL_COMMANDS, FEATURE_COMMANDS
from spalla.commands import load_feature_commands


@pytest.mark.parametrize("feature_name", FEATURE_COMMANDS)
def test_index_lists_the_commands_of_each_feature(feature_name):
    assert FEATURE_COMMANDS[feature_name] == tuple(load_feature_commands(feature_name))


def test_email_commands_exist():
    assert EMAIL_COMMANDS.issubset(COMMAND_FEATURES)
