CHICAGO = {"lat": 41.8781, "lng": -87.6298}


async def get_json(client, path, headers=None, **params):
    response = await client.get(path, params=params, headers=headers)
    assert response.status_code == 200, response.text
    return response.json()


async def list_all_items(client, path, headers=None, **params):
    """Follow `nextCursor` to the end of a paged list."""
    page = await get_json(client, path, headers, **params)
    items = page["items"]
    while page["nextCursor"]:
        page = await get_json(client, path, headers, **params, cursor=page["nextCursor"])
        items += page["items"]
    return items


async def list_titles(client, path, headers=None, **params):
    return [item["title"] for item in await list_all_items(client, path, headers, **params)]


async def list_feed_titles(client, headers=None, **params):
    return await list_titles(client, "/events", headers, **CHICAGO | params)
