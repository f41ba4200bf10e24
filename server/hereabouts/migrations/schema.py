"""Imports every model, so that `metadata` describes the whole schema."""

import hereabouts.auth.models
import hereabouts.challenges.models
import hereabouts.coins.models
import hereabouts.draws.models
import hereabouts.events.models
import hereabouts.favorites.models
import hereabouts.follows.models
import hereabouts.media.models
import hereabouts.moderation.models
import hereabouts.notifications.models
import hereabouts.participations.models
import hereabouts.reviews.models
import hereabouts.users.models  # noqa: F401
from hereabouts.core.models import Base

metadata = Base.metadata
