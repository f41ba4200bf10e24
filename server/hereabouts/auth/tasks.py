from hereabouts.core.jobs import JobRegistry

jobs = JobRegistry()
