import pytest

from app.road_data.count_points import CountPoint, read_count_points
from app.road_data.errors import RoadDataImportError

HEADER = "count_point_id,year,road_name,latitude,longitude,all_motor_vehicles"
CLEAN_TEXT = f"{HEADER}\n7,2025,A5,52.5,-1.25,12345\n"
EXPECTED = [CountPoint("A5", 52.5, -1.25, 12345)]


@pytest.fixture
def read_text(tmp_path):
    def read_text(text, encoding="utf-8"):
        csv_path = tmp_path / "aadf.csv"
        csv_path.write_bytes(text.encode(encoding))
        return read_count_points(csv_path)

    return read_text


@pytest.mark.parametrize(
    "text",
    [
        CLEAN_TEXT,
        CLEAN_TEXT.replace("\n", "\r\n"),
        f"Traffic counts\n\n{CLEAN_TEXT}\n,,,,,\n",
        f"{HEADER.replace(',', ';')}\n7;2025;A5;52,5;-1,25;12.345\n",
        f'{HEADER}\n7,2025, a5 ,52.5,-1.25,"12,345"\n',
        "AADFYear,CP,Road,AllMotorVehicles,Lat,Lon\n2025,7,A5,12345,52.5,-1.25\n",
    ],
)
def test_ordinary_variations_give_the_same_points(read_text, text):
    assert read_text(text) == EXPECTED


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
def test_spreadsheet_encodings_give_the_same_points(read_text, encoding):
    assert read_text(f"Ynys Môn\n{CLEAN_TEXT}", encoding) == EXPECTED


def test_motorway_suffix_without_brackets_gives_the_signed_number(read_text):
    assert read_text(CLEAN_TEXT.replace("A5", "A57M"))[0].road_ref == "A57(M)"


def test_latest_year_is_kept(read_text):
    assert read_text(f"{CLEAN_TEXT}7,2019,A5,52.5,-1.25,99999\n") == EXPECTED


def test_unnumbered_roads_are_skipped(read_text):
    assert read_text(f"{CLEAN_TEXT}8,2025,U,52.5,-1.25,300\n") == EXPECTED


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("hour,flow\n7,100\n", "no header row with the columns"),
        (f"{HEADER}\n", "no count point"),
        (f"{HEADER}\n7,2025,A5,52.5,-1.25,many\n", "line 2: all_motor_vehicles is 'many'"),
        (f"{HEADER}\n7,2025,A5,-1.25,52.5,100\n", "line 2: latitude is '-1.25'"),
        (f"{HEADER}\n7,2025,A5,52.5,-1.25,12,345\n", "line 2: 7 values for 6 columns"),
        (f"{HEADER},direction_of_travel\n7,2025,A5,52.5,-1.25,600,N\n", "hourly or one-way counts"),
    ],
)
def test_bad_file_gets_a_message_that_names_the_cause(read_text, text, expected_message):
    with pytest.raises(RoadDataImportError, match=expected_message):
        read_text(text)
