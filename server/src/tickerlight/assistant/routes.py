from tickerlight.core.api import create_blueprint

blueprint = create_blueprint("assistant", __name__)
