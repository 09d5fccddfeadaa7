"""Recognizes a query for a kind of place, such as "bus stand", in English, Hindi or Kannada."""

from collections.abc import Sequence
from typing import NamedTuple

from vahini.domain.search.matching import join_words, split_words

# Comma-separated terms, by the categories that they ask for. The first word is also a word of such
# places' names, which is searched for when the map has no place of these categories.
TERMS_BY_CATEGORIES = {
    ("airport",): "airport, हवाई अड्डा, एयरपोर्ट, ವಿಮಾನ ನಿಲ್ದಾಣ, ಏರ್‌ಪೋರ್ಟ್, hawai adda",
    ("atm",): "atm, cash machine, एटीएम, ಎಟಿಎಂ",
    ("bank",): "bank, बैंक, ಬ್ಯಾಂಕ್",
    ("bus_station", "bus_stop"): (
        "bus, bus stand, bus stop, bus station, bus terminal, bus depot, bus adda, बस स्टैंड, "
        "बस स्टैण्ड, बस स्टॉप, बस स्टेशन, बस अड्डा, ಬಸ್ ನಿಲ್ದಾಣ, ಬಸ್ ಸ್ಟ್ಯಾಂಡ್, ಬಸ್ ಸ್ಟಾಪ್, "
        "ಬಸ್ ಸ್ಟಾಂಡ್, ಬಸ್ ತಂಗುದಾಣ"
    ),
    ("college",): "college, university, कॉलेज, विश्वविद्यालय, ಕಾಲೇಜು, ಕಾಲೇಜ್, ವಿಶ್ವವಿದ್ಯಾಲಯ",
    ("fuel",): (
        "petrol, petrol pump, petrol bunk, petrol station, fuel station, पेट्रोल पंप, ಪೆಟ್ರೋಲ್ ಬಂಕ್"
    ),
    ("hospital",): "hospital, अस्पताल, हॉस्पिटल, ಆಸ್ಪತ್ರೆ, ಹಾಸ್ಪಿಟಲ್, aspatal, aspatre",
    ("hospital", "clinic"): "clinic, doctor, क्लिनिक, डॉक्टर, दवाखाना, ಕ್ಲಿನಿಕ್, ಚಿಕಿತ್ಸಾಲಯ",
    ("hotel",): "hotel, lodge, होटल, ಹೋಟೆಲ್",
    ("mall",): "mall, shopping mall, मॉल, ಮಾಲ್",
    ("metro_station",): "metro, metro station, मेट्रो, मेट्रो स्टेशन, ಮೆಟ್ರೋ, ಮೆಟ್ರೋ ನಿಲ್ದಾಣ, ಮೆಟ್ರೋ ಸ್ಟೇಷನ್",
    ("park",): "park, पार्क, उद्यान, ಪಾರ್ಕ್, ಉದ್ಯಾನ, ಉದ್ಯಾನವನ",
    ("pharmacy",): (
        "pharmacy, chemist, medical shop, medical store, फार्मेसी, मेडिकल स्टोर, दवा की दुकान, "
        "ಔಷಧಾಲಯ, ಔಷಧಿ ಅಂಗಡಿ, ಮೆಡಿಕಲ್ ಶಾಪ್"
    ),
    ("police",): (
        "police, police station, पुलिस, पुलिस स्टेशन, पुलिस थाना, थाना, ಪೊಲೀಸ್, ಪೊಲೀಸ್ ಠಾಣೆ, ಪೊಲೀಸ್ ಸ್ಟೇಷನ್"
    ),
    ("railway_station",): (
        "railway, railway station, train station, रेलवे स्टेशन, ರೈಲು ನಿಲ್ದಾಣ, ರೈಲ್ವೆ ನಿಲ್ದಾಣ, ರೈಲ್ವೆ ಸ್ಟೇಷನ್"
    ),
    ("railway_station", "metro_station", "bus_station"): "station, स्टेशन, ನಿಲ್ದಾಣ",
    ("restaurant",): "restaurant, रेस्टोरेंट, ರೆಸ್ಟೋರೆಂಟ್, ಉಪಾಹಾರ ಗೃಹ",
    ("school",): "school, स्कूल, विद्यालय, ಶಾಲೆ, ಸ್ಕೂಲ್",
    ("tech_park",): "tech park, it park, टेक पार्क, ಟೆಕ್ ಪಾರ್ಕ್",
    ("temple",): "temple, mandir, मंदिर, ದೇವಸ್ಥಾನ, ದೇವಾಲಯ",
    ("church",): "church, चर्च, गिरजाघर, ಚರ್ಚ್",
    ("mosque",): "masjid, mosque, मस्जिद, ಮಸೀದಿ",
    ("toilets",): "toilet, public toilet, restroom, washroom, शौचालय, ಶೌಚಾಲಯ",
}
# Words that relate a kind to the passenger or to another place.
PROXIMITY_WORDS = frozenset(
    split_words(
        "near nearest nearby closest close around by to in at me my here the a any location "
        "पास आसपास नजदीक नजदीकी नज़दीक नज़दीकी निकटतम सबसे मेरे के का की में वाला paas mere ke "
        "ಹತ್ತಿರ ಹತ್ತಿರದ ಹತ್ತಿರವಿರುವ ಸಮೀಪ ಸಮೀಪದ ಬಳಿ ನನ್ನ hattira hattirada"
    )
)


class PlaceKind(NamedTuple):
    categories: tuple[str, ...]
    name_word: str


def _list_keys(term: str) -> tuple[str, str]:
    """The singular and the English plural, without spaces or PROXIMITY_WORDS."""
    key = "".join(_drop_proximity_words(split_words(term)))
    return key, f"{join_words(term)}s"


def _drop_proximity_words(words: Sequence[str]) -> list[str]:
    return [word for word in words if word not in PROXIMITY_WORDS]


KINDS_BY_KEY = {
    key: PlaceKind(categories, terms.replace(",", " ").split()[0])
    for categories, terms in TERMS_BY_CATEGORIES.items()
    for term in terms.split(",")
    for key in _list_keys(term)
}


def split_kind(words: Sequence[str]) -> tuple[PlaceKind | None, list[str]]:
    """Return the longest kind that starts or ends `words`, and the remaining words."""
    words = _drop_proximity_words(words)
    for word_count in range(len(words), 0, -1):
        if kind := KINDS_BY_KEY.get("".join(words[:word_count])):
            return kind, words[word_count:]
        if kind := KINDS_BY_KEY.get("".join(words[-word_count:])):
            return kind, words[:-word_count]
    return None, words
