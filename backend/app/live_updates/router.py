"""The `/live-updates` WebSocket.

The client sends `{"token": ...}` and nothing else. The server answers `{"type": "ready"}`, then
sends `{"type": "changed", "resource": ...}` for each change. Nothing is replayed, so a client
refetches on `ready`.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from app.auth.dependencies import authenticate_and_rate_limit
from app.auth.errors import AccountDeletedError, UnauthorizedError
from app.errors import ApiError
from app.live_updates.hub import LiveUpdateHub, Subscriber
from app.live_updates.schemas import AuthenticationMessage, CloseCode
from app.services import Services, ServicesDep

AUTHENTICATION_TIMEOUT_S = 10

router = APIRouter()


async def receive_text(websocket: WebSocket) -> str:
    """Return the next frame's text, or an empty string for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def forward_changes(websocket: WebSocket, subscriber: Subscriber) -> CloseCode:
    await websocket.send_json({"type": "ready"})
    while subscriber.close_code is None:
        await subscriber.has_output.wait()
        subscriber.has_output.clear()
        resources, subscriber.changed_resources = subscriber.changed_resources, set()
        for resource in sorted(resources):
            await websocket.send_json({"type": "changed", "resource": resource})
    return subscriber.close_code


async def reject_further_messages(websocket: WebSocket) -> CloseCode:
    await receive_text(websocket)
    return CloseCode.PROTOCOL_VIOLATION


async def serve_connection(websocket: WebSocket, services: Services) -> CloseCode:
    text = await asyncio.wait_for(receive_text(websocket), AUTHENTICATION_TIMEOUT_S)
    token = AuthenticationMessage.model_validate_json(text).token
    principal = await asyncio.to_thread(authenticate_and_rate_limit, services, token)
    hub: LiveUpdateHub = websocket.app.state.live_update_hub
    async with hub.subscribe(principal.user_id, principal.session_id) as subscriber:
        tasks = [
            asyncio.create_task(forward_changes(websocket, subscriber)),
            asyncio.create_task(reject_further_messages(websocket)),
        ]
        try:
            done_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            return done_tasks.pop().result()
        finally:
            for task in tasks:
                task.cancel()


@router.websocket("/live-updates")
async def stream_live_updates(websocket: WebSocket, services: ServicesDep) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await serve_connection(websocket, services)
        except (ValidationError, TimeoutError):
            close_code = CloseCode.PROTOCOL_VIOLATION
        except AccountDeletedError:
            close_code = CloseCode.ACCOUNT_DELETED
        except UnauthorizedError:
            close_code = CloseCode.UNAUTHORIZED
        except (ApiError, SQLAlchemyError):
            close_code = CloseCode.TRY_AGAIN_LATER
        await websocket.close(close_code)
