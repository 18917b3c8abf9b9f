from tickerlight.core.settings import EnvironmentSettings


class PushGatewaySettings(EnvironmentSettings):
    push_gateway_url: str


class GatewayPushSender:
    def __init__(self, settings: PushGatewaySettings) -> None:
        self._settings = settings
