from app.errors import ApiError


class PracticeRouteNotFoundError(ApiError):
    status_code = 422
    code = "practice_route_not_found"


class NoDifferentPracticeRouteError(ApiError):
    status_code = 422
    code = "no_different_practice_route"


class InstructorRequiredError(ApiError):
    status_code = 403
    code = "instructor_required"


class InvalidPolylineError(ApiError):
    status_code = 422
    code = "invalid_polyline"


class GpxInvalidError(ApiError):
    status_code = 422
    code = "gpx_invalid"


class GpxEncodingError(ApiError):
    status_code = 422
    code = "gpx_bad_encoding"


class GpxEmptyError(ApiError):
    status_code = 422
    code = "gpx_empty"


class GpxHasEntitiesError(ApiError):
    status_code = 422
    code = "gpx_has_entities"


class GpxTooLargeError(ApiError):
    status_code = 413
    code = "gpx_too_large"


class GpxTooManyPointsError(ApiError):
    status_code = 422
    code = "gpx_too_many_points"


class GpxTooLongError(ApiError):
    status_code = 422
    code = "gpx_too_long"


class GpxOffRoadError(ApiError):
    status_code = 422
    code = "gpx_off_road"
