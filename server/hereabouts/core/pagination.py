"""Keyset pagination. A cursor is the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from hereabouts.core.errors import InvalidFieldsError
from hereabouts.core.schemas import NO_NUL_PATTERN, Schema, validate_year

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 1000

# A forged cursor must not carry a value that PostgreSQL refuses.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    datetime: Annotated[AwareDatetime, AfterValidator(validate_year)],
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    str: Annotated[str, StringConstraints(pattern=NO_NUL_PATTERN)],
}

ItemT = TypeVar("ItemT")


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


@dataclass(frozen=True)
class RowPage:
    rows: Sequence[Row[*tuple[Any, ...]]]
    next_cursor: str | None


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


def encode_cursor(*values: object) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    item_types = tuple(CURSOR_VALUE_TYPES.get(value_type, value_type) for value_type in value_types)
    return TypeAdapter(tuple[item_types])  # type: ignore[valid-type]


def decode_cursor(cursor: str, *value_types: type) -> tuple[Any, ...]:
    try:
        return get_cursor_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldsError({"cursor": "This list is out of date. Reload it."}) from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageRequest,
    *,
    sort_key: Sequence[ColumnElement[Any] | QueryableAttribute[Any]],
    descending: bool = False,
) -> RowPage:
    """Fetch one page of `statement`, ordered by `sort_key`, which must be unique and not null."""
    if page.cursor:
        values = decode_cursor(page.cursor, *(column.type.python_type for column in sort_key))
        cursor_key = tuple_(*map(literal, values, (column.type for column in sort_key)))
        row_key = tuple_(*sort_key)
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)

    result = await session.execute(
        statement.add_columns(*(column.label(None) for column in sort_key))
        .order_by(*(column.desc() if descending else column.asc() for column in sort_key))
        .limit(page.limit + 1)
    )
    column_count = len(result.keys()) - len(sort_key)
    frozen_result = result.freeze()
    keyed_rows = frozen_result().all()
    rows = frozen_result().columns(*range(column_count)).all()
    if len(rows) <= page.limit:
        return RowPage(rows, None)
    return RowPage(rows[:-1], encode_cursor(*keyed_rows[-2][column_count:]))
