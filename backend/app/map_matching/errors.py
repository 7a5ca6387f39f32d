class LineOffRoadError(Exception):
    """No legal drive on the road graph follows the line."""


class LineTooLongError(Exception):
    """Matching the line would take more work than one request may use."""
