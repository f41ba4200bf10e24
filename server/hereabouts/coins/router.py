from fastapi import APIRouter
from sqlalchemy import select

from hereabouts.auth.dependencies import CurrentUser
from hereabouts.coins.models import CoinTransaction
from hereabouts.coins.schemas import CoinTransactionResponse
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.pagination import Page, PageQuery, fetch_page

router = APIRouter(tags=["Coins"])


@router.get("/me/coin-transactions")
async def list_coin_transactions(
    session: DatabaseSession, user: CurrentUser, page: PageQuery
) -> Page[CoinTransactionResponse]:
    """List the user's ledger, newest first."""
    row_page = await fetch_page(
        session,
        select(CoinTransaction).where(CoinTransaction.user_id == user.id),
        page,
        sort_key=(CoinTransaction.created_at, CoinTransaction.id),
        descending=True,
    )
    return Page(
        items=[CoinTransactionResponse.model_validate(row[0]) for row in row_page.rows],
        next_cursor=row_page.next_cursor,
    )
