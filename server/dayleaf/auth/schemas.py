from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from dayleaf.accounts.schemas import AccountResponse, TimeZone
from dayleaf.schemas import Omittable, Schema

MAX_PASSWORD_LENGTH = 128

Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=MAX_PASSWORD_LENGTH)]
Code = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class SignupRequest(Schema):
    email: Email
    password: NewPassword
    disclaimer_accepted: Omittable[bool] = None
    time_zone: Omittable[TimeZone] = None


class LoginRequest(Schema):
    email: Email
    password: Password


class CodeRequest(Schema):
    email: Email


class CodeVerification(Schema):
    email: Email
    code: Code
    disclaimer_accepted: Omittable[bool] = None
    time_zone: Omittable[TimeZone] = None


class PasswordUpdate(Schema):
    current_password: Omittable[Password] = None
    new_password: NewPassword


class SessionResponse(Schema):
    token: str
    user: AccountResponse
