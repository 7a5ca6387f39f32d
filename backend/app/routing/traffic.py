"""When roads are usually busy. There is no live traffic source."""

from datetime import datetime
from zoneinfo import ZoneInfo

UK_TIME_ZONE = ZoneInfo("Europe/London")
WEEKDAY_PEAK_HOURS = range(7, 19)
WEEKEND_PEAK_HOURS = range(10, 17)


def is_peak_period(departure_time: datetime) -> bool:
    local_time = departure_time.astimezone(UK_TIME_ZONE)
    is_weekend = local_time.isoweekday() >= 6
    return local_time.hour in (WEEKEND_PEAK_HOURS if is_weekend else WEEKDAY_PEAK_HOURS)
