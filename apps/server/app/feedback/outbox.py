"""The feedback outbox: rows are committed first and forwarded later, at least once."""

import logging
from collections.abc import Callable
from datetime import UTC, datetime, timedelta

from sqlalchemy import Engine
from sqlmodel import Session, col, func, select

from app.database import AdvisoryLock, acquire_lock
from app.feedback.schemas import Feedback
from app.feedback.tables import FeedbackRow

# The last delay repeats until the message is sent.
RETRY_DELAY_MINUTES = (1, 2, 4, 8, 16, 32, 60)

logger = logging.getLogger(__name__)

SendFeedback = Callable[[FeedbackRow], None]


class HourlyLimitError(Exception):
    pass


def enqueue_feedback(engine: Engine, feedback: Feedback, hourly_limit: int) -> None:
    with Session(engine) as session, session.begin():
        # Without the lock, concurrent requests could all read a count below `hourly_limit`.
        acquire_lock(session, AdvisoryLock.FEEDBACK_LIMIT)
        now = datetime.now(UTC)
        recent_count = session.exec(
            select(func.count()).where(FeedbackRow.created_at > now - timedelta(hours=1))
        ).one()
        if recent_count >= hourly_limit:
            raise HourlyLimitError
        session.add(
            FeedbackRow.model_validate(feedback, update={"created_at": now, "next_attempt_at": now})
        )


def forward_next_feedback(engine: Engine, send_feedback: SendFeedback) -> bool:
    """Attempt the message that has been due longest. Return False if none is due.

    The row stays locked during `send_feedback`, so other workers skip it. If this process dies,
    PostgreSQL releases the lock and the row is due again.
    """
    with Session(engine) as session, session.begin():
        row = session.exec(
            select(FeedbackRow)
            .where(col(FeedbackRow.sent_at).is_(None))
            .where(FeedbackRow.next_attempt_at <= datetime.now(UTC))
            .order_by(col(FeedbackRow.next_attempt_at))
            .limit(1)
            .with_for_update(skip_locked=True)
        ).first()
        if row is None:
            return False
        row.attempt_count += 1
        try:
            send_feedback(row)
        except Exception as error:
            # Any failure must reschedule the row, or it would block the rest.
            row.next_attempt_at = datetime.now(UTC) + get_retry_delay(row.attempt_count)
            logger.warning(
                "Attempt %d to send feedback %s failed: %s", row.attempt_count, row.id, error
            )
        else:
            row.sent_at = datetime.now(UTC)
    return True


def get_retry_delay(attempt_count: int) -> timedelta:
    index = min(attempt_count, len(RETRY_DELAY_MINUTES)) - 1
    return timedelta(minutes=RETRY_DELAY_MINUTES[index])
