from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, BeforeValidator, EmailStr, Field

from app.text import NormalizedText


def remove_separators(value: object) -> object:
    return "".join(value.replace("-", " ").split()) if isinstance(value, str) else value


EmailAddress = Annotated[EmailStr, Field(max_length=254), NormalizedText, AfterValidator(str.lower)]
SignInCode = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_separators)]


class EmailCodeRequest(BaseModel):
    email: EmailAddress


class EmailCodeVerification(BaseModel):
    email: EmailAddress
    code: SignInCode


class AppleCredential(BaseModel):
    identity_token: str = Field(min_length=1, max_length=8000)
    authorization_code: str = Field(min_length=1, max_length=1000)
    nonce: str = Field(
        min_length=1, max_length=256, description="The raw nonce. The token holds its SHA-256."
    )


class SessionToken(BaseModel):
    token: str
    account_id: UUID = Field(description="The profile's id.")
