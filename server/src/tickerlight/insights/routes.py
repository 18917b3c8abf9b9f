from tickerlight.core.api import create_blueprint

blueprint = create_blueprint("insights", __name__)
