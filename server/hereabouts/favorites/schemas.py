from hereabouts.core.schemas import Schema


class FavoriteState(Schema):
    is_favorite: bool
    favorite_count: int
