CODE = "K7MQ4XWD9RTB"
WRONG_CODE = "AAAABBBBCCCC"


def get_auth_headers(unlock_response):
    return {"Authorization": f"Bearer {unlock_response.json()['token']}"}
