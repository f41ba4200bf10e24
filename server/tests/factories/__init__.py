"""Factory fixtures. conftest.py loads every module of this package as a plugin."""

import pkgutil


def list_factory_modules():
    return [f"{__name__}.{module.name}" for module in pkgutil.iter_modules(__path__)]
