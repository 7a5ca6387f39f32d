"""Place search: the query as typed, then with corrected spelling, then with fewer words."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import replace

from sqlalchemy import Connection

from app.geo import Point
from app.search.candidates import MAX_LOOKUP_WORD_COUNT, Candidate, CandidateSource
from app.search.index_keys import MIN_KEY_LENGTH
from app.search.normalization import join_adjacent_words
from app.search.query import ParsedQuery, parse_query
from app.search.ranking import MAX_RESULT_COUNT, MatchedCandidate, rank_matches
from app.search.schemas import PlacePrediction
from app.search.spelling import find_corrections, find_indexed_terms
from app.search.text_matching import TextMatcher

MAX_DROPPED_LEADING_WORD_COUNT = 3


def search_places(
    connection: Connection, version_id: str, query_text: str, origin: Point | None
) -> list[PlacePrediction]:
    """Return the best matches for `query_text`, favouring those near `origin`.

    On a large index, `connection` must come from `create_lookup_engine`.
    """
    query = parse_query(query_text)
    if len("".join(query.words)) < MIN_KEY_LENGTH:
        return []
    source = CandidateSource(connection, version_id, query, origin)

    matches = _find_complete_matches(source, corrections={}) + _find_joined_word_matches(source)
    if not _is_conclusive(matches):
        corrections = find_corrections(connection, version_id, query.words)
        required_corrections = {
            word: terms
            for word, terms in corrections.items()
            if word.isalpha() and word not in terms
        }
        if required_corrections:
            matches += _find_complete_matches(source, required_corrections)
        else:
            # A typo can spell another indexed word, but only a whole name is evidence of that.
            matches += _select_whole_names(_find_complete_matches(source, corrections))
        matches = matches or _find_partial_matches(source, required_corrections)
    return rank_matches(matches, query.house_number, origin)


def _is_conclusive(matches: Sequence[MatchedCandidate]) -> bool:
    return len(matches) >= MAX_RESULT_COUNT or bool(_select_whole_names(matches))


def _select_whole_names(matches: Iterable[MatchedCandidate]) -> list[MatchedCandidate]:
    return [match for match in matches if match.text_match.matches_whole_name]


def _find_complete_matches(
    source: CandidateSource, corrections: Mapping[str, Sequence[str]]
) -> list[MatchedCandidate]:
    candidates = source.fetch_candidates(source.query.words, corrections)
    matches = _match_candidates(candidates, source.query, allows_typos=bool(corrections))
    return [match for match in matches if match.text_match.matches_whole_query]


def _find_joined_word_matches(source: CandidateSource) -> list[MatchedCandidate]:
    """Find "Seaview" from "sea view"."""
    words = source.query.words
    pairs = join_adjacent_words(words)
    indexed_pairs = pairs and find_indexed_terms(source.connection, source.version_id, pairs)
    matches = []
    for index, pair in enumerate(pairs):
        if pair in indexed_pairs:
            query = replace(source.query, words=(*words[:index], pair, *words[index + 2 :]))
            matches += _find_complete_matches(replace(source, query=query), corrections={})
    return matches


def _find_partial_matches(
    source: CandidateSource, corrections: Mapping[str, Sequence[str]]
) -> list[MatchedCandidate]:
    """Find a whole name among words that the index lacks, such as a county or a new postcode."""
    words = source.query.words
    longest_run = min(len(words) - 1, MAX_LOOKUP_WORD_COUNT)
    for offset, run_length in enumerate(range(longest_run, 0, -1), 1):
        candidates = source.fetch_candidates(words[:run_length], corrections)
        if offset <= MAX_DROPPED_LEADING_WORD_COUNT:
            candidates += source.fetch_candidates(words[offset:], corrections)
        matches = _match_candidates(candidates, source.query, allows_typos=True)
        if matches := _select_whole_names(matches):
            return matches
    return []


def _match_candidates(
    candidates: Iterable[Candidate], query: ParsedQuery, allows_typos: bool
) -> list[MatchedCandidate]:
    matcher = TextMatcher(query, allows_typos)
    unique_candidates = {candidate.place_id: candidate for candidate in candidates}
    return [
        MatchedCandidate(candidate, text_match)
        for candidate in unique_candidates.values()
        if (text_match := matcher.match_candidate(candidate))
    ]
