package auth

import (
	"context"
	"encoding/hex"
	"time"

	"ariya/internal/platform/contact"
)

// ContactProofLifetime is how long a visitor without a session stays verified.
const ContactProofLifetime = 24 * time.Hour

const contactProofAudience = "contact"

type contactHashKey struct{}

// ProveContact verifies code, and returns a token for WithContactProof. The token does not contain destination.
func (s *Service) ProveContact(ctx context.Context, destination contact.Contact, code string) (proof string, err error) {
	if err := s.ConsumeCode(ctx, destination, code); err != nil {
		return "", err
	}
	return s.signToken(contactProofAudience, s.hashContact(destination), s.Clock.Now().Add(ContactProofLifetime))
}

// WithContactProof returns ctx with the contact of proof. It ignores an invalid or expired proof.
func (s *Service) WithContactProof(ctx context.Context, proof string) context.Context {
	contactHash, err := s.parseToken(contactProofAudience, proof)
	if err != nil {
		return ctx
	}
	return context.WithValue(ctx, contactHashKey{}, contactHash)
}

// FindContactHash returns a keyed hash of the contact that the caller has verified, by a session or a proof.
func (s *Service) FindContactHash(ctx context.Context) (contactHash string, isVerified bool) {
	user, _ := FindCaller(ctx)
	switch {
	case user.Phone != nil:
		return s.hashContact(contact.Contact{Phone: *user.Phone}), true
	case user.Email != nil:
		return s.hashContact(contact.Contact{Email: *user.Email}), true
	}
	contactHash, isVerified = ctx.Value(contactHashKey{}).(string)
	return contactHash, isVerified
}

func (s *Service) hashContact(destination contact.Contact) string {
	return hex.EncodeToString(s.computeMAC("contact:" + destination.RemoveAlias().String()))
}
