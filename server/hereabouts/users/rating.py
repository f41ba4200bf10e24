def compute_average_rating(rating_sum: int, review_count: int) -> float | None:
    """Return the mean to one decimal. Integer arithmetic rounds half up, unlike `round`."""
    if review_count == 0:
        return None
    return (20 * rating_sum + review_count) // (2 * review_count) / 10
