from evidence.assertions import assert_equal
from evidence.care_teams import MESSAGE_BODY
from evidence.cluster.cluster import Cluster

JWT_PREFIX = "eyJ"
# What the checks send in bodies, headers and query strings.
PRIVATE_VALUES = [
    JWT_PREFIX,
    MESSAGE_BODY,
    "@example.com",
    "EIO=",
    "Reyes",
    "Sertraline",
    "W284119730",
    "search=",
]


def check_logs(cluster: Cluster) -> None:
    secrets = [cluster.environment["SECRET_KEY"], cluster.environment["TURN_SECRET"]]
    logs = {path.name: path.read_text() for path in cluster.directory.glob("*.log")}
    assert_equal(
        "GET /patients " in logs["access.log"], True, description="nginx logs the patient search"
    )
    leaks = [
        (file_name, value)
        for file_name, text in logs.items()
        for value in PRIVATE_VALUES + secrets
        if value in text
    ]
    assert_equal(
        leaks, [], description=f"{len(logs)} logs hold no query string, token or health data"
    )
