from enum import StrEnum


class CategoryId(StrEnum):
    MUSIC = "music"
    FOOD = "food"
    ARTS = "arts"
    NIGHTLIFE = "nightlife"
    SPORTS = "sports"
    OUTDOORS = "outdoors"
    WELLNESS = "wellness"
    FAMILY = "family"
    STAGE = "stage"
    LEARNING = "learning"
    MARKETS = "markets"
    COMMUNITY = "community"
