"""How a feature declares its background tasks."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Concatenate

from spalla.context import AppContext


@dataclass(frozen=True)
class Task:
    """An idempotent function that the worker runs, periodically if `interval` is set.

    `function` receives the context, then the arguments given to `JobQueue.enqueue`.
    """

    name: str
    function: Callable[Concatenate[AppContext, ...], object]
    interval: timedelta | None = None
    time_limit: timedelta = timedelta(minutes=30)
