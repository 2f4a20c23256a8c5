# Untested. Set DOMAIN, SECRET_KEY and POSTGRES_PASSWORD in .env; the first sign-in is in the server's log.
services:
  server:
    build: .
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      SECRET_KEY: ${SECRET_KEY:?}
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD:?}@database/postgres
      TRUST_PROXY: uniquelocal
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:18
    restart: unless-stopped
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: [database:/var/lib/postgresql]
    healthcheck:
      test: pg_isready --host localhost
      interval: 2s
      retries: 30

  https:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:?} --to server:4000
    ports: ["80:80", "443:443"]
    volumes: [certificates:/data]

volumes:
  database:
  certificates:
