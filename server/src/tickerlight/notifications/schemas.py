from pydantic import Field

from tickerlight.core.schemas import Schema
from tickerlight.notifications.models import DevicePlatform


class DeviceRequest(Schema):
    """`pushToken` is the native token: hexadecimal from APNs, base64url with a colon from FCM."""

    push_token: str = Field(pattern=r"^[A-Za-z0-9:_-]+$", max_length=1024)
    platform: DevicePlatform
