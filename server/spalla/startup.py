import gc
from collections.abc import Iterator
from contextlib import contextmanager


@contextmanager
def skip_garbage_collection() -> Iterator[None]:
    """Exempt the objects created in the block from garbage collection, now and at exit.

    Imported modules live as long as the process, and scanning them is a large share of a short
    command's run time.
    """
    gc.disable()
    try:
        yield
    finally:
        gc.freeze()
        gc.enable()
