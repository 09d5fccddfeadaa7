"""The page behind a share link. The token in the URL is its only credential."""

import json
import re
from functools import cache
from html import escape
from importlib.resources import files
from pathlib import PurePath
from string import Template
from typing import Annotated, Literal
from urllib.parse import quote

from fastapi import APIRouter, Header, Query, Response
from fastapi.responses import HTMLResponse

from vahini.domain.enums import Language
from vahini.routers.dependencies import AppContext, GuestSosContext
from vahini.schemas.safety import SosRequest, SosView
from vahini.schemas.safety_checks import InVehicleAnswer, OkayAnswer
from vahini.schemas.shared_trip import SharedTripView, StreetLayerView
from vahini.services.ride_flow import check_answers
from vahini.services.safety import shared_trip, sos

PAGE_DIRECTORY = files("vahini").joinpath("data/shared_trip")
PRIVATE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "font-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}
FONT_HEADERS = {**PRIVATE_HEADERS, "Cache-Control": "max-age=604800"}
MEDIA_TYPES = {
    ".css": "text/css",
    ".js": "text/javascript",
    ".svg": "image/svg+xml",
    ".woff2": "font/woff2",
}

AssetName = Literal[
    "page.css",
    "sos.css",
    "guest.css",
    "page.js",
    "guest.js",
    "dom.js",
    "requests.js",
    "sos.js",
    "map.js",
    "format.js",
    "streets.js",
    "logo.svg",
    "inter.woff2",
    "noto-sans-devanagari.woff2",
    "noto-sans-kannada.woff2",
]

router = APIRouter(tags=["shared trip"])


@cache
def _read_page_file(name: str) -> str:
    return PAGE_DIRECTORY.joinpath(name).read_text(encoding="utf-8")


def _render_page(language: Language, token: str) -> str:
    texts_json = _read_page_file(f"texts.{language}.json")
    template = Template(_read_page_file("page.html"))
    texts = {key: escape(text) for key, text in json.loads(texts_json).items()}
    return template.substitute(texts, texts=escape(texts_json), token=quote(token, safe=""))


def _find_language(language_ranges: str) -> Language | None:
    """Return the first supported language. Browsers list theirs in order of preference."""
    codes = re.findall(r"(?:^|,)\s*([a-z]+)", language_ranges.lower())
    return next((Language(code) for code in codes if code in set(Language)), None)


@router.get("/trip", response_class=HTMLResponse)
async def get_trip_page(
    context: AppContext,
    # SMS templates that Indian carriers register let a link vary only after "?".
    token: Annotated[str, Query(alias="t")] = "",
    language: Annotated[str, Query(include_in_schema=False)] = "",
    accept_language: Annotated[str, Header(include_in_schema=False)] = "",
) -> HTMLResponse:
    """The page holds no ride data, so a messenger's link preview stores none."""
    sharer_language = await shared_trip.find_sharer_language(context, token)
    page_language = _find_language(language) or sharer_language or _find_language(accept_language)
    page = _render_page(page_language or Language.ENGLISH, token)
    return HTMLResponse(page, 200 if sharer_language else 404, PRIVATE_HEADERS)


@router.get("/trip/{token}/data")
async def get_shared_trip(context: AppContext, token: str, response: Response) -> SharedTripView:
    """An unknown, a revoked and an expired token all give the same 404."""
    response.headers.update(PRIVATE_HEADERS)
    return await shared_trip.get_shared_trip(context, token)


@router.get("/trip/{token}/streets")
async def list_street_layers(
    context: AppContext, token: str, response: Response
) -> list[StreetLayerView]:
    """The streets in the trip's `streetArea`, most important class first."""
    response.headers.update(PRIVATE_HEADERS)
    return await shared_trip.list_street_layers(context, token)


@router.post("/trip/{token}/sos")
async def raise_guest_sos(
    context: GuestSosContext, token: str, body: SosRequest | None = None
) -> SosView:
    """Only for a guest's link. A repeated `raisedAt` is a retry, and updates the position."""
    return await sos.raise_guest_sos(context, token, body or SosRequest())


@router.post("/trip/{token}/safety-checks/okay", status_code=204)
async def answer_checks_as_guest(
    context: AppContext, token: str, body: OkayAnswer | None = None
) -> None:
    """Only for a guest's link."""
    await check_answers.answer_okay_as_guest(context, token, body.check_id if body else None)


@router.post("/trip/{token}/safety-checks/in-vehicle", status_code=204)
async def answer_in_vehicle_as_guest(
    context: AppContext, token: str, body: InVehicleAnswer
) -> None:
    """Only for a guest's link."""
    await check_answers.answer_in_vehicle_as_guest(context, token, is_in_vehicle=body.is_in_vehicle)


@router.get("/trip-assets/{name}", include_in_schema=False)
def get_page_asset(name: AssetName) -> Response:
    content = PAGE_DIRECTORY.joinpath(name).read_bytes()
    suffix = PurePath(name).suffix
    headers = FONT_HEADERS if suffix == ".woff2" else PRIVATE_HEADERS
    return Response(content, headers=headers, media_type=MEDIA_TYPES[suffix])
