FROM golang:1.26-trixie AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /clausemark ./cmd/clausemark

FROM debian:trixie-slim
# ffmpeg converts dictation audio.
RUN apt-get update \
    && apt-get install -y --no-install-recommends ca-certificates ffmpeg \
    && rm -rf /var/lib/apt/lists/* \
    && useradd --uid 10001 --no-create-home clausemark \
    && install -d -o clausemark /var/lib/clausemark/media
COPY --from=build /clausemark /usr/local/bin/clausemark
USER 10001
ENV LISTEN_ADDRESS=:8080 MEDIA_DIRECTORY=/var/lib/clausemark/media
VOLUME /var/lib/clausemark/media
EXPOSE 8080
ENTRYPOINT ["clausemark"]
CMD ["serve"]
