from tests.support.api import (
    build_item,
    create_entry,
    get_day,
    get_only_entry,
    get_usage,
    read_error,
    update_entry,
)


async def test_doubling_an_item_doubles_the_item_the_entry_and_the_day(client):
    entry = await create_entry(client, source="manual", items=[build_item(kcal=150)])

    await update_entry(client, entry, items=[build_item(kcal=300)])

    day = await get_day(client)
    [entry] = day["entries"]
    assert (entry["items"][0]["kcal"], entry["kcal"], day["totals"]["kcal"]) == (300, 300, 300)


async def test_fields_that_are_left_out_keep_their_values(client):
    entry = await create_entry(client, source="manual", items=[build_item()])

    assert await update_entry(client, entry, time="00:00") == entry | {"time": "00:00"}


async def test_totals_cannot_be_set_directly(client):
    entry = await create_entry(client, source="manual", items=[build_item(kcal=150)])

    assert (await update_entry(client, entry, kcal=900))["kcal"] == 150


async def test_null_clears_an_activity_number(client):
    entry = await create_entry(client, source="manual", distanceKm=5, durationMin=30)

    entry = await update_entry(client, entry, distanceKm=None)

    assert (entry["distanceKm"], entry["durationMin"]) == (None, 30)


async def test_changing_food_to_leisure_clears_its_items(client):
    entry = await create_entry(client, source="manual", items=[build_item()])

    entry = await update_entry(client, entry, kind="leisure")

    assert (entry["items"], entry["kcal"]) == ([], 0)


async def test_changing_an_activity_to_leisure_keeps_only_its_duration(client):
    entry = await create_entry(client, source="manual", distanceKm=5, durationMin=30, kcalBurned=99)

    entry = await update_entry(client, entry, kind="leisure")

    assert (entry["durationMin"], entry["distanceKm"], entry["kcalBurned"]) == (30, None, None)


async def test_items_that_were_typed_offline_turn_a_detected_activity_into_food(client):
    entry = await create_entry(client, source="manual", distanceKm=5)

    entry = await update_entry(client, entry, items=[build_item(kcal=150)])

    assert (entry["kind"], entry["kcal"]) == ("food", 150)


async def test_an_unrecognized_item_counts_as_estimated_once_it_has_numbers(client):
    entry = await create_entry(client, source="manual")

    entry = await update_entry(client, entry, items=[build_item(estimated=False)])

    assert entry["items"][0]["estimated"] is True


async def test_editing_the_numbers_of_a_pending_entry_refunds_its_credit(client):
    entry = await update_entry(client, await create_entry(client), items=[build_item()])

    assert entry["status"] == "edited"
    assert (await get_usage(client))["parses"] == 0


async def test_editing_an_estimated_entry_neither_costs_nor_refunds(client, run_jobs):
    entry = await create_entry(client)
    await run_jobs()

    await update_entry(client, entry, items=[build_item()])

    assert (await get_usage(client))["parses"] == 1


async def test_a_new_date_moves_the_entry(client):
    entry = await update_entry(client, await create_entry(client), date="2027-01-10")

    assert (await get_day(client))["entries"] == []
    assert await get_only_entry(client, "2027-01-10") == entry


async def test_text_cannot_be_emptied_without_a_photo(client):
    entry = await create_entry(client)

    response = await client.patch(f"/entries/{entry['id']}", json={"rawText": " "})

    assert read_error(response) == (422, "validation")


async def test_deleting_removes_the_entry_from_its_day(client):
    entry = await create_entry(client, source="manual", items=[build_item()])

    response = await client.delete(f"/entries/{entry['id']}")

    assert response.status_code == 204
    assert (await get_day(client))["entries"] == []


async def test_deleting_a_pending_entry_refunds_its_credit(client):
    entry = await create_entry(client)

    await client.delete(f"/entries/{entry['id']}")

    assert (await get_usage(client))["parses"] == 0


async def test_two_devices_can_delete_the_same_entry(client):
    entry = await create_entry(client)
    await client.delete(f"/entries/{entry['id']}")

    assert (await client.delete(f"/entries/{entry['id']}")).status_code == 204
