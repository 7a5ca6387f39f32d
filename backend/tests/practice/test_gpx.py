import pytest

from app.errors import ApiError
from app.practice.gpx import MAX_ELEMENT_COUNT, MAX_FILE_BYTES, MAX_POINT_COUNT, read_gpx
from tests.lines import format_gpx, format_points, format_track

POINTS = [[50.7, -1.3], [50.701, -1.301], [50.702, -1.303]]
NAME = "Siân’s café route"  # noqa: RUF001
TRACK = format_track(POINTS, NAME)
SAVED_FILES = {
    "utf-8": TRACK.encode(),
    "byte-order mark": TRACK.encode("utf-8-sig"),
    "crlf": TRACK.replace("\n", "\r\n").encode(),
    "leading blank line": f"\n  {TRACK}".encode(),
    "byte-order mark and blank line": f"\r\n{TRACK}".encode("utf-8-sig"),
    "utf-16, declared as utf-8": TRACK.encode("utf-16"),
    "utf-16 with a leading blank line": f"\r\n{TRACK}".encode("utf-16"),
    "utf-16, declared": TRACK.replace("UTF-8", "UTF-16").encode("utf-16"),
    "utf-16 with no byte-order mark": TRACK.replace("UTF-8", "UTF-16").encode("utf-16-le"),
    "windows-1252, declared": TRACK.replace("UTF-8", "windows-1252").encode("cp1252"),
    "no declaration": TRACK.partition("\n")[2].encode(),
    "no namespace": TRACK.replace("xmlns=", "creator=").encode(),
    "doctype": TRACK.replace("<gpx", "<!DOCTYPE gpx><gpx").encode(),
    "cdata": TRACK.replace(NAME, f"\n <![CDATA[{NAME}]]> ").encode(),
    "several segments": TRACK.replace("/>\n<trkpt", "/></trkseg><trkseg><trkpt").encode(),
    "several tracks": TRACK.replace("/>\n<trkpt", "/></trkseg></trk><trk><trkseg><trkpt").encode(),
    "waypoint": TRACK.replace("<trk>", '<wpt lat="1" lon="2"><name>A</name></wpt><trk>').encode(),
    "extensions": TRACK.replace(
        "/>", '><extensions><x:trkpt xmlns:x="urn:x" lat="1" lon="2"/></extensions></trkpt>'
    ).encode(),
}
REFUSED_FILES = {
    "empty file": ("", "gpx_invalid"),
    "csv": ("lat,lng\n50.7,-1.3\n", "gpx_invalid"),
    "kml": ("<kml><Placemark/></kml>", "gpx_invalid"),
    "truncated": (TRACK[:-20], "gpx_invalid"),
    "unknown encoding": (TRACK.replace("UTF-8", "UTF-9"), "gpx_bad_encoding"),
    "multi-byte encoding": (TRACK.replace("UTF-8", "Shift_JIS"), "gpx_bad_encoding"),
    "missing longitude": (TRACK.replace(' lon="-1.3"', ""), "gpx_invalid"),
    "decimal comma": (TRACK.replace("50.701", "50,701"), "gpx_invalid"),
    "not a number": (TRACK.replace("50.701", "NaN"), "gpx_invalid"),
    "out of range": (TRACK.replace("50.701", "91"), "gpx_invalid"),
    "deep nesting": (format_gpx("<a>" * 100 + "</a>" * 100), "gpx_invalid"),
    "too many elements": (format_gpx("<a/>" * MAX_ELEMENT_COUNT), "gpx_invalid"),
    "waypoints only": (format_gpx(format_points("wpt", POINTS)), "gpx_empty"),
    "one repeated point": (format_track(POINTS[:1] * 3), "gpx_empty"),
    "entity": (TRACK.replace("<gpx", '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx'), "gpx_has_entities"),
    "too large": (TRACK + " " * MAX_FILE_BYTES, "gpx_too_large"),
    "too many points": (format_track(POINTS * (MAX_POINT_COUNT // 3 + 1)), "gpx_too_many_points"),
}


@pytest.mark.parametrize("variant", SAVED_FILES)
def test_saved_file_gives_the_same_line(variant):
    line = read_gpx(SAVED_FILES[variant])

    assert (line.name, line.coordinates.tolist()) == (NAME, POINTS)


@pytest.mark.parametrize("variant", REFUSED_FILES)
def test_refusal_names_the_cause(variant):
    text, expected_code = REFUSED_FILES[variant]

    with pytest.raises(ApiError) as raised:
        read_gpx(text.encode())

    assert raised.value.code == expected_code


def test_file_that_is_not_in_its_declared_encoding_is_an_encoding_error():
    with pytest.raises(ApiError) as raised:
        read_gpx(TRACK.encode("cp1252"))

    assert raised.value.code == "gpx_bad_encoding"


def test_binary_file_is_invalid():
    with pytest.raises(ApiError) as raised:
        read_gpx(bytes(range(255)) * 5)

    assert raised.value.code == "gpx_invalid"


def test_point_limit_is_inclusive():
    content = format_track(POINTS[:2] * (MAX_POINT_COUNT // 2)).encode()

    assert len(read_gpx(content).coordinates) == MAX_POINT_COUNT


def test_version_1_0_route_takes_the_name_of_the_file():
    body = f"<name>Test centre</name><rte>{format_points('rtept', POINTS)}</rte>"

    line = read_gpx(format_gpx(body, "1.0").encode())

    assert (line.name, line.coordinates.tolist()) == ("Test centre", POINTS)


def test_track_is_preferred_to_a_route():
    route = f"<rte>{format_points('rtept', POINTS[::2])}</rte>"

    line = read_gpx(TRACK.replace("<trk>", f"{route}<trk>").encode())

    assert line.coordinates.tolist() == POINTS


def test_garmin_route_includes_the_points_between_its_route_points():
    extension = f'<RoutePointExtension xmlns="urn:x">{format_points("rpt", POINTS[1:2])}'
    first = f'<rtept lat="50.7" lon="-1.3"><extensions>{extension}</RoutePointExtension>'
    body = f"<rte>{first}</extensions></rtept>{format_points('rtept', POINTS[2:])}</rte>"

    assert read_gpx(format_gpx(body).encode()).coordinates.tolist() == POINTS


def test_name_in_another_script_is_kept():
    assert read_gpx(format_track(POINTS, name="262 m 路线").encode()).name == "262 m 路线"


def test_blank_name_is_absent():
    assert read_gpx(format_track(POINTS, name=" ").encode()).name is None
