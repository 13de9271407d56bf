from uuid import uuid4

from sabat.notifications.models import Notification


async def fetch_items(admin, path, **params):
    return (await admin.client.get(f"/admin/{path}", params=params)).raise_for_status().json()["items"]


async def post_review(admin, collection, record_id, status, reason="Expired licence"):
    body = {"status": status, "reason": reason}
    return await admin.client.post(f"/admin/{collection}/{record_id}/review", json=body)


async def post_movement(admin, collection, key=None, **values):
    body = {"reason": "Agreed by phone"} | {name: str(value) for name, value in values.items()}
    return await admin.client.post(f"/admin/{collection}", json=body, headers={"Idempotency-Key": key or str(uuid4())})


async def resolve_dispute(admin, order_id, outcome, **values):
    body = {"outcome": outcome, "reason": "Checked with both sides"} | values
    return await admin.client.post(f"/admin/orders/{order_id}/resolve-dispute", json=body)


async def report_as_customer(marketplace, order_id, description=""):
    body = {"reason": "damaged_items", "description": description}
    return await marketplace.customer.client.post(f"/orders/{order_id}/problem", json=body)


async def report_as_captain(marketplace, order_id, description=""):
    body = {"reason": "nobody_at_door", "description": description}
    return await marketplace.captain.client.post(f"/captain/jobs/{order_id}/problem", json=body)


async def pick_up_parcel(marketplace, order_id):
    await marketplace.assign_captain(order_id)
    (await marketplace.post_job_status(order_id, "picked_up")).raise_for_status()


async def fetch_notification_texts(factory, user):
    notifications = await factory.fetch_all(Notification, Notification.user_id == user.id)
    return [(notification.title_en, notification.body_en) for notification in notifications]
