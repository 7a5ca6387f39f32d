"""The `import-road-data` command."""

import signal
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from pydantic import ValidationError
from rich.console import Console
from rich.progress import BarColumn, MofNCompleteColumn, Progress, SpinnerColumn, TimeElapsedColumn
from sqlalchemy.exc import DBAPIError

from app.config import StorageSettings
from app.database import create_database_engine
from app.road_data.errors import RoadDataImportError
from app.road_data.importer import STAGE_COUNT, import_road_data
from app.road_data.manifest import Manifest
from app.road_data.store import VERSIONS_DIRECTORY_NAME, read_current_version_id

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def run_import(
    extracts: Annotated[list[Path], typer.Argument(help="OpenStreetMap files, such as .osm.pbf.")],
    count_points: Annotated[
        Path | None, typer.Option(help="The Department for Transport's AADF CSV.")
    ] = None,
) -> None:
    """Replace the served road data. Reads DATABASE_URL and ROAD_DATA_DIRECTORY."""
    try:
        settings = StorageSettings()
    except ValidationError:
        _exit_with_error("DATABASE_URL is not set.")
    directory = settings.road_data_directory
    # Lets a terminated import remove its partial files, as an interrupted one does.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        version_id = _import_with_progress(settings, extracts, count_points)
    except (RoadDataImportError, OSError, DBAPIError, KeyboardInterrupt) as error:
        serving_version_id = read_current_version_id(directory) or "none"
        _exit_with_error(f"{_describe_error(error)}\nServing version: {serving_version_id}.")
    manifest = Manifest.load(directory / VERSIONS_DIRECTORY_NAME / version_id)
    typer.echo(f"Imported {manifest.road_length_km:,} km of road as version {version_id}.")


def main() -> None:
    cli()


def _import_with_progress(
    settings: StorageSettings, extract_paths: list[Path], count_points_path: Path | None
) -> str:
    engine = create_database_engine(settings.database_url)
    engine.connect().close()  # Fails now, not after the graph is built.
    columns = (SpinnerColumn(), BarColumn(), MofNCompleteColumn(), TimeElapsedColumn())
    with Progress(*columns, "{task.description}", console=Console(stderr=True)) as progress:
        task = progress.add_task("", total=STAGE_COUNT, completed=-1)

        def report_stage(description: str) -> None:
            progress.update(task, description=description, advance=1)
            if not progress.console.is_terminal:
                progress.console.print(description)

        version_id = import_road_data(
            engine, extract_paths, settings.road_data_directory, count_points_path, report_stage
        )
        progress.update(task, description="Done", completed=STAGE_COUNT)
    return version_id


def _describe_error(error: BaseException) -> str:
    if isinstance(error, KeyboardInterrupt):
        return "The import was interrupted."
    if isinstance(error, DBAPIError):
        cause = str(error.orig).partition("\n")[0]
        return f"The database at DATABASE_URL is unreachable or not migrated: {cause}"
    return str(error)


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(code=1)
