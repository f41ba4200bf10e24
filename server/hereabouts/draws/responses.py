"""Builds a draw's response for one viewer. Decides who sees the seed, the code and the winner."""

from collections.abc import Sequence

from hereabouts.core.time import convert_to_zone, get_current_time
from hereabouts.draws.models import Draw, DrawEntry, DrawStatus
from hereabouts.draws.schemas import DrawRedemption, DrawResponse, DrawViewerState, NumberRange
from hereabouts.draws.status import get_draw_status
from hereabouts.events.models import Event, EventStatus
from hereabouts.events.public_values import get_public_values
from hereabouts.media.posters import get_default_poster_key
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_optional_media_url
from hereabouts.users.models import User


def build_draw_response(
    draw: Draw, event: Event, viewer: User | None, entries: Sequence[DrawEntry]
) -> DrawResponse:
    """`entries` holds the viewer's entries in `draw` and all of its voided entries."""
    public_values = get_public_values(event)
    viewer_state = _build_viewer_state(draw, viewer, entries)
    is_organizer = viewer is not None and viewer.id == event.organizer_id
    redemption = DrawRedemption(
        instructions=draw.redemption_instructions,
        code=draw.redemption_code if viewer_state.is_winner else None,
        redeemed_at=draw.redeemed_at,
    )
    time_zone = event.time_zone if is_organizer else public_values.time_zone
    return DrawResponse(
        id=draw.id,
        event_id=event.id,
        event_title=public_values.title,
        organizer_id=event.organizer_id,
        prize=draw.prize,
        prize_image=build_optional_media_url(draw.prize_image_key, MediaSize.CARD),
        thumbnail_url=build_optional_media_url(_get_image_key(draw, event), MediaSize.THUMBNAIL),
        entry_cost=draw.entry_cost,
        max_entries_per_user=draw.max_entries_per_user,
        closes_at=convert_to_zone(draw.closes_at, time_zone),
        time_zone=time_zone,
        status=get_draw_status(draw.status, draw.closes_at, get_current_time()),
        is_event_published=event.status == EventStatus.PUBLISHED,
        cancel_reason=draw.cancel_reason,
        total_entries=draw.total_entries,
        voided_ranges=[NumberRange.model_validate(entry) for entry in entries if entry.voided_at],
        seed_hash=draw.seed_hash,
        seed=draw.seed.hex() if draw.status == DrawStatus.DRAWN else None,
        winning_number=draw.winning_number,
        viewer=viewer_state,
        redemption=redemption if viewer_state.is_winner or is_organizer else None,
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


def _get_image_key(draw: Draw, event: Event) -> str | None:
    if draw.prize_image_key:
        return draw.prize_image_key
    if event.image_keys:
        return event.image_keys[0]
    return get_default_poster_key(event.category_id) if event.category_id else None
