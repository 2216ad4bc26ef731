# Never built: Docker was not available. The build context is the repository's root.
FROM python:3.11-slim-bookworm AS packages
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
WORKDIR /app/server
COPY server/pyproject.toml server/poetry.lock server/poetry.toml ./
RUN poetry install --only main --no-interaction

FROM python:3.11-slim-bookworm
ENV DJANGO_SETTINGS_MODULE=config.settings.production \
    MEDIA_ROOT=/var/lib/fernwell/media \
    STATIC_ROOT=/var/lib/fernwell/static \
    PATH=/app/server/.venv/bin:$PATH \
    PYTHONUNBUFFERED=1
RUN useradd --uid 1000 --create-home fernwell \
    && install --directory --owner fernwell $MEDIA_ROOT $STATIC_ROOT /var/lib/fernwell/beat
WORKDIR /app/server
COPY --from=packages /app/server/.venv .venv
COPY deploy/gunicorn.conf.py ../deploy/
COPY server/manage.py ./
COPY server/config config
COPY server/fernwell fernwell
USER fernwell
EXPOSE 8000
CMD ["gunicorn", "--config", "../deploy/gunicorn.conf.py"]
