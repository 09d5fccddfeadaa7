import pytest


@pytest.mark.parametrize(
    ("path", "expected_encoding"), [("/openapi.json", "gzip"), ("/config", None)]
)
async def test_only_long_response_is_compressed(client, path, expected_encoding):
    response = await client.get(path, headers={"Accept-Encoding": "gzip"})

    assert (response.status_code, response.headers.get("Content-Encoding")) == (
        200,
        expected_encoding,
    )
