"""Builds a draw's response for one viewer. Decides who sees the seed, the code and the winner."""

from typing import Any

from sqlalchemy import ColumnElement, Row, ScalarSelect, bindparam, case, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by, array

from hereabouts.core.time import convert_to_zone, get_current_time
from hereabouts.draws.models import Draw, DrawEntry, DrawStatus
from hereabouts.draws.schemas import DrawRedemption, DrawResponse
from hereabouts.draws.status import get_draw_status
from hereabouts.events.models import Event
from hereabouts.events.public_values import PUBLIC_TIME_ZONE, PUBLIC_TITLE
from hereabouts.media.posters import get_cover_key
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_optional_media_url

IS_VIEWER_ENTRY = DrawEntry.user_id == bindparam("viewer_id")
IS_VIEWER_WINNER = Draw.winner_user_id == bindparam("viewer_id")
IS_VIEWER_ORGANIZER = Event.organizer_id == bindparam("viewer_id")


def select_ranges(*conditions: ColumnElement[bool]) -> ScalarSelect[Any]:
    """Select the draw's matching entries as sorted [first_number, count] pairs, or null."""
    pair = array([DrawEntry.first_number, DrawEntry.count])
    return (
        select(func.array_agg(aggregate_order_by(pair, DrawEntry.first_number)))
        .where(DrawEntry.draw_id == Draw.id, *conditions)
        .scalar_subquery()
    )


# Plain columns, because a page of entities is much slower to load and read.
RESPONSE_COLUMNS = (
    Draw.id,
    Draw.event_id,
    Draw.prize,
    Draw.prize_image_key,
    Draw.entry_cost,
    Draw.max_entries_per_user,
    Draw.closes_at,
    Draw.status,
    Draw.cancel_reason,
    Draw.total_entries,
    Draw.seed_hash,
    Draw.winning_number,
    Draw.redemption_instructions,
    Draw.redeemed_at,
    case((Draw.status == DrawStatus.DRAWN, func.encode(Draw.seed, "hex"))).label("published_seed"),
    case((IS_VIEWER_WINNER, Draw.redemption_code)).label("viewer_code"),
    select_ranges(DrawEntry.voided_at.is_not(None)).label("voided_pairs"),
    select_ranges(IS_VIEWER_ENTRY).label("viewer_pairs"),
    func.coalesce(IS_VIEWER_WINNER, False).label("is_winner"),
    func.coalesce(IS_VIEWER_ORGANIZER, False).label("is_organizer"),
    Event.organizer_id,
    Event.category_id,
    Event.is_listed.label("is_event_published"),
    PUBLIC_TITLE.label("event_title"),
    case((IS_VIEWER_ORGANIZER, Event.time_zone), else_=PUBLIC_TIME_ZONE).label("time_zone"),
    func.coalesce(Draw.prize_image_key, Event.image_keys[1]).label("image_key"),
)


def build_draw_response(row: Row[*tuple[Any, ...]]) -> DrawResponse:
    """Build the response from a `row` that has `RESPONSE_COLUMNS`."""
    values = row._asdict()
    image_key = get_cover_key(values["image_key"], values["category_id"])
    derived_values = {
        "prize_image": build_optional_media_url(values["prize_image_key"], MediaSize.CARD),
        "thumbnail_url": build_optional_media_url(image_key, MediaSize.THUMBNAIL),
        "closes_at": convert_to_zone(values["closes_at"], values["time_zone"]),
        "status": get_draw_status(values["status"], values["closes_at"], get_current_time()),
        "voided_ranges": build_ranges(values["voided_pairs"] or []),
        "seed": values["published_seed"],
        "viewer": build_viewer_state(values),
        "redemption": build_redemption(values),
        "management": None,
    }
    return DrawResponse.model_validate(values | derived_values)


def build_viewer_state(values: dict[str, Any]) -> dict[str, Any]:
    bought_pairs = values["viewer_pairs"] or []
    valid_pairs = [pair for pair in bought_pairs if pair not in (values["voided_pairs"] or [])]
    return {
        "entry_count": sum(count for _, count in valid_pairs),
        "ranges": build_ranges(valid_pairs),
        "coins_spent": sum(count for _, count in bought_pairs) * values["entry_cost"],
        "is_winner": values["is_winner"],
    }


def build_redemption(values: dict[str, Any]) -> DrawRedemption | None:
    if not (values["is_winner"] or values["is_organizer"]):
        return None
    return DrawRedemption(
        instructions=values["redemption_instructions"],
        code=values["viewer_code"],
        redeemed_at=values["redeemed_at"],
    )


def build_ranges(pairs: list[list[int]]) -> list[dict[str, int]]:
    return [{"first_number": first_number, "count": count} for first_number, count in pairs]
