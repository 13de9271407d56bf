import asyncio

import typer

from sabat.core.command_line import open_command_session
from sabat.payments.verification import find_ledger_violations

app = typer.Typer(help="Inspect the ledger.", no_args_is_help=True)


async def fetch_violations() -> list[str]:
    async with open_command_session() as session:
        return await find_ledger_violations(session)


@app.command("verify")
def verify_ledger() -> None:
    """Check that the ledger balances and agrees with orders, payments and refunds. Exits with 1 if it does not."""
    violations = asyncio.run(fetch_violations())
    print("\n".join(violations) or "The ledger is consistent.")
    raise typer.Exit(1 if violations else 0)
