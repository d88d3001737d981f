"""Sends generated valid and invalid requests to every operation, in process and authorised."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from spalla.app import create_routed_app
from spalla.orders.status import OrderStatus

DOCUMENT = create_routed_app().openapi()
OPERATIONS = [(method, path) for path, methods in DOCUMENT["paths"].items() for method in methods]
# These fields have rules that JSON Schema does not express, so generated values rarely pass.
VALID_FIELDS = {
    "code": "AAAABBBBCCCC",
    "instrument": "violin",
    "size": "4/4",
    "email": "player@example.com",
}


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
@settings(max_examples=20, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
@given(data=st.data())
def test_response_is_documented_and_no_server_error(
    app, staff_client, create_order, player_headers, method, path, data
):
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    schema.app = app
    operation = schema[path][method]
    case = data.draw(st.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    order = create_order(status=data.draw(st.sampled_from(OrderStatus)))
    if "order_id" in (case.path_parameters or {}):
        case.path_parameters["order_id"] = str(order.id)
    if isinstance(case.body, dict) and data.draw(st.booleans()):
        case.body = {name: VALID_FIELDS.get(name, value) for name, value in case.body.items()}
    headers = staff_client.headers if path.startswith("/staff/") else player_headers(order)

    response = case.call(headers={"Authorization": headers["Authorization"]})

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
