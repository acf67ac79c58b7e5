from datetime import datetime
from uuid import UUID

from letter_calendar.enums import MemberState
from letter_calendar.schemas import ApiModel, EmailAddress


class NewInvite(ApiModel):
    email: EmailAddress


class MemberView(ApiModel):
    id: UUID
    invite_email: str
    state: MemberState
    can_edit: bool
    invited_at: datetime


class MemberList(ApiModel):
    items: list[MemberView]
    next_cursor: None


class InviteView(ApiModel):
    id: UUID
    calendar_name: str
    calendar_color: str
    owner_email: str
    invited_at: datetime


class InviteList(ApiModel):
    items: list[InviteView]
    next_cursor: None
