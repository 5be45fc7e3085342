from tests.support.api import TODAY, build_item, create_entry, get_day, read_error


async def test_a_day_without_records_is_empty(client):
    assert await get_day(client) == {
        "date": TODAY,
        "entries": [],
        "totals": {"kcal": 0, "proteinG": 0, "carbsG": 0, "fatG": 0, "kcalBurned": 0},
        "metrics": {
            "waterMl": 0,
            "steps": 0,
            "sleepMin": None,
            "stepsSource": "device",
            "sleepSource": None,
        },
        "habitChecks": [],
        "movedEntries": [],
    }


async def test_entries_are_ordered_by_time_and_then_by_creation(client):
    for text, time in [("soup", "12:00"), ("bread", "12:00"), ("toast", "07:00")]:
        await create_entry(client, rawText=text, time=time)

    entries = (await get_day(client))["entries"]

    assert [entry["rawText"] for entry in entries] == ["toast", "soup", "bread"]


async def test_totals_sum_food_and_keep_burned_kcal_apart(client):
    await create_entry(client, source="manual", items=[build_item(kcal=150, proteinG=0.1)])
    await create_entry(client, source="manual", items=[build_item(kcal=300, proteinG=0.2)])
    await create_entry(client, source="manual", kcalBurned=200)

    totals = (await get_day(client))["totals"]

    assert totals == {"kcal": 450, "proteinG": 0.3, "carbsG": 22.8, "fatG": 16, "kcalBurned": 200}


async def test_an_impossible_date_is_refused(client):
    assert read_error(await client.get("/days/2027-02-29")) == (422, "validation")
