"""Index an event's words together with its grid cell, so that a search reads nearby events only."""

from alembic import op

revision = "0006"
down_revision = "0005"

# A word holds only letters and digits, so no search text can match the cell's lexeme.
CREATE_FUNCTION = """
CREATE FUNCTION add_cell_lexeme(words tsvector, grid_cell integer) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN words || array_to_tsvector(ARRAY['#' || grid_cell::text])
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTION)
    op.drop_index("ix_events_search_vector")
    op.execute(
        "CREATE INDEX ix_events_search ON events"
        " USING gin (add_cell_lexeme(search_vector, grid_cell)) WHERE is_listed"
    )


def downgrade() -> None:
    op.drop_index("ix_events_search")
    op.execute(
        "CREATE INDEX ix_events_search_vector ON events USING gin (search_vector) WHERE is_listed"
    )
    op.execute("DROP FUNCTION add_cell_lexeme")
