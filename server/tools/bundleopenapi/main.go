// Command bundleopenapi merges the per-feature files of a directory into one OpenAPI document.
// Keys are written in sorted order, which puts literal paths before parameterized ones.
package main

import (
	"bytes"
	"fmt"
	"log"
	"maps"
	"os"
	"path/filepath"
	"slices"

	"go.yaml.in/yaml/v3"
)

const header = "# Code generated from openapi/*.yaml by `npm run generate`. DO NOT EDIT.\n"

// section maps a path to its methods, or a component type to its names.
type section map[string]map[string]yaml.Node

type document struct {
	OpenAPI    yaml.Node `yaml:"openapi"`
	Info       yaml.Node `yaml:"info"`
	Servers    yaml.Node `yaml:"servers"`
	Security   yaml.Node `yaml:"security"`
	Paths      section   `yaml:"paths"`
	Components section   `yaml:"components"`
}

func main() {
	if len(os.Args) != 3 {
		log.Fatal("usage: bundleopenapi INPUT_DIRECTORY OUTPUT_FILE")
	}
	if err := bundleDirectory(os.Args[1], os.Args[2]); err != nil {
		log.Fatal(err)
	}
}

func bundleDirectory(inputDirectory, outputPath string) error {
	paths, err := filepath.Glob(filepath.Join(inputDirectory, "*.yaml"))
	if err != nil {
		return err
	}
	bundle := document{Paths: section{}, Components: section{}}
	for _, path := range paths {
		if err := bundle.mergeFile(path); err != nil {
			return fmt.Errorf("%s: %w", path, err)
		}
	}
	output := bytes.NewBufferString(header)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(bundle); err != nil {
		return err
	}
	return os.WriteFile(outputPath, output.Bytes(), 0o644)
}

func (d *document) mergeFile(path string) error {
	data, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var part document
	if err := yaml.Unmarshal(data, &part); err != nil {
		return err
	}
	if !part.OpenAPI.IsZero() {
		d.OpenAPI, d.Info, d.Servers, d.Security = part.OpenAPI, part.Info, part.Servers, part.Security
	}
	if err := d.Paths.mergeSection(part.Paths); err != nil {
		return err
	}
	return d.Components.mergeSection(part.Components)
}

func (s section) mergeSection(source section) error {
	for group, entries := range source {
		if s[group] == nil {
			s[group] = map[string]yaml.Node{}
		}
		for name, entry := range entries {
			if _, isDefined := s[group][name]; isDefined {
				return fmt.Errorf("%s %s is defined twice", group, name)
			}
			s[group][name] = entry
		}
	}
	return nil
}

// MarshalYAML sorts keys by byte value. The library's own order puts "{" before letters.
func (s section) MarshalYAML() (any, error) {
	mapping := &yaml.Node{Kind: yaml.MappingNode}
	for _, key := range slices.Sorted(maps.Keys(s)) {
		var value yaml.Node
		if err := value.Encode(s[key]); err != nil {
			return nil, err
		}
		mapping.Content = append(mapping.Content, &yaml.Node{Kind: yaml.ScalarNode, Value: key}, &value)
	}
	return mapping, nil
}
