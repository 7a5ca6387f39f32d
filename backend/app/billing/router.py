from fastapi import APIRouter

from app.auth.dependencies import PrincipalDep
from app.billing import service
from app.billing.schemas import Entitlement, PurchaseProof
from app.database import open_session
from app.request_session import SessionDep
from app.services import ServicesDep

router = APIRouter(prefix="/billing", tags=["billing"])


@router.post("/verify")
def verify_purchase(
    body: PurchaseProof, principal: PrincipalDep, services: ServicesDep
) -> Entitlement:
    """Verify a purchase or a restore with its store, and return the resulting entitlement.

    A genuine subscription that is pending, expired or refunded grants nothing. A refusal is 400
    `invalid_proof`, 409 `purchase_owned_by_another_account` or 503 `store_unavailable`.
    """
    services.rate_limiter.consume(
        services.settings.billing_rate_limit, f"billing:{principal.user_id}"
    )
    gateway = service.get_gateway(services, body.store)
    reference = gateway.resolve_proof(body.proof)
    status = gateway.fetch_status(reference)
    # Opened after the store's reply, so that a slow reply does not occupy a request session.
    with open_session(services.engine) as session:
        service.bind_subscription(
            session, services, principal.user_id, body.store, reference, status
        )
        return service.get_entitlement(session, principal.user_id)


@router.get("/entitlement")
def get_entitlement(principal: PrincipalDep, session: SessionDep) -> Entitlement:
    return service.get_entitlement(session, principal.user_id)
