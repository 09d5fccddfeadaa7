from tests.support.actor import read_json


async def search_places(passenger, query, **params):
    return read_json(await passenger.get("/places", params={"q": query, **params}))


async def search_labels(passenger, query, **params):
    return [result["label"] for result in await search_places(passenger, query, **params)]


async def find_nearest(passenger, lat, lng):
    return read_json(await passenger.get("/places/nearest", params={"lat": lat, "lng": lng}))
