package checkins

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
)

// author is who made a scan or an undo, and on which device.
type author struct {
	events.Checker
	deviceID string
}

// scanBatch applies the uploads of one request to a scanLog.
type scanBatch struct {
	event      events.Event
	uploader   author
	authSecret string
	receivedAt time.Time
	// orderCheckpointID is set whether or not the event has that checkpoint.
	orderCheckpointID uuid.UUID

	log         *scanLog
	orders      orderLog
	scansByID   map[uuid.UUID]*scan
	signersByID map[uuid.UUID]events.Checker
}

// loadScanBatch reads the guests and orders of the request's scans, the scans that it replays, and its signers.
func (s *Service) loadScanBatch(tx *gorm.DB, uploader Uploader, request api.ScanBatch) (batch *scanBatch, err error) {
	eventID := uploader.Event.ID
	batch = &scanBatch{
		event: uploader.Event, uploader: author{uploader.Checker, request.DeviceID}, authSecret: s.AuthSecret,
		receivedAt: s.Clock.Now(), orderCheckpointID: deriveOrderCheckpointID(eventID), scansByID: map[uuid.UUID]*scan{},
	}
	if batch.signersByID, err = s.Events.FindCheckers(tx, eventID, listSignerIDs(request.Scans)); err != nil {
		return nil, err
	}
	if batch.orders, err = s.lockOrderLog(tx, eventID, listOrderIDs(request.Scans)); err != nil {
		return nil, err
	}
	guestIDs, checkpointIDs := database.MapRows(request.Scans, batch.getGuestID), database.MapRows(request.Scans, batch.getCheckpointID)
	if batch.log, err = s.lockScanLog(tx, batch.event, guestIDs, checkpointIDs); err != nil {
		return nil, err
	}
	var replayedScans []*scan
	scanIDs := database.MapRows(request.Scans, func(upload api.ScanUpload) uuid.UUID { return upload.ID })
	err = selectScans(tx).Where("scans.event_id = ? AND scans.id IN ?", eventID, scanIDs).Find(&replayedScans).Error
	batch.indexScans(replayedScans)
	// An undo must change the logs' own copy of a scan.
	for _, guestScans := range batch.log.scansByGuestID {
		batch.indexScans(guestScans)
	}
	for _, orderScans := range batch.orders.scansByOrderID {
		batch.indexScans(orderScans)
	}
	return batch, err
}

func (b *scanBatch) indexScans(scans []*scan) {
	for _, stored := range scans {
		b.scansByID[stored.ID] = stored
	}
}

func listSignerIDs(uploads []api.ScanUpload) (userIDs []uuid.UUID) {
	for _, upload := range uploads {
		for _, text := range []*string{upload.Signature, upload.VoidSignature} {
			if text != nil {
				userIDs = append(userIDs, parseSignature(*text).userID)
			}
		}
	}
	return userIDs
}

// getGuestID returns uuid.Nil, which no guest has, for an invalid pass code.
// GuestID needs no MAC, because an uploader holds the event's secret and could compute it.
func (b *scanBatch) getGuestID(upload api.ScanUpload) uuid.UUID {
	if upload.GuestID != nil {
		return *upload.GuestID
	}
	guestID, _ := guests.VerifyPassCode(b.event.Secret, upload.PassCode)
	return guestID
}

// getCheckpointID defaults to the original entry.
func (b *scanBatch) getCheckpointID(upload api.ScanUpload) uuid.UUID {
	return optional.GetOr(upload.CheckpointID, b.event.ID)
}

// findAuthor returns the signer of statement, or defaultAuthor when there is no signature.
func (b *scanBatch) findAuthor(signatureText *string, statement string, defaultAuthor author) (found author, isVerified bool) {
	if signatureText == nil {
		return defaultAuthor, true
	}
	parsed := parseSignature(*signatureText)
	signer, isChecker := b.signersByID[parsed.userID]
	signingKey := deriveSigningKey(b.authSecret, b.event.ID, parsed.userID)
	return author{signer, parsed.deviceID}, isChecker && parsed.isValid(signingKey, statement)
}

// applyUploads applies undos first and then scans by time, so that the order within a request
// changes no status.
func (b *scanBatch) applyUploads(uploads []api.ScanUpload) {
	uploads = slices.SortedStableFunc(slices.Values(uploads), func(left, right api.ScanUpload) int {
		return left.ScannedAt.Compare(right.ScannedAt)
	})
	for _, upload := range uploads {
		if upload.VoidedAt != nil {
			b.applyUndo(upload)
		}
	}
	for _, upload := range uploads {
		if upload.VoidedAt == nil {
			b.applyScan(upload, b.uploader)
		}
	}
}

// applyScan records upload unless its id is known. A wrong signature records nothing,
// so that it cannot take the id of the real scan.
func (b *scanBatch) applyScan(upload api.ScanUpload, defaultAuthor author) {
	scannedID := b.getScannedID(upload)
	scanAuthor, isVerified := b.findAuthor(upload.Signature, formatScanStatement(upload, b.event.ID, scannedID), defaultAuthor)
	if !isVerified || b.scansByID[upload.ID] != nil {
		return
	}
	added := &scan{
		EventID: b.event.ID, ID: upload.ID, CheckpointID: b.getCheckpointID(upload), UserID: scanAuthor.UserID, DeviceID: scanAuthor.deviceID,
		ScannedAt: clampTime(upload.ScannedAt, b.receivedAt), ReceivedAt: b.receivedAt,
	}
	switch {
	case !scanAuthor.WasStaffAt(added.ScannedAt):
		added.Status = api.ScanStatusInvalid
	case added.CheckpointID == b.orderCheckpointID:
		b.decideOrderScan(added, scannedID, upload.AdmittedCount)
	default:
		b.decidePassScan(added, scannedID, upload.AdmittedCount)
	}
	b.scansByID[added.ID] = added
	b.log.addScan(added)
}

// decidePassScan sets the guest, the count and the status of added.
func (b *scanBatch) decidePassScan(added *scan, guestID uuid.UUID, enteringCount *int) {
	request := admissionRequest{isEventOpen: b.event.WasOpenAt(added.ScannedAt), scannedAt: added.ScannedAt}
	guest, checkpoint := b.log.findHolder(guestID, added.ScannedAt), b.log.checkpoints.findByID(added.CheckpointID)
	if guest != nil && checkpoint != nil {
		added.GuestID, added.AdmittedCount = &guest.ID, optional.GetOr(enteringCount, guest.GetPassSize())
		if checkpoint.Kind == api.CheckpointKindPerParty {
			added.AdmittedCount = 1
		}
		request.guest, request.checkpoint, request.enteringCount = guest, *checkpoint, added.AdmittedCount
		request.admittedCount = b.log.computeAdmissionAt(guest.ID, checkpoint.ID).AdmittedCount
	}
	added.Status = decideScan(request)
}

// applyUndo voids the scan of upload, and first records it if the undo has overtaken it.
func (b *scanBatch) applyUndo(upload api.ScanUpload) {
	undoAuthor, isVerified := b.findAuthor(upload.VoidSignature, formatVoidStatement(upload), b.uploader)
	if !isVerified {
		return
	}
	b.applyScan(upload, undoAuthor)
	target, voidedAt := b.scansByID[upload.ID], clampTime(*upload.VoidedAt, b.receivedAt)
	if target == nil || target.VoidedAt != nil {
		return
	}
	scannedID := b.getScannedID(upload)
	isSamePass := target.GuestID != nil && b.log.getCurrentID(*target.GuestID) == b.log.getCurrentID(scannedID)
	isVoidable := isSamePass || b.canVoidOrderScan(target, scannedID, voidedAt)
	isAllowed := undoAuthor.CanUndoAnyScan || undoAuthor.UserID == target.UserID
	if isVoidable && isAllowed && undoAuthor.WasStaffAt(voidedAt) {
		b.log.voidScan(target, voidedAt)
	}
}

// buildResult withholds the check-in time from a removed checker.
func (b *scanBatch) buildResult(upload api.ScanUpload) api.ScanUploadResult {
	stored := b.scansByID[upload.ID]
	if stored == nil {
		return api.ScanUploadResult{ID: upload.ID, Status: api.ScanStatusInvalid}
	}
	result := api.ScanUploadResult{ID: stored.ID, Status: stored.Status}
	if b.uploader.RemovedAt != nil {
		return result
	}
	if stored.OrderID != nil {
		result.CheckedInAt = b.orders.computeCollection(*stored.OrderID).CollectedAt
	}
	if stored.GuestID != nil {
		if admitted := b.log.computeAdmissionAt(*stored.GuestID, stored.CheckpointID); admitted.AdmittedCount > 0 {
			result.CheckedInAt = &admitted.AdmittedAt
		}
	}
	return result
}
