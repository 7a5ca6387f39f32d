"""Builds a new version of the road data beside the serving one, then switches to it."""

import os
import secrets
import shutil
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from pathlib import Path

from filelock import FileLock, Timeout
from sqlalchemy import Engine

from app.road_data import store
from app.road_data.count_points import read_count_points
from app.road_data.coverage import find_coverage
from app.road_data.errors import RoadDataImportError
from app.road_data.graph import RoadGraph
from app.road_data.graph_builder import build_road_graph
from app.road_data.manifest import FORMAT_VERSION, Manifest, describe_sources
from app.road_data.osm_reader import read_extracts
from app.road_data.osrm_datasets import build_datasets
from app.road_data.weights import DATASETS
from app.routing.calibration import calibrate_detour_tolerance
from app.search.indexing import build_search_index, delete_search_indexes

type StageReporter = Callable[[str], None]

STAGE_COUNT = 6 + len(DATASETS)


def _ignore_stage(description: str) -> None:
    """The reporter of a caller that shows no progress."""


def import_road_data(
    engine: Engine,
    extract_paths: Sequence[Path],
    directory: Path,
    count_points_path: Path | None = None,
    report_stage: StageReporter = _ignore_stage,
) -> str:
    """Import the extracts and return the new version id. On failure nothing served changes."""
    versions_directory = directory / store.VERSIONS_DIRECTORY_NAME
    versions_directory.mkdir(parents=True, exist_ok=True)
    try:
        lock = FileLock(directory / "import.lock").acquire(blocking=False)
    except Timeout:
        raise RoadDataImportError(f"Another import into {directory} is running.") from None
    with lock:
        previous_version_id = store.read_current_version_id(directory)
        version_id = f"{datetime.now(UTC):%Y%m%d%H%M%S}_{secrets.token_hex(3)}"
        version_directory = versions_directory / version_id
        try:
            build_version(extract_paths, version_directory, count_points_path, report_stage)
            report_stage("Indexing places for search")
            build_search_index(engine, extract_paths, version_id)
        except BaseException:
            shutil.rmtree(version_directory, ignore_errors=True)
            raise
        report_stage("Switching to the new version")
        switch_version(directory, version_id)
        # Requests in flight still use the previous version. Anything else is older or unfinished.
        retained_ids = [version_id, *([previous_version_id] if previous_version_id else [])]
        for path in versions_directory.iterdir():
            if path.name not in retained_ids:
                shutil.rmtree(path)
        delete_search_indexes(engine, retained_ids)
    return version_id


def is_import_current(
    extract_paths: Sequence[Path], directory: Path, count_points_path: Path | None = None
) -> bool:
    """Whether the serving version was built from these files, in the present format."""
    try:
        manifest = Manifest.load(directory / store.CURRENT_LINK_NAME)
        sources = describe_sources(_list_sources(extract_paths, count_points_path))
    except (OSError, ValueError):
        return False
    return manifest.format_version == FORMAT_VERSION and manifest.sources == sources


def build_version(
    extract_paths: Sequence[Path],
    version_directory: Path,
    count_points_path: Path | None = None,
    report_stage: StageReporter = _ignore_stage,
) -> None:
    """Write the graph, the OSRM datasets and the manifest, and check that they load."""
    source_paths = _list_sources(extract_paths, count_points_path)
    for path in source_paths:
        if not path.is_file():
            raise RoadDataImportError(f"{path} is not a file.")
    report_stage("Reading extracts")
    count_points = read_count_points(count_points_path) if count_points_path else []
    roads = read_extracts(extract_paths)

    report_stage("Classifying roads and turns")
    graph_directory = version_directory / store.GRAPH_DIRECTORY_NAME
    version_directory.mkdir(parents=True)
    build_road_graph(roads, count_points).save(graph_directory)
    graph = RoadGraph.load(graph_directory)
    manifest = Manifest(
        format_version=FORMAT_VERSION,
        sources=describe_sources(source_paths),
        coverage=find_coverage(graph, roads.settlements),
        road_length_km=round(graph.segments.length_m[graph.edges.segments.max(axis=1)].sum() / 1e3),
    )
    del roads  # OSRM's tools need the memory.

    build_datasets(graph, version_directory, report_stage)
    manifest.save(version_directory)
    report_stage("Calibrating detours on sample trips")
    tolerance = calibrate_detour_tolerance(store.load_road_data(version_directory))
    manifest.model_copy(update={"detour_tolerance": tolerance}).save(version_directory)


def switch_version(directory: Path, version_id: str) -> None:
    # Flushed first, so that a power cut cannot leave the link pointing at unwritten files.
    for path in (directory / store.VERSIONS_DIRECTORY_NAME / version_id).glob("**/*.*"):
        with path.open("rb") as file:
            os.fsync(file.fileno())
    pending_link = directory / f"{store.CURRENT_LINK_NAME}.pending"
    pending_link.unlink(missing_ok=True)
    pending_link.symlink_to(Path(store.VERSIONS_DIRECTORY_NAME, version_id))
    pending_link.replace(directory / store.CURRENT_LINK_NAME)


def _list_sources(extract_paths: Sequence[Path], count_points_path: Path | None) -> list[Path]:
    return [*extract_paths, *([count_points_path] if count_points_path else [])]
