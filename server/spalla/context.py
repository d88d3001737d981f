from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from spalla.database import create_database_engine
from spalla.mail.mailer import Mailer
from spalla.media.store import MediaStore
from spalla.queue import CeleryJobQueue, JobQueue
from spalla.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The resources that the API, the worker and the CLI pass to service functions."""

    settings: Settings
    engine: Engine
    media_store: MediaStore
    mailer: Mailer
    job_queue: JobQueue

    @contextmanager
    def begin(self) -> Iterator[Session]:
        """Run one transaction. Loaded objects stay readable after it commits."""
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session


def create_context(settings: Settings, media_store: MediaStore, mailer: Mailer) -> AppContext:
    engine = create_database_engine(
        settings.database_url.get_secret_value(), settings.database_pool_size
    )
    job_queue = CeleryJobQueue(settings.broker_url.get_secret_value())
    return AppContext(settings, engine, media_store, mailer, job_queue)
