from app.errors import ApiError


class RoadDataImportError(Exception):
    """The import cannot continue. The message tells the operator which input is at fault."""


class RoadDataUnavailableError(ApiError):
    status_code = 503
    code = "road_data_unavailable"
