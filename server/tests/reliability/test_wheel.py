import zipfile

from tests.support.wheel import build_wheel


def test_wheel_holds_no_development_code(tmp_path):
    with zipfile.ZipFile(build_wheel(tmp_path)) as wheel:
        names = [name for name in wheel.namelist() if ".dist-info/" not in name]
        source = b"".join(wheel.read(name) for name in names if name.endswith(".py"))

    assert {name.partition("/")[0] for name in names} == {"hereabouts"}
    assert b"/dev/" not in source
    assert b"LocalIdentityProvider" not in source
