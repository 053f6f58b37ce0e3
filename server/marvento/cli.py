"""The `marvento` command."""

import asyncio
import json
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, TypeVar

import psycopg
import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlmodel.ext.asyncio.session import AsyncSession

from marvento.api import create_api
from marvento.auth.schemas import normalize_email
from marvento.clock import SystemClock
from marvento.config import DatabaseSettings, ProductionSettings
from marvento.database import Database
from marvento.importing.runner import ImportFailedError, import_directory
from marvento.importing.source import EditPolicy
from marvento.logs import create_log_config
from marvento.migrations import migrate_database
from marvento.server import UVICORN_OPTIONS
from marvento.staff.accounts import DuplicateStaffUserError, add_staff_user
from marvento.staff.change_log import ChangeLog
from marvento.staff.models import StaffRole

ResultT = TypeVar("ResultT")

app = typer.Typer(
    help="Run and administer the Marvento server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@contextmanager
def explain_setup_errors() -> Iterator[None]:
    """Exit with what to do, instead of a traceback, if a setting or the database is wrong."""
    try:
        yield
    except ValidationError as error:
        problems = (
            f"{'.'.join(map(str, detail['loc'])).upper()} {detail['msg']}".strip()
            for detail in error.errors()
        )
        raise SystemExit(f"Invalid settings: {'; '.join(problems)}") from None
    except (OperationalError, psycopg.OperationalError) as error:
        reason = str(getattr(error, "orig", error)).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL: start it, or set DATABASE_URL as the README shows ({reason})."
        ) from None
    except ProgrammingError as error:
        if isinstance(error.orig, psycopg.errors.UndefinedTable):
            raise SystemExit("The database has no tables; run `marvento migrate`.") from None
        raise


def run_in_transaction(function: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    async def run() -> ResultT:
        database = Database(DatabaseSettings())
        try:
            async with database.begin() as session:
                return await function(session)
        finally:
            await database.close()

    with explain_setup_errors():
        return asyncio.run(run())


@app.command()
def serve(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the API and the staff console. Refuses to start with a missing setting or weak secret."""
    with explain_setup_errors():
        settings = ProductionSettings.model_validate({})
    uvicorn.run(
        "marvento.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=create_log_config(settings.log_level),
        **UVICORN_OPTIONS,
    )


@app.command()
def migrate() -> None:
    """Bring the database at DATABASE_URL to the latest schema."""
    with explain_setup_errors():
        migrate_database(DatabaseSettings().database_url)
    typer.echo("The database schema is up to date.")


@app.command()
def import_catalogue(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
    staff_edits: Annotated[
        EditPolicy | None,
        typer.Option(
            help="Keep or overwrite everything that staff edited in the console. By default an"
            " edit is kept, and is an error if its record also changed in the files."
        ),
    ] = None,
) -> None:
    """Validate and load a catalogue directory. Nothing changes unless all of it is valid."""
    now = SystemClock().now()
    try:
        source = run_in_transaction(
            lambda session: import_directory(session, directory, now, staff_edits)
        )
    except ImportFailedError as error:
        raise SystemExit(f"{error}\nNothing was imported. Errors: {len(error.issues)}.") from None
    for kept_edit in source.kept_edits:
        typer.echo(kept_edit)
    counts = (f"{table}: {len(ids)}" for table, ids in source.declared_ids.items() if ids)
    typer.echo(f"Imported {', '.join(counts)}.")


@app.command()
def create_staff_user(email: str, role: StaffRole = StaffRole.ADMINISTRATOR) -> None:
    """Create an account for the staff console, which signs in with a code sent to EMAIL."""
    try:
        address = normalize_email(email)
    except ValueError as error:
        raise SystemExit(f"Invalid EMAIL {email!r}: {error}") from None

    async def add_and_log(session: AsyncSession) -> None:
        now = SystemClock().now()
        await add_staff_user(session, address, role, now)
        ChangeLog(session, "Command line", now).record_change(f"Added {address} as an {role}")

    try:
        run_in_transaction(add_and_log)
    except DuplicateStaffUserError as error:
        raise SystemExit(error.message) from None
    typer.echo(f"Created the {role} {address}. Sign in at /staff.")


@app.command()
def export_openapi(file: Path) -> None:
    """Write the OpenAPI document, from which the app's client is generated."""
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    file.write_text(f"{document}\n", encoding="utf-8")
