from tickerlight.core.api import create_blueprint

blueprint = create_blueprint("billing", __name__)
