"""Sends each kind of unusable value to every field of every route in openapi.json."""

import json
from base64 import urlsafe_b64encode

import pytest

from dev.export_openapi import OPENAPI_PATH

DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))
OPERATIONS = {
    operation["operationId"]: (method, path, operation)
    for path, methods in DOCUMENT["paths"].items()
    for method, operation in methods.items()
}
INVALID_VALUES_BY_TYPE = {
    "string": ["a\x00bc"],
    "integer": [float("nan"), 2**31, -(10**30)],
    "number": [float("nan"), float("inf"), 10**30],
}
FORGED_CURSORS = [
    "not base64",
    *(
        urlsafe_b64encode(json.dumps(value).encode()).decode()
        for value in ({}, [], [None, None], ["\x00", 10**30], ["0001-01-01T00:00:00+23:59", 1])
    ),
]


def resolve_schema(schema):
    """Follow references, and take the non-null variant of an optional value."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def list_invalid_values(schema):
    schema = resolve_schema(schema)
    if schema.get("type") == "array":
        return [[value] for value in list_invalid_values(schema["items"])]
    if schema.get("type") == "object":
        properties = schema.get("properties", {}).items()
        return [{name: value} for name, field in properties for value in list_invalid_values(field)]
    return INVALID_VALUES_BY_TYPE.get(schema.get("type"), [])


def list_invalid_requests(operation):
    """Yield (field name, request options) pairs."""
    for parameter in operation.get("parameters", []):
        name = parameter["name"]
        if parameter["in"] == "query":
            values = (
                FORGED_CURSORS if name == "cursor" else list_invalid_values(parameter["schema"])
            )
            # The feed cannot be requested without a position.
            position = {"lat": 41.9, "lng": -87.6}
            yield from ((name, {"params": position | {name: value}}) for value in values)
    content = operation.get("requestBody", {}).get("content", {}).get("application/json")
    for body in list_invalid_values(content["schema"]) if content else []:
        yield next(iter(body)), {"content": json.dumps(body)}


@pytest.fixture
def send_as_permitted_role(client, scenario):
    async def send(method, path, **options):
        for role in ("participant", "organizer", "moderator"):
            headers = scenario.headers_by_role[role] | {"Content-Type": "application/json"}
            response = await client.request(method, path, headers=headers, **options)
            if response.status_code not in (403, 404):
                break
        return response

    return send


async def test_invalid_query_or_body_value_is_refused_by_name(scenario, send_as_permitted_role):
    failures = []
    for operation_id, (method, template, operation) in OPERATIONS.items():
        path = template.format(**scenario.build_path_parameters(template))
        for field_name, options in list_invalid_requests(operation):
            response = await send_as_permitted_role(method, path, **options)
            if response.status_code != 422 or field_name not in response.json()["fieldErrors"]:
                failures.append(f"{operation_id} {options}: {response.status_code}")

    assert not failures, "\n".join(failures)


async def test_nul_in_a_path_is_refused_by_name(scenario, send_as_permitted_role):
    failures = []
    for operation_id, (method, template, _) in OPERATIONS.items():
        parameters = scenario.build_path_parameters(template)
        for name in parameters:
            path = template.format(**parameters | {name: "%00"})
            response = await send_as_permitted_role(method, path)
            if response.status_code != 422 or name not in response.json()["fieldErrors"]:
                failures.append(f"{operation_id} {name}: {response.status_code}")

    assert not failures, "\n".join(failures)
