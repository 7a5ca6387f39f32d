"""Authentication and the rate limits that depend on who is calling."""

import asyncio
from ipaddress import IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.errors import UnauthorizedError
from app.auth.principal import Principal
from app.auth.sessions import authenticate_token
from app.services import Services, ServicesDep

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

BearerDep = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def authenticate_and_rate_limit(services: Services, token: str) -> Principal:
    principal = authenticate_token(services.lookup_engine, services.settings, token)
    services.rate_limiter.consume(
        services.settings.account_rate_limit, f"account:{principal.user_id}"
    )
    return principal


async def get_principal(credentials: BearerDep, request: Request) -> Principal:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    services: Services = request.app.state.services
    return await asyncio.to_thread(authenticate_and_rate_limit, services, credentials.credentials)


PrincipalDep = Annotated[Principal, Depends(get_principal)]


def get_client_key(host: str) -> str:
    """Identify an IPv6 client by its network, since one subscriber holds a whole /64."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if not isinstance(address, IPv6Address):
        return host
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


def limit_sign_in_requests(request: Request, services: ServicesDep) -> None:
    client_key = get_client_key(request.client.host if request.client else "unknown")
    services.rate_limiter.consume(services.settings.sign_in_rate_limit, f"sign-in:{client_key}")
