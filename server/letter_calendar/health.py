from http import HTTPStatus

from apiflask import APIBlueprint
from pydantic import Field
from redis import RedisError
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from letter_calendar.cache import get_redis
from letter_calendar.database import db, get_current_time
from letter_calendar.enums import SourceStatus
from letter_calendar.ingestion.models import SourceItem
from letter_calendar.openapi import describe_response
from letter_calendar.schemas import ApiModel

blueprint = APIBlueprint("health", __name__)


class Health(ApiModel):
    database: bool
    broker: bool
    oldest_unprocessed_seconds: float | None = Field(description="Null when nothing is waiting.")


def is_broker_reachable() -> bool:
    try:
        return bool(get_redis().ping())
    except RedisError:
        return False


@blueprint.get("/health")
@blueprint.output(Health)
@blueprint.doc(responses=describe_response(503, "The database is unreachable", Health))
def get_health() -> tuple[Health, int]:
    """Without the broker the API still serves and accepts items, so that is not a 503."""
    health = Health(database=True, broker=is_broker_reachable(), oldest_unprocessed_seconds=None)
    try:
        oldest_time = db.session.scalar(
            select(func.min(SourceItem.received_at)).filter_by(status=SourceStatus.PROCESSING)
        )
    except OperationalError:
        health.database = False
        return health, HTTPStatus.SERVICE_UNAVAILABLE
    if oldest_time:
        health.oldest_unprocessed_seconds = (get_current_time() - oldest_time).total_seconds()
    return health, HTTPStatus.OK
