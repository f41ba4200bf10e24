import httpx

from tests.support.processes import wait_until

EMAIL = "private.person@example.com"
POSITION = {"lat": 41.87654, "lng": -87.65432}


def test_database_outage_is_a_503_that_keeps_the_session(deployment, authorize, organizer):
    def get_status_code():
        return httpx.get(f"{deployment.apis[0].url}/me", headers=authorize(organizer)).status_code

    deployment.postgres.kill()
    outage_status_codes = {get_status_code() for _ in range(5)}
    deployment.postgres.start()

    assert outage_status_codes == {503}
    assert get_status_code() == 200


async def test_logs_hold_no_token_email_or_coordinate(deployment, authorize, create_user):
    user = await create_user(email=EMAIL)
    headers = authorize(user)
    api = deployment.apis[0]

    def send_requests():
        with httpx.Client(base_url=api.url, headers=headers) as client:
            client.get("/events", params=POSITION)
            client.get("/events", params=POSITION | {"radius": "NaN", "q": EMAIL})
            client.post("/me/app-opens", json=POSITION | {"timeZone": "America/Chicago"})
            client.post("/auth/refresh", json={"refreshToken": "private-token"})
            client.post("/auth/google", json={"identityToken": "private-token", "timeZone": "UTC"})

    send_requests()
    deployment.postgres.kill()
    send_requests()
    deployment.postgres.start()
    wait_until(
        lambda: httpx.post(f"{api.url}/me/deletion-request", headers=headers).is_success,
        "the deletion request",
    )
    wait_until(lambda: deployment.smtp_sink.messages, "the deletion mail")

    processes = [*deployment.apis, *deployment.workers, deployment.beat]
    log = "".join(process.read_log() for process in processes)
    private_values = [headers["Authorization"].split()[1], "private", "41.8765", "87.6543"]
    assert '"path": "/me/app-opens"' in log
    assert [value for value in private_values if value in log] == []
