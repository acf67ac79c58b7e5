from datetime import datetime
from typing import List, Literal  # noqa: UP035  (APIFlask finds file lists by `typing.List`)
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from letter_calendar.enums import FailureCode, OutcomeKind, SourceStatus
from letter_calendar.events.schemas import EventFields, SourceSummary
from letter_calendar.extraction.types import EvidenceField
from letter_calendar.pagination import PageQuery
from letter_calendar.schemas import ApiModel

ScanStatus = Literal["added", "review", "duplicate", "failed", "processing"]


class ScanUpload(ApiModel):
    file: List[UploadFile] = Field(min_length=1, description="One PDF, or up to 10 images.")  # noqa: UP006
    calendar_id: UUID | None = Field(None, description="Absent means the default calendar.")
    kind: Literal["photo", "camera", "pdf", "screenshot"] = "photo"


class ScanResult(ApiModel):
    status: ScanStatus = Field(description="`added` wins over `review`, which wins over the rest.")
    source_item_id: UUID
    event_id: UUID | None
    review_id: UUID | None
    event_ids: list[UUID]
    review_ids: list[UUID]
    error: str | None


class SpanView(ApiModel):
    """Code point offsets into `original.bodyText`; `end` is exclusive."""

    start: int
    end: int


class BoxView(ApiModel):
    """A rectangle on `original.pages[pageIndex]`, in fractions of the page's size."""

    page_index: int
    left: float
    top: float
    width: float
    height: float


class EvidenceView(ApiModel):
    field: EvidenceField
    span: SpanView | None
    box: BoxView | None


class OutcomeView(ApiModel):
    """What became of one event in an item."""

    id: UUID
    kind: OutcomeKind
    message: str = Field(description='Such as "Added to Family" or "Already in Family".')
    fields: EventFields
    calendar_id: UUID | None
    event_id: UUID | None = Field(description="Null once the event is deleted.")
    review_id: UUID | None
    source: SourceSummary
    evidence: list[EvidenceView] = Field(default_factory=list)
    created_at: datetime


class OutcomePage(ApiModel):
    items: list[OutcomeView]
    next_cursor: str | None


class PageView(ApiModel):
    path: str = Field(description="API path of the JPEG preview. It needs the bearer token.")
    width: int
    height: int


class Original(ApiModel):
    body_text: str | None
    pages: list[PageView]


class SourceItemView(SourceSummary):
    status: SourceStatus
    error: str | None
    error_code: FailureCode | None
    link: str | None = Field(description="Confirms Gmail's forwarding; on Google's own hosts.")


class SourceItemDetail(SourceItemView):
    original: Original
    result: ScanResult | None = Field(description="Null unless the caller sent the item.")
    outcomes: list[OutcomeView] = Field(description="Empty unless the caller sent the item.")


class SourceItemPage(ApiModel):
    items: list[SourceItemView]
    next_cursor: str | None


class SourceItemQuery(PageQuery):
    status: SourceStatus | None = None


class MediaQuery(ApiModel):
    page: int | None = Field(None, ge=0, description="Index of a preview. Absent means the file.")
