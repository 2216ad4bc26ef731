def seed_check_ins() -> None:
    pass
