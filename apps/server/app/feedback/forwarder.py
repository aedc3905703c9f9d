"""The background thread that polls the outbox. Each worker process runs one."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from threading import Event, Thread

from sqlalchemy import Engine
from sqlalchemy.exc import SQLAlchemyError

from app.feedback.mail import send_feedback_mail
from app.feedback.outbox import forward_next_feedback
from app.settings import Settings

logger = logging.getLogger(__name__)


@contextmanager
def run_forwarder(engine: Engine, settings: Settings) -> Iterator[None]:
    stop_event = Event()
    thread = Thread(target=poll_outbox, args=(engine, settings, stop_event), daemon=True)
    thread.start()
    try:
        yield
    finally:
        stop_event.set()
        thread.join()


def poll_outbox(engine: Engine, settings: Settings, stop_event: Event) -> None:
    send_feedback = partial(send_feedback_mail, settings)
    while not stop_event.is_set():
        try:
            if forward_next_feedback(engine, send_feedback):
                continue
        except SQLAlchemyError as error:
            logger.warning("Cannot poll the feedback outbox: %s", error)
        stop_event.wait(settings.feedback_poll_seconds)
