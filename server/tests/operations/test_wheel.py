import subprocess
import sys
import sysconfig
from pathlib import Path

import pytest

from tests.support.processes import ServerProcess, create_environment

SERVER_DIRECTORY = Path(__file__).parents[2]


def run_program(*command, **options):
    return subprocess.run(command, check=True, capture_output=True, text=True, **options).stdout


@pytest.fixture
def installed_program(tmp_path):
    """Install the wheel offline: its dependencies come from this environment's site-packages."""
    run_program("poetry", "build", "--format=wheel", f"--output={tmp_path}", cwd=SERVER_DIRECTORY)
    [wheel_path] = tmp_path.glob("*.whl")
    run_program(sys.executable, "-m", "venv", "--without-pip", tmp_path / "venv")
    pip_command = (sys.executable, "-m", "pip", f"--python={tmp_path / 'venv'}")
    run_program(*pip_command, "install", "--no-deps", "--no-index", wheel_path)
    # Python does not process the .pth files there, so the checkout stays off the path.
    [site_directory] = tmp_path.glob("venv/lib/*/site-packages")
    (site_directory / "dependencies.pth").write_text(sysconfig.get_path("purelib"))
    return tmp_path / "venv/bin/kindpatch"


async def test_wheel_migrates_and_serves_outside_the_checkout(
    installed_program, settings, empty_database_url, tmp_path
):
    environment = create_environment(settings, DATABASE_URL=empty_database_url, PYTHONPATH="")
    options = {"cwd": tmp_path, "env": environment}
    run_program(installed_program, "migrate", **options)
    output = run_program(installed_program, "invite-coordinator", "a@school.example", **options)
    server = ServerProcess(tmp_path, environment, program=[installed_program])

    try:
        await server.start()
        response = await server.create_client().get(f"/invite/{output.splitlines()[-1]}")
    finally:
        await server.stop()

    assert response.status_code == 200
    assert response.headers["Content-Type"].startswith("text/html")
