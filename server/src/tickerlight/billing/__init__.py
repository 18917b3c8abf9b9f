"""Store purchases and the Premium entitlement."""
