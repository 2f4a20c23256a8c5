# Untested: no Docker engine was at hand.
FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --ignore-scripts && npm pack

FROM node:24-slim
WORKDIR /app
COPY --from=build /source/*.tgz release.tgz
RUN npm install ./release.tgz && npm cache clean --force && install -d -o node /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 4000
ENTRYPOINT ["node_modules/.bin/sales-agent-approval"]
CMD ["serve"]
