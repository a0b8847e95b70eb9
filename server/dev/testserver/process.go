package testserver

import (
	"os"
	"os/exec"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
)

// Deployment is a Server that runs as the production binary, on the system clock.
// It cannot send email, because the binary requires TLS and the fake SMTP server has none.
type Deployment struct {
	*Server
	// Process is the instance that listens on Server.URL.
	Process    *Process
	binaryPath string
}

// Process is one running `ariya serve`.
type Process struct {
	*exec.Cmd
	URL string
	Log *LogBuffer
}

// buildBinary returns the path of cmd/ariya in the build cache, so all packages share one build.
var buildBinary = sync.OnceValues(func() (string, error) {
	command := exec.Command("go", "tool", "-n", "ariya")
	command.Stderr = os.Stderr
	binaryPath, err := command.Output()
	return strings.TrimSpace(string(binaryPath)), err
})

// StartDeployment runs one instance of cmd/ariya against the stand-ins.
func StartDeployment(tb testing.TB, overrides ...map[string]string) *Deployment {
	tb.Helper()
	binaryPath, err := buildBinary()
	require.NoError(tb, err)

	listenAddress := ReserveAddress(tb)
	server := prepareServer(tb, listenAddress, claimDatabase(tb), overrides)
	server.Public = apiclient.New(tb, server.URL, newTransport(tb))
	deployment := &Deployment{Server: server, binaryPath: binaryPath}
	deployment.Process = deployment.StartProcess(listenAddress)
	return deployment
}

// BuildCommand returns `ariya <arguments>` with the deployment's environment.
func (d *Deployment) BuildCommand(arguments ...string) *exec.Cmd {
	command := exec.CommandContext(d.tb.Context(), d.binaryPath, arguments...)
	command.Env = append(os.Environ(), "GOGC=") // An inherited value would change the memory that tests measure.
	for name, value := range d.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// StartProcess runs an instance on listenAddress and waits until it accepts connections.
// The instance is killed when the test ends.
func (d *Deployment) StartProcess(listenAddress string) *Process {
	d.tb.Helper()
	process := &Process{Cmd: d.BuildCommand("serve"), URL: "http://" + listenAddress, Log: newLogBuffer(d.tb)}
	process.Env = append(process.Env, "LISTEN_ADDRESS="+listenAddress)
	process.Stderr = process.Log
	require.NoError(d.tb, process.Start())
	d.tb.Cleanup(func() { _ = process.Wait() }) // A killed process always returns an error.

	d.WaitUntil("the server listens on "+listenAddress, func() bool {
		return strings.Contains(process.Log.String(), `"msg":"listening"`)
	})
	return process
}
