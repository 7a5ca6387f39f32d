"""Brings the local database and road data up to date, doing only what has changed."""

from collections.abc import Sequence
from pathlib import Path

from filelock import FileLock
from sqlalchemy import Engine
from sqlmodel import select

from app.database import create_database_engine, open_session
from app.road_data.errors import RoadDataImportError
from app.road_data.importer import import_road_data, is_import_current
from app.road_data.store import read_current_version_id
from app.search.models import SearchEntry
from dev.database import migrate_database
from dev.map_features import write_map_features
from dev.motorway_network import write_motorway_network
from dev.prerequisites import MissingPrerequisiteError
from dev.settings import DevSettings
from dev.start_points import ISLAND_EXTRACT_PATH, MOTORWAY_NETWORK_FILE_NAME


def generate_default_extracts(output_directory: Path) -> list[Path]:
    """The network is deterministic, so writing it again causes no import unless it changed."""
    network_path = output_directory / MOTORWAY_NETWORK_FILE_NAME
    network_path.unlink(missing_ok=True)
    write_motorway_network(network_path)
    return [ISLAND_EXTRACT_PATH, network_path]


def has_search_index(engine: Engine, road_data_directory: Path) -> bool:
    """False when the database has been recreated since the last import."""
    version_id = read_current_version_id(road_data_directory)
    statement = select(SearchEntry.id).where(SearchEntry.version_id == version_id).limit(1)
    with open_session(engine) as session:
        return session.exec(statement).first() is not None


def update_road_data(engine: Engine, settings: DevSettings, extract_paths: Sequence[Path]) -> None:
    directory = settings.road_data_directory
    if not (is_import_current(extract_paths, directory) and has_search_index(engine, directory)):
        settings.map_features_path.unlink(missing_ok=True)
        try:
            import_road_data(engine, extract_paths, directory, report_stage=print_stage)
        except RoadDataImportError as error:
            raise MissingPrerequisiteError(f"The road data import failed: {error}") from error
    if not settings.map_features_path.exists():
        print_stage("Drawing the preview's map")
        partial_path = settings.map_features_path.with_suffix(".partial")
        write_map_features(extract_paths, partial_path)
        partial_path.replace(settings.map_features_path)


def print_stage(description: str) -> None:
    print(description, flush=True)


def prepare_data(settings: DevSettings) -> None:
    engine = create_database_engine(settings.database_url)
    output_directory = settings.generated_data_directory
    output_directory.mkdir(parents=True, exist_ok=True)
    with FileLock(output_directory / "prepare.lock"):
        migrate_database(engine)
        extract_paths = settings.road_data_extracts or generate_default_extracts(output_directory)
        update_road_data(engine, settings, extract_paths)
    engine.dispose()
