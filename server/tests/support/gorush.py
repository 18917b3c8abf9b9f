import json

from werkzeug import Response

from tickerlight.notifications.models import DevicePlatform
from tickerlight.notifications.push_sender import Push


def build_push(push_token="phone", platform=DevicePlatform.IOS):
    return Push("7", push_token, platform, "Title", "Body", {"threadId": "thread-1"})


class FakeGorush:
    """Answers POST /api/push as Gorush does with `core.sync: true` and otherwise its defaults."""

    MAX_NOTIFICATION_COUNT = 100

    def __init__(self):
        self.accepted_notifications = []
        self.errors_by_token = {}
        self.is_available = True

    def handle_request(self, request):
        notifications = request.json["notifications"]
        if not self.is_available:
            return Response(status=503)
        if not 1 <= len(notifications) <= self.MAX_NOTIFICATION_COUNT:
            return Response(status=400)
        logs = []
        for notification in notifications:
            if error := self.errors_by_token.get(notification["tokens"][0]):
                failure = {"type": "failed-push", "token": "*****", "error": error}
                logs.append({"notif_id": notification["notif_id"], **failure})
            else:
                self.accepted_notifications.append(notification)
        body = {"success": "ok", "counts": len(notifications), "logs": logs}
        return Response(json.dumps(body), mimetype="application/json")
