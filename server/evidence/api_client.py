import time
from pathlib import Path
from typing import Any

import requests

MAX_ATTEMPTS = 60
RETRY_DELAY_SECONDS = 1
TIMEOUT_SECONDS = 60


class ApiError(Exception):
    def __init__(self, response: requests.Response) -> None:
        super().__init__(f"{response.url} returned {response.status_code}: {response.text}")
        self.code = response.json()["code"] if response.status_code < 500 else "server_error"


class ApiClient:
    """One phone. With should_retry, it repeats a request after a 5xx, as its user would."""

    def __init__(self, *, url: str, certificate_path: Path, should_retry: bool = False) -> None:
        self.url = url
        self.certificate_path = certificate_path
        self.should_retry = should_retry
        self.retry_count = 0
        self.tokens: dict[str, str] = {}
        self.http = requests.Session()
        self.http.trust_env = False
        self.http.verify = str(certificate_path)

    def set_tokens(self, tokens: dict[str, str]) -> None:
        self.tokens = tokens
        self.http.headers["Authorization"] = f"Bearer {tokens['access']}"

    def refresh_tokens(self) -> None:
        self.set_tokens(self.post("/auth/refresh", {"refresh": self.tokens["refresh"]}))

    def send_request(self, method: str, path: str, **options: Any) -> requests.Response:
        for _ in range(MAX_ATTEMPTS):
            response = self.http.request(
                method, self.url + path, timeout=TIMEOUT_SECONDS, **options
            )
            if response.ok:
                return response
            if response.status_code < 500 or not self.should_retry:
                break
            self.retry_count += 1
            time.sleep(RETRY_DELAY_SECONDS)
        raise ApiError(response)

    def get(self, path: str, **parameters: str) -> Any:
        return self.send_request("GET", path, params=parameters).json()

    def post(self, path: str, body: object = None) -> Any:
        return self.send_request("POST", path, json=body).json()

    def put(self, path: str, body: object) -> Any:
        return self.send_request("PUT", path, json=body).json()

    def patch(self, path: str, body: object) -> Any:
        return self.send_request("PATCH", path, json=body).json()

    def get_all_pages(self, path: str, **parameters: str) -> list[dict[str, Any]]:
        page = self.get(path, **parameters)
        rows = page["results"]
        while page["next"]:
            page = self.get(path, **parameters, cursor=page["next"])
            rows += page["results"]
        return rows
