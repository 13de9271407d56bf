import typer

app = typer.Typer(help="Check, import and export catalog files.", no_args_is_help=True)
