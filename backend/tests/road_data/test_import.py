from concurrent.futures import ThreadPoolExecutor

import pytest
from filelock import FileLock
from typer.testing import CliRunner

from app.database import create_database_engine
from app.road_data.cli import cli
from app.road_data.errors import RoadDataImportError
from app.road_data.importer import STAGE_COUNT, import_road_data, is_import_current, switch_version
from app.road_data.store import VERSIONS_DIRECTORY_NAME, RoadDataStore
from dev.database import create_temporary_database
from tests.road_networks import Network, create_crossroads, plan_trip


@pytest.fixture(scope="module")
def import_database_url(database_url):
    """A database of its own, because an import deletes the search indexes of other versions."""
    with create_temporary_database(database_url) as url:
        yield url


@pytest.fixture(scope="module")
def import_engine(import_database_url):
    engine = create_database_engine(import_database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def directory(tmp_path):
    return tmp_path / "road-data"


@pytest.fixture
def extract_path(tmp_path):
    return create_crossroads().write_extract(tmp_path / "first.osm.pbf")


@pytest.fixture
def renamed_extract_path(tmp_path):
    network = Network().add_way("primary", (-500, 0), (500, 0), name="Renamed Road")
    return network.write_extract(tmp_path / "second.osm.pbf")


@pytest.fixture
def store(import_engine, extract_path, directory):
    import_road_data(import_engine, [extract_path], directory)
    return RoadDataStore(directory)


@pytest.fixture
def run_command(import_database_url, directory):
    def run_command(*arguments, database_url=import_database_url):
        environment = {"DATABASE_URL": database_url, "ROAD_DATA_DIRECTORY": str(directory)}
        return CliRunner().invoke(cli, [str(argument) for argument in arguments], env=environment)

    return run_command


def get_road_name(road_data):
    return plan_trip(road_data, (-400, 0), (400, 0)).steps[0].road_name


def list_version_ids(directory):
    return {path.name for path in (directory / VERSIONS_DIRECTORY_NAME).iterdir()}


def test_store_serves_every_request_while_a_new_version_is_imported(
    import_engine, store, renamed_extract_path, directory
):
    road_names = [get_road_name(store.get_current())]
    with ThreadPoolExecutor(1) as executor:
        result = executor.submit(import_road_data, import_engine, [renamed_extract_path], directory)
        while not result.done():
            road_names.append(get_road_name(store.get_current()))
    road_names.append(get_road_name(store.get_current()))

    assert list(dict.fromkeys(road_names)) == ["Main Road", "Renamed Road"]


def test_request_in_flight_outlives_the_deletion_of_its_version(
    import_engine, store, renamed_extract_path, directory
):
    road_data = store.get_current()

    version_ids = {
        import_road_data(import_engine, [renamed_extract_path], directory) for _ in range(2)
    }

    assert list_version_ids(directory) == version_ids
    assert get_road_name(road_data) == "Main Road"


def test_store_keeps_its_version_when_the_next_one_is_unreadable(store, directory):
    road_data = store.get_current()
    (directory / VERSIONS_DIRECTORY_NAME / "empty").mkdir()

    switch_version(directory, "empty")

    assert store.get_current() is road_data


@pytest.mark.parametrize("kept_fraction", [0, 0.5, 0.95])
def test_truncated_extract_leaves_the_serving_version(
    import_engine, store, extract_path, directory, kept_fraction
):
    version_id = store.get_current().version_id
    content = extract_path.read_bytes()
    extract_path.write_bytes(content[: int(len(content) * kept_fraction)])

    with pytest.raises(RoadDataImportError, match=extract_path.name):
        import_road_data(import_engine, [extract_path], directory)

    assert list_version_ids(directory) == {version_id} == {store.get_current().version_id}


def test_interrupted_import_leaves_the_serving_version(
    import_engine, store, renamed_extract_path, directory
):
    def interrupt_indexing(description):
        if description.startswith("Indexing"):
            raise KeyboardInterrupt

    version_id = store.get_current().version_id

    with pytest.raises(KeyboardInterrupt):
        import_road_data(import_engine, [renamed_extract_path], directory, None, interrupt_indexing)

    assert list_version_ids(directory) == {version_id} == {store.get_current().version_id}


def test_extract_without_a_junction_is_refused(import_engine, tmp_path, directory):
    network = Network().add_way("primary", (0, 0), (500, 0), oneway="yes")

    with pytest.raises(RoadDataImportError, match="connects to another"):
        import_road_data(import_engine, [network.write_extract(tmp_path / "a.osm.pbf")], directory)


def test_concurrent_import_is_refused(import_engine, store, extract_path, directory):
    with FileLock(directory / "import.lock"), pytest.raises(RoadDataImportError, match="Another"):
        import_road_data(import_engine, [extract_path], directory)


def test_import_is_current_for_the_same_files(store, extract_path, directory):
    assert is_import_current([extract_path], directory)


def test_import_is_not_current_for_other_files(store, renamed_extract_path, directory):
    assert not is_import_current([renamed_extract_path], directory)


def test_progress_reports_every_stage(import_engine, extract_path, directory):
    stages = []

    import_road_data(import_engine, [extract_path], directory, report_stage=stages.append)

    assert len(stages) == STAGE_COUNT


def test_command_imports_overlapping_extracts(run_command, extract_path):
    result = run_command(extract_path, extract_path)

    assert (result.exit_code, result.stdout.partition(" as ")[0]) == (0, "Imported 2 km of road")


def test_command_names_a_missing_file(run_command, tmp_path):
    result = run_command(tmp_path / "missing.osm.pbf")

    assert result.exit_code == 1
    assert "missing.osm.pbf is not a file" in result.stderr


def test_command_names_a_file_that_is_not_an_extract(run_command, tmp_path):
    (tmp_path / "page.osm.pbf").write_text("<html>404 Not Found</html>")

    result = run_command(tmp_path / "page.osm.pbf")

    assert "page.osm.pbf is not a complete OpenStreetMap extract" in result.stderr


def test_command_reports_a_missing_database(run_command, extract_path, import_database_url):
    result = run_command(extract_path, database_url=import_database_url.replace("_test_", "_none_"))

    assert "DATABASE_URL is unreachable or not migrated" in result.stderr
