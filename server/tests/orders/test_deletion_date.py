from datetime import UTC, date, datetime, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import func, select

from spalla.orders.service import lock_order

SCANNED_AT = datetime(2027, 1, 10, 12, tzinfo=UTC)

instants = st.datetimes(
    SCANNED_AT.replace(tzinfo=None),
    SCANNED_AT.replace(year=2101, tzinfo=None),
    timezones=st.just(UTC),
)


def test_order_without_a_scan_has_no_date(create_order):
    assert create_order().video_delete_by is None


@pytest.mark.parametrize(
    ("scanned_at", "expected"),
    [
        ("2027-01-10T00:00:00Z", "2027-07-09"),
        ("2027-01-10T23:59:59.999999Z", "2027-07-09"),
        ("2028-01-10T12:00:00Z", "2028-07-08"),
        ("2027-09-02T12:00:00Z", "2028-02-29"),
        ("2027-01-10T14:00:00-11:00", "2027-07-10"),
        ("2027-01-10T13:00:00+14:00", "2027-07-08"),
    ],
)
def test_undelivered_order_uses_the_utc_scan_date_plus_180_days(create_order, scanned_at, expected):
    order = create_order(scanned_at=datetime.fromisoformat(scanned_at))

    assert order.video_delete_by == date.fromisoformat(expected)


@settings(max_examples=30, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(delivered_at=instants)
def test_delivered_order_uses_the_utc_delivery_date_plus_90_days(create_order, delivered_at):
    order = create_order(scanned_at=SCANNED_AT, delivered_at=delivered_at)

    assert order.video_delete_by == delivered_at.date() + timedelta(days=90)


@pytest.mark.parametrize("time_zone", ["Pacific/Pago_Pago", "Pacific/Kiritimati"])
def test_rescan_moves_the_date_whatever_the_database_time_zone(context, create_order, time_zone):
    order = create_order(scanned_at=SCANNED_AT)

    with context.begin() as session:
        session.execute(select(func.set_config("TimeZone", time_zone, True)))
        order = lock_order(session, order.id)
        order.scanned_at = datetime(2027, 1, 20, 10, 30, tzinfo=UTC)

    assert order.video_delete_by == date(2027, 7, 19)
