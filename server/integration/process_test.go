package integration

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"net"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"syscall"
	"testing"

	"github.com/google/uuid"

	"aaspaas/dev/fake"
	"aaspaas/internal/wallet"
)

// buildProductionBinary compiles cmd/aaspaas into the ignored build directory, once for all tests.
var buildProductionBinary = sync.OnceValues(func() (string, error) {
	path, err := filepath.Abs("../../build/test-aaspaas")
	if err != nil {
		return "", err
	}
	if output, err := exec.Command("go", "build", "-o", path, "../cmd/aaspaas").CombinedOutput(); err != nil {
		return "", fmt.Errorf("%w: %s", err, output)
	}
	return path, nil
})

// process is a child process that lives until its test ends, at the longest.
type process struct {
	command *exec.Cmd
	exited  chan struct{}

	mutex  sync.Mutex
	output bytes.Buffer
}

func startProcess(t *testing.T, command *exec.Cmd) *process {
	t.Helper()
	child := &process{command: command, exited: make(chan struct{})}
	command.Stdout, command.Stderr = child, child
	requireNoError(t, command.Start())
	go func() {
		_ = command.Wait() // stop reports the exit code.
		close(child.exited)
	}()
	t.Cleanup(func() {
		child.stop(syscall.SIGKILL)
		if output := child.readOutput(); t.Failed() {
			t.Logf("end of the output of %s:\n%s", command.Path, output[max(0, len(output)-2000):])
		}
	})
	return child
}

func (p *process) Write(data []byte) (int, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.output.Write(data)
}

func (p *process) readOutput() string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.output.String()
}

// stop sends signal and returns the exit code.
func (p *process) stop(signal os.Signal) int {
	_ = p.command.Process.Signal(signal) // Fails only when the process has already exited.
	<-p.exited
	return p.command.ProcessState.ExitCode()
}

func findFreeAddress(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	requireNoError(t, err)
	defer listener.Close()
	return listener.Addr().String()
}

func isListening(address string) bool {
	connection, err := net.Dial("tcp", address)
	return err == nil && connection.Close() == nil
}

// startRedis starts a private Redis that keeps nothing on disk.
func startRedis(t *testing.T, address string) *process {
	t.Helper()
	host, port, _ := net.SplitHostPort(address)
	redis := startProcess(t, exec.Command("redis-server", "--bind", host, "--port", port, "--save", "", "--dir", t.TempDir()))
	waitUntil(t, "Redis listens", func() bool { return isListening(address) })
	return redis
}

// cluster runs production processes on the database of a testServer, which arranges and inspects the data.
// They use a private Redis, and reach the fakes of the testServer through the production HTTP adapters.
type cluster struct {
	*testServer
	redisAddress string
	redis        *process
	vendorURL    string
	// afterTransfer runs once the gateway has paid, before it answers. Set it before starting a worker.
	afterTransfer func(*http.Request)
}

func startCluster(t *testing.T) *cluster {
	t.Helper()
	c := &cluster{testServer: startServer(t), redisAddress: findFreeAddress(t), afterTransfer: func(*http.Request) {}}
	c.redis = startRedis(t, c.redisAddress)
	vendor := httptest.NewServer(c.newVendorHandler())
	t.Cleanup(vendor.Close)
	c.vendorURL = vendor.URL
	return c
}

func (c *cluster) newVendorHandler() http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("POST /sms", func(_ http.ResponseWriter, r *http.Request) {
		var message fake.Sms
		if json.NewDecoder(r.Body).Decode(&message) == nil {
			_ = c.fakes.SmsInbox.SendSms(r.Context(), message.Phone, message.Body)
		}
	})
	mux.HandleFunc("POST /transfers", func(w http.ResponseWriter, r *http.Request) {
		var transfer wallet.Transfer
		if json.NewDecoder(r.Body).Decode(&transfer) == nil {
			result, _ := c.fakes.PayoutGateway.SubmitTransfer(r.Context(), transfer)
			c.afterTransfer(r)
			_ = json.NewEncoder(w).Encode(result)
		}
	})
	mux.HandleFunc("GET /transfers/{id}", func(w http.ResponseWriter, r *http.Request) {
		result, _ := c.fakes.PayoutGateway.GetTransfer(r.Context(), uuid.MustParse(r.PathValue("id")))
		if result.Status == wallet.TransferUnknown {
			w.WriteHeader(http.StatusNotFound)
		}
		_ = json.NewEncoder(w).Encode(result)
	})
	return mux
}

// replica is one `aaspaas serve` process.
type replica struct {
	*process
	server         *testServer
	metricsAddress string
}

// as returns a copy of user that calls this replica.
func (r *replica) as(user *client) *client {
	copied := *user
	copied.server = r.server
	return &copied
}

func (c *cluster) startAPI(overrides ...map[string]string) *replica {
	c.t.Helper()
	started := c.startReplica(append(overrides, map[string]string{"RUN_WORKER": "false"})...)
	waitUntil(c.t, "the API listens", func() bool { return isListening(started.server.url[len("http://"):]) })
	return started
}

func (c *cluster) startWorker() *replica {
	c.t.Helper()
	return c.startReplica(map[string]string{"RUN_API": "false"})
}

func (c *cluster) startReplica(overrides ...map[string]string) *replica {
	t, settings := c.t, c.app.Config
	t.Helper()
	binaryPath, err := buildProductionBinary()
	requireNoError(t, err)
	apiAddress, metricsAddress := findFreeAddress(t), findFreeAddress(t)
	environment := map[string]string{
		"DATABASE_URL": settings.DatabaseURL, "DATABASE_MAX_CONNECTIONS": "3", "REDIS_URL": "redis://" + c.redisAddress,
		"API_ADDRESS": apiAddress, "METRICS_ADDRESS": metricsAddress, "BACKOFFICE_ADDRESS": "127.0.0.1:0",
		"PUBLIC_URL": settings.PublicURL, "TOKEN_KEY": settings.TokenKey, "DATA_KEY": settings.DataKey,
		"SMS_URL": c.vendorURL + "/sms", "SMS_TOKEN": "test", "PAYOUT_URL": c.vendorURL + "/transfers", "PAYOUT_TOKEN": "test",
		"SMTP_HOST": "127.0.0.1", "SMTP_PORT": c.vendorURL[len("http://127.0.0.1:"):], "SMTP_FROM": "test@example.com",
		"SWEEP_INTERVAL": "2s", "REQUESTS_PER_USER_PER_MINUTE": "100000",
	}
	for _, override := range overrides {
		maps.Copy(environment, override)
	}
	command := exec.Command(binaryPath, "serve")
	command.Env = os.Environ()
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	started := &replica{
		process:        startProcess(t, command),
		server:         &testServer{t: t, url: "http://" + apiAddress, app: c.app, fakes: c.fakes},
		metricsAddress: metricsAddress,
	}
	waitUntil(t, "the process listens", func() bool { return isListening(metricsAddress) })
	return started
}
