from tickerlight.accounts.google import InvalidGoogleTokenError

TOKEN_PREFIX = "fake-google:"


class FakeGoogleTokenVerifier:
    """Accepts the ID tokens of the app's fake Google sign-in: "fake-google:<email>"."""

    def verify_id_token(self, id_token: str) -> str:
        if not id_token.startswith(TOKEN_PREFIX):
            raise InvalidGoogleTokenError
        return id_token.removeprefix(TOKEN_PREFIX)
