import pytest

from app.road_data.store import read_current_version_id
from dev.database import create_temporary_database
from dev.preparation import prepare_data
from dev.settings import DevSettings


@pytest.fixture
def dev_settings(settings, road_data_extract_path):
    """Settings with a database of their own, because an import deletes other search indexes."""
    with create_temporary_database(settings.database_url) as database_url:
        yield DevSettings(
            database_url=database_url,
            token_secret=settings.token_secret,
            road_data_directory=settings.road_data_directory,
            road_data_extracts=str(road_data_extract_path),
        )


def prepare_and_get_version_id(settings):
    prepare_data(settings)
    return read_current_version_id(settings.road_data_directory)


def test_unchanged_road_data_is_imported_once(dev_settings):
    assert prepare_and_get_version_id(dev_settings) == prepare_and_get_version_id(dev_settings)


def test_road_data_is_imported_again_for_new_database(dev_settings):
    first_version_id = prepare_and_get_version_id(dev_settings)

    with create_temporary_database(dev_settings.database_url) as database_url:
        dev_settings.database_url = database_url

        assert prepare_and_get_version_id(dev_settings) != first_version_id
