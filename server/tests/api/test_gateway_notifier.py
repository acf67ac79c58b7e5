"""The production notifier, against a local server that answers as gorush does."""

import json

import pytest
from werkzeug import Response

from letter_calendar.enums import DevicePlatform
from letter_calendar.notifications.gateway_notifier import GatewayNotifier
from letter_calendar.services import DeliveryError, Push, RecipientRefusedError
from tests.api.support.servers import HOST, reserve_closed_port, run_http_server

PUSH = Push("device-token", DevicePlatform.IOS, "New event to review", "Disco", "review-1")


def build_reply(error=None):
    logs = [{"type": "failed-push", "platform": "ios", "token": PUSH.token, "error": error}]
    return Response(
        json.dumps({"success": "ok", "counts": 1, "logs": logs if error else []}),
        mimetype="application/json",
    )


def send_push(reply):
    """Return the body that the gateway received."""
    bodies = []

    def handle_request(request):
        bodies.append(request.json)
        return reply

    with run_http_server(handle_request) as port:
        GatewayNotifier(f"http://{HOST}:{port}/api/push", "com.example.app").send_push(PUSH)
    return bodies[0]


def test_push_is_posted_in_the_format_of_gorush():
    [notification] = send_push(build_reply())["notifications"]

    expected = {
        "tokens": ["device-token"],
        "platform": 1,
        "topic": "com.example.app",
        "title": "New event to review",
        "message": "Disco",
        "data": {"reviewId": "review-1"},
    }
    assert {name: notification[name] for name in expected} == expected


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param(Response(status=502), id="server error"),
        pytest.param(Response("<html>"), id="not JSON"),
        pytest.param(Response("[]"), id="not an object"),
        pytest.param(Response('{"counts": 0, "logs": []}'), id="platform switched off"),
        pytest.param(build_reply("ServiceUnavailable"), id="APNs down"),
        pytest.param(build_reply("DeviceTokenNotForTopic"), id="wrong APNS_TOPIC"),
    ],
)
def test_failure_can_be_retried(reply):
    with pytest.raises(DeliveryError):
        send_push(reply)


def test_failure_does_not_name_the_device_token():
    reply = build_reply(f'Post "https://apns.example/3/device/{PUSH.token}": timeout')

    with pytest.raises(DeliveryError) as failure:
        send_push(reply)

    assert PUSH.token not in str(failure.value)


@pytest.mark.parametrize("reason", ["BadDeviceToken", "Unregistered"])
def test_invalid_token_is_refused_for_good(reason):
    with pytest.raises(RecipientRefusedError):
        send_push(build_reply(reason))


def test_unreachable_gateway_can_be_retried():
    with reserve_closed_port() as port, pytest.raises(DeliveryError):
        GatewayNotifier(f"http://{HOST}:{port}/api/push", "com.example.app").send_push(PUSH)
