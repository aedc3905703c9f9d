from typing import Literal

from fastapi import APIRouter
from sqlmodel import Session, select

from app.dependencies import EngineDependency
from app.validation import ApiModel, ErrorResponse

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses={503: {"model": ErrorResponse}})
def get_health(engine: EngineDependency) -> Health:
    """Check that the database answers a query."""
    with Session(engine) as session:
        session.exec(select(1))
    return Health(status="ok")
