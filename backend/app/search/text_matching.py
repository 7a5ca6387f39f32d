"""Scores how well the words of a query match an entry's text."""

from collections.abc import Sequence
from dataclasses import dataclass

from rapidfuzz.distance import OSA

from app.search.candidates import Candidate
from app.search.normalization import (
    STOP_WORDS,
    get_significant_words,
    get_word_variants,
    join_adjacent_words,
)
from app.search.query import ParsedQuery
from app.search.spelling import MIN_CORRECTABLE_PREFIX_LENGTH, get_typo_limit

# How well one typed word matches one indexed word.
EXACT_QUALITY = 1.0
PLURAL_QUALITY = 0.92
UNFINISHED_QUALITY = 0.85
TYPO_QUALITY = 0.7
TRUNCATED_QUALITY = 0.65
TWO_TYPO_QUALITY = 0.5
UNFINISHED_TYPO_QUALITY = 0.5

ALIAS_WEIGHT = 0.96
KEYWORD_WEIGHT = 0.97
# "st" is more often the start of a name than of the keyword "station".
PARTIAL_KEYWORD_WEIGHT = 0.85
# For a word outside the phrase being scored: in another name or keyword, or in the context.
DESCRIPTION_WEIGHT = 0.9
CONTEXT_WEIGHT = 0.8
COVERAGE_WEIGHT = 0.35
FIRST_WORD_BONUS = 0.1
ARTICLE_BONUS = 0.2
HOUSE_NUMBER_BONUS = 0.25

# Drivers often leave out the type of a street or of a chain's branch, so these count for less.
WORD_WEIGHTS = {
    **dict.fromkeys(("road", "street", "st", "lane", "avenue", "close", "drive", "way"), 0.4),
    **dict.fromkeys(("express", "extra", "local", "metro", "superstore"), 0.05),
}


@dataclass(frozen=True, slots=True)
class TextMatch:
    score: float
    matches_whole_query: bool
    matches_whole_name: bool


class TextMatcher:
    def __init__(self, query: ParsedQuery, allows_typos: bool) -> None:
        self._query = query
        self._allows_typos = allows_typos
        self._matches_by_word: dict[str, list[tuple[int, float]]] = {}

    def match_candidate(self, candidate: Candidate) -> TextMatch | None:
        """Return the best match among the names and keywords, or None if no word is in them."""
        description_words = " ".join(candidate.names + candidate.keywords).split()
        other_qualities = [
            max(DESCRIPTION_WEIGHT * in_description, CONTEXT_WEIGHT * in_context)
            for in_description, in_context in zip(
                self._find_best_qualities(description_words),
                self._find_best_qualities(candidate.context.split()),
                strict=True,
            )
        ]
        weighted_phrases = [
            (candidate.names[0], 1.0),
            *((alias, ALIAS_WEIGHT) for alias in candidate.names[1:]),
            *((keyword, self._get_keyword_weight(keyword)) for keyword in candidate.keywords),
        ]
        matches = [
            match
            for phrase, weight in weighted_phrases
            if (match := self._match_phrase(phrase, weight, other_qualities, candidate))
        ]
        return max(matches, key=lambda match: match.score, default=None)

    def _get_keyword_weight(self, keyword: str) -> float:
        keyword_length = len("".join(get_significant_words(keyword)))
        is_mostly_typed = 2 * len("".join(self._query.words)) > keyword_length
        return KEYWORD_WEIGHT if is_mostly_typed else PARTIAL_KEYWORD_WEIGHT

    def _match_phrase(
        self, phrase: str, weight: float, other_qualities: Sequence[float], candidate: Candidate
    ) -> TextMatch | None:
        words = get_significant_words(phrase)
        query_qualities, word_qualities = self._align_words(words)
        if not any(query_qualities):
            return None
        house_number = self._query.house_number
        if house_number in words:
            word_qualities[words.index(house_number)] = EXACT_QUALITY
        has_house_number = candidate.house is not None or house_number in words

        qualities = list(map(max, query_qualities, other_qualities))
        word_weights = [WORD_WEIGHTS.get(word, 1) for word in words]
        coverage = sum(
            quality * word_weight
            for quality, word_weight in zip(word_qualities, word_weights, strict=True)
        ) / sum(word_weights)
        score = (
            sum(qualities) / len(qualities)
            + COVERAGE_WEIGHT * coverage
            + FIRST_WORD_BONUS * bool(word_qualities[0] and query_qualities[0])
            + ARTICLE_BONUS * (self._query.starts_with_article and phrase.startswith("the "))
            + HOUSE_NUMBER_BONUS * has_house_number
        )
        return TextMatch(weight * score, all(qualities), min(word_qualities) >= TYPO_QUALITY)

    def _align_words(self, words: Sequence[str]) -> tuple[list[float], list[float]]:
        """Pair query words with `words`, best first, and return the qualities on both sides."""
        spans = [(word, range(i, i + 1)) for i, word in enumerate(words)]
        spans += [(pair, range(i, i + 2)) for i, pair in enumerate(join_adjacent_words(words))]
        pairings = [
            (quality, query_index, span)
            for word, span in spans
            for query_index, quality in self._match_word(word)
            # A word matches a joined pair only if it reaches into the second half.
            if len(span) == 1 or len(self._query.words[query_index]) > len(words[span[0]]) + 1
        ]
        query_qualities = [0.0] * len(self._query.words)
        word_qualities = [0.0] * len(words)
        for quality, query_index, span in sorted(pairings, key=lambda pairing: -pairing[0]):
            if not query_qualities[query_index] and not any(word_qualities[i] for i in span):
                query_qualities[query_index] = quality
                for index in span:
                    word_qualities[index] = quality
        return query_qualities, word_qualities

    def _find_best_qualities(self, words: Sequence[str]) -> list[float]:
        best_qualities = [0.0] * len(self._query.words)
        for word in words:
            for query_index, quality in self._match_word(word):
                best_qualities[query_index] = max(best_qualities[query_index], quality)
        return best_qualities

    def _match_word(self, word: str) -> list[tuple[int, float]]:
        """Return the index and quality of each query word that matches `word`."""
        if word not in self._matches_by_word:
            last_index = len(self._query.words) - 1
            variants = get_word_variants(word)
            self._matches_by_word[word] = [
                (index, quality)
                for index, typed in enumerate(self._query.words)
                for variant in variants
                if (quality := self._compare_words(typed, variant, index == last_index))
            ]
        return self._matches_by_word[word]

    def _compare_words(self, typed: str, indexed: str, is_last: bool) -> float:
        if typed == indexed:
            return EXACT_QUALITY
        if len(typed) > 3 and typed.removesuffix("s") == indexed.removesuffix("s"):
            return PLURAL_QUALITY
        if indexed.startswith(typed):
            if is_last:
                return UNFINISHED_QUALITY
            # A finished "bs1" is not short for "bs16", nor "st" for "station".
            if typed.isalpha() and len(typed) > 2:
                return TRUNCATED_QUALITY
        typo_limit = get_typo_limit(typed) if self._allows_typos else 0
        if not typo_limit or indexed in STOP_WORDS:
            return 0
        edit_count = OSA.distance(typed, indexed, score_cutoff=typo_limit)
        if edit_count <= typo_limit:
            return TYPO_QUALITY if edit_count == 1 else TWO_TYPO_QUALITY
        if is_last and len(typed) >= MIN_CORRECTABLE_PREFIX_LENGTH:
            lengths = range(len(typed) - 1, len(typed) + 2)
            if any(OSA.distance(typed, indexed[:length]) <= 1 for length in lengths):
                return UNFINISHED_TYPO_QUALITY
        return 0
