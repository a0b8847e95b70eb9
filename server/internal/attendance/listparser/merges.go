package listparser

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"io"
	"io/fs"
	"maps"
	"path"
	"strings"

	"github.com/xuri/excelize/v2"
)

// maxMergeCount bounds the memory for the merged ranges of one sheet.
const maxMergeCount = 200_000

// mergedRange has row numbers from 1 and column indexes from 0, all inclusive.
type mergedRange struct {
	firstRow, lastRow       int
	firstColumn, lastColumn int
	value                   string
}

// readMerges returns a sheet's merged ranges by their first row. It streams the sheet's XML,
// because excelize's GetMergeCells loads every cell and takes quadratic time.
func readMerges(archive *zip.Reader, sheetPath string) (map[int][]mergedRange, error) {
	part, err := archive.Open(sheetPath)
	if err != nil {
		return nil, err
	}
	defer part.Close()
	mergesByRow, decoder := map[int][]mergedRange{}, xml.NewDecoder(part)
	for mergeCount := 0; mergeCount < maxMergeCount; {
		token, err := decoder.RawToken()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, err
		}
		if element, isStart := token.(xml.StartElement); isStart && element.Name.Local == "mergeCell" && len(element.Attr) > 0 {
			if merge, isValid := parseMerge(element.Attr[0].Value); isValid {
				mergesByRow[merge.firstRow] = append(mergesByRow[merge.firstRow], merge)
				mergeCount++
			}
		}
	}
	return mergesByRow, nil
}

func parseMerge(reference string) (merge mergedRange, isValid bool) {
	firstCell, lastCell, _ := strings.Cut(reference, ":")
	firstColumn, firstRow, firstErr := excelize.CellNameToCoordinates(firstCell)
	lastColumn, lastRow, lastErr := excelize.CellNameToCoordinates(lastCell)
	if errors.Join(firstErr, lastErr) != nil {
		return mergedRange{}, false
	}
	merge = mergedRange{firstRow: firstRow, lastRow: lastRow, firstColumn: firstColumn - 1, lastColumn: min(lastColumn, maxColumnCount) - 1}
	return merge, firstColumn <= maxColumnCount
}

// findSheetPaths returns the archive path of each sheet by its name.
func findSheetPaths(archive *zip.Reader, workbook *excelize.File) (map[string]string, error) {
	content, err := fs.ReadFile(archive, "xl/_rels/workbook.xml.rels")
	if err != nil {
		return nil, err
	}
	var relationships struct {
		Items []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	if err := xml.Unmarshal(content, &relationships); err != nil {
		return nil, err
	}
	pathByID, pathByName := map[string]string{}, map[string]string{}
	for _, item := range relationships.Items {
		pathByID[item.ID] = path.Join("xl", strings.TrimPrefix(item.Target, "/xl/"))
	}
	for _, sheet := range workbook.WorkBook.Sheets.Sheet {
		pathByName[sheet.Name] = pathByID[sheet.ID]
	}
	return pathByName, nil
}

// fillMergedCells repeats the value of a merged range in each of its rows. Only the first stores it.
func fillMergedCells(records recordSource, mergesByRow map[int][]mergedRange) recordSource {
	return func(yield func(record, error) bool) {
		mergeByColumn := map[int]mergedRange{}
		for current, err := range records {
			maps.DeleteFunc(mergeByColumn, func(_ int, merge mergedRange) bool { return merge.lastRow < current.number })
			for _, merge := range mergesByRow[current.number] {
				merge.value = current.getCell(merge.firstColumn)
				mergeByColumn[merge.firstColumn] = merge
			}
			for index, merge := range mergeByColumn {
				current.cells = append(current.cells, make([]string, max(index+1-len(current.cells), 0))...)
				current.cells[index] = merge.value
			}
			current.mergeByColumn = maps.Clone(mergeByColumn)
			if !yield(current, err) {
				return
			}
		}
	}
}
