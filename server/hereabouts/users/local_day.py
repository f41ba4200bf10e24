from datetime import date

from hereabouts.core.time import convert_to_zone, get_current_time
from hereabouts.users.models import User


def get_local_date(user: User) -> date:
    return convert_to_zone(get_current_time(), user.time_zone).date()
