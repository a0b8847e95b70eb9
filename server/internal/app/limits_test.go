package app_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"image"
	"image/png"
	"net/http"
	"os/exec"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// maxResidentMegabytes is below what any one of the oversized inputs would need once expanded.
const maxResidentMegabytes = 200

func buildExpandingWorkbook(t *testing.T, unpackedMegabytes int) []byte {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	sheet, err := writer.Create("xl/worksheets/sheet1.xml")
	require.NoError(t, err)
	megabyte := make([]byte, 1<<20)
	for range unpackedMegabytes {
		_, err := sheet.Write(megabyte)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return archive.Bytes()
}

// buildExpandingImage returns the first kilobyte of a PNG of 56 megapixels, which holds its header.
func buildExpandingImage(t *testing.T) []byte {
	var encoded bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.NoCompression}
	require.NoError(t, encoder.Encode(&encoded, image.NewGray(image.Rect(0, 0, 7500, 7500))))
	return encoded.Bytes()[:1024]
}

func readResidentMegabytes(t *testing.T, process *testserver.Process) int {
	output, err := exec.Command("ps", "-o", "rss=", "-p", strconv.Itoa(process.Process.Pid)).Output()
	require.NoError(t, err)
	kilobytes, err := strconv.Atoi(strings.TrimSpace(string(output)))
	require.NoError(t, err)
	return kilobytes / 1024
}

// sendOversizedInputs exceeds each size limit, and returns the responses by the limit's value.
func sendOversizedInputs(t *testing.T, f testserver.EventFixture) map[string]apiclient.Response {
	importPath := f.BuildPath("/guests/import")
	scan := apiclient.BuildScan(f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Adé"}), f.Clock.Now())

	return map[string]apiclient.Response{
		"50,000":        f.Host.PostFile(importPath, "guests.csv", []byte("Name\n"+strings.Repeat("Adé\n", 2_000_000))),
		"10 MB":         f.Host.PostFile(importPath, "guests.csv", make([]byte, 10<<20+1)),
		"100 MB":        f.Host.PostFile(importPath, "guests.xlsx", buildExpandingWorkbook(t, 201)),
		"50 megapixels": f.Host.PostFile("/images", "cover.png", buildExpandingImage(t)),
		"1 MB":          f.Host.Post("/events", apiclient.JSON{"title": strings.Repeat("a", 1<<20)}),
		"1,000":         f.Host.Post("/checkins/sync", f.Host.BuildScanBatch(f.Event, slices.Repeat([]api.ScanUpload{scan}, 1001)...)),
	}
}

func TestOversizedInputIsRefusedWithItsLimit(t *testing.T) {
	t.Parallel()
	for limit, response := range sendOversizedInputs(t, testserver.StartDeployment(t).CreateEventFixture()) {
		assert.Contains(t, []int{http.StatusBadRequest, http.StatusRequestEntityTooLarge}, response.Status, limit)
		assert.Contains(t, string(response.Body), limit)
	}
}

func TestOversizedInputIsNotExpandedInMemory(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t)

	sendOversizedInputs(t, deployment.CreateEventFixture())

	assert.Less(t, readResidentMegabytes(t, deployment.Process), maxResidentMegabytes)
}

func TestTwoThousandGuestsBehindOneAddressAreNotThrottled(t *testing.T) {
	t.Parallel()
	const guestCount = 2000
	f := testserver.StartDeployment(t).CreateEventFixture()
	rows := []string{"Name"}
	for index := range guestCount {
		rows = append(rows, fmt.Sprint("Guest ", index))
	}
	f.Host.ImportGuests(f.Event, strings.Join(rows, "\n"))
	sprayPath := "/s/" + f.GetSpraySlug()

	countsByStatus := map[int]int{}
	for _, guest := range f.Host.ListGuests(f.Event, "") {
		countsByStatus[f.Public.Send(http.MethodHead, guest.InviteURL, "", nil).Status]++
		countsByStatus[f.Public.Send(http.MethodHead, sprayPath, "", nil).Status]++
	}

	assert.Equal(t, map[int]int{http.StatusOK: 2 * guestCount}, countsByStatus)
}
