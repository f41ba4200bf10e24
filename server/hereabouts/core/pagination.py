"""Keyset pagination. A cursor is the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache, cached_property
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Integer, Row, Select, bindparam, tuple_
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

SortKey = Sequence[ColumnElement[Any] | QueryableAttribute[Any]]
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


@dataclass(frozen=True, eq=False)
class PagedQuery:
    """`statement` in the order of `sort_key`, which must be unique and not null.

    One at module level, with `bindparam` for its values, builds its SQL only once. An `aliased`
    entity in `statement` needs a name.
    """

    statement: Select[*tuple[Any, ...]]
    sort_key: SortKey
    descending: bool = False

    @cached_property
    def first_page_statement(self) -> Select[*tuple[Any, ...]]:
        return (
            self.statement.add_columns(*(column.label(None) for column in self.sort_key))
            .order_by(*(column.desc() if self.descending else column for column in self.sort_key))
            .limit(bindparam("page_row_limit", type_=Integer))
        )

    @cached_property
    def later_page_statement(self) -> Select[*tuple[Any, ...]]:
        row_key = tuple_(*self.sort_key)
        cursor_key = tuple_(
            *(
                bindparam(f"cursor_{index}", type_=column.type)
                for index, column in enumerate(self.sort_key)
            )
        )
        return self.first_page_statement.where(
            row_key < cursor_key if self.descending else row_key > cursor_key
        )

    async def fetch_page(
        self, session: AsyncSession, page: PageRequest, **parameters: object
    ) -> RowPage:
        statement = self.first_page_statement
        if page.cursor:
            statement = self.later_page_statement
            values = decode_cursor(
                page.cursor, *(column.type.python_type for column in self.sort_key)
            )
            parameters |= {f"cursor_{index}": value for index, value in enumerate(values)}

        result = await session.execute(statement, parameters | {"page_row_limit": page.limit + 1})
        column_count = len(result.keys()) - len(self.sort_key)
        frozen_result = result.freeze()
        rows = frozen_result().columns(*range(column_count)).all()
        if len(rows) <= page.limit:
            return RowPage(rows, None)
        last_row = frozen_result().all()[page.limit - 1]
        return RowPage(rows[: page.limit], encode_cursor(*last_row[column_count:]))
