"""One JSON object a line on standard output, for this package's logs and its libraries'."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger

# These log URLs, whose query strings hold coordinates and provider tokens.
URL_LOGGER_NAMES = ("uvicorn.access", "httpx", "httpcore")


def format_exception(exc_info: ExcInfo) -> str:
    """Format the types and stacks of an exception chain, without its messages.

    Messages quote data: a constraint violation includes the row, and an SMTP error the recipient.
    """
    lines = []
    exception: BaseException | None = exc_info[1]
    while exception is not None:
        lines.append(f"{type(exception).__module__}.{type(exception).__qualname__}\n")
        lines.extend(traceback.format_tb(exception.__traceback__))
        exception = exception.__cause__
    return "".join(lines)


def format_library_exception(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    """Replace a library's message with its template when it reports an exception."""
    if event.get("exc_info"):
        event["event"] = str(event["_record"].msg)
    return event


def configure_logging(level: str) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*shared_processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.PrintLoggerFactory(),
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer, foreign_pre_chain=[format_library_exception, *shared_processors]
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    for name in URL_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
