package paystack

import (
	"crypto/hmac"
	"crypto/sha512"
	"encoding/hex"
	"slices"
	"strconv"
	"strings"
	"time"
)

const timestampTolerance = 5 * time.Minute

// VerifyLegacySignature checks an X-Paystack-Signature header, which is keyed with the API secret key.
func VerifyLegacySignature(secretKey, header string, body []byte) bool {
	return hmac.Equal([]byte(header), computeSignature(secretKey, body))
}

// VerifyTimestampedSignature checks a Paystack-Signature header: "t=<unix seconds>,v1=<key id>:<hex>".
// While a secret is being rotated, the header has one v1 field for each secret.
func VerifyTimestampedSignature(signingSecret, header string, body []byte, now time.Time) bool {
	fields := map[string][]string{}
	for field := range strings.SplitSeq(header, ",") {
		name, value, _ := strings.Cut(strings.TrimSpace(field), "=")
		fields[name] = append(fields[name], value)
	}
	if len(fields["t"]) != 1 {
		return false
	}
	timestamp := fields["t"][0]
	seconds, err := strconv.ParseInt(timestamp, 10, 64)
	if err != nil {
		return false
	}
	if now.Sub(time.Unix(seconds, 0)).Abs() > timestampTolerance {
		return false
	}

	expected := computeSignature(signingSecret, append([]byte(timestamp+"."), body...))
	return slices.ContainsFunc(fields["v1"], func(value string) bool {
		_, signature, _ := strings.Cut(value, ":")
		return hmac.Equal([]byte(signature), expected)
	})
}

func computeSignature(key string, content []byte) []byte {
	mac := hmac.New(sha512.New, []byte(key))
	mac.Write(content)
	return hex.AppendEncode(nil, mac.Sum(nil))
}
