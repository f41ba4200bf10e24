import json

import pytest
from sqlalchemy import make_url

from tests.support.database import execute_on_server

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_text_is_trimmed_and_counted_in_code_points(sample_client):
    response = await sample_client.post("/samples", json={"displayName": " 🎷🎷🎷\n"})

    assert response.json()["displayName"] == "🎷🎷🎷"


@pytest.mark.parametrize(
    ("body", "expected_field_errors"),
    [
        ("{}", {"displayName": "This is required."}),
        ('{"displayName": "  "}', {"displayName": "This is required."}),
        ('{"displayName": "abcd"}', {"displayName": "Use at most 3 characters."}),
        (r'{"displayName": "a\u0000"}', {"displayName": "Remove the unsupported character."}),
        (r'{"displayName": "a\ud800"}', {"displayName": "Remove the unsupported character."}),
        ('{"displayName": "a", "lat": NaN}', {"lat": "Input should be a finite number."}),
        (
            '{"displayName": "a", "timeZone": "../etc"}',
            {"timeZone": "Choose a time zone such as America/Chicago."},
        ),
        ("{", {"body": "This isn't valid JSON."}),
    ],
)
async def test_invalid_input_names_its_field(sample_client, body, expected_field_errors):
    response = await sample_client.post("/samples", content=body, headers=JSON_HEADERS)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == expected_field_errors


@pytest.mark.parametrize(("path", "limit"), [("/samples", "64 KB"), ("/samples/large", "1 MB")])
@pytest.mark.parametrize("is_chunked", [False, True])
async def test_oversized_body_is_refused_with_its_limit(sample_client, path, limit, is_chunked):
    body = b" " * (2**20 + 1)

    async def stream_body():
        yield body

    content = stream_body() if is_chunked else body
    response = await sample_client.post(path, content=content, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert response.json()["code"] == "body_too_large"
    assert limit in response.json()["message"]


async def test_route_can_raise_the_body_limit(sample_client):
    response = await sample_client.post("/samples/large", json={"displayName": "a" + " " * 10**5})

    assert response.status_code == 200


async def test_unknown_path_has_the_error_shape(client):
    response = await client.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "We couldn't find that."}


async def test_unreachable_database_is_a_503(create_sample_client, tmp_path):
    client = create_sample_client(database_url=f"postgresql:///missing?host={tmp_path}")

    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_api_recovers_after_its_connections_are_terminated(settings, client, app):
    # The pool never discards a connection that an earlier test opened with the clock moved ahead.
    await app.state.engine.dispose()
    await client.get("/health")
    execute_on_server(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        f"WHERE datname = '{make_url(settings.database_url).database}'"
    )

    status_codes = [(await client.get("/health")).status_code for _ in range(2)]

    assert status_codes == [503, 200]


async def test_failure_is_logged_with_request_id_and_without_input(create_sample_client, capsys):
    client = create_sample_client()

    response = await client.get("/samples/failing", params={"email": "sam@example.com"})

    output = capsys.readouterr().out
    records = [json.loads(line) for line in output.splitlines()]
    assert response.json()["code"] == "internal_error"
    assert [record["event"] for record in records] == ["unhandled_exception", "request"]
    assert {record["request_id"] for record in records} == {response.headers["X-Request-Id"]}
    assert "example.com" not in output
