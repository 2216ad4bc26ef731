def seed_records() -> None:
    pass
