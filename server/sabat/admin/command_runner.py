"""Runs an admin function for the command line: validates its input, identifies the admin, and prints JSON."""

import asyncio
from collections.abc import Awaitable, Callable, Coroutine
from typing import Annotated, Any

import typer
from pydantic import BaseModel, Field, ValidationError
from pydantic_core import to_json
from sqlmodel import col, select

from sabat.accounts.models import User
from sabat.admin.audit import AdminContext
from sabat.admin.schemas import PhoneInput
from sabat.core.clock import SystemClock
from sabat.core.command_line import open_command_session
from sabat.core.errors import AppError, ForbiddenError
from sabat.core.idempotency import IdempotencyKey


class KeyInput(BaseModel):
    key: Annotated[IdempotencyKey, Field(alias="key", validation_alias="key")]


def parse_input[Model: BaseModel](model: type[Model], **values: object) -> Model:
    """Apply the API's input rules to command arguments."""
    try:
        return model.model_validate(values)
    except ValidationError as error:
        problems = (": ".join([*map(str, failure["loc"]), failure["msg"]]) for failure in error.errors())
        raise typer.BadParameter("; ".join(problems)) from error


def parse_phone(text: str) -> str:
    return parse_input(PhoneInput, phone=text).phone


def parse_key(text: str) -> str:
    return parse_input(KeyInput, key=text).key


def print_result(coroutine: Coroutine[Any, Any, object]) -> None:
    try:
        result = asyncio.run(coroutine)
    except AppError as error:
        typer.echo(f"{error.code}: {error.message}", err=True)
        raise typer.Exit(1) from error
    typer.echo(to_json(result, indent=2).decode())


def run_as_admin[*Arguments](
    admin_phone: str, function: Callable[[AdminContext, *Arguments], Awaitable[object]], *arguments: *Arguments
) -> None:
    phone = parse_phone(admin_phone)

    async def run_transaction() -> object:
        async with open_command_session() as session:
            admin = (await session.exec(select(User).where(User.phone == phone, col(User.is_admin)))).first()
            if admin is None:
                raise ForbiddenError(f"--admin must be the phone of an admin, got {phone}")
            return await function(AdminContext(session, admin.id, SystemClock().now()), *arguments)

    print_result(run_transaction())
