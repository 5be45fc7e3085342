import calendar
import datetime as dt
from enum import StrEnum
from typing import NamedTuple


class Period(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


class DateRange(NamedTuple):
    """Both dates are inclusive."""

    start_date: dt.date
    end_date: dt.date

    def list_dates(self) -> list[dt.date]:
        day_count = (self.end_date - self.start_date).days + 1
        return [self.start_date + dt.timedelta(days=offset) for offset in range(day_count)]


def get_period_range(period: Period, date: dt.date) -> DateRange:
    """Return the day, the week from Monday, or the calendar month that contains `date`."""
    match period:
        case Period.DAY:
            return DateRange(date, date)
        case Period.WEEK:
            monday = date - dt.timedelta(days=date.weekday())
            return DateRange(monday, monday + dt.timedelta(days=6))
        case Period.MONTH:
            _, day_count = calendar.monthrange(date.year, date.month)
            return DateRange(date.replace(day=1), date.replace(day=day_count))
