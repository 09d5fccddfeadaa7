from vahini.database import open_direct_connection
from vahini.services.system.database_setup import prepare_database

PUT_ONE_PLATE_ONLINE_TWICE = """
    UPDATE driver_profiles SET online = verified_name IN ('Driver Paid', 'Driver Trip');
    UPDATE vehicles SET plate = 'KA01AB1234'
    FROM driver_profiles WHERE user_id = driver_id AND online"""


async def test_duplicate_plate_stays_online_with_driver_on_ride(released_database_url):
    async with await open_direct_connection(released_database_url) as connection:
        await connection.execute(PUT_ONE_PLATE_ONLINE_TWICE)

    await prepare_database(released_database_url)

    async with await open_direct_connection(released_database_url) as connection:
        cursor = await connection.execute("SELECT verified_name FROM driver_profiles WHERE online")
        assert await cursor.fetchall() == [("Driver Trip",)]
