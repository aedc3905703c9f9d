from fastapi import APIRouter, HTTPException, status

from app.dependencies import EngineDependency, SettingsDependency
from app.feedback.outbox import HourlyLimitError, enqueue_feedback
from app.feedback.schemas import Feedback
from app.validation import ErrorResponse

router = APIRouter(tags=["feedback"])


@router.post(
    "/feedback",
    status_code=status.HTTP_204_NO_CONTENT,
    responses={
        413: {"description": "Content Too Large"},
        429: {"model": ErrorResponse},
        503: {"model": ErrorResponse},
    },
)
def submit_feedback(
    feedback: Feedback, engine: EngineDependency, settings: SettingsDependency
) -> None:
    """Store feedback. It is committed before the response and mailed to the developer later."""
    try:
        enqueue_feedback(engine, feedback, settings.feedback_hourly_limit)
    except HourlyLimitError as error:
        raise HTTPException(
            status.HTTP_429_TOO_MANY_REQUESTS, "Hourly feedback limit reached"
        ) from error
