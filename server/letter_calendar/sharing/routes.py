from uuid import UUID

from letter_calendar.accounts.authentication import (
    create_private_blueprint,
    get_rate_limit_key,
    get_user,
)
from letter_calendar.cache import limiter
from letter_calendar.calendars.access import load_calendars
from letter_calendar.calendars.schemas import CalendarView
from letter_calendar.calendars.views import build_calendar_view
from letter_calendar.sharing import service
from letter_calendar.sharing.schemas import InviteList, MemberList, MemberView, NewInvite
from letter_calendar.sharing.views import build_invite_view, build_member_view

INVITE_RATE_LIMIT = "30 per day"

blueprint = create_private_blueprint("sharing")


@blueprint.get("/calendars/<uuid:calendar_id>/members")
@blueprint.output(MemberList)
def list_members(calendar_id: UUID) -> MemberList:
    members = service.list_members(get_user(), calendar_id)
    return MemberList(items=[build_member_view(member) for member in members], next_cursor=None)


@blueprint.post("/calendars/<uuid:calendar_id>/members")
@blueprint.input(NewInvite)
@blueprint.output(MemberView, status_code=201)
@limiter.limit(
    INVITE_RATE_LIMIT,
    key_func=get_rate_limit_key,
    error_message="You’ve sent a lot of invitations today. Try again tomorrow.",
)
def invite_member(calendar_id: UUID, json_data: NewInvite) -> MemberView:
    return build_member_view(service.invite_member(get_user(), calendar_id, json_data.email))


@blueprint.delete("/calendars/<uuid:calendar_id>/members/<uuid:member_id>")
@blueprint.output({}, status_code=204)
def remove_member(calendar_id: UUID, member_id: UUID) -> str:
    service.remove_member(get_user(), calendar_id, member_id)
    return ""


@blueprint.get("/invites")
@blueprint.output(InviteList)
def list_invites() -> InviteList:
    invites = service.list_invites(get_user())
    return InviteList(items=[build_invite_view(invite) for invite in invites], next_cursor=None)


@blueprint.post("/invites/<uuid:invite_id>/accept")
@blueprint.output(CalendarView)
def accept_invite(invite_id: UUID) -> CalendarView:
    invite = service.accept_invite(get_user(), invite_id)
    return build_calendar_view(load_calendars(get_user()), invite.calendar_id)


@blueprint.post("/invites/<uuid:invite_id>/decline")
@blueprint.output({}, status_code=204)
def decline_invite(invite_id: UUID) -> str:
    service.decline_invite(get_user(), invite_id)
    return ""
