import pytest

from tests.road_networks import create_crossroads


@pytest.fixture(scope="session")
def crossroads(import_network):
    return import_network(create_crossroads())
