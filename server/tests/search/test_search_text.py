import pytest

from sabat.core.search_text import normalize_search_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("أحمد إسلام آمال", "احمد اسلام امال"),
        ("كشرى", "كشري"),
        ("صيدلية", "صيدليه"),
        ("سَبَت", "سبت"),
        ("لبـــن", "لبن"),
        ("٥٠٠مجم ۲۰", "500 مجم 20"),
        ("الزمالك", "زمالك"),
        ("El-Nil Café", "nil cafe"),
        ("Baker’s", "bakers"),
        ("ڤانيليا", "فانيليا"),
    ],
)
def test_normalizer_folds_variants(text, expected):
    assert normalize_search_text(text) == expected
