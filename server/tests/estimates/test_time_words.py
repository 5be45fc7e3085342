from datetime import datetime

import pytest

from dayleaf.estimates.time_words import resolve_entry_time, strip_time_words


def resolve_on_tuesday(text, written_time="21:40"):
    written_at = datetime.fromisoformat(f"2027-01-12 {written_time}")
    return resolve_entry_time(text, written_at, written_at.date()).strftime("%d %H:%M")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ran 5 km this afternoon", "12 15:00"),
        ("Porridge THIS MORNING", "12 08:00"),
        ("soup for lunch", "12 12:30"),
        ("eggs for brekkie", "12 08:00"),
        ("Breakfast: eggs", "12 08:00"),
        ("lunch was a wrap", "12 12:30"),
        ("walk after lunch", "12 13:30"),
        ("breakfast burrito for lunch", "12 12:30"),
        ("yesterday's leftovers for lunch", "12 12:30"),
    ],
)
def test_day_part_moves_the_entry_to_its_typical_time(text, expected):
    assert resolve_on_tuesday(text) == expected


@pytest.mark.parametrize(
    ("text", "written_time"),
    [("ran this afternoon", "16:20"), ("soup for lunch", "13:10"), ("tea tonight", "00:30")],
)
def test_current_day_part_keeps_the_written_time(text, written_time):
    assert resolve_on_tuesday(text, written_time) == f"12 {written_time}"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("had lentil soup for dinner yesterday", "11 19:00"),
        ("pizza yesterday", "11 21:40"),
        ("pizza last night", "11 21:00"),
        ("yesterday morning a bagel", "11 08:00"),
        ("yesterday lunch: a bagel", "11 12:30"),
        ("morning run yesterday", "11 08:00"),
        ("swam the day before yesterday", "10 21:40"),
        ("swam 2 days ago", "10 21:40"),
        ("swam three days ago", "09 21:40"),
        ("swam a week ago", "05 21:40"),
        ("tennis on Monday", "11 21:40"),
        ("tennis on Tuesday", "12 21:40"),
        ("tennis last Tuesday", "05 21:40"),
        ("curry Friday night", "08 21:00"),
    ],
)
def test_day_word_moves_the_entry_to_an_earlier_date(text, expected):
    assert resolve_on_tuesday(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("pasta at 7:30pm", "12 19:30"),
        ("pasta at 7.30 p.m.", "12 19:30"),
        ("coffee 8am", "12 08:00"),
        ("coffee at 08:15", "12 08:15"),
        ("13:05 sandwich", "12 13:05"),
        ("an apple 2 hours ago", "12 19:40"),
        ("an apple half an hour ago", "12 21:10"),
        ("sandwich at noon", "12 12:00"),
        ("toast at 12am", "12 00:00"),
        ("eggs at 8 this morning", "12 08:00"),
        ("breakfast at half past seven", "12 07:30"),
        ("soup for lunch at quarter to one", "12 12:45"),
        ("dinner at 8 yesterday", "11 20:00"),
        ("yesterday at 8", "11 08:00"),
        ("cake yesterday at 4", "11 16:00"),
        ("kebab last night at 11", "11 23:00"),
        ("kebab last night at 1", "12 01:00"),
    ],
)
def test_clock_time_sets_the_entry_time(text, expected):
    assert resolve_on_tuesday(text) == expected


@pytest.mark.parametrize(
    ("text", "written_time", "expected"),
    [
        ("toast at 8", "07:55", "12 08:00"),
        ("toast at 8", "13:00", "12 08:00"),
        ("toast at 8", "21:00", "12 20:00"),
        ("at 8 toast", "13:00", "12 08:00"),
        ("soup at 1", "12:50", "12 13:00"),
        ("milk at 3", "07:00", "12 03:00"),
    ],
)
def test_hour_without_meridiem_depends_on_the_written_time(text, written_time, expected):
    assert resolve_on_tuesday(text, written_time) == expected


@pytest.mark.parametrize(
    "text",
    [
        "breakfast burrito",
        "a dinner roll",
        "english breakfast tea",
        "afternoon tea",
        "two after dinner mints",
        "Sunday roast",
        "ran at 5 min/km",
        "ran 10k at 5:30/km",
        "ran at 5:30 pace",
        "treadmill at 8.5",
        "3x8 at 60 kg",
        "curls 3x8 at 12",
        "curls at 12 kg",
        "burger at 5 Guys",
        "slurpee at 7-11",
        "around 10 almonds",
        "almonds, around 10",
        "2 americanos",
        "yesterday's leftovers",
        "last night\u2019s curry",
        "pizza from last night",
        "leftovers from dinner yesterday",
        "soup I made on Sunday",
    ],
)
def test_similar_words_are_not_time_words(text):
    assert (resolve_on_tuesday(text), strip_time_words(text)) == ("12 21:40", text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Lentil Soup for dinner yesterday", "Lentil Soup"),
        ("Breakfast: Käsespätzle, 0,5 l Milk", "Käsespätzle, 0,5 l Milk"),
        ("This morning, two eggs", "two eggs"),
        ("Yesterday at 8pm, two eggs", "two eggs"),
        ("eggs at 8 with toast", "eggs with toast"),
        ("eggs (at 8am), toast", "eggs, toast"),
        ("eggs, this morning.", "eggs."),
        ("yesterday", ""),
    ],
)
def test_stripping_keeps_the_remaining_text_as_typed(text, expected):
    assert strip_time_words(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("pasta for dinner", "11 19:00"), ("pizza at 11pm", "11 23:00")]
)
def test_an_evening_that_is_logged_after_midnight_is_on_the_previous_date(text, expected):
    assert resolve_on_tuesday(text, "00:30") == expected


def test_an_early_breakfast_stays_on_its_date():
    assert resolve_on_tuesday("eggs for breakfast", "04:30") == "12 08:00"


def test_an_approximate_hour_is_a_clock_time():
    assert resolve_on_tuesday("fries around 1ish") == "12 13:00"
