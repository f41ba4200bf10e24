"""The `hereabouts` command. Every subcommand needs only DATABASE_URL."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

import click
from pydantic import ValidationError
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.account.deletion import request_deletion
from hereabouts.core.database import create_database_engine, create_session_factory
from hereabouts.core.settings import DatabaseSettings
from hereabouts.maintenance.reconciliation import find_discrepancies
from hereabouts.migrations.commands import upgrade_database
from hereabouts.moderation import roles
from hereabouts.users.lookup import AccountError, find_user_id

ResultT = TypeVar("ResultT")


def get_database_url() -> str:
    try:
        return DatabaseSettings().database_url
    except ValidationError:
        raise click.ClickException("Set DATABASE_URL to a postgresql:// URL.") from None


def run_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    async def run_operation() -> ResultT:
        engine = create_database_engine(get_database_url(), poolclass=NullPool)
        async with create_session_factory(engine).begin() as session:
            return await operation(session)

    try:
        return asyncio.run(run_operation())
    except AccountError as error:
        raise click.ClickException(str(error)) from None


@click.group()
def main() -> None:
    """Operate a Hereabouts server."""


@main.command("migrate")
def migrate_database() -> None:
    """Apply all database migrations."""
    upgrade_database(get_database_url())
    click.echo("The database schema is up to date.")


@main.command("reconcile")
def reconcile_totals() -> None:
    """Compare stored totals with their rows. Exits with 1 if any differs."""
    discrepancies = run_transaction(find_discrepancies)
    for discrepancy in discrepancies:
        click.echo(
            f"{discrepancy.check_name} {discrepancy.row_id}: "
            f"stored {discrepancy.stored_value}, expected {discrepancy.expected_value}"
        )
    if discrepancies:
        raise SystemExit(1)
    click.echo("No discrepancies.")


@main.command("delete-account")
@click.argument("account")
@click.option("--yes", "is_confirmed", is_flag=True, help="Do not ask for confirmation.")
def delete_account(account: str, is_confirmed: bool) -> None:
    """Request the deletion of ACCOUNT, a user id or email, on its owner's behalf."""
    user_id = run_transaction(lambda session: find_user_id(session, account))
    if not is_confirmed:
        click.confirm(f"Delete user {user_id}? This cannot be undone.", abort=True)
    run_transaction(lambda session: request_deletion(session, user_id))
    click.echo(f"User {user_id} is hidden. The worker removes their data.")


@main.group("moderator")
def manage_moderators() -> None:
    """Grant, revoke and list the moderator role."""


@manage_moderators.command("grant")
@click.argument("account")
def grant_moderator_role(account: str) -> None:
    """Make ACCOUNT, a user id or email, a moderator."""
    user = run_transaction(lambda session: roles.grant_moderator_role(session, account))
    click.echo(f"{user.display_name} ({user.id}) is a moderator.")


@manage_moderators.command("revoke")
@click.argument("account")
def revoke_moderator_role(account: str) -> None:
    """Make ACCOUNT, a user id or email, a participant again."""
    user = run_transaction(lambda session: roles.revoke_moderator_role(session, account))
    click.echo(f"{user.display_name} ({user.id}) is no longer a moderator.")


@manage_moderators.command("list")
def list_moderators() -> None:
    """Print the id, email and name of each moderator."""
    for user in run_transaction(roles.list_moderators):
        click.echo(f"{user.id}\t{user.email or '-'}\t{user.display_name}")
