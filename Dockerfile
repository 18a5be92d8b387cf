# Untested: this image has never been built.
FROM node:24-slim AS build
WORKDIR /src
COPY . .
RUN npm run build && npm pack --ignore-scripts

FROM node:24-slim
COPY --from=build /src/*.tgz /tmp/
RUN npm install -g /tmp/*.tgz && install -d -o node /data
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 4000
CMD ["reply-agent", "serve"]
