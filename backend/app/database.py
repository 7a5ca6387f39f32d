"""The PostgreSQL engine and the per-request session."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel
from sqlalchemy import Engine, Executable, make_url
from sqlmodel import Session, create_engine

POOL_SIZE = 10
# A request session keeps its connection while it waits for a worker thread. Leaving connections
# free for authentication, which holds a thread while it waits for one, prevents a deadlock.
MAX_REQUEST_SESSIONS = POOL_SIZE - 2
POOL_TIMEOUT_S = 5
CONNECT_TIMEOUT_S = 2


def create_database_engine(url: str) -> Engine:
    """Accept any PostgreSQL URL scheme, and always connect through psycopg 3."""
    return create_engine(
        make_url(url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_S,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S},
    )


def open_session(engine: Engine) -> Session:
    return Session(engine, expire_on_commit=False)


def fetch_models[Model: BaseModel](
    session: Session, statement: Executable, model: type[Model]
) -> list[Model]:
    """Read rows straight into a response model, which for long lists is quicker than the ORM."""
    result = session.connection().execute(statement)
    names = list(result.keys())
    return [model.model_validate(dict(zip(names, row, strict=True))) for row in result.all()]


async def get_session(request: Request) -> AsyncIterator[Session]:
    """Yield a session that is rolled back unless the endpoint commits it."""
    async with request.app.state.session_semaphore:
        session = open_session(request.app.state.engine)
        try:
            yield session
        finally:
            if session.in_transaction():
                await run_in_threadpool(session.close)


SessionDep = Annotated[Session, Depends(get_session, scope="function")]
