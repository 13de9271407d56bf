"""Deterministic ids, so that every demo database has the same links and tests can name its records."""

from uuid import NAMESPACE_URL, UUID, uuid5


def build_demo_id(*path_segments: object) -> UUID:
    return uuid5(NAMESPACE_URL, "sabat://demo/" + "/".join(map(str, path_segments)))
