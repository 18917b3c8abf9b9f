"""The securities that a user follows."""
