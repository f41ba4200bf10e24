"""Installs the built wheel outside the checkout, with only its declared dependencies."""

import json
import subprocess
import sys

import httpx
import pytest

from dev.database import create_temporary_database
from tests.faults.instances import RedisInstance
from tests.support.processes import (
    ApiProcess,
    CeleryProcess,
    build_environment,
    wait_until,
)
from tests.support.wheel import SERVER_DIRECTORY, build_wheel, run_command


@pytest.fixture(scope="module")
def bin_directory(tmp_path_factory):
    wheel_path = build_wheel(tmp_path_factory.mktemp("wheel"))
    directory = wheel_path.parent / "venv"
    run_command(sys.executable, "-m", "venv", directory)
    locked_packages = run_command(
        "poetry", "show", "--only=main", "--format=json", cwd=SERVER_DIRECTORY
    )
    constraints_path = wheel_path.with_name("constraints.txt")
    constraints_path.write_text(
        "\n".join(f"{entry['name']}=={entry['version']}" for entry in json.loads(locked_packages))
    )
    pip = directory / "bin" / "pip"
    run_command(pip, "install", "--no-compile", f"--constraint={constraints_path}", wheel_path)
    return directory / "bin"


@pytest.fixture
def environment(settings, bin_directory, tmp_path):
    """The variables of a deployment whose empty database the wheel has migrated."""
    with create_temporary_database(settings.database_url) as database_url:
        variables = build_environment(settings, database_url=database_url)
        run_command(bin_directory / "hereabouts", "migrate", env=variables, cwd=tmp_path)
        yield variables


def test_api_serves_data_pages_and_posters_but_no_test_login(environment, bin_directory, tmp_path):
    paths = ["/events?lat=0&lng=0", "/terms", "/static/pages.css", "/media/posters/food-1/card.jpg"]

    with ApiProcess(
        environment, tmp_path / "api.log", bin_directory / "python", cwd=tmp_path
    ) as api:
        status_codes = {path: httpx.get(api.url + path).status_code for path in paths}
        login_response = httpx.post(f"{api.url}/dev/identity-tokens")

    assert status_codes == dict.fromkeys(paths, 200)
    assert login_response.status_code == 404


def test_worker_runs_a_scheduled_job(environment, bin_directory, tmp_path):
    arguments = ["worker", "--beat", "--concurrency=1"]
    python = bin_directory / "python"

    with RedisInstance(tmp_path) as redis:
        variables = environment | {"CELERY_BROKER_URL": redis.url}
        log_path = tmp_path / "worker.log"
        with CeleryProcess(arguments, variables, log_path, python, cwd=tmp_path) as worker:
            wait_until(lambda: "succeeded" in worker.read_log(), "a job to finish")

    assert '"level": "error"' not in worker.read_log()


@pytest.mark.parametrize(
    "command",
    [
        ["uvicorn", "--factory", "hereabouts.main:create_app", "--port=0"],
        ["celery", "--app=hereabouts.worker", "worker"],
    ],
    ids=["api", "worker"],
)
def test_process_refuses_to_start_without_its_secret(command, settings, bin_directory, tmp_path):
    variables = build_environment(settings, secret_key="")
    program, *arguments = command

    result = subprocess.run(
        [bin_directory / program, *arguments],
        env=variables,
        cwd=tmp_path,
        capture_output=True,
        text=True,
        timeout=60,
    )

    assert result.returncode != 0
    assert "secret_key" in result.stderr
