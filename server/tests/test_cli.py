import asyncio

import pytest
from click.testing import CliRunner

from hereabouts.cli import main
from hereabouts.core.time import get_current_time


@pytest.fixture
def run_cli(database_url, session_factory):
    async def run(*arguments, url=database_url, **options):
        # The command starts an event loop of its own.
        return await asyncio.to_thread(
            CliRunner().invoke, main, arguments, env={"DATABASE_URL": url}, **options
        )

    return run


@pytest.fixture
def get_role(client, authorize):
    async def get(user):
        return (await client.get("/me", headers=authorize(user))).json()["role"]

    return get


async def test_grant_finds_the_user_by_email_in_any_case(create_user, run_cli, get_role):
    user = await create_user(email="robin@example.com")

    await run_cli("moderator", "grant", "Robin@Example.com")

    assert await get_role(user) == "moderator"


async def test_revoke_finds_the_user_by_id(create_moderator, run_cli, get_role):
    moderator = await create_moderator()

    await run_cli("moderator", "revoke", str(moderator.id))

    assert await get_role(moderator) == "participant"


@pytest.mark.parametrize("command", ["grant", "revoke"])
async def test_organizer_keeps_their_role(create_organizer, run_cli, get_role, command):
    organizer = await create_organizer()

    result = await run_cli("moderator", command, str(organizer.id))

    assert (result.exit_code, await get_role(organizer)) == (1, "organizer")


async def test_grant_refuses_a_suspended_user(create_user, run_cli):
    user = await create_user(suspended_at=get_current_time())

    assert "is suspended" in (await run_cli("moderator", "grant", str(user.id))).output


async def test_shared_email_lists_the_candidate_ids(create_user, run_cli):
    users = [await create_user(email="robin@example.com") for _ in range(2)]

    result = await run_cli("moderator", "grant", "robin@example.com")

    assert result.exit_code == 1
    assert all(str(user.id) in result.output for user in users)


async def test_unknown_account_is_named(run_cli):
    result = await run_cli("moderator", "grant", "nobody@example.com")

    assert "No user has the id or email 'nobody@example.com'" in result.output


async def test_list_prints_only_moderators(create_user, create_moderator, run_cli):
    await create_user()
    moderator = await create_moderator(email="robin@example.com")

    result = await run_cli("moderator", "list")

    assert result.output == f"{moderator.id}\trobin@example.com\tSam Rivera\n"


async def test_migrate_is_repeatable(run_cli):
    assert (await run_cli("migrate")).exit_code == 0


async def test_missing_database_url_is_named(run_cli):
    assert "Set DATABASE_URL" in (await run_cli("migrate", url=None)).output


async def test_reconcile_passes_on_consistent_data(create_user, run_cli):
    await create_user(coin_balance=10)

    result = await run_cli("reconcile")

    assert (result.exit_code, result.output) == (0, "No discrepancies.\n")


async def test_reconcile_fails_on_a_wrong_total(create_organizer, run_cli):
    organizer = await create_organizer(follower_count=3)

    result = await run_cli("reconcile")

    assert result.exit_code == 1
    assert f"{organizer.id}: stored 3, expected 0" in result.output


@pytest.mark.parametrize(("answer", "expected_status"), [("y", 401), ("n", 200)])
async def test_delete_account_follows_the_confirmation(
    client, authorize, create_user, run_cli, answer, expected_status
):
    user = await create_user(email="robin@example.com")

    await run_cli("delete-account", "robin@example.com", input=answer)

    assert (await client.get("/me", headers=authorize(user))).status_code == expected_status
