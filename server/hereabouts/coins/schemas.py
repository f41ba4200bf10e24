from datetime import datetime
from uuid import UUID

from hereabouts.coins.models import CoinReason
from hereabouts.core.schemas import Schema


class CoinTransactionResponse(Schema):
    id: UUID
    amount: int
    reason: CoinReason
    ref_id: str
    description: str
    created_at: datetime


class CoinCredit(Schema):
    amount: int
    coin_balance: int
