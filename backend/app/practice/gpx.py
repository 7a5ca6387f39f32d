"""Reads the line of a GPX 1.0 or 1.1 file."""

import codecs
import math
from dataclasses import dataclass
from xml.etree.ElementTree import ParseError

import numpy as np
from defusedxml import DefusedXmlException
from defusedxml.ElementTree import DefusedXMLParser

from app.practice.errors import (
    GpxEmptyError,
    GpxEncodingError,
    GpxHasEntitiesError,
    GpxInvalidError,
    GpxTooLargeError,
    GpxTooManyPointsError,
)
from app.road_data.arrays import FloatArray

type ElementPath = tuple[str, ...]

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_POINT_COUNT = 50_000
MAX_DEPTH = 32
# Eight for each point, which a real file within the size limit stays below.
MAX_ELEMENT_COUNT = 400_000
MAX_NAME_LENGTH = 100
LINE_KIND_BY_POINT_PATH: dict[ElementPath, str] = {
    ("gpx", "trk", "trkseg", "trkpt"): "trk",
    ("gpx", "rte", "rtept"): "rte",
    # Garmin's planners store the roads between two route points here.
    ("gpx", "rte", "rtept", "extensions", "RoutePointExtension", "rpt"): "rte",
}
FILE_NAME_PATHS = (("gpx", "metadata", "name"), ("gpx", "name"))
NAME_PATHS = {("gpx", "trk", "name"), ("gpx", "rte", "name"), *FILE_NAME_PATHS}


@dataclass(frozen=True)
class GpxLine:
    name: str | None
    coordinates: FloatArray


def read_gpx(content: bytes) -> GpxLine:
    """Return the file's tracks joined in order or, if it has none, its routes."""
    if len(content) > MAX_FILE_BYTES:
        raise GpxTooLargeError(f"file exceeds {MAX_FILE_BYTES} bytes.")
    collector = _LineCollector()
    parser = DefusedXMLParser(target=collector)
    try:
        parser.feed(_decode_by_bom(content).lstrip())
        parser.close()
    except DefusedXmlException:
        raise GpxHasEntitiesError("file declares an XML entity.") from None
    except ParseError as error:
        if b"<gpx" in content and not _is_utf8(content):
            raise GpxEncodingError(f"file is not UTF-8 and failed to parse: {error}.") from None
        raise GpxInvalidError(f"file is not well-formed XML: {error}.") from None
    except (LookupError, ValueError) as error:
        raise GpxEncodingError(f"file cannot be decoded: {error}.") from None
    return collector.build_line()


def _decode_by_bom(content: bytes) -> str | bytes:
    """A byte-order mark overrides the XML declaration. Without one, the parser decodes."""
    if content.startswith(codecs.BOM_UTF8):
        return content.decode("utf-8-sig")
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        return content.decode("utf-16")
    return content


def _is_utf8(content: bytes) -> bool:
    try:
        content.decode()
    except UnicodeDecodeError:
        return False
    return True


class _LineCollector:
    """An XML parser target that keeps only points and names, and ignores namespaces."""

    def __init__(self) -> None:
        self._path: ElementPath = ()
        self._points: dict[str, list[tuple[float, float]]] = {"trk": [], "rte": []}
        self._names: dict[ElementPath, str] = {}
        self._name_parts: list[str] = []
        self._element_count = 0

    def start(self, tag: str, attributes: dict[str, str]) -> None:
        self._path += (tag.rpartition("}")[2],)
        if self._path[0] != "gpx":
            raise GpxInvalidError("The root element is not <gpx>.")
        if len(self._path) > MAX_DEPTH:
            raise GpxInvalidError(f"Elements are nested more than {MAX_DEPTH} deep.")
        self._element_count += 1
        if self._element_count > MAX_ELEMENT_COUNT:
            raise GpxInvalidError(f"file has more than {MAX_ELEMENT_COUNT} elements.")
        if kind := LINE_KIND_BY_POINT_PATH.get(self._path):
            points = self._points[kind]
            if len(points) == MAX_POINT_COUNT:
                raise GpxTooManyPointsError(f"file has more than {MAX_POINT_COUNT} points.")
            points.append(_parse_point(attributes, number=len(points) + 1))

    def data(self, text: str) -> None:
        if self._path in NAME_PATHS:
            self._name_parts.append(text)

    def end(self, tag: str) -> None:
        if self._path in NAME_PATHS:
            if name := " ".join("".join(self._name_parts).split()):
                self._names.setdefault(self._path, name[:MAX_NAME_LENGTH])
            self._name_parts.clear()
        self._path = self._path[:-1]

    def build_line(self) -> GpxLine:
        for kind, points in self._points.items():
            if len(set(points)) > 1:
                name_paths = (("gpx", kind, "name"), *FILE_NAME_PATHS)
                name = next((self._names[path] for path in name_paths if path in self._names), None)
                return GpxLine(name, np.array(points))
        raise GpxEmptyError("file has no track or route with two different points.")


def _parse_point(attributes: dict[str, str], number: int) -> tuple[float, float]:
    try:
        lat, lng = float(attributes["lat"]), float(attributes["lon"])
    except (KeyError, ValueError):
        lat = lng = math.nan
    if not (abs(lat) <= 90 and abs(lng) <= 180):
        raise GpxInvalidError(f"Point {number} needs lat and lon in decimal degrees.")
    return lat, lng
