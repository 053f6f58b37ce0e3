"""The `marvento` command."""

import json
from pathlib import Path

import typer

from marvento.api import create_api

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def describe_commands() -> None:
    """Run and administer the Marvento server. Settings come from environment variables."""


@app.command()
def export_openapi(file: Path) -> None:
    """Write the OpenAPI document, from which the app's client is generated."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    file.write_text(f"{document}\n", encoding="utf-8")
