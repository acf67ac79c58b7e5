import httpx
from pydantic import BaseModel

from letter_calendar.enums import DevicePlatform
from letter_calendar.services import DeliveryError, Push, RecipientRefusedError

TIMEOUT_SECONDS = 5
PLATFORM_NUMBERS = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
# The reasons by which APNs says that a token will never work again.
PERMANENT_ERRORS = ("BadDeviceToken", "ExpiredToken", "Unregistered")


class GatewayFailure(BaseModel):
    error: str


class GatewayReply(BaseModel):
    counts: int
    """0 when the gateway has the platform switched off."""
    logs: list[GatewayFailure] | None = None
    """In its synchronous mode, gorush answers 200 and lists each failure here."""


class GatewayNotifier:
    """Posts to the operator's gorush gateway, whose endpoint is `/api/push`, if there is one."""

    def __init__(self, gateway_url: str | None, apns_topic: str) -> None:
        self.gateway_url = gateway_url
        self.apns_topic = apns_topic

    def send_push(self, push: Push) -> None:
        if self.gateway_url is None:
            return
        notification = {
            "tokens": [push.token],
            "platform": PLATFORM_NUMBERS[push.platform],
            "topic": self.apns_topic,
            "title": push.title,
            "message": push.body,
            "sound": "default",
            "collapse_id": push.review_id,
            "data": {"reviewId": push.review_id},
        }
        try:
            response = httpx.post(
                self.gateway_url, json={"notifications": [notification]}, timeout=TIMEOUT_SECONDS
            )
            reply = GatewayReply.model_validate_json(response.raise_for_status().content)
        except (httpx.HTTPError, ValueError) as error:
            raise DeliveryError(f"push gateway request failed: {type(error).__name__}") from error
        if reply.logs:
            # A network error quotes the URL of APNs, which ends in the device token.
            reason = reply.logs[0].error.replace(push.token, "<token>")
            error_class = RecipientRefusedError if reason in PERMANENT_ERRORS else DeliveryError
            raise error_class(f"push gateway reported error={reason!r}")
        if reply.counts == 0:
            raise DeliveryError(f"push gateway does not serve platform={push.platform}")
