"""Word-prefix search of nearby events, by their text and their organizer's name.

A common word fills a page from the first events of the feed. A rare word does not, but then has
few nearby matches in the text index, which holds each event's grid cell as a word.
Each method is slow where the other is fast.
"""

from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    union,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.discovery import cards, listed_events
from hereabouts.discovery.queries import FeedQuery
from hereabouts.events.models import Event
from hereabouts.users.models import User

FEED_SCAN_LIMIT = 200


def build_prefix_query(operator: str) -> ScalarSelect[str]:
    """Join the words of `search_text`, which hold only letters and digits, into a tsquery.

    The result is NULL, and so matches nothing, when the text has no words.
    """
    words = cast(func.build_search_vector(bindparam("search_text", type_=Text)), Text)
    query_text = func.replace(func.nullif(words, ""), " ", f":* {operator} ", type_=Text) + ":*"
    return select(cast(query_text, TSQUERY)).scalar_subquery()


def build_match(vector: SQLColumnExpression[str], operator: str) -> ColumnElement[bool]:
    return vector.bool_op("@@")(build_prefix_query(operator))


MATCHES_ALL_WORDS = build_match(Event.search_vector.concat(User.search_vector), "&")
LOCAL_VECTOR = func.add_cell_lexeme(Event.search_vector, Event.grid_cell)
LOCAL_QUERY = build_prefix_query("&").op("&&")(cast(bindparam("cell_query", type_=Text), TSQUERY))
# An event matches by its own text alone, or with at least one word from its organizer's name.
TEXT_MATCHES = (
    union(
        select(Event.start_at, Event.id).where(
            Event.is_listed, LOCAL_VECTOR.bool_op("@@")(LOCAL_QUERY)
        ),
        select(Event.start_at, Event.id)
        .join(User)
        .where(
            Event.is_listed,
            # The literal lets a prepared statement use the partial index of organizers.
            User.role == literal_column("'organizer'"),
            build_match(User.search_vector, "|"),
            MATCHES_ALL_WORDS,
        ),
    )
    .order_by("start_at", "id")
    .subquery()
)


@cache
def select_matches_from_feed(exclude_interacted: bool) -> cards.AnySelect:
    conditions = listed_events.list_nearby_conditions(exclude_interacted)
    feed = listed_events.scan_grid(
        *conditions, listed_events.IS_AFTER_CURSOR, limit=FEED_SCAN_LIMIT
    )
    page = (
        select(feed)
        .join(Event, Event.id == feed.c.id)
        .join(User)
        .where(MATCHES_ALL_WORDS)
        .order_by(*feed.c)
        .limit(cards.ROW_LIMIT)
    )
    return listed_events.select_nearby_cards(page.subquery())


@cache
def select_matches_from_indexes(exclude_interacted: bool) -> cards.AnySelect:
    conditions = listed_events.list_nearby_conditions(exclude_interacted)
    matches = listed_events.filter_events(TEXT_MATCHES, *conditions, listed_events.IS_AFTER_CURSOR)
    page = matches.order_by(*matches.selected_columns).limit(cards.ROW_LIMIT)
    return listed_events.select_nearby_cards(page.subquery())


async def fetch_search_rows(
    session: AsyncSession, query: FeedQuery, feed_parameters: cards.Parameters
) -> list[dict[str, Any]]:
    parameters = feed_parameters | {"search_text": query.q}
    statement = select_matches_from_feed(query.exclude_interacted)
    rows = await cards.fetch_rows(session, statement, parameters)
    if len(rows) > query.limit:
        return rows
    parameters["cell_query"] = " | ".join(f"#{cell}" for cell in parameters["cells"])
    statement = select_matches_from_indexes(query.exclude_interacted)
    return await cards.fetch_rows(session, statement, parameters)
