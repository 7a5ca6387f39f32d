from app.errors import ApiError


class PremiumRequiredError(ApiError):
    status_code = 403
    code = "premium_required"


class InvalidProofError(ApiError):
    status_code = 400
    code = "invalid_proof"


class PurchaseOwnedByAnotherAccountError(ApiError):
    status_code = 409
    code = "purchase_owned_by_another_account"


class StoreUnavailableError(ApiError):
    status_code = 503
    code = "store_unavailable"
