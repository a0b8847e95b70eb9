package fakepaystack

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
)

// The routes of customers and their accounts, for InjectFault and CountRequests.
const (
	RouteCreateCustomer    = "POST /customer"
	RouteGetCustomer       = "GET /customer/{emailOrCode}"
	RouteUpdateCustomer    = "PUT /customer/{code}"
	RouteCreateAccount     = "POST /dedicated_account"
	RouteGetAccount        = "GET /dedicated_account/{id}"
	RouteDeactivateAccount = "DELETE /dedicated_account/{id}"
)

var bankNamesBySlug = map[string]string{"test-bank": "Test Bank", "titan-paystack": "Paystack-Titan", "wema-bank": "Wema Bank"}

type customer struct {
	id                int64
	code, email, name string
}

type customerInput struct {
	Email     string
	FirstName string `json:"first_name"`
	LastName  string `json:"last_name"`
}

func (i customerInput) joinNames() string { return strings.TrimSpace(i.FirstName + " " + i.LastName) }

// DedicatedAccount is a Dedicated Virtual Account as the fake stores it.
type DedicatedAccount struct {
	ID           int64
	CustomerCode string
	BankName     string
	Number       string
	Name         string
	IsAssigned   bool
}

func (a *DedicatedAccount) toJSON() JSON {
	return JSON{
		"id": a.ID, "bank": JSON{"name": a.BankName}, "account_number": a.Number, "account_name": a.Name,
		"currency": "NGN", "active": true, "assigned": a.IsAssigned,
	}
}

// ListDedicatedAccounts returns every account, oldest first.
func (s *Server) ListDedicatedAccounts() []DedicatedAccount {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var accounts []DedicatedAccount
	for _, account := range s.accounts {
		accounts = append(accounts, *account)
	}
	return accounts
}

func (s *Server) registerAccountRoutes() {
	s.registerAPIRoute(RouteCreateCustomer, s.createCustomer)
	s.registerAPIRoute(RouteGetCustomer, s.getCustomer)
	s.registerAPIRoute(RouteUpdateCustomer, s.updateCustomer)
	s.registerAPIRoute(RouteCreateAccount, s.createAccount)
	s.registerAPIRoute(RouteGetAccount, s.getAccount)
	s.registerAPIRoute(RouteDeactivateAccount, s.deactivateAccount)
	s.HandleFunc("POST /controls/transfer", s.handleTransferControl)
}

// createCustomer and createAccount create another on each repeat, because Paystack promises nothing better.
func (s *Server) createCustomer(request *http.Request) response {
	var input customerInput
	if err := json.NewDecoder(request.Body).Decode(&input); err != nil || input.Email == "" {
		return buildError(http.StatusBadRequest, "missing_params", "Email is required")
	}
	created := customer{id: s.generateID(), email: input.Email, name: input.joinNames()}
	created.code = "CUS_" + strconv.FormatInt(created.id, 36)
	s.customers = append(s.customers, created)
	return buildSuccess("Customer created", JSON{"id": created.id, "customer_code": created.code, "email": created.email})
}

func (s *Server) updateCustomer(request *http.Request) response {
	var input customerInput
	if err := json.NewDecoder(request.Body).Decode(&input); err != nil {
		return buildError(http.StatusBadRequest, "invalid_params", "Invalid body")
	}
	index := slices.IndexFunc(s.customers, func(candidate customer) bool { return candidate.code == request.PathValue("code") })
	if index < 0 {
		return buildError(http.StatusNotFound, "", "Customer not found")
	}
	s.customers[index].name = input.joinNames()
	return buildSuccess("Customer updated", JSON{"customer_code": s.customers[index].code})
}

func (s *Server) getCustomer(request *http.Request) response {
	found, isFound := s.findCustomer(request.PathValue("emailOrCode"))
	if !isFound {
		return buildError(http.StatusNotFound, "", "Customer not found")
	}
	data := JSON{"id": found.id, "customer_code": found.code, "email": found.email, "dedicated_account": nil}
	for _, account := range s.accounts {
		if account.CustomerCode == found.code && account.IsAssigned {
			data["dedicated_account"] = account.toJSON()
		}
	}
	return buildSuccess("Customer retrieved", data)
}

func (s *Server) createAccount(request *http.Request) response {
	var input struct {
		Customer      string
		PreferredBank string `json:"preferred_bank"`
	}
	decodeError := json.NewDecoder(request.Body).Decode(&input)
	owner, isFound := s.findCustomer(input.Customer)
	switch {
	case decodeError != nil || !isFound:
		return buildError(http.StatusBadRequest, "", "Customer not found")
	case owner.name == "":
		return buildError(http.StatusBadRequest, "", "Customer name is required")
	case bankNamesBySlug[input.PreferredBank] == "":
		return buildError(http.StatusBadRequest, "", "Preferred bank is not available")
	}
	account := &DedicatedAccount{
		ID: s.generateID(), CustomerCode: owner.code, BankName: bankNamesBySlug[input.PreferredBank],
		Name: "ARIYA/" + strings.ToUpper(owner.name), IsAssigned: true,
	}
	account.Number = fmt.Sprintf("98%08d", account.ID%100_000_000)
	s.accounts = append(s.accounts, account)
	return buildSuccess("NUBAN successfully created", account.toJSON())
}

func (s *Server) getAccount(request *http.Request) response {
	account := s.findAccount(request.PathValue("id"))
	if account == nil {
		return buildError(http.StatusNotFound, "", "Managed account not found")
	}
	return buildSuccess("Managed account successfully retrieved", account.toJSON())
}

func (s *Server) deactivateAccount(request *http.Request) response {
	account := s.findAccount(request.PathValue("id"))
	if account == nil || !account.IsAssigned {
		return buildError(http.StatusBadRequest, "", "Managed account is not assigned")
	}
	account.IsAssigned = false
	return buildSuccess("Managed Account Successfully Unassigned", account.toJSON())
}

func (s *Server) findCustomer(emailOrCode string) (found customer, isFound bool) {
	index := slices.IndexFunc(s.customers, func(candidate customer) bool { return candidate.code == emailOrCode || candidate.email == emailOrCode })
	if index < 0 {
		return customer{}, false
	}
	return s.customers[index], true
}

func (s *Server) findAccount(accountID string) *DedicatedAccount {
	for _, account := range s.accounts {
		if strconv.FormatInt(account.ID, 10) == accountID {
			return account
		}
	}
	return nil
}
