import pytest


@pytest.fixture
async def winner(draw, create_entrant, close_draw):
    user = await create_entrant(draw, display_name="Zoë Lindqvist")
    await close_draw(draw)
    return user


@pytest.fixture
async def code(draw, winner, get_draw):
    return (await get_draw(draw, winner))["redemption"]["code"]


@pytest.fixture
def redeem_prize(client, authorize, organizer, draw):
    async def redeem(code, user=organizer):
        return await client.post(
            f"/draws/{draw.id}/redemption", json={"code": code}, headers=authorize(user)
        )

    return redeem


async def test_organizer_sees_the_winner_name_and_not_the_code(draw, organizer, winner, get_draw):
    body = await get_draw(draw, organizer)

    assert body["management"]["winnerName"] == "Zoë Lindqvist"
    assert body["redemption"]["code"] is None


async def test_others_see_only_the_winning_number(draw, winner, create_user, get_draw):
    body = await get_draw(draw, await create_user())

    assert (body["winningNumber"], body["redemption"], body["management"]) == (1, None, None)
    assert str(winner.id) not in str(body)


@pytest.mark.parametrize("separator", ["-", "", " ", "\N{EN DASH}"])
async def test_code_is_accepted_in_any_case_and_with_any_separator(
    draw, winner, code, redeem_prize, get_draw, separator
):
    await redeem_prize(f" {code.lower().replace('-', separator)}\n")

    assert (await get_draw(draw, winner))["redemption"]["redeemedAt"] is not None


@pytest.mark.parametrize("wrong_code", ["0000-0000", "-", "Zoë"])
async def test_wrong_code_names_the_field(winner, redeem_prize, wrong_code):
    assert list((await redeem_prize(wrong_code)).json()["fieldErrors"]) == ["code"]


async def test_prize_is_redeemed_once(code, redeem_prize):
    await redeem_prize(code)

    assert (await redeem_prize(code)).json()["code"] == "prize_already_redeemed"


async def test_another_organizer_cannot_redeem(code, create_organizer, redeem_prize):
    assert (await redeem_prize(code, await create_organizer())).status_code == 404


async def test_open_draw_cannot_be_redeemed(redeem_prize):
    assert (await redeem_prize("K7QM-4XPD")).json()["code"] == "draw_not_drawn"
