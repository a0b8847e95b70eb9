package text_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/internal/platform/text"
)

func TestCleanLineCollapsesWhitespace(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Mama Titi Bello", text.CleanLine(" Mama\t Titi\r\nBello\u00a0"))
}

func TestCleanLineRemovesInvisibleCharacters(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Tola", text.CleanLine("\ufeffT\x00o\u202el\u200ba"))
}

func TestCleanLineComposesMarks(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Ad\u00e9", text.CleanLine("Ade\u0301"))
}

func TestCleanParagraphsKeepsLineBreaks(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Church\n\nReception", text.CleanParagraphs("Church\r\n\r\nReception\n"))
}

func TestRemoveMarksKeepsTheBaseLettersAndTheirCase(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Olaoluwa Danjuma Ngozi", text.RemoveMarks("Ọláolúwa Ɗanjuma Ngọzị"))
}
