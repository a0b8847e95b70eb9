package ownership

import (
	"fmt"
	"go/build"
	"path"
	"path/filepath"
	"slices"
	"strings"
	"sync"

	"ariya/dev/localservices"
)

// importsByPackage caches listImports.
var importsByPackage sync.Map

// dependsOn reports whether importer imports imported, directly or through other packages.
func dependsOn(importer, imported string) bool {
	return slices.ContainsFunc(listImports(importer), func(direct string) bool {
		return direct == imported || dependsOn(direct, imported)
	})
}

// listImports returns the packages of its own group that packagePath imports. It panics outside the module.
func listImports(packagePath string) []string {
	if cached, isCached := importsByPackage.Load(packagePath); isCached {
		return cached.([]string)
	}
	source, err := build.ImportDir(filepath.Join(localservices.FindModuleDirectory(), "internal", packagePath), 0)
	if err != nil {
		panic(fmt.Errorf("read imports of %s: %w", packagePath, err))
	}
	var imports []string
	for _, importPath := range source.Imports {
		if path.Dir(importPath) == path.Dir(internalPrefix+packagePath) {
			imports = append(imports, strings.TrimPrefix(importPath, internalPrefix))
		}
	}
	importsByPackage.Store(packagePath, imports)
	return imports
}
