"""Requests that tests use to arrange state. Each one fails the test unless it succeeds."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

TODAY = "2027-01-12"
EMAIL = "ada@example.com"
PASSWORD = "correct horse"


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


def read_validation_message(response):
    assert read_error(response) == (422, "validation")
    return response.json()["message"]


def build_auth_header(token):
    return {"Authorization": f"Bearer {token}"}


def use_session(client, session_response):
    client.headers.update(build_auth_header(read_json(session_response)["token"]))
    return client


def build_signup(**fields):
    return {"email": EMAIL, "password": PASSWORD, "disclaimerAccepted": True} | fields


def build_entry(**fields):
    return {"rawText": "two eggs and toast", "date": TODAY, "time": "08:00"} | fields


def build_item(**fields):
    return {
        "name": "Yogurt",
        "quantity": "1 cup",
        "grams": 245,
        "kcal": 150,
        "proteinG": 8.5,
        "carbsG": 11.4,
        "fatG": 8.0,
        "estimated": True,
    } | fields


def build_set(**fields):
    return {
        "exerciseId": str(uuid4()),
        "exerciseName": "Squat",
        "setNo": 1,
        "reps": 8,
        "weightKg": 60,
    } | fields


def build_gym_session(**fields):
    return {
        "routineId": str(uuid4()),
        "name": "Leg day",
        "date": TODAY,
        "time": "18:00",
        "durationMin": 45,
        "sets": [build_set()],
    } | fields


def build_workout(**fields):
    return {
        "externalId": "workout-1",
        "rawText": "Running",
        "date": TODAY,
        "time": "07:00",
        "durationMin": 30,
        "distanceKm": 5,
        "kcalBurned": 320,
    } | fields


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 30), "green")).save(output, image_format, **options)
    return output.getvalue()


async def sign_up(client, **fields):
    return use_session(client, await client.post("/auth/signup", json=build_signup(**fields)))


async def get_account(client):
    return read_json(await client.get("/account"))


async def get_usage(client):
    return (await get_account(client))["usage"]


async def get_day(client, date=TODAY):
    return read_json(await client.get(f"/days/{date}"))


async def get_only_entry(client, date=TODAY):
    [entry] = (await get_day(client, date))["entries"]
    return entry


async def create_entry(client, **fields):
    return read_json(await client.post("/entries", json=build_entry(**fields)))


async def update_entry(client, entry, **fields):
    return read_json(await client.patch(f"/entries/{entry['id']}", json=fields))


async def post_photo(client, content=None, **fields):
    """Return the response, whatever its status."""
    files = {"photo": ("plate.jpg", encode_image() if content is None else content, "image/jpeg")}
    form = {"date": TODAY, "time": "12:30"} | fields
    return await client.post("/entries/photo", data=form, files=files)


async def create_photo_entry(client, content=None, **fields):
    return read_json(await post_photo(client, content, **fields))


async def update_metrics(client, date=TODAY, **fields):
    return read_json(await client.put(f"/metrics/{date}", json=fields))


async def create_habit(client, **fields):
    return read_json(await client.post("/habits", json={"name": "Stretch", "days": [2]} | fields))


async def check_habit(client, habit, date=TODAY, done=True):
    return read_json(await client.put(f"/habits/{habit['id']}/checks/{date}", json={"done": done}))


async def create_routine(client, **fields):
    body = {"name": "Leg day", "exercises": [{"name": "Squat"}, {"name": "Lunge"}]} | fields
    return read_json(await client.post("/routines", json=body))


async def create_gym_session(client, **fields):
    return read_json(await client.post("/gym-sessions", json=build_gym_session(**fields)))


async def import_health_data(client, workouts=(), days=()):
    response = await client.post("/health/imports", json={"workouts": workouts, "days": days})
    assert response.status_code == 204, response.text


async def purchase_premium(client, **fields):
    body = {"productId": "premium_monthly", "receipt": f"sandbox:{uuid4()}"} | fields
    return read_json(await client.post("/billing/purchases", json=body))


async def request_estimate(client, entry):
    return read_json(await client.post(f"/entries/{entry['id']}/estimate"))


async def post_login(client, **fields):
    """Return the response, whatever its status."""
    return await client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD} | fields)


async def log_in(client):
    """Open another session of the default account on `client`."""
    return use_session(client, await post_login(client))
