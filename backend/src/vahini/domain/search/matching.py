"""Matching of typed queries against place names, whatever the script, case and spacing.

Names and queries are transliterated to ASCII, so no match depends on the database's locale.
"""

import re
import unicodedata
from collections.abc import Iterable, Sequence
from enum import IntEnum
from itertools import takewhile

from anyascii import anyascii
from rapidfuzz.distance import OSA

MAX_QUERY_WORD_COUNT = 24
MAX_CORRECTION_COUNT = 30
WHOLE_NAME_MARKER = "="
# Queries often end with the city, but few place names contain it.
CITY_WORDS = frozenset(map(anyascii, ("bengaluru", "bangalore", "ಬೆಂಗಳೂರು", "बेंगलुरु", "बैंगलोर")))
# In a pasted address, these follow the city or postal code.
REGION_WORDS = frozenset({"karnataka", "india"})
POSTAL_CODE = re.compile(r"[0-9]{6}")
# An address that starts with one of these names a landmark.
LANDMARK_PREPOSITIONS = frozenset({"near", "opp", "opposite", "behind"})
# Unicode's general category of emoji, which anyascii would spell out in English.
OTHER_SYMBOL_CATEGORY = "So"


class MatchRank(IntEnum):
    WHOLE_NAME = 0
    NAME_PREFIX = 1
    CATEGORY = 2
    NAME_WORDS = 3
    AREA = 4


def split_words(text: str) -> list[str]:
    """Return lower-case words of ASCII letters and digits, without apostrophes."""
    ascii_text = anyascii(unicodedata.normalize("NFKC", text)).lower()
    return re.findall(r"[a-z0-9]+", re.sub(r"['`]", "", ascii_text))


def _split_significant_words(text: str) -> list[str]:
    words = split_words(text)
    return [word for word in words if word not in CITY_WORDS] or words


def split_query(query: str) -> list[str]:
    """Return the words of `query` that can be part of a place's name or area."""
    words = split_words("".join(map(_replace_emoji, query)))
    if len(words) > 1 and words[0] in LANDMARK_PREPOSITIONS:
        words = words[1:]
    return _split_significant_words(" ".join(_drop_address_ending(words)))[:MAX_QUERY_WORD_COUNT]


def _replace_emoji(character: str) -> str:
    return " " if unicodedata.category(character) == OTHER_SYMBOL_CATEGORY else character


def _drop_address_ending(words: list[str]) -> list[str]:
    """Drop "bengaluru karnataka 560038 india", but keep the end of "state bank of india"."""
    ending = list(takewhile(_is_address_word, reversed(words[1:])))
    return words if REGION_WORDS.issuperset(ending) else words[: -len(ending)]


def _is_address_word(word: str) -> bool:
    return word in CITY_WORDS or word in REGION_WORDS or POSTAL_CODE.fullmatch(word) is not None


def join_words(text: str) -> str:
    return "".join(split_words(text))


def normalize_name(name: str) -> str:
    return " ".join(_split_significant_words(name))


def _list_word_suffixes(words: Sequence[str]) -> list[str]:
    """["mg", "road"] gives ["mgroad", "road"], which "mg", "mgroad" and "road" are prefixes of."""
    return ["".join(words[index:]) for index in range(len(words))]


def build_whole_name_term(words: Sequence[str]) -> str:
    return WHOLE_NAME_MARKER + "".join(words)


def build_search_terms(names: Sequence[str], area: str) -> set[str]:
    terms = {build_whole_name_term(_split_significant_words(name)) for name in names}
    for text in (*names, area):
        terms.update(_list_word_suffixes(split_words(text)))
    return terms


def build_spelling_keys(word: str) -> list[str]:
    """Return word and each deletion of one letter. Words one typing error apart share a key."""
    return [word, *(word[:index] + word[index + 1 :] for index in range(len(word)))]


def sort_corrections(word: str, corrections: Iterable[str]) -> list[str]:
    """Return the MAX_CORRECTION_COUNT closest to word, closest first."""
    closest = sorted(corrections, key=lambda other: (OSA.distance(word, other), other))
    return closest[:MAX_CORRECTION_COUNT]


def rank_match(words: Sequence[str], normalized_names: Sequence[str], category: str) -> MatchRank:
    """Rank a place whose names or area are known to match words. Lower is better."""
    joined_query = "".join(words)
    joined_names = [name.replace(" ", "") for name in normalized_names]
    if joined_query in joined_names:
        return MatchRank.WHOLE_NAME
    if any(name.startswith(joined_query) for name in joined_names):
        return MatchRank.NAME_PREFIX
    # "airport" must rank the airport above a hospital on Old Airport Road.
    if category.startswith(joined_query):
        return MatchRank.CATEGORY
    suffixes = [suffix for name in normalized_names for suffix in _list_word_suffixes(name.split())]
    if all(any(suffix.startswith(word) for suffix in suffixes) for word in words):
        return MatchRank.NAME_WORDS
    return MatchRank.AREA


def count_typing_errors(words: Sequence[str], normalized_names: Sequence[str]) -> int:
    """Return the edit distance to the closest name, with the words as typed or sorted."""
    return min(
        min(
            OSA.distance("".join(words), "".join(name_words)),
            OSA.distance("".join(sorted(words)), "".join(sorted(name_words))),
        )
        for name_words in map(str.split, normalized_names)
    )
