def seed_prescriptions() -> None:
    pass
