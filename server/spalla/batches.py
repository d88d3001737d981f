"""Iteration for periodic jobs, in bounded memory and without a long transaction."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import Select

from spalla.context import AppContext

BATCH_SIZE = 500


def iterate_ids(context: AppContext, statement: Select[UUID]) -> Iterator[UUID]:
    """Yield each distinct id that `statement` selects. No connection is held during a yield."""
    id_column = statement.selected_columns[0]
    first_batch = statement.distinct().order_by(id_column).limit(BATCH_SIZE)
    batch = first_batch
    while True:
        with context.begin() as session:
            ids = session.scalars(batch).all()
        yield from ids
        if len(ids) < BATCH_SIZE:
            return
        batch = first_batch.where(id_column > ids[-1])
