import pytest

from dayleaf.estimates.activities.activity_parser import parse_activity
from dayleaf.estimates.activities.energy import estimate_strength_training_kcal
from dayleaf.estimates.estimator import EntryKind, Estimate
from dayleaf.estimates.foods.tokens import tokenize


def parse_text(text):
    return parse_activity(tokenize(text))


@pytest.mark.parametrize(
    ("text", "expected_min"),
    [
        ("walked the dog for half an hour", 30),
        ("a half-hour walk", 30),
        ("yoga for an hour", 60),
        ("hour of yoga", 60),
        ("yoga for an hour and a half", 90),
        ("yoga for one and a half hours", 90),
        ("yoga for three quarters of an hour", 45),
        ("hiked for a couple of hours", 120),
        ("1h30 yoga", 90),
        ("1h 30m yoga", 90),
        ("1 hour and 15 minutes of tennis", 75),
        ("1,5 h Yoga", 90),
        ("a 20-minute walk", 20),
        ("walked 30-40 mins", 35),
        ("45m spin", 45),
        ("5k run in 26:10", 26),
        ("half marathon in 1:45:00", 105),
        ("half marathon in 1:45", 105),
        ("ran 10 km at 5 min/km", 50),
        ("ran 10k at 5:30/km", 55),
        ("cycled 30 km at 20 km/h", 90),
    ],
)
def test_duration_is_read_in_minutes(text, expected_min):
    assert parse_text(text).duration_min == expected_min


@pytest.mark.parametrize(
    ("text", "expected_km"),
    [
        ("ran 5 km", 5),
        ("5K run", 5),
        ("ran 7,5km", 7.5),
        ("walked three miles", 4.83),
        ("walked half a mile", 0.8),
        ("swam 1,500m", 1.5),
        ("ran 4x400m", 1.6),
        ("ran a half marathon", 21.1),
        ("marathon training for 40 min", None),
        ("walked 10k steps", None),
    ],
)
def test_distance_is_read_in_kilometres(text, expected_km):
    assert parse_text(text).distance_km == expected_km


def test_burned_kcal_is_met_times_70_kg_times_hours():
    assert parse_text("walked the dog for half an hour").kcal_burned == 3.0 * 70 * 0.5


def test_distance_alone_gives_a_duration_at_the_typical_speed():
    assert parse_text("ran 5 km") == Estimate(EntryKind.ACTIVITY, (), 31, 5, 354)


def test_higher_speed_burns_more_in_the_same_time():
    slow, fast = parse_text("ran 8 km in an hour"), parse_text("ran 13 km in an hour")

    assert (slow.kcal_burned, fast.kcal_burned) == (581, 826)


def test_two_activities_are_summed_with_their_own_met():
    estimate = parse_text("walked for an hour and a half, then 1 h of yoga")

    assert (estimate.duration_min, estimate.kcal_burned) == (150, round(367.5 + 175))


def test_activity_without_a_measure_has_no_numbers():
    assert parse_text("bench press 3x8 at 60 kg") == Estimate(EntryKind.ACTIVITY)


def test_unknown_activity_keeps_its_duration_without_burned_kcal():
    assert parse_text("hurling for 40 min") == Estimate(EntryKind.ACTIVITY, duration_min=40)


def test_text_without_an_activity_or_a_measure_is_not_parsed():
    assert parse_text("qwerty") is None


def test_strength_training_burns_3_5_met():
    assert estimate_strength_training_kcal(60) == 245
