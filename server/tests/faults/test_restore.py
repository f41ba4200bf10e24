"""Follows the backup and restore steps of docs/operations.md."""

import subprocess

import httpx
from PIL import Image

from tests.faults.instances import find_program
from tests.support.images import encode_image, post_image
from tests.support.processes import ApiProcess, build_environment


def run_program(name, *arguments):
    subprocess.run([find_program(name), *arguments], check=True)


async def test_restored_backup_serves_the_same_data_and_media(
    client,
    settings,
    authorize,
    create_draw,
    create_entrant,
    close_draw,
    postgres,
    http_client,
    tmp_path,
):
    draw = await create_draw()
    headers = authorize(await create_entrant(draw))
    await close_draw(draw)
    upload = (await post_image(client, headers, encode_image(Image.new("RGB", (64, 64))))).json()
    paths = [
        "/me",
        "/me/coin-transactions",
        "/events?lat=41.88&lng=-87.63&q=jazz",
        f"/draws/{draw.id}",
        httpx.URL(upload["url"]).path,
    ]
    expected = [
        (await client.get(path, headers=headers)).raise_for_status().content for path in paths
    ]
    dump_path, archive_path = tmp_path / "hereabouts.dump", tmp_path / "media.tar"
    restored_url = postgres.url.removesuffix("/postgres") + "/restored"
    media_directory = tmp_path / "media"
    media_directory.mkdir()

    run_program("pg_dump", "--format=custom", f"--file={dump_path}", postgres.url)
    run_program("tar", "-cf", archive_path, "-C", settings.media_directory, ".")
    run_program("createdb", f"--maintenance-db={postgres.url}", "restored")
    run_program(
        "pg_restore", "--exit-on-error", "--no-owner", f"--dbname={restored_url}", dump_path
    )
    run_program("tar", "-xf", archive_path, "-C", media_directory)

    environment = build_environment(
        settings, database_url=restored_url, media_directory=media_directory
    )
    with ApiProcess(environment, tmp_path / "api.log") as api:
        actual = [
            (await http_client.get(api.url + path, headers=headers)).content for path in paths
        ]
    assert actual == expected
