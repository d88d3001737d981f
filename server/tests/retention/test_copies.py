import json
from uuid import uuid4

import pytest


@pytest.fixture
def list_copies(staff_client):
    return lambda: staff_client.get("/staff/copies").json()


@pytest.fixture
def confirm_erasure(staff_client):
    return lambda copy: staff_client.post(f"/staff/copies/{copy['id']}/erasure").json()


@pytest.fixture
def delete_downloaded_scan(phone, store_scan, download_scan, run_jobs):
    def delete():
        store_scan()
        download_scan()
        phone.request_deletion()
        run_jobs()

    return delete


def test_copies_of_a_stored_scan_are_not_due(store_scan, download_scan, list_copies):
    store_scan()

    download_scan()

    assert list_copies() == []


def test_a_request_waits_until_every_copy_is_confirmed(
    phone, delete_downloaded_scan, list_copies, confirm_erasure
):
    delete_downloaded_scan()
    statuses = [phone.get_deletion()["status"]]

    for copy in list_copies():
        confirm_erasure(copy)
        statuses.append(phone.get_deletion()["status"])

    assert statuses == ["requested", "requested", "completed"]
    assert list_copies() == []


def test_confirmation_alone_does_not_complete_a_request(
    phone, store_scan, download_scan, list_copies, confirm_erasure
):
    store_scan()
    download_scan()
    phone.request_deletion()

    for copy in list_copies():
        confirm_erasure(copy)

    assert phone.get_deletion()["status"] == "requested"


def test_copies_of_a_replaced_scan_are_due(store_scan, download_scan, list_copies):
    store_scan("first")
    download_scan()

    store_scan("second")
    download_scan()

    assert [copy["sessionId"] for copy in list_copies()] == ["first", "first"]


def test_copies_of_a_later_scan_do_not_hold_a_request_back(
    delete_downloaded_scan, store_scan, download_scan, list_copies, confirm_erasure, staff_client
):
    delete_downloaded_scan()
    store_scan("second")
    download_scan()

    for copy in list_copies():
        confirm_erasure(copy)

    assert staff_client.get("/staff/deletions").json()[0]["status"] == "completed"


def test_the_first_confirmation_is_the_recorded_one(
    delete_downloaded_scan, list_copies, confirm_erasure, run_cli
):
    delete_downloaded_scan()
    copy = confirm_erasure(list_copies()[0])

    result = run_cli("confirm-erasure", copy["id"])

    assert copy["erasureConfirmedBy"] == "workshop"
    assert json.loads(result.stdout) == [copy]


def test_the_cli_lists_and_confirms_copies(phone, delete_downloaded_scan, run_cli):
    delete_downloaded_scan()
    copies = json.loads(run_cli("list-copies").stdout)

    run_cli("confirm-erasure", *(copy["id"] for copy in copies))

    assert phone.get_deletion()["status"] == "completed"
    assert len(json.loads(run_cli("list-copies", "--order", phone.order.id).stdout)) == 2


def test_an_unknown_copy_is_not_found(confirm_erasure):
    assert confirm_erasure({"id": uuid4()})["error"] == "not_found"
