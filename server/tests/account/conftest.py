from datetime import timedelta

import pytest

from hereabouts.account.tasks import PURGE_DELAY, process_deletion_requests, purge_deleted_accounts
from hereabouts.core.time import get_current_time


@pytest.fixture
def call_api(client, authorize):
    """Send `route`, such as "POST /me/app-shares", as `user`. Return the successful JSON body."""

    async def send_request(user, route, **body):
        method, path = route.split()
        response = await client.request(method, path, headers=authorize(user), json=body or None)
        assert response.is_success, response.text
        return response.json() if response.content else None

    return send_request


@pytest.fixture
def delete_account(call_api, run_job):
    """Request deletion and run the follow-up job."""

    async def request_and_process(user):
        await call_api(user, "POST /me/deletion-request")
        await run_job(process_deletion_requests)

    return request_and_process


@pytest.fixture
def run_purge(run_job, time_machine):
    async def advance_and_purge(delay=PURGE_DELAY):
        time_machine.move_to(get_current_time() + delay + timedelta(seconds=1))
        await run_job(purge_deleted_accounts)

    return advance_and_purge
