"""The faults. Each one blocks until the part that it broke runs again."""

import time

import psutil
import psycopg

from tests.support.processes import wait_until

DOWNTIME_SECONDS = 2


def restart_abruptly(process):
    process.kill()
    time.sleep(DOWNTIME_SECONDS)
    process.start()


def list_client_ports(process):
    parent = psutil.Process(process.process.pid)
    members = [parent, *parent.children(recursive=True)]
    return [socket.laddr.port for member in members for socket in member.net_connections("tcp")]


def kill_worker_during_draw(deployment, draw_id, entrant_id):
    """Kill the worker after it has picked the draw's winner and before it commits.

    A lock on an entrant's row holds the worker at the point where it notifies that entrant.
    """
    postgres = deployment.postgres
    with psycopg.connect(postgres.url) as blocker:
        blocker.execute("SELECT FROM users WHERE id = %s FOR UPDATE", [entrant_id])
        postgres.query("UPDATE draws SET closes_at = now() WHERE id = %s RETURNING id", [draw_id])
        ((client_port,),) = wait_until(
            lambda: postgres.query(
                "SELECT client_port FROM pg_stat_activity WHERE %s = ANY(pg_blocking_pids(pid))"
                " AND query LIKE 'INSERT INTO notifications%%'",
                [blocker.info.backend_pid],
            ),
            "a worker to reach the draw's notifications",
        )
        (worker,) = [each for each in deployment.workers if client_port in list_client_ports(each)]
        worker.kill()
        assert postgres.query("SELECT status FROM draws WHERE id = %s", [draw_id]) == [("open",)]
    worker.start()
