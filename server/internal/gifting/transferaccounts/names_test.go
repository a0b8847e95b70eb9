package transferaccounts

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTitleBecomesTwoASCIINames(t *testing.T) {
	t.Parallel()
	for title, expected := range map[string][2]string{
		"Ọláyínká & Ṣẹ́gun":                          {"Olayinka &", "Segun"},
		"St Andrew’s Church Building Fund Launching": {"St Andrews Church", "Building"},
		"Owambe": {"Owambe", "Gifts"},
		"🎉":      {"Event", "Gifts"},
	} {
		firstName, lastName := splitTitle(title)

		assert.Equal(t, expected, [2]string{firstName, lastName})
	}
}
