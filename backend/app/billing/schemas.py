from datetime import datetime

from pydantic import BaseModel, ConfigDict, Field

from app.billing.gateway import ProductId, Store


class PurchaseProof(BaseModel):
    store: Store
    proof: str = Field(
        min_length=1,
        max_length=20_000,
        description="A StoreKit 2 signed transaction (JWS), or a Google Play purchase token.",
    )


class Entitlement(BaseModel):
    """The nullable fields describe the active subscription, if there is one."""

    is_premium: bool
    store: Store | None
    product_id: ProductId | None
    expires_at: datetime | None = Field(description="The end of the paid period; it may renew.")


class SubscriptionPublic(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    store: Store
    product_id: ProductId
    is_active: bool
    expires_at: datetime | None
