from tests.support.api import build_item, create_entry, read_json


async def log_meal(client, text, kcal=150):
    return await create_entry(client, rawText=text, source="manual", items=[build_item(kcal=kcal)])


async def list_meals(client):
    return read_json(await client.get("/meals/frequent"))


async def test_the_most_frequent_meal_comes_first_then_the_most_recent(client):
    for text in ("soup", "Yogurt", "yogurt for breakfast", "salad"):
        await log_meal(client, text)

    meals = await list_meals(client)

    expected = [("yogurt", 2), ("salad", 1), ("soup", 1)]
    assert [(meal["rawText"], meal["logCount"]) for meal in meals] == expected


async def test_a_meal_carries_its_latest_items(client):
    await log_meal(client, "yogurt", kcal=150)
    entry = await log_meal(client, "yogurt", kcal=180)

    [meal] = await list_meals(client)

    assert (meal["entryId"], meal["kcal"], meal["items"]) == (entry["id"], 180, entry["items"])


async def test_activities_and_entries_without_an_estimate_are_not_meals(client):
    await create_entry(client, rawText="ran 5 km", source="manual", distanceKm=5)
    await create_entry(client, rawText="soup", source="manual")

    assert await list_meals(client) == []
