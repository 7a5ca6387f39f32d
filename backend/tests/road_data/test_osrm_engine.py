from concurrent.futures import ThreadPoolExecutor

import numpy as np

from app.road_data.osrm_engine import Waypoint
from app.road_data.weights import DATASETS
from app.routing.calibration import draw_street_positions

TRIP_COUNT = 40


def find_path(engine, trip):
    segments = engine.find_segments(*trip, excludes_motorways=False)
    return None if segments is None else segments.tolist()


def find_path_in_new_thread(engine, trip):
    with ThreadPoolExecutor(1) as executor:
        return executor.submit(find_path, engine, trip).result()


def test_path_does_not_depend_on_earlier_queries_from_the_same_thread(island_road_data):
    """OSRM's path cache is per thread and ignores the dataset. A small network never fills it."""
    generator = np.random.default_rng(1)
    _, coordinates = draw_street_positions(island_road_data.graph, 2 * TRIP_COUNT, generator)
    queries = [
        (island_road_data.engines[dataset], (Waypoint(*start), Waypoint(*end)))
        for start, end in coordinates.reshape(-1, 2, 2)
        for dataset in DATASETS
    ]

    paths = [find_path(*query) for query in queries]

    assert paths == [find_path_in_new_thread(*query) for query in queries]
