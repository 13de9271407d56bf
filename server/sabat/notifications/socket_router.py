import asyncio
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status

from sabat.accounts.tokens import decode_token
from sabat.core.errors import UnauthorizedError
from sabat.core.events import Event
from sabat.notifications.event_hub import EventHub
from sabat.runtime import AppRuntime

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, runtime: AppRuntime) -> None:
    """Send the user's events until the access token expires. The client sends the token as its first message."""
    event_hub: EventHub = websocket.app.state.event_hub
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
                message = await websocket.receive()
            if message["type"] == "websocket.disconnect":
                return
            claims = decode_token(runtime.settings, message.get("text") or "", "access", runtime.clock.now())
            with event_hub.subscribe(claims.user_id) as queue:
                async with asyncio.timeout(claims.expiry_timestamp - runtime.clock.now().timestamp()):
                    await forward_events(websocket, queue)
        except (TimeoutError, UnauthorizedError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)


async def forward_events(websocket: WebSocket, queue: asyncio.Queue[Event]) -> None:
    """Return when the client disconnects."""

    async def send_events() -> None:
        with suppress(WebSocketDisconnect):
            # An event without topics tells the client that the subscription is active.
            await websocket.send_text(Event(topics=[], id=None).model_dump_json())
            while True:
                await websocket.send_text((await queue.get()).model_dump_json())

    async with anyio.create_task_group() as task_group:
        task_group.start_soon(send_events)
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        task_group.cancel_scope.cancel()
