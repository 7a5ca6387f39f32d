from app.errors import ApiError


class OutsideCoverageError(ApiError):
    status_code = 422
    code = "outside_coverage"


class NoRouteError(ApiError):
    status_code = 422
    code = "no_route"


class NoRouteWithoutMotorwaysError(ApiError):
    status_code = 422
    code = "no_route_without_motorways"
