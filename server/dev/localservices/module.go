package localservices

import (
	"fmt"
	"os/exec"
	"path/filepath"
	"sync"
)

// FindModuleDirectory returns the directory of the server's go.mod. It panics without the go command.
var FindModuleDirectory = sync.OnceValue(func() string {
	moduleFile, err := exec.Command("go", "env", "GOMOD").Output()
	if err != nil {
		panic(fmt.Errorf("run go env GOMOD: %w", err))
	}
	return filepath.Dir(string(moduleFile))
})
