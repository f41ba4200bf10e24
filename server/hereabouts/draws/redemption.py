import secrets
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import InvalidFieldsError
from hereabouts.core.time import get_current_time
from hereabouts.draws import errors
from hereabouts.draws.models import Draw
from hereabouts.draws.service import select_draws_for_update
from hereabouts.events.models import Event
from hereabouts.users.models import User

# Omits 0, 1, I, L and O, which are confused when a code is read out or typed.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_GROUP_COUNT = 2
CODE_GROUP_LENGTH = 4


def generate_redemption_code() -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH))
        for _ in range(CODE_GROUP_COUNT)
    )


async def redeem_prize(session: AsyncSession, organizer: User, draw_id: UUID, code: str) -> None:
    """Record that the winner has collected the prize, if `code` is the winner's."""
    draw = await session.scalar(
        select_draws_for_update(Draw.id == draw_id, Event.organizer_id == organizer.id).join(Event)
    )
    if draw is None:
        raise errors.DrawNotFoundError
    if draw.redemption_code is None:
        raise errors.DrawNotDrawnError
    if draw.redeemed_at:
        raise errors.PrizeAlreadyRedeemedError
    if not secrets.compare_digest(normalize_code(code), normalize_code(draw.redemption_code)):
        raise InvalidFieldsError({"code": "That isn't the winner's code. Check it and try again."})

    draw.redeemed_at = get_current_time()


def normalize_code(code: str) -> bytes:
    return "".join(filter(str.isalnum, code.upper())).encode()
