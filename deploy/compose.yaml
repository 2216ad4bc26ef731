# Never built or started, because Docker was not available; `docker compose config` accepts it.
# `npm run check:deployment` reads the server's commands from here and runs them without containers.
name: fernwell

x-server: &server
  image: fernwell-server
  pull_policy: never
  env_file: .env
  init: true
  restart: unless-stopped
  stop_grace_period: 35s
  volumes:
    - media:/var/lib/fernwell/media
    - static:/var/lib/fernwell/static
  depends_on:
    release: { condition: service_completed_successfully }
    redis: { condition: service_started }

services:
  release:
    <<: *server
    build: { context: .., dockerfile: deploy/Dockerfile }
    command: sh -c "python manage.py migrate --no-input && python manage.py collectstatic --no-input"
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  api:
    <<: *server
    command: gunicorn --config ../deploy/gunicorn.conf.py
    deploy: { replicas: 2 }
    healthcheck: &healthcheck
      test: python -c "from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health')"
      interval: 15s

  sockets:
    <<: *server
    command: uvicorn config.asgi:application --host 0.0.0.0 --port 8000 --no-access-log --ws-max-size 131072 --timeout-graceful-shutdown 10
    deploy: { replicas: 2 }
    healthcheck: *healthcheck

  worker:
    <<: *server
    command: celery --app config worker --concurrency 2 --without-gossip --without-mingle
    environment: { DATABASE_POOL_SIZE: '0' }

  beat:
    <<: *server
    command: celery --app config beat --schedule /var/lib/fernwell/beat/schedule
    environment: { DATABASE_POOL_SIZE: '0' }
    volumes:
      - beat:/var/lib/fernwell/beat

  nginx:
    image: nginx:stable
    restart: unless-stopped
    ports: ['80:80', '443:443']
    environment:
      API_SERVERS: server api:8000;
      SOCKET_SERVERS: server sockets:8000;
      HTTP_ADDRESS: '80'
      HTTPS_ADDRESS: '443'
      TLS_DIRECTORY: /etc/fernwell/tls
      ACCESS_LOG: /dev/stdout
      RUNTIME_DIRECTORY: /var/cache/nginx
      NGINX_ENVSUBST_OUTPUT_DIR: /etc/nginx
    volumes:
      - ./nginx.conf.template:/etc/nginx/templates/nginx.conf.template:ro
      - ./tls:/etc/fernwell/tls:ro
    # nginx resolves these names once, so it restarts when their containers are replaced.
    depends_on:
      api: { condition: service_healthy, restart: true }
      sockets: { condition: service_healthy, restart: true }

  coturn:
    image: coturn/coturn:4.6
    restart: unless-stopped
    network_mode: host
    command: -c /etc/fernwell/turnserver.conf --static-auth-secret=${TURN_SECRET:?}
    volumes:
      - ./turnserver.conf:/etc/fernwell/turnserver.conf:ro
      - ./tls:/etc/fernwell/tls:ro

  postgres:
    image: postgres:15
    restart: unless-stopped
    # By default an error logs its statement and the failing row, which hold health data.
    command: postgres -c log_error_verbosity=terse -c log_min_error_statement=panic
    environment:
      POSTGRES_USER: fernwell
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username fernwell
      interval: 5s

  redis:
    image: redis:7
    restart: unless-stopped
    command: redis-server --save ""

  # Runs backup.sh and restore.sh on request.
  backup:
    image: postgres:15
    profiles: [backup]
    env_file: .env
    environment: { MEDIA_ROOT: /var/lib/fernwell/media }
    working_dir: /deploy
    volumes:
      - .:/deploy
      - media:/var/lib/fernwell/media
    depends_on:
      postgres: { condition: service_healthy }

volumes:
  beat:
  media:
  postgres:
  static:
