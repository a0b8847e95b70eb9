package ownership

import (
	"errors"
	"fmt"
	"path"
	"regexp"
	"runtime"
	"slices"
	"strings"
	"sync"

	"gorm.io/gorm"
)

const internalPrefix = "ariya/internal/"

var (
	writePattern = regexp.MustCompile(`(?:INSERT INTO|UPDATE|DELETE FROM)\s+"?(\w+)`)
	// readPattern also matches a FROM list of several tables.
	readPattern = regexp.MustCompile(`(?:FROM|JOIN|USING)\s+"?(\w+(?:(?: AS \w+)?, \w+)*)`)
)

// call is a statement with the stack that ran it.
type call struct {
	statement       string
	programCounters [32]uintptr
}

// validCalls caches each call that has passed CheckStatement.
var validCalls sync.Map

// Watch calls report for each statement on db that violates a rule.
func Watch(db *gorm.DB, report func(violation error)) error {
	check := func(tx *gorm.DB) {
		current := call{statement: tx.Statement.SQL.String()}
		frameCount := runtime.Callers(0, current.programCounters[:])
		if _, isValid := validCalls.Load(current); isValid {
			return
		}
		if err := CheckStatement(listCallingPackages(current.programCounters[:frameCount]), current.statement); err != nil {
			report(err)
			return
		}
		validCalls.Store(current, true)
	}
	const name = "ownership:check"
	callbacks := db.Callback()
	return errors.Join(
		callbacks.Create().Register(name, check), callbacks.Update().Register(name, check), callbacks.Delete().Register(name, check),
		callbacks.Query().Register(name, check), callbacks.Row().Register(name, check), callbacks.Raw().Register(name, check),
	)
}

// CheckStatement returns an error when statement is a foreign write or a reverse read.
// callers are the packages on the stack, innermost first, such as "finance/wallet".
func CheckStatement(callers []string, statement string) error {
	for _, table := range findTables(writePattern, statement) {
		if owner, caller := ownerByTable[table], findCaller(callers, table); caller != owner {
			return fmt.Errorf("%s writes table %s, which %s owns: %.200s", caller, table, owner, statement)
		}
	}
	for _, table := range findTables(readPattern, statement) {
		if owner, caller := ownerByTable[table], findCaller(callers, table); isAbove(owner, caller) {
			return fmt.Errorf("%s reads table %s of %s, which is above it: %.200s", caller, table, owner, statement)
		}
	}
	return nil
}

// findTables leaves out the matches that are not tables, such as the names of common table expressions.
func findTables(pattern *regexp.Regexp, statement string) []string {
	// The placeholders of a batch insert are long and name no table.
	statement, _, _ = strings.Cut(statement, `") VALUES (`)
	var tables []string
	for _, match := range pattern.FindAllStringSubmatch(statement, -1) {
		for item := range strings.SplitSeq(match[1], ", ") {
			if table, _, _ := strings.Cut(item, " AS "); ownerByTable[table] != "" {
				tables = append(tables, table)
			}
		}
	}
	return tables
}

func findCaller(callers []string, table string) string {
	for _, caller := range callers {
		if caller == ownerByTable[table] || !slices.Contains(helperPackages, caller) {
			return caller
		}
	}
	return ""
}

// isAbove reports whether owner is in a higher group than caller, or imports it.
func isAbove(owner, caller string) bool {
	if owner == caller {
		return false
	}
	ownerGroup, _, _ := strings.Cut(owner, "/")
	callerGroup, _, _ := strings.Cut(caller, "/")
	if ownerGroup == callerGroup {
		return dependsOn(owner, caller)
	}
	return slices.Index(groups, ownerGroup) > slices.Index(groups, callerGroup)
}

func listCallingPackages(programCounters []uintptr) []string {
	frames := runtime.CallersFrames(programCounters)
	var packages []string
	for hasMore := true; hasMore; {
		var frame runtime.Frame
		frame, hasMore = frames.Next()
		// The name of an inlined function's closure starts with its caller's package, so the file decides.
		if strings.HasPrefix(frame.Function, internalPrefix) {
			parts := strings.Split(path.Dir(frame.File), "/internal/")
			packages = append(packages, parts[len(parts)-1])
		}
	}
	return packages
}
