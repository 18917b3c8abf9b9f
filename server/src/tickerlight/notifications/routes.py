from tickerlight.core.api import create_blueprint

blueprint = create_blueprint("notifications", __name__)
