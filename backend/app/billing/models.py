from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.billing.gateway import ProductId, Store
from app.clock import get_current_time
from app.columns import create_enum_type


class Subscription(SQLModel, table=True):
    """A store subscription as last verified. Its key binds it to one account."""

    store: Store = Field(primary_key=True, sa_type=create_enum_type(Store))
    reference: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE", index=True)
    product_id: ProductId = Field(sa_type=create_enum_type(ProductId))
    is_active: bool = False
    expires_at: datetime | None = None
    verified_at: datetime = Field(default_factory=get_current_time)
    next_check_at: datetime | None = Field(default=None, index=True)
