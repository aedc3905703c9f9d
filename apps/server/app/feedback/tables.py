from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel


class FeedbackRow(SQLModel, table=True):
    __tablename__ = "feedback_outbox"
    __table_args__ = (
        Index(
            "ix_feedback_outbox_pending",
            "next_attempt_at",
            postgresql_where=text("sent_at IS NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    message: str
    app_version: str
    platform: str
    created_at: datetime = Field(index=True)
    attempt_count: int = 0
    next_attempt_at: datetime
    sent_at: datetime | None = None
