from collections.abc import Iterable

from sabat.core.errors import InvalidInputError
from sabat.vendors.models import VendorCategory, VendorTag

TAGS_BY_CATEGORY = {
    VendorCategory.FOOD: [
        VendorTag.KOSHARI,
        VendorTag.FOUL,
        VendorTag.SHAWARMA,
        VendorTag.GRILL,
        VendorTag.CHICKEN,
        VendorTag.BURGERS,
        VendorTag.PIZZA,
        VendorTag.FETEER,
        VendorTag.SEAFOOD,
        VendorTag.HOME_COOKING,
        VendorTag.DESSERTS,
        VendorTag.DRINKS,
    ],
    VendorCategory.GROCERY: [
        VendorTag.SUPERMARKET,
        VendorTag.PRODUCE,
        VendorTag.BUTCHER,
        VendorTag.BAKERY,
        VendorTag.DAIRY,
        VendorTag.ROASTERY,
    ],
    VendorCategory.PHARMACY: [VendorTag.MEDICINES, VendorTag.COSMETICS, VendorTag.BABY_CARE],
    VendorCategory.STORE: [
        VendorTag.ELECTRONICS,
        VendorTag.FASHION,
        VendorTag.BOOKS,
        VendorTag.FLOWERS,
        VendorTag.HOMEWARE,
        VendorTag.TOYS,
        VendorTag.COSMETICS,
        VendorTag.BABY_CARE,
    ],
    VendorCategory.MEDICAL: [VendorTag.CLINIC, VendorTag.LAB, VendorTag.RADIOLOGY],
    VendorCategory.RENTAL: [VendorTag.CARS, VendorTag.PROPERTY],
}


def require_category_tags(category: VendorCategory, tags: Iterable[VendorTag]) -> None:
    for tag in tags:
        if tag not in TAGS_BY_CATEGORY[category]:
            raise InvalidInputError(f"tags must belong to category {category}, got {tag}")
