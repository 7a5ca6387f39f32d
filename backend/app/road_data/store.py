"""Serves the current version of the road data, and follows the importer to the next one.

The directory holds `versions/<version_id>/` and a `current` symbolic link that is replaced
atomically. A request keeps the `RoadData` that it started with.
"""

import logging
from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from threading import Lock

from app.road_data.errors import RoadDataUnavailableError
from app.road_data.graph import RoadGraph
from app.road_data.manifest import FORMAT_VERSION, Manifest
from app.road_data.osrm_datasets import get_dataset_path
from app.road_data.osrm_engine import OsrmEngine
from app.road_data.weights import DATASETS, Dataset

CURRENT_LINK_NAME = "current"
VERSIONS_DIRECTORY_NAME = "versions"
GRAPH_DIRECTORY_NAME = "graph"

logger = logging.getLogger(__name__)


@dataclass(frozen=True, eq=False)
class RoadData:
    version_id: str
    manifest: Manifest
    graph: RoadGraph
    engines: Mapping[Dataset, OsrmEngine]


def load_road_data(version_directory: Path) -> RoadData:
    manifest = Manifest.load(version_directory)
    if manifest.format_version != FORMAT_VERSION:
        raise ValueError(f"format_version is {manifest.format_version}, expected {FORMAT_VERSION}")
    graph = RoadGraph.load(version_directory / GRAPH_DIRECTORY_NAME)
    engines = {
        dataset: OsrmEngine(graph, get_dataset_path(version_directory, dataset))
        for dataset in DATASETS
    }
    return RoadData(version_directory.name, manifest, graph, engines)


def read_current_version_id(directory: Path) -> str | None:
    try:
        return (directory / CURRENT_LINK_NAME).readlink().name
    except FileNotFoundError:
        return None


class RoadDataStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        self._lock = Lock()
        self._road_data: RoadData | None = None
        self._attempted_version_id: str | None = None

    def get_if_loaded(self) -> RoadData | None:
        """Return the current version, or None if `get_current` may have to load it."""
        road_data = self._road_data
        if road_data and road_data.version_id == read_current_version_id(self._directory):
            return road_data
        return None

    def get_current(self) -> RoadData:
        version_id = read_current_version_id(self._directory)
        with self._lock:
            is_new = version_id != self._attempted_version_id or self._road_data is None
            if version_id is not None and is_new:
                self._load_version(version_id)
            if self._road_data is None:
                raise RoadDataUnavailableError("No road data is loaded. Run import-road-data.")
            return self._road_data

    def _load_version(self, version_id: str) -> None:
        self._attempted_version_id = version_id
        try:
            self._road_data = load_road_data(self._directory / VERSIONS_DIRECTORY_NAME / version_id)
        except (OSError, EOFError, ValueError, RuntimeError):
            logger.exception("Cannot load road data version %s", version_id)
