from sqlalchemy.sql.util import find_tables

from hereabouts.account.export_queries import EXPORT_QUERIES
from hereabouts.migrations.schema import metadata

# Uploads are exported as `imageUrls`; the other two hold transient scheduling state.
TABLES_WITHOUT_SECTION = {"media_files", "challenge_days", "outbox_mails"}


async def fetch_export(client, headers):
    response = await client.get("/me/export", headers=headers)
    assert response.status_code == 200
    return response


def test_every_table_that_refers_to_a_user_is_exported():
    user_tables = {
        table.name
        for table in metadata.tables.values()
        if any(key.references(metadata.tables["users"]) for key in table.foreign_keys)
    }
    exported_tables = {
        table.name
        for query in EXPORT_QUERIES.values()
        for table in find_tables(query, check_columns=True)
        if table is not None
    }

    assert user_tables - exported_tables == TABLES_WITHOUT_SECTION


async def test_export_holds_the_profile_and_uploads(client, authorize, create_user, upload_image):
    user = await create_user(email="zoe@example.com", last_lat=41.88)
    url = await upload_image(user)

    export = (await fetch_export(client, authorize(user))).json()

    assert export["account"]["email"] == "zoe@example.com"
    assert (export["lastLat"], export["imageUrls"]) == (41.88, [url])


async def test_export_holds_only_the_users_own_activity(
    client, authorize, create_user, create_event, create_favorite
):
    user = await create_user(coin_balance=30)
    await create_favorite(user, await create_event(title="Café Öl"))
    await create_favorite(await create_user(coin_balance=5), await create_event())

    activity = (await fetch_export(client, authorize(user))).json()["activity"]

    assert [favorite["eventTitle"] for favorite in activity["favorites"]] == ["Café Öl"]
    assert [transaction["amount"] for transaction in activity["coinTransactions"]] == [30]


async def test_export_holds_no_apple_refresh_token(client, authorize, create_user):
    user = await create_user(apple_refresh_token="apple-secret")

    assert "apple-secret" not in (await fetch_export(client, authorize(user))).text


async def test_export_withholds_the_seed_of_an_organizers_draw(
    client, authorize, organizer, create_event, create_draw
):
    await create_draw(await create_event(organizer))

    activity = (await fetch_export(client, authorize(organizer))).json()["activity"]

    [draw] = activity["organizedDraws"]
    assert not {"seed", "redemptionCode"} & draw.keys()
