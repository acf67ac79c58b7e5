from letter_calendar.calendars.access import CalendarAccess
from letter_calendar.enums import MemberState
from letter_calendar.sharing.models import CalendarMember
from letter_calendar.sharing.schemas import InviteView, MemberView


def build_member_view(member: CalendarMember) -> MemberView:
    is_accepted = member.state == MemberState.ACCEPTED
    return MemberView(
        id=member.id,
        invite_email=member.invite_email,
        state=member.state,
        can_edit=is_accepted and CalendarAccess(member.calendar, member.id).can_edit,
        invited_at=member.invited_at,
    )


def build_invite_view(invite: CalendarMember) -> InviteView:
    return InviteView(
        id=invite.id,
        calendar_name=invite.calendar.name,
        calendar_color=invite.calendar.color,
        owner_email=invite.calendar.owner.email,
        invited_at=invite.invited_at,
    )
