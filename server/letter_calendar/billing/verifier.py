from letter_calendar.services import Entitlement


class StoredEntitlementVerifier:
    """Trusts only what the operator stored with `users set-tier`, never the client's receipt."""

    def verify_entitlement(self, stored: Entitlement, receipt: str | None) -> Entitlement:
        return stored
