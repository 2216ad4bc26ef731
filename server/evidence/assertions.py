def assert_equal(actual: object, expected: object, *, description: str) -> None:
    """Print description as a passed check, or raise AssertionError."""
    if actual != expected:
        raise AssertionError(f"{description}: expected {expected!r}, got {actual!r}.")
    report_success(description)


def report_success(description: str) -> None:
    print(f"ok  {description}", flush=True)
