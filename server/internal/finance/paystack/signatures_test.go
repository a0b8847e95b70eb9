package paystack_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/internal/finance/paystack"
)

// The signatures come from `openssl dgst -sha512 -hmac`.
const (
	signedBody           = `{"event":"charge.success"}`
	legacySignature      = "768948449d0b4588281d38a4f5255122314ba1e9a21fed01a2a7f8cb9ed42f08938334e1981c042c1f41b2285b855d263ae7cf659e805df6c4983085dfa33a10"
	timestampedSignature = "2019f9cf4758ead3c5a43404bc26f59c50da9fd9b50bea5e079b37d9e380bb7eb9da5aed41174a2066b54dc20793df88bd3eb51157fd6b3e9733281cb478774d"
)

var signedAt = time.Unix(1_800_000_000, 0)

func TestLegacySignatureOfTheBodyIsAccepted(t *testing.T) {
	t.Parallel()
	assert.True(t, paystack.VerifyLegacySignature("sk_test_key", legacySignature, []byte(signedBody)))
}

func TestLegacySignatureOfAnotherBodyIsRefused(t *testing.T) {
	t.Parallel()
	assert.False(t, paystack.VerifyLegacySignature("sk_test_key", legacySignature, []byte(signedBody+" ")))
}

func TestTimestampedSignatureHeaderIsParsed(t *testing.T) {
	t.Parallel()
	const validField = "v1=key1:" + timestampedSignature
	testCases := map[string]struct {
		header   string
		expected bool
	}{
		"one signature":         {"t=1800000000," + validField, true},
		"rotation":              {"t=1800000000,v1=old:" + legacySignature + "," + validField, true},
		"unknown field":         {"t=1800000000, v2=other, " + validField, true},
		"empty":                 {"", false},
		"no signature":          {"t=1800000000", false},
		"wrong signature":       {"t=1800000000,v1=key1:" + legacySignature, false},
		"changed timestamp":     {"t=1800000001," + validField, false},
		"repeated timestamp":    {"t=1800000000,t=1800000000," + validField, false},
		"non-numeric timestamp": {"t=now," + validField, false},
	}
	for name, testCase := range testCases {
		actual := paystack.VerifyTimestampedSignature("whsec_key", testCase.header, []byte(signedBody), signedAt)
		assert.Equal(t, testCase.expected, actual, name)
	}
}

func TestTimestampedSignatureIsValidForFiveMinutesEitherWay(t *testing.T) {
	t.Parallel()
	header := "t=1800000000,v1=key1:" + timestampedSignature
	for ageSeconds, expected := range map[int]bool{-301: false, -300: true, 300: true, 301: false} {
		now := signedAt.Add(time.Duration(ageSeconds) * time.Second)
		actual := paystack.VerifyTimestampedSignature("whsec_key", header, []byte(signedBody), now)
		assert.Equal(t, expected, actual, "ageSeconds %d", ageSeconds)
	}
}
