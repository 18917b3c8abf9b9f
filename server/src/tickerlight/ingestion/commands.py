from flask.cli import AppGroup

commands = AppGroup("market", help="Load market data.")
