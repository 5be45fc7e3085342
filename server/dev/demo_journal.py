"""The content of the demo account. A date always gives the same day."""

import datetime as dt
from dataclasses import dataclass
from random import Random

from dayleaf.habits.schemas import HabitCreate

EVERY_DAY = list(range(7))
HABITS = (
    HabitCreate(name="Vitamin D", time=dt.time(8, 30), days=EVERY_DAY, reminder=True),
    HabitCreate(name="Stretch", time=dt.time(18), days=[1, 2, 3, 4, 5]),
    HabitCreate(name="Fresh air", days=EVERY_DAY),
    HabitCreate(name="Read 10 pages", days=EVERY_DAY),
)
# Each routine's exercises, with their starting weight in kilograms.
ROUTINES = {
    "Upper body": {"Bench press": 55.0, "Barbell row": 45.0, "Overhead press": 30.0},
    "Lower body": {"Squat": 70.0, "Romanian deadlift": 65.0, "Leg press": 110.0},
}

_ROUTINES_BY_WEEKDAY = {"Monday": "Upper body", "Thursday": "Lower body"}
_ACTIVITIES_BY_WEEKDAY = {
    "Tuesday": ("Ran 5 km in 28 minutes", "Ran 6 km in 35 minutes", "Swam for 40 minutes"),
    "Saturday": ("Ran 8 km in 47 minutes", "Cycled 22 km", "Tennis for an hour"),
    "Sunday": ("Walked the dog for 45 minutes", "Hiked 9 km", "Yoga for half an hour"),
}
_TEXTS_BY_HOUR = {
    8: (
        "Two eggs, 2 slices of toast with butter and a latte",
        "A bowl of oatmeal with banana and a latte",
        "A bowl of oatmeal with banana and a latte",
        "Greek yogurt with granola, blueberries and honey",
        "Bagel with cream cheese and orange juice",
    ),
    12: (
        "Chicken wrap and an apple",
        "Lentil soup with 2 slices of bread and cheddar",
        "Tuna sandwich and a banana",
        "Chicken burrito",
        "Falafel with hummus and pita",
        "10 pieces of sushi and miso soup",
    ),
    16: (
        "A handful of almonds and an orange",
        "Cappuccino and a croissant",
        "Apple with peanut butter",
        "A slice of carrot cake and tea",
    ),
    19: (
        "200 g salmon with rice and broccoli",
        "Spaghetti bolognese and a glass of red wine",
        "Chicken curry with rice and naan",
        "3 slices of pepperoni pizza",
        "Steak with roast potatoes and green beans",
        "3 beef tacos with guacamole",
    ),
}
_LEISURE = ("Read for an hour", "Watched a film for 2 hours", "Guitar for 30 minutes")
_UNLOGGED_DAY_INTERVAL = 11


@dataclass(frozen=True)
class DemoDay:
    texts_by_time: dict[dt.time, str]
    routine_name: str | None
    habit_names: list[str]
    water_ml: int
    steps: int
    sleep_min: int


def is_unlogged_day(date: dt.date) -> bool:
    return date.toordinal() % _UNLOGGED_DAY_INTERVAL == 0


def generate_day(date: dt.date) -> DemoDay:
    random = Random(date.toordinal())
    options_by_hour: dict[int, tuple[str, ...]] = dict(_TEXTS_BY_HOUR)
    if activities := _ACTIVITIES_BY_WEEKDAY.get(f"{date:%A}"):
        options_by_hour[10] = activities
    if random.random() < 0.5:
        options_by_hour[21] = _LEISURE
    scheduled_habits = [habit for habit in HABITS if date.isoweekday() % 7 in habit.days]
    return DemoDay(
        texts_by_time={
            dt.time(hour, random.randrange(0, 60, 5)): random.choice(options)
            for hour, options in options_by_hour.items()
        },
        routine_name=_ROUTINES_BY_WEEKDAY.get(f"{date:%A}"),
        habit_names=[habit.name for habit in scheduled_habits if random.random() < 0.7],
        water_ml=250 * random.randint(5, 9),
        steps=random.randint(4500, 9000) + (4000 if activities else 0),
        sleep_min=random.randrange(385, 470, 5) + (30 if activities else 0),
    )
