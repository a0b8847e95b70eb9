package gatecodes

import (
	"bytes"
	"context"
	"crypto/sha256"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

var (
	errCodeUsed    = apperror.Conflict("gate_code_used", "This gate code has been used. Ask the host for a new one.")
	errCodeExpired = apperror.Conflict("gate_code_expired", "This gate code has expired. Ask the host for a new one.")
)

// ClaimCode makes an usher from the code with token. A repeated claim with the same key returns the same session.
// It does not use the idempotency package, which would refuse a retry whose name was typed differently.
func (s *Service) ClaimCode(ctx context.Context, token string, key *uuid.UUID, name string) (api.UsherSession, error) {
	name = text.CleanLine(name)
	if name == "" {
		return api.UsherSession{}, apperror.InvalidField("name", "Enter your name.")
	}
	unlockedCode, err := getCode(s.DB.WithContext(ctx), token)
	if err != nil {
		return api.UsherSession{}, err
	}
	var response api.UsherSession
	database.AttributeToEvent(ctx, unlockedCode.EventID)
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		event, err := s.Events.LockEvent(tx, unlockedCode.EventID)
		if err != nil {
			return err
		}
		if err := event.CheckAction(api.EventActionScan); err != nil {
			return err
		}
		// The event's lock orders concurrent claims, so this read sees an earlier one.
		code, err := getCode(tx, token)
		if err != nil {
			return err
		}
		session, err := s.redeemCode(tx, code, hashClaimKey(key), name)
		response = api.UsherSession{Token: session.Token, User: session.User, EventID: event.ID, EventTitle: event.Title, CheckpointID: code.CheckpointID}
		return err
	})
	return response, err
}

func (s *Service) redeemCode(tx *gorm.DB, code GateCode, keyHash []byte, name string) (api.Session, error) {
	status, err := s.getStatus(tx, code)
	switch {
	case err != nil:
		return api.Session{}, err
	case status == api.GateCodeStatusUsed:
		return s.repeatClaim(tx, code, keyHash)
	case status == api.GateCodeStatusExpired:
		return api.Session{}, errCodeExpired
	}
	session, err := s.Auth.CreateUsher(tx, name)
	if err != nil {
		return api.Session{}, err
	}
	isOrderUsher := checkins.IsOrderCheckpoint(code.EventID, code.CheckpointID)
	if err := s.Events.AssignUsher(tx, code.EventID, session.User.ID, code.CreatorID, code.GateName, isOrderUsher); err != nil {
		return api.Session{}, err
	}
	code.UsherID, code.ClaimKeyHash = &session.User.ID, keyHash
	return session, tx.Select("usher_id", "claim_key_hash").Updates(&code).Error
}

func (s *Service) repeatClaim(tx *gorm.DB, code GateCode, keyHash []byte) (api.Session, error) {
	if keyHash == nil || !bytes.Equal(keyHash, code.ClaimKeyHash) {
		return api.Session{}, errCodeUsed
	}
	session, isFound, err := s.Auth.FindUsherSession(tx, *code.UsherID)
	if err == nil && !isFound {
		return api.Session{}, errCodeUsed
	}
	return session, err
}

// hashClaimKey returns nil for a nil key.
func hashClaimKey(key *uuid.UUID) []byte {
	if key == nil {
		return nil
	}
	hash := sha256.Sum256(key[:])
	return hash[:]
}
