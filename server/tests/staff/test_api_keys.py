import json

import pytest


@pytest.fixture
def get_status_with_key(client):
    return lambda key: (
        client.get("/staff/orders", headers={"Authorization": f"Bearer {key}"}).status_code
    )


@pytest.fixture
def create_key(run_cli):
    return lambda name: run_cli("create-api-key", name).stdout.strip()


def test_printed_key_opens_the_staff_api(create_key, get_status_with_key):
    assert get_status_with_key(create_key("shop")) == 200


def test_revocation_affects_only_the_named_key(run_cli, create_key, get_status_with_key):
    keys = [create_key("shop"), create_key("workshop")]

    run_cli("revoke-api-key", "shop")

    assert [get_status_with_key(key) for key in keys] == [401, 200]


def test_name_is_not_reused_after_revocation(run_cli, create_key):
    create_key("shop")
    run_cli("revoke-api-key", "shop")

    assert "'shop' is taken" in run_cli("create-api-key", "shop").stderr


def test_revoking_an_unknown_name_fails(run_cli):
    assert run_cli("revoke-api-key", "nobody").exit_code == 1


def test_list_shows_names_and_dates_only(run_cli, create_key):
    create_key("shop")

    (summary,) = json.loads(run_cli("list-api-keys").stdout)

    assert (summary["name"], set(summary)) == ("shop", {"name", "createdAt", "revokedAt"})
