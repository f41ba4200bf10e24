from hereabouts.core.categories import CategoryId
from hereabouts.discovery.schemas import Category

# The icons are Ionicons names.
CATEGORIES = [
    Category(id=CategoryId.MUSIC, name="Music", icon="musical-notes"),
    Category(id=CategoryId.FOOD, name="Food & drink", icon="restaurant"),
    Category(id=CategoryId.ARTS, name="Arts", icon="color-palette"),
    Category(id=CategoryId.NIGHTLIFE, name="Nightlife", icon="wine"),
    Category(id=CategoryId.SPORTS, name="Sports", icon="barbell"),
    Category(id=CategoryId.OUTDOORS, name="Outdoors", icon="leaf"),
    Category(id=CategoryId.WELLNESS, name="Wellness", icon="flower"),
    Category(id=CategoryId.FAMILY, name="Family", icon="balloon"),
    Category(id=CategoryId.STAGE, name="Stage", icon="mic"),
    Category(id=CategoryId.LEARNING, name="Learning", icon="bulb"),
    Category(id=CategoryId.MARKETS, name="Markets", icon="bag-handle"),
    Category(id=CategoryId.COMMUNITY, name="Community", icon="people"),
]
