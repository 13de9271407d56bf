from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import APIRouter, FastAPI
from sqlmodel import literal, select

from sabat.accounts.router import router as accounts_router
from sabat.addresses.router import router as addresses_router
from sabat.admin.router import router as admin_router
from sabat.bookings.router import router as bookings_router
from sabat.captains.router import router as captains_router
from sabat.catalog.router import router as catalog_router
from sabat.catalog.staff_router import router as catalog_staff_router
from sabat.catalog_files.router import router as catalog_files_router
from sabat.checkout.router import router as checkout_router
from sabat.core.body_limit import BodyLimitMiddleware
from sabat.core.error_handlers import ErrorResponse, add_error_handlers
from sabat.core.events import Topic
from sabat.core.logging import RequestContextMiddleware
from sabat.dispatch.router import router as dispatch_router
from sabat.earnings.router import router as earnings_router
from sabat.fulfillment.router import router as fulfillment_router
from sabat.geo.router import router as geo_router
from sabat.listings.router import router as listings_router
from sabat.media.router import router as media_router
from sabat.moderation.router import router as moderation_router
from sabat.notifications.event_hub import EventHub
from sabat.notifications.router import router as notifications_router
from sabat.payments.router import router as payments_router
from sabat.pharmacy.router import router as pharmacy_router
from sabat.points.router import router as points_router
from sabat.privacy.router import router as privacy_router
from sabat.profile.router import router as profile_router
from sabat.ratings.router import router as ratings_router
from sabat.runtime import Runtime, Session
from sabat.search.router import router as search_router
from sabat.tracking.router import router as tracking_router
from sabat.vendors.application_router import router as vendor_applications_router
from sabat.vendors.router import router as vendors_router
from sabat.vendors.staff_router import router as vendors_staff_router
from sabat.wallet.router import router as wallet_router

health_router = APIRouter(tags=[Topic.HEALTH])


@health_router.get("/health")
async def check_health(session: Session) -> dict[str, str]:
    await session.exec(select(literal(1)))
    return {"status": "ok"}


# Each request tries the routers in order, so those with the most traffic come first.
ROUTERS = (
    dispatch_router,
    tracking_router,
    search_router,
    vendors_router,
    catalog_router,
    health_router,
    accounts_router,
    addresses_router,
    admin_router,
    bookings_router,
    captains_router,
    catalog_staff_router,
    catalog_files_router,
    checkout_router,
    earnings_router,
    fulfillment_router,
    geo_router,
    listings_router,
    media_router,
    moderation_router,
    notifications_router,
    payments_router,
    pharmacy_router,
    points_router,
    privacy_router,
    profile_router,
    ratings_router,
    vendor_applications_router,
    vendors_staff_router,
    wallet_router,
)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.event_hub.listen():
        yield
    await app.state.runtime.database.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without the resources that serve them."""
    app = FastAPI(
        title="Sabat",
        version=version("sabat"),
        lifespan=manage_resources,
        responses={"4XX": {"model": ErrorResponse}, "503": {"model": ErrorResponse}},
        # The route function's name becomes the name of the app's generated client function.
        generate_unique_id_function=lambda route: route.name,
        # Telemetry would export query strings and exception messages, which can hold health data.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(runtime: Runtime) -> FastAPI:
    app = create_api()
    app.state.runtime = runtime
    app.state.event_hub = EventHub(runtime.settings.database_url)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestContextMiddleware, clock=runtime.clock)
    return app
