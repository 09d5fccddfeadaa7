import re
from html import unescape

import pytest

from tests.support.actor import assert_success, read_json


@pytest.fixture
async def ride(scenario):
    passenger = await scenario.create_passenger(name="Ananya Rao")
    return await scenario.create_started_ride(passenger=passenger)


@pytest.fixture
async def page_url(ride):
    link = read_json(await ride.passenger.post(f"{ride.path}/share-links"))
    return link["url"].removeprefix("https://vahini.test")


@pytest.mark.parametrize(
    ("header", "expected_value"),
    [
        ("Cache-Control", "no-store"),
        ("Referrer-Policy", "no-referrer"),
        ("X-Robots-Tag", "noindex, nofollow"),
    ],
)
async def test_page_sends_privacy_header(client, page_url, header, expected_value):
    response = await client.get(page_url)

    assert (response.status_code, response.headers[header]) == (200, expected_value)


async def test_page_forbids_other_origins(client, page_url):
    response = await client.get(page_url)

    assert response.headers["Content-Security-Policy"].startswith("default-src 'none';")


async def test_page_holds_no_name_for_link_previews(client, page_url):
    assert "Ananya" not in (await client.get(page_url)).text


@pytest.mark.parametrize("query", ["", "?t=", "?t=unknown", "?t=%00", "?t=लिंक"])
async def test_unknown_token_returns_the_page_with_404(client, query):
    response = await client.get(f"/trip{query}")

    assert (response.status_code, response.headers["Cache-Control"]) == (404, "no-store")


async def test_token_is_escaped_in_page(client):
    response = await client.get("/trip", params={"t": '"><b>/'})

    assert 'data-token="%22%3E%3Cb%3E%2F"' in response.text


@pytest.mark.parametrize(
    ("accept_language", "expected_locale"),
    [("kn-IN,kn;q=0.9,en;q=0.8", "kn-IN"), ("ta, HI;q=0.5", "hi-IN"), ("fr,*;q=0.1", "en-IN")],
)
async def test_expired_page_uses_browser_language(client, accept_language, expected_locale):
    response = await client.get("/trip?t=unknown", headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected_locale}">' in response.text


async def test_live_page_prefers_sharer_language_to_browser_language(client, ride, page_url):
    assert_success(await ride.passenger.patch("/me", {"language": "kn"}))

    response = await client.get(page_url, headers={"Accept-Language": "hi"})

    assert '<html lang="kn-IN">' in response.text


@pytest.mark.parametrize(("language", "expected_locale"), [("kn", "kn-IN"), ("xx", "en-IN")])
async def test_reader_can_choose_supported_language(client, page_url, language, expected_locale):
    response = await client.get(f"{page_url}&language={language}")

    assert f'<html lang="{expected_locale}">' in response.text


async def test_language_links_keep_token(client):
    page = unescape((await client.get("/trip?t=abc-123")).text)

    assert re.findall(r'href="(\?[^"]+)"', page) == [
        "?t=abc-123&language=en",
        "?t=abc-123&language=hi",
        "?t=abc-123&language=kn",
    ]


async def test_page_script_is_served_as_javascript(client):
    response = await client.get("/trip-assets/page.js")

    assert response.headers["Content-Type"] == "text/javascript; charset=utf-8"


async def test_font_may_be_cached(client):
    response = await client.get("/trip-assets/noto-sans-kannada.woff2")

    assert response.headers["Cache-Control"] == "max-age=604800"
