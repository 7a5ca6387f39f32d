import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from app.search.schemas import PlaceKind


@pytest.mark.parametrize(
    "query", ["po305tg", "PO30 5TG", " po30  5tg ", "P030 5TG", "po30 5", "po305t"]
)
def test_postcode_matches_however_it_is_typed(find_places, query):
    assert find_places(query)[0].place_id == "postcode:PO305TG"


@pytest.mark.parametrize("query", ["PO30", "W1B 4BS"])
def test_district_and_lettered_district_are_postcodes(find_places, query):
    first = find_places(query)[0]

    assert (first.name, first.kind) == (query, PlaceKind.POSTCODE)


def test_unindexed_postcode_falls_back_to_its_district(find_places):
    assert [place.name for place in find_places("PO30 9XX")] == ["PO30"]


@pytest.mark.parametrize("postcode", ["PO30 9XX", "SO99 9ZZ", "so999zz"])
def test_street_with_unindexed_postcode_finds_the_street(find_places, postcode):
    assert find_places(f"Back Lane {postcode}")[0].name == "Back Lane"


@pytest.mark.parametrize("query", ["st marys", "St. Mary\u2019s", "saint mary's", "ST MARY"])
def test_spellings_of_saint_find_the_same_place(find_places, query):
    assert find_places(query)[0].name == "St Mary's Hospital"


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("high st newport", "High Street"),
        ("newport high street", "High Street"),
        ("st johns rd", "St. John's Road"),
        ("carisb", "Carisbrooke"),
        ("ca", "Carisbrooke"),
        ("high s", "High Street"),
        ("the h", "The Hop Pole"),
        ("the ho", "The Hop Pole"),
        ("hop pole", "The Hop Pole"),
        ("highstreet", "High Street"),
        ("sea view", "Seaview"),
        ("seaview road", "Sea View Road"),
        ("cafe mor", "Café Môr"),
        ("marks and spencer", "Marks & Spencer"),
        ("m&s", "Marks & Spencer"),
        ("tescos near me", "Tesco"),
        ("alma terrace", "Alma Terrace"),
    ],
)
def test_ordinary_variation_finds_the_place(find_places, query, expected_name):
    assert find_places(query)[0].name == expected_name


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("hihg street", "High Street"),
        ("back line", "Back Lane"),
        ("high stret", "High Street"),
        ("nweport", "Newport"),
        ("carsibr", "Carisbrooke"),
        ("carrisbrook", "Carisbrooke"),
    ],
)
def test_typo_finds_the_place(find_places, query, expected_name):
    assert find_places(query)[0].name == expected_name


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("12 high street", "12 High Street"),
        ("Flat 2, 12 High St, Newport", "12 High Street"),
        ("12 po301aa", "12 High Street"),
        ("14a high street", "14A High Street"),
        ("22 high street", "22 High Street"),
    ],
)
def test_house_number_finds_the_address(find_places, query, expected_name):
    first = find_places(query)[0]

    assert (first.name, first.kind) == (expected_name, PlaceKind.ADDRESS)


def test_unmapped_house_number_finds_the_street_without_claiming_the_number(find_places):
    assert find_places("99 high street")[0].name == "High Street"


def test_pasted_address_with_unindexed_words_finds_the_place(find_places):
    places = find_places("St Mary's Hospital, Newport, Isle of Wight, PO30 5TG, UK")

    assert places[0].name == "St Mary's Hospital"


@pytest.mark.parametrize(
    ("position", "expected_towns"),
    [((0, 0), ["Newport", "Ryde", "Cowes"]), ((-19_000, 0), ["Cowes", "Newport", "Ryde"])],
)
def test_common_street_name_lists_each_town_once_nearest_first(
    find_places, position, expected_towns
):
    places = find_places("high street", position)

    assert [place.address.split(",")[0] for place in places] == expected_towns


@pytest.mark.parametrize("query", ["A3020", "a 3020", "the a3020", "a302"])
def test_road_number_lists_each_town_on_it_nearest_first(find_places, query):
    assert [(place.name, place.address) for place in find_places(query)] == [
        ("A3020", "Newport"),
        ("A3020", "Cowes"),
    ]


def test_road_number_with_a_town_finds_that_stretch(find_places, measure_offset_m):
    assert measure_offset_m(find_places("a3020 cowes")[0], (-20_000, -250)) < 5


def test_street_with_its_road_number_finds_the_street(find_places):
    assert find_places("b3323 newport road")[0].name == "Newport Road"


def test_motorway_is_not_a_destination(find_places):
    assert find_places("m27") == []


def test_named_town_outranks_distance(find_places):
    assert find_places("high street cowes")[0].address == "Cowes"


def test_town_outranks_a_nearer_street_named_after_it(find_places):
    assert find_places("newport", (-1000, 0))[0].kind == PlaceKind.SETTLEMENT


def test_distant_street_is_found(find_places):
    assert find_places("regent street")[0].name == "Regent Street"


def test_search_without_a_position_finds_every_street_of_that_name(find_places):
    assert len(find_places("high street", position=None)) == 3


def test_category_outranks_a_street_and_omits_the_wards(find_places):
    assert [place.name for place in find_places("hospital")] == [
        "St Mary's Hospital",
        "Hospital Road",
    ]


def test_category_finds_an_unnamed_place(find_places):
    assert find_places("petrol")[0].kind == PlaceKind.FUEL


def test_place_mapped_as_point_and_building_is_listed_once(find_places):
    assert [place.address for place in find_places("tesco")] == ["Newport", "Ryde"]


@pytest.mark.parametrize("query", ["staff car park", "santander", "xyzzy", "xyzzy street"])
def test_private_unreachable_or_unknown_place_is_not_found(find_places, query):
    assert find_places(query) == []


def test_address_is_on_its_own_street_although_another_is_nearer(find_places, measure_offset_m):
    assert measure_offset_m(find_places("12 high street")[0], (100, 0)) < 2


def test_large_site_is_at_its_car_park(find_places, measure_offset_m):
    assert measure_offset_m(find_places("st marys hospital")[0], (450, 940)) < 5


def test_place_beside_a_motorway_is_on_the_local_road(find_places, measure_offset_m):
    assert measure_offset_m(find_places("harbour hotel")[0], (14_000, 20)) < 3


@pytest.mark.parametrize("query", ["the anchor", "the bell"], ids=["gyratory", "too_narrow"])
def test_place_is_not_on_a_road_where_a_car_cannot_stop(find_places, measure_offset_m, query):
    assert measure_offset_m(find_places(query)[0], (10_020, 0)) < 20


@settings(
    max_examples=60,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(st.text(max_size=30))
def test_street_is_found_whatever_text_follows_it(find_places, suffix):
    assert "Regent Street" in [place.name for place in find_places(f"regent street {suffix}")]
