package site

import (
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// maxCoreFontBytes leaves a page of 110 KB room for its photo, its HTML and its icons.
const maxCoreFontBytes = 47_000

var coreFacePattern = regexp.MustCompile(`url\('/(\S+-core\.woff2)'\); unicode-range: (.+);`)

func readCoreRangesByPath(t *testing.T) map[string]string {
	stylesheet, err := sharedFiles.ReadFile("styles/base.css")
	require.NoError(t, err)
	rangesByPath := map[string]string{}
	for _, match := range coreFacePattern.FindAllStringSubmatch(string(stylesheet), -1) {
		rangesByPath[match[1]] = match[2]
	}
	require.Len(t, rangesByPath, 3)
	return rangesByPath
}

func expandUnicodeRange(t *testing.T, unicodeRange string) (characters []rune) {
	for interval := range strings.SplitSeq(unicodeRange, ", ") {
		bounds := strings.Split(strings.TrimPrefix(interval, "U+"), "-")
		first, err := strconv.ParseInt(bounds[0], 16, 32)
		require.NoError(t, err)
		last, err := strconv.ParseInt(bounds[len(bounds)-1], 16, 32)
		require.NoError(t, err)
		for character := rune(first); character <= rune(last); character++ {
			characters = append(characters, character)
		}
	}
	return characters
}

func TestCoreFontsFitThePageBudget(t *testing.T) {
	t.Parallel()
	totalBytes := 0
	for path := range readCoreRangesByPath(t) {
		content, err := sharedFiles.ReadFile(path)
		require.NoError(t, err)
		totalBytes += len(content)
	}

	assert.LessOrEqual(t, totalBytes, maxCoreFontBytes)
}

func TestYorubaIgboHausaAndNairaNeedOnlyTheCoreFonts(t *testing.T) {
	t.Parallel()
	const letters = "àáèéìíòóùúẹ́ọ̀ṣńǹḿ ịụṅ ɓɗƙƴʼ ₦’·–…"
	for path, unicodeRange := range readCoreRangesByPath(t) {
		assert.Subset(t, expandUnicodeRange(t, unicodeRange), []rune(letters+strings.ToUpper(letters)), path)
	}
}
