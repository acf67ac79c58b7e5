from letter_calendar.accounts.authentication import create_private_blueprint, get_user
from letter_calendar.accounts.schemas import Me
from letter_calendar.accounts.views import build_me
from letter_calendar.billing import service
from letter_calendar.billing.schemas import EntitlementRefresh

blueprint = create_private_blueprint("billing")


@blueprint.post("/entitlement/refresh")
@blueprint.input(EntitlementRefresh)
@blueprint.output(Me)
def refresh_entitlement(json_data: EntitlementRefresh) -> Me:
    service.refresh_entitlement(get_user(), json_data.receipt)
    return build_me(get_user())
