import pytest

from tests.support.api import TODAY, create_entry, create_photo_entry, get_day, get_only_entry

YESTERDAY = "2027-01-11"


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("pizza last night", YESTERDAY),
        ("soup for lunch yesterday", YESTERDAY),
        ("soup for lunch", YESTERDAY),
        ("soup 2 days ago", "2027-01-10"),
    ],
)
async def test_day_words_count_from_the_date_of_writing(client, run_jobs, text, expected_date):
    await create_entry(client, rawText=text, date=YESTERDAY, writtenOn=TODAY)

    await run_jobs()

    assert (await get_only_entry(client, expected_date))["rawText"] == text


async def test_day_words_in_a_photo_note_count_from_the_date_of_writing(client, run_jobs):
    await create_photo_entry(client, note="last night", date=YESTERDAY, writtenOn=TODAY)

    await run_jobs()

    assert (await get_only_entry(client, YESTERDAY))["time"] == "21:00"


async def test_time_words_move_a_manual_entry_without_numbers(client):
    entry = await create_entry(client, rawText="dal for dinner yesterday", source="manual")

    assert (await get_day(client))["movedEntries"] == [
        {"id": entry["id"], "date": YESTERDAY, "time": "19:00"}
    ]


async def test_time_words_do_not_move_a_repeated_entry_without_numbers(client):
    entry = await create_entry(
        client, rawText="watched a film last night", source="manual", kind="leisure", items=[]
    )

    assert entry["date"] == TODAY


async def test_time_words_do_not_move_a_repeated_entry(client):
    entry = await create_entry(client, rawText="ran yesterday", source="manual", distanceKm=5)

    assert entry["date"] == TODAY
