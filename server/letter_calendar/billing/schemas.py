from pydantic import Field

from letter_calendar.schemas import ApiModel


class EntitlementRefresh(ApiModel):
    receipt: str | None = Field(None, max_length=20_000, description="Opaque to the app.")
