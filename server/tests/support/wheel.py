import subprocess
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]


def run_command(*command, **options):
    result = subprocess.run(command, capture_output=True, text=True, **options)
    assert result.returncode == 0, result.stdout + result.stderr
    return result.stdout


def build_wheel(directory):
    run_command("poetry", "build", "--format=wheel", f"--output={directory}", cwd=SERVER_DIRECTORY)
    return next(directory.glob("*.whl"))
