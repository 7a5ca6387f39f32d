from typing import Annotated

from fastapi import Depends, Header

from app.auth.dependencies import PrincipalDep
from app.request_session import SessionDep
from app.services import ServicesDep
from app.writes.service import AccountWrite

IdempotencyKey = Annotated[
    str | None,
    Header(
        alias="Idempotency-Key",
        pattern=r"^[!-~]{1,100}$",
        description="Unique per write. A repeat changes nothing and returns the current state.",
    ),
]


async def get_account_write(
    principal: PrincipalDep,
    session: SessionDep,
    services: ServicesDep,
    idempotency_key: IdempotencyKey = None,
) -> AccountWrite:
    return AccountWrite(session, principal.user_id, idempotency_key, services.live_updates)


AccountWriteDep = Annotated[AccountWrite, Depends(get_account_write)]
