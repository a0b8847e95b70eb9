package main

import (
	"context"
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"sync"
	"syscall"
	"time"
)

const startTimeout = 30 * time.Second

// nginxConfig is the proxy of docs/deployment.md. A stream takes two files in a worker, so there are three workers to an instance.
const nginxConfig = `
daemon off;
pid nginx.pid;
worker_processes %[1]d;
worker_rlimit_nofile %[2]d;
events { worker_connections %[2]d; }
http {
	access_log off;
	client_body_temp_path temp; proxy_temp_path temp; fastcgi_temp_path temp; uwsgi_temp_path temp; scgi_temp_path temp;
	map $uri $stream_event_id { ~^/events/([^/]+)/(board|changes)$ $1; }
	upstream ariya { hash $stream_event_id; server %[3]s; keepalive 64; }
	server {
		listen %[4]s reuseport backlog=4096;
		location / {
			proxy_pass http://ariya;
			proxy_http_version 1.1;
			proxy_set_header Connection "";
			proxy_set_header X-Forwarded-For $proxy_add_x_forwarded_for;
			proxy_buffering off;
			proxy_read_timeout 120s;
		}
	}
}`

// deployment holds the processes of one level. They end with the context that started them.
type deployment struct {
	// logDirectory holds each process's output, and nginx's configuration.
	logDirectory string
	instanceIDs  []int
	nginxID      int
	processes    sync.WaitGroup
}

// startServers serves address with one instance, or with nginx in front of several.
func (d *deployment) startServers(ctx context.Context, settings options, address string, environment map[string]string) error {
	if settings.instanceCount == 1 {
		return d.startInstance(ctx, settings.binaryPath, address, environment)
	}
	instanceAddresses := make([]string, settings.instanceCount)
	for index := range instanceAddresses {
		var err error
		if instanceAddresses[index], err = findFreeAddress(); err != nil {
			return err
		}
		if err := d.startInstance(ctx, settings.binaryPath, instanceAddresses[index], environment); err != nil {
			return err
		}
	}
	return d.startNginx(ctx, address, instanceAddresses)
}

func (d *deployment) startInstance(ctx context.Context, binaryPath, address string, environment map[string]string) error {
	command := exec.CommandContext(ctx, binaryPath, "serve")
	command.Env = append(os.Environ(), "LISTEN_ADDRESS="+address)
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	if err := d.startListener(command, address, fmt.Sprintf("instance-%d.log", len(d.instanceIDs)+1)); err != nil {
		return err
	}
	d.instanceIDs = append(d.instanceIDs, command.Process.Pid)
	return nil
}

func (d *deployment) startNginx(ctx context.Context, address string, instanceAddresses []string) error {
	const maxWorkerConnections = 65_536 // A worker allocates them all when it starts.
	fileLimit, err := getOpenFileLimit()
	if err != nil {
		return err
	}
	config := fmt.Appendf(nil, nginxConfig,
		3*len(instanceAddresses), min(fileLimit, maxWorkerConnections), strings.Join(instanceAddresses, "; server "), address)
	if err := os.WriteFile(filepath.Join(d.logDirectory, "nginx.conf"), config, 0o600); err != nil {
		return err
	}
	command := exec.CommandContext(ctx, "nginx", "-e", "stderr", "-p", d.logDirectory, "-c", "nginx.conf")
	// SIGKILL would leave the workers running.
	command.Cancel = func() error { return command.Process.Signal(syscall.SIGTERM) }
	if err := d.startListener(command, address, "nginx.log"); err != nil {
		return err
	}
	d.nginxID = command.Process.Pid
	return nil
}

// startListener starts command and waits until it accepts connections on address.
func (d *deployment) startListener(command *exec.Cmd, address, logName string) error {
	logFile, err := os.Create(filepath.Join(d.logDirectory, logName))
	if err != nil {
		return err
	}
	defer logFile.Close()
	command.Stderr = logFile
	if err := d.startProcess(command); err != nil {
		return err
	}
	for deadline := time.Now().Add(startTimeout); time.Now().Before(deadline); time.Sleep(20 * time.Millisecond) {
		if connection, err := net.Dial("tcp", address); err == nil {
			return connection.Close()
		}
	}
	return fmt.Errorf("nothing listens on %s after %s; see %s", address, startTimeout, logFile.Name())
}

func (d *deployment) startProcess(command *exec.Cmd) error {
	if err := command.Start(); err != nil {
		return err
	}
	d.processes.Go(func() { _ = command.Wait() }) // A killed process always returns an error.
	return nil
}

func (d *deployment) listNginxWorkerIDs() (workerIDs []int, err error) {
	if d.nginxID == 0 {
		return nil, nil
	}
	content, err := os.ReadFile(fmt.Sprintf("/proc/%[1]d/task/%[1]d/children", d.nginxID))
	if err != nil {
		return nil, fmt.Errorf("list the workers of nginx: %w", err)
	}
	for text := range strings.FieldsSeq(string(content)) {
		workerID, err := strconv.Atoi(text)
		if err != nil {
			return nil, err
		}
		workerIDs = append(workerIDs, workerID)
	}
	return workerIDs, nil
}

func findFreeAddress() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	return listener.Addr().String(), listener.Close()
}
