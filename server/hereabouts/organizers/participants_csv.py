import csv
import io
from collections.abc import AsyncIterator, Iterable, Sequence

from sqlalchemy import bindparam, select

from hereabouts.core.database import SessionFactory
from hereabouts.core.pagination import PagedQuery, PageRequest
from hereabouts.core.time import convert_to_zone
from hereabouts.events.models import Event
from hereabouts.organizers.participants import JOIN_ORDER
from hereabouts.participations.models import Participation, ParticipationStatus
from hereabouts.users.models import PUBLIC_DISPLAY_NAME, User

BATCH_SIZE = 1000
HEADER = ("displayName", "joinedAt", "status")
# Without it, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
# Spreadsheets in some locales also accept the full-width forms of = + - @.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")

ROWS_QUERY = PagedQuery(
    select(PUBLIC_DISPLAY_NAME, Participation.joined_at)
    .join_from(Participation, User)
    .where(
        Participation.event_id == bindparam("event_id"),
        Participation.status == bindparam("status"),
    ),
    JOIN_ORDER,
)


def neutralize_formula(text: str) -> str:
    return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text


def format_rows(rows: Iterable[Sequence[str]]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue()


async def stream_participants_csv(
    session_factory: SessionFactory, event: Event, *, include_left: bool
) -> AsyncIterator[str]:
    """Yield the file in batches. A slow client holds no connection between them."""
    yield BYTE_ORDER_MARK + format_rows([HEADER])
    # One status at a time follows the index, which starts with the event and the status.
    for status in ParticipationStatus if include_left else [ParticipationStatus.JOINED]:
        page: PageRequest | None = PageRequest(limit=BATCH_SIZE)
        while page:
            async with session_factory() as session:
                row_page = await ROWS_QUERY.fetch_page(
                    session, page, event_id=event.id, status=status
                )
            yield format_rows(
                (
                    neutralize_formula(name),
                    convert_to_zone(joined_at, event.time_zone).isoformat(timespec="seconds"),
                    status,
                )
                for name, joined_at in row_page.rows
            )
            page = PageRequest(row_page.next_cursor, BATCH_SIZE) if row_page.next_cursor else None
