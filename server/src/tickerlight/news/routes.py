from tickerlight.core.api import create_blueprint

blueprint = create_blueprint("news", __name__)
