"""Describes one imported version of the road data."""

import hashlib
from collections.abc import Sequence
from pathlib import Path
from typing import Self

from pydantic import BaseModel

from app.routing.schemas import Coverage

# Increase this when the arrays, their classification or the weights change.
FORMAT_VERSION = 4
MANIFEST_NAME = "manifest.json"


class SourceFile(BaseModel):
    name: str
    sha256: str


class Manifest(BaseModel):
    format_version: int
    sources: list[SourceFile]
    coverage: Coverage
    road_length_km: int
    detour_tolerance: float = 1.0

    @classmethod
    def load(cls, version_directory: Path) -> Self:
        return cls.model_validate_json((version_directory / MANIFEST_NAME).read_bytes())

    def save(self, version_directory: Path) -> None:
        (version_directory / MANIFEST_NAME).write_text(self.model_dump_json(indent=2))


def describe_sources(paths: Sequence[Path]) -> list[SourceFile]:
    sources = []
    for path in paths:
        with path.open("rb") as file:
            digest = hashlib.file_digest(file, "sha256").hexdigest()
        sources.append(SourceFile(name=path.name, sha256=digest))
    return sources
