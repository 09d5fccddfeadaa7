"""The page behind a share link. The token in the path is its only credential."""

import json
from functools import cache
from html import escape
from importlib.resources import files
from mimetypes import guess_type
from string import Template
from typing import Literal

from fastapi import APIRouter, Response
from fastapi.responses import HTMLResponse

from vahini.domain.enums import Language
from vahini.routers.dependencies import AppContext
from vahini.schemas.shared_trip import SharedTripView, StreetLayerView
from vahini.services import shared_trip

PAGE_DIRECTORY = files("vahini").joinpath("data/shared_trip")
PRIVATE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}

AssetName = Literal["page.css", "page.js", "map.js", "format.js", "streets.js", "logo.svg"]

router = APIRouter(tags=["shared trip"])


@cache
def render_page(language: Language) -> str:
    texts_json = PAGE_DIRECTORY.joinpath(f"texts.{language}.json").read_text(encoding="utf-8")
    template = Template(PAGE_DIRECTORY.joinpath("page.html").read_text(encoding="utf-8"))
    texts = {key: escape(text) for key, text in json.loads(texts_json).items()}
    return template.substitute(texts, texts=escape(texts_json))


@router.get("/trip/{token}", response_class=HTMLResponse)
async def get_trip_page(context: AppContext, token: str) -> HTMLResponse:
    """The page holds no ride data, so a messenger's link preview stores none."""
    language = await shared_trip.find_sharer_language(context, token)
    if language is None:
        return HTMLResponse(render_page(Language.ENGLISH), 404, PRIVATE_HEADERS)
    return HTMLResponse(render_page(language), 200, PRIVATE_HEADERS)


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


@router.get("/trip-assets/{name}", include_in_schema=False)
def get_page_asset(name: AssetName) -> Response:
    content = PAGE_DIRECTORY.joinpath(name).read_bytes()
    return Response(content, headers=PRIVATE_HEADERS, media_type=guess_type(name)[0])
