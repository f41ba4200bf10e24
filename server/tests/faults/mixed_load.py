"""Users who join, leave, claim and enter at random, and keep what the server acknowledged."""

import asyncio
import random
import time
from collections import Counter
from uuid import uuid4

import httpx

from tests.support.processes import WAIT_TIMEOUT_SECONDS

RETRY_DELAY_SECONDS = 0.2
THINK_TIME_SECONDS = 0.05


class MixedLoad:
    def __init__(self, client, api_urls, authorize, draws, seed):
        self.client = client
        self.api_urls = api_urls
        self.authorize = authorize
        self.draws = draws
        self.random = random.Random(seed)
        self.is_running = True

        self.outcome_counts = Counter()
        self.joins = set()
        self.claims = set()
        self.entries = set()
        self.cancelled_event_ids = set()

    async def send(self, user, method, path, headers=None, **options):
        """Retry on either API process until the answer is definite, as a person would."""
        headers = self.authorize(user) | (headers or {})
        deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            url = self.random.choice(self.api_urls) + path
            try:
                response = await self.client.request(method, url, headers=headers, **options)
            except httpx.TransportError:
                self.outcome_counts["connection lost"] += 1
            else:
                self.outcome_counts[str(response.status_code)] += 1
                if response.status_code != httpx.codes.SERVICE_UNAVAILABLE:
                    return response
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} had no answer in {WAIT_TIMEOUT_SECONDS} s")

    async def toggle_join(self, user, draw):
        join = (user.id, draw.event_id)
        method = "DELETE" if join in self.joins else "POST"
        if (await self.send(user, method, f"/events/{draw.event_id}/join")).is_success:
            self.joins ^= {join}

    async def enter_draw(self, user, draw):
        key, count = str(uuid4()), self.random.randint(1, 3)
        response = await self.send(
            user,
            "POST",
            f"/draws/{draw.id}/entries",
            headers={"Idempotency-Key": key},
            json={"count": count, "rulesAccepted": True},
        )
        if response.is_success:
            self.entries.add((key, draw.id, user.id, response.json()["firstNumber"], count))

    async def advance_challenges(self, user, draw):
        action = self.random.choice(["views", "shares", "favorite"])
        await self.send(user, "POST", f"/events/{draw.event_id}/{action}")

    async def claim_challenge(self, user, _):
        challenges = (await self.send(user, "GET", "/challenges")).json()["items"]
        challenge_id = self.random.choice(challenges)["id"]
        if (await self.send(user, "POST", f"/challenges/{challenge_id}/claim")).is_success:
            assert (user.id, challenge_id) not in self.claims
            self.claims.add((user.id, challenge_id))

    async def cancel_event(self, organizer, event_id):
        if (await self.send(organizer, "POST", f"/events/{event_id}/cancel")).is_success:
            self.cancelled_event_ids.add(event_id)

    async def run_user(self, user):
        actions = [self.toggle_join, self.enter_draw, self.advance_challenges, self.claim_challenge]
        while self.is_running:
            await self.random.choice(actions)(user, self.random.choice(self.draws))
            await asyncio.sleep(THINK_TIME_SECONDS)
