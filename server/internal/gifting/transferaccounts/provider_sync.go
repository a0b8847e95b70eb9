package transferaccounts

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"time"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// SyncSweepName is the job of SyncDueAccounts.
const SyncSweepName = "transfer-accounts:sync"

const (
	// attemptTimeout ends an attempt well within its lease, so two instances never call Paystack for one account at once.
	attemptTimeout = 35 * time.Second
	leaseDuration  = time.Minute
	batchSize      = 4

	maxCustomerNameLength = 30
)

var unsupportedNamePattern = regexp.MustCompile(`[^A-Za-z0-9& -]`)

// SyncDueAccounts creates and deactivates the accounts that wait for Paystack.
func (s *Service) SyncDueAccounts(ctx context.Context) error {
	queue := database.WorkQueue[transferAccount]{
		DB: s.DB, Clock: s.Clock, Table: "transfer_accounts", DueColumn: "due_at", AttemptColumn: "attempt_count",
		LeaseDuration: leaseDuration, BatchSize: batchSize,
	}
	return queue.ProcessDueRows(ctx, func(ctx context.Context, account transferAccount) error {
		err := s.syncAccount(ctx, account)
		if err == nil {
			return nil
		}
		if paystack.IsRateLimited(err) {
			return database.ErrPostponed
		}
		s.Logger.Warn("transfer account attempt failed", "eventId", account.EventID, "error", err)
		dueAt := s.Clock.Now().Add(s.Jobs.ComputeBackoff(account.AttemptCount))
		return s.DB.WithContext(ctx).Model(&account).Where("due_at IS NOT NULL").Update("due_at", dueAt).Error
	})
}

func (s *Service) syncAccount(ctx context.Context, account transferAccount) error {
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	if account.ClosedAt != nil {
		return s.deactivateAccount(ctx, account)
	}
	return s.createAccount(ctx, account)
}

// createAccount reads before each write, because an earlier attempt can have taken effect although its answer was lost.
func (s *Service) createAccount(ctx context.Context, account transferAccount) error {
	customer, err := s.findOrCreateCustomer(ctx, account)
	if err != nil {
		// Once there is a customer, only reading it can show that it has no account.
		if account.CustomerCode == nil && isRefused(err) {
			return s.recordRefusal(ctx, account, err)
		}
		return err
	}
	created := customer.Account
	if created.ID == 0 {
		created, err = s.requestAccount(ctx, account, customer.Code)
	}
	if isRefused(err) {
		return s.recordRefusal(ctx, account, err)
	}
	if err != nil {
		return fmt.Errorf("create account of customer %s: %w", customer.Code, err)
	}
	return s.finishCreation(ctx, account, map[string]any{
		"status": api.TransferAccountStatusActive, "provider_id": created.ID,
		"bank_name": created.Bank.Name, "account_number": created.Number, "account_name": created.Name,
	})
}

// requestAccount first updates the customer of an earlier attempt, whose name or missing phone number can be what Paystack refused.
func (s *Service) requestAccount(ctx context.Context, account transferAccount, customerCode string) (paystack.DedicatedAccount, error) {
	if account.CustomerCode != nil {
		input, err := s.buildCustomerInput(s.DB.WithContext(ctx), account)
		if err != nil {
			return paystack.DedicatedAccount{}, err
		}
		if err := s.Paystack.UpdateCustomer(ctx, customerCode, input); err != nil {
			return paystack.DedicatedAccount{}, fmt.Errorf("update customer: %w", err)
		}
	}
	return s.Paystack.CreateDedicatedAccount(ctx, customerCode, s.BankSlug)
}

func (s *Service) findOrCreateCustomer(ctx context.Context, account transferAccount) (paystack.Customer, error) {
	if account.CustomerCode != nil {
		return s.Paystack.GetCustomer(ctx, *account.CustomerCode)
	}
	db := s.DB.WithContext(ctx)
	input, err := s.buildCustomerInput(db, account)
	if err != nil {
		return paystack.Customer{}, err
	}
	customer, err := s.Paystack.GetCustomer(ctx, input.Email)
	if errors.Is(err, paystack.ErrCustomerNotFound) {
		customer, err = s.Paystack.CreateCustomer(ctx, input)
	}
	if err != nil {
		return paystack.Customer{}, fmt.Errorf("find or create customer: %w", err)
	}
	return customer, db.Model(&account).Update("customer_code", customer.Code).Error
}

func (s *Service) buildCustomerInput(db *gorm.DB, account transferAccount) (paystack.CustomerInput, error) {
	event, err := s.Events.GetEvent(db, account.EventID)
	if err != nil {
		return paystack.CustomerInput{}, err
	}
	host, err := auth.GetUser(db, event.HostID)
	input := paystack.CustomerInput{Email: "transfers-" + account.ID.String() + "@" + s.PayerEmailDomain, Phone: text.FromOptional(host.Phone)}
	input.FirstName, input.LastName = splitTitle(event.Title)
	return input, err
}

// splitTitle returns an event's title as two names in the ASCII that a bank's USSD menu can show. Neither is empty.
func splitTitle(title string) (firstName, lastName string) {
	words := strings.Fields(unsupportedNamePattern.ReplaceAllString(text.RemoveMarks(title), ""))
	for len(words) > 2 && len(strings.Join(words, " ")) > maxCustomerNameLength {
		words = words[:len(words)-1]
	}
	switch len(words) {
	case 0:
		return "Event", "Gifts"
	case 1:
		return words[0], "Gifts"
	default:
		return strings.Join(words[:len(words)-1], " "), words[len(words)-1]
	}
}

// isRefused also holds for the 403 with which Paystack answers until it has enabled these accounts for a business.
func isRefused(err error) bool {
	return paystack.IsRejected(err) || paystack.HasStatus(err, http.StatusForbidden)
}

func (s *Service) recordRefusal(ctx context.Context, account transferAccount, refusal error) error {
	s.Logger.Error("Paystack refused a transfer account", "eventId", account.EventID, "error", refusal)
	reason := "Paystack hasn’t approved account numbers for Ariya yet."
	if apiError, ok := errors.AsType[*paystack.APIError](refusal); ok && paystack.IsRejected(refusal) {
		reason = "Paystack couldn’t create an account number. It said: “" + strings.TrimSuffix(text.CleanLine(apiError.Message), ".") + "”."
	}
	return s.finishCreation(ctx, account, map[string]any{"status": api.TransferAccountStatusFailed, "is_enabled": false, "failure_reason": reason})
}

// finishCreation stores outcome. An account that was closed during the attempt stays due, for its deactivation.
func (s *Service) finishCreation(ctx context.Context, account transferAccount, outcome map[string]any) error {
	outcome["attempt_count"], outcome["due_at"] = 0, gorm.Expr("closed_at")
	return s.DB.WithContext(ctx).Model(&account).Where("status = 'creating'").Updates(outcome).Error
}

func (s *Service) deactivateAccount(ctx context.Context, account transferAccount) error {
	providerID := account.ProviderID
	// An unfinished creation can have left an account whose id never arrived.
	if providerID == 0 && account.CustomerCode != nil {
		customer, err := s.Paystack.GetCustomer(ctx, *account.CustomerCode)
		if err != nil {
			return fmt.Errorf("read customer %s: %w", *account.CustomerCode, err)
		}
		providerID = customer.Account.ID
	}
	if providerID != 0 {
		if err := s.Paystack.DeactivateDedicatedAccount(ctx, providerID); err != nil {
			return fmt.Errorf("deactivate account %d: %w", providerID, err)
		}
	}
	return s.DB.WithContext(ctx).Model(&account).Updates(map[string]any{"status": api.TransferAccountStatusClosed, "due_at": nil}).Error
}
