from fastapi import APIRouter
from sqlalchemy import bindparam, select

from hereabouts.auth.dependencies import CurrentUser
from hereabouts.coins.models import CoinTransaction
from hereabouts.coins.schemas import CoinTransactionResponse
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.pagination import Page, PagedQuery, PageQuery

TRANSACTIONS_QUERY = PagedQuery(
    select(*CoinTransaction.__table__.columns).where(
        CoinTransaction.user_id == bindparam("user_id")
    ),
    sort_key=(CoinTransaction.created_at, CoinTransaction.id),
    descending=True,
)

router = APIRouter(tags=["Coins"])


@router.get("/me/coin-transactions")
async def list_coin_transactions(
    session: DatabaseSession, user: CurrentUser, page: PageQuery
) -> Page[CoinTransactionResponse]:
    """List the user's ledger, newest first."""
    row_page = await TRANSACTIONS_QUERY.fetch_page(session, page, user_id=user.id)
    return Page(
        items=[CoinTransactionResponse.model_validate(row) for row in row_page.rows],
        next_cursor=row_page.next_cursor,
    )
