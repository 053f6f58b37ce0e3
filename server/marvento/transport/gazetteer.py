"""Search of the bundled towns; data/README.md describes the files."""

import csv
import heapq
import math
import re
import unicodedata
from bisect import bisect_left
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import numpy as np

from marvento.i18n import Locale

DATA_DIRECTORY = Path(__file__).parent / "data"
RESULT_LIMIT = 8

# A score is log10(population) plus these, so a bonus of 1 is worth ten times the population.
EXACT_NAME_BONUS = 2.0
NAME_PREFIX_BONUS = 1.0
COUNTRY_BONUSES = {"ES": 1.5, "AD": 1.5, "FR": 1.0, "GB": 0.5, "IE": 0.5, "PT": 0.5}


@dataclass(frozen=True)
class Town:
    name: str
    country: str
    lat: float
    lng: float
    population: int
    # Keyed by `Locale` value or "other".
    alternative_names: dict[str, str]

    def get_name(self, locale: Locale) -> str:
        return self.alternative_names.get(locale, self.name)


def normalize_name(name: str) -> str:
    """Lower the case, drop accents and reduce punctuation to single spaces."""
    letters = unicodedata.normalize("NFKD", name.casefold().replace("·", ""))
    unaccented = "".join(letter for letter in letters if not unicodedata.combining(letter))
    return " ".join(re.findall(r"\w+", unaccented))


class Gazetteer:
    def __init__(self, towns: list[Town]) -> None:
        self._towns = towns
        self._latitudes = np.array([town.lat for town in towns])
        self._longitudes = np.array([town.lng for town in towns])
        # One sorted (text, word offset, town index) entry per word that starts a part of a name.
        self._entries = sorted(
            (name[word.start() :], word.start(), town_index)
            for town_index, town in enumerate(towns)
            for name in map(normalize_name, {town.name, *town.alternative_names.values()})
            for word in re.finditer(r"\w+", name)
        )

    def search_towns(self, query: str) -> list[Town]:
        """Return the best towns whose name has a word that starts with `query`."""
        prefix = normalize_name(query.partition(",")[0])
        if not prefix:
            return []
        start_index = bisect_left(self._entries, (prefix,))
        end_index = bisect_left(self._entries, (prefix + "\uffff",))
        scores: dict[int, float] = {}
        for text, word_offset, town_index in self._entries[start_index:end_index]:
            town = self._towns[town_index]
            score = math.log10(town.population + 10) + COUNTRY_BONUSES.get(town.country, 0)
            if word_offset == 0:
                score += EXACT_NAME_BONUS if text == prefix else NAME_PREFIX_BONUS
            scores[town_index] = max(score, scores.get(town_index, 0))
        best_indexes = heapq.nlargest(RESULT_LIMIT, scores, key=scores.__getitem__)
        return [self._towns[town_index] for town_index in best_indexes]

    def find_nearest_town(self, lat: float, lng: float) -> Town:
        east_offsets = (self._longitudes - lng) * math.cos(math.radians(lat))
        return self._towns[int(np.argmin(east_offsets**2 + (self._latitudes - lat) ** 2))]


def read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


@cache
def load_gazetteer() -> Gazetteer:
    names_by_town = {
        (row.pop("name"), row.pop("country")): row for row in read_rows("town_names.csv")
    }
    # The file is sorted by population, so `pop` gives the names to the largest namesake.
    towns = [
        Town(
            name=row["name"],
            country=row["country"],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
            population=int(row["population"]),
            alternative_names=names_by_town.pop((row["name"], row["country"]), {}),
        )
        for row in read_rows("towns.csv")
    ]
    return Gazetteer(towns)
