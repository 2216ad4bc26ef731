from pathlib import Path

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]
DEPLOY_DIRECTORY = ROOT_DIRECTORY / "deploy"
SERVER_DIRECTORY = ROOT_DIRECTORY / "server"
