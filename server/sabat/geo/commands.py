import typer

app = typer.Typer(help="Manage geodata.", no_args_is_help=True)
