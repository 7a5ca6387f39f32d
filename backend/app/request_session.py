"""The database session of a request."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from app.database import POOL_SIZE, open_session

# A request session keeps its connection while it waits for a worker thread. Leaving a connection
# free for code that holds a thread while it waits for one prevents a deadlock.
MAX_REQUEST_SESSIONS = POOL_SIZE - 1


async def get_session(request: Request) -> AsyncIterator[Session]:
    """Yield a session that is rolled back unless the endpoint commits it."""
    session = open_session(request.app.state.services.engine)
    try:
        yield session
    finally:
        if session.in_transaction():
            await run_in_threadpool(session.close)


SessionDep = Annotated[
    Session, Depends(get_session, scope="function", max_concurrency=MAX_REQUEST_SESSIONS)
]
