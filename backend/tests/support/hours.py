from datetime import timedelta

from crewline.core.clock import get_current_time


def build_shift(user, start_hour=-1, end_hour=1):
    """Return a request body. start_hour and end_hour are relative to the current time."""
    now = get_current_time()
    return {
        "userId": str(user.id),
        "start": (now + timedelta(hours=start_hour)).isoformat(),
        "end": (now + timedelta(hours=end_hour)).isoformat(),
    }
