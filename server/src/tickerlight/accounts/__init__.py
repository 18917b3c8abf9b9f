"""Users, sign-in and account deletion."""
