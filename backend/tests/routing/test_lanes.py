import pytest

from app.road_data.codes import DirectionCode
from app.routing.lanes import build_lanes


@pytest.mark.parametrize(
    ("turn_lanes", "direction", "expected"),
    [
        ("left||right", DirectionCode.STRAIGHT, [False, True, False]),
        ("left|through", DirectionCode.SLIGHT_LEFT, [True, False]),
        ("left|slight_left|through", DirectionCode.SLIGHT_LEFT, [False, True, False]),
        ("through|through|slight_right", DirectionCode.SLIGHT_LEFT, [True, True, False]),
        ("left|through", DirectionCode.RIGHT, []),
    ],
)
def test_build_lanes_marks_the_lanes_for_the_direction(turn_lanes, direction, expected):
    assert [lane.is_valid for lane in build_lanes(turn_lanes, direction)] == expected
