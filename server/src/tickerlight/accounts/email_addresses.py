from email_validator import validate_email


def normalize_email(email: str) -> str:
    """Return the one spelling of `email` that identifies an account, or raise ValueError."""
    # test_environment admits the reserved .test domain; receiving the code proves deliverability.
    address = validate_email(email.strip(), check_deliverability=False, test_environment=True)
    return address.normalized.lower()
