import pytest

from sabat.catalog.models import Product
from sabat.core.search_text import build_search_text
from sabat.core.types import ApprovalStatus
from sabat.vendors.models import VendorCategory
from tests.support.factory import CUSTOMER_POINT
from tests.support.queries import capture_statements


@pytest.fixture
async def customer(factory):
    return await factory.create_user()


@pytest.fixture
async def vendor(factory):
    return await factory.create_vendor()


async def fetch_results(customer, query):
    response = await customer.client.get("/search", params={"q": query} | CUSTOMER_POINT)
    return response.raise_for_status().json()


async def fetch_product_names(customer, query):
    return [product["name_en"] for product in (await fetch_results(customer, query))["products"]]


async def test_search_requires_a_token(client):
    assert (await client.get("/search", params={"q": "rice"} | CUSTOMER_POINT)).status_code == 401


@pytest.mark.parametrize(
    ("name_ar", "name_en", "query"),
    [
        ("كشري", "Koshari", "كشرى"),
        ("كشري", "Koshari", "الكشري"),
        ("كشري", "Koshari", "KOSH"),
        ("بانادول 500مجم", "Panadol 500mg", "بانادول ٥٠٠"),
        ("بانادول 500مجم", "Panadol 500mg", "500 mg panadol"),
        ("مكرونة بالبشاميل", "Baked pasta", "بشاميل"),
    ],
)
async def test_spelling_variant_is_an_exact_match(factory, customer, vendor, name_ar, name_en, query):
    await factory.create_product(vendor, name_ar=name_ar, name_en=name_en)

    results = await fetch_results(customer, query)

    assert (len(results["products"]), results["is_approximate"]) == (1, False)


@pytest.mark.parametrize(
    ("name_ar", "name_en", "query"),
    [
        ("بانادول", "Panadol", "panadl"),
        ("بانادول", "Panadol", "pandaol"),
        ("بانادول", "Panadol", "بنادول"),
        ("بانادول", "", "panadol"),
        ("كشري", "", "koshary"),
        ("", "Cataflam", "كتافلام"),
    ],
)
async def test_typo_or_other_script_is_an_approximate_match(factory, customer, vendor, name_ar, name_en, query):
    await factory.create_product(vendor, name_ar=name_ar, name_en=name_en)

    results = await fetch_results(customer, query)

    assert (len(results["products"]), results["is_approximate"]) == (1, True)


async def test_renamed_product_is_found_despite_a_typo(factory, customer, vendor):
    product = await factory.create_product(vendor)
    await factory.update(Product, product.id, name_en="Lentils", search_text=build_search_text("Lentils"))

    assert await fetch_product_names(customer, "lentls") == ["Lentils"]


async def test_strength_is_never_corrected(factory, customer, vendor):
    await factory.create_product(vendor, name_en="Concor 1000 mg")

    assert await fetch_product_names(customer, "concor 2000") == []


async def test_exact_match_hides_similar_words(factory, customer, vendor):
    await factory.create_product(vendor, name_en="Zantac")
    await factory.create_product(vendor, name_en="Zontac")

    assert await fetch_product_names(customer, "zantac") == ["Zantac"]


async def test_whole_word_ranks_before_prefix_and_leading_word_before_later(factory, customer, vendor):
    for name in ["Teacup", "Iced tea", "Tea bags, large", "Tea"]:
        await factory.create_product(vendor, name_en=name)

    assert await fetch_product_names(customer, "tea") == ["Tea", "Tea bags, large", "Iced tea", "Teacup"]


async def test_nearest_vendor_of_a_product_comes_first(factory, customer, vendor):
    nearest = await factory.create_vendor(lat=30.07)
    await factory.create_product(vendor)
    await factory.create_product(nearest)

    products = (await fetch_results(customer, "rice"))["products"]

    assert [product["vendor_id"] for product in products] == [str(nearest.id), str(vendor.id)]


async def test_product_comes_with_its_vendors_fee_and_time(factory, customer, vendor):
    await factory.create_product(vendor)

    [product_vendor] = (await fetch_results(customer, "rice"))["product_vendors"]

    assert product_vendor["delivery"] == {"distance_km": 4.0, "fee": "25.00", "minutes": 27}


async def test_vendor_name_matches_without_hamza_or_teh_marbuta(factory, customer):
    await factory.create_vendor(category=VendorCategory.PHARMACY, name_ar="صيدلية الأمل")

    vendors = (await fetch_results(customer, "صيدليه الامل"))["vendors"]

    assert [vendor["name_ar"] for vendor in vendors] == ["صيدلية الأمل"]


@pytest.mark.parametrize("values", [{"radius_km": 3}, {"status": ApprovalStatus.SUSPENDED}])
async def test_vendor_that_cannot_deliver_is_omitted_with_its_products(factory, customer, values):
    await factory.create_product(await factory.create_vendor(name_en="Rice House", **values))

    results = await fetch_results(customer, "rice")

    assert (results["products"], results["vendors"]) == ([], [])


async def test_out_of_stock_product_is_omitted(factory, customer, vendor):
    await factory.create_product(vendor, in_stock=False)

    assert await fetch_product_names(customer, "rice") == []


@pytest.mark.parametrize("query", ["", "%", "' & !(x:* | \\", "\ufdfa" * 120, "½ ⓐ 😀"])
async def test_symbols_are_not_query_syntax(factory, customer, vendor, query):
    await factory.create_product(vendor)

    assert await fetch_product_names(customer, query) == []


async def test_exact_search_takes_one_query(factory, customer, vendor, runtime):
    await factory.create_product(vendor)
    await factory.create_product(await factory.create_vendor())

    with capture_statements(runtime) as statements:
        await fetch_results(customer, "rice")

    assert len(statements) == 1


async def test_search_statement_fits_the_4096_byte_query_cache_of_psycopg(customer, runtime):
    with capture_statements(runtime) as statements:
        await fetch_results(customer, "rice")

    assert max(map(len, statements)) <= 4096
