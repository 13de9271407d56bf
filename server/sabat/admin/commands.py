import typer

app = typer.Typer(help="Administer the marketplace.", no_args_is_help=True)
