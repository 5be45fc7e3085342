import csv
from datetime import date, timedelta
from io import StringIO

import pytest

from dayleaf.exports.service import PAGE_DATE_COUNT
from tests.support.api import (
    build_item,
    build_set,
    build_workout,
    create_entry,
    create_gym_session,
    import_health_data,
    purchase_premium,
    read_error,
    update_metrics,
)


async def download_csv(client):
    await purchase_premium(client)
    return await client.get("/export.csv")


async def export_records(client):
    text = (await download_csv(client)).content.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


async def test_a_free_user_cannot_export(client):
    assert read_error(await client.get("/export.csv")) == (403, "premium_required")


async def test_the_export_is_one_table_in_utf_8_with_a_byte_order_mark(client):
    await create_entry(
        client, rawText="yogurt", time="00:30", source="manual", items=[build_item()]
    )
    await update_metrics(client, waterMl=500, steps=4000)

    response = await download_csv(client)

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.content.decode().splitlines() == [
        "\ufeffrecord_type,date,time,text,kind,source,status,kcal,protein_g,carbs_g,fat_g,"
        "duration_min,distance_km,kcal_burned,confirmed,items,sets,"
        "water_ml,steps,steps_source,sleep_min,sleep_source",
        "entry,2027-01-12,00:30,yogurt,food,manual,edited,150,8.5,11.4,8.0,"
        ',,,true,"Yogurt (1 cup, 150 kcal)",,,,,,',
        "daily_metric,2027-01-12,,,,,,,,,,,,,,,,500,4000,device,,",
    ]


async def test_a_gym_session_lists_its_sets(client):
    await create_gym_session(client, sets=[build_set(), build_set(reps=6, weightKg=62.5)])

    [record] = await export_records(client)

    assert record["sets"] == "Squat: 8 x 60 kg; Squat: 6 x 62.5 kg"


@pytest.mark.parametrize("text", ["Käsespätzle", "寿司", 'a "big" salad,\nthen tea'])
async def test_text_is_exported_intact(client, text):
    await create_entry(client, rawText=text)

    assert [record["text"] for record in await export_records(client)] == [text]


@pytest.mark.parametrize("text", ["=SUM(A1)", "+1 egg", "-2 eggs", "@home"])
async def test_no_cell_runs_as_a_formula(client, text):
    await create_entry(client, rawText=text, source="manual", items=[build_item(name=text)])

    [record] = await export_records(client)

    assert record["text"] == f"'{text}"
    assert record["items"].startswith(f"'{text}")


async def test_a_history_of_several_pages_is_complete_and_in_order(client):
    dates = [str(date(2026, 1, 1) + timedelta(days)) for days in range(2 * PAGE_DATE_COUNT + 1)]
    workouts = [build_workout(externalId=day, date=day) for day in reversed(dates)]
    await import_health_data(client, workouts)

    assert [record["date"] for record in await export_records(client)] == dates


async def test_another_users_rows_are_not_exported(client, other_client):
    await create_entry(other_client)
    await update_metrics(other_client, steps=100)

    assert await export_records(client) == []
