"""Reads the Department for Transport's annual average daily flow (AADF) CSV."""

import codecs
import csv
import re
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from typing import NamedTuple

from app.road_data.errors import RoadDataImportError
from app.road_data.tags import parse_signed_ref

# The current download's header, then the older one's, in lower case without separators.
COLUMN_ALIASES = {
    "count_point_id": ("countpointid", "cp"),
    "year": ("year", "aadfyear"),
    "road_name": ("roadname", "road"),
    "latitude": ("latitude", "lat"),
    "longitude": ("longitude", "lon"),
    "all_motor_vehicles": ("allmotorvehicles",),
}
# The raw and by-direction downloads have every column above, but not a daily two-way flow.
DIRECTION_COLUMN = "directionoftravel"
DELIMITERS = ",;\t|"
MAX_HEADER_LINE = 20
UK_LATITUDES = (49.0, 61.0)
UK_LONGITUDES = (-9.0, 2.0)
# Counts are whole numbers, so a separator before three digits always groups thousands.
COUNT_PATTERN = re.compile(r"([0-9]{1,3}(?:[,.'\s][0-9]{3}){1,2}|[0-9]{1,9})(?:[.,]0{1,2})?")
# Some rows write A57(M) as A57M.
MOTORWAY_SUFFIX_PATTERN = re.compile(r"(?<=[0-9])M$")


class CountPoint(NamedTuple):
    road_ref: str
    lat: float
    lng: float
    daily_flow: int


def read_count_points(csv_path: Path) -> list[CountPoint]:
    """Return the latest year's count at each point on a numbered road."""
    latest: dict[str, tuple[int, CountPoint]] = {}
    for line_number, row in _iterate_rows(csv_path):
        road_ref = parse_signed_ref({"ref": MOTORWAY_SUFFIX_PATTERN.sub("(M)", row["road_name"])})
        if not road_ref:
            continue
        try:
            year = _parse_count(row, "year")
            point = CountPoint(
                road_ref,
                _parse_degrees(row, "latitude", UK_LATITUDES),
                _parse_degrees(row, "longitude", UK_LONGITUDES),
                _parse_count(row, "all_motor_vehicles"),
            )
        except ValueError as error:
            raise RoadDataImportError(f"{csv_path}, line {line_number}: {error}") from error
        point_id = row["count_point_id"]
        latest[point_id] = max((year, point), latest.get(point_id, (year, point)))
    if not latest:
        raise RoadDataImportError(f"{csv_path} has no count point on an M, A or B road.")
    return [point for _, point in latest.values()]


def _iterate_rows(csv_path: Path) -> Iterator[tuple[int, dict[str, str]]]:
    try:
        with csv_path.open("rb") as binary_file:
            has_utf16_bom = binary_file.read(2) in (codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)
        encoding = "utf-16" if has_utf16_bom else "utf-8-sig"
        # The columns that are read hold only ASCII, so other bytes can be replaced.
        with csv_path.open(encoding=encoding, errors="replace", newline="") as file:
            header_line, delimiter, header = _find_header(csv_path, file)
            if DIRECTION_COLUMN in _normalize_names(header):
                raise RoadDataImportError(
                    f"{csv_path} has a direction_of_travel column, so it holds hourly or "
                    "one-way counts. Use dft_traffic_counts_aadf.csv."
                )
            indexes = _find_columns(header)
            reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True)
            for cells in reader:
                line_number = header_line + reader.line_num
                if any(map(str.strip, cells[len(header) :])):
                    cause = f"{len(cells)} values for {len(header)} columns."
                    raise RoadDataImportError(f"{csv_path}, line {line_number}: {cause}")
                cells += [""] * (len(header) - len(cells))
                yield line_number, {name: cells[index].strip() for name, index in indexes.items()}
    except (OSError, csv.Error) as error:
        raise RoadDataImportError(f"Cannot read {csv_path}: {error}") from error


def _find_header(csv_path: Path, lines: Iterator[str]) -> tuple[int, str, list[str]]:
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE), start=1):
        for delimiter in DELIMITERS:
            header = next(csv.reader([line], delimiter=delimiter), [])
            if len(_find_columns(header)) == len(COLUMN_ALIASES):
                return line_number, delimiter, header
    raise RoadDataImportError(
        f"{csv_path} has no header row with the columns {', '.join(COLUMN_ALIASES)}."
    )


def _normalize_names(header: list[str]) -> list[str]:
    return [re.sub("[^a-z]", "", cell.lower()) for cell in header]


def _find_columns(header: list[str]) -> dict[str, int]:
    names = _normalize_names(header)
    return {
        column: names.index(alias)
        for column, aliases in COLUMN_ALIASES.items()
        for alias in aliases
        if alias in names
    }


def _parse_count(row: dict[str, str], column: str) -> int:
    match = COUNT_PATTERN.fullmatch(row[column])
    if match is None:
        raise ValueError(f"{column} is {row[column]!r}, expected a whole number.")
    return int(re.sub("[^0-9]", "", match[1]))


def _parse_degrees(row: dict[str, str], column: str, bounds: tuple[float, float]) -> float:
    message = f"{column} is {row[column]!r}, expected degrees from {bounds[0]} to {bounds[1]}."
    try:
        degrees = float(row[column].replace(",", ".").replace("\N{MINUS SIGN}", "-"))
    except ValueError:
        raise ValueError(message) from None
    if not bounds[0] <= degrees <= bounds[1]:
        raise ValueError(message)
    return degrees
