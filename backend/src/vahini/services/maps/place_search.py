"""Place search: by kind, by name, and failing those by the parts of an address."""

from sqlalchemy import ColumnElement, cast, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.place import CITY, LOCALITY, SUBLOCALITY
from vahini.domain.search.addresses import (
    is_distinctive,
    list_clauses,
    list_distinctive_words,
    list_phrases,
)
from vahini.domain.search.kinds import PlaceKind, split_kind
from vahini.domain.search.matching import build_whole_name_term, count_typing_errors, split_query
from vahini.models.place import MapPlace
from vahini.schemas.places import PlaceResult
from vahini.services.common.context import Context
from vahini.services.maps.place_name_search import MAX_CANDIDATE_COUNT, Candidate, search_names

MAX_RESULT_COUNT = 10
# A street or building of an address lies within this distance of its locality's centre.
LOCALITY_RADIUS_M = 1_500
# Bounds the name searches for the clauses of one query, and those for its words.
MAX_RETRY_COUNT = 3
LETTERS_PER_TYPING_ERROR = 5


async def search_places(context: Context, query: str, near: Point | None) -> list[PlaceResult]:
    """Return the best matches first."""
    words = split_query(query)
    if not words:
        return []
    async with context.begin_transaction() as session:
        places = await _find_places(session, words, near)
    return [_build_result(place, near) for place in places[:MAX_RESULT_COUNT]]


async def _find_places(
    session: AsyncSession, words: list[str], near: Point | None
) -> list[Candidate]:
    kind, other_words = split_kind(words)
    if kind and not other_words:
        return await _search_kind(session, kind, near)
    if places := await search_names(session, words, near):
        return places
    address_places = await _search_address(session, words, near)
    if kind and address_places and _is_locality(address_places[0]):
        # "hospital in Jayanagar"
        locality = address_places[0]
        places = await _search_kind(session, kind, locality.point)
        nearby_places = [place for place in places if _is_in_locality(place, locality)]
        return _drop_duplicates(nearby_places[: MAX_RESULT_COUNT - 1] + address_places)
    return address_places


async def _search_kind(
    session: AsyncSession, kind: PlaceKind, near: Point | None
) -> list[Candidate]:
    places = await _load_nearest(session, MapPlace.category.in_(kind.categories), near)
    places = places or [
        place
        for place in await search_names(session, [kind.name_word], near)
        if any(kind.name_word in name.split() for name in place.normalized_names)
    ]
    if near:
        places.sort(key=lambda place: calculate_distance_m(place.point, near))
    return places


async def _search_address(
    session: AsyncSession, words: list[str], near: Point | None
) -> list[Candidate]:
    """Return the places that `words` names in its locality, then that locality, then any others."""
    phrases = list_phrases(words)
    places = await _search_whole_names(session, list(filter(is_distinctive, phrases)), near)
    locality = next(filter(_is_locality, places), None)
    if locality is None and is_distinctive(words):
        # "manipal near me", "hsr sector 2"
        for core_words in (*list_clauses(words)[:MAX_RETRY_COUNT], list_distinctive_words(words)):
            if core_words != words and (matches := await search_names(session, core_words, near)):
                return matches
        locality = await _find_inexact_locality(session, words, near)
    if locality is None:
        return places
    local_places = [
        place
        for place in await _search_whole_names(session, phrases, locality.point)
        if _is_in_locality(place, locality) and place.category not in (CITY, LOCALITY)
    ]
    return _drop_duplicates([*local_places, locality, *places])


async def _find_inexact_locality(
    session: AsyncSession, words: list[str], near: Point | None
) -> Candidate | None:
    """Find a locality that one of the last words abbreviates or misspells."""
    for word in list_distinctive_words(words)[::-1][:MAX_RETRY_COUNT]:
        for place in filter(_is_locality, await search_names(session, [word], near)):
            is_abbreviation = any(
                word == name.split()[0] for name in place.normalized_names if name
            )
            error_count = count_typing_errors([word], place.normalized_names)
            if is_abbreviation or error_count <= len(word) // LETTERS_PER_TYPING_ERROR:
                return place
    return None


async def _search_whole_names(
    session: AsyncSession, phrases: list[list[str]], near: Point | None
) -> list[Candidate]:
    """Return the places named by one of `phrases`, longest phrase first."""
    if not phrases:
        return []
    tsquery = cast(" | ".join(map(build_whole_name_term, phrases)), TSQUERY)
    places = await _load_nearest(session, MapPlace.search_terms.bool_op("@@")(tsquery), near)
    joined_phrases = set(map("".join, phrases))

    def measure_match_length(place: Candidate) -> int:
        joined_names = {name.replace(" ", "") for name in place.normalized_names}
        return max(map(len, joined_names & joined_phrases))

    return sorted(places, key=measure_match_length, reverse=True)


async def _load_nearest(
    session: AsyncSession, condition: ColumnElement[bool], near: Point | None
) -> list[Candidate]:
    """Without `near`, load the most important."""
    # Materialized, so that a rare condition does not walk the whole position index.
    matches = (
        select(*(getattr(MapPlace, field) for field in Candidate._fields))
        .where(condition)
        .cte()
        .prefix_with("MATERIALIZED")
    )
    order = (
        aliased(MapPlace, matches).build_distance_order(near.lat, near.lng)
        if near
        else matches.c.id
    )
    rows = await session.execute(select(matches).order_by(order).limit(MAX_CANDIDATE_COUNT))
    return [Candidate(*row) for row in rows]


def _is_locality(place: Candidate) -> bool:
    return place.category in (LOCALITY, SUBLOCALITY)


def _is_in_locality(place: Candidate, locality: Candidate) -> bool:
    distance_m = calculate_distance_m(place.point, locality.point)
    return place.area == locality.name or distance_m <= LOCALITY_RADIUS_M


def _drop_duplicates(places: list[Candidate]) -> list[Candidate]:
    return list({place.id: place for place in places}.values())


def _build_result(place: Candidate, near: Point | None) -> PlaceResult:
    return PlaceResult(
        lat=place.lat,
        lng=place.lng,
        label=place.name,
        area=place.area,
        distance_m=round(calculate_distance_m(place.point, near)) if near else None,
    )
