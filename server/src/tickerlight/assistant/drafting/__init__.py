"""What every answer is built from: its inputs, cards, shared wording and the number check."""
