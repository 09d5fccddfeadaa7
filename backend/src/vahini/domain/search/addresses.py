"""Splits an address that matches no place as a whole into parts that can."""

from collections.abc import Sequence
from itertools import groupby

from vahini.domain.search.kinds import PROXIMITY_WORDS
from vahini.domain.search.matching import LANDMARK_PREPOSITIONS, split_words

MAX_PHRASE_WORD_COUNT = 6
CONNECTING_WORDS = PROXIMITY_WORDS | LANDMARK_PREPOSITIONS
# Every locality has these, so alone they identify no place.
GENERIC_WORDS = frozenset(
    split_words(
        "apartment apartments avenue block building circle colony cross door east extension feet "
        "first flat floor house lane layout main nagar new north old phase plot road second "
        "sector south stage street third west "
        "क्रॉस फेज ब्लॉक मेन रोड सेक्टर स्टेज ಅಡ್ಡರಸ್ತೆ ಕ್ರಾಸ್ ಬಡಾವಣೆ ಬ್ಲಾಕ್ ಮುಖ್ಯ ರಸ್ತೆ ಹಂತ"
    )
).union(CONNECTING_WORDS)


def list_phrases(words: Sequence[str]) -> list[list[str]]:
    """Return each run of up to MAX_PHRASE_WORD_COUNT consecutive words."""
    return [
        list(words[start:stop])
        for start in range(len(words))
        for stop in range(start + 1, min(start + MAX_PHRASE_WORD_COUNT, len(words)) + 1)
    ]


def list_clauses(words: Sequence[str]) -> list[list[str]]:
    """Return the distinctive runs of words between CONNECTING_WORDS, longest first."""
    runs = [list(run) for _, run in groupby(words, key=lambda word: word in CONNECTING_WORDS)]
    return sorted(filter(is_distinctive, runs), key=len, reverse=True)


def list_distinctive_words(words: Sequence[str]) -> list[str]:
    return [word for word in words if word not in GENERIC_WORDS and not word[0].isdigit()]


def is_distinctive(phrase: Sequence[str]) -> bool:
    """True for "jp nagar", false for "5th a cross" and "b"."""
    return any(len(word) > 1 for word in list_distinctive_words(phrase))
