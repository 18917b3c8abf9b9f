"""One module for each intent, which writes the cards and the text of its answers."""
