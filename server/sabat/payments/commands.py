import typer

app = typer.Typer(help="Inspect the ledger.", no_args_is_help=True)
