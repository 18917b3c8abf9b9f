from flask.cli import AppGroup

commands = AppGroup("insights", help="Evaluate insight setups.")
