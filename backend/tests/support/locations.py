from tests.support.api import list_items

VENLO = {"lat": 51.370412, "lng": 6.172431}


async def set_sharing_mode(client, mode):
    response = await client.put("/me/location-sharing", json={"mode": mode})
    return response.raise_for_status().json()


async def share_position(client, mode="always"):
    await set_sharing_mode(client, mode)
    (await client.put("/location", json=VENLO)).raise_for_status()


async def list_visible_user_ids(client):
    return [item["userId"] for item in await list_items(client, "/locations")]


async def list_address_labels(client, query):
    return [item["label"] for item in await list_items(client, "/addresses", query=query)]


def build_geonames_line(code, place_name="Venlo", country="NL", lat=51.37, lng=6.17):
    return f"{country}\t{code}\t{place_name}\tLimburg\t05\t\t\t\t\t{lat}\t{lng}\t6"
