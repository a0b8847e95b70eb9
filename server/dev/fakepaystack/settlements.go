package fakepaystack

import (
	"net/http"
	"slices"
	"strconv"
	"time"
)

const defaultPageSize = 50

type settlement struct {
	id           int64
	status       string
	date         time.Time
	transactions []*Transaction
	// listedTransactions, when set, is what the pages show in place of transactions.
	listedTransactions []*Transaction
}

func (b *settlement) toJSON() JSON {
	var grossKobo, feeKobo int64
	for _, transaction := range b.transactions {
		grossKobo += transaction.AmountKobo
		feeKobo += transaction.FeeKobo
	}
	return JSON{
		"id": b.id, "domain": "test", "status": b.status, "currency": "NGN", "settlement_date": b.date,
		"total_processed": grossKobo, "total_fees": feeKobo, "total_amount": grossKobo - feeKobo, "deductions": nil,
	}
}

// CreateSettlement puts the charges paid since the previous settlement into a new one, and returns its id.
// status is "pending", "processing", "success" or "failed". Like Paystack, it sends no webhook.
func (s *Server) CreateSettlement(status string) int64 {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	created := &settlement{
		id: s.generateID(), status: status, date: s.options.Clock.Now(),
		transactions: slices.Clone(s.paidTransactions[s.wallet.settledCount:]),
	}
	s.wallet.settledCount = len(s.paidTransactions)
	s.wallet.settlements = slices.Insert(s.wallet.settlements, 0, created)
	return created.id
}

// SetSettlementStatus changes a settlement that CreateSettlement returned.
func (s *Server) SetSettlementStatus(settlementID int64, status string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.findSettlement(settlementID).status = status
}

// SetSettlementListing makes the pages of a settlement show its transactions at the given indexes, as when
// rows shift between pages. Its totals do not change. Call it with no index to reset.
func (s *Server) SetSettlementListing(settlementID int64, indexes ...int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	found := s.findSettlement(settlementID)
	found.listedTransactions = nil
	for _, index := range indexes {
		found.listedTransactions = append(found.listedTransactions, found.transactions[index])
	}
}

// SetMaxPageSize caps the pages of settlements and of transactions.
func (s *Server) SetMaxPageSize(rowCount int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.wallet.maxPageSize = rowCount
}

func (s *Server) handleSettleControl(writer http.ResponseWriter, _ *http.Request) {
	s.CreateSettlement("success")
	writer.WriteHeader(http.StatusNoContent)
}

func (s *Server) listSettlements(request *http.Request) response {
	return buildPage(request, s.wallet.maxPageSize, s.wallet.settlements, (*settlement).toJSON)
}

func (s *Server) listSettledTransactions(request *http.Request) response {
	settlementID, err := strconv.ParseInt(request.PathValue("id"), 10, 64)
	if err != nil {
		return buildError(http.StatusNotFound, "not_found", "Settlement not found")
	}
	found := s.findSettlement(settlementID)
	if found == nil {
		return buildError(http.StatusNotFound, "not_found", "Settlement not found")
	}
	rows := found.transactions
	if found.listedTransactions != nil {
		rows = found.listedTransactions
	}
	return buildPage(request, s.wallet.maxPageSize, rows, func(transaction *Transaction) JSON {
		data := transaction.toRowJSON()
		data["fees"] = transaction.FeeKobo
		return data
	})
}

func (s *Server) findSettlement(settlementID int64) *settlement {
	for _, candidate := range s.wallet.settlements {
		if candidate.id == settlementID {
			return candidate
		}
	}
	return nil
}

func buildPage[Row any](request *http.Request, maxPageSize int, rows []Row, toJSON func(Row) JSON) response {
	page := readQueryInt(request, "page", 1)
	pageSize := min(readQueryInt(request, "perPage", defaultPageSize), maxPageSize)
	start := min((page-1)*pageSize, len(rows))
	data := []JSON{}
	for _, row := range rows[start:min(start+pageSize, len(rows))] {
		data = append(data, toJSON(row))
	}
	result := buildSuccess("Records retrieved", data)
	result.body["meta"] = JSON{
		"total": len(rows), "skipped": start, "perPage": pageSize, "page": page, "pageCount": (len(rows) + pageSize - 1) / pageSize,
	}
	return result
}

// readQueryInt returns fallback unless the parameter is a positive integer.
func readQueryInt(request *http.Request, name string, fallback int) int {
	value, err := strconv.Atoi(request.FormValue(name))
	if err != nil {
		return fallback
	}
	if value < 1 {
		return fallback
	}
	return value
}
