"""For tests that walk every route of the OpenAPI file."""

from dev.write_openapi import read_operations
from tests.support import api, assistant_api

ROUTES = list(read_operations())


async def create_reading(client):
    await api.create_entry(client)
    return await assistant_api.create_reading(client)


CREATE_BY_COLLECTION = {
    "/entries/": api.create_photo_entry,
    "/habits/": api.create_habit,
    "/routines/": api.create_routine,
    "/chat/messages/": assistant_api.send_message,
    "/readings/": create_reading,
}


async def create_row_for_path(client, path):
    """Create a row whose id fits the `{id}` of the template `path`."""
    return await CREATE_BY_COLLECTION[path.partition("{id}")[0]](client)
