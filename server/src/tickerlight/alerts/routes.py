from tickerlight.core.api import create_blueprint

blueprint = create_blueprint("alerts", __name__)
