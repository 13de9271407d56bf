"""An in-memory search index of the bundled gazetteer."""

from collections import defaultdict
from functools import cache

from sabat.geo.gazetteer import Area, Gazetteer, Governorate, Locality, load_gazetteer
from sabat.geo.places import Place, PlaceKind, PlaceName, join_names
from sabat.geo.ranking import Term
from sabat.geo.words import build_search_names, build_spelling_keys, list_significant_words

EGYPT = PlaceName("مصر", "Egypt")
LOCALITY_PROMINENCE = 2.0
GOVERNORATE_PROMINENCE = 1.5


def list_area_words(areas: list[Area], other_names: list[PlaceName]) -> list[str]:
    """Return the words that people add to a place's name to say where it is."""
    names = [*(name for area in areas for name in (area.district, area.governorate)), *other_names, EGYPT]
    texts = [text for name in names for text in (name.name_ar, name.name_en)]
    texts += [text for area in areas for locality in area.adjacent_localities for text in locality.spellings]
    return list_significant_words(*dict.fromkeys(texts))


def convert_locality(gazetteer: Gazetteer, locality: Locality) -> Place:
    governorate = gazetteer.governorates[locality.governorate].name
    area = gazetteer.find_area(locality) or Area(governorate)
    district = area.district if locality.kind is PlaceKind.LANDMARK else PlaceName()
    return Place(
        kind=locality.kind,
        name=locality.name,
        detail=join_names(district, governorate),
        lat=locality.lat,
        lng=locality.lng,
        search_names=build_search_names(*locality.spellings),
        area_words=list_area_words([area], [governorate]),
        prominence=LOCALITY_PROMINENCE,
    )


def convert_governorate(governorate: Governorate) -> Place:
    name = PlaceName(f"محافظة {governorate.name_ar}", f"{governorate.name_en} Governorate")
    return Place(
        kind=PlaceKind.GOVERNORATE,
        name=name,
        detail=EGYPT,
        lat=governorate.lat,
        lng=governorate.lng,
        search_names=build_search_names(name.name_ar, name.name_en),
        area_words=list_area_words([Area(governorate.name)], []),
        prominence=GOVERNORATE_PROMINENCE,
    )


class BundledIndex:
    def __init__(self, places: list[Place]) -> None:
        self._places = places
        self._indexes_by_name_word: dict[str, set[int]] = defaultdict(set)
        self._indexes_by_area_word: dict[str, set[int]] = defaultdict(set)
        self._words_by_key: dict[str, set[str]] = defaultdict(set)
        for index, place in enumerate(places):
            for word in list_significant_words(*place.search_names):
                self._indexes_by_name_word[word].add(index)
            for word in place.area_words:
                self._indexes_by_area_word[word].add(index)
        for word in self._indexes_by_name_word:
            for key in build_spelling_keys(word):
                self._words_by_key[key].add(word)

    def find_variants(self, term: Term) -> set[str]:
        return {word for key in term.keys for word in self._words_by_key.get(key, ())}

    def find_places(self, terms: list[Term], required_terms: list[Term]) -> list[Place]:
        """Return places that have every required term in their name or area, and at least one term in their name."""
        name_matches = [find_indexes(self._indexes_by_name_word, term) for term in terms]
        indexes = set[int]().union(*name_matches)
        for term, term_name_matches in zip(terms, name_matches, strict=True):
            if term in required_terms:
                indexes &= term_name_matches | find_indexes(self._indexes_by_area_word, term)
        return [self._places[index] for index in sorted(indexes)]


def find_indexes(indexes_by_word: dict[str, set[int]], term: Term) -> set[int]:
    completions = [word for word in indexes_by_word if word.startswith(term.word)] if term.is_prefix else []
    return {index for word in (*term.qualities, *completions) for index in indexes_by_word.get(word, ())}


@cache
def load_bundled_index() -> BundledIndex:
    gazetteer = load_gazetteer()
    localities = [convert_locality(gazetteer, locality) for locality in gazetteer.localities]
    return BundledIndex(localities + [convert_governorate(item) for item in gazetteer.governorates.values()])
