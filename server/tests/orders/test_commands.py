import json
from datetime import UTC, datetime

import pytest

CREATE_VIOLA = ("create-order", "--instrument=Viola", "--size=15½", "--email=a@example.com")


def test_create_order_prints_the_order_and_its_code(run_cli):
    output = json.loads(run_cli(*CREATE_VIOLA, "--order-reference=77").stdout)

    assert (output["order"]["size"], output["order"]["orderReference"]) == ('15.5"', "77")
    assert len(output["code"]) == 12


def test_mail_failure_is_reported_on_stderr(run_cli, mailer):
    mailer.is_failing = True

    result = run_cli(*CREATE_VIOLA)

    assert json.loads(result.stdout)["emailStatus"] == "failed"
    assert "the email was not sent" in result.stderr


@pytest.mark.parametrize("column", ["id", "order_reference"])
def test_order_is_found_by_id_or_reference(run_cli, create_order, column):
    order = create_order(order_reference="10482")

    result = run_cli("show-order", getattr(order, column))

    assert json.loads(result.stdout)["id"] == str(order.id)


def test_reference_is_found_in_any_case(run_cli, create_order):
    order = create_order(order_reference="SP-10482")

    assert json.loads(run_cli("show-order", "sp-10482").stdout)["id"] == str(order.id)


def test_exact_reference_wins_over_another_case(run_cli, create_order):
    create_order(order_reference="AB")
    order = create_order(order_reference="ab")

    assert json.loads(run_cli("show-order", "ab").stdout)["id"] == str(order.id)


def test_ambiguous_reference_names_the_candidates(run_cli, create_order):
    create_order(order_reference="AB")
    create_order(order_reference="ab")

    assert "'AB', 'ab' differ only in case" in run_cli("show-order", "Ab").stderr


def test_list_orders_filters_by_status(run_cli, create_order):
    create_order()
    uploaded = create_order(status="uploaded")

    output = json.loads(run_cli("list-orders", "--status=Uploaded").stdout)

    assert [order["id"] for order in output] == [str(uploaded.id)]


def test_status_filter_omits_cancelled_orders(run_cli, create_order):
    create_order(status="placement_confirmed", cancelled_at=datetime(2027, 1, 1, tzinfo=UTC))

    assert json.loads(run_cli("list-orders", "--status=placement_confirmed").stdout) == []


def test_corrected_address_of_an_unlocked_order_gets_no_instructions(run_cli, create_order, mailer):
    order = create_order(status="printing", status_dates={"unlocked": "2027-01-01T12:00:00Z"})

    run_cli("correct-order", order.id, "--email=new@example.com")

    assert mailer.messages[-1].subject == "Your new Spalla unlock code"


def test_correct_order_changes_the_size(run_cli, create_order, reload_order):
    order = create_order()

    run_cli("correct-order", order.id, "--size=¾")

    assert reload_order(order).size == "3/4"


def test_start_processing_changes_the_status(run_cli, create_order, reload_order):
    order = create_order(status="uploaded")

    run_cli("start-processing", order.id)

    assert reload_order(order).status == "processing"


def test_request_rescan_stores_the_reason(run_cli, create_order, reload_order):
    order = create_order(status="processing")

    run_cli("request-rescan", order.id, "--reason=Too dark.")

    assert reload_order(order).rescan_reason == "Too dark."


def test_set_status_records_the_date(run_cli, create_order):
    order = create_order(status="shipped", scanned_at=datetime(2024, 1, 1, tzinfo=UTC))

    result = run_cli("set-status", order.id, "Delivered", "--date=2024-02-01")

    assert json.loads(result.stdout)["videoDeleteBy"] == "2024-05-01"


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [
        (("set-status", "1", "processing"), "Error: status: Input should be 'printing', 'shipped'"),
        (("show-order", "404"), "Error: Order 404 does not exist."),
        ((*CREATE_VIOLA, "--email=nobody"), "Error: email: value is not a valid email address"),
        ((*CREATE_VIOLA, "--size=4/4"), "Error: size '4/4' is not a viola size."),
    ],
)
def test_refusal_is_one_line_and_exit_code_1(run_cli, arguments, expected):
    result = run_cli(*arguments)

    (line,) = result.stderr.splitlines()
    assert line.startswith(expected)
    assert (result.exit_code, result.stdout) == (1, "")
