package testserver

import (
	"net"
	"os"
	"os/exec"
	"path/filepath"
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

// StartDeployment builds cmd/ariya and runs one instance against the stand-ins.
func StartDeployment(tb testing.TB, overrides ...map[string]string) *Deployment {
	tb.Helper()
	binaryPath := filepath.Join(tb.TempDir(), "ariya")
	output, err := exec.CommandContext(tb.Context(), "go", "build", "-o", binaryPath, "ariya/cmd/ariya").CombinedOutput()
	require.NoError(tb, err, string(output))

	server, listener := prepareServer(tb, overrides)
	server.Public = apiclient.New(tb, server.URL, newTransport(tb))
	deployment := &Deployment{Server: server, binaryPath: binaryPath}
	require.NoError(tb, listener.Close())
	deployment.Process = deployment.StartProcess(listener.Addr().String())
	return deployment
}

// BuildCommand returns `ariya <arguments>` with the deployment's environment.
func (d *Deployment) BuildCommand(arguments ...string) *exec.Cmd {
	command := exec.CommandContext(d.tb.Context(), d.binaryPath, arguments...)
	command.Env = os.Environ()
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
		connection, err := net.Dial("tcp", listenAddress)
		return err == nil && connection.Close() == nil
	})
	return process
}
