# Untested. Needs a .env with SECRET_KEY, POSTGRES_PASSWORD, PUBLIC_URL and the META_* settings.
services:
  agent:
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD:?}@database/postgres
    ports: ['127.0.0.1:4000:4000']
    depends_on:
      database: { condition: service_healthy }
    restart: unless-stopped
    stop_grace_period: 30s
  database:
    image: postgres:17
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck: { test: pg_isready -U postgres, interval: 5s }
    restart: unless-stopped
volumes:
  database:
