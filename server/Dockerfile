FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /faintwave-server ./cmd/server

FROM scratch
COPY --from=build /etc/ssl/certs/ca-certificates.crt /etc/ssl/certs/
COPY --from=build /faintwave-server /faintwave-server
USER 65532:65532
ENV LISTEN_ADDRESS=:8080
EXPOSE 8080
ENTRYPOINT ["/faintwave-server"]
