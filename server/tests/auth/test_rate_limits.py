import pytest

from tests.support.api import build_signup, post_login, read_error


@pytest.fixture
def setting_overrides():
    return {
        "address_rate_limit": "5/hour",
        "password_rate_limit": "2/hour",
        "code_rate_limit": "2/hour",
    }


@pytest.mark.parametrize("path", ["/auth/signup", "/auth/login", "/auth/code/request"])
async def test_an_email_is_limited_across_client_addresses(create_client, path):
    responses = [
        await create_client(f"192.0.2.{index}").post(path, json=build_signup())
        for index in range(3)
    ]

    assert [response.status_code == 429 for response in responses] == [False, False, True]


@pytest.mark.parametrize(
    "path", ["/auth/signup", "/auth/login", "/auth/code/request", "/auth/code/verify"]
)
async def test_a_client_address_is_limited_across_emails(anonymous_client, path):
    bodies = [build_signup(email=f"user{index}@example.com", code="123456") for index in range(6)]

    responses = [await anonymous_client.post(path, json=body) for body in bodies]

    assert [response.status_code == 429 for response in responses] == [False] * 5 + [True]


async def test_a_refusal_says_when_to_retry(anonymous_client):
    for _ in range(3):
        response = await post_login(anonymous_client)

    assert read_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


async def test_successful_sign_ins_do_not_use_up_the_email_limit(client):
    assert [(await post_login(client)).status_code for _ in range(3)] == [200] * 3
