"""Orders matching entries by text match, importance and distance."""

import math
from collections.abc import Iterable
from dataclasses import dataclass

from app.geo import Point
from app.road_data.geometry import compute_distance_m
from app.search.addresses import join_address_parts
from app.search.candidates import Candidate
from app.search.models import House
from app.search.normalization import normalize_text
from app.search.schemas import PlaceKind, PlacePrediction
from app.search.text_matching import TextMatch

MAX_RESULT_COUNT = 10
IMPORTANCE_WEIGHT = 0.35
DISTANCE_WEIGHT = 0.1
DISTANCE_SCALE_M = 2000
# Drivers travel further to a city than to a shop, so importance cancels part of the penalty.
IMPORTANCE_DISTANCE_DISCOUNT = 0.6
MAX_TEXT_SCORE_GAP = 0.4
# One place is often mapped as a point, a building, its grounds and the road through them.
MAX_DUPLICATE_DISTANCE_M = 200
MAX_SETTLEMENT_DUPLICATE_DISTANCE_M = 4000
UNSPECIFIC_KINDS = frozenset({PlaceKind.OTHER, PlaceKind.ADDRESS, PlaceKind.STREET})


@dataclass(frozen=True, slots=True)
class MatchedCandidate:
    candidate: Candidate
    text_match: TextMatch


def rank_matches(
    matches: Iterable[MatchedCandidate], house_number: str, origin: Point | None
) -> list[PlacePrediction]:
    ranked = sorted(
        matches, key=lambda match: (-_score_match(match, origin), match.candidate.place_id)
    )
    predictions: list[PlacePrediction] = []
    for match in ranked:
        if match.text_match.score < ranked[0].text_match.score - MAX_TEXT_SCORE_GAP:
            continue
        prediction = _create_prediction(match.candidate, house_number)
        if not any(_is_duplicate(prediction, other) for other in predictions):
            predictions.append(prediction)
        if len(predictions) == MAX_RESULT_COUNT:
            break
    return predictions


def measure_distance_m(
    first: Point | Candidate | PlacePrediction, second: Point | Candidate | PlacePrediction
) -> float:
    return compute_distance_m((first.lat, first.lng), (second.lat, second.lng))


def _score_match(match: MatchedCandidate, origin: Point | None) -> float:
    importance = match.candidate.importance
    distance_m = measure_distance_m(match.candidate, origin) if origin else 0
    distance_weight = DISTANCE_WEIGHT * (1 - IMPORTANCE_DISTANCE_DISCOUNT * importance)
    return (
        match.text_match.score
        + IMPORTANCE_WEIGHT * importance
        - distance_weight * math.log1p(distance_m / DISTANCE_SCALE_M)
    )


def _create_prediction(candidate: Candidate, house_number: str) -> PlacePrediction:
    if candidate.house:
        house = House(*candidate.house)
        return PlacePrediction(
            place_id=f"{candidate.place_id}:{house_number}",
            name=f"{house_number.upper()} {house.street}",
            address=join_address_parts(candidate.locality, house.postcode),
            kind=PlaceKind.ADDRESS,
            lat=house.lat,
            lng=house.lng,
        )
    return PlacePrediction.model_validate(candidate, from_attributes=True)


def _is_duplicate(prediction: PlacePrediction, better: PlacePrediction) -> bool:
    are_settlements = prediction.kind == better.kind == PlaceKind.SETTLEMENT
    return (
        normalize_text(prediction.name) == normalize_text(better.name)
        and (prediction.kind == better.kind or prediction.kind in UNSPECIFIC_KINDS)
        and measure_distance_m(prediction, better)
        <= (MAX_SETTLEMENT_DUPLICATE_DISTANCE_M if are_settlements else MAX_DUPLICATE_DISTANCE_M)
    )
