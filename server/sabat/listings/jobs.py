from sabat.runtime import Job

JOBS: list[Job] = []
