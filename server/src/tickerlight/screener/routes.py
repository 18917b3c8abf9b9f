from tickerlight.core.api import create_blueprint

blueprint = create_blueprint("screener", __name__)
