"""Generated bad input for every operation in openapi.json, and for the payment pages.

BAD_INPUT_SEED selects another sample of the mutations, and BAD_INPUT_COUNT a larger one.
"""

import json
import os
import random
from dataclasses import replace
from pathlib import Path

import pytest
from fastapi.testclient import TestClient

from marvento.middleware import MAX_BODY_BYTES
from marvento.resort_map.models import MapDocument
from tests.bad_input.mutations import ApiRequest, list_mutations, send_request
from tests.bad_input.valid_requests import ATTRACTION_ID, REQUEST_BUILDERS, Scenario
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.base import save
from tests.factories.catalogue import create_attraction, create_resort
from tests.factories.dining import create_table_service
from tests.factories.sales import create_room_sale, create_ticket_sale

SEED = os.environ.get("BAD_INPUT_SEED", "1")
MAX_MUTATION_COUNT = int(os.environ.get("BAD_INPUT_COUNT", "50"))
MAX_HEADER_MUTATION_COUNT = MAX_MUTATION_COUNT // 10

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
OPERATIONS = {
    operation["operationId"]: (method.upper(), path, operation)
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
} | {
    "show_card_form": ("GET", "/pay/{reference}", {}),
    "show_result": ("GET", "/pay/{reference}/result", {}),
}
OPERATIONS_WITH_BODY = [
    name for name, (*_, details) in OPERATIONS.items() if "requestBody" in details
]


@pytest.fixture
def api(client):
    """Returns a 500 instead of raising its exception."""
    api = TestClient(client.app, raise_server_exceptions=False)
    api.portal = client.portal
    return api


@pytest.fixture
def build_valid_request(db, settings, visitor, mailer, feed_headers):
    create_resort(db)
    save(db, MapDocument(content={}))
    create_ticket_sale(db, capacity=10_000)
    create_room_sale(db, room_count=10_000)
    create_table_service(db, seat_count=10_000)
    create_attraction(db, id=ATTRACTION_ID)

    def build_request(operation_id):
        user = create_user(db)
        visitor.headers = create_auth_headers(db, settings, user)
        scenario = Scenario(db, user, visitor, mailer, feed_headers)
        request = REQUEST_BUILDERS.get(operation_id, lambda _: ApiRequest())(scenario)
        return replace(request, headers=visitor.headers | request.headers)

    return build_request


def sample_mutations(request, operation_id):
    generator = random.Random(f"{SEED} {operation_id}")
    mutations = list_mutations(request)
    generator.shuffle(mutations)
    in_headers = [mutation for mutation in mutations if mutation.part == "headers"]
    in_values = [mutation for mutation in mutations if mutation.part != "headers"]
    return in_headers[:MAX_HEADER_MUTATION_COUNT] + in_values[:MAX_MUTATION_COUNT]


def list_documented_inputs(operation):
    schema = operation.get("requestBody", {}).get("content", {}).get("application/json", {})
    names = {parameter["name"] for parameter in operation.get("parameters", [])}
    for name, component in DOCUMENT["components"]["schemas"].items():
        if f"/schemas/{name}'" in str(schema):
            names |= component.get("properties", {}).keys()
    return names


def test_valid_requests_use_every_documented_input(build_valid_request):
    missing_inputs = {}
    for operation_id, (*_, operation) in OPERATIONS.items():
        mutations = list_mutations(build_valid_request(operation_id))
        used_names = {key for mutation in mutations for key in mutation.keys}
        if names := list_documented_inputs(operation) - used_names:
            missing_inputs[operation_id] = names

    assert missing_inputs == {}


def test_valid_requests_succeed(api, build_valid_request):
    responses = {
        operation_id: send_request(api, method, path, build_valid_request(operation_id))
        for operation_id, (method, path, _) in OPERATIONS.items()
    }

    assert {name: reply.text for name, reply in responses.items() if not reply.is_success} == {}


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_bad_input_is_never_a_server_error(api, build_valid_request, operation_id):
    method, path, _ = OPERATIONS[operation_id]
    request = build_valid_request(operation_id)
    failures = []

    for mutation in sample_mutations(request, operation_id):
        response = send_request(api, method, path, request, mutation)
        if response.is_server_error:
            failures.append(str(mutation))
        # An accepted write may end the session or use up a limit, which would hide later errors.
        if response.is_success and method != "GET":
            request = build_valid_request(operation_id)

    assert failures == []


@pytest.mark.parametrize("operation_id", OPERATIONS_WITH_BODY)
def test_oversized_body_is_refused(api, build_valid_request, operation_id):
    method, path, _ = OPERATIONS[operation_id]
    request = replace(build_valid_request(operation_id), body="x" * MAX_BODY_BYTES)

    assert send_request(api, method, path, request).status_code == 413
