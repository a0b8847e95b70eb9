package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"

	"ariya/internal/platform/apperror"
)

const (
	tokenIssuer  = "ariya"
	linkLifetime = 15 * time.Minute
)

// SignLink returns a 15-minute token for a page that opens in a browser, which has no session.
// purpose names the page and subject identifies what it shows.
func (s *Service) SignLink(purpose, subject string) (string, error) {
	return s.signToken("link:"+purpose, subject, s.Clock.Now().Add(linkLifetime))
}

// VerifyLink returns the subject of a token that SignLink issued for purpose.
func (s *Service) VerifyLink(purpose, token string) (string, error) {
	subject, err := s.parseToken("link:"+purpose, token)
	if err != nil {
		return "", apperror.Forbidden("This link has expired. Open it again from the Ariya app.")
	}
	return subject, nil
}

func (s *Service) signToken(audience, subject string, expiresAt time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Issuer:    tokenIssuer,
		Audience:  jwt.ClaimStrings{audience},
		Subject:   subject,
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString([]byte(s.AuthSecret))
}

func (s *Service) parseToken(audience, token string) (subject string, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.AuthSecret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(s.Clock.Now),
	)
	return claims.Subject, err
}
