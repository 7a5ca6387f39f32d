"""Local development only: the dev entry, stand-ins for external services and test roads."""
