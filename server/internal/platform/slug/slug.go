// Package slug generates the random part of a link that people read aloud or type.
package slug

import "crypto/rand"

// alphabet has no vowels, so a slug spells no word, and none of the look-alikes 0, 1 and l.
// It has no x, which Inter draws as a multiplication sign between two digits.
const alphabet = "23456789bcdfghjkmnpqrstvwyz"

// Generate returns length lower-case characters, each with about 4.75 random bits.
func Generate(length int) string {
	slug := make([]byte, length)
	_, _ = rand.Read(slug) // crypto/rand.Read never returns an error.
	for index, randomByte := range slug {
		slug[index] = alphabet[int(randomByte)%len(alphabet)]
	}
	return string(slug)
}
