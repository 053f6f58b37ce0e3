import pytest

from dev.seed.runner import SAMPLE_DIRECTORY
from marvento.catalogue.import_files import read_catalogue_files
from marvento.importing.source import ImportSource


@pytest.fixture(scope="session")
def sample_files():
    return read_catalogue_files(ImportSource(SAMPLE_DIRECTORY))


@pytest.fixture(scope="session")
def sample_pois(sample_files):
    return [record.value for record in sample_files.pois]
