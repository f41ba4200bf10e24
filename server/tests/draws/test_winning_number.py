import json
import random
from collections import Counter
from pathlib import Path
from uuid import UUID

import pytest

from hereabouts.draws.winning_number import SEED_SIZE_BYTES, compute_winning_number, hash_seed

# The app's tests read the same file. The expected values were computed with OpenSSL.
VECTORS = json.loads(Path(__file__).with_name("verification_vectors.json").read_text())
each_vector = pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])

DRAW_ID = UUID("6f1c2a9e-4b7d-4c58-9a31-0d8e5f7b2c64")
TRIAL_COUNT = 20_000
# Chi-square critical value for 4 degrees of freedom at p = 0.01.
CRITICAL_VALUE = 13.277


@each_vector
def test_seed_hash_matches_vector(vector):
    assert hash_seed(bytes.fromhex(vector["seed"])) == vector["seedHash"]


@each_vector
def test_winning_number_matches_vector(vector):
    voided_ranges = [
        range(voided["firstNumber"], voided["firstNumber"] + voided["count"])
        for voided in vector["voidedRanges"]
    ]

    winning_number = compute_winning_number(
        bytes.fromhex(vector["seed"]), UUID(vector["id"]), vector["totalEntries"], voided_ranges
    )

    assert winning_number == vector["winningNumber"]


@pytest.mark.parametrize(
    ("entrant_ranges", "voided_ranges"),
    [
        ([range(1, 2), range(2, 4), range(4, 9), range(9, 21), range(21, 51)], []),
        ([range(1, 2), range(2, 4), range(4, 9), range(30, 41), range(41, 51)], [range(9, 30)]),
    ],
    ids=["no voided entries", "voided entries"],
)
def test_win_frequency_is_proportional_to_entry_count(entrant_ranges, voided_ranges):
    generator = random.Random(2027)
    seeds = [generator.randbytes(SEED_SIZE_BYTES) for _ in range(TRIAL_COUNT)]
    win_counts = Counter(compute_winning_number(seed, DRAW_ID, 50, voided_ranges) for seed in seeds)

    valid_entry_count = sum(len(numbers) for numbers in entrant_ranges)
    chi_square = 0.0
    for numbers in entrant_ranges:
        observed = sum(win_counts[number] for number in numbers)
        expected = TRIAL_COUNT * len(numbers) / valid_entry_count
        chi_square += (observed - expected) ** 2 / expected

    assert chi_square < CRITICAL_VALUE
