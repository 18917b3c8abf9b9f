"""The development entry point, fakes and test logins. Production runs without them."""
