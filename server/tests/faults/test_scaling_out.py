import json
from itertools import cycle, islice
from uuid import uuid4

from hereabouts.core.rate_limits import REPORT_RATE_LIMIT


async def read_update(lines, **expected_values):
    """Read a draw's stream up to the first update that has `expected_values`."""
    async for line in lines:
        if line.startswith("data: {"):
            update = json.loads(line.removeprefix("data: "))
            if expected_values.items() <= update.items():
                return update
    raise EOFError(f"The stream ended before an update with {expected_values}")


async def test_stream_reports_the_work_of_another_api_process_and_of_a_worker(
    deployment, http_client, authorize, create_user, create_draw, expire_draw
):
    streaming_api, writing_api = deployment.apis
    draw = await create_draw()
    headers = authorize(await create_user(coin_balance=100)) | {"Idempotency-Key": str(uuid4())}
    body = {"count": 2, "rulesAccepted": True}

    async with http_client.stream("GET", f"{streaming_api.url}/draws/{draw.id}/stream") as stream:
        lines = stream.aiter_lines()
        await read_update(lines, totalEntries=0)
        await http_client.post(
            f"{writing_api.url}/draws/{draw.id}/entries", json=body, headers=headers
        )
        entry_update = await read_update(lines, totalEntries=2)
        await expire_draw(draw)
        result_update = await read_update(lines, status="drawn")

    assert entry_update["status"] == "open"
    assert result_update["totalEntries"] == 2


async def test_api_processes_share_one_rate_limit(
    deployment, http_client, authorize, create_user, organizer
):
    headers = authorize(await create_user())
    body = {"targetType": "profile", "targetId": str(organizer.id), "reason": "spam"}

    *allowed, refused = [
        await http_client.post(f"{api.url}/reports", json=body, headers=headers)
        for api in islice(cycle(deployment.apis), REPORT_RATE_LIMIT.per_user + 1)
    ]

    assert 429 not in [response.status_code for response in allowed]
    assert refused.status_code == 429
