"""Variants of a valid request from Schemathesis. FUZZ_SEED and FUZZ_EXAMPLE_COUNT select another or a longer run."""

import os
from dataclasses import replace

from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "4"))


def generate_examples(operation, path_values):
    examples = []

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(GenerationMode.POSITIVE, path_parameters=path_values))
    def collect_example(example):
        examples.append(example)

    collect_example()
    return examples


def iterate_generated_cases(operation, case):
    """Yield each example with real ids in its path, and then each of its fields within the valid request."""
    if case.file or not (operation.query or operation.body):
        return
    path_values = {name: str(value) for name, value in case.path_values.items()}
    for example in generate_examples(operation, path_values):
        query, body = dict(example.query or {}), example.body if isinstance(example.body, dict) else None
        yield replace(case, query=query, body=body)
        yield from (replace(case, query=case.query | {name: value}) for name, value in query.items())
        yield from (replace(case, body=case.body | {name: value}) for name, value in (body or {}).items())
