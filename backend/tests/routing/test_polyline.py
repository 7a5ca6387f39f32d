import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.routing.polyline import decode_polyline, encode_polyline

COORDINATE_LISTS = st.lists(st.tuples(st.floats(-90, 90), st.floats(-180, 180)), min_size=1)


def test_encode_polyline_matches_the_published_example():
    # Google's example is at precision 5, so its coordinates are divided by ten.
    coordinates = np.array([(38.5, -120.2), (40.7, -120.95), (43.252, -126.453)]) / 10

    assert encode_polyline(coordinates) == "_p~iF~ps|U_ulLnnqC_mqNvxq`@"


@settings(derandomize=True, deadline=None)
@given(COORDINATE_LISTS)
def test_decode_polyline_inverts_encode_polyline(coordinate_list):
    coordinates = np.array(coordinate_list)

    assert decode_polyline(encode_polyline(coordinates)) == pytest.approx(coordinates, abs=1e-6)


@pytest.mark.parametrize("polyline", ["", "_p~iF", "_p~iF~ps|", "é?", "~~~~~~~~??", "~~~~~^?"])
def test_decode_polyline_rejects_malformed_text(polyline):
    with pytest.raises(ValueError, match="polyline"):
        decode_polyline(polyline)
