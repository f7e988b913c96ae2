package test

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faintwave.app/server"
	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/dev"
)

const (
	testEmail    = "ada@example.com"
	testPassword = "correct horse battery"
)

type object = map[string]any

var (
	loadContract = sync.OnceValues(func() (*openapi3.T, error) { return openapi3.NewLoader().LoadFromData(server.Contract) })
	httpClient   = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}, Timeout: 2 * pollTimeout}
)

type response struct {
	t      *testing.T
	status int
	header http.Header
	body   []byte
}

// send makes a request and validates the response against the contract. A []byte body is sent as is.
func (i *instance) send(method, path, accessToken string, body any, headers ...string) response {
	i.t.Helper()
	data, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		data, err = json.Marshal(body)
		require.NoError(i.t, err)
	}
	request, err := http.NewRequestWithContext(i.t.Context(), method, i.url+path, bytes.NewReader(data))
	require.NoError(i.t, err)
	if accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	for index := 0; index < len(headers); index += 2 {
		request.Header.Set(headers[index], headers[index+1])
	}

	reply, err := httpClient.Do(request)
	require.NoError(i.t, err)
	defer func() { assert.NoError(i.t, reply.Body.Close()) }()
	return readResponse(i.t, request, reply)
}

// readResponse reads reply and validates it against the contract.
func readResponse(t *testing.T, request *http.Request, reply *http.Response) response {
	t.Helper()
	replyBody, err := io.ReadAll(reply.Body)
	require.NoError(t, err)
	result := response{t: t, status: reply.StatusCode, header: reply.Header, body: replyBody}
	result.validate(request)
	return result
}

func (r response) validate(request *http.Request) {
	r.t.Helper()
	contract, err := loadContract()
	require.NoError(r.t, err)
	pathItem := contract.Paths.Value(request.URL.Path)
	if pathItem == nil || pathItem.GetOperation(request.Method) == nil {
		return
	}
	operation := pathItem.GetOperation(request.Method)
	require.NotNil(r.t, operation.Responses.Status(r.status), "%s does not list status %d: %s", operation.OperationID, r.status, r.body)
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: &routers.Route{Spec: contract, Operation: operation}},
		Status:                 r.status,
		Header:                 r.header,
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.body)))
}

func (r response) requireStatus(expected int) response {
	r.t.Helper()
	require.Equal(r.t, expected, r.status, string(r.body))
	return r
}

func (r response) requireError(status int, code api.ErrorCode) api.Error {
	r.t.Helper()
	actual := decodeBody[api.Error](r, status)
	require.Equal(r.t, code, actual.Code)
	return actual
}

func decodeBody[T any](r response, expectedStatus int) T {
	r.t.Helper()
	var value T
	require.NoError(r.t, json.Unmarshal(r.requireStatus(expectedStatus).body, &value))
	return value
}

// sendConcurrently calls send count times at once and returns the number of responses by status.
func sendConcurrently(count int, send func(index int) response) map[int]int {
	statuses := make([]int, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { statuses[index] = send(index).status })
	}
	group.Wait()
	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}

// requestMail posts email to path and returns the mail that results.
func (i *instance) requestMail(path, email string) dev.Mail {
	i.t.Helper()
	previousCount := len(i.Outbox.ListMails(email))
	i.send("POST", path, "", object{"email": email}).requireStatus(202)
	i.waitUntil("the mail is sent", func() bool { return len(i.Outbox.ListMails(email)) > previousCount })
	return i.Outbox.ListMails(email)[previousCount]
}

func (i *instance) sendCode(path, code, password string) response {
	return i.send("POST", path, "", api.CodeRequest{Email: testEmail, Code: code, Password: password})
}

func (i *instance) createAccount(email string) api.Session {
	request := api.CodeRequest{Email: email, Code: i.requestMail("/auth/register", email).Code, Password: testPassword}
	return decodeBody[api.Session](i.send("POST", "/auth/verify", "", request), 200)
}

func (i *instance) signIn(email, password string) response {
	return i.send("POST", "/auth/sign-in", "", api.SignInRequest{Email: email, Password: password})
}

// createAccessToken signs in again, for use after the clock has passed a token's lifetime.
func (i *instance) createAccessToken(email string) string {
	return decodeBody[api.Session](i.signIn(email, testPassword), 200).AccessToken
}

func (i *instance) refresh(refreshToken string) response {
	return i.send("POST", "/auth/refresh", "", object{"refreshToken": refreshToken})
}

func (i *instance) updatePresence(accessToken, call, grid string) {
	i.send("POST", "/presence", accessToken, object{"call": call, "grid": grid}).requireStatus(204)
}

func (i *instance) listOnline(accessToken string) api.OnlinePeers {
	return decodeBody[api.OnlinePeers](i.send("GET", "/presence/online", accessToken, nil), 200)
}

func (i *instance) listHeard(accessToken, call string) []api.HeardReport {
	return decodeBody[api.HeardReports](i.send("GET", "/heard?call="+call, accessToken, nil), 200).Reports
}

func (i *instance) uploadBatch(accessToken string, batch object) api.SpotBatchResult {
	i.t.Helper()
	return decodeBody[api.SpotBatchResult](i.send("POST", "/spots", accessToken, batch), 202)
}

func (e *environment) waitForBatches(count int) []dev.Batch {
	e.t.Helper()
	e.waitUntil("no batch is pending", func() bool { return e.countRows("spot_batches WHERE next_attempt_at IS NOT NULL") == 0 })
	batches := e.Collector.GetCollected("").Batches
	require.Len(e.t, batches, count)
	return batches
}

func (e *environment) newSpot(call string) object {
	return object{"call": call, "grid": "FN42", "snrDb": -12, "radioFreqHz": 14075500, "mode": "FT8", "time": e.clock.now()}
}

func newBatch(spots ...any) object {
	return object{"batchId": uuid.New(), "receiverCall": "PA3XYZ", "receiverGrid": "JO22", "appVersion": "1.0.0", "spots": spots}
}

func setProperty(value object, name string, property any) object {
	value[name] = property
	return value
}

type liveClient struct {
	t    *testing.T
	conn *websocket.Conn
}

func (i *instance) dialLive(subscription any) liveClient {
	conn, _, err := websocket.Dial(i.t.Context(), i.url+"/live", nil) //nolint:bodyclose // Dial closes the body.
	require.NoError(i.t, err)
	i.t.Cleanup(func() { _ = conn.CloseNow() })
	require.NoError(i.t, wsjson.Write(i.t.Context(), conn, subscription))
	return liveClient{t: i.t, conn: conn}
}

// openLive subscribes and discards both snapshots.
func (i *instance) openLive(accessToken, call string) liveClient {
	client := i.dialLive(api.LiveSubscription{AccessToken: accessToken, Call: call})
	readMessage[api.OnlineMessage](client)
	readMessage[api.HeardMessage](client)
	return client
}

func (c liveClient) readText() ([]byte, error) {
	ctx, cancel := context.WithTimeout(c.t.Context(), pollTimeout)
	defer cancel()
	_, text, err := c.conn.Read(ctx)
	return text, err
}

// readMessage reads the next message and validates it against the contract.
func readMessage[T any](c liveClient) T {
	c.t.Helper()
	text, err := c.readText()
	require.NoError(c.t, err)
	contract, err := loadContract()
	require.NoError(c.t, err)
	var properties object
	require.NoError(c.t, json.Unmarshal(text, &properties))
	require.NoError(c.t, contract.Components.Schemas["LiveMessage"].Value.VisitJSON(properties))

	var message T
	require.NoError(c.t, json.Unmarshal(text, &message))
	return message
}

func (c liveClient) readCloseCode() int {
	for {
		if _, err := c.readText(); err != nil {
			return int(websocket.CloseStatus(err))
		}
	}
}
