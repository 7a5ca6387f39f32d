"""Builds and deletes the search index of a road data version."""

import json
from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from pathlib import Path
from typing import cast

import psycopg
from psycopg import sql
from sqlalchemy import Connection, Engine, delete, text
from sqlmodel import col

from app.geo import Point
from app.search.entries import Entry, build_entries
from app.search.extract_reader import read_map_data
from app.search.index_keys import build_entry_keys
from app.search.models import SearchEntry, SearchTerm
from app.search.normalization import normalize_text
from app.search.spelling import list_vocabulary_terms

ENTRY_COLUMNS = (
    "version_id", "place_id", "kind", "name", "address", "locality", "lat", "lng", "importance",
    "names", "keywords", "context", "houses", "keys",
)  # fmt: skip


def build_search_index(engine: Engine, extract_paths: Sequence[Path], version_id: str) -> None:
    """Index `extract_paths` as `version_id` in one transaction, leaving other versions alone."""
    write_search_index(engine, build_entries(read_map_data(extract_paths)), version_id)


def write_search_index(engine: Engine, entries: Iterable[Entry], version_id: str) -> None:
    words: set[str] = set()

    def generate_entry_rows() -> Iterator[Mapping[str, object]]:
        for entry in entries:
            row, entry_words = _build_entry_row(entry)
            words.update(entry_words)
            yield {"version_id": version_id, **row}

    with engine.begin() as connection:
        for model in (SearchEntry, SearchTerm):
            connection.execute(delete(model).where(col(model.version_id) == version_id))
        _copy_rows(connection, "search_entry", ENTRY_COLUMNS, generate_entry_rows())
        term_rows = (
            {"version_id": version_id, "term": term} for term in list_vocabulary_terms(words)
        )
        _copy_rows(connection, "search_term", ("version_id", "term"), term_rows)
        # Until they are merged, every lookup scans a GIN index's recent insertions linearly.
        connection.execute(text("SELECT gin_clean_pending_list('ix_search_entry_keys')"))
        connection.execute(text("SELECT gin_clean_pending_list('ix_search_term_trigrams')"))
        connection.execute(text("ANALYZE search_entry, search_term"))


def delete_search_indexes(engine: Engine, retained_version_ids: Collection[str]) -> None:
    with engine.begin() as connection:
        for model in (SearchEntry, SearchTerm):
            connection.execute(
                delete(model).where(col(model.version_id).not_in(list(retained_version_ids)))
            )


def _build_entry_row(entry: Entry) -> tuple[dict[str, object], list[str]]:
    """Return the column values of `entry`, and every word by which it can be found."""
    address = entry.format_address()
    names = _normalize_texts([entry.name, *entry.aliases])
    keywords = _normalize_texts(entry.category.keywords.split(","))
    context_words = sorted(set(" ".join(_normalize_texts([address, *entry.context])).split()))
    point = Point(lat=entry.lat, lng=entry.lng)
    keys = build_entry_keys(names + keywords, context_words, point, entry.category.importance)
    row: dict[str, object] = {
        "place_id": entry.place_id,
        "kind": entry.category.kind.value,
        "name": entry.name,
        "address": address,
        "locality": entry.locality,
        "lat": entry.lat,
        "lng": entry.lng,
        "importance": entry.category.importance,
        "names": _format_array(names),
        "keywords": _format_array(keywords),
        "context": " ".join(context_words),
        "houses": json.dumps(entry.houses),
        "keys": " ".join(keys),
    }
    return row, " ".join(names + keywords).split() + context_words


def _format_array(normalized_texts: Sequence[str]) -> str:
    """Normalised text needs no escaping, and psycopg's general list adapter is slow."""
    return "{" + ",".join(f'"{element}"' for element in normalized_texts) + "}"


def _normalize_texts(texts: Iterable[str]) -> list[str]:
    return list(dict.fromkeys(filter(None, map(normalize_text, texts))))


def _copy_rows(
    connection: Connection,
    table_name: str,
    column_names: Sequence[str],
    rows: Iterable[Mapping[str, object]],
) -> None:
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row([row[column_name] for column_name in column_names])
