"""Builds a draw's response for one viewer. Decides who sees the seed, the code and the winner."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, func

from hereabouts.core.time import convert_to_zone, get_current_time
from hereabouts.draws.models import Draw, DrawEntry, DrawStatus
from hereabouts.draws.schemas import DrawRedemption, DrawResponse, DrawViewerState, NumberRange
from hereabouts.draws.status import get_draw_status
from hereabouts.events.models import Event, EventStatus
from hereabouts.events.public_values import PUBLIC_TIME_ZONE, PUBLIC_TITLE
from hereabouts.media.posters import get_default_poster_key
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_optional_media_url
from hereabouts.users.models import User

RESPONSE_COLUMNS = (
    Draw,
    Event.organizer_id,
    Event.category_id,
    (Event.status == EventStatus.PUBLISHED).label("is_event_published"),
    PUBLIC_TITLE.label("event_title"),
    PUBLIC_TIME_ZONE.label("public_time_zone"),
    Event.time_zone.label("latest_time_zone"),
    func.coalesce(Draw.prize_image_key, Event.image_keys[1]).label("image_key"),
)


def build_draw_response(
    row: Row[*tuple[Any, ...]], viewer: User | None, entries: Sequence[DrawEntry]
) -> DrawResponse:
    """`row` has `RESPONSE_COLUMNS`; `entries` has the viewer's entries and all voided entries."""
    draw: Draw = row.Draw
    viewer_state = _build_viewer_state(draw, viewer, entries)
    is_organizer = viewer is not None and viewer.id == row.organizer_id
    redemption = None
    if viewer_state.is_winner or is_organizer:
        redemption = DrawRedemption(
            instructions=draw.redemption_instructions,
            code=draw.redemption_code if viewer_state.is_winner else None,
            redeemed_at=draw.redeemed_at,
        )
    time_zone = row.latest_time_zone if is_organizer else row.public_time_zone
    image_key = row.image_key or (row.category_id and get_default_poster_key(row.category_id))
    return DrawResponse(
        id=draw.id,
        event_id=draw.event_id,
        event_title=row.event_title,
        organizer_id=row.organizer_id,
        prize=draw.prize,
        prize_image=build_optional_media_url(draw.prize_image_key, MediaSize.CARD),
        thumbnail_url=build_optional_media_url(image_key, MediaSize.THUMBNAIL),
        entry_cost=draw.entry_cost,
        max_entries_per_user=draw.max_entries_per_user,
        closes_at=convert_to_zone(draw.closes_at, time_zone),
        time_zone=time_zone,
        status=get_draw_status(draw.status, draw.closes_at, get_current_time()),
        is_event_published=row.is_event_published,
        cancel_reason=draw.cancel_reason,
        total_entries=draw.total_entries,
        voided_ranges=[NumberRange.model_validate(entry) for entry in entries if entry.voided_at],
        seed_hash=draw.seed_hash,
        seed=draw.seed.hex() if draw.status == DrawStatus.DRAWN else None,
        winning_number=draw.winning_number,
        viewer=viewer_state,
        redemption=redemption,
        management=None,
    )


def _build_viewer_state(
    draw: Draw, viewer: User | None, entries: Sequence[DrawEntry]
) -> DrawViewerState:
    own_entries = [entry for entry in entries if viewer and entry.user_id == viewer.id]
    valid_entries = [entry for entry in own_entries if entry.voided_at is None]
    return DrawViewerState(
        entry_count=sum(entry.count for entry in valid_entries),
        ranges=[NumberRange.model_validate(entry) for entry in valid_entries],
        coins_spent=sum(entry.count for entry in own_entries) * draw.entry_cost,
        is_winner=viewer is not None and viewer.id == draw.winner_user_id,
    )
