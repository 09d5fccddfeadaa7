"""Matching of typed queries against place names, whatever the case, spacing and punctuation."""

import re
import unicodedata
from enum import IntEnum

from vahini.domain.text import normalize_digits

# People end an address with the city, but few of the listed names contain it.
CITY_NAMES = ("bengaluru", "bangalore")


class MatchRank(IntEnum):
    WHOLE_NAME = 0
    NAME_PREFIX = 1
    CATEGORY = 2
    NAME_WORDS = 3
    AREA = 4


def split_words(text: str) -> list[str]:
    """Return lower-case words of letters and ASCII digits, without accents or apostrophes."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    bare_text = re.sub(r"[\u0300-\u036f'\u2019]", "", decomposed_text)
    return [normalize_digits(word) for word in re.findall(r"[^\W_]+", bare_text)]


def split_query(query: str) -> list[str]:
    words = split_words(query)
    return [word for word in words if word not in CITY_NAMES] or words


def build_search_text(*texts: str) -> str:
    """Return each text from each of its words onwards, without spaces, after one space.

    "MG Road" gives " mgroad road", so " mg", " road" and " mgroad" are all substrings of it.
    """
    return "".join(
        " " + "".join(words[index:])
        for words in map(split_words, texts)
        for index in range(len(words))
    )


def rank_match(query: str, name: str, category: str) -> MatchRank:
    """Rank a place whose name or area is known to match query. Lower is better."""
    joined_query, joined_name = "".join(split_query(query)), "".join(split_query(name))
    if joined_name == joined_query:
        return MatchRank.WHOLE_NAME
    if joined_name.startswith(joined_query):
        return MatchRank.NAME_PREFIX
    # "airport" means the airport itself, not a hospital on Old Airport Road.
    if category.startswith(joined_query):
        return MatchRank.CATEGORY
    name_search_text = build_search_text(name)
    if all(f" {word}" in name_search_text for word in split_query(query)):
        return MatchRank.NAME_WORDS
    return MatchRank.AREA
