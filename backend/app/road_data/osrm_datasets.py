"""Builds the OSRM datasets. One extraction and partition serve all of them."""

import os
import shutil
import subprocess
from collections.abc import Callable
from importlib.resources import files
from pathlib import Path

from app.road_data import osrm_input
from app.road_data.errors import RoadDataImportError
from app.road_data.graph import RoadGraph
from app.road_data.weights import DATASETS, Dataset

OSRM_DIRECTORY = Path(str(files("osrm")))
STOCK_PROFILE_DIRECTORY = OSRM_DIRECTORY / "share" / "profiles"
PROFILE_PATH = Path(__file__).with_name("profile.lua")
BASE_NAME = "roads.osrm"
# One level finer than the default, which makes a query within a county about 12% quicker.
MAX_CELL_SIZES = "32,256,2048,32768,1048576"
# `osrm-customize` overwrites these in place, so each dataset needs its own copy.
CUSTOMIZED_SUFFIXES = {".geometry", ".turn_weight_penalties", ".turn_duration_penalties"}
CUSTOMIZED_SUFFIXES |= {".datasource_names", ".cell_metrics", ".mldgr", ".enw"}


def get_dataset_path(version_directory: Path, dataset: Dataset) -> Path:
    return version_directory / dataset.name / BASE_NAME


def build_datasets(
    graph: RoadGraph, version_directory: Path, report_stage: Callable[[str], None]
) -> None:
    if not graph.turns.is_legal.any():  # `osrm-customize` crashes on such a network.
        raise RoadDataImportError("No road in the extracts connects to another.")
    work_directory = version_directory / "work"
    work_directory.mkdir()
    network_path, base_path = work_directory / "roads.osm.pbf", work_directory / BASE_NAME
    speeds_path, turns_path = work_directory / "speeds.csv", work_directory / "turns.csv"
    node_ids = osrm_input.compute_osrm_node_ids(graph)

    report_stage("Preparing the routing network")
    osrm_input.write_network(graph, node_ids, network_path)
    # The graph's own components decide where a point snaps, so OSRM must not move it.
    run_osrm_tool("extract", network_path, "-p", PROFILE_PATH, "--small-component-size", "1")
    run_osrm_tool("partition", base_path, "--max-cell-sizes", MAX_CELL_SIZES)

    for dataset in DATASETS:
        report_stage(f"Weighting the {dataset.name} dataset")
        dataset_path = get_dataset_path(version_directory, dataset)
        dataset_path.parent.mkdir()
        for source in work_directory.glob(f"{BASE_NAME}.*"):
            copy_file = shutil.copyfile if source.suffix in CUSTOMIZED_SUFFIXES else os.link
            copy_file(source, dataset_path.with_name(source.name))
        osrm_input.write_segment_weights(graph, node_ids, dataset, speeds_path)
        osrm_input.write_turn_weights(graph, node_ids, dataset, turns_path)
        weight_arguments = ("--segment-speed-file", speeds_path, "--turn-penalty-file", turns_path)
        run_osrm_tool("customize", dataset_path, *weight_arguments)
    shutil.rmtree(work_directory)


def run_osrm_tool(tool: str, *arguments: str | Path) -> None:
    # `python -m osrm` would leave the tool running if the import were interrupted.
    result = subprocess.run(
        [OSRM_DIRECTORY / "bin" / f"osrm-{tool}", "--verbosity", "ERROR", *arguments],
        env={**os.environ, "LUA_PATH": f"{STOCK_PROFILE_DIRECTORY}/?.lua"},
        capture_output=True,
        text=True,
        check=False,
    )
    if result.returncode != 0:
        output = (result.stderr or result.stdout).strip()[-500:]
        raise RoadDataImportError(f"osrm-{tool} exited with status {result.returncode}: {output}")
