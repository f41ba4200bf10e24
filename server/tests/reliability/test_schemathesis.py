"""Sends generated requests, valid and invalid, to every route in every role.

FUZZ_EXAMPLES and FUZZ_SEED select a longer or a different run.
"""

import os

import hypothesis
import pytest
import requests
import schemathesis
from schemathesis import checks

from dev.export_openapi import OPENAPI_PATH
from tests.support.processes import ApiProcess, build_environment

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "6"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
UNGUESSABLE_OPTIONAL_FIELDS = ("cursor", "images", "photoUrl", "prizeImage")
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

config = schemathesis.Config.from_dict(
    {
        "seed": SEED,
        "generation": {"mode": "all"},
        "phases": {"examples": {"enabled": False}, "coverage": {"enabled": False}},
    }
)
# A stream's response never ends. test_invalid_input.py covers its parameters.
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config).exclude(path_regex="/stream$")


@pytest.fixture(scope="module")
def api(settings, tmp_path_factory):
    factory = "tests.support.local_provider_app:create_local_provider_app"
    log_path = tmp_path_factory.mktemp("logs") / "api.log"
    with ApiProcess(
        build_environment(settings), log_path, factory=factory, cwd=OPENAPI_PATH.parent
    ) as process:
        yield process


@pytest.fixture(scope="module")
def http_session():
    with requests.Session() as session:
        yield session


def build_resolvable_inputs(case, scenario):
    """Replace the values that no generator can guess, so that the others reach the services."""
    known_values = {
        "timeZone": "America/Chicago",
        "version": 1,
        "targetId": str(scenario.ids_by_path_segment["events"]),
        "targetType": "event",
    }

    def replace_values(values):
        if not isinstance(values, dict):
            return values
        return {
            name: known_values.get(name, value)
            for name, value in values.items()
            if name not in UNGUESSABLE_OPTIONAL_FIELDS
        }

    position = {"lat": 41.88, "lng": -87.63} if case.operation.query.get("lat") else {}
    query = position | replace_values(case.query or {})
    return scenario.build_path_parameters(case.path), query, replace_values(case.body)


@schema.parametrize()
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    database=None,
    deadline=None,
    phases=[hypothesis.Phase.generate],
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_responses_conform_to_the_openapi_document(case, api, http_session, scenario):
    case.headers.pop("Authorization", None)

    for path_parameters, query, body in [
        (case.path_parameters, case.query, case.body),
        build_resolvable_inputs(case, scenario),
    ]:
        case.path_parameters, case.query, case.body = path_parameters, query, body
        for headers in scenario.headers_by_role.values():
            response = case.call(api.url, http_session, headers)
            case.validate_response(response, CHECKS, headers=headers)
