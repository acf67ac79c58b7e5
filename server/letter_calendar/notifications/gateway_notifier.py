import httpx

from letter_calendar.enums import DevicePlatform
from letter_calendar.services import DeliveryError, Push, RecipientRefusedError

TIMEOUT_SECONDS = 5
PLATFORM_NUMBERS = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
# The reasons by which APNs says that a token will never work again.
PERMANENT_ERRORS = ("BadDeviceToken", "DeviceTokenNotForTopic", "Unregistered")


class GatewayNotifier:
    """Posts to the operator's gorush gateway, whose endpoint is `/api/push`."""

    def __init__(self, gateway_url: str | None, apns_topic: str) -> None:
        self.gateway_url = gateway_url
        self.apns_topic = apns_topic

    def send_push(self, push: Push) -> None:
        if self.gateway_url is None:
            raise RecipientRefusedError("PUSH_GATEWAY_URL is not set")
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
            # In its synchronous mode, gorush answers 200 and lists each failure under "logs".
            failures = response.raise_for_status().json().get("logs") or []
        except (httpx.HTTPError, ValueError) as error:
            raise DeliveryError(f"push gateway request failed: {type(error).__name__}") from error
        if failures:
            reason = failures[0].get("error")
            error_class = RecipientRefusedError if reason in PERMANENT_ERRORS else DeliveryError
            raise error_class(f"push gateway reported error={reason!r}")
