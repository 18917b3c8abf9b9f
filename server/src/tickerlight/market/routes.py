from tickerlight.core.api import create_blueprint

blueprint = create_blueprint("market", __name__)
