package fakepaystack

import (
	"encoding/json"
	"net/http"
	"regexp"
	"slices"
	"strconv"
)

const (
	// AccountName is the name on every account.
	AccountName = "OLAYINKA ABIMBOLA AKINTOLA"
	// UnknownAccountNumber exists at no bank.
	UnknownAccountNumber = "0000000000"
	// ReversingAccountNumber resolves, but its bank returns every transfer.
	ReversingAccountNumber = "9999999999"

	recipientCodePrefix = "RCP_"
	// bankPageSize is small so that every client follows the cursor.
	bankPageSize = 10
)

var accountNumberPattern = regexp.MustCompile(`^\d{10}$`)

type bank struct {
	name, code, currency string
	supportsTransfer     bool
}

// banks has what the real list has: an alphanumeric code, shared codes, a dollar row and a bank without transfers.
var banks = []bank{
	{"Access Bank", "044", "NGN", true},
	{"ALAT by WEMA", "035A", "NGN", true},
	{"Ecobank Nigeria", "050", "NGN", true},
	{"Fidelity Bank", "070", "NGN", true},
	{"First Bank of Nigeria", "011", "NGN", true},
	{"First City Monument Bank", "214", "NGN", true},
	{"Guaranty Trust Bank", "058", "NGN", true},
	{"Kuda Bank", "50211", "NGN", true},
	{"Lagoon Microfinance Bank", "59001", "NGN", true},
	{"Moniepoint MFB", "50515", "NGN", true},
	{"OPay Digital Services Limited (OPay)", "999992", "NGN", true},
	{"PalmPay", "999991", "NGN", true},
	{"Plateau Savings", "59002", "NGN", false},
	{"Stanbic IBTC Bank", "221", "NGN", true},
	{"Sterling Bank", "232", "NGN", true},
	{"Tide Money", "59001", "NGN", true},
	{"United Bank For Africa", "033", "NGN", true},
	{"Wema Bank", "035", "NGN", true},
	{"Zenith Bank", "057", "NGN", true},
	{"Zenith Bank", "057", "USD", true},
}

func listBanks(request *http.Request) response {
	start := readQueryInt(request, "next", 0)
	end := min(start+bankPageSize, len(banks))
	rows := []JSON{}
	for index := start; index < end; index++ {
		rows = append(rows, JSON{
			"id": index + 1, "name": banks[index].name, "code": banks[index].code, "currency": banks[index].currency,
			"supports_transfer": banks[index].supportsTransfer, "active": true, "type": "nuban", "createdAt": nil,
		})
	}
	meta := JSON{"next": nil, "perPage": bankPageSize}
	if end < len(banks) {
		meta["next"] = strconv.Itoa(end)
	}
	result := buildSuccess("Banks retrieved", rows)
	result.body["meta"] = meta
	return result
}

func resolveAccount(request *http.Request) response {
	accountNumber := request.FormValue("account_number")
	switch {
	case !accountNumberPattern.MatchString(accountNumber):
		return buildError(http.StatusBadRequest, "invalid_account_number", "Account number should be numeric")
	case accountNumber == UnknownAccountNumber || !hasBank(request.FormValue("bank_code")):
		return buildError(http.StatusUnprocessableEntity, "", "Could not resolve account name.")
	}
	return buildSuccess("Account number resolved", JSON{"account_number": accountNumber, "account_name": AccountName})
}

// createRecipient derives the code from the account, so it stays valid after the fake restarts.
func createRecipient(request *http.Request) response {
	var input struct {
		Type, Name    string
		AccountNumber string `json:"account_number"`
		BankCode      string `json:"bank_code"`
	}
	if err := json.NewDecoder(request.Body).Decode(&input); err != nil {
		return buildError(http.StatusBadRequest, "missing_params", "Request body is not JSON")
	}
	switch {
	case input.Type != "nuban" || input.Name == "" || input.AccountNumber == "":
		return buildError(http.StatusBadRequest, "missing_params", "Type, name and account number are required")
	case !hasBank(input.BankCode):
		return buildError(http.StatusBadRequest, "invalid_bank_code", "Bank is invalid")
	}
	result := buildSuccess("Transfer recipient created successfully", JSON{
		"recipient_code": recipientCodePrefix + input.BankCode + input.AccountNumber,
		"details":        JSON{"account_number": input.AccountNumber, "account_name": nil, "bank_code": input.BankCode},
	})
	result.status = http.StatusCreated
	return result
}

func hasBank(code string) bool {
	return slices.ContainsFunc(banks, func(candidate bank) bool { return candidate.code == code })
}
