from datetime import UTC, datetime, timedelta

import pytest

from app.routing.traffic import is_peak_period
from tests.road_networks import (
    PEAK_TIME,
    create_parallel_roads,
    is_direct,
    plan_parallel_trip,
)


@pytest.fixture(scope="module")
def busy_road(import_network):
    network = create_parallel_roads(lanes="4")
    network.add_node((1000, 0), {"highway": "traffic_signals"})
    return import_network(network)


def test_busy_road_is_avoided_in_a_peak_period(busy_road):
    route = plan_parallel_trip(busy_road, avoid_traffic=True, departure_time=PEAK_TIME)

    assert not is_direct(route)


def test_toggle_has_no_effect_off_peak(busy_road):
    assert is_direct(plan_parallel_trip(busy_road, avoid_traffic=True))


def test_eta_includes_the_peak_delay_with_the_toggle_off(busy_road):
    off_peak = plan_parallel_trip(busy_road)
    peak = plan_parallel_trip(busy_road, departure_time=PEAK_TIME)

    assert (peak.polyline, peak.is_peak_period) == (off_peak.polyline, True)
    assert peak.duration_s > off_peak.duration_s
    assert peak.eta == PEAK_TIME + timedelta(seconds=peak.duration_s)


@pytest.mark.parametrize(("daily_flow", "expected"), [(2_000, True), (30_000, False)])
def test_count_point_decides_how_busy_its_road_is(import_network, tmp_path, daily_flow, expected):
    csv_path = tmp_path / "aadf.csv"
    csv_path.write_text(
        "count_point_id,year,road_name,latitude,longitude,all_motor_vehicles\n"
        f"1,2025,A5,52.0,-0.985,{daily_flow}\n"
    )
    road_data = import_network(create_parallel_roads(ref="A5"), csv_path)

    route = plan_parallel_trip(road_data, avoid_traffic=True, departure_time=PEAK_TIME)

    assert is_direct(route) == expected


@pytest.mark.parametrize(
    ("utc_time", "expected"),
    [
        ("2027-01-11 06:59", False),
        ("2027-01-11 07:00", True),
        ("2027-01-11 19:00", False),
        ("2027-07-12 06:00", True),  # 07:00 British Summer Time.
        ("2027-01-09 09:59", False),  # A Saturday.
        ("2027-01-09 16:59", True),
    ],
)
def test_peak_period_follows_uk_local_time(utc_time, expected):
    assert is_peak_period(datetime.fromisoformat(utc_time).replace(tzinfo=UTC)) == expected
