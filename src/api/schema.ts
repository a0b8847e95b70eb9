// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
import * as v from "valibot";

export interface paths {
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a 6-digit code to a phone number or an email address */
        post: operations["sendCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the current session */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a code for a session */
        post: operations["verifyCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/banks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the banks that can receive a payout */
        get: operations["listBanks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checkins/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Upload scans and undos, and report the device's queue
         * @description A device also uploads the signed scans of linked devices. For 24 hours after removal, a checker can still upload what they scanned before it.
         */
        post: operations["syncCheckIns"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/contributions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start the checkout of a contribution to a fund */
        post: operations["createContribution"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/discount-links/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find the event of a discount code's link */
        get: operations["getDiscountLink"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/discover": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the public events that are published or live, soonest first */
        get: operations["discoverEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/discover/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a public event's page */
        get: operations["getPublicEvent"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the events that the caller hosts or staffs, current ones first */
        get: operations["listEvents"];
        put?: never;
        /** Create a draft */
        post: operations["createEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an event with the caller's role */
        get: operations["getEvent"];
        put?: never;
        post?: never;
        /** Delete an event that was never published, with everything in it */
        delete: operations["deleteEvent"];
        options?: never;
        head?: never;
        /**
         * Edit an event that has not ended
         * @description A new `startAt` moves the sub-events and the sales windows, and the schedule and `replyBy` unless the request has them. The schedule is sorted by time.
         */
        patch: operations["updateEvent"];
        trace?: never;
    };
    "/events/{id}/access-cards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Get the page that prints the cards of guests, or of new numbered cards
         * @description No reply changes. Only accepted and unreplied guests get a card.
         */
        post: operations["printAccessCards"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/analytics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the series behind the charts */
        get: operations["getAnalytics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/announcement-audience": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the guests whom an announcement would reach or miss */
        get: operations["listAnnouncementAudience"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/announcement-length": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Measure the SMS of an announcement to the longest name of its audience */
        post: operations["measureAnnouncement"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/announcement-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Count the guests and the SMS of an announcement without sending it */
        post: operations["previewAnnouncement"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/announcements": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an event's announcements */
        get: operations["listAnnouncements"];
        put?: never;
        /** Send or schedule a message to a part of the guest list */
        post: operations["sendAnnouncement"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/announcements/{announcementId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete an announcement that has not gone out */
        delete: operations["cancelAnnouncement"];
        options?: never;
        head?: never;
        /**
         * Change a scheduled announcement
         * @description Returns 409 `not_scheduled` once it has gone out.
         */
        patch: operations["updateAnnouncement"];
        trace?: never;
    };
    "/events/{id}/answer-totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the confirmed guests' answers */
        get: operations["getAnswerTotals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/attendance-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ask to attend a public event */
        post: operations["requestAttendance"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/bank-account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Resolve an account and send later payouts to it */
        put: operations["setBankAccount"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/bank-account/resolve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Look up the name on an account without saving it */
        post: operations["resolveBankAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/board": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Stream the celebration board to the host, a co-host, an accepted guest or the big screen */
        get: operations["streamBoard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel an event, tell its guests and refund its tickets and uncollected orders */
        post: operations["cancelEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/cancellation-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show what cancelling an event would do */
        get: operations["previewCancellation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Stream the topics that change to the event's host and staff */
        get: operations["streamChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/checkpoints": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an event's checkpoints by sub-event, each with its entry first */
        get: operations["listCheckpoints"];
        put?: never;
        /**
         * Add a checkpoint to a sub-event
         * @description A sub-event has at most ten besides its entry (409 `checkpoint_limit`).
         */
        post: operations["createCheckpoint"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/checkpoints/{checkpointId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a checkpoint. Its scans stay, and queued ones are still recorded */
        delete: operations["removeCheckpoint"];
        options?: never;
        head?: never;
        /**
         * Edit a checkpoint
         * @description Its kind and sub-event are fixed while it has admitted anyone (409 `checkpoint_in_use`). An entry follows its sub-event (409 `entry_checkpoint`), and the order checkpoint is fixed (409 `order_checkpoint`).
         */
        patch: operations["updateCheckpoint"];
        trace?: never;
    };
    "/events/{id}/closing-account/print-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Get a 15-minute link to the printable closing account
         * @description The page shows what the caller's role may see when it is opened.
         */
        post: operations["signClosingAccountLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/collection-conflicts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the orders that were handed over twice, after a refund or with a balance */
        get: operations["listCollectionConflicts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/collection-conflicts/{orderId}/dismissal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Stop flagging an order until it has a scan that was not dismissed */
        put: operations["dismissCollectionConflict"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/command-center": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the live counters, health and latest activity */
        get: operations["getCommandCenter"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/complimentary-tickets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Give tickets of a tier to someone, free of charge
         * @description They use the tier's stock, also outside its sales window. Without enough stock it returns 409 `sold_out`.
         */
        post: operations["issueComplimentaryTickets"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the figures of the dashboard's tiles and tasks */
        get: operations["getDashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/discount-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an event's discount codes with their uses and revenue, including archived ones */
        get: operations["listDiscountCodes"];
        put?: never;
        /**
         * Create a discount code
         * @description A text that the event already has returns 409 `discount_code_taken`.
         */
        post: operations["createDiscountCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/discount-codes/{codeId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a discount code, or archive it when it has orders */
        delete: operations["removeDiscountCode"];
        options?: never;
        head?: never;
        /** Change, archive or restore a discount code */
        patch: operations["updateDiscountCode"];
        trace?: never;
    };
    "/events/{id}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End a live event */
        post: operations["endEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/funds": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a cash fund */
        post: operations["createFund"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/funds/{fundId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a fund, or archive it when it has gifts or pledges */
        delete: operations["removeFund"];
        options?: never;
        head?: never;
        /** Change, feature, archive or restore a fund */
        patch: operations["updateFund"];
        trace?: never;
    };
    "/events/{id}/gate-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create a code that makes one usher within ten minutes
         * @description The event must be published or live. A repeated key returns the same code with its current status.
         */
        post: operations["createGateCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/gift-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the funds and rounds that the gift book's filters and form offer */
        get: operations["getGiftOptions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/gift-totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Sum the gifts that are neither refunded nor voided */
        get: operations["getGiftTotals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/gifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List every paid and recorded gift, including the refunded and voided ones
         * @description Each word of `search` must match the name or the amount.
         */
        get: operations["listGifts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/gifts/{giftId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Hide or show a gift's name and message. Its money still counts
         * @description Showing returns 409 `name_hidden` while the name of the gift is hidden.
         */
        patch: operations["updateGift"];
        trace?: never;
    };
    "/events/{id}/giver-suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Find a giver on the guest list by name
         * @description A `search` of fewer than two characters finds no one.
         */
        get: operations["suggestGivers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/guest-groups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the groups that an event's guests are in */
        get: operations["listGuestGroups"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/guest-groups/rename": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Rename a group, or merge it into the group that has the new name */
        post: operations["renameGuestGroup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/guests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an event's guests */
        get: operations["listGuests"];
        put?: never;
        /**
         * Add a guest
         * @description The same name with the same contact returns 409 `duplicate_guest`.
         */
        post: operations["addGuest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/guests/assign-table": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Seat several guests at one table */
        post: operations["assignGuestTable"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/guests/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the guests of each filter */
        get: operations["getGuestCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/guests/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the guest list */
        get: operations["exportGuests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/guests/ids": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the ids of all guests that match, for a bulk operation */
        get: operations["listGuestIds"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/guests/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Import guests from CSV, TSV, XLSX, vCard or text with one guest a line
         * @description One transaction adds the `valid` rows and applies the `updated` ones. A `possible_duplicate` waits for an action. With a `reviewToken` that no longer describes the import, it returns 409 `list_changed`, unless nothing is left to write.
         */
        post: operations["importGuests"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/guests/remove": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remove several guests */
        post: operations["removeGuests"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/guests/{guestId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a guest, which revokes their link and pass */
        delete: operations["removeGuest"];
        options?: never;
        head?: never;
        /**
         * Edit a guest, reply on their behalf, or approve or reject their request
         * @description Changing or clearing a contact that was sent a message replaces `inviteUrl` and makes the invitation `not_sent`.
         */
        patch: operations["updateGuest"];
        trace?: never;
    };
    "/events/{id}/guests/{guestId}/reissue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Replace a guest's link and pass
         * @description Repeating the request with the previous id returns the guest and replaces nothing.
         */
        post: operations["reissueGuest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/guests/{guestId}/whatsapp-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Get a link that opens WhatsApp with a guest's invitation, and mark it as sent */
        post: operations["createWhatsAppLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/handover": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the host's latest offer, and what a handover would pass on */
        get: operations["getHandover"];
        put?: never;
        /**
         * Offer the event to a phone number or an email address, with or without an account
         * @description Needs a code verified in the last 15 minutes (403 `verification_required`). Repeating the open offer changes nothing. The conflicts are `handover_pending`, `payout_in_progress`, `wallet_frozen`, `negative_wallet`, `refunds_owed` and `event_removed`.
         */
        post: operations["offerHandover"];
        /** Cancel the open offer as the host, or decline it as its recipient */
        delete: operations["cancelHandover"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/handover/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Become the host of an event that was offered to the caller
         * @description Needs a code verified in the last 15 minutes, and can be repeated. It has the wallet's conflicts of an offer, and `handover_closed` and `transfer_account_limit`.
         */
        post: operations["acceptHandover"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/hidden-names": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the names that are hidden with all of their gifts */
        get: operations["listHiddenNames"];
        /**
         * Hide or restore a leaderboard name with all of its gifts, including later ones
         * @description Hiding returns 404 for a name without a gift. Restoring keeps a gift hidden that was hidden by itself.
         */
        put: operations["setNameHidden"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/host-contact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the number that a gate calls for help */
        get: operations["getHostContact"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/invitation-progress": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count invitations by status */
        get: operations["getInvitationProgress"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Queue invitations by SMS or email */
        post: operations["sendInvitations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/invite-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the invite links in the order of creation, the main link first */
        get: operations["listInviteLinks"];
        put?: never;
        /** Add an invite link with its own limits */
        post: operations["createInviteLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/invite-links/{linkId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Remove a link and keep its guests
         * @description The main link returns 409 `main_link`.
         */
        delete: operations["removeInviteLink"];
        options?: never;
        head?: never;
        /**
         * Change a link's limits, or close or reopen it
         * @description Guests who have replied keep their seats, party limit and group.
         */
        patch: operations["updateInviteLink"];
        trace?: never;
    };
    "/events/{id}/invite-links/{linkId}/replace": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Give a link a new URL and revoke the old one */
        post: operations["replaceInviteLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/invite-links/{linkId}/story-picture": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Draw a 1080x1920 picture with the flyer, the date and the link */
        get: operations["getStoryPicture"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/mc-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the link to the MC's page */
        get: operations["getMcLink"];
        /** Create the link to the MC's page, or get the existing one */
        put: operations["issueMcLink"];
        post?: never;
        /** Revoke the link to the MC's page. The read marks stay for the next link */
        delete: operations["revokeMcLink"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/message-batches": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the outcomes of the cancellation, passes and approvals that Ariya sent to an event's guests */
        get: operations["listNoticeBatches"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/message-batches/{batchId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the guests of a batch by outcome */
        get: operations["getMessageCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/message-batches/{batchId}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the latest outcome for each guest of a batch */
        get: operations["listMessageOutcomes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/message-batches/{batchId}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a batch's failed and unreachable messages again, to the guests' current contacts */
        post: operations["retryMessages"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/owed-refunds": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the refunds that have failed or await funds */
        get: operations["listOwedRefunds"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/pledge-list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export the pledges and their balances */
        get: operations["exportPledges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/pledge-reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remind every open pledge that has a phone and no reminder today */
        post: operations["remindOpenPledges"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/pledge-totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Sum an event's pledges */
        get: operations["getPledgeTotals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/pledges": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List pledges, newest first */
        get: operations["listPledges"];
        put?: never;
        /**
         * Record a pledge
         * @description Returns 409 `pledge_limit` past 5,000 pledges.
         */
        post: operations["createPledge"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/pledges/{pledgeId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a pledge with its payments and its latest reminder */
        get: operations["getPledge"];
        put?: never;
        post?: never;
        /**
         * Delete a pledge that was entered by mistake
         * @description Returns 409 `pledge_has_payments` while a gift counts towards it.
         */
        delete: operations["removePledge"];
        options?: never;
        head?: never;
        /** Edit a pledge, write off its balance, or undo that */
        patch: operations["updatePledge"];
        trace?: never;
    };
    "/events/{id}/pledges/{pledgeId}/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace a pledge's personal link */
        put: operations["replacePledgeLink"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/pledges/{pledgeId}/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send the balance and link of one pledge by SMS
         * @description Returns 409 `pledge_closed`, `no_phone` or `already_reminded`. The pledge's `lastReminder` has the outcome.
         */
        post: operations["remindPledge"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/products": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an event's products, including archived ones */
        get: operations["listProducts"];
        put?: never;
        /** Create a product with its variants */
        post: operations["createProduct"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/products/{productId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a product, or archive it when it has orders */
        delete: operations["removeProduct"];
        options?: never;
        head?: never;
        /** Change, archive or restore a product and its variants */
        patch: operations["updateProduct"];
        trace?: never;
    };
    "/events/{id}/publish": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Publish a draft */
        post: operations["publishEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/questions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the host's questions in the order of their creation, with the removed ones */
        get: operations["listQuestions"];
        put?: never;
        /**
         * Add a question
         * @description An event asks at most five (409 `question_limit`).
         */
        post: operations["createQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/questions/{questionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Stop asking a question. Its answers stay */
        delete: operations["removeQuestion"];
        options?: never;
        head?: never;
        /** Edit a question, or ask a removed one again. Its answers stay */
        patch: operations["updateQuestion"];
        trace?: never;
    };
    "/events/{id}/questions/{questionId}/answers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the confirmed guests' answers to a question, by name */
        get: operations["listAnswers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/recorded-gifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Record a gift that was not paid through Ariya
         * @description It has no fee, and enters neither the wallet nor the board. Past 50,000 records the response is 409 `gift_limit`.
         */
        post: operations["recordGift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/recorded-gifts/{giftId}/void": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Stop counting a recorded gift
         * @description A gift that is already voided keeps its first reason. A paid gift returns 409 `gift_paid`.
         */
        post: operations["voidGift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/refunds/{refundId}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send a failed refund again
         * @description Returns 409 with `refund_not_failed` or `dispute_open`.
         */
        post: operations["retryRefund"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/registry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read an event's funds and registry items, including archived ones */
        get: operations["getRegistry"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/registry-items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add an item to the registry */
        post: operations["createRegistryItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/registry-items/{itemId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a registry item, or archive it when it has payments */
        delete: operations["removeRegistryItem"];
        options?: never;
        head?: never;
        /** Change, archive or restore a registry item */
        patch: operations["updateRegistryItem"];
        trace?: never;
    };
    "/events/{id}/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Switch a reminder on or off */
        put: operations["setReminder"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report an event to the operator, and optionally block its host */
        post: operations["reportEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/rounds": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List rounds in the host's order, with what each has received
         * @description A removed round is listed while it has gifts.
         */
        get: operations["listRounds"];
        put?: never;
        /**
         * Add a round after the others
         * @description Returns 409 `round_limit` past 100 rounds.
         */
        post: operations["createRound"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/rounds/{roundId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** End and remove a round. Its gifts still count for it */
        delete: operations["removeRound"];
        options?: never;
        head?: never;
        /** Rename or move a round */
        patch: operations["updateRound"];
        trace?: never;
    };
    "/events/{id}/rounds/{roundId}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * End a round
         * @description Ending a round that is not active changes nothing.
         */
        post: operations["endRound"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/rounds/{roundId}/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start or resume a round, and end the active one
         * @description Starting the active round changes nothing. Returns 409 unless the event is published or live.
         */
        post: operations["startRound"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/scan-conflicts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the passes that a checkpoint admitted twice, after revocation or without eligibility */
        get: operations["listScanConflicts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/scanner": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download the event secret and the guests that changed after a version
         * @description While `hasMore` is true, repeat the request with the returned `version` as `afterVersion`. A page has at most 1,000 guests.
         */
        get: operations["getScannerList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/scanner-devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the phones that have scanned for an event */
        get: operations["listScannerDevices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/scanner-devices/{deviceId}/dismissal": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Stop warning about a phone until it reports again */
        put: operations["dismissScannerDevice"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/scanner-orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Download the shop orders that changed after a version, for scanning offline
         * @description Repeat the request with the returned `version` and `guestVersion`: at once while `hasMore` is true, and later when the topic `collection` changes. A page covers at most 1,000 changes of each kind. An usher who was not added for the order checkpoint receives only what each guest bought, and only while the event has a `per_party` checkpoint.
         */
        get: operations["getScannerOrders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/seating": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get every table and the totals */
        get: operations["getSeatingPlan"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/seating/print-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Get the page that prints the guests by name or by table */
        post: operations["signGuestListLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/seating/runs/{runId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Unseat the guests who are still at the table that an automatic seating gave them */
        delete: operations["undoSeatingRun"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a shop's settings and its link */
        get: operations["getShopSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change a shop's deadline, collection details or part payment */
        patch: operations["updateShopSettings"];
        trace?: never;
    };
    "/events/{id}/shop-catalog": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the products that a buyer can choose from */
        get: operations["getShopCatalog"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-order-list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export the orders with their lines, balances and collection */
        get: operations["exportShopOrders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List a shop's orders
         * @description `search` matches the buyer's name, their phone number or the order's number. An unpaid checkout is not listed.
         */
        get: operations["listShopOrders"];
        put?: never;
        /**
         * Add an order for a buyer, with any money already received
         * @description It takes its stock at once, also after the deadline. Without enough stock it returns 409 `sold_out`.
         */
        post: operations["addShopOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-orders/{orderId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read an order with its payments and refunds */
        get: operations["getShopOrder"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-orders/{orderId}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel an order that holds no money, and release its stock
         * @description An order that holds money returns 409 `order_has_payments`.
         */
        post: operations["cancelShopOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-orders/{orderId}/collection": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark an order as collected, even if it owes */
        put: operations["markOrderCollected"];
        post?: never;
        /** Mark an order as not collected */
        delete: operations["undoOrderCollection"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-orders/{orderId}/collection-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Give an order a new collection code and link, and revoke the earlier ones */
        post: operations["replaceCollectionCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-orders/{orderId}/hand-backs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Record that the buyer has received the order's `handBackKobo` in person
         * @description Any other amount returns 409 `hand_back_changed`, or `already_handed_back` if nothing is due.
         */
        post: operations["recordOrderHandBack"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-orders/{orderId}/recorded-payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Record cash or a transfer for an order, outside the wallet
         * @description An amount above the balance returns 409 `exceeds_balance`.
         */
        post: operations["recordOrderPayment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-orders/{orderId}/recorded-payments/{recordedPaymentId}/void": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Void recorded money, so that the order owes it again */
        post: operations["voidOrderPayment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-orders/{orderId}/refund": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Take back a line's units or an order, and return what was paid beyond the remaining total */
        post: operations["refundShopOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-orders/{orderId}/refund-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show what refunding a line's units or an order would return */
        get: operations["previewShopRefund"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-orders/{orderId}/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send the balance and link of one order by SMS, or else by email
         * @description Returns 409 `nothing_owed`, `no_contact` or `already_reminded`. The order's `lastReminder` has the outcome.
         */
        post: operations["remindShopOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-quantities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the ordered and collected units of each variant */
        get: operations["getShopQuantities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the buyers and messages of a reminder to everyone who owes */
        get: operations["previewShopReminders"];
        put?: never;
        /** Remind every owing order that can be reached and has no reminder today */
        post: operations["remindOwingOrders"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/shop-totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count a shop's orders and sum their money */
        get: operations["getShopTotals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/spray-config": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an event's spray settings and links */
        get: operations["getSprayConfig"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Pause spraying, or change its amounts or what the board shows */
        patch: operations["updateSprayConfig"];
        trace?: never;
    };
    "/events/{id}/spray-config/replace-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the spray link or the big-screen link and issue a new one */
        post: operations["replaceSprayLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/spray-config/table-cards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Get a 15-minute link to printable table cards with the spray QR code */
        post: operations["signTableCardsLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/staff": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an event's staff */
        get: operations["listStaff"];
        put?: never;
        /**
         * Assign a role to a phone number or an email address, with or without an account
         * @description A number that SMS cannot reach could not sign in, and is refused with `sms_unavailable`.
         */
        post: operations["addStaff"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/staff/{staffId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a staff member */
        delete: operations["removeStaff"];
        options?: never;
        head?: never;
        /** Change a role or a responsibility */
        patch: operations["updateStaff"];
        trace?: never;
    };
    "/events/{id}/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Make a published event live before its start time */
        post: operations["startEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/sub-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an event's sub-events with their audiences and head counts */
        get: operations["listSubEvents"];
        put?: never;
        /**
         * Add a sub-event, and extend the event to span it
         * @description An event that already has 20 returns 409 `sub_event_limit`.
         */
        post: operations["createSubEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/sub-events/{subEventId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Remove one of several sub-events, with its schedule items
         * @description Returns 409 `private_sub_event` if a single sub-event would remain that is not for every guest.
         */
        delete: operations["removeSubEvent"];
        options?: never;
        head?: never;
        /**
         * Edit one of several sub-events
         * @description An event's only sub-event is edited through the event, and returns 409 `only_sub_event`.
         */
        patch: operations["updateSubEvent"];
        trace?: never;
    };
    "/events/{id}/sub-events/{subEventId}/guests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Invite guests to a sub-event, or leave them out, whatever their group and ticket */
        post: operations["setSubEventGuests"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/tables": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an event's tables */
        get: operations["listTables"];
        put?: never;
        /** Add tables with the lowest unused numbers */
        post: operations["createTables"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/tables/auto-assign": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Seat the accepted and unreplied guests who have no table */
        post: operations["autoAssignTables"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/tables/{tableId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a table and unseat its guests */
        delete: operations["removeTable"];
        options?: never;
        head?: never;
        /**
         * Edit a table. A new label reaches its guests' passes and the scanners
         * @description The label of another table returns 409 `duplicate_table`.
         */
        patch: operations["updateTable"];
        trace?: never;
    };
    "/events/{id}/tables/{tableId}/guests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Move guests to a table, even past its capacity */
        post: operations["seatGuests"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/thank-you-queue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the thank-you text, the progress and the next givers */
        get: operations["getThankYouQueue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the thank-you text */
        patch: operations["updateThankYouQueue"];
        trace?: never;
    };
    "/events/{id}/thank-yous": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the givers who can be thanked */
        get: operations["listThankYous"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/thank-yous/{giftId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the thank-you to the giver of a gift
         * @description Returns 404 for an anonymous, refunded or voided gift.
         */
        get: operations["getThankYou"];
        /**
         * Mark the giver of a gift as thanked or skipped, or undo that
         * @description `pending` undoes the giver's last change. Any other status of a thanked giver returns 409 `already_thanked`.
         */
        put: operations["setThankYouStatus"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/ticket-catalog": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the tiers that a buyer can choose from */
        get: operations["getTicketCatalog"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/ticket-sales": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the sales of every tier and their sums */
        get: operations["getTicketSales"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/ticket-tiers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an event's ticket tiers, including archived ones */
        get: operations["listTicketTiers"];
        put?: never;
        /** Create a ticket tier */
        post: operations["createTicketTier"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/ticket-tiers/{tierId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a ticket tier, or archive it when it has orders */
        delete: operations["removeTicketTier"];
        options?: never;
        head?: never;
        /** Change, archive or restore a ticket tier */
        patch: operations["updateTicketTier"];
        trace?: never;
    };
    "/events/{id}/ticket-tiers/{tierId}/tickets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the tickets of a tier with their buyers */
        get: operations["listTickets"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/tickets/{ticketId}/refund": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refund a ticket in full, revoke its pass and release its stock */
        post: operations["refundTicket"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/tickets/{ticketId}/refund-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show what refunding a ticket would do to the wallet */
        get: operations["previewTicketRefund"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/tickets/{ticketId}/transfer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Transfer a ticket on behalf of its holder
         * @description Returns 409 `already_checked_in`, `ticket_not_valid` or `holder_changed`.
         */
        post: operations["transferTicket"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/transfer-account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the account number to which an event's guests can transfer */
        get: operations["getTransferAccount"];
        /**
         * Switch gifts by bank transfer on or off, or hide the senders' names
         * @description Switching on without an account starts its creation, and the status is `creating` until Paystack answers. That returns 409 `bank_account_required`, `transfer_account_limit`, `transfer_account_closed` or `transfers_unavailable`, or the event's restriction unless it is published or live. Switching off only hides the number.
         */
        put: operations["updateTransferAccount"];
        post?: never;
        /** Deactivate an event's account for good, so that another event of its host can have one */
        delete: operations["closeTransferAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/upcoming-messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the unfinished WhatsApp queues, the reminders and the scheduled announcements */
        get: operations["getUpcomingMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/vendors": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List vendors by category and name */
        get: operations["listVendors"];
        put?: never;
        /** Add a vendor */
        post: operations["createVendor"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/vendors/totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count arrivals and add up fees */
        get: operations["getVendorTotals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/vendors/{vendorId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a vendor */
        delete: operations["removeVendor"];
        options?: never;
        head?: never;
        /** Edit a vendor */
        patch: operations["updateVendor"];
        trace?: never;
    };
    "/events/{id}/vendors/{vendorId}/arrival": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Record an arrival, keeping the time of an earlier one */
        put: operations["markVendorArrived"];
        post?: never;
        /** Undo an arrival */
        delete: operations["undoVendorArrival"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/wallet": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read an event's balances, totals and bank account */
        get: operations["getWallet"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/wallet/close": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * End the gifting of an event that is over, and pay out its whole balance
         * @description It has no minimum, and can be repeated when money comes back. Returns 409 with `event_not_over`, `funds_pending`, `refunds_owed`, `wallet_empty`, `balance_too_large`, `negative_wallet`, `wallet_frozen` or `bank_account_required`.
         */
        post: operations["closeWallet"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/wallet/gift-list": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export the gifts that are neither refunded nor voided */
        get: operations["exportGiftList"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/wallet/statement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export every transaction with a running balance */
        get: operations["exportStatement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/wallet/top-ups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start a checkout that pays the wallet's shortfall
         * @description It charges the wallet's `topUpPriceKobo`. Returns 409 with `no_shortfall`.
         */
        post: operations["startTopUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/wallet/transactions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the money that entered and left a wallet */
        get: operations["listTransactions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/whatsapp-queues": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start or resume a queue of invitations by WhatsApp
         * @description Without `guestIds`, the guests join the existing queue of the same group and table.
         */
        post: operations["startInvitationQueue"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/whatsapp-queues/{queueId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a queue with its next guest */
        get: operations["getWhatsAppQueue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the text of a queue, stop it, or put its skipped guests back */
        patch: operations["updateWhatsAppQueue"];
        trace?: never;
    };
    "/events/{id}/whatsapp-queues/{queueId}/entries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the guests of a queue */
        get: operations["listQueueEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{id}/whatsapp-queues/{queueId}/entries/{entryId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Send to a guest, skip them, or undo either
         * @description Open the entry's `url` only after this succeeds. It returns 409 `already_sent` when someone else has sent the entry, and `not_in_queue` when the guest was removed or no longer needs the message.
         */
        put: operations["setQueueEntryStatus"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gate-codes/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read what a gate code is for, without using it */
        get: operations["previewGateCode"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gate-codes/{token}/claim": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Use a gate code to become an usher
         * @description Refuses with 409 `gate_code_used`, `gate_code_expired` or `staff_limit`. A repeated key returns the first result, whatever the name, so the key must be random and kept secret.
         */
        post: operations["claimGateCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report that the process is running */
        get: operations["getLiveness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/help-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the operator's terms, privacy and support links */
        get: operations["getHelpLinks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/images": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload a JPEG, PNG or WebP image of at most 50 megapixels */
        post: operations["uploadImage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/images/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download an image */
        get: operations["getImage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the invitations to the caller's verified contacts, current events first */
        get: operations["listInvitations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the invitation of a personal link */
        get: operations["getInvitation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{token}/answers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change a guest's answers without changing the reply */
        patch: operations["updateOwnAnswers"];
        trace?: never;
    };
    "/invitations/{token}/rsvp": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept or decline an invitation, or change the reply */
        post: operations["replyToInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{token}/ticket-transfer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Transfer the ticket of a personal link to someone else
         * @description Returns 409 `already_checked_in`, `ticket_not_valid` or `transfer_limit`. A repeated `Idempotency-Key` succeeds although the transfer has revoked the link.
         */
        post: operations["transferOwnTicket"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invite-links/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the event and the terms of an invite link */
        get: operations["getSharedInvitation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invite-links/{token}/replies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept or decline through an invite link
         * @description A contact that is already on the guest list returns 403 `verification_required`, and a client address with too many replies 429 `address_limit`. A `code` from `/auth/code`, or a session that owns the contact, lifts both. A party that does not fit returns 409 `link_full`.
         */
        post: operations["replyToInviteLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in user */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        /**
         * Delete the caller's account
         * @description It returns 409 with the reason while the caller hosts an open event or money is outstanding.
         */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Change the name or the push token */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/me/blocked-hosts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the hosts whose events are hidden from the caller */
        get: operations["listBlockedHosts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocked-hosts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Unblock a host */
        delete: operations["unblockHost"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/contacts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add or replace the phone number or email address, with a code from `/auth/code`
         * @description Needs a fresh code for a current contact; see `/me/verification`.
         */
        post: operations["addContact"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/handover-offers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the open offers to the caller's contacts */
        get: operations["listReceivedOffers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/handover-offers/{offerId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read an offer to one of the caller's contacts */
        get: operations["getReceivedOffer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/payments/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * List the caller's payments
         * @description The server does not know who gave an anonymous gift, so the client adds the ids that it has kept. They are secrets, which is why they are in a body, and they are not stored.
         */
        post: operations["listOwnPayments"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/verification": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify a code from `/auth/code` for one of the caller's own contacts
         * @description Lifts 403 `verification_required` from this session for 15 minutes, as signing in does.
         */
        post: operations["verifyFreshCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get a payment's status and receipt
         * @description The id is the payer's secret. Polling asks Paystack at most once every 5 seconds.
         */
        get: operations["getPayment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/{id}/notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the notes of a confirmed spray
         * @description Returns 409 `gift_not_counted` before the payment is confirmed and after a refund.
         */
        get: operations["getNoteStack"];
        /**
         * Throw notes across the big screen
         * @description `thrownCount` is the total so far, so a repeated or late request throws nothing. It is clamped to the gift's `noteCount`. No money moves.
         */
        put: operations["throwNotes"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/{id}/shop-order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the order that a payment is for */
        get: operations["getBuyerOrderByPayment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payouts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Withdraw from the available balance
         * @description Returns 409 with `insufficient_funds`, `refunds_awaiting_funds`, `refunds_owed`, `negative_wallet`, `wallet_frozen` or `bank_account_required`.
         */
        post: operations["requestPayout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/readyz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report that PostgreSQL is reachable */
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/registries/{publicSlug}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the funds and items that guests can give to */
        get: operations["getPublicRegistry"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/registry-purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reserve a registry item for 35 minutes and start its checkout */
        post: operations["createRegistryPurchase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shop-orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reserve a basket for 35 minutes and start its checkout
         * @description If a line lacks stock, none is reserved, and it returns 409 `sold_out` with the field `lines.N.quantity`.
         */
        post: operations["createShopOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shop-orders/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read an order by its token */
        get: operations["getBuyerOrder"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shop-orders/{token}/payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start the checkout of an order's balance
         * @description Whatever exceeds the balance when the money arrives is refunded. Without a balance it returns 409 `nothing_owed`.
         */
        post: operations["payOrderBalance"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/spray-pages/{publicSlug}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get what the holder of a spray link may see */
        get: operations["getSprayPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sprays": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start the checkout of a spray
         * @description Returns 409 `gifting_closed` while spraying is paused or the event is neither published nor live.
         */
        post: operations["startSpray"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ticket-orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reserve tickets for 35 minutes and start their checkout
         * @description Without enough stock it returns 409 `sold_out`. A free order is complete at once, and its `checkoutUrl` shows the passes.
         */
        post: operations["createTicketOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ticket-orders/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read an order and its passes by payment id */
        get: operations["getTicketOrder"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks/paystack": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Receive a signed event from Paystack */
        post: operations["receivePaystackWebhook"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @description With neither `guestIds` nor `numberedCount`, every invited and accepted guest gets a card. */
        AccessCardInput: {
            /** The selection */
            guestIds?: string[];
            groupName?: components["schemas"]["GroupFilter"];
            tableLabel?: components["schemas"]["TableFilter"];
            subEventId?: components["schemas"]["SubEventFilter"];
            /** The number of cards */
            numberedCount?: number;
            /**
             * The party size
             * @description The people that a numbered card admits.
             */
            partySize?: number;
        };
        AccessCardLink: {
            /** Format: uuid */
            id: string;
            url: string;
            cardCount: number;
        };
        Activity: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "spray" | "contribution" | "registry" | "ticket" | "shop" | "check_in" | "vendor_arrival";
            /** @description Empty for an anonymous gift. */
            name: string;
            /** @description A gift's message, a check-in's checker or a vendor's assignment. */
            detail: string;
            /** Format: int64 */
            amountKobo: number;
            /** Format: date-time */
            occurredAt: string;
        };
        /** @description `collectedKobo` and `revenue` are gross and include payments that were later refunded, as in the wallet. */
        Analytics: {
            guests: components["schemas"]["GuestCounts"];
            /**
             * Format: uuid
             * @description The sub-event of the guest figures and series.
             */
            subEventId?: string;
            checkpoints?: components["schemas"]["CheckpointCounts"];
            acceptances: components["schemas"]["TimeSeries"];
            checkIns: components["schemas"]["TimeSeries"];
            /** Format: int64 */
            collectedKobo: number;
            hasRefunds: boolean;
            revenue: components["schemas"]["SourceRevenue"][];
            giftStyle: components["schemas"]["GiftStyle"];
            recorded: components["schemas"]["RecordedTotals"];
            pledges: components["schemas"]["PledgeTotals"];
            shop?: components["schemas"]["ShopReport"];
            tiers: components["schemas"]["TierReport"][];
            funds: components["schemas"]["FundReport"][];
            vendors: components["schemas"]["Vendor"][];
        };
        /** @description Each count is of guests, and is 0 until the announcement goes out. One that was sent before outcomes were kept has no `channel`. */
        Announcement: {
            /** Format: uuid */
            id: string;
            message: string;
            audience: components["schemas"]["AnnouncementAudience"];
            groupName?: components["schemas"]["GroupFilter"];
            tableLabel?: components["schemas"]["TableFilter"];
            subEventId?: components["schemas"]["SubEventFilter"];
            channel?: components["schemas"]["AnnouncementChannel"];
            reminderKind?: components["schemas"]["ReminderKind"];
            status: components["schemas"]["AnnouncementStatus"];
            /**
             * Format: date-time
             * @description When it goes or went out.
             */
            sendAt: string;
            /** @description Guests for whom a message was queued, whatever its outcome. */
            reachedCount: number;
            queuedCount: number;
            sentCount: number;
            failedCount: number;
            unreachableCount: number;
            staleCount: number;
            /** Format: date-time */
            createdAt: string;
        };
        /**
         * The audience
         * @description A value of `GuestFilter`. No audience includes guests who were never invited, requests that were not approved, or refunded tickets.
         * @enum {string}
         */
        AnnouncementAudience: "all" | "accepted" | "invited" | "checked_in" | "no_show";
        AnnouncementChanges: {
            message?: components["schemas"]["AnnouncementText"];
            audience?: components["schemas"]["AnnouncementAudience"];
            segment?: components["schemas"]["AnnouncementSegment"];
            channel?: components["schemas"]["AnnouncementChannel"];
            /**
             * The send time
             * Format: date-time
             */
            sendAt?: string;
            sendNow?: boolean;
        };
        /**
         * The channel
         * @description With `sms`, a guest who cannot receive an SMS gets an email. `whatsapp` starts a WhatsApp queue with the announcement's id.
         * @enum {string}
         */
        AnnouncementChannel: "sms" | "whatsapp" | "email";
        AnnouncementInput: {
            message: components["schemas"]["AnnouncementText"];
            audience: components["schemas"]["AnnouncementAudience"];
            groupName?: components["schemas"]["GroupFilter"];
            tableLabel?: components["schemas"]["TableFilter"];
            subEventId?: components["schemas"]["SubEventFilter"];
            channel: components["schemas"]["AnnouncementChannel"];
            /**
             * The send time
             * Format: date-time
             * @description A future time, at which the audience is resolved. Not for `whatsapp`.
             */
            sendAt?: string;
        };
        AnnouncementPage: {
            items: components["schemas"]["Announcement"][];
            nextCursor: string | null;
        };
        AnnouncementPreview: {
            /** @description The guests of each audience in the group and table. */
            countByAudience: {
                [key: string]: number;
            };
            reachedCount: number;
            unreachableCount: number;
            /** @description Guests who are left out because they were never invited. */
            uninvitedCount: number;
            withoutPhoneCount: number;
            emailCount: number;
            /** @description Guests who share a phone and get the same text count once. */
            smsCount: number;
            dailySmsLimit: number;
            /** @description What is left of today's limits. */
            remainingSmsCount: number;
        };
        /** @description Replaces the group, the table and the sub-event. */
        AnnouncementSegment: {
            groupName?: components["schemas"]["GroupFilter"];
            tableLabel?: components["schemas"]["TableFilter"];
            subEventId?: components["schemas"]["SubEventFilter"];
        };
        /**
         * @description `stopped` was scheduled for an event that was then cancelled or taken down.
         * @enum {string}
         */
        AnnouncementStatus: "scheduled" | "sent" | "stopped";
        /**
         * The message
         * @description `{name}` becomes the guest's name and `{link}` their personal link.
         */
        AnnouncementText: string;
        AnswerChanges: {
            answers: components["schemas"]["Answers"];
        };
        AnswerTotals: {
            confirmedCount: number;
            /** @description The asked questions, and the removed ones that have answers. */
            questions: components["schemas"]["QuestionTotals"][];
        };
        /**
         * The answers
         * @description Each answer's text by its question's id. In a request, an empty text clears an answer and a missing id keeps it. Required questions are enforced only in a guest's request that has this field.
         */
        Answers: {
            [key: string]: string;
        };
        AppliedDiscount: {
            code: string;
            /** @description Send it as `discountCode`, because the limit on wrong codes never refuses a token. */
            token: string;
            percentOff?: number;
            /** Format: int64 */
            amountOffKobo?: number;
            /** @description Only when it is below the size of a full order. */
            remainingUseCount?: number;
        };
        /** @description The questions that a guest is asked. Absent when there are none. */
        AskedQuestions: components["schemas"]["Question"][];
        /** @description The caller's entry on an event's guest list. */
        Attendance: {
            token: string;
            state: components["schemas"]["InvitationState"];
        };
        AttendanceRequestInput: {
            answers?: components["schemas"]["Answers"];
        };
        AudienceGuest: {
            /** Format: uuid */
            id: string;
            name: string;
            phone?: string;
            email?: string;
            /** @description Why they are unreachable. */
            cause?: string;
        };
        AudienceGuestPage: {
            items: components["schemas"]["AudienceGuest"][];
            nextCursor: string | null;
        };
        /** @enum {string} */
        AudienceReach: "reached" | "unreachable" | "uninvited";
        BalancePaymentInput: {
            partAmountKobo?: components["schemas"]["PartAmountKobo"];
            /**
             * Format: int64
             * @description The balance that the payer was shown. At another the response is 409 `balance_changed`.
             */
            expectedAmountKobo?: number;
        };
        Bank: {
            /**
             * Format: int64
             * @description Paystack's id. Several banks can share a code.
             */
            id: number;
            code: string;
            name: string;
        };
        BankAccount: {
            bankCode: string;
            bankName: string;
            accountNumber: string;
            accountName: string;
        };
        BankAccountInput: {
            /** The bank code */
            bankCode: string;
            /** The account number */
            accountNumber: string;
        };
        BankPage: {
            items: components["schemas"]["Bank"][];
            nextCursor: string | null;
        };
        /** The basket */
        Basket: components["schemas"]["BasketLine"][];
        BasketLine: {
            /**
             * The item
             * Format: uuid
             */
            variantId: string;
            /**
             * The quantity
             * @description A buyer can order at most 20.
             */
            quantity: number;
        };
        BlockedHost: {
            /** Format: uuid */
            id: string;
            displayName: string;
        };
        BlockedHostPage: {
            items: components["schemas"]["BlockedHost"][];
            nextCursor: string | null;
        };
        /** @description The fund that the big screen shows in place of the total. Its amounts are those that guests get in Fund. */
        BoardFund: {
            title: string;
            /** Format: int64 */
            raisedKobo?: number;
            /** Format: int64 */
            directKobo?: number;
            /** Format: int64 */
            pledgedKobo?: number;
            /** Format: int64 */
            receivedKobo?: number;
            /** Format: int64 */
            goalKobo?: number;
            /** @description It exceeds 100 once the goal is passed. */
            percentage: number;
        };
        BoardGift: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "spray" | "contribution" | "registry";
            method: components["schemas"]["GiftMethod"];
            displayName: string;
            /** Format: int64 */
            amountKobo?: number;
            message: string;
            /** Format: date-time */
            receivedAt: string;
            anonymous?: boolean;
            /** @description The host has hidden the name and message. */
            hidden?: boolean;
        };
        /** @description Notes that a guest has thrown. They are decorative and change no total. */
        BoardNotes: {
            count: number;
            /** Format: int64 */
            noteKobo?: number;
        };
        /** @description The active round. */
        BoardRound: {
            /** Format: uuid */
            id: string;
            title: string;
            giftCount: number;
            /** Format: int64 */
            totalKobo?: number;
        };
        BoardSettings: {
            title: string;
            themeColor: components["schemas"]["ThemeColor"];
            coverPattern: components["schemas"]["CoverPattern"];
            giftStyle: components["schemas"]["GiftStyle"];
            publicSlug: string;
            /** @description The QR code's target: the page of the board's fund, or else the spray page. */
            giftUrl: string;
            /** @description Whether the page at `giftUrl` accepts gifts. */
            isGiftingOpen: boolean;
            restriction?: components["schemas"]["Restriction"];
            transferAccount?: components["schemas"]["TransferDetails"];
            isSprayingOpen: boolean;
            hideAmounts: boolean;
            hideLeaderboard: boolean;
        };
        /** @description The whole board. Every amount is omitted while the host hides amounts. */
        BoardSnapshot: {
            /** Format: int64 */
            totalKobo?: number;
            giftCount: number;
            /** @description How many of the gifts are sprays. */
            sprayCount: number;
            /** @description The latest 100, newest first. */
            gifts: components["schemas"]["BoardGift"][];
            /** @description The top 10. Omitted while the host hides it. */
            leaderboard?: components["schemas"]["LeaderboardEntry"][];
            fund?: components["schemas"]["BoardFund"];
            round?: components["schemas"]["BoardRound"];
            settings: components["schemas"]["BoardSettings"];
        };
        /** @description New gifts, with absolute totals. */
        BoardUpdate: {
            /** Format: int64 */
            totalKobo?: number;
            giftCount: number;
            /** @description How many of the gifts are sprays. */
            sprayCount: number;
            /** @description Newest first. */
            gifts: components["schemas"]["BoardGift"][];
            /** @description Omitted when it is unchanged. */
            leaderboard?: components["schemas"]["LeaderboardEntry"][];
            fund?: components["schemas"]["BoardFund"];
            round?: components["schemas"]["BoardRound"];
        };
        BulkGuestResult: {
            changedCount: number;
        };
        /** @description Has no venue, because a buyer need not be a guest. */
        BuyerOrder: {
            order: components["schemas"]["ShopOrder"];
            /** @description Without voided money and the names of staff. */
            payments: components["schemas"]["OrderPayment"][];
            refunds: components["schemas"]["PaymentRefund"][];
            collectionPoints: components["schemas"]["CollectionPoint"][];
            allowsPartPayment: boolean;
            restriction?: components["schemas"]["Restriction"];
            eventTitle: string;
            themeColor: components["schemas"]["ThemeColor"];
            coverPattern: components["schemas"]["CoverPattern"];
        };
        CancellationPreview: {
            /** @description Guests who might come and have a phone number or an email address. */
            reachableGuestCount: number;
            unreachableGuestCount: number;
            ticketCount: number;
            /**
             * Format: int64
             * @description What the buyers get back.
             */
            ticketRefundKobo: number;
            /** @description The shop's uncollected orders. */
            shopOrderCount: number;
            /**
             * Format: int64
             * @description What their buyers get back through Paystack.
             */
            shopRefundKobo: number;
            /**
             * Format: int64
             * @description Their recorded money, which the host returns in person.
             */
            handBackKobo: number;
            /**
             * Format: int64
             * @description What the refunds take from the wallet.
             */
            walletDebitKobo: number;
            /**
             * Format: int64
             * @description What earlier refunds that await funds will also take.
             */
            unfundedDebitKobo: number;
            /**
             * Format: int64
             * @description The part of both debits that the wallet lacks.
             */
            shortfallKobo: number;
            /**
             * Format: int64
             * @description The gross of the gifts, which stay with the host.
             */
            giftKobo: number;
        };
        Checkout: {
            /** Format: uuid */
            paymentId: string;
            checkoutUrl: string;
        };
        Checkpoint: {
            /**
             * Format: uuid
             * @description An entry has its sub-event's id.
             */
            id: string;
            name: string;
            kind: components["schemas"]["CheckpointKind"];
            /** Format: uuid */
            subEventId: string;
            /** @description Everyone who is invited to the sub-event. */
            isForEveryone: boolean;
            groupNames: string[];
            tierIds: string[];
        };
        /** @description A `per_party` checkpoint counts passes, and the others people. */
        CheckpointCount: {
            /** Format: uuid */
            id: string;
            name: string;
            kind: components["schemas"]["CheckpointKind"];
            admittedCount: number;
            /** @description The confirmed guests whom it is for, and at least `admittedCount`. */
            expectedCount: number;
        };
        /** @description The checkpoints of one sub-event besides its entry. Absent when it has none. */
        CheckpointCounts: components["schemas"]["CheckpointCount"][];
        /** @description Creating a checkpoint requires `name`. By default it is `per_person`, for everyone, at the original sub-event. `kind` cannot be `entry`. */
        CheckpointInput: {
            /** The name */
            name?: string;
            kind?: components["schemas"]["CheckpointKind"];
            /**
             * The session
             * Format: uuid
             */
            subEventId?: string;
            /** @description Defaults to false with a group or a tier. */
            isForEveryone?: boolean;
            /** Groups */
            groupNames?: string[];
            /** Ticket tiers */
            tierIds?: string[];
        };
        /**
         * The rule
         * @description An `entry` admits each person once, as `per_person` does, and checks the guest in.
         * @enum {string}
         */
        CheckpointKind: "entry" | "per_person" | "per_party" | "re_entry";
        CheckpointPage: {
            items: components["schemas"]["Checkpoint"][];
            orderCheckpoint?: components["schemas"]["OrderCheckpoint"];
            /** @description Always null. */
            nextCursor: string | null;
        };
        ChoiceTotal: {
            answer: string;
            guestCount: number;
            /** @description Those guests with their companions. */
            peopleCount: number;
        };
        ClosingAccountLink: {
            url: string;
        };
        CodeVerification: {
            /** Phone number */
            phone?: string;
            /** Email */
            email?: string;
            /** The code */
            code: string;
        };
        /** The collection address */
        CollectionAddress: string;
        CollectionConflict: {
            /**
             * Format: uuid
             * @description The order's id.
             */
            id: string;
            number: number;
            buyerName: string;
            kind: components["schemas"]["CollectionConflictKind"];
            scans: components["schemas"]["GuestScan"][];
        };
        CollectionConflictDismissal: {
            /** The scans */
            scanIds: string[];
        };
        /** @enum {string} */
        CollectionConflictKind: "collected_after_refund" | "collected_twice" | "collected_owing";
        CollectionConflictPage: {
            items: components["schemas"]["CollectionConflict"][];
            nextCursor: string | null;
        };
        CollectionPoint: {
            address: string;
            times: string;
            productNames: string[];
        };
        /** The collection times */
        CollectionTimes: string;
        /** @description `attendanceCount` and `expectedAttendanceCount` count people. The other guest counts count passes. */
        CommandCenter: {
            status: components["schemas"]["EventStatus"];
            health: components["schemas"]["Health"];
            healthIssues: components["schemas"]["HealthIssue"][];
            /**
             * Format: uuid
             * @description The sub-event of the guest counts and the check-in activity.
             */
            subEventId?: string;
            /** @description Nobody is a no-show until then. */
            hasSubEventStarted?: boolean;
            checkpoints?: components["schemas"]["CheckpointCounts"];
            confirmedCount: number;
            checkedInCount: number;
            attendanceCount: number;
            expectedAttendanceCount: number;
            noShowCount: number;
            vendorCount: number;
            vendorArrivedCount: number;
            expectedVendors: components["schemas"]["Vendor"][];
            /** Format: int64 */
            collectedKobo: number;
            /** Format: int64 */
            sprayedKobo: number;
            sprayCount: number;
            giftStyle: components["schemas"]["GiftStyle"];
            activity: components["schemas"]["Activity"][];
        };
        /**
         * The company name
         * @description Printed on the payer's receipt.
         */
        CompanyName: string;
        ComplimentaryTickets: {
            /**
             * Format: uuid
             * @description The id of the order.
             */
            id: string;
            tickets: components["schemas"]["Ticket"][];
            /** @description No SMS or email brings the passes, so the host shares each `inviteUrl`. */
            isHolderUnreachable: boolean;
        };
        ComplimentaryTicketsInput: {
            /**
             * The ticket
             * Format: uuid
             */
            tierId: string;
            /** The name */
            name: string;
            /** Phone number */
            phone?: string;
            /** Email */
            email?: string;
            /** The number of tickets */
            quantity: number;
        };
        /** @description Exactly one of `phone` and `email`. */
        Contact: {
            /** Phone number */
            phone?: string;
            /** Email */
            email?: string;
        };
        ContributionInput: {
            publicSlug: string;
            /** Format: uuid */
            fundId: string;
            /**
             * The amount
             * Format: int64
             */
            amountKobo: number;
            displayName?: components["schemas"]["GiverName"];
            anonymous?: boolean;
            message?: components["schemas"]["GiverMessage"];
            /** Email */
            payerEmail?: string;
            inviteToken?: components["schemas"]["GiverInviteToken"];
        };
        /**
         * @description The default is `lace` for religious events and fundraisers, `pinstripe` for conferences and corporate events, and otherwise `adire-rings`.
         * @enum {string}
         */
        CoverPattern: "adire-rings" | "aso-oke-stripe" | "adire-grid" | "gele-fan" | "akwete-weave" | "arewa-knot" | "lace" | "pinstripe";
        Dashboard: {
            health: components["schemas"]["Health"];
            guests: components["schemas"]["GuestCounts"];
            currentSubEvent?: components["schemas"]["SubEventAttendance"];
            checkpoints?: components["schemas"]["CheckpointCounts"];
            ticketsSold: number;
            ticketCapacity: number;
            /** Format: int64 */
            sprayedKobo: number;
            sprayCount: number;
            giftStyle: components["schemas"]["GiftStyle"];
            /**
             * Format: int64
             * @description Contributions and registry gifts.
             */
            giftedKobo: number;
            fundCount: number;
            registryItemCount: number;
            vendorCount: number;
            vendorArrivedCount: number;
            staffCount: number;
            checkerCount: number;
            /** Format: int64 */
            availableKobo: number;
            hasBankAccount: boolean;
            /** @description Guests who were sent an invitation and have not replied. */
            awaitedReplyCount: number;
            /**
             * Format: date-time
             * @description Absent when no request awaits approval.
             */
            oldestRequestAt?: string;
            seating: components["schemas"]["SeatingSummary"];
            scheduledMessageCount: number;
            /**
             * Format: date-time
             * @description Absent when no message is scheduled.
             */
            nextMessageAt?: string;
            sentMessageCount: number;
            /** @description The gifts that `giftedKobo` sums. */
            giftCount: number;
            /** @description The recorded gifts that are not voided. No other figure includes them. */
            recordedGiftCount: number;
            /** Format: int64 */
            recordedKobo: number;
            vendorOwedCount: number;
            /** Format: int64 */
            vendorOwedKobo: number;
            /** Format: int64 */
            pendingKobo: number;
            /**
             * Format: int64
             * @description Refunds that have failed or await funds.
             */
            owedRefundKobo: number;
            /** @description The questions that guests are asked. */
            questionCount: number;
            shop?: components["schemas"]["ShopSummary"];
            wrapUp?: components["schemas"]["WrapUp"];
        };
        /** @description The state of the device once this batch is acknowledged. Absent means closed, with an empty queue. */
        DeviceReport: {
            isScannerOpen: boolean;
            /**
             * Format: uuid
             * @description The checkpoint that the scanner has selected.
             */
            checkpointId?: string;
            /** The queue size */
            queuedCount: number;
            /** Format: date-time */
            oldestQueuedAt?: string;
        };
        /**
         * The amount
         * Format: int64
         * @description Taken off each ticket.
         */
        DiscountAmountOffKobo: number;
        DiscountCode: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            eventId: string;
            code: string;
            percentOff?: number;
            /** Format: int64 */
            amountOffKobo?: number;
            maxUses?: number;
            tierIds: components["schemas"]["DiscountTierIds"];
            /** Format: date-time */
            expiresAt?: string;
            status: components["schemas"]["DiscountCodeStatus"];
            /** @description The tickets sold with the code, refunded ones included. */
            useCount: number;
            /** @description The uses in open checkouts. */
            reservedCount: number;
            /**
             * Format: int64
             * @description What buyers paid with the code, less refunds and disputes.
             */
            revenueKobo: number;
            token: string;
            /** @description Opens the event's tickets with the code applied. */
            url: string;
        };
        /** @description `percentOff` and `amountOffKobo` replace each other. New terms apply to later orders only. */
        DiscountCodeChanges: {
            code?: components["schemas"]["DiscountCodeText"];
            percentOff?: components["schemas"]["DiscountPercentOff"];
            amountOffKobo?: components["schemas"]["DiscountAmountOffKobo"];
            maxUses?: components["schemas"]["DiscountMaxUses"];
            tierIds?: components["schemas"]["DiscountTierIds"];
            /**
             * The expiry
             * Format: date-time
             */
            expiresAt?: string;
            /** @description The code then only unlocks its hidden tiers. */
            clearDiscount?: boolean;
            clearMaxUses?: boolean;
            clearExpiry?: boolean;
            isArchived?: boolean;
        };
        /** @description Has `percentOff` or `amountOffKobo`. A code that names a hidden tier may have neither. */
        DiscountCodeInput: {
            code: components["schemas"]["DiscountCodeText"];
            percentOff?: components["schemas"]["DiscountPercentOff"];
            amountOffKobo?: components["schemas"]["DiscountAmountOffKobo"];
            maxUses?: components["schemas"]["DiscountMaxUses"];
            tierIds?: components["schemas"]["DiscountTierIds"];
            /**
             * The expiry
             * Format: date-time
             */
            expiresAt?: string;
        };
        DiscountCodePage: {
            items: components["schemas"]["DiscountCode"][];
            nextCursor: string | null;
        };
        /** @enum {string} */
        DiscountCodeStatus: "active" | "used_up" | "expired" | "archived";
        /**
         * The code
         * @description 3 to 32 letters, digits, hyphens or underscores. Case, marks and spaces do not matter.
         */
        DiscountCodeText: string;
        DiscountLink: {
            /** Format: uuid */
            eventId: string;
            /** @description The event is private, and the caller has no role in it. */
            needsInvitation: boolean;
            /** @description Absent when the code no longer works. */
            code?: string;
        };
        /**
         * The number of tickets
         * @description Each ticket is one use. Absent for no limit.
         */
        DiscountMaxUses: number;
        /** The percentage */
        DiscountPercentOff: number;
        /**
         * Ticket tiers
         * @description Empty for every tier that is not hidden. A hidden tier is sold only with a code that names it.
         */
        DiscountTierIds: string[];
        DiscoveredEvent: components["schemas"]["Event"] & {
            attendance?: components["schemas"]["Attendance"];
            questions?: components["schemas"]["AskedQuestions"];
        };
        DiscoveredEventPage: {
            items: components["schemas"]["DiscoveredEvent"][];
            nextCursor: string | null;
        };
        /**
         * The code
         * @description The text of a code, or the token of its link.
         */
        EnteredDiscountCode: string;
        Error: {
            code: string;
            message: string;
            fields?: {
                [key: string]: string;
            };
        };
        Event: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            hostId: string;
            title: string;
            type: components["schemas"]["EventType"];
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            /** @description Empty while the venue is not announced. */
            venue: string;
            description: string;
            invitationMessage: string;
            schedule: components["schemas"]["ScheduleItem"][];
            /** @description Absent unless the event has several. A guest or a visitor gets only theirs, which `startAt`, `endAt`, `venue` and `schedule` then describe. */
            subEvents?: components["schemas"]["SubEventSummary"][];
            /** @description Absent while the invitation shows the host's own name. */
            hostedBy?: string;
            /** @description The last day in Lagos on which a guest can accept, such as `2027-01-30`. */
            replyBy?: string;
            /** @description Present with `replyBy`, unless the event's status permits no replies. */
            isPastReplyBy?: boolean;
            /** @description Only in the invitation of an accepted guest, and in a single event for a caller who can edit it. */
            livestreamUrl?: string;
            /** Format: uuid */
            coverImageId?: string;
            coverUrl?: string;
            /** @description In pixels. */
            coverWidth?: number;
            /** @description In pixels. */
            coverHeight?: number;
            coverPattern: components["schemas"]["CoverPattern"];
            themeColor: components["schemas"]["ThemeColor"];
            visibility: components["schemas"]["Visibility"];
            requireApproval: boolean;
            requireTicket: boolean;
            status: components["schemas"]["EventStatus"];
            currency: string;
            /** Format: date-time */
            createdAt: string;
            role: components["schemas"]["Role"];
            permissions: components["schemas"]["Permission"][];
            /** @description What the caller does as staff. Only `GET /events/{id}` returns it. */
            responsibility?: string;
            allowedActions: components["schemas"]["EventAction"][];
            restriction: components["schemas"]["Restriction"];
        };
        /**
         * @description Something that an event's status and the time permit or refuse, whatever the caller's role.
         * @enum {string}
         */
        EventAction: "publish" | "start" | "end" | "cancel" | "delete" | "edit" | "show_to_guests" | "invite" | "announce" | "reply" | "request" | "sell_tickets" | "issue_tickets" | "sell_products" | "settle_orders" | "spray" | "give" | "credit_gifts" | "record_gifts" | "scan" | "record_scans" | "count_no_shows" | "close_wallet";
        EventChange: {
            topics: components["schemas"]["Topic"][];
        };
        /** @description Creating an event requires `title`, `type`, `startAt` and `endAt`. */
        EventInput: {
            /** The title */
            title?: string;
            type?: components["schemas"]["EventType"];
            /**
             * The start time
             * Format: date-time
             */
            startAt?: string;
            /**
             * The end time
             * Format: date-time
             */
            endAt?: string;
            /** The venue */
            venue?: string;
            /** The description */
            description?: string;
            /** The invitation message */
            invitationMessage?: string;
            /** Schedule items */
            schedule?: components["schemas"]["ScheduleItem"][];
            /**
             * Hosted by
             * @description An empty string shows the host's own name.
             */
            hostedBy?: string;
            /**
             * The reply-by date
             * @description A day in Lagos, such as `2027-01-30`. An empty string removes it.
             */
            replyBy?: string;
            /**
             * The livestream link
             * @description An http or https link. An empty string removes it.
             */
            livestreamUrl?: string;
            /** @description An id from `/images`. An empty string removes the photo. */
            coverImageId?: string;
            coverPattern?: components["schemas"]["CoverPattern"];
            themeColor?: components["schemas"]["ThemeColor"];
            visibility?: components["schemas"]["Visibility"];
            requireApproval?: boolean;
            /** @description Whether attending from Discover needs a ticket when the event has tiers. */
            requireTicket?: boolean;
        };
        /** @description What a guest can open from the event's page now. */
        EventLinks: {
            hasTickets: boolean;
            hasShop?: boolean;
            hasSpray: boolean;
            giftStyle: components["schemas"]["GiftStyle"];
            /** @description Funds or registry items. */
            hasGifts: boolean;
            leadFund?: components["schemas"]["Fund"];
            hasBoard: boolean;
            publicSlug: string;
        };
        EventPage: {
            items: components["schemas"]["Event"][];
            nextCursor: string | null;
        };
        EventReportInput: {
            reason: components["schemas"]["ReportReason"];
            /** The details */
            details?: string;
            blockHost?: boolean;
            /** @description For a private event that the caller knows only by its link. */
            inviteToken?: string;
        };
        /** @enum {string} */
        EventStatus: "draft" | "published" | "live" | "ended" | "cancelled";
        /** @enum {string} */
        EventType: "wedding" | "traditional" | "birthday" | "religious" | "conference" | "corporate" | "community" | "fundraiser" | "other";
        /**
         * The total
         * Format: int64
         * @description The total in kobo that the payer was shown. At another total the response is 409 `price_changed`.
         */
        ExpectedAmount: number;
        /** @description Guests get `directKobo`, `pledgedKobo` and `receivedKobo` only with `showsDirectAndPledged`, and no amount at all while the host hides amounts. */
        Fund: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            eventId: string;
            title: string;
            description: string;
            /** Format: int64 */
            goalKobo?: number;
            /**
             * Format: int64
             * @description Paid through Ariya.
             */
            raisedKobo?: number;
            /**
             * Format: int64
             * @description Recorded cash, transfers and cheques.
             */
            directKobo?: number;
            /**
             * Format: int64
             * @description The balances of its pledges.
             */
            pledgedKobo?: number;
            /**
             * Format: int64
             * @description The sum of `raisedKobo` and `directKobo`.
             */
            receivedKobo?: number;
            /** @description It counts direct gifts where they are shown and exceeds 100 once the goal is passed. */
            percentage: number;
            /** @description Guests and the big screen see direct gifts and pledges. The default is false. */
            showsDirectAndPledged?: boolean;
            /** @description The big screen shows this fund. An event features at most one. */
            isFeatured: boolean;
            isArchived: boolean;
        };
        FundChanges: {
            title?: components["schemas"]["FundTitle"];
            description?: components["schemas"]["FundDescription"];
            goalKobo?: components["schemas"]["FundGoalKobo"];
            isFeatured?: boolean;
            showsDirectAndPledged?: boolean;
            isArchived?: boolean;
        };
        /** The description */
        FundDescription: string;
        /**
         * The goal
         * Format: int64
         */
        FundGoalKobo: number;
        FundInput: {
            title: components["schemas"]["FundTitle"];
            description?: components["schemas"]["FundDescription"];
            goalKobo: components["schemas"]["FundGoalKobo"];
            isFeatured?: boolean;
            showsDirectAndPledged?: boolean;
        };
        FundOption: {
            /** Format: uuid */
            id: string;
            title: string;
            isFeatured: boolean;
            isArchived: boolean;
        };
        FundReport: {
            /** Format: uuid */
            id: string;
            title: string;
            /** Format: int64 */
            raisedKobo: number;
            /** Format: int64 */
            directKobo?: number;
            /** Format: int64 */
            pledgedKobo?: number;
            /** Format: int64 */
            goalKobo: number;
        };
        /** The title */
        FundTitle: string;
        GateCode: {
            /** Format: uuid */
            id: string;
            url: string;
            status: components["schemas"]["GateCodeStatus"];
            expiresInSeconds: number;
        };
        GateCodeClaim: {
            /** Your name */
            name: string;
        };
        GateCodeInput: {
            /** The gate’s name */
            gateName: string;
            /**
             * The checkpoint
             * Format: uuid
             * @description The usher's scanner starts on it.
             */
            checkpointId?: string;
        };
        GateCodePreview: {
            status: components["schemas"]["GateCodeStatus"];
            /** Format: uuid */
            eventId: string;
            eventTitle: string;
            themeColor: components["schemas"]["ThemeColor"];
            coverPattern: components["schemas"]["CoverPattern"];
            gateName: string;
            checkpointName?: string;
            /** @description Whether the caller's own account may scan at the event. */
            canAlreadyScan: boolean;
        };
        /** @enum {string} */
        GateCodeStatus: "open" | "used" | "expired";
        Gift: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            eventId: string;
            kind: components["schemas"]["GiftKind"];
            method: components["schemas"]["GiftMethod"];
            status: components["schemas"]["GiftStatus"];
            /**
             * Format: int64
             * @description Zero for an item, and the remainder of a partly refunded gift.
             */
            amountKobo: number;
            /** Format: int64 */
            feeKobo: number;
            /**
             * Format: int64
             * @description What the gift has left in the wallet.
             */
            netKobo: number;
            /**
             * Format: int64
             * @description The part of the payment that is refunded or disputed.
             */
            refundedKobo: number;
            /** @description The units of an item or a registry gift. Otherwise 1. */
            quantity: number;
            /** @description An anonymous gift has no `displayName`, `guestId`, `pledgeId` or `thankedAt`. */
            anonymous: boolean;
            displayName?: string;
            message?: string;
            /** @description The board shows neither the name nor the message. */
            hidden: boolean;
            /** @description Every paid gift under this name is hidden. */
            isNameHidden: boolean;
            /** @description The payer of a pledge hid the gift, so it cannot be restored. */
            isHiddenByGiver: boolean;
            /** @description The reference on the payer's receipt, or the id of a recorded gift. */
            reference: string;
            /**
             * Format: date-time
             * @description When the gift was confirmed or recorded.
             */
            createdAt: string;
            /** Format: uuid */
            fundId?: string;
            /** Format: uuid */
            registryItemId?: string;
            /** @description The fund's title or the registry item's name. */
            purposeTitle?: string;
            /** Format: uuid */
            roundId?: string;
            roundTitle?: string;
            /** Format: uuid */
            guestId?: string;
            /** Format: uuid */
            pledgeId?: string;
            /** Format: date-time */
            thankedAt?: string;
            /** @description What a recorded item is. */
            description?: string;
            note?: string;
            /** @description Absent once that account is deleted. */
            recordedByName?: string;
            /** Format: date-time */
            voidedAt?: string;
            /** @description Absent once that account is deleted. */
            voidedByName?: string;
            voidReason?: string;
        };
        GiftChanges: {
            hidden: boolean;
        };
        /**
         * The purpose
         * @description Only a recorded gift is `general`.
         * @enum {string}
         */
        GiftKind: "spray" | "contribution" | "registry" | "general";
        /**
         * The method
         * @description A paid gift is `checkout`, which includes a transfer inside a checkout, or `bank_transfer`, to the event's own account. The others are recorded gifts.
         * @enum {string}
         */
        GiftMethod: "checkout" | "bank_transfer" | "cash" | "transfer" | "cheque" | "item";
        GiftOptions: {
            giftStyle: components["schemas"]["GiftStyle"];
            funds: components["schemas"]["FundOption"][];
            /** @description The rounds that have gifts, including removed ones. */
            rounds: components["schemas"]["RoundOption"][];
        };
        GiftPage: {
            items: components["schemas"]["Gift"][];
            nextCursor: string | null;
        };
        /**
         * The source
         * @enum {string}
         */
        GiftSource: "paid" | "recorded";
        /**
         * @description A paid gift is `succeeded` or `refunded`, and a recorded one `recorded` or `voided`. A disputed gift is `refunded`.
         * @enum {string}
         */
        GiftStatus: "succeeded" | "refunded" | "recorded" | "voided";
        /**
         * The style
         * @description The wording and look of an event's gifts. The calm style says "gave" and has no notes.
         * @enum {string}
         */
        GiftStyle: "festive" | "calm";
        GiftTotals: {
            paidCount: number;
            /**
             * Format: int64
             * @description Before fees. It is the board's total.
             */
            paidKobo: number;
            recordedCount: number;
            /** Format: int64 */
            cashKobo: number;
            /** Format: int64 */
            transferKobo: number;
            /** Format: int64 */
            chequeKobo: number;
            /** @description The sum of the recorded items' quantities. */
            itemCount: number;
            pledgeCount: number;
            /**
             * Format: int64
             * @description What is still pledged. No other total includes it.
             */
            pledgedKobo: number;
        };
        /**
         * The invitation link
         * @description Ties a named gift to the guest of this personal link. An unknown token is ignored.
         */
        GiverInviteToken: string;
        /**
         * Your message
         * @description At most 140 code points after NFC.
         */
        GiverMessage: string;
        /**
         * Your name
         * @description At most 40 code points after NFC. A blank name or "Anonymous" makes the gift anonymous.
         */
        GiverName: string;
        GiverSuggestion: {
            /**
             * Format: uuid
             * @description The guest's id.
             */
            id: string;
            name: string;
            groupName: string;
            tableLabel: string;
        };
        GiverSuggestionPage: {
            items: components["schemas"]["GiverSuggestion"][];
            nextCursor: string | null;
        };
        /**
         * The group
         * @description Keeps one group. Empty keeps the guests without a group.
         */
        GroupFilter: string;
        GroupRename: {
            /** The group */
            groupName: string;
            /** The name */
            newName: string;
        };
        Guest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            eventId: string;
            name: string;
            phone?: string;
            email?: string;
            rsvp: components["schemas"]["Rsvp"];
            /** Format: date-time */
            repliedAt?: string;
            partySize: number;
            maxPartySize: number;
            groupName: string;
            tableLabel: string;
            /** @description The seats that the guest needs. Sent only to the host and co-hosts. */
            seatCount?: number;
            /** @description Sent only to the host and co-hosts. Absent when empty. */
            note?: string;
            inviteUrl: string;
            inviteStatus: components["schemas"]["InviteStatus"];
            inviteChannel?: components["schemas"]["InviteChannel"];
            /** @description Why the invitation failed or, with `not_sent`, why the guest was unreachable. */
            inviteError?: string;
            /** Format: date-time */
            inviteSentAt?: string;
            /** @description Present while the guest is accepted. */
            passCode?: string;
            /** @description Present on a numbered card. */
            cardNumber?: number;
            /** @description The guest asked to attend a ticketed event and accepts by buying a ticket. */
            needsTicket: boolean;
            /** Format: uuid */
            ticketId?: string;
            ticketTierName?: string;
            isRefunded: boolean;
            /** Format: date-time */
            checkedInAt?: string;
            /** Format: uuid */
            checkedInBy?: string;
            admittedCount: number;
            answers?: components["schemas"]["Answers"];
            subEventReplies?: components["schemas"]["SubEventReplies"];
        };
        GuestAnswer: {
            /**
             * Format: uuid
             * @description The guest's id.
             */
            id: string;
            name: string;
            answer: string;
        };
        GuestAnswerPage: {
            items: components["schemas"]["GuestAnswer"][];
            nextCursor: string | null;
        };
        /** @description An empty string clears a contact, group, table or note. */
        GuestChanges: {
            /** The name */
            name?: string;
            /** Phone number */
            phone?: string;
            /** Email */
            email?: string;
            /** The party size */
            maxPartySize?: number;
            /** The party size */
            partySize?: number;
            /** The group */
            groupName?: string;
            /** The table */
            tableLabel?: string;
            /** The note */
            note?: string;
            subEventInvitations?: components["schemas"]["SubEventInvitations"];
            rsvp?: components["schemas"]["Rsvp"];
            answers?: components["schemas"]["Answers"];
            subEventReplies?: components["schemas"]["SubEventReplies"];
        };
        /** @description `expectedPeople` and `admittedPeople` count people. The others count guests, one pass each. */
        GuestCounts: {
            all: number;
            invited: number;
            accepted: number;
            declined: number;
            pendingRequest: number;
            checkedIn: number;
            noShow: number;
            notSent: number;
            inviteFailed: number;
            expectedPeople: number;
            admittedPeople: number;
        };
        /** @enum {string} */
        GuestDetailName: "name" | "phone" | "email" | "maxPartySize" | "groupName" | "tableLabel" | "note";
        /**
         * The filter
         * @description `no_show` is accepted and not checked in, once the event is live. `not_sent` has neither a reply nor an invitation.
         * @enum {string}
         */
        GuestFilter: "all" | "invited" | "accepted" | "declined" | "pending_request" | "checked_in" | "no_show" | "not_sent" | "invite_failed";
        GuestGroup: {
            name: string;
            guestCount: number;
            /** @description The seats that its guests need. */
            seatCount: number;
        };
        GuestGroupList: {
            groups: components["schemas"]["GuestGroup"][];
        };
        GuestIdList: {
            /** The selection */
            guestIds: string[];
        };
        GuestImport: {
            createdCount: number;
            updatedCount: number;
            rows: components["schemas"]["ImportRow"][];
            /** @description Empty unless the file is a workbook. */
            sheets: components["schemas"]["ImportSheet"][];
            /** @description Every column that has a value. */
            columns: components["schemas"]["ImportColumn"][];
            /** @description The sheets, columns and headings that were not read as guests. */
            notes: string[];
            /** @description A hash of `rows`. */
            reviewToken: string;
        };
        GuestInput: {
            /** The name */
            name: string;
            /** Phone number */
            phone?: string;
            /** Email */
            email?: string;
            /** The party size */
            maxPartySize?: number;
            /** The group */
            groupName?: string;
            /** The table */
            tableLabel?: string;
            /** The note */
            note?: string;
            subEventInvitations?: components["schemas"]["SubEventInvitations"];
            /**
             * The reply
             * @description `accepted` adds a walk-in whose party is `maxPartySize`.
             * @enum {string}
             */
            rsvp?: "invited" | "accepted";
        };
        GuestPage: {
            items: components["schemas"]["Guest"][];
            nextCursor: string | null;
        };
        GuestScan: {
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description Absent for the original entry, which has the event’s id.
             */
            checkpointId?: string;
            /** Format: date-time */
            scannedAt: string;
            checkerName: string;
            /** @description Absent means the whole party. */
            admittedCount?: number;
            /** Format: date-time */
            voidedAt?: string;
        };
        Handover: {
            /**
             * Format: int64
             * @description Pending plus available.
             */
            balanceKobo: number;
            bankAccount?: components["schemas"]["BankAccount"];
            /** @description Why the event cannot be handed over now, written for the host. */
            refusal?: string;
            offer?: components["schemas"]["SentOffer"];
        };
        /** @description Exactly one of `phone` and `email`. */
        HandoverInput: {
            /** Phone number */
            phone?: string;
            /** Email */
            email?: string;
            /**
             * The name
             * @description Only the host sees it.
             */
            name?: string;
        };
        /** @enum {string} */
        HandoverStatus: "open" | "accepted" | "declined" | "cancelled" | "expired";
        /** @enum {string} */
        Health: "green" | "amber" | "red";
        /** @description A device issue has `deviceId`, `checkerName` and `since`. A payment issue has `failedCount` and `attemptCount`. */
        HealthIssue: {
            /** @enum {string} */
            code: "event_cancelled" | "unsynced_scans" | "silent_scanner" | "payment_failures";
            /**
             * Format: uuid
             * @description The id of the ScannerDevice.
             */
            deviceId?: string;
            checkerName?: string;
            /** Format: date-time */
            since?: string;
            queuedCount?: number;
            failedCount?: number;
            attemptCount?: number;
        };
        HelpLinks: {
            termsUrl?: string;
            privacyUrl?: string;
            supportUrl?: string;
        };
        HiddenName: {
            /** Format: uuid */
            id: string;
            displayName: string;
        };
        HiddenNamePage: {
            items: components["schemas"]["HiddenName"][];
            nextCursor: string | null;
        };
        /**
         * The contact
         * @description A phone number or an email address.
         */
        HolderContact: string;
        /** The name */
        HolderName: string;
        HostContact: {
            /** @description Absent when the host has no phone number or is the caller. */
            phone?: string;
        };
        /** @description An announcement as one of its guests reads it. */
        HostUpdate: {
            /** Format: uuid */
            id: string;
            message: string;
            /** Format: date-time */
            sentAt: string;
        };
        /**
         * The size
         * @description `thumbnail` is a square crop. The others show the whole image, `preview` on a 1200×630 backdrop.
         * @enum {string}
         */
        ImageSize: "thumbnail" | "small" | "medium" | "large" | "preview";
        /**
         * @description `skip` leaves out any row. `add` and `update` decide a possible duplicate, and have no effect on other rows.
         * @enum {string}
         */
        ImportAction: "add" | "update" | "skip";
        ImportChange: {
            field: components["schemas"]["GuestDetailName"];
            from: string;
            to: string;
        };
        /** @description The host's changes to a preview, as JSON. */
        ImportChoices: {
            /** @description The names of the sheets to import. */
            sheets?: string[];
            /** @description By column key. */
            columns?: {
                [key: string]: components["schemas"]["ImportField"];
            };
            /** @description The columns that invite guests to sub-events, by column key. An entry replaces the same key in `columns`. */
            subEventColumns?: {
                [key: string]: components["schemas"]["SubEventColumn"];
            };
            /** @description By row key. */
            corrections?: {
                [key: string]: components["schemas"]["ImportCorrection"];
            };
            /** @description By row key. */
            actions?: {
                [key: string]: components["schemas"]["ImportAction"];
            };
            /** @description From the preview that the host approved. */
            reviewToken?: string;
        };
        /** @description Sheets with the same header share a column. With `subEventColumn`, `field` is `ignored`. */
        ImportColumn: {
            key: string;
            label: string;
            samples: string[];
            sheetNames: string[];
            field: components["schemas"]["ImportField"];
            subEventColumn?: components["schemas"]["SubEventColumn"];
            isUncertain: boolean;
        };
        /** @description Replaces cells of a row. */
        ImportCorrection: {
            name?: string;
            phone?: string;
            email?: string;
            maxPartySize?: number;
            groupName?: string;
            tableLabel?: string;
            note?: string;
        };
        /**
         * @description `companions` holds plus-ones or children, which add to the party. Each further `name` column starts a list of its own.
         * @enum {string}
         */
        ImportField: "name" | "first_name" | "middle_name" | "last_name" | "title" | "phone" | "email" | "party_size" | "companions" | "group" | "table" | "note" | "guest_id" | "ignored";
        /** @description The guest that a row is or may be. Without `guestId`, it is another row of the file. */
        ImportMatch: {
            /** Format: uuid */
            guestId?: string;
            name: string;
            isRemoved: boolean;
            changes: components["schemas"]["ImportChange"][];
            /** @description Present when the row changes the guest's sub-events. */
            previousSubEventTitles?: string[];
        };
        /** @description An invalid row holds its cells as they were typed. A missing value is an empty string. */
        ImportRow: {
            key: string;
            sheetName?: string;
            /** @description The row of the sheet, the line of the text or the position of the vCard. */
            rowNumber: number;
            name: string;
            phone: string;
            email: string;
            maxPartySize: number;
            groupName: string;
            tableLabel: string;
            note: string;
            /** @description The guest's sub-events after the import, if the event has several. */
            subEventTitles?: string[];
            status: components["schemas"]["ImportRowStatus"];
            message: string;
            invalidField?: components["schemas"]["GuestDetailName"];
            match?: components["schemas"]["ImportMatch"];
        };
        /**
         * @description `valid` is a new guest. `duplicate` is an unchanged guest if the row has a `match`, and otherwise repeats another row.
         * @enum {string}
         */
        ImportRowStatus: "valid" | "updated" | "duplicate" | "possible_duplicate" | "invalid";
        ImportSheet: {
            name: string;
            rowCount: number;
            isSelected: boolean;
        };
        /** @description Lists omit `hostName`, `links` and `refundStatus`. The guest has no contacts or group, because a personal link can be forwarded. */
        Invitation: {
            /**
             * Format: uuid
             * @description The guest's id.
             */
            id: string;
            token: string;
            state: components["schemas"]["InvitationState"];
            event: components["schemas"]["Event"];
            guest: components["schemas"]["Guest"];
            /** @description The event's `hostedBy`, or else the host's own name. */
            hostName?: string;
            /** @description The largest party with which the guest can accept now, which falls after `replyBy`. 0 when they cannot. */
            partySizeLimit?: number;
            /** @description The guest's sub-events whose entry has admitted them. Absent unless the event has several. */
            checkedInSubEventIds?: string[];
            /** @description The latest announcements to this guest, newest first. Lists omit it. */
            updates?: components["schemas"]["HostUpdate"][];
            links?: components["schemas"]["EventLinks"];
            refundStatus?: components["schemas"]["RefundStatus"];
            questions?: components["schemas"]["AskedQuestions"];
        };
        InvitationPage: {
            items: components["schemas"]["Invitation"][];
            nextCursor: string | null;
        };
        InvitationProgress: {
            queuedCount: number;
            sentCount: number;
            /** @description Leaves out the guests who have replied. */
            failedCount: number;
            /** @description A queued invitation has failed temporarily and will be tried again. */
            isDelayed: boolean;
            /** @description The recipients of an SMS request without `guestIds`. */
            unsentWithPhoneCount: number;
            /** @description The recipients of an email request without `guestIds`. */
            unsentWithEmailCount: number;
        };
        InvitationQueueInput: {
            /**
             * The selection
             * @description When absent, every guest whose invitation has not been sent and who has not replied.
             */
            guestIds?: string[];
            groupName?: components["schemas"]["GroupFilter"];
            tableLabel?: components["schemas"]["TableFilter"];
            subEventId?: components["schemas"]["SubEventFilter"];
            /**
             * The message
             * @description Replaces the event's `invitationMessage`.
             */
            message?: string;
        };
        /**
         * @description What the guest's reply, ticket and check-in and the event's status add up to.
         * @enum {string}
         */
        InvitationState: "invited" | "going" | "checked_in" | "declined" | "awaiting_approval" | "awaiting_ticket" | "rejected" | "refunded" | "cancelled" | "ended";
        /** @enum {string} */
        InviteChannel: "sms" | "email" | "whatsapp";
        InviteLink: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            eventId: string;
            token: string;
            /** @description It is not found until the event is published. */
            url: string;
            /** @description A chat message that ends with `url`. */
            shareText: string;
            /** @description Opens WhatsApp's chooser with `shareText`. */
            whatsAppUrl: string;
            /** @description Every event has one main link. */
            isMain: boolean;
            groupName: string;
            seatLimit?: number;
            maxPartySize: number;
            requireApproval: boolean;
            isClosed: boolean;
            /** @description The people who hold a seat of this link. */
            takenSeatCount: number;
            /** @description The people who await approval. They hold no seat. */
            pendingSeatCount: number;
        };
        InviteLinkChanges: {
            /** The group */
            groupName?: string;
            /**
             * The seat limit
             * @description 0 removes the limit.
             */
            seatLimit?: number;
            /** The party limit */
            maxPartySize?: number;
            requireApproval?: boolean;
            isClosed?: boolean;
        };
        InviteLinkInput: {
            /**
             * The group
             * @description The group that the link's guests join.
             */
            groupName?: string;
            /**
             * The seat limit
             * @description In people. Without it there is no limit.
             */
            seatLimit?: number;
            /**
             * The party limit
             * @description Includes the guest. The default is 2.
             */
            maxPartySize?: number;
            /** @description The event's own `requireApproval` applies as well. */
            requireApproval?: boolean;
        };
        InviteLinkPage: {
            items: components["schemas"]["InviteLink"][];
            nextCursor: string | null;
        };
        InviteLinkReply: {
            inviteUrl: string;
            /** @description The token of `inviteUrl`. */
            token: string;
            state: components["schemas"]["InvitationState"];
        };
        /** @description Exactly one of `phone` and `email`. An acceptance covers the sub-events that `subEventReplies` omits, and a decline covers all. */
        InviteLinkReplyInput: {
            /** Your name */
            name: string;
            /** Phone number */
            phone?: string;
            /** Email */
            email?: string;
            rsvp: components["schemas"]["InviteLinkRsvp"];
            /** The party size */
            partySize?: number;
            /** The code */
            code?: string;
            subEventReplies?: components["schemas"]["SubEventReplies"];
            answers?: components["schemas"]["Answers"];
        };
        /**
         * The reply
         * @enum {string}
         */
        InviteLinkRsvp: "accepted" | "declined";
        /** @enum {string} */
        InviteStatus: "not_sent" | "queued" | "sent" | "failed";
        LeaderboardEntry: {
            displayName: string;
            /** @description The titles that a long `displayName` starts with, such as "Chief (Dr) Mrs". */
            honorific?: string;
            /** Format: int64 */
            totalKobo?: number;
        };
        ManualShopOrderInput: {
            lines: components["schemas"]["Basket"];
            /** The buyer’s name */
            buyerName: string;
            /** Phone number */
            buyerPhone?: string;
            /** Email */
            payerEmail?: string;
            /**
             * The guest
             * Format: uuid
             * @description The buyer's entry on the guest list.
             */
            guestId?: string;
            payment?: components["schemas"]["RecordedPaymentInput"];
        };
        McLink: {
            url: string;
        };
        /**
         * The channel
         * @enum {string}
         */
        MessageChannel: "sms" | "email";
        /** @description Each guest counts once, also when several share a contact. */
        MessageCounts: {
            queuedCount: number;
            sentCount: number;
            failedCount: number;
            unreachableCount: number;
            staleCount: number;
            /** @description Present once recipients have been deleted for their age. They still count, but are not listed or retried. */
            isArchived?: boolean;
        };
        /** @description `guest` is absent for a removed guest. */
        MessageOutcome: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["MessageStatus"];
            /** @description Why the message is late or was not sent. */
            cause?: string;
            /** @description The phone number or email address that the message used. */
            recipient?: string;
            guestName: string;
            guest?: components["schemas"]["Guest"];
        };
        MessageOutcomePage: {
            items: components["schemas"]["MessageOutcome"][];
            nextCursor: string | null;
        };
        /**
         * The status
         * @description `unreachable` had no contact that the channel can use. `stale` was out of date before it could be sent.
         * @enum {string}
         */
        MessageStatus: "queued" | "sent" | "failed" | "unreachable" | "stale";
        NoteStack: {
            event: components["schemas"]["SprayEvent"];
            /** Format: int64 */
            amountKobo: number;
            /** @description Absent for an anonymous gift. */
            displayName?: string;
            /** @description The host has hidden the name and message. */
            hidden?: boolean;
            noteCount: number;
            /**
             * Format: int64
             * @description The amount divided by `noteCount`, rounded down.
             */
            noteKobo: number;
            thrownCount: number;
            /** @description Absent when the host has replaced the link that this payer used. */
            publicSlug?: string;
        };
        NoticeBatch: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "cancellation" | "pass" | "approval";
            counts: components["schemas"]["MessageCounts"];
        };
        NoticeBatchPage: {
            items: components["schemas"]["NoticeBatch"][];
            nextCursor: string | null;
        };
        OfferTerms: {
            offer: components["schemas"]["ReceivedOffer"];
            /**
             * Format: int64
             * @description Pending plus available.
             */
            balanceKobo: number;
            /** @description Why the offer cannot be accepted now, written for its recipient. */
            refusal?: string;
        };
        /** @description The checkpoint at which shop orders are handed over. Absent until the event has an order, and from the scanner list of an usher who was not added for it. */
        OrderCheckpoint: {
            /** Format: uuid */
            id: string;
            name: string;
        };
        /**
         * The order deadline
         * Format: date-time
         */
        OrderDeadline: string;
        OrderHandBackInput: {
            /**
             * The amount
             * Format: int64
             */
            amountKobo: number;
        };
        OrderPayment: {
            /**
             * Format: uuid
             * @description Not the id of a checkout's payment.
             */
            id: string;
            /** @enum {string} */
            method: "online" | "cash" | "transfer";
            /** Format: int64 */
            amountKobo: number;
            /** Format: date-time */
            receivedAt: string;
            recordedByName?: string;
            /**
             * Format: int64
             * @description The part that staff have returned in person.
             */
            handedBackKobo: number;
            /** Format: date-time */
            voidedAt?: string;
            voidReason?: string;
        };
        OrderPaymentVoidInput: {
            /** The reason */
            reason: string;
        };
        OwedRefund: {
            /** Format: uuid */
            id: string;
            /** @description Empty for an anonymous giver. */
            payerName: string;
            /** Format: int64 */
            amountKobo: number;
            status: components["schemas"]["RefundStatus"];
            /** Format: date-time */
            createdAt: string;
        };
        OwedRefundPage: {
            items: components["schemas"]["OwedRefund"][];
            nextCursor: string | null;
        };
        /**
         * The amount
         * Format: int64
         * @description What to pay now, where the shop allows part payment. `expectedAmountKobo` is still the whole total.
         */
        PartAmountKobo: number;
        Payment: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["PaymentStatus"];
            /** Format: int64 */
            amountKobo: number;
            kind: components["schemas"]["PaymentKind"];
            eventTitle: string;
            /** @description Absent in a list, and until the payment has succeeded. */
            hostName?: string;
            /** @description The fund, item or ticket tier, such as `2 × VIP`. Absent for a spray, and whenever `hostName` is. */
            purpose?: string;
            order?: components["schemas"]["ReceiptOrder"];
            giftStyle?: components["schemas"]["GiftStyle"];
            providerRef: string;
            /** @description The permanent status page. */
            receiptUrl: string;
            /** @description Present while the payment can still be made. */
            checkoutUrl?: string;
            /** @description The guest page on which a new payment can be started. Absent in a list, and once its link is revoked. */
            originUrl?: string;
            /** @description The payer has begun to pay, for example by bank transfer. */
            isInProgress: boolean;
            declineReason?: string;
            refusalReason?: components["schemas"]["RefusalReason"];
            returnReason?: components["schemas"]["ReturnReason"];
            refunds: components["schemas"]["PaymentRefund"][];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            completedAt?: string;
        };
        /** @enum {string} */
        PaymentKind: "spray" | "contribution" | "registry" | "ticket" | "shop" | "top_up";
        PaymentPage: {
            items: components["schemas"]["Payment"][];
            nextCursor: string | null;
        };
        PaymentRefund: {
            /** Format: int64 */
            amountKobo: number;
            status: components["schemas"]["RefundStatus"];
        };
        /**
         * @description A failed payment can still succeed.
         * @enum {string}
         */
        PaymentStatus: "pending" | "succeeded" | "failed";
        Payout: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            eventId: string;
            /** Format: int64 */
            amountKobo: number;
            bankCode: string;
            bankName: string;
            accountNumber: string;
            accountName: string;
            status: components["schemas"]["PayoutStatus"];
            /** @description Why the payout is waiting or has failed, written for the host. */
            cause?: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            completedAt?: string;
        };
        PayoutInput: {
            /** Format: uuid */
            eventId: string;
            /**
             * The amount
             * Format: int64
             */
            amountKobo: number;
        };
        /** @enum {string} */
        PayoutStatus: "requested" | "processing" | "paid" | "failed";
        /** @enum {string} */
        Permission: "view_event" | "manage_event" | "manage_guests" | "manage_staff" | "scan_passes" | "mark_vendors" | "manage_vendors" | "manage_tickets" | "manage_shop" | "manage_orders" | "manage_gifts" | "view_gift_book" | "record_gifts" | "view_wallet" | "manage_payouts" | "view_reports";
        /** @description A JPEG for the phone's share sheet. */
        Picture: {
            /** Format: byte */
            base64: string;
        };
        /** @description A list omits `payments`, `whatsAppUrl` and `restriction`. */
        Pledge: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            eventId: string;
            displayName: string;
            /** Format: int64 */
            amountKobo: number;
            /**
             * Format: int64
             * @description Paid and recorded gifts. It can exceed the amount.
             */
            paidKobo: number;
            /** Format: int64 */
            writtenOffKobo: number;
            /**
             * Format: int64
             * @description Never negative.
             */
            balanceKobo: number;
            status: components["schemas"]["PledgeStatus"];
            /** Format: uuid */
            fundId?: string;
            fundTitle?: string;
            /** Format: uuid */
            guestId?: string;
            phone?: string;
            /** Format: date-time */
            dueAt?: string;
            isOverdue: boolean;
            isReminderOn: boolean;
            /**
             * Format: date-time
             * @description When the automatic reminder goes, if it is on. Absent once that time has passed.
             */
            remindAt?: string;
            /** @description The personal link. It is a secret. */
            payUrl: string;
            /** Format: date-time */
            createdAt: string;
            /** @description Oldest first. */
            payments?: components["schemas"]["PledgePayment"][];
            lastReminder?: components["schemas"]["ReminderOutcome"];
            /** @description Opens a chat with the reminder. It holds the personal link. */
            whatsAppUrl?: string;
            restriction?: components["schemas"]["Restriction"];
        };
        /**
         * The amount
         * Format: int64
         */
        PledgeAmountKobo: number;
        PledgeChanges: {
            displayName?: components["schemas"]["PledgeName"];
            amountKobo?: components["schemas"]["PledgeAmountKobo"];
            /**
             * The purpose
             * @description An empty string is no fund. Earlier payments keep theirs.
             */
            fundId?: string;
            /**
             * The guest
             * @description An empty string is no guest.
             */
            guestId?: string;
            phone?: components["schemas"]["PledgePhone"];
            /**
             * The date
             * @description An RFC 3339 time. An empty string is no date.
             */
            dueAt?: string;
            isReminderOn?: boolean;
            /** @description True writes off the current balance. False undoes every write-off. */
            isWrittenOff?: boolean;
        };
        PledgeInput: {
            displayName: components["schemas"]["PledgeName"];
            amountKobo: components["schemas"]["PledgeAmountKobo"];
            /** Format: uuid */
            fundId?: string;
            /** Format: uuid */
            guestId?: string;
            phone?: components["schemas"]["PledgePhone"];
            /**
             * The date
             * Format: date-time
             * @description Only its day in Lagos matters.
             */
            dueAt?: string;
        };
        /** The name */
        PledgeName: string;
        PledgePage: {
            items: components["schemas"]["Pledge"][];
            nextCursor: string | null;
        };
        PledgePayment: {
            /**
             * Format: uuid
             * @description The gift's id.
             */
            id: string;
            method: components["schemas"]["GiftMethod"];
            /** Format: int64 */
            amountKobo: number;
            /** @description False once the gift is voided, refunded or disputed. */
            isCounted: boolean;
            recordedByName?: string;
            /** Format: date-time */
            receivedAt: string;
        };
        /**
         * The phone number
         * @description An empty string is no phone.
         */
        PledgePhone: string;
        /**
         * The status
         * @enum {string}
         */
        PledgeStatus: "open" | "paid" | "written_off";
        PledgeTotals: {
            count: number;
            openCount: number;
            /** Format: int64 */
            amountKobo: number;
            /** Format: int64 */
            paidKobo: number;
            /**
             * Format: int64
             * @description What is still pledged.
             */
            balanceKobo: number;
        };
        /**
         * Format: uuid
         * @description The payer's earlier checkout of this product. The new one takes its reservation, unless its money is on its way.
         */
        PreviousPaymentId: string;
        PrintedListInput: {
            order: components["schemas"]["PrintedListOrder"];
            groupName?: components["schemas"]["GroupFilter"];
            tableLabel?: components["schemas"]["TableFilter"];
            subEventId?: components["schemas"]["SubEventFilter"];
        };
        PrintedListLink: {
            url: string;
        };
        /**
         * The order
         * @enum {string}
         */
        PrintedListOrder: "name" | "table";
        Product: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            eventId: string;
            name: string;
            description: string;
            /** Format: uuid */
            imageId?: string;
            imageUrl?: string;
            /**
             * Format: date-time
             * @description Absent when the shop's deadline applies.
             */
            orderDeadline?: string;
            /** @description Empty when the shop's address applies. */
            collectionAddress: string;
            /** @description Empty when the shop's times apply. */
            collectionTimes: string;
            status: components["schemas"]["ProductStatus"];
            variants: components["schemas"]["ProductVariant"][];
        };
        ProductChanges: {
            name?: components["schemas"]["ProductName"];
            description?: components["schemas"]["ProductDescription"];
            imageId?: components["schemas"]["ProductImageId"];
            orderDeadline?: components["schemas"]["OrderDeadline"];
            /** @description Removes the stored deadline before `orderDeadline` applies. */
            clearOrderDeadline?: boolean;
            collectionAddress?: components["schemas"]["CollectionAddress"];
            collectionTimes?: components["schemas"]["CollectionTimes"];
            isArchived?: boolean;
            /**
             * The variants
             * @description A variant that is not listed stays as it is.
             */
            variants?: components["schemas"]["VariantChanges"][];
        };
        /** The description */
        ProductDescription: string;
        /**
         * The photo
         * @description The id of an uploaded image. An empty string is no image.
         */
        ProductImageId: string;
        ProductInput: {
            name: components["schemas"]["ProductName"];
            description?: components["schemas"]["ProductDescription"];
            imageId?: components["schemas"]["ProductImageId"];
            orderDeadline?: components["schemas"]["OrderDeadline"];
            collectionAddress?: components["schemas"]["CollectionAddress"];
            collectionTimes?: components["schemas"]["CollectionTimes"];
            /** The variants */
            variants: components["schemas"]["VariantInput"][];
        };
        /** The name */
        ProductName: string;
        ProductPage: {
            items: components["schemas"]["Product"][];
            nextCursor: string | null;
        };
        ProductQuantities: {
            /** Format: uuid */
            id: string;
            name: string;
            imageUrl?: string;
            orderedCount: number;
            /** Format: int64 */
            orderedKobo: number;
            variants: components["schemas"]["VariantQuantities"][];
        };
        /**
         * @description A product is `closed` past its deadline, and while its event takes no orders.
         * @enum {string}
         */
        ProductStatus: "on_sale" | "sold_out" | "closed" | "archived";
        ProductVariant: {
            /** Format: uuid */
            id: string;
            name: string;
            /** Format: int64 */
            priceKobo: number;
            quantity: number;
            sold: number;
            reserved: number;
            /** @description Zero when the variant takes no orders. */
            maxOrderQuantity: number;
            isArchived: boolean;
        };
        ProfileChanges: {
            /** Your name */
            displayName?: string;
            /** @description An empty string removes the token. */
            pushToken?: string;
        };
        PublicEvent: {
            event: components["schemas"]["DiscoveredEvent"];
            hostName: string;
            pageUrl: string;
            links: components["schemas"]["EventLinks"];
        };
        Question: {
            /** Format: uuid */
            id: string;
            prompt: string;
            kind: components["schemas"]["QuestionKind"];
            choices: string[];
            isRequired: boolean;
            isRemoved: boolean;
        };
        /** @description A new question needs `prompt`, and is an optional text question by default. A choice question needs two `choices`. */
        QuestionInput: {
            /** The question */
            prompt?: string;
            kind?: components["schemas"]["QuestionKind"];
            /**
             * The choices
             * @description Blank ones are left out.
             */
            choices?: string[];
            isRequired?: boolean;
            isRemoved?: boolean;
        };
        /**
         * The type
         * @enum {string}
         */
        QuestionKind: "text" | "choice";
        QuestionPage: {
            items: components["schemas"]["Question"][];
            nextCursor: string | null;
        };
        QuestionTotals: {
            question: components["schemas"]["Question"];
            answeredCount: number;
            /** @description The question's choices, then up to 20 of the commonest answers that are no longer among them. Empty for a text question. */
            choices: components["schemas"]["ChoiceTotal"][];
        };
        QueueEntry: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            guestId: string;
            name: string;
            phone?: string;
            groupName: string;
            status: components["schemas"]["QueueEntryStatus"];
            /** @description The message as this guest gets it. */
            text: string;
            /** @description Opens the guest's chat, or WhatsApp's chooser without a phone. */
            url: string;
        };
        QueueEntryPage: {
            items: components["schemas"]["QueueEntry"][];
            nextCursor: string | null;
        };
        QueueEntryResult: {
            entry: components["schemas"]["QueueEntry"];
            queue: components["schemas"]["WhatsAppQueue"];
        };
        /**
         * The status
         * @enum {string}
         */
        QueueEntryStatus: "pending" | "sent" | "skipped";
        ReceiptLine: {
            name: string;
            quantity: number;
            /** Format: int64 */
            unitPriceKobo: number;
            /**
             * Format: int64
             * @description Before the discount.
             */
            amountKobo: number;
        };
        /** @description The order of a payment that has succeeded, as it was at checkout. Absent in a list. */
        ReceiptOrder: {
            companyName?: string;
            lines: components["schemas"]["ReceiptLine"][];
            /** Format: int64 */
            discountKobo: number;
            /**
             * Format: int64
             * @description More than the payment's amount for a part payment.
             */
            totalKobo: number;
        };
        ReceivedOffer: {
            /** Format: uuid */
            id: string;
            hostName: string;
            /** Format: date-time */
            expiresAt: string;
            title: string;
            /** Format: date-time */
            startAt: string;
            venue: string;
            eventStatus: components["schemas"]["EventStatus"];
            themeColor: components["schemas"]["ThemeColor"];
            coverPattern: components["schemas"]["CoverPattern"];
            coverUrl?: string;
        };
        ReceivedOfferPage: {
            items: components["schemas"]["ReceivedOffer"][];
            nextCursor: string | null;
        };
        ReceivedOfferState: {
            /** Format: uuid */
            eventId: string;
            status: components["schemas"]["HandoverStatus"];
            terms?: components["schemas"]["OfferTerms"];
        };
        /**
         * The amount
         * Format: int64
         */
        RecordedAmountKobo: number;
        /** @description An item takes `description` and `quantity`. Every other method requires `amountKobo`, and can have a `pledgeId`. */
        RecordedGiftInput: {
            method: components["schemas"]["RecordedGiftMethod"];
            amountKobo?: components["schemas"]["RecordedAmountKobo"];
            displayName?: components["schemas"]["RecordedGiverName"];
            /**
             * Format: uuid
             * @description The guest's name is the default of `displayName`.
             */
            guestId?: string;
            kind?: components["schemas"]["RecordedGiftKind"];
            /**
             * Format: uuid
             * @description The fund can be archived.
             */
            fundId?: string;
            /** Format: uuid */
            pledgeId?: string;
            /** The description */
            description?: string;
            /** The quantity */
            quantity?: number;
            /** The note */
            note?: string;
        };
        /**
         * The purpose
         * @description The purpose of a gift without a fund. The default is `general`.
         * @enum {string}
         */
        RecordedGiftKind: "general" | "spray";
        /**
         * The method
         * @enum {string}
         */
        RecordedGiftMethod: "cash" | "transfer" | "cheque" | "item";
        /**
         * The name
         * @description A blank name or "Anonymous" makes the gift anonymous.
         */
        RecordedGiverName: string;
        RecordedPaymentInput: {
            /**
             * The method
             * @enum {string}
             */
            method: "cash" | "transfer";
            /**
             * The amount
             * Format: int64
             */
            amountKobo: number;
        };
        /** @description The gifts that were recorded by hand. No revenue figure includes them. */
        RecordedTotals: {
            /** Format: int64 */
            cashKobo: number;
            /** Format: int64 */
            transferKobo: number;
            /** Format: int64 */
            chequeKobo: number;
            itemCount: number;
        };
        RefundPreview: {
            /**
             * Format: int64
             * @description What the refund takes from the wallet.
             */
            walletDebitKobo: number;
            /**
             * Format: int64
             * @description The wallet's shortfall after the refund.
             */
            shortfallKobo: number;
        };
        /** @enum {string} */
        RefundStatus: "awaiting_funds" | "requested" | "processing" | "needs_attention" | "processed" | "failed";
        /**
         * @description Why a succeeded payment bought nothing and is being refunded.
         * @enum {string}
         */
        RefusalReason: "sold_out" | "discount_used_up" | "event_cancelled" | "event_ended" | "host_deleted" | "not_approved" | "not_owed";
        Registry: {
            /** @description The event's title. */
            title: string;
            themeColor: components["schemas"]["ThemeColor"];
            coverPattern: components["schemas"]["CoverPattern"];
            coverUrl?: string;
            publicSlug: string;
            giftStyle: components["schemas"]["GiftStyle"];
            registryUrl: string;
            isOpen: boolean;
            restriction?: components["schemas"]["Restriction"];
            /** @description Suggested contributions. */
            presetsKobo: number[];
            /**
             * Format: int64
             * @description The smallest contribution.
             */
            minKobo: number;
            /**
             * Format: int64
             * @description The largest contribution.
             */
            maxKobo: number;
            transferAccount?: components["schemas"]["TransferDetails"];
            /** @description The spray link takes gifts now. */
            hasSpray?: boolean;
            /** @description The featured fund, then the oldest first. */
            funds: components["schemas"]["Fund"][];
            items: components["schemas"]["RegistryItem"][];
        };
        RegistryItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            eventId: string;
            name: string;
            /** Format: int64 */
            priceKobo: number;
            quantity: number;
            purchased: number;
            reserved: number;
            /** @description Zero when every unit is purchased. */
            maxOrderQuantity: number;
            /** Format: uuid */
            imageId?: string;
            imageUrl?: string;
            isArchived: boolean;
        };
        RegistryItemChanges: {
            name?: components["schemas"]["RegistryItemName"];
            priceKobo?: components["schemas"]["RegistryItemPriceKobo"];
            quantity?: components["schemas"]["RegistryItemQuantity"];
            imageId?: components["schemas"]["RegistryItemImageId"];
            isArchived?: boolean;
        };
        /**
         * The photo
         * @description The id of an uploaded image. An empty string is no image.
         */
        RegistryItemImageId: string;
        RegistryItemInput: {
            name: components["schemas"]["RegistryItemName"];
            priceKobo: components["schemas"]["RegistryItemPriceKobo"];
            quantity: components["schemas"]["RegistryItemQuantity"];
            imageId?: components["schemas"]["RegistryItemImageId"];
        };
        /** The name */
        RegistryItemName: string;
        /**
         * The price
         * Format: int64
         */
        RegistryItemPriceKobo: number;
        /** The quantity */
        RegistryItemQuantity: number;
        RegistryPurchaseInput: {
            publicSlug: string;
            /** Format: uuid */
            itemId: string;
            /** The quantity */
            quantity: number;
            previousPaymentId?: components["schemas"]["PreviousPaymentId"];
            expectedAmountKobo?: components["schemas"]["ExpectedAmount"];
            displayName?: components["schemas"]["GiverName"];
            anonymous?: boolean;
            message?: components["schemas"]["GiverMessage"];
            /** Email */
            payerEmail?: string;
            companyName?: components["schemas"]["CompanyName"];
            inviteToken?: components["schemas"]["GiverInviteToken"];
        };
        Reminder: {
            kind: components["schemas"]["ReminderKind"];
            isOn: boolean;
            state: components["schemas"]["ReminderState"];
            /**
             * Format: date-time
             * @description When it goes, would go if it were on, or went.
             */
            sendAt?: string;
            audience: components["schemas"]["AnnouncementAudience"];
            /** @description The audience now. */
            guestCount: number;
            message: string;
            /**
             * Format: uuid
             * @description The sub-event that `message` names. The reminder itself names each guest's own.
             */
            subEventId?: string;
        };
        ReminderInput: {
            kind: components["schemas"]["ReminderKind"];
            isOn: boolean;
        };
        /**
         * The reminder
         * @enum {string}
         */
        ReminderKind: "reply_by" | "day_before";
        ReminderOutcome: {
            status: components["schemas"]["MessageStatus"];
            /** @description Why it was not sent or is late. */
            cause?: string;
            /** Format: date-time */
            createdAt: string;
        };
        /**
         * @description Only an `available` reminder can be switched on.
         * @enum {string}
         */
        ReminderState: "available" | "sent" | "no_date" | "too_late" | "event_closed";
        /** @description `rsvp` answers each of the guest's sub-events that `subEventReplies` omits, apart from those that have admitted them. */
        ReplyInput: {
            rsvp: components["schemas"]["Rsvp"];
            /** The party size */
            partySize?: number;
            subEventReplies?: components["schemas"]["SubEventReplies"];
            answers?: components["schemas"]["Answers"];
        };
        /**
         * The reason
         * @enum {string}
         */
        ReportReason: "scam" | "offensive" | "spam" | "other";
        /** @description Why an action is refused now. */
        Restriction: {
            /** @enum {string} */
            code: "event_draft" | "event_published" | "event_live" | "end_time_passed" | "event_ended" | "event_cancelled" | "replies_closed" | "spraying_paused" | "link_closed" | "link_full";
            /** @description A sentence for the user, without its full stop. */
            reason: string;
            /** @description Whether the host can lift it by publishing or resuming. */
            isTemporary: boolean;
        };
        /**
         * @description How Paystack sent back the money of a failed payment. Its checkout can still be paid after `transfer_rejected`.
         * @enum {string}
         */
        ReturnReason: "transfer_rejected" | "charge_reversed";
        /** @enum {string} */
        Role: "host" | "co_host" | "checker" | "vendor_manager" | "treasurer" | "guest" | "visitor";
        Round: {
            /** Format: uuid */
            id: string;
            title: string;
            isActive: boolean;
            isRemoved: boolean;
            /** Format: int64 */
            totalKobo: number;
            /** Format: int64 */
            netKobo: number;
            giftCount: number;
            /**
             * Format: date-time
             * @description When the round was last started or resumed.
             */
            startedAt?: string;
        };
        RoundChanges: {
            /** The name */
            title?: string;
            /**
             * The position
             * @description The round's new index among those that are not removed. One past the end moves it last.
             */
            index?: number;
        };
        RoundInput: {
            /** The name */
            title: string;
        };
        RoundOption: {
            /** Format: uuid */
            id: string;
            title: string;
        };
        RoundPage: {
            items: components["schemas"]["Round"][];
            nextCursor: string | null;
            outsideRounds: components["schemas"]["RoundTotal"];
            eventTotal: components["schemas"]["RoundTotal"];
        };
        RoundTotal: {
            /**
             * Format: int64
             * @description The gross that is neither refunded nor disputed.
             */
            totalKobo: number;
            /**
             * Format: int64
             * @description What those gifts have added to the wallet.
             */
            netKobo: number;
            giftCount: number;
        };
        /**
         * The reply
         * @enum {string}
         */
        Rsvp: "invited" | "pending_request" | "accepted" | "declined" | "rejected";
        ScanBatch: {
            /** Format: uuid */
            eventId: string;
            /** The device id */
            deviceId: string;
            /** A batch of scans */
            scans: components["schemas"]["ScanUpload"][];
            report?: components["schemas"]["DeviceReport"];
        };
        ScanBatchResult: {
            results: components["schemas"]["ScanUploadResult"][];
            /** @description When true the device deletes its list and the event secret. */
            isCheckerRemoved?: boolean;
        };
        ScanConflict: {
            /**
             * Format: uuid
             * @description The guest's id.
             */
            id: string;
            /**
             * Format: uuid
             * @description A guest can have one conflict at each checkpoint.
             */
            checkpointId?: string;
            /** @description Absent for an event with one checkpoint. */
            checkpointName?: string;
            guestName: string;
            partySize: number;
            kind: components["schemas"]["ScanConflictKind"];
            scans: components["schemas"]["GuestScan"][];
        };
        /** @enum {string} */
        ScanConflictKind: "admitted_twice" | "admitted_after_revocation" | "admitted_without_eligibility";
        ScanConflictPage: {
            items: components["schemas"]["ScanConflict"][];
            nextCursor: string | null;
        };
        /**
         * @description Only the scan of an order is `owing` or `partly_refunded`. It makes the order collected, and flags it.
         * @enum {string}
         */
        ScanStatus: "checked_in" | "duplicate" | "revoked" | "not_eligible" | "invalid" | "owing" | "partly_refunded";
        /** @description Names a guest by `passCode` or `guestId`, or at the order checkpoint an order by `orderId`. */
        ScanUpload: {
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description Replaces `passCode`, so that a device's queue need not store pass codes.
             */
            guestId?: string;
            /** Format: uuid */
            orderId?: string;
            /** @description Limited only by the body size, so that a malformed code is `invalid` and blocks no other scan. */
            passCode?: string;
            /**
             * Format: uuid
             * @description Absent means the original entry, which has the event's id. One that the event never had is `invalid`.
             */
            checkpointId?: string;
            /**
             * Format: date-time
             * @description A future time is clamped to the time of receipt.
             */
            scannedAt: string;
            /**
             * The number admitted
             * @description Absent means the whole party. At the order checkpoint it is the number of units handed over.
             */
            admittedCount?: number;
            /**
             * Format: date-time
             * @description Undoes the scan, permanently. A checker can undo only their own scans.
             */
            voidedAt?: string;
            /** @description Attributes the scan to the user of a linked device. A scan whose signature does not verify is `invalid` and is not stored. docs/check-in.md has the format. */
            signature?: string;
            /** @description The same for the undo. */
            voidSignature?: string;
        };
        ScanUploadResult: {
            /** Format: uuid */
            id: string;
            status: components["schemas"]["ScanStatus"];
            /**
             * Format: date-time
             * @description The guest's earliest scan at this checkpoint that is not voided.
             */
            checkedInAt: string | null;
        };
        /** @description A scanner whose list is older than `afterVersion` downloads it instead. A change of over 20 guests leaves such a gap. */
        ScannerDelta: {
            /** Format: int64 */
            afterVersion: number;
            /** Format: int64 */
            version: number;
            /** @description Those that changed between the two versions. */
            guests: components["schemas"]["ScannerGuest"][];
        };
        ScannerDevice: {
            /** Format: uuid */
            id: string;
            checkerName: string;
            isScannerOpen: boolean;
            queuedCount: number;
            /** Format: date-time */
            oldestQueuedAt?: string;
            /** @description Absent for an event with one checkpoint. */
            checkpointName?: string;
            /** @description The uploaded scans that admitted someone. */
            scanCount: number;
            /** Format: date-time */
            lastContactAt: string;
        };
        ScannerDevicePage: {
            items: components["schemas"]["ScannerDevice"][];
            nextCursor: string | null;
        };
        ScannerGuest: {
            /** Format: uuid */
            id: string;
            /** @description Empty for a removed guest. */
            name: string;
            status: components["schemas"]["ScannerGuestStatus"];
            /** @description Set on a `removed` entry whose guest has a new pass. */
            isReplaced?: boolean;
            /** @description Set on a `removed` entry whose ticket someone else now holds. */
            isTransferred?: boolean;
            /** @description The whole invitation while the guest has not replied. */
            partySize: number;
            /** @description The last four digits. */
            phoneSuffix?: string;
            tableLabel?: string;
            ticketTierName?: string;
            groupName?: string;
            /**
             * Format: uuid
             * @description The tier of a valid ticket.
             */
            tierId?: string;
            subEventInvitations?: components["schemas"]["SubEventInvitations"];
            declinedSubEventIds?: string[];
            scans: components["schemas"]["GuestScan"][];
        };
        /** @enum {string} */
        ScannerGuestStatus: "invited" | "pending_request" | "needs_ticket" | "accepted" | "declined" | "rejected" | "refunded" | "removed";
        ScannerList: {
            /** @description The 32-byte key of the pass codes in hex. */
            eventSecret: string;
            /** @description The caller's own 32-byte key for scan signatures in hex. */
            signingKey: string;
            /** @description Complete on every page. */
            subEvents: components["schemas"]["ScannerSubEvent"][];
            /** @description Complete on every page. */
            checkpoints: components["schemas"]["Checkpoint"][];
            orderCheckpoint?: components["schemas"]["OrderCheckpoint"];
            /** @description Whether the caller has scanner orders to download. */
            hasOrders?: boolean;
            guests: components["schemas"]["ScannerGuest"][];
            /**
             * Format: int64
             * @description Every change up to this version has been returned.
             */
            version: number;
            hasMore: boolean;
            /** Format: date-time */
            serverTime: string;
            restriction?: components["schemas"]["Restriction"];
        };
        /** @description It has no amount, token or full contact. */
        ScannerOrder: {
            /** Format: uuid */
            id: string;
            number: number;
            /** @description A collection code with a lower version was replaced. */
            codeVersion: number;
            /** @description The buyer's name. Empty once they have deleted their account. */
            name: string;
            /** @description The last four digits. */
            phoneSuffix?: string;
            /**
             * Format: uuid
             * @description The buyer's entry on the guest list, or else one with the buyer's phone.
             */
            guestId?: string;
            status: components["schemas"]["ScannerOrderStatus"];
            /** @description The units that are not refunded. */
            lines: components["schemas"]["ScannerOrderLine"][];
            scans: components["schemas"]["GuestScan"][];
        };
        ScannerOrderLine: {
            /** Format: uuid */
            productId: string;
            productName: string;
            variantName: string;
            quantity: number;
        };
        ScannerOrderList: {
            orders: components["schemas"]["ScannerOrder"][];
            /** @description By product id. Complete on every page. */
            imageUrls: {
                [key: string]: string;
            };
            /** @description Whether the event calls its products aso-ebi. */
            isAsoEbi: boolean;
            /**
             * Format: int64
             * @description Every change to an order up to this version has been returned.
             */
            version: number;
            /** Format: int64 */
            guestVersion: number;
            hasMore: boolean;
            /** Format: date-time */
            serverTime: string;
        };
        /**
         * @description An order's scans say whether it is collected.
         * @enum {string}
         */
        ScannerOrderStatus: "paid" | "owing" | "cancelled";
        ScannerSubEvent: {
            /** Format: uuid */
            id: string;
            title: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            hasTables: boolean;
            isForEveryone: boolean;
            groupNames: string[];
            tierIds: string[];
        };
        ScheduleItem: {
            /** Format: date-time */
            time: string;
            /** A schedule item */
            label: string;
            /**
             * Format: uuid
             * @description Only in an event with several sub-events. The default is the nearest in time.
             */
            subEventId?: string;
        };
        /** @description The counts are people. `undoableRun` is the latest run that seated someone and was not undone. */
        SeatingPlan: {
            tables: components["schemas"]["Table"][];
            seatedCount: number;
            unseatedCount: number;
            undoableRun?: components["schemas"]["SeatingRun"];
        };
        SeatingRun: {
            /** Format: uuid */
            id: string;
            /** @description The people whom this run seated. */
            seatedCount: number;
            /** @description The people whom it left without a table. */
            unseatedCount: number;
        };
        /** @description `seatedCount` and `unseatedCount` count people. Every count is 0 for an event without tables. */
        SeatingSummary: {
            tableCount: number;
            seatedCount: number;
            unseatedCount: number;
            overfullTableCount: number;
            firstOverfullTable?: components["schemas"]["Table"];
        };
        SendInvitationsInput: {
            /**
             * The selection
             * @description When absent, every guest with a contact for `channel` whose invitation is unsent or has failed.
             */
            guestIds?: string[];
            groupName?: components["schemas"]["GroupFilter"];
            tableLabel?: components["schemas"]["TableFilter"];
            subEventId?: components["schemas"]["SubEventFilter"];
            /** @description Keeps the guests whose invitation has failed. */
            onlyFailed?: boolean;
            channel: components["schemas"]["MessageChannel"];
            /**
             * The message
             * @description Is saved as the event's `invitationMessage`.
             */
            message?: string;
        };
        SendInvitationsResult: {
            /** Format: uuid */
            batchId: string;
            queuedCount: number;
            /** @description Guests who cannot receive a message on the channel. */
            unreachableCount: number;
        };
        /** @description It has no contact once its recipient has deleted their account. */
        SentOffer: {
            /** @description As the host typed it, or empty. */
            name: string;
            phone?: string;
            email?: string;
            status: components["schemas"]["HandoverStatus"];
            /** Format: date-time */
            expiresAt: string;
        };
        Session: {
            token: string;
            user: components["schemas"]["User"];
        };
        SharedInvitation: {
            token: string;
            event: components["schemas"]["Event"];
            hostName: string;
            /** @description The largest party that the link has room for. */
            maxPartySize: number;
            needsApproval: boolean;
            needsTicket: boolean;
            restriction?: components["schemas"]["Restriction"];
            questions?: components["schemas"]["AskedQuestions"];
        };
        ShopCatalog: {
            event: components["schemas"]["Event"];
            settings: components["schemas"]["ShopSettings"];
            products: components["schemas"]["Product"][];
            restriction?: components["schemas"]["Restriction"];
            /** @description The host must approve the caller before an order. */
            needsApproval: boolean;
            /** @description The caller's name on the guest list. */
            guestName?: string;
            /** @description The newest 20 orders of the invitation or the session. */
            ownOrders: components["schemas"]["ShopOrder"][];
        };
        ShopOrder: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            eventId: string;
            /** @description Counts from 1001 in each event. Absent while the order is pending. */
            number?: number;
            status: components["schemas"]["ShopOrderStatus"];
            /** @description Empty once the buyer has deleted their account. */
            buyerName: string;
            buyerPhone?: string;
            buyerEmail?: string;
            /** Format: uuid */
            guestId?: string;
            lines: components["schemas"]["ShopOrderLine"][];
            /**
             * Format: int64
             * @description The price of the units that are not refunded.
             */
            totalKobo: number;
            /**
             * Format: int64
             * @description Leaves out what is refunded, voided or disputed.
             */
            paidKobo: number;
            /** Format: int64 */
            owedKobo: number;
            /**
             * Format: int64
             * @description What open disputes claim.
             */
            disputedKobo: number;
            /**
             * Format: int64
             * @description Recorded money that refunds have left for the host to return in person.
             */
            handBackKobo: number;
            token: string;
            /** @description The buyer's page of the order. */
            orderUrl: string;
            /** @description A page with `collectionCode` for whoever collects. It has no token, money or contact. */
            collectionUrl?: string;
            /** @description The content of the collection QR code. Absent for a pending or cancelled order. */
            collectionCode?: string;
            /** Format: date-time */
            collectedAt?: string;
            /** Format: date-time */
            createdAt: string;
        };
        ShopOrderDetails: {
            order: components["schemas"]["ShopOrder"];
            payments: components["schemas"]["OrderPayment"][];
            refunds: components["schemas"]["PaymentRefund"][];
            /** @description The member of staff who handed the order over. */
            collectedByName?: string;
            lastReminder?: components["schemas"]["ReminderOutcome"];
            /** @description Opens a chat with the buyer that holds the order's link and balance. */
            whatsAppUrl?: string;
        };
        /**
         * The filter
         * @enum {string}
         */
        ShopOrderFilter: "owing" | "paid" | "collected" | "cancelled";
        ShopOrderInput: {
            /**
             * The event
             * Format: uuid
             */
            eventId: string;
            lines: components["schemas"]["Basket"];
            /** Your name */
            buyerName: string;
            /**
             * Phone number
             * @description Required without `payerEmail`.
             */
            buyerPhone?: string;
            companyName?: components["schemas"]["CompanyName"];
            /** Email */
            payerEmail?: string;
            /** The invitation link */
            inviteToken?: string;
            partAmountKobo?: components["schemas"]["PartAmountKobo"];
            previousPaymentId?: components["schemas"]["PreviousPaymentId"];
            expectedAmountKobo?: components["schemas"]["ExpectedAmount"];
        };
        ShopOrderLine: {
            /** Format: uuid */
            variantId: string;
            productName: string;
            variantName: string;
            imageUrl?: string;
            /** Format: int64 */
            unitPriceKobo: number;
            /** @description The units that are not refunded. */
            quantity: number;
            refundedCount: number;
            /**
             * Format: int64
             * @description The price of `quantity` units.
             */
            totalKobo: number;
        };
        ShopOrderPage: {
            items: components["schemas"]["ShopOrder"][];
            nextCursor: string | null;
        };
        /**
         * @description `pending` is an unpaid or refused checkout, which only its payer can read. A `cancelled` order has no unit left. An order with a balance is `owing`, even after it is collected.
         * @enum {string}
         */
        ShopOrderStatus: "pending" | "owing" | "paid" | "collected" | "cancelled";
        ShopQuantities: {
            /** @description Leaves out what is archived and has no ordered unit. */
            products: components["schemas"]["ProductQuantities"][];
        };
        ShopRefundInput: {
            /**
             * The item
             * Format: uuid
             * @description Absent for the whole order.
             */
            variantId?: string;
            /**
             * The quantity
             * @description Absent for the whole line.
             */
            quantity?: number;
        };
        ShopRefundPreview: {
            /**
             * Format: int64
             * @description What goes back through Paystack.
             */
            onlineKobo: number;
            /**
             * Format: int64
             * @description Recorded money that the host returns in person.
             */
            handBackKobo: number;
            /** Format: int64 */
            remainingTotalKobo: number;
            /** Format: int64 */
            remainingOwedKobo: number;
            /**
             * Format: int64
             * @description What the refund takes from the wallet.
             */
            walletDebitKobo: number;
            /**
             * Format: int64
             * @description The wallet's shortfall after the refund.
             */
            shortfallKobo: number;
        };
        ShopReminderPreview: {
            /** @description The sum of the next three. */
            owingCount: number;
            reachedCount: number;
            /** @description Orders whose reminder was sent today, or is still queued. */
            alreadyRemindedCount: number;
            unreachableCount: number;
            smsCount: number;
            emailCount: number;
            /** @description What is left of today's limits. */
            remainingSmsCount: number;
        };
        /** @description Present once the shop has an order. The last four amounts add up to `orderedKobo`, before fees and after refunds. */
        ShopReport: {
            orderCount: number;
            owingCount: number;
            /** Format: int64 */
            orderedKobo: number;
            /** Format: int64 */
            onlineKobo: number;
            /** Format: int64 */
            cashKobo: number;
            /** Format: int64 */
            transferKobo: number;
            /** Format: int64 */
            owedKobo: number;
        };
        ShopSettings: {
            /** Format: date-time */
            orderDeadline?: string;
            collectionAddress: string;
            collectionTimes: string;
            allowsPartPayment: boolean;
            /** @description The share of an order's total that a first part payment must reach. */
            minPaymentPercent: number;
            shopUrl: string;
            /** @description Only invited or approved guests and staff can order. */
            needsInvitation: boolean;
        };
        ShopSettingsChanges: {
            orderDeadline?: components["schemas"]["OrderDeadline"];
            /** @description Removes the stored deadline before `orderDeadline` applies. */
            clearOrderDeadline?: boolean;
            collectionAddress?: components["schemas"]["CollectionAddress"];
            collectionTimes?: components["schemas"]["CollectionTimes"];
            allowsPartPayment?: boolean;
            /** The smallest first payment */
            minPaymentPercent?: number;
        };
        /** @description Present once the event has a product. */
        ShopSummary: {
            /** @description The products that are not archived. */
            productCount: number;
            totals: components["schemas"]["ShopTotals"];
        };
        ShopTotals: {
            /** @description Owing, paid and collected orders together. */
            orderCount: number;
            owingCount: number;
            paidCount: number;
            collectedCount: number;
            cancelledCount: number;
            /** @description The paid and owing orders that nobody has collected. */
            uncollectedCount: number;
            /** Format: int64 */
            orderedKobo: number;
            /**
             * Format: int64
             * @description Online and recorded money, before fees.
             */
            receivedKobo: number;
            /** Format: int64 */
            owedKobo: number;
        };
        SmsLength: {
            length: number;
            /** @description The characters that fit `segmentCount` segments. */
            capacity: number;
            segmentCount: number;
        };
        SourceRevenue: {
            /** @enum {string} */
            source: "ticket" | "spray" | "contribution" | "registry" | "shop";
            /** Format: int64 */
            collectedKobo: number;
        };
        SprayConfig: {
            /** Format: uuid */
            eventId: string;
            enabled: boolean;
            /** @description Spraying is enabled and the event is published or live. */
            isOpen: boolean;
            presetsKobo: number[];
            /** Format: int64 */
            minKobo: number;
            /** Format: int64 */
            maxKobo: number;
            giftStyle: components["schemas"]["GiftStyle"];
            hideAmounts: boolean;
            hideLeaderboard: boolean;
            publicSlug: string;
            sprayUrl: string;
            bigScreenUrl: string;
            sprayCount: number;
            /** Format: int64 */
            sprayTotalKobo: number;
        };
        SprayConfigChanges: {
            enabled?: boolean;
            /**
             * The list of presets
             * @description Each is within the limits.
             */
            presetsKobo?: number[];
            /**
             * Format: int64
             * @description At least ₦50.
             */
            minKobo?: number;
            /**
             * Format: int64
             * @description At most ₦100,000,000.
             */
            maxKobo?: number;
            giftStyle?: components["schemas"]["GiftStyle"];
            hideAmounts?: boolean;
            hideLeaderboard?: boolean;
        };
        SprayEvent: {
            title: string;
            themeColor: components["schemas"]["ThemeColor"];
            coverPattern: components["schemas"]["CoverPattern"];
            coverUrl?: string;
            giftStyle: components["schemas"]["GiftStyle"];
        };
        SprayInput: {
            /** The link */
            publicSlug: string;
            /**
             * The amount
             * Format: int64
             * @description Within the event's limits.
             */
            amountKobo: number;
            displayName?: components["schemas"]["GiverName"];
            anonymous?: boolean;
            message?: components["schemas"]["GiverMessage"];
            /** Email */
            payerEmail?: string;
            inviteToken?: components["schemas"]["GiverInviteToken"];
        };
        /**
         * The link
         * @enum {string}
         */
        SprayLink: "spray" | "big_screen";
        SprayPage: {
            event: components["schemas"]["SprayEvent"];
            isOpen: boolean;
            restriction?: components["schemas"]["Restriction"];
            /** @description The presets that are within the limits. */
            presetsKobo: number[];
            /** Format: int64 */
            minKobo: number;
            /** Format: int64 */
            maxKobo: number;
            /**
             * Format: uuid
             * @description The fund that the spray link of a calm event opens first.
             */
            leadFundId?: string;
            /** @description The event has a fund or a registry item. */
            hasRegistry: boolean;
            /** @description The title of the active round. */
            roundTitle?: string;
            transferAccount?: components["schemas"]["TransferDetails"];
        };
        StaffAssignment: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            eventId: string;
            /**
             * Format: uuid
             * @description Absent until the contact is verified by an account.
             */
            userId?: string;
            /** @description Absent until the member has opened the event. */
            displayName?: string;
            hasOpenedEvent: boolean;
            /** @description Set for a checker who joined with a gate code. Their `responsibility` is the gate's name. */
            isUsher?: boolean;
            /** Format: date-time */
            createdAt?: string;
            /** @description Set on creation when a daily limit defers the SMS. */
            isInvitationDeferred?: boolean;
            phone?: string;
            email?: string;
            role: components["schemas"]["StaffRole"];
            responsibility: string;
        };
        StaffChanges: {
            role?: components["schemas"]["StaffRole"];
            /** The responsibility */
            responsibility?: string;
        };
        StaffInput: {
            /** Phone number */
            phone?: string;
            /** Email */
            email?: string;
            role: components["schemas"]["StaffRole"];
            /** The responsibility */
            responsibility?: string;
        };
        StaffPage: {
            items: components["schemas"]["StaffAssignment"][];
            nextCursor: string | null;
        };
        /**
         * The role
         * @enum {string}
         */
        StaffRole: "co_host" | "checker" | "vendor_manager" | "treasurer";
        SubEvent: {
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description Its entry checkpoint.
             */
            checkpointId: string;
            title: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            venue: string;
            hasTables: boolean;
            isForEveryone: boolean;
            groupNames: string[];
            tierIds: string[];
            /** @description The guests who are invited to it. */
            invitedCount: number;
            /** @description Those of them whom its groups and tiers do not include. */
            addedCount: number;
            /** @description The guests whom it would include and the host has left out. */
            excludedCount: number;
            expectedPeople: number;
        };
        /** @description The current sub-event of a live event that has several. */
        SubEventAttendance: {
            /** Format: uuid */
            id: string;
            title: string;
            guests: components["schemas"]["GuestCounts"];
        };
        /** @description A column of Yes and No for one sub-event or, without `subEventId`, a column that lists each guest's sub-events. */
        SubEventColumn: {
            /** Format: uuid */
            subEventId?: string;
        };
        /**
         * The session
         * Format: uuid
         * @description Keeps the guests who are invited to one sub-event, and reads their reply to it. The nil UUID keeps those invited to none.
         */
        SubEventFilter: string;
        SubEventGuestsInput: {
            /** The selection */
            guestIds: string[];
            isInvited: boolean;
        };
        /** @description Creating a sub-event requires `title`, `startAt` and `endAt`. */
        SubEventInput: {
            /** The name */
            title?: string;
            /**
             * The start time
             * Format: date-time
             */
            startAt?: string;
            /**
             * The end time
             * Format: date-time
             */
            endAt?: string;
            /** The venue */
            venue?: string;
            /** @description Defaults to false with a group or a tier, and otherwise to true for a new sub-event. */
            isForEveryone?: boolean;
            /** Groups */
            groupNames?: string[];
            /** Ticket tiers */
            tierIds?: string[];
            /** @description True moves the event's seating plan here. False changes nothing. */
            hasTables?: boolean;
            /**
             * The name
             * @description Names the existing sub-event when this one is the second.
             */
            originalTitle?: string;
        };
        /**
         * The sessions
         * @description Whether the guest is invited, by sub-event id. A missing id changes nothing.
         */
        SubEventInvitations: {
            [key: string]: boolean;
        };
        SubEventPage: {
            items: components["schemas"]["SubEvent"][];
            /** @description Always null. */
            nextCursor: string | null;
            /** @description The guests who are invited to no sub-event. */
            uninvitedCount: number;
        };
        /**
         * The replies
         * @description Replies by sub-event id. A response has every sub-event that the guest is invited to, if the event has several. A request takes `invited`, `accepted` or `declined`, and ignores the ids of other sub-events.
         */
        SubEventReplies: {
            [key: string]: components["schemas"]["Rsvp"];
        };
        SubEventSummary: {
            /** Format: uuid */
            id: string;
            title: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            venue: string;
            /** @description Whether a guest's `tableLabel` is for this sub-event. */
            hasTables: boolean;
        };
        Table: {
            /** Format: uuid */
            id: string;
            /** @description The `tableLabel` of its guests. */
            label: string;
            capacity: number;
            /** @description Automatic seating puts only this group here. Empty for any group. */
            groupName: string;
            /** @description People. A guest who has not replied counts with their largest party. */
            seatedCount: number;
            /** @description The groups at the table, largest first. */
            seatedGroupNames: string[];
        };
        TableAssignment: {
            /** The selection */
            guestIds: string[];
            /**
             * The table
             * @description A new label creates a table. Empty to clear the table.
             */
            tableLabel: string;
        };
        TableChanges: {
            /** The name */
            label?: string;
            /** The number of seats */
            capacity?: number;
            /**
             * The group
             * @description Empty to open the table to everyone.
             */
            groupName?: string;
        };
        /**
         * The table
         * @description Keeps one table. Empty keeps the guests who need a seat and have none.
         */
        TableFilter: string;
        TablePage: {
            items: components["schemas"]["Table"][];
            nextCursor: string | null;
        };
        TablesInput: {
            /** The number of tables */
            count: number;
            /** The number of seats */
            capacity: number;
            /** The group */
            groupName?: string;
        };
        /** @description One giver, with the sum of their paid and recorded gifts. */
        ThankYou: {
            /**
             * Format: uuid
             * @description The id of the giver's first gift.
             */
            id: string;
            name: string;
            /** @description From the guest list or the pledge. */
            phone?: string;
            giftCount: number;
            /** Format: int64 */
            amountKobo: number;
            /** @description The registry items and recorded items, joined by commas. */
            itemNames?: string;
            status: components["schemas"]["QueueEntryStatus"];
            /**
             * Format: date-time
             * @description The last thank-you. It stays when a later gift brings the giver back.
             */
            thankedAt?: string;
            /** @description The message as this giver gets it. */
            text: string;
            /** @description Opens the giver's chat, or WhatsApp's chooser without a phone. */
            url: string;
        };
        ThankYouChange: {
            thankYou: components["schemas"]["ThankYou"];
            queue: components["schemas"]["ThankYouQueue"];
        };
        ThankYouPage: {
            items: components["schemas"]["ThankYou"][];
            nextCursor: string | null;
        };
        ThankYouQueue: {
            message: string;
            pendingCount: number;
            sentCount: number;
            skippedCount: number;
            /** @description The next four pending givers. */
            upcoming: components["schemas"]["ThankYou"][];
            previous?: components["schemas"]["ThankYou"];
        };
        /** @enum {string} */
        ThemeColor: "#3434A8" | "#9C1C47" | "#0C7552" | "#C2480F" | "#7229A0" | "#0A6E85" | "#C92A6E" | "#87591A";
        Ticket: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tierId: string;
            /** Format: uuid */
            guestId: string;
            status: components["schemas"]["TicketStatus"];
            /** @description The status is `refunded` for now, and `valid` again if the dispute is won. */
            isDisputed: boolean;
            refundStatus?: components["schemas"]["RefundStatus"];
            /**
             * Format: int64
             * @description What was paid.
             */
            priceKobo: number;
            /** @description The code that the ticket was bought with. */
            discountCode?: string;
            isComplimentary?: boolean;
            /** @description The pass of a valid complimentary ticket. */
            inviteUrl?: string;
            holderName: string;
            holderPhone?: string;
            holderEmail?: string;
            /**
             * Format: date-time
             * @description The latest transfer.
             */
            transferredAt?: string;
            buyerName: string;
            buyerPhone?: string;
            buyerEmail?: string;
            /** Format: date-time */
            checkedInAt?: string;
            /** Format: date-time */
            createdAt: string;
        };
        TicketCatalog: {
            event: components["schemas"]["Event"];
            tiers: components["schemas"]["TicketTier"][];
            discount?: components["schemas"]["AppliedDiscount"];
            /** @description Why `discountCode` was refused. The tiers are then those without a code. */
            discountError?: string;
            /** @description The host must approve the caller before an order. */
            needsApproval: boolean;
            /** @description The caller's name on the guest list. A ticket in that name joins their entry. */
            guestName?: string;
            questions?: components["schemas"]["AskedQuestions"];
        };
        TicketOrder: {
            event: components["schemas"]["Event"];
            tierName: string;
            quantity: number;
            /** Format: int64 */
            totalKobo: number;
            /** @description No SMS or email can bring the passes to the buyer. */
            isBuyerUnreachable: boolean;
            /** @description Empty until the payment succeeds. */
            passes: components["schemas"]["TicketPass"][];
        };
        TicketOrderInput: {
            /**
             * The ticket
             * Format: uuid
             */
            tierId: string;
            /** The number of tickets */
            quantity: number;
            /** Your name */
            buyerName: string;
            /** Phone number */
            buyerPhone?: string;
            /** Email */
            payerEmail?: string;
            /** The invitation link */
            inviteToken?: string;
            discountCode?: components["schemas"]["EnteredDiscountCode"];
            previousPaymentId?: components["schemas"]["PreviousPaymentId"];
            expectedAmountKobo?: components["schemas"]["ExpectedAmount"];
            /**
             * Attendee names
             * @description The name on each pass. A missing or blank one is the buyer's.
             */
            attendeeNames?: string[];
            /**
             * Attendee contacts
             * @description Where each pass is sent. A missing or blank one is the buyer's, and any other needs its attendee's name.
             */
            attendeeContacts?: components["schemas"]["HolderContact"][];
            companyName?: components["schemas"]["CompanyName"];
            /**
             * The answers
             * @description One element for each ticket.
             */
            attendeeAnswers?: components["schemas"]["Answers"][];
        };
        TicketPage: {
            items: components["schemas"]["Ticket"][];
            nextCursor: string | null;
        };
        TicketPass: {
            /** Format: uuid */
            ticketId: string;
            /** Format: uuid */
            guestId: string;
            holderName: string;
            status: components["schemas"]["TicketStatus"];
            /** @description The status is `refunded` for now, and `valid` again if the dispute is won. */
            isDisputed: boolean;
            refundStatus?: components["schemas"]["RefundStatus"];
            /** @description Absent once the pass is revoked or transferred. */
            passCode?: string;
            /** @description The page of this pass alone. Absent once it is transferred. */
            inviteUrl?: string;
            isTransferred?: boolean;
        };
        /**
         * The price
         * Format: int64
         * @description Zero for a free tier.
         */
        TicketPriceKobo: number;
        TicketRecipient: {
            name: components["schemas"]["HolderName"];
            contact: components["schemas"]["HolderContact"];
        };
        TicketSales: {
            tiers: components["schemas"]["TicketTier"][];
            sold: number;
            /** @description Leaves out the unsold tickets of archived tiers. */
            capacity: number;
            /** Format: int64 */
            revenueKobo: number;
            /** @description The web page that sells the tickets of a public event. */
            salesUrl?: string;
        };
        /** @enum {string} */
        TicketStatus: "valid" | "refunded";
        TicketTier: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            eventId: string;
            name: string;
            description: string;
            /** Format: int64 */
            priceKobo: number;
            quantity: number;
            sold: number;
            reserved: number;
            /** Format: date-time */
            salesStart?: string;
            /** Format: date-time */
            salesEnd?: string;
            status: components["schemas"]["TicketTierStatus"];
            isHidden?: boolean;
            /**
             * Format: int64
             * @description The price with the catalog's code. Only for a tier that the code unlocks or makes cheaper, whose order sends that code.
             */
            discountedPriceKobo?: number;
            /** @description Zero when the tier takes no orders. */
            maxOrderQuantity: number;
            /**
             * Format: int64
             * @description The price paid for the tickets that are not refunded. Only in ticket sales.
             */
            revenueKobo?: number;
            /** @description What a ticket admits to. Absent unless the event has several sub-events. */
            subEvents?: components["schemas"]["TierSubEvent"][];
        };
        TicketTierChanges: {
            name?: components["schemas"]["TicketTierName"];
            description?: components["schemas"]["TicketTierDescription"];
            priceKobo?: components["schemas"]["TicketPriceKobo"];
            quantity?: components["schemas"]["TicketTierQuantity"];
            /**
             * The sales start
             * Format: date-time
             */
            salesStart?: string;
            /**
             * The sales end
             * Format: date-time
             */
            salesEnd?: string;
            /** @description Removes the stored times before `salesStart` and `salesEnd` apply. */
            clearSalesWindow?: boolean;
            isHidden?: boolean;
            isArchived?: boolean;
        };
        /** The description */
        TicketTierDescription: string;
        TicketTierInput: {
            name: components["schemas"]["TicketTierName"];
            description?: components["schemas"]["TicketTierDescription"];
            priceKobo: components["schemas"]["TicketPriceKobo"];
            quantity: components["schemas"]["TicketTierQuantity"];
            /**
             * The sales start
             * Format: date-time
             */
            salesStart?: string;
            /**
             * The sales end
             * Format: date-time
             */
            salesEnd?: string;
            /** @description Shows and sells the tier only with a discount code that names it. */
            isHidden?: boolean;
        };
        /** The name */
        TicketTierName: string;
        TicketTierPage: {
            items: components["schemas"]["TicketTier"][];
            nextCursor: string | null;
        };
        /** The quantity */
        TicketTierQuantity: number;
        /**
         * @description A tier is `reserved` while all of its unsold tickets are in open checkouts.
         * @enum {string}
         */
        TicketTierStatus: "on_sale" | "reserved" | "sold_out" | "scheduled" | "ended" | "archived";
        TicketTransferInput: {
            /**
             * The holder
             * Format: uuid
             * @description The ticket's `guestId` as the caller last read it.
             */
            guestId: string;
            name: components["schemas"]["HolderName"];
            contact: components["schemas"]["HolderContact"];
        };
        TierReport: {
            /** Format: uuid */
            id: string;
            name: string;
            sold: number;
            quantity: number;
            /** Format: int64 */
            revenueKobo: number;
        };
        /** @description Has no venue, because the reader may hold no ticket. */
        TierSubEvent: {
            /** Format: uuid */
            id: string;
            title: string;
            /** Format: date-time */
            startAt: string;
        };
        TimeBucket: {
            /** Format: date-time */
            startAt: string;
            count: number;
        };
        /** @description Consecutive buckets, aligned to Lagos days. It has none when there is no data. */
        TimeSeries: {
            bucketMinutes: number;
            buckets: components["schemas"]["TimeBucket"][];
        };
        /**
         * @description A part of an event's data. The response to a write lists the topics that it changed, separated by commas, in its `Changed-Topics` header.
         * @enum {string}
         */
        Topic: "announcements" | "checkins" | "collection" | "event" | "gifts" | "guests" | "registry" | "shop" | "spray" | "staff" | "tickets" | "vendors" | "wallet";
        /**
         * The filter
         * @enum {string}
         */
        TransactionFilter: "spray" | "contribution" | "registry" | "ticket" | "shop" | "refund" | "payout";
        /** @enum {string} */
        TransactionKind: "credit" | "fee_correction" | "refund" | "refund_reversal" | "dispute" | "dispute_reversal" | "payout" | "payout_reversal";
        /** @enum {string} */
        TransactionSource: "spray" | "contribution" | "registry" | "ticket" | "shop" | "top_up";
        TransferAccount: {
            enabled: boolean;
            status: components["schemas"]["TransferAccountStatus"];
            bankName?: string;
            /** @description Present while the status is `active`. */
            accountNumber?: string;
            accountName?: string;
            hideSenderNames: boolean;
            /** @description An attempt to create the account got no answer. The server keeps trying. */
            isDelayed: boolean;
            /** @description Why Paystack refused the account. It is written for the host. */
            failureReason?: string;
            details?: components["schemas"]["TransferDetails"];
        };
        TransferAccountChanges: {
            enabled?: boolean;
            /** @description Applies to earlier transfers too. */
            hideSenderNames?: boolean;
        };
        /**
         * @description `unavailable` replaces `none` on a server without `PAYSTACK_TRANSFER_BANK`. `closed` is final.
         * @enum {string}
         */
        TransferAccountStatus: "unavailable" | "none" | "creating" | "active" | "failed" | "closed";
        /** @description What guests see of the account. It is absent unless the account is on and gifting is open. */
        TransferDetails: {
            bankName: string;
            accountNumber: string;
            accountName: string;
            showsSenderName: boolean;
            fund?: components["schemas"]["TransferFund"];
        };
        /** @description The featured fund, which receives every transfer. Without one, a transfer is a spray. */
        TransferFund: {
            /** Format: uuid */
            id: string;
            title: string;
        };
        UpcomingMessages: {
            queues: components["schemas"]["WhatsAppQueueSummary"][];
            reminders: components["schemas"]["Reminder"][];
            scheduled: components["schemas"]["Announcement"][];
        };
        UploadedImage: {
            /** Format: uuid */
            id: string;
            url: string;
            width: number;
            height: number;
        };
        User: {
            /** Format: uuid */
            id: string;
            /** @description Empty until the user gives a name. */
            displayName: string;
            phone?: string;
            email?: string;
            pushToken?: string;
            /** Format: date-time */
            createdAt: string;
        };
        UsherSession: {
            /** @description A bearer token that can only scan at the event. */
            token: string;
            user: components["schemas"]["User"];
            /** Format: uuid */
            eventId: string;
            eventTitle: string;
            /** Format: uuid */
            checkpointId?: string;
        };
        /** @description Without `id`, it changes the variant of that name, or adds one, which needs a price and a quantity. */
        VariantChanges: {
            /** Format: uuid */
            id?: string;
            name?: components["schemas"]["VariantName"];
            priceKobo?: components["schemas"]["VariantPriceKobo"];
            quantity?: components["schemas"]["VariantQuantity"];
            /** @description True deletes the variant, or archives it when it has orders. False restores it. */
            isRemoved?: boolean;
        };
        VariantInput: {
            name: components["schemas"]["VariantName"];
            priceKobo: components["schemas"]["VariantPriceKobo"];
            quantity: components["schemas"]["VariantQuantity"];
        };
        /**
         * The variant’s name
         * @description May be empty for a product's only variant.
         */
        VariantName: string;
        /**
         * The price
         * Format: int64
         */
        VariantPriceKobo: number;
        VariantQuantities: {
            /** Format: uuid */
            id: string;
            name: string;
            orderedCount: number;
            collectedCount: number;
            /** @description Includes the units in open checkouts. */
            inStockCount: number;
        };
        /**
         * The quantity
         * @description Includes the units that are sold or reserved.
         */
        VariantQuantity: number;
        /** @description A vendor manager receives no amounts. */
        Vendor: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            eventId: string;
            name: string;
            category: string;
            contact: string;
            /** @description The contact in E.164, when it is a phone number. */
            phone?: string;
            assignment: string;
            /** Format: int64 */
            feeKobo?: number;
            /** Format: int64 */
            paidKobo?: number;
            /** Format: date-time */
            arrivedAt?: string;
        };
        /** @enum {string} */
        VendorFilter: "expected" | "arrived";
        /** @description Adding a vendor requires `name` and `category`. */
        VendorInput: {
            /** The name */
            name?: string;
            /** The category */
            category?: string;
            /** The contact */
            contact?: string;
            /** The assignment */
            assignment?: string;
            /**
             * The agreed fee
             * Format: int64
             */
            feeKobo?: number;
            /**
             * The amount paid
             * Format: int64
             */
            paidKobo?: number;
            /** @description Without it, a change that leaves `paidKobo` above a non-zero `feeKobo` returns 409 `overpayment`. */
            confirmOverpayment?: boolean;
        };
        VendorPage: {
            items: components["schemas"]["Vendor"][];
            nextCursor: string | null;
        };
        /** @description A vendor manager receives no amounts. */
        VendorTotals: {
            vendorCount: number;
            arrivedCount: number;
            /** Format: int64 */
            feeKobo?: number;
            /** Format: int64 */
            paidKobo?: number;
            /**
             * Format: int64
             * @description The sum of each vendor's unpaid fee.
             */
            owedKobo?: number;
        };
        /** @enum {string} */
        Visibility: "public" | "private";
        /** @description collectedKobo + toppedUpKobo − feeKobo − refundedKobo − paidOutKobo = pendingKobo + availableKobo. */
        Wallet: {
            /** Format: uuid */
            eventId: string;
            /**
             * Format: int64
             * @description A refund or dispute can make it negative.
             */
            availableKobo: number;
            /** Format: int64 */
            pendingKobo: number;
            /**
             * Format: int64
             * @description The gross of every payment by a guest, refunded or not.
             */
            collectedKobo: number;
            /** @description `collectedKobo` by source. */
            revenue?: components["schemas"]["SourceRevenue"][];
            /**
             * Format: int64
             * @description The gross of the hosts' top-ups.
             */
            toppedUpKobo: number;
            /** Format: int64 */
            feeKobo: number;
            /** Format: int64 */
            providerFeeKobo: number;
            /** Format: int64 */
            platformFeeKobo: number;
            /**
             * Format: int64
             * @description The net of refunds and disputes.
             */
            refundedKobo: number;
            /**
             * Format: int64
             * @description Every payout that has not failed.
             */
            paidOutKobo: number;
            /**
             * Format: int64
             * @description What buyers are owed in refunds that await funds.
             */
            unfundedRefundKobo: number;
            /**
             * Format: int64
             * @description What payers are owed in failed refunds, which stay debited.
             */
            failedRefundKobo: number;
            /**
             * Format: int64
             * @description What payers claim in open disputes, which are debited.
             */
            openDisputeKobo: number;
            /**
             * Format: int64
             * @description What the wallet lacks to pay its refunds and not be negative.
             */
            shortfallKobo: number;
            /**
             * Format: int64
             * @description The shortfall plus Paystack's fee. Absent without a shortfall.
             */
            topUpPriceKobo?: number;
            /** Format: int64 */
            minPayoutKobo: number;
            /** Format: int64 */
            maxPayoutKobo: number;
            /** @description The event is over, money is available, and nothing is pending or owed. */
            canClose: boolean;
            isClosed: boolean;
            /** @description An operator has blocked payouts, which are refused with 409 `wallet_frozen`. */
            isFrozen: boolean;
            giftStyle: components["schemas"]["GiftStyle"];
            /**
             * Format: date-time
             * @description The day by which pending money usually settles. Absent when nothing is pending or that day has passed.
             */
            expectedSettlementAt?: string;
            bankAccount?: components["schemas"]["BankAccount"];
        };
        WalletTransaction: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["TransactionKind"];
            source?: components["schemas"]["TransactionSource"];
            /** @description The payer's name or the payout's bank. Empty for an anonymous giver. */
            label: string;
            /**
             * Format: int64
             * @description What the payer or the bank sent or received.
             */
            grossKobo: number;
            /** Format: int64 */
            feeKobo: number;
            /** Format: int64 */
            providerFeeKobo: number;
            /** Format: int64 */
            platformFeeKobo: number;
            /** @description Settlement adds a fee_correction when the real fee differs. */
            isFeeEstimated: boolean;
            /** @description Refunds or disputes took back all of this credit. */
            isRefunded: boolean;
            /**
             * Format: int64
             * @description The signed change to the wallet.
             */
            netKobo: number;
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description When a credit became available.
             */
            settledAt?: string;
            payout?: components["schemas"]["Payout"];
        };
        WalletTransactionPage: {
            items: components["schemas"]["WalletTransaction"][];
            nextCursor: string | null;
        };
        WhatsAppLink: {
            url: string;
        };
        /** @description `previous` is the entry that the caller last sent or skipped. */
        WhatsAppQueue: {
            /** Format: uuid */
            id: string;
            summary: components["schemas"]["WhatsAppQueueSummary"];
            /** @description The text, with its placeholders. */
            message: string;
            next?: components["schemas"]["QueueEntry"];
            previous?: components["schemas"]["QueueEntry"];
            restriction?: components["schemas"]["Restriction"];
        };
        WhatsAppQueueChanges: {
            /**
             * The message
             * @description An invitation must keep `{link}`.
             */
            message?: string;
            /** @description True skips every pending guest. False puts every skipped guest back. */
            isStopped?: boolean;
        };
        /** @description A queue of invitations has no `audience`. */
        WhatsAppQueueSummary: {
            /** Format: uuid */
            id: string;
            audience?: components["schemas"]["AnnouncementAudience"];
            groupName?: components["schemas"]["GroupFilter"];
            tableLabel?: components["schemas"]["TableFilter"];
            subEventId?: components["schemas"]["SubEventFilter"];
            pendingCount: number;
            sentCount: number;
            skippedCount: number;
        };
        /** @description Present once the event has ended or was cancelled. */
        WrapUp: {
            /** @description The givers who are neither thanked nor skipped. */
            pendingGiverCount: number;
            /**
             * Format: int64
             * @description The closing account's total.
             */
            receivedKobo: number;
        };
    };
    responses: {
        /** @description 400 invalid input, 401 no session, 403 no right, 404 unknown or hidden, 409 refused by the current state, 413 too large, 429 rate limit, 502 or 503 provider or dependency failure. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Error"];
            };
        };
        /** @description The probe passed. */
        ProbeResult: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": {
                    status: string;
                };
            };
        };
        /** @description The round. */
        RoundResult: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Round"];
            };
        };
        /** @description The link. */
        SavedInviteLink: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["InviteLink"];
            };
        };
        /** @description The settings. */
        SprayConfigResult: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["SprayConfig"];
            };
        };
        /** @description The account. */
        TransferAccountResult: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["TransferAccount"];
            };
        };
    };
    parameters: {
        AnnouncementId: string;
        CheckpointId: string;
        Cursor: string;
        FundId: string;
        GateCodeToken: string;
        GroupParameter: components["schemas"]["GroupFilter"];
        GuestFilterParameter: components["schemas"]["GuestFilter"];
        GuestId: string;
        Id: string;
        /** @description A repeated key returns the first result. With another body it returns 409. */
        IdempotencyKey: string;
        InviteLinkId: string;
        InviteToken: string;
        ItemId: string;
        Limit: number;
        /** @description The `id` of an announcement or a notice batch, or the `batchId` of a send of invitations. */
        MessageBatchId: string;
        /** @description A repeated key returns what the first request created. With another body it returns 409. */
        OptionalIdempotencyKey: string;
        PledgeId: string;
        ProductId: string;
        QuestionId: string;
        QueueId: string;
        /** @description The sub-event of the guest figures. Defaults to the one in progress, or else the nearest in time. */
        ReportSubEvent: string;
        RoundId: string;
        Search: string;
        ShopOrderId: string;
        ShopOrderToken: string;
        StaffId: string;
        SubEventId: string;
        SubEventParameter: components["schemas"]["SubEventFilter"];
        TableId: string;
        TableParameter: components["schemas"]["TableFilter"];
        TierId: string;
        VendorId: string;
    };
    requestBodies: {
        FileUpload: {
            content: {
                "multipart/form-data": {
                    /**
                     * Format: binary
                     * @description At most 10 MB.
                     */
                    file: string;
                };
            };
        };
    };
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    sendCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Contact"];
            };
        };
        responses: {
            /** @description The code was sent. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session was revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    verifyCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeVerification"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listBanks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every bank by name, on one page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BankPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    syncCheckIns: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScanBatch"];
            };
        };
        responses: {
            /** @description One result for each scan, in request order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScanBatchResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createContribution: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ContributionInput"];
            };
        };
        responses: {
            /** @description The checkout. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checkout"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getDiscountLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Where the link leads. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DiscountLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    discoverEvents: {
        parameters: {
            query?: {
                search?: components["parameters"]["Search"];
                type?: components["schemas"]["EventType"];
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of events. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DiscoveredEventPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPublicEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The event. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PublicEvent"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listEvents: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of events. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createEvent: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EventInput"];
            };
        };
        responses: {
            /** @description The event. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The event. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The draft was deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EventInput"];
            };
        };
        responses: {
            /** @description The event. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    printAccessCards: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccessCardInput"];
            };
        };
        responses: {
            /** @description A link that expires after 15 minutes. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessCardLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getAnalytics: {
        parameters: {
            query?: {
                /** @description The sub-event of the guest figures. Defaults to the one in progress, or else the nearest in time. */
                subEventId?: components["parameters"]["ReportSubEvent"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The figures, read from one snapshot. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Analytics"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listAnnouncementAudience: {
        parameters: {
            query?: {
                /** @description The default is `all`. */
                audience?: components["schemas"]["AnnouncementAudience"];
                groupName?: components["parameters"]["GroupParameter"];
                tableLabel?: components["parameters"]["TableParameter"];
                subEventId?: components["parameters"]["SubEventParameter"];
                /** @description The default is `sms`. */
                channel?: components["schemas"]["AnnouncementChannel"];
                /** @description The default is `reached`. */
                reach?: components["schemas"]["AudienceReach"];
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of guests, by name. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AudienceGuestPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    measureAnnouncement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnnouncementInput"];
            };
        };
        responses: {
            /** @description The length, with the event's title. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SmsLength"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    previewAnnouncement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnnouncementInput"];
            };
        };
        responses: {
            /** @description The counts if it were sent now. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnnouncementPreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listAnnouncements: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of announcements, latest `sendAt` first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnnouncementPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    sendAnnouncement: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnnouncementInput"];
            };
        };
        responses: {
            /** @description The announcement. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Announcement"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    cancelAnnouncement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                announcementId: components["parameters"]["AnnouncementId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description It is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateAnnouncement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                announcementId: components["parameters"]["AnnouncementId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnnouncementChanges"];
            };
        };
        responses: {
            /** @description The announcement. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Announcement"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getAnswerTotals: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The totals. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AnswerTotals"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    requestAttendance: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AttendanceRequestInput"];
            };
        };
        responses: {
            /** @description The caller's guest, also on a repeated request. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Guest"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setBankAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BankAccountInput"];
            };
        };
        responses: {
            /** @description The saved account. The host is notified of a change. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BankAccount"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    resolveBankAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BankAccountInput"];
            };
        };
        responses: {
            /** @description The account, for the host to confirm. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BankAccount"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    streamBoard: {
        parameters: {
            query?: {
                /** @description The token of the big-screen link. Without it the request needs a session. */
                token?: string;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Server-sent events: first a `snapshot` (BoardSnapshot), then `update` (BoardUpdate), `notes` (BoardNotes) and, about every 10 s, `heartbeat`. A hidden or refunded gift, another round or a changed setting sends a new `snapshot`. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    cancelEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The cancelled event. Messages and refunds follow in the background. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    previewCancellation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The consequences. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CancellationPreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    streamChanges: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Server-sent events: `change` (EventChange) at most once a second and, about every 10 s, `heartbeat`. A role that scans passes also gets `scanner` (ScannerDelta), at most every 100 ms. The first `change` names every topic of the caller's role. Signing out or a change of role ends the stream. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listCheckpoints: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every checkpoint, in one page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckpointPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createCheckpoint: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CheckpointInput"];
            };
        };
        responses: {
            /** @description The checkpoint. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checkpoint"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeCheckpoint: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                checkpointId: components["parameters"]["CheckpointId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Scanners no longer offer the checkpoint. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateCheckpoint: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                checkpointId: components["parameters"]["CheckpointId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CheckpointInput"];
            };
        };
        responses: {
            /** @description The checkpoint. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checkpoint"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signClosingAccountLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The link. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClosingAccountLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listCollectionConflicts: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of orders, most recently scanned first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollectionConflictPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    dismissCollectionConflict: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                orderId: components["parameters"]["ShopOrderId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CollectionConflictDismissal"];
            };
        };
        responses: {
            /** @description The scans are dismissed. They still count. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getCommandCenter: {
        parameters: {
            query?: {
                /** @description The sub-event of the guest figures. Defaults to the one in progress, or else the nearest in time. */
                subEventId?: components["parameters"]["ReportSubEvent"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The figures, read from one snapshot. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CommandCenter"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    issueComplimentaryTickets: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ComplimentaryTicketsInput"];
            };
        };
        responses: {
            /** @description The tickets. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ComplimentaryTickets"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getDashboard: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The figures, read from one snapshot. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Dashboard"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listDiscountCodes: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of codes, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DiscountCodePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createDiscountCode: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DiscountCodeInput"];
            };
        };
        responses: {
            /** @description The code. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DiscountCode"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeDiscountCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                codeId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The code no longer works. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateDiscountCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                codeId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DiscountCodeChanges"];
            };
        };
        responses: {
            /** @description The code. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DiscountCode"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    endEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The event. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createFund: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FundInput"];
            };
        };
        responses: {
            /** @description The fund. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Fund"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeFund: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                fundId: components["parameters"]["FundId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The fund takes no more contributions. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateFund: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                fundId: components["parameters"]["FundId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FundChanges"];
            };
        };
        responses: {
            /** @description The fund. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Fund"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createGateCode: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GateCodeInput"];
            };
        };
        responses: {
            /** @description The code. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GateCode"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getGiftOptions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The options. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GiftOptions"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getGiftTotals: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The totals. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GiftTotals"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listGifts: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
                search?: components["parameters"]["Search"];
                source?: components["schemas"]["GiftSource"];
                method?: components["schemas"]["GiftMethod"];
                kind?: components["schemas"]["GiftKind"];
                fundId?: string;
                roundId?: string;
                /** @description An anonymous, refunded or voided gift matches neither value. */
                thanked?: boolean;
                hidden?: boolean;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of gifts, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GiftPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateGift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                giftId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GiftChanges"];
            };
        };
        responses: {
            /** @description The gift was changed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    suggestGivers: {
        parameters: {
            query?: {
                search?: components["parameters"]["Search"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The first four matches by name. There is no next page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GiverSuggestionPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listGuestGroups: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every group, by name. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuestGroupList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    renameGuestGroup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GroupRename"];
            };
        };
        responses: {
            /** @description The number of guests changed. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkGuestResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listGuests: {
        parameters: {
            query?: {
                search?: components["parameters"]["Search"];
                filter?: components["parameters"]["GuestFilterParameter"];
                groupName?: components["parameters"]["GroupParameter"];
                tableLabel?: components["parameters"]["TableParameter"];
                subEventId?: components["parameters"]["SubEventParameter"];
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of guests, by name. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuestPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    addGuest: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GuestInput"];
            };
        };
        responses: {
            /** @description The guest. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Guest"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    assignGuestTable: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TableAssignment"];
            };
        };
        responses: {
            /** @description The number of guests changed. Ids that are not on the list are ignored. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkGuestResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getGuestCounts: {
        parameters: {
            query?: {
                groupName?: components["parameters"]["GroupParameter"];
                tableLabel?: components["parameters"]["TableParameter"];
                subEventId?: components["parameters"]["SubEventParameter"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The counts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuestCounts"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    exportGuests: {
        parameters: {
            query?: {
                groupName?: components["parameters"]["GroupParameter"];
                tableLabel?: components["parameters"]["TableParameter"];
                subEventId?: components["parameters"]["SubEventParameter"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description UTF-8 CSV with a byte order mark. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listGuestIds: {
        parameters: {
            query?: {
                search?: components["parameters"]["Search"];
                filter?: components["parameters"]["GuestFilterParameter"];
                groupName?: components["parameters"]["GroupParameter"];
                tableLabel?: components["parameters"]["TableParameter"];
                subEventId?: components["parameters"]["SubEventParameter"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The first 20,000 ids by name, which fit one request body. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuestIdList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    importGuests: {
        parameters: {
            query?: {
                dryRun?: boolean;
            };
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * Format: binary
                     * @description At most 10 MB.
                     */
                    file: string;
                    choices?: components["schemas"]["ImportChoices"];
                };
            };
        };
        responses: {
            /** @description The preview of a dry run, whose `createdCount` and `updatedCount` are 0. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuestImport"];
                };
            };
            /** @description The result of the import. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuestImport"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeGuests: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GuestIdList"];
            };
        };
        responses: {
            /** @description The number of guests removed. Holders of a valid ticket stay on the list. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkGuestResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeGuest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                guestId: components["parameters"]["GuestId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The guest was removed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateGuest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                guestId: components["parameters"]["GuestId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GuestChanges"];
            };
        };
        responses: {
            /** @description The guest. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Guest"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    reissueGuest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                guestId: components["parameters"]["GuestId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The guest, with a new `id`, `inviteUrl` and `passCode`, and an invitation that is `not_sent`. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Guest"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createWhatsAppLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                guestId: components["parameters"]["GuestId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The link. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WhatsAppLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getHandover: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The state of the handover. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Handover"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    offerHandover: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HandoverInput"];
            };
        };
        responses: {
            /** @description The event, which the caller still hosts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    cancelHandover: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The offer is not open and was not accepted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    acceptHandover: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The event, which the caller now hosts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listHiddenNames: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of names, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HiddenNamePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setNameHidden: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** The name */
                    displayName: string;
                    hidden: boolean;
                };
            };
        };
        responses: {
            /** @description The name was changed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getHostContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The host's contact. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HostContact"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getInvitationProgress: {
        parameters: {
            query?: {
                groupName?: components["parameters"]["GroupParameter"];
                tableLabel?: components["parameters"]["TableParameter"];
                subEventId?: components["parameters"]["SubEventParameter"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The counts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationProgress"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    sendInvitations: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SendInvitationsInput"];
            };
        };
        responses: {
            /** @description What was queued. Each outcome is marked on its guest. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SendInvitationsResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listInviteLinks: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of links. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InviteLinkPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createInviteLink: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteLinkInput"];
            };
        };
        responses: {
            201: components["responses"]["SavedInviteLink"];
            default: components["responses"]["Error"];
        };
    };
    removeInviteLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                linkId: components["parameters"]["InviteLinkId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The link was removed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateInviteLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                linkId: components["parameters"]["InviteLinkId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteLinkChanges"];
            };
        };
        responses: {
            200: components["responses"]["SavedInviteLink"];
            default: components["responses"]["Error"];
        };
    };
    replaceInviteLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                linkId: components["parameters"]["InviteLinkId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["SavedInviteLink"];
            default: components["responses"]["Error"];
        };
    };
    getStoryPicture: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                linkId: components["parameters"]["InviteLinkId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The picture. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Picture"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getMcLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The link, if there is one. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        url?: string;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    issueMcLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The link. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["McLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    revokeMcLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The event has no link. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listNoticeBatches: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A batch for each kind of notice that has messages. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoticeBatchPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getMessageCounts: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                /** @description The `id` of an announcement or a notice batch, or the `batchId` of a send of invitations. */
                batchId: components["parameters"]["MessageBatchId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The counts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageCounts"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listMessageOutcomes: {
        parameters: {
            query?: {
                status?: components["schemas"]["MessageStatus"];
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                /** @description The `id` of an announcement or a notice batch, or the `batchId` of a send of invitations. */
                batchId: components["parameters"]["MessageBatchId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of outcomes, by the guest's name. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageOutcomePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    retryMessages: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
                /** @description The `id` of an announcement or a notice batch, or the `batchId` of a send of invitations. */
                batchId: components["parameters"]["MessageBatchId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The batch's counts afterwards. A message that is out of date becomes stale instead. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageCounts"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listOwedRefunds: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of refunds, oldest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwedRefundPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    exportPledges: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A UTF-8 CSV file, oldest row first, with amounts in naira and no links. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    remindOpenPledges: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The reminders are queued. With nobody to remind the response is 409 `nobody_to_remind`. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getPledgeTotals: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The totals. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PledgeTotals"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listPledges: {
        parameters: {
            query?: {
                search?: components["parameters"]["Search"];
                status?: components["schemas"]["PledgeStatus"];
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of pledges. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PledgePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createPledge: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PledgeInput"];
            };
        };
        responses: {
            /** @description The pledge. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Pledge"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPledge: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                pledgeId: components["parameters"]["PledgeId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The pledge. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Pledge"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removePledge: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                pledgeId: components["parameters"]["PledgeId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The pledge and its link are gone. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updatePledge: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                pledgeId: components["parameters"]["PledgeId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PledgeChanges"];
            };
        };
        responses: {
            /** @description The pledge. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Pledge"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    replacePledgeLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                pledgeId: components["parameters"]["PledgeId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The previous link no longer works. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    remindPledge: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
                pledgeId: components["parameters"]["PledgeId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The reminder is queued. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listProducts: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of products, oldest first. The default page holds them all. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createProduct: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProductInput"];
            };
        };
        responses: {
            /** @description The product. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Product"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeProduct: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                productId: components["parameters"]["ProductId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The product is no longer on sale. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateProduct: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                productId: components["parameters"]["ProductId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProductChanges"];
            };
        };
        responses: {
            /** @description The product. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Product"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    publishEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The event. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listQuestions: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of questions. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuestionPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createQuestion: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuestionInput"];
            };
        };
        responses: {
            /** @description The question. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Question"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                questionId: components["parameters"]["QuestionId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The question is no longer asked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateQuestion: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                questionId: components["parameters"]["QuestionId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["QuestionInput"];
            };
        };
        responses: {
            /** @description The question. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Question"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listAnswers: {
        parameters: {
            query?: {
                /** @description Keeps one answer. Empty keeps the guests who gave none. */
                answer?: string;
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                questionId: components["parameters"]["QuestionId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of answers. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuestAnswerPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    recordGift: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordedGiftInput"];
            };
        };
        responses: {
            /** @description The gift. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Gift"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    voidGift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                giftId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** The reason */
                    reason: string;
                };
            };
        };
        responses: {
            /** @description The gift. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Gift"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    retryRefund: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
                refundId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The refund is `requested` again. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getRegistry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The registry. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Registry"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createRegistryItem: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegistryItemInput"];
            };
        };
        responses: {
            /** @description The item. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RegistryItem"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeRegistryItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                itemId: components["parameters"]["ItemId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The item can no longer be bought. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateRegistryItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                itemId: components["parameters"]["ItemId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegistryItemChanges"];
            };
        };
        responses: {
            /** @description The item. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RegistryItem"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setReminder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReminderInput"];
            };
        };
        responses: {
            /** @description The reminder. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Reminder"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    reportEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EventReportInput"];
            };
        };
        responses: {
            /** @description The report was stored. It replaces the caller's earlier one. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listRounds: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of rounds. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoundPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createRound: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoundInput"];
            };
        };
        responses: {
            /** @description The round. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Round"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeRound: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                roundId: components["parameters"]["RoundId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The round was removed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateRound: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                roundId: components["parameters"]["RoundId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoundChanges"];
            };
        };
        responses: {
            200: components["responses"]["RoundResult"];
            default: components["responses"]["Error"];
        };
    };
    endRound: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                roundId: components["parameters"]["RoundId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["RoundResult"];
            default: components["responses"]["Error"];
        };
    };
    startRound: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                roundId: components["parameters"]["RoundId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["RoundResult"];
            default: components["responses"]["Error"];
        };
    };
    listScanConflicts: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of passes, most recently scanned first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScanConflictPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getScannerList: {
        parameters: {
            query?: {
                afterVersion?: number;
                /** @description Without it, each guest has only the scans of the original entry. */
                includeCheckpoints?: boolean;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The changed guests, in version order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScannerList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listScannerDevices: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of devices, by checker name. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScannerDevicePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    dismissScannerDevice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                deviceId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The phone no longer affects the event's health. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getScannerOrders: {
        parameters: {
            query?: {
                afterVersion?: number;
                /** @description Adds the orders of the guests who changed after this version, because their `guestId` can have changed. */
                afterGuestVersion?: number;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The changed orders. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScannerOrderList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSeatingPlan: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The plan. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SeatingPlan"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signGuestListLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PrintedListInput"];
            };
        };
        responses: {
            /** @description A link that expires after 15 minutes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PrintedListLink"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    undoSeatingRun: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                runId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The run is undone. Repeating the request changes nothing. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getShopSettings: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The settings. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopSettings"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateShopSettings: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShopSettingsChanges"];
            };
        };
        responses: {
            /** @description The settings. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopSettings"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getShopCatalog: {
        parameters: {
            query?: {
                inviteToken?: string;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The event and its products. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopCatalog"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    exportShopOrders: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A UTF-8 CSV file, oldest order first, with amounts in naira, a quantity column for each variant, and no links. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listShopOrders: {
        parameters: {
            query?: {
                filter?: components["schemas"]["ShopOrderFilter"];
                search?: components["parameters"]["Search"];
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of orders, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopOrderPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    addShopOrder: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ManualShopOrderInput"];
            };
        };
        responses: {
            /** @description The order. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopOrderDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getShopOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                orderId: components["parameters"]["ShopOrderId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopOrderDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    cancelShopOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                orderId: components["parameters"]["ShopOrderId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopOrderDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    markOrderCollected: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                orderId: components["parameters"]["ShopOrderId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopOrderDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    undoOrderCollection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                orderId: components["parameters"]["ShopOrderId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopOrderDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    replaceCollectionCode: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
                orderId: components["parameters"]["ShopOrderId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The code is replaced. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    recordOrderHandBack: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
                orderId: components["parameters"]["ShopOrderId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrderHandBackInput"];
            };
        };
        responses: {
            /** @description The order. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopOrderDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    recordOrderPayment: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
                orderId: components["parameters"]["ShopOrderId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordedPaymentInput"];
            };
        };
        responses: {
            /** @description The order. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopOrderDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    voidOrderPayment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                orderId: components["parameters"]["ShopOrderId"];
                recordedPaymentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrderPaymentVoidInput"];
            };
        };
        responses: {
            /** @description The order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopOrderDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    refundShopOrder: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
                orderId: components["parameters"]["ShopOrderId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShopRefundInput"];
            };
        };
        responses: {
            /** @description The order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopOrderDetails"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    previewShopRefund: {
        parameters: {
            query?: {
                variantId?: string;
                quantity?: number;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                orderId: components["parameters"]["ShopOrderId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The consequences. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopRefundPreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    remindShopOrder: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
                orderId: components["parameters"]["ShopOrderId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The reminder is queued. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getShopQuantities: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The quantities. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopQuantities"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    previewShopReminders: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The counts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopReminderPreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    remindOwingOrders: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The reminders are queued. With nobody to remind the response is 409 `nobody_to_remind`. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getShopTotals: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The totals. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShopTotals"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSprayConfig: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["SprayConfigResult"];
            default: components["responses"]["Error"];
        };
    };
    updateSprayConfig: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SprayConfigChanges"];
            };
        };
        responses: {
            200: components["responses"]["SprayConfigResult"];
            default: components["responses"]["Error"];
        };
    };
    replaceSprayLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    link: components["schemas"]["SprayLink"];
                };
            };
        };
        responses: {
            200: components["responses"]["SprayConfigResult"];
            default: components["responses"]["Error"];
        };
    };
    signTableCardsLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The link. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        url: string;
                    };
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listStaff: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of assignments, oldest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    addStaff: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffInput"];
            };
        };
        responses: {
            /** @description The assignment. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAssignment"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeStaff: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                staffId: components["parameters"]["StaffId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The assignment was removed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateStaff: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                staffId: components["parameters"]["StaffId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffChanges"];
            };
        };
        responses: {
            /** @description The assignment. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffAssignment"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    startEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The event. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listSubEvents: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Every sub-event, by start time. The original one has the event's id. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubEventPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createSubEvent: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubEventInput"];
            };
        };
        responses: {
            /** @description The sub-event. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubEvent"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeSubEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                subEventId: components["parameters"]["SubEventId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The sub-event was removed. Repeating the request changes nothing. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateSubEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                subEventId: components["parameters"]["SubEventId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubEventInput"];
            };
        };
        responses: {
            /** @description The sub-event. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SubEvent"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setSubEventGuests: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                subEventId: components["parameters"]["SubEventId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SubEventGuestsInput"];
            };
        };
        responses: {
            /** @description The number of guests among `guestIds` who are on the list. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkGuestResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listTables: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of tables. Named tables come first, then the others by number. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TablePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createTables: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TablesInput"];
            };
        };
        responses: {
            /** @description Every new table. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TablePage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    autoAssignTables: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The result. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SeatingRun"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeTable: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                tableId: components["parameters"]["TableId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The table does not exist any more. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateTable: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                tableId: components["parameters"]["TableId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TableChanges"];
            };
        };
        responses: {
            /** @description The table. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Table"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    seatGuests: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                tableId: components["parameters"]["TableId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GuestIdList"];
            };
        };
        responses: {
            /** @description The table. Ids that are not on the list are ignored. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Table"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getThankYouQueue: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The queue. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThankYouQueue"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateThankYouQueue: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * The message
                     * @description `{name}` becomes the giver's name.
                     */
                    message: string;
                };
            };
        };
        responses: {
            /** @description The queue. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThankYouQueue"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listThankYous: {
        parameters: {
            query?: {
                status?: components["schemas"]["QueueEntryStatus"];
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of givers, the largest total first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThankYouPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getThankYou: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                giftId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The thank-you. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThankYou"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setThankYouStatus: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
                giftId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    status: components["schemas"]["QueueEntryStatus"];
                };
            };
        };
        responses: {
            /** @description The thank-you, and the queue after the change. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ThankYouChange"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getTicketCatalog: {
        parameters: {
            query?: {
                inviteToken?: string;
                discountCode?: components["schemas"]["EnteredDiscountCode"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The event and its tiers. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TicketCatalog"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getTicketSales: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The sales. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TicketSales"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listTicketTiers: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of tiers, oldest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TicketTierPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createTicketTier: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketTierInput"];
            };
        };
        responses: {
            /** @description The tier. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TicketTier"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeTicketTier: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                tierId: components["parameters"]["TierId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The tier is no longer on sale. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateTicketTier: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                tierId: components["parameters"]["TierId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketTierChanges"];
            };
        };
        responses: {
            /** @description The tier. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TicketTier"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listTickets: {
        parameters: {
            query?: {
                search?: components["parameters"]["Search"];
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                tierId: components["parameters"]["TierId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of tickets, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TicketPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    refundTicket: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
                ticketId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The refunded ticket. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Ticket"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    previewTicketRefund: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                ticketId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The consequences. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RefundPreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    transferTicket: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
                ticketId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketTransferInput"];
            };
        };
        responses: {
            /** @description The new holder's pass is on its way to them. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getTransferAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["TransferAccountResult"];
            default: components["responses"]["Error"];
        };
    };
    updateTransferAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TransferAccountChanges"];
            };
        };
        responses: {
            200: components["responses"]["TransferAccountResult"];
            default: components["responses"]["Error"];
        };
    };
    closeTransferAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The event has no open account. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getUpcomingMessages: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description What has yet to go out. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UpcomingMessages"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listVendors: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
                filter?: components["schemas"]["VendorFilter"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of vendors. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VendorPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createVendor: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VendorInput"];
            };
        };
        responses: {
            /** @description The vendor. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vendor"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getVendorTotals: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The totals. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VendorTotals"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeVendor: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                vendorId: components["parameters"]["VendorId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The vendor was removed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateVendor: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                vendorId: components["parameters"]["VendorId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VendorInput"];
            };
        };
        responses: {
            /** @description The vendor. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vendor"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    markVendorArrived: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                vendorId: components["parameters"]["VendorId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The vendor. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vendor"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    undoVendorArrival: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                vendorId: components["parameters"]["VendorId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The vendor. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Vendor"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getWallet: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The wallet. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Wallet"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    closeWallet: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The payout. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Payout"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    exportGiftList: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A streamed UTF-8 CSV file, oldest row first, with amounts in naira. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    exportStatement: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A streamed UTF-8 CSV file, oldest row first, with amounts in naira. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    startTopUp: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The checkout. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checkout"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listTransactions: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
                filter?: components["schemas"]["TransactionFilter"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of transactions, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WalletTransactionPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    startInvitationQueue: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvitationQueueInput"];
            };
        };
        responses: {
            /** @description The queue. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WhatsAppQueue"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getWhatsAppQueue: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                queueId: components["parameters"]["QueueId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The queue. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WhatsAppQueue"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateWhatsAppQueue: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                queueId: components["parameters"]["QueueId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WhatsAppQueueChanges"];
            };
        };
        responses: {
            /** @description The queue. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WhatsAppQueue"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listQueueEntries: {
        parameters: {
            query?: {
                status?: components["schemas"]["QueueEntryStatus"];
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                queueId: components["parameters"]["QueueId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of entries, in the queue's order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QueueEntryPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setQueueEntryStatus: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
                queueId: components["parameters"]["QueueId"];
                entryId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    status: components["schemas"]["QueueEntryStatus"];
                };
            };
        };
        responses: {
            /** @description The entry, and the queue after the change. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QueueEntryResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    previewGateCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: components["parameters"]["GateCodeToken"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The event and the gate. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GateCodePreview"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    claimGateCode: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path: {
                token: components["parameters"]["GateCodeToken"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GateCodeClaim"];
            };
        };
        responses: {
            /** @description The usher's session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UsherSession"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getLiveness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["ProbeResult"];
            default: components["responses"]["Error"];
        };
    };
    getHelpLinks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The links that are configured. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HelpLinks"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    uploadImage: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns what the first request created. With another body it returns 409. */
                "Idempotency-Key"?: components["parameters"]["OptionalIdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: components["requestBodies"]["FileUpload"];
        responses: {
            /** @description The image, re-encoded without metadata. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UploadedImage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getImage: {
        parameters: {
            query?: {
                /** @description The stored image when absent. */
                size?: components["schemas"]["ImageSize"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The image. */
            200: {
                headers: {
                    "Cache-Control": string;
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listInvitations: {
        parameters: {
            query?: {
                /** @description Keeps the passes to events that are published or live. */
                hasPass?: boolean;
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of invitations. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: components["parameters"]["InviteToken"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The invitation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateOwnAnswers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: components["parameters"]["InviteToken"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AnswerChanges"];
            };
        };
        responses: {
            /** @description The answers were saved. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    replyToInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: components["parameters"]["InviteToken"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReplyInput"];
            };
        };
        responses: {
            /** @description The invitation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    transferOwnTicket: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                token: components["parameters"]["InviteToken"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketRecipient"];
            };
        };
        responses: {
            /** @description The new holder's pass is on its way to them. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getSharedInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: components["parameters"]["InviteToken"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The invitation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SharedInvitation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    replyToInviteLink: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                token: components["parameters"]["InviteToken"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteLinkReplyInput"];
            };
        };
        responses: {
            /** @description The guest's personal link. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InviteLinkReply"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account was deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileChanges"];
            };
        };
        responses: {
            /** @description The user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listBlockedHosts: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of hosts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BlockedHostPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    unblockHost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The host is not blocked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    addContact: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeVerification"];
            };
        };
        responses: {
            /** @description The user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listReceivedOffers: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of offers, newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReceivedOfferPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getReceivedOffer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                offerId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The offer's status and, while it is open, its terms. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReceivedOfferState"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listOwnPayments: {
        parameters: {
            query?: {
                limit?: components["parameters"]["Limit"];
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** The payments */
                    paymentIds: string[];
                };
            };
        };
        responses: {
            /** @description A page of payments, newest first. An unpaid checkout is listed for three days. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PaymentPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    verifyFreshCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeVerification"];
            };
        };
        responses: {
            /** @description The code was verified. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getPayment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The payment. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Payment"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getNoteStack: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The notes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NoteStack"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    throwNotes: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** The number of notes */
                    thrownCount: number;
                };
            };
        };
        responses: {
            /** @description The notes were thrown. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getBuyerOrderByPayment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BuyerOrder"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    requestPayout: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PayoutInput"];
            };
        };
        responses: {
            /** @description The payout. A new one is `requested`. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Payout"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["ProbeResult"];
            default: components["responses"]["Error"];
        };
    };
    getPublicRegistry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                publicSlug: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The registry. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Registry"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createRegistryPurchase: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegistryPurchaseInput"];
            };
        };
        responses: {
            /** @description The checkout. Without enough stock the response is 409 `sold_out`. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checkout"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createShopOrder: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShopOrderInput"];
            };
        };
        responses: {
            /** @description The checkout. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checkout"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getBuyerOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: components["parameters"]["ShopOrderToken"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BuyerOrder"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    payOrderBalance: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path: {
                token: components["parameters"]["ShopOrderToken"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BalancePaymentInput"];
            };
        };
        responses: {
            /** @description The checkout. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checkout"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getSprayPage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                publicSlug: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The event's title, branding and amounts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SprayPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    startSpray: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SprayInput"];
            };
        };
        responses: {
            /** @description The checkout. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checkout"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createTicketOrder: {
        parameters: {
            query?: never;
            header: {
                /** @description A repeated key returns the first result. With another body it returns 409. */
                "Idempotency-Key": components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketOrderInput"];
            };
        };
        responses: {
            /** @description The checkout. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checkout"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getTicketOrder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TicketOrder"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    receivePaystackWebhook: {
        parameters: {
            query?: never;
            header?: {
                "X-Paystack-Signature"?: string;
                "Paystack-Signature"?: string;
            };
            path?: never;
            cookie?: never;
        };
        /** @description The signature covers the raw bytes, so the body is read only after it is verified. */
        requestBody?: {
            content: {
                "*/*": unknown;
            };
        };
        responses: {
            /** @description Every effect of the event is committed. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
}

/** The validator of each schema. */
export const validators: Record<keyof components["schemas"], v.GenericSchema> = {
    "AccessCardInput": v.object({"guestIds": v.optional(v.array(v.string())), "groupName": v.optional(v.lazy(() => validators.GroupFilter)), "tableLabel": v.optional(v.lazy(() => validators.TableFilter)), "subEventId": v.optional(v.lazy(() => validators.SubEventFilter)), "numberedCount": v.optional(v.number()), "partySize": v.optional(v.number())}),
    "AccessCardLink": v.object({"id": v.string(), "url": v.string(), "cardCount": v.number()}),
    "Activity": v.object({"id": v.string(), "kind": v.picklist(["spray","contribution","registry","ticket","shop","check_in","vendor_arrival"]), "name": v.string(), "detail": v.string(), "amountKobo": v.number(), "occurredAt": v.string()}),
    "Analytics": v.object({"guests": v.lazy(() => validators.GuestCounts), "subEventId": v.optional(v.string()), "checkpoints": v.optional(v.lazy(() => validators.CheckpointCounts)), "acceptances": v.lazy(() => validators.TimeSeries), "checkIns": v.lazy(() => validators.TimeSeries), "collectedKobo": v.number(), "hasRefunds": v.boolean(), "revenue": v.array(v.lazy(() => validators.SourceRevenue)), "giftStyle": v.lazy(() => validators.GiftStyle), "recorded": v.lazy(() => validators.RecordedTotals), "pledges": v.lazy(() => validators.PledgeTotals), "shop": v.optional(v.lazy(() => validators.ShopReport)), "tiers": v.array(v.lazy(() => validators.TierReport)), "funds": v.array(v.lazy(() => validators.FundReport)), "vendors": v.array(v.lazy(() => validators.Vendor))}),
    "Announcement": v.object({"id": v.string(), "message": v.string(), "audience": v.lazy(() => validators.AnnouncementAudience), "groupName": v.optional(v.lazy(() => validators.GroupFilter)), "tableLabel": v.optional(v.lazy(() => validators.TableFilter)), "subEventId": v.optional(v.lazy(() => validators.SubEventFilter)), "channel": v.optional(v.lazy(() => validators.AnnouncementChannel)), "reminderKind": v.optional(v.lazy(() => validators.ReminderKind)), "status": v.lazy(() => validators.AnnouncementStatus), "sendAt": v.string(), "reachedCount": v.number(), "queuedCount": v.number(), "sentCount": v.number(), "failedCount": v.number(), "unreachableCount": v.number(), "staleCount": v.number(), "createdAt": v.string()}),
    "AnnouncementAudience": v.picklist(["all","accepted","invited","checked_in","no_show"]),
    "AnnouncementChanges": v.object({"message": v.optional(v.lazy(() => validators.AnnouncementText)), "audience": v.optional(v.lazy(() => validators.AnnouncementAudience)), "segment": v.optional(v.lazy(() => validators.AnnouncementSegment)), "channel": v.optional(v.lazy(() => validators.AnnouncementChannel)), "sendAt": v.optional(v.string()), "sendNow": v.optional(v.boolean())}),
    "AnnouncementChannel": v.picklist(["sms","whatsapp","email"]),
    "AnnouncementInput": v.object({"message": v.lazy(() => validators.AnnouncementText), "audience": v.lazy(() => validators.AnnouncementAudience), "groupName": v.optional(v.lazy(() => validators.GroupFilter)), "tableLabel": v.optional(v.lazy(() => validators.TableFilter)), "subEventId": v.optional(v.lazy(() => validators.SubEventFilter)), "channel": v.lazy(() => validators.AnnouncementChannel), "sendAt": v.optional(v.string())}),
    "AnnouncementPage": v.object({"items": v.array(v.lazy(() => validators.Announcement)), "nextCursor": v.nullable(v.string())}),
    "AnnouncementPreview": v.object({"countByAudience": v.object({}), "reachedCount": v.number(), "unreachableCount": v.number(), "uninvitedCount": v.number(), "withoutPhoneCount": v.number(), "emailCount": v.number(), "smsCount": v.number(), "dailySmsLimit": v.number(), "remainingSmsCount": v.number()}),
    "AnnouncementSegment": v.object({"groupName": v.optional(v.lazy(() => validators.GroupFilter)), "tableLabel": v.optional(v.lazy(() => validators.TableFilter)), "subEventId": v.optional(v.lazy(() => validators.SubEventFilter))}),
    "AnnouncementStatus": v.picklist(["scheduled","sent","stopped"]),
    "AnnouncementText": v.string(),
    "AnswerChanges": v.object({"answers": v.lazy(() => validators.Answers)}),
    "AnswerTotals": v.object({"confirmedCount": v.number(), "questions": v.array(v.lazy(() => validators.QuestionTotals))}),
    "Answers": v.object({}),
    "AppliedDiscount": v.object({"code": v.string(), "token": v.string(), "percentOff": v.optional(v.number()), "amountOffKobo": v.optional(v.number()), "remainingUseCount": v.optional(v.number())}),
    "AskedQuestions": v.array(v.lazy(() => validators.Question)),
    "Attendance": v.object({"token": v.string(), "state": v.lazy(() => validators.InvitationState)}),
    "AttendanceRequestInput": v.object({"answers": v.optional(v.lazy(() => validators.Answers))}),
    "AudienceGuest": v.object({"id": v.string(), "name": v.string(), "phone": v.optional(v.string()), "email": v.optional(v.string()), "cause": v.optional(v.string())}),
    "AudienceGuestPage": v.object({"items": v.array(v.lazy(() => validators.AudienceGuest)), "nextCursor": v.nullable(v.string())}),
    "AudienceReach": v.picklist(["reached","unreachable","uninvited"]),
    "BalancePaymentInput": v.object({"partAmountKobo": v.optional(v.lazy(() => validators.PartAmountKobo)), "expectedAmountKobo": v.optional(v.number())}),
    "Bank": v.object({"id": v.number(), "code": v.string(), "name": v.string()}),
    "BankAccount": v.object({"bankCode": v.string(), "bankName": v.string(), "accountNumber": v.string(), "accountName": v.string()}),
    "BankAccountInput": v.object({"bankCode": v.string(), "accountNumber": v.string()}),
    "BankPage": v.object({"items": v.array(v.lazy(() => validators.Bank)), "nextCursor": v.nullable(v.string())}),
    "Basket": v.array(v.lazy(() => validators.BasketLine)),
    "BasketLine": v.object({"variantId": v.string(), "quantity": v.number()}),
    "BlockedHost": v.object({"id": v.string(), "displayName": v.string()}),
    "BlockedHostPage": v.object({"items": v.array(v.lazy(() => validators.BlockedHost)), "nextCursor": v.nullable(v.string())}),
    "BoardFund": v.object({"title": v.string(), "raisedKobo": v.optional(v.number()), "directKobo": v.optional(v.number()), "pledgedKobo": v.optional(v.number()), "receivedKobo": v.optional(v.number()), "goalKobo": v.optional(v.number()), "percentage": v.number()}),
    "BoardGift": v.object({"id": v.string(), "kind": v.picklist(["spray","contribution","registry"]), "method": v.lazy(() => validators.GiftMethod), "displayName": v.string(), "amountKobo": v.optional(v.number()), "message": v.string(), "receivedAt": v.string(), "anonymous": v.optional(v.boolean()), "hidden": v.optional(v.boolean())}),
    "BoardNotes": v.object({"count": v.number(), "noteKobo": v.optional(v.number())}),
    "BoardRound": v.object({"id": v.string(), "title": v.string(), "giftCount": v.number(), "totalKobo": v.optional(v.number())}),
    "BoardSettings": v.object({"title": v.string(), "themeColor": v.lazy(() => validators.ThemeColor), "coverPattern": v.lazy(() => validators.CoverPattern), "giftStyle": v.lazy(() => validators.GiftStyle), "publicSlug": v.string(), "giftUrl": v.string(), "isGiftingOpen": v.boolean(), "restriction": v.optional(v.lazy(() => validators.Restriction)), "transferAccount": v.optional(v.lazy(() => validators.TransferDetails)), "isSprayingOpen": v.boolean(), "hideAmounts": v.boolean(), "hideLeaderboard": v.boolean()}),
    "BoardSnapshot": v.object({"totalKobo": v.optional(v.number()), "giftCount": v.number(), "sprayCount": v.number(), "gifts": v.array(v.lazy(() => validators.BoardGift)), "leaderboard": v.optional(v.array(v.lazy(() => validators.LeaderboardEntry))), "fund": v.optional(v.lazy(() => validators.BoardFund)), "round": v.optional(v.lazy(() => validators.BoardRound)), "settings": v.lazy(() => validators.BoardSettings)}),
    "BoardUpdate": v.object({"totalKobo": v.optional(v.number()), "giftCount": v.number(), "sprayCount": v.number(), "gifts": v.array(v.lazy(() => validators.BoardGift)), "leaderboard": v.optional(v.array(v.lazy(() => validators.LeaderboardEntry))), "fund": v.optional(v.lazy(() => validators.BoardFund)), "round": v.optional(v.lazy(() => validators.BoardRound))}),
    "BulkGuestResult": v.object({"changedCount": v.number()}),
    "BuyerOrder": v.object({"order": v.lazy(() => validators.ShopOrder), "payments": v.array(v.lazy(() => validators.OrderPayment)), "refunds": v.array(v.lazy(() => validators.PaymentRefund)), "collectionPoints": v.array(v.lazy(() => validators.CollectionPoint)), "allowsPartPayment": v.boolean(), "restriction": v.optional(v.lazy(() => validators.Restriction)), "eventTitle": v.string(), "themeColor": v.lazy(() => validators.ThemeColor), "coverPattern": v.lazy(() => validators.CoverPattern)}),
    "CancellationPreview": v.object({"reachableGuestCount": v.number(), "unreachableGuestCount": v.number(), "ticketCount": v.number(), "ticketRefundKobo": v.number(), "shopOrderCount": v.number(), "shopRefundKobo": v.number(), "handBackKobo": v.number(), "walletDebitKobo": v.number(), "unfundedDebitKobo": v.number(), "shortfallKobo": v.number(), "giftKobo": v.number()}),
    "Checkout": v.object({"paymentId": v.string(), "checkoutUrl": v.string()}),
    "Checkpoint": v.object({"id": v.string(), "name": v.string(), "kind": v.lazy(() => validators.CheckpointKind), "subEventId": v.string(), "isForEveryone": v.boolean(), "groupNames": v.array(v.string()), "tierIds": v.array(v.string())}),
    "CheckpointCount": v.object({"id": v.string(), "name": v.string(), "kind": v.lazy(() => validators.CheckpointKind), "admittedCount": v.number(), "expectedCount": v.number()}),
    "CheckpointCounts": v.array(v.lazy(() => validators.CheckpointCount)),
    "CheckpointInput": v.object({"name": v.optional(v.string()), "kind": v.optional(v.lazy(() => validators.CheckpointKind)), "subEventId": v.optional(v.string()), "isForEveryone": v.optional(v.boolean()), "groupNames": v.optional(v.array(v.string())), "tierIds": v.optional(v.array(v.string()))}),
    "CheckpointKind": v.picklist(["entry","per_person","per_party","re_entry"]),
    "CheckpointPage": v.object({"items": v.array(v.lazy(() => validators.Checkpoint)), "orderCheckpoint": v.optional(v.lazy(() => validators.OrderCheckpoint)), "nextCursor": v.nullable(v.string())}),
    "ChoiceTotal": v.object({"answer": v.string(), "guestCount": v.number(), "peopleCount": v.number()}),
    "ClosingAccountLink": v.object({"url": v.string()}),
    "CodeVerification": v.object({"phone": v.optional(v.string()), "email": v.optional(v.string()), "code": v.string()}),
    "CollectionAddress": v.string(),
    "CollectionConflict": v.object({"id": v.string(), "number": v.number(), "buyerName": v.string(), "kind": v.lazy(() => validators.CollectionConflictKind), "scans": v.array(v.lazy(() => validators.GuestScan))}),
    "CollectionConflictDismissal": v.object({"scanIds": v.array(v.string())}),
    "CollectionConflictKind": v.picklist(["collected_after_refund","collected_twice","collected_owing"]),
    "CollectionConflictPage": v.object({"items": v.array(v.lazy(() => validators.CollectionConflict)), "nextCursor": v.nullable(v.string())}),
    "CollectionPoint": v.object({"address": v.string(), "times": v.string(), "productNames": v.array(v.string())}),
    "CollectionTimes": v.string(),
    "CommandCenter": v.object({"status": v.lazy(() => validators.EventStatus), "health": v.lazy(() => validators.Health), "healthIssues": v.array(v.lazy(() => validators.HealthIssue)), "subEventId": v.optional(v.string()), "hasSubEventStarted": v.optional(v.boolean()), "checkpoints": v.optional(v.lazy(() => validators.CheckpointCounts)), "confirmedCount": v.number(), "checkedInCount": v.number(), "attendanceCount": v.number(), "expectedAttendanceCount": v.number(), "noShowCount": v.number(), "vendorCount": v.number(), "vendorArrivedCount": v.number(), "expectedVendors": v.array(v.lazy(() => validators.Vendor)), "collectedKobo": v.number(), "sprayedKobo": v.number(), "sprayCount": v.number(), "giftStyle": v.lazy(() => validators.GiftStyle), "activity": v.array(v.lazy(() => validators.Activity))}),
    "CompanyName": v.string(),
    "ComplimentaryTickets": v.object({"id": v.string(), "tickets": v.array(v.lazy(() => validators.Ticket)), "isHolderUnreachable": v.boolean()}),
    "ComplimentaryTicketsInput": v.object({"tierId": v.string(), "name": v.string(), "phone": v.optional(v.string()), "email": v.optional(v.string()), "quantity": v.number()}),
    "Contact": v.object({"phone": v.optional(v.string()), "email": v.optional(v.string())}),
    "ContributionInput": v.object({"publicSlug": v.string(), "fundId": v.string(), "amountKobo": v.number(), "displayName": v.optional(v.lazy(() => validators.GiverName)), "anonymous": v.optional(v.boolean()), "message": v.optional(v.lazy(() => validators.GiverMessage)), "payerEmail": v.optional(v.string()), "inviteToken": v.optional(v.lazy(() => validators.GiverInviteToken))}),
    "CoverPattern": v.picklist(["adire-rings","aso-oke-stripe","adire-grid","gele-fan","akwete-weave","arewa-knot","lace","pinstripe"]),
    "Dashboard": v.object({"health": v.lazy(() => validators.Health), "guests": v.lazy(() => validators.GuestCounts), "currentSubEvent": v.optional(v.lazy(() => validators.SubEventAttendance)), "checkpoints": v.optional(v.lazy(() => validators.CheckpointCounts)), "ticketsSold": v.number(), "ticketCapacity": v.number(), "sprayedKobo": v.number(), "sprayCount": v.number(), "giftStyle": v.lazy(() => validators.GiftStyle), "giftedKobo": v.number(), "fundCount": v.number(), "registryItemCount": v.number(), "vendorCount": v.number(), "vendorArrivedCount": v.number(), "staffCount": v.number(), "checkerCount": v.number(), "availableKobo": v.number(), "hasBankAccount": v.boolean(), "awaitedReplyCount": v.number(), "oldestRequestAt": v.optional(v.string()), "seating": v.lazy(() => validators.SeatingSummary), "scheduledMessageCount": v.number(), "nextMessageAt": v.optional(v.string()), "sentMessageCount": v.number(), "giftCount": v.number(), "recordedGiftCount": v.number(), "recordedKobo": v.number(), "vendorOwedCount": v.number(), "vendorOwedKobo": v.number(), "pendingKobo": v.number(), "owedRefundKobo": v.number(), "questionCount": v.number(), "shop": v.optional(v.lazy(() => validators.ShopSummary)), "wrapUp": v.optional(v.lazy(() => validators.WrapUp))}),
    "DeviceReport": v.object({"isScannerOpen": v.boolean(), "checkpointId": v.optional(v.string()), "queuedCount": v.number(), "oldestQueuedAt": v.optional(v.string())}),
    "DiscountAmountOffKobo": v.number(),
    "DiscountCode": v.object({"id": v.string(), "eventId": v.string(), "code": v.string(), "percentOff": v.optional(v.number()), "amountOffKobo": v.optional(v.number()), "maxUses": v.optional(v.number()), "tierIds": v.lazy(() => validators.DiscountTierIds), "expiresAt": v.optional(v.string()), "status": v.lazy(() => validators.DiscountCodeStatus), "useCount": v.number(), "reservedCount": v.number(), "revenueKobo": v.number(), "token": v.string(), "url": v.string()}),
    "DiscountCodeChanges": v.object({"code": v.optional(v.lazy(() => validators.DiscountCodeText)), "percentOff": v.optional(v.lazy(() => validators.DiscountPercentOff)), "amountOffKobo": v.optional(v.lazy(() => validators.DiscountAmountOffKobo)), "maxUses": v.optional(v.lazy(() => validators.DiscountMaxUses)), "tierIds": v.optional(v.lazy(() => validators.DiscountTierIds)), "expiresAt": v.optional(v.string()), "clearDiscount": v.optional(v.boolean()), "clearMaxUses": v.optional(v.boolean()), "clearExpiry": v.optional(v.boolean()), "isArchived": v.optional(v.boolean())}),
    "DiscountCodeInput": v.object({"code": v.lazy(() => validators.DiscountCodeText), "percentOff": v.optional(v.lazy(() => validators.DiscountPercentOff)), "amountOffKobo": v.optional(v.lazy(() => validators.DiscountAmountOffKobo)), "maxUses": v.optional(v.lazy(() => validators.DiscountMaxUses)), "tierIds": v.optional(v.lazy(() => validators.DiscountTierIds)), "expiresAt": v.optional(v.string())}),
    "DiscountCodePage": v.object({"items": v.array(v.lazy(() => validators.DiscountCode)), "nextCursor": v.nullable(v.string())}),
    "DiscountCodeStatus": v.picklist(["active","used_up","expired","archived"]),
    "DiscountCodeText": v.string(),
    "DiscountLink": v.object({"eventId": v.string(), "needsInvitation": v.boolean(), "code": v.optional(v.string())}),
    "DiscountMaxUses": v.number(),
    "DiscountPercentOff": v.number(),
    "DiscountTierIds": v.array(v.string()),
    "DiscoveredEvent": v.intersect([v.lazy(() => validators.Event), v.object({"attendance": v.optional(v.lazy(() => validators.Attendance)), "questions": v.optional(v.lazy(() => validators.AskedQuestions))})]),
    "DiscoveredEventPage": v.object({"items": v.array(v.lazy(() => validators.DiscoveredEvent)), "nextCursor": v.nullable(v.string())}),
    "EnteredDiscountCode": v.string(),
    "Error": v.object({"code": v.string(), "message": v.string(), "fields": v.optional(v.object({}))}),
    "Event": v.object({"id": v.string(), "hostId": v.string(), "title": v.string(), "type": v.lazy(() => validators.EventType), "startAt": v.string(), "endAt": v.string(), "venue": v.string(), "description": v.string(), "invitationMessage": v.string(), "schedule": v.array(v.lazy(() => validators.ScheduleItem)), "subEvents": v.optional(v.array(v.lazy(() => validators.SubEventSummary))), "hostedBy": v.optional(v.string()), "replyBy": v.optional(v.string()), "isPastReplyBy": v.optional(v.boolean()), "livestreamUrl": v.optional(v.string()), "coverImageId": v.optional(v.string()), "coverUrl": v.optional(v.string()), "coverWidth": v.optional(v.number()), "coverHeight": v.optional(v.number()), "coverPattern": v.lazy(() => validators.CoverPattern), "themeColor": v.lazy(() => validators.ThemeColor), "visibility": v.lazy(() => validators.Visibility), "requireApproval": v.boolean(), "requireTicket": v.boolean(), "status": v.lazy(() => validators.EventStatus), "currency": v.string(), "createdAt": v.string(), "role": v.lazy(() => validators.Role), "permissions": v.array(v.lazy(() => validators.Permission)), "responsibility": v.optional(v.string()), "allowedActions": v.array(v.lazy(() => validators.EventAction)), "restriction": v.lazy(() => validators.Restriction)}),
    "EventAction": v.picklist(["publish","start","end","cancel","delete","edit","show_to_guests","invite","announce","reply","request","sell_tickets","issue_tickets","sell_products","settle_orders","spray","give","credit_gifts","record_gifts","scan","record_scans","count_no_shows","close_wallet"]),
    "EventChange": v.object({"topics": v.array(v.lazy(() => validators.Topic))}),
    "EventInput": v.object({"title": v.optional(v.string()), "type": v.optional(v.lazy(() => validators.EventType)), "startAt": v.optional(v.string()), "endAt": v.optional(v.string()), "venue": v.optional(v.string()), "description": v.optional(v.string()), "invitationMessage": v.optional(v.string()), "schedule": v.optional(v.array(v.lazy(() => validators.ScheduleItem))), "hostedBy": v.optional(v.string()), "replyBy": v.optional(v.string()), "livestreamUrl": v.optional(v.string()), "coverImageId": v.optional(v.string()), "coverPattern": v.optional(v.lazy(() => validators.CoverPattern)), "themeColor": v.optional(v.lazy(() => validators.ThemeColor)), "visibility": v.optional(v.lazy(() => validators.Visibility)), "requireApproval": v.optional(v.boolean()), "requireTicket": v.optional(v.boolean())}),
    "EventLinks": v.object({"hasTickets": v.boolean(), "hasShop": v.optional(v.boolean()), "hasSpray": v.boolean(), "giftStyle": v.lazy(() => validators.GiftStyle), "hasGifts": v.boolean(), "leadFund": v.optional(v.lazy(() => validators.Fund)), "hasBoard": v.boolean(), "publicSlug": v.string()}),
    "EventPage": v.object({"items": v.array(v.lazy(() => validators.Event)), "nextCursor": v.nullable(v.string())}),
    "EventReportInput": v.object({"reason": v.lazy(() => validators.ReportReason), "details": v.optional(v.string()), "blockHost": v.optional(v.boolean()), "inviteToken": v.optional(v.string())}),
    "EventStatus": v.picklist(["draft","published","live","ended","cancelled"]),
    "EventType": v.picklist(["wedding","traditional","birthday","religious","conference","corporate","community","fundraiser","other"]),
    "ExpectedAmount": v.number(),
    "Fund": v.object({"id": v.string(), "eventId": v.string(), "title": v.string(), "description": v.string(), "goalKobo": v.optional(v.number()), "raisedKobo": v.optional(v.number()), "directKobo": v.optional(v.number()), "pledgedKobo": v.optional(v.number()), "receivedKobo": v.optional(v.number()), "percentage": v.number(), "showsDirectAndPledged": v.optional(v.boolean()), "isFeatured": v.boolean(), "isArchived": v.boolean()}),
    "FundChanges": v.object({"title": v.optional(v.lazy(() => validators.FundTitle)), "description": v.optional(v.lazy(() => validators.FundDescription)), "goalKobo": v.optional(v.lazy(() => validators.FundGoalKobo)), "isFeatured": v.optional(v.boolean()), "showsDirectAndPledged": v.optional(v.boolean()), "isArchived": v.optional(v.boolean())}),
    "FundDescription": v.string(),
    "FundGoalKobo": v.number(),
    "FundInput": v.object({"title": v.lazy(() => validators.FundTitle), "description": v.optional(v.lazy(() => validators.FundDescription)), "goalKobo": v.lazy(() => validators.FundGoalKobo), "isFeatured": v.optional(v.boolean()), "showsDirectAndPledged": v.optional(v.boolean())}),
    "FundOption": v.object({"id": v.string(), "title": v.string(), "isFeatured": v.boolean(), "isArchived": v.boolean()}),
    "FundReport": v.object({"id": v.string(), "title": v.string(), "raisedKobo": v.number(), "directKobo": v.optional(v.number()), "pledgedKobo": v.optional(v.number()), "goalKobo": v.number()}),
    "FundTitle": v.string(),
    "GateCode": v.object({"id": v.string(), "url": v.string(), "status": v.lazy(() => validators.GateCodeStatus), "expiresInSeconds": v.number()}),
    "GateCodeClaim": v.object({"name": v.string()}),
    "GateCodeInput": v.object({"gateName": v.string(), "checkpointId": v.optional(v.string())}),
    "GateCodePreview": v.object({"status": v.lazy(() => validators.GateCodeStatus), "eventId": v.string(), "eventTitle": v.string(), "themeColor": v.lazy(() => validators.ThemeColor), "coverPattern": v.lazy(() => validators.CoverPattern), "gateName": v.string(), "checkpointName": v.optional(v.string()), "canAlreadyScan": v.boolean()}),
    "GateCodeStatus": v.picklist(["open","used","expired"]),
    "Gift": v.object({"id": v.string(), "eventId": v.string(), "kind": v.lazy(() => validators.GiftKind), "method": v.lazy(() => validators.GiftMethod), "status": v.lazy(() => validators.GiftStatus), "amountKobo": v.number(), "feeKobo": v.number(), "netKobo": v.number(), "refundedKobo": v.number(), "quantity": v.number(), "anonymous": v.boolean(), "displayName": v.optional(v.string()), "message": v.optional(v.string()), "hidden": v.boolean(), "isNameHidden": v.boolean(), "isHiddenByGiver": v.boolean(), "reference": v.string(), "createdAt": v.string(), "fundId": v.optional(v.string()), "registryItemId": v.optional(v.string()), "purposeTitle": v.optional(v.string()), "roundId": v.optional(v.string()), "roundTitle": v.optional(v.string()), "guestId": v.optional(v.string()), "pledgeId": v.optional(v.string()), "thankedAt": v.optional(v.string()), "description": v.optional(v.string()), "note": v.optional(v.string()), "recordedByName": v.optional(v.string()), "voidedAt": v.optional(v.string()), "voidedByName": v.optional(v.string()), "voidReason": v.optional(v.string())}),
    "GiftChanges": v.object({"hidden": v.boolean()}),
    "GiftKind": v.picklist(["spray","contribution","registry","general"]),
    "GiftMethod": v.picklist(["checkout","bank_transfer","cash","transfer","cheque","item"]),
    "GiftOptions": v.object({"giftStyle": v.lazy(() => validators.GiftStyle), "funds": v.array(v.lazy(() => validators.FundOption)), "rounds": v.array(v.lazy(() => validators.RoundOption))}),
    "GiftPage": v.object({"items": v.array(v.lazy(() => validators.Gift)), "nextCursor": v.nullable(v.string())}),
    "GiftSource": v.picklist(["paid","recorded"]),
    "GiftStatus": v.picklist(["succeeded","refunded","recorded","voided"]),
    "GiftStyle": v.picklist(["festive","calm"]),
    "GiftTotals": v.object({"paidCount": v.number(), "paidKobo": v.number(), "recordedCount": v.number(), "cashKobo": v.number(), "transferKobo": v.number(), "chequeKobo": v.number(), "itemCount": v.number(), "pledgeCount": v.number(), "pledgedKobo": v.number()}),
    "GiverInviteToken": v.string(),
    "GiverMessage": v.string(),
    "GiverName": v.string(),
    "GiverSuggestion": v.object({"id": v.string(), "name": v.string(), "groupName": v.string(), "tableLabel": v.string()}),
    "GiverSuggestionPage": v.object({"items": v.array(v.lazy(() => validators.GiverSuggestion)), "nextCursor": v.nullable(v.string())}),
    "GroupFilter": v.string(),
    "GroupRename": v.object({"groupName": v.string(), "newName": v.string()}),
    "Guest": v.object({"id": v.string(), "eventId": v.string(), "name": v.string(), "phone": v.optional(v.string()), "email": v.optional(v.string()), "rsvp": v.lazy(() => validators.Rsvp), "repliedAt": v.optional(v.string()), "partySize": v.number(), "maxPartySize": v.number(), "groupName": v.string(), "tableLabel": v.string(), "seatCount": v.optional(v.number()), "note": v.optional(v.string()), "inviteUrl": v.string(), "inviteStatus": v.lazy(() => validators.InviteStatus), "inviteChannel": v.optional(v.lazy(() => validators.InviteChannel)), "inviteError": v.optional(v.string()), "inviteSentAt": v.optional(v.string()), "passCode": v.optional(v.string()), "cardNumber": v.optional(v.number()), "needsTicket": v.boolean(), "ticketId": v.optional(v.string()), "ticketTierName": v.optional(v.string()), "isRefunded": v.boolean(), "checkedInAt": v.optional(v.string()), "checkedInBy": v.optional(v.string()), "admittedCount": v.number(), "answers": v.optional(v.lazy(() => validators.Answers)), "subEventReplies": v.optional(v.lazy(() => validators.SubEventReplies))}),
    "GuestAnswer": v.object({"id": v.string(), "name": v.string(), "answer": v.string()}),
    "GuestAnswerPage": v.object({"items": v.array(v.lazy(() => validators.GuestAnswer)), "nextCursor": v.nullable(v.string())}),
    "GuestChanges": v.object({"name": v.optional(v.string()), "phone": v.optional(v.string()), "email": v.optional(v.string()), "maxPartySize": v.optional(v.number()), "partySize": v.optional(v.number()), "groupName": v.optional(v.string()), "tableLabel": v.optional(v.string()), "note": v.optional(v.string()), "subEventInvitations": v.optional(v.lazy(() => validators.SubEventInvitations)), "rsvp": v.optional(v.lazy(() => validators.Rsvp)), "answers": v.optional(v.lazy(() => validators.Answers)), "subEventReplies": v.optional(v.lazy(() => validators.SubEventReplies))}),
    "GuestCounts": v.object({"all": v.number(), "invited": v.number(), "accepted": v.number(), "declined": v.number(), "pendingRequest": v.number(), "checkedIn": v.number(), "noShow": v.number(), "notSent": v.number(), "inviteFailed": v.number(), "expectedPeople": v.number(), "admittedPeople": v.number()}),
    "GuestDetailName": v.picklist(["name","phone","email","maxPartySize","groupName","tableLabel","note"]),
    "GuestFilter": v.picklist(["all","invited","accepted","declined","pending_request","checked_in","no_show","not_sent","invite_failed"]),
    "GuestGroup": v.object({"name": v.string(), "guestCount": v.number(), "seatCount": v.number()}),
    "GuestGroupList": v.object({"groups": v.array(v.lazy(() => validators.GuestGroup))}),
    "GuestIdList": v.object({"guestIds": v.array(v.string())}),
    "GuestImport": v.object({"createdCount": v.number(), "updatedCount": v.number(), "rows": v.array(v.lazy(() => validators.ImportRow)), "sheets": v.array(v.lazy(() => validators.ImportSheet)), "columns": v.array(v.lazy(() => validators.ImportColumn)), "notes": v.array(v.string()), "reviewToken": v.string()}),
    "GuestInput": v.object({"name": v.string(), "phone": v.optional(v.string()), "email": v.optional(v.string()), "maxPartySize": v.optional(v.number()), "groupName": v.optional(v.string()), "tableLabel": v.optional(v.string()), "note": v.optional(v.string()), "subEventInvitations": v.optional(v.lazy(() => validators.SubEventInvitations)), "rsvp": v.optional(v.picklist(["invited","accepted"]))}),
    "GuestPage": v.object({"items": v.array(v.lazy(() => validators.Guest)), "nextCursor": v.nullable(v.string())}),
    "GuestScan": v.object({"id": v.string(), "checkpointId": v.optional(v.string()), "scannedAt": v.string(), "checkerName": v.string(), "admittedCount": v.optional(v.number()), "voidedAt": v.optional(v.string())}),
    "Handover": v.object({"balanceKobo": v.number(), "bankAccount": v.optional(v.lazy(() => validators.BankAccount)), "refusal": v.optional(v.string()), "offer": v.optional(v.lazy(() => validators.SentOffer))}),
    "HandoverInput": v.object({"phone": v.optional(v.string()), "email": v.optional(v.string()), "name": v.optional(v.string())}),
    "HandoverStatus": v.picklist(["open","accepted","declined","cancelled","expired"]),
    "Health": v.picklist(["green","amber","red"]),
    "HealthIssue": v.object({"code": v.picklist(["event_cancelled","unsynced_scans","silent_scanner","payment_failures"]), "deviceId": v.optional(v.string()), "checkerName": v.optional(v.string()), "since": v.optional(v.string()), "queuedCount": v.optional(v.number()), "failedCount": v.optional(v.number()), "attemptCount": v.optional(v.number())}),
    "HelpLinks": v.object({"termsUrl": v.optional(v.string()), "privacyUrl": v.optional(v.string()), "supportUrl": v.optional(v.string())}),
    "HiddenName": v.object({"id": v.string(), "displayName": v.string()}),
    "HiddenNamePage": v.object({"items": v.array(v.lazy(() => validators.HiddenName)), "nextCursor": v.nullable(v.string())}),
    "HolderContact": v.string(),
    "HolderName": v.string(),
    "HostContact": v.object({"phone": v.optional(v.string())}),
    "HostUpdate": v.object({"id": v.string(), "message": v.string(), "sentAt": v.string()}),
    "ImageSize": v.picklist(["thumbnail","small","medium","large","preview"]),
    "ImportAction": v.picklist(["add","update","skip"]),
    "ImportChange": v.object({"field": v.lazy(() => validators.GuestDetailName), "from": v.string(), "to": v.string()}),
    "ImportChoices": v.object({"sheets": v.optional(v.array(v.string())), "columns": v.optional(v.object({})), "subEventColumns": v.optional(v.object({})), "corrections": v.optional(v.object({})), "actions": v.optional(v.object({})), "reviewToken": v.optional(v.string())}),
    "ImportColumn": v.object({"key": v.string(), "label": v.string(), "samples": v.array(v.string()), "sheetNames": v.array(v.string()), "field": v.lazy(() => validators.ImportField), "subEventColumn": v.optional(v.lazy(() => validators.SubEventColumn)), "isUncertain": v.boolean()}),
    "ImportCorrection": v.object({"name": v.optional(v.string()), "phone": v.optional(v.string()), "email": v.optional(v.string()), "maxPartySize": v.optional(v.number()), "groupName": v.optional(v.string()), "tableLabel": v.optional(v.string()), "note": v.optional(v.string())}),
    "ImportField": v.picklist(["name","first_name","middle_name","last_name","title","phone","email","party_size","companions","group","table","note","guest_id","ignored"]),
    "ImportMatch": v.object({"guestId": v.optional(v.string()), "name": v.string(), "isRemoved": v.boolean(), "changes": v.array(v.lazy(() => validators.ImportChange)), "previousSubEventTitles": v.optional(v.array(v.string()))}),
    "ImportRow": v.object({"key": v.string(), "sheetName": v.optional(v.string()), "rowNumber": v.number(), "name": v.string(), "phone": v.string(), "email": v.string(), "maxPartySize": v.number(), "groupName": v.string(), "tableLabel": v.string(), "note": v.string(), "subEventTitles": v.optional(v.array(v.string())), "status": v.lazy(() => validators.ImportRowStatus), "message": v.string(), "invalidField": v.optional(v.lazy(() => validators.GuestDetailName)), "match": v.optional(v.lazy(() => validators.ImportMatch))}),
    "ImportRowStatus": v.picklist(["valid","updated","duplicate","possible_duplicate","invalid"]),
    "ImportSheet": v.object({"name": v.string(), "rowCount": v.number(), "isSelected": v.boolean()}),
    "Invitation": v.object({"id": v.string(), "token": v.string(), "state": v.lazy(() => validators.InvitationState), "event": v.lazy(() => validators.Event), "guest": v.lazy(() => validators.Guest), "hostName": v.optional(v.string()), "partySizeLimit": v.optional(v.number()), "checkedInSubEventIds": v.optional(v.array(v.string())), "updates": v.optional(v.array(v.lazy(() => validators.HostUpdate))), "links": v.optional(v.lazy(() => validators.EventLinks)), "refundStatus": v.optional(v.lazy(() => validators.RefundStatus)), "questions": v.optional(v.lazy(() => validators.AskedQuestions))}),
    "InvitationPage": v.object({"items": v.array(v.lazy(() => validators.Invitation)), "nextCursor": v.nullable(v.string())}),
    "InvitationProgress": v.object({"queuedCount": v.number(), "sentCount": v.number(), "failedCount": v.number(), "isDelayed": v.boolean(), "unsentWithPhoneCount": v.number(), "unsentWithEmailCount": v.number()}),
    "InvitationQueueInput": v.object({"guestIds": v.optional(v.array(v.string())), "groupName": v.optional(v.lazy(() => validators.GroupFilter)), "tableLabel": v.optional(v.lazy(() => validators.TableFilter)), "subEventId": v.optional(v.lazy(() => validators.SubEventFilter)), "message": v.optional(v.string())}),
    "InvitationState": v.picklist(["invited","going","checked_in","declined","awaiting_approval","awaiting_ticket","rejected","refunded","cancelled","ended"]),
    "InviteChannel": v.picklist(["sms","email","whatsapp"]),
    "InviteLink": v.object({"id": v.string(), "eventId": v.string(), "token": v.string(), "url": v.string(), "shareText": v.string(), "whatsAppUrl": v.string(), "isMain": v.boolean(), "groupName": v.string(), "seatLimit": v.optional(v.number()), "maxPartySize": v.number(), "requireApproval": v.boolean(), "isClosed": v.boolean(), "takenSeatCount": v.number(), "pendingSeatCount": v.number()}),
    "InviteLinkChanges": v.object({"groupName": v.optional(v.string()), "seatLimit": v.optional(v.number()), "maxPartySize": v.optional(v.number()), "requireApproval": v.optional(v.boolean()), "isClosed": v.optional(v.boolean())}),
    "InviteLinkInput": v.object({"groupName": v.optional(v.string()), "seatLimit": v.optional(v.number()), "maxPartySize": v.optional(v.number()), "requireApproval": v.optional(v.boolean())}),
    "InviteLinkPage": v.object({"items": v.array(v.lazy(() => validators.InviteLink)), "nextCursor": v.nullable(v.string())}),
    "InviteLinkReply": v.object({"inviteUrl": v.string(), "token": v.string(), "state": v.lazy(() => validators.InvitationState)}),
    "InviteLinkReplyInput": v.object({"name": v.string(), "phone": v.optional(v.string()), "email": v.optional(v.string()), "rsvp": v.lazy(() => validators.InviteLinkRsvp), "partySize": v.optional(v.number()), "code": v.optional(v.string()), "subEventReplies": v.optional(v.lazy(() => validators.SubEventReplies)), "answers": v.optional(v.lazy(() => validators.Answers))}),
    "InviteLinkRsvp": v.picklist(["accepted","declined"]),
    "InviteStatus": v.picklist(["not_sent","queued","sent","failed"]),
    "LeaderboardEntry": v.object({"displayName": v.string(), "honorific": v.optional(v.string()), "totalKobo": v.optional(v.number())}),
    "ManualShopOrderInput": v.object({"lines": v.lazy(() => validators.Basket), "buyerName": v.string(), "buyerPhone": v.optional(v.string()), "payerEmail": v.optional(v.string()), "guestId": v.optional(v.string()), "payment": v.optional(v.lazy(() => validators.RecordedPaymentInput))}),
    "McLink": v.object({"url": v.string()}),
    "MessageChannel": v.picklist(["sms","email"]),
    "MessageCounts": v.object({"queuedCount": v.number(), "sentCount": v.number(), "failedCount": v.number(), "unreachableCount": v.number(), "staleCount": v.number(), "isArchived": v.optional(v.boolean())}),
    "MessageOutcome": v.object({"id": v.string(), "status": v.lazy(() => validators.MessageStatus), "cause": v.optional(v.string()), "recipient": v.optional(v.string()), "guestName": v.string(), "guest": v.optional(v.lazy(() => validators.Guest))}),
    "MessageOutcomePage": v.object({"items": v.array(v.lazy(() => validators.MessageOutcome)), "nextCursor": v.nullable(v.string())}),
    "MessageStatus": v.picklist(["queued","sent","failed","unreachable","stale"]),
    "NoteStack": v.object({"event": v.lazy(() => validators.SprayEvent), "amountKobo": v.number(), "displayName": v.optional(v.string()), "hidden": v.optional(v.boolean()), "noteCount": v.number(), "noteKobo": v.number(), "thrownCount": v.number(), "publicSlug": v.optional(v.string())}),
    "NoticeBatch": v.object({"id": v.string(), "kind": v.picklist(["cancellation","pass","approval"]), "counts": v.lazy(() => validators.MessageCounts)}),
    "NoticeBatchPage": v.object({"items": v.array(v.lazy(() => validators.NoticeBatch)), "nextCursor": v.nullable(v.string())}),
    "OfferTerms": v.object({"offer": v.lazy(() => validators.ReceivedOffer), "balanceKobo": v.number(), "refusal": v.optional(v.string())}),
    "OrderCheckpoint": v.object({"id": v.string(), "name": v.string()}),
    "OrderDeadline": v.string(),
    "OrderHandBackInput": v.object({"amountKobo": v.number()}),
    "OrderPayment": v.object({"id": v.string(), "method": v.picklist(["online","cash","transfer"]), "amountKobo": v.number(), "receivedAt": v.string(), "recordedByName": v.optional(v.string()), "handedBackKobo": v.number(), "voidedAt": v.optional(v.string()), "voidReason": v.optional(v.string())}),
    "OrderPaymentVoidInput": v.object({"reason": v.string()}),
    "OwedRefund": v.object({"id": v.string(), "payerName": v.string(), "amountKobo": v.number(), "status": v.lazy(() => validators.RefundStatus), "createdAt": v.string()}),
    "OwedRefundPage": v.object({"items": v.array(v.lazy(() => validators.OwedRefund)), "nextCursor": v.nullable(v.string())}),
    "PartAmountKobo": v.number(),
    "Payment": v.object({"id": v.string(), "status": v.lazy(() => validators.PaymentStatus), "amountKobo": v.number(), "kind": v.lazy(() => validators.PaymentKind), "eventTitle": v.string(), "hostName": v.optional(v.string()), "purpose": v.optional(v.string()), "order": v.optional(v.lazy(() => validators.ReceiptOrder)), "giftStyle": v.optional(v.lazy(() => validators.GiftStyle)), "providerRef": v.string(), "receiptUrl": v.string(), "checkoutUrl": v.optional(v.string()), "originUrl": v.optional(v.string()), "isInProgress": v.boolean(), "declineReason": v.optional(v.string()), "refusalReason": v.optional(v.lazy(() => validators.RefusalReason)), "returnReason": v.optional(v.lazy(() => validators.ReturnReason)), "refunds": v.array(v.lazy(() => validators.PaymentRefund)), "createdAt": v.string(), "completedAt": v.optional(v.string())}),
    "PaymentKind": v.picklist(["spray","contribution","registry","ticket","shop","top_up"]),
    "PaymentPage": v.object({"items": v.array(v.lazy(() => validators.Payment)), "nextCursor": v.nullable(v.string())}),
    "PaymentRefund": v.object({"amountKobo": v.number(), "status": v.lazy(() => validators.RefundStatus)}),
    "PaymentStatus": v.picklist(["pending","succeeded","failed"]),
    "Payout": v.object({"id": v.string(), "eventId": v.string(), "amountKobo": v.number(), "bankCode": v.string(), "bankName": v.string(), "accountNumber": v.string(), "accountName": v.string(), "status": v.lazy(() => validators.PayoutStatus), "cause": v.optional(v.string()), "createdAt": v.string(), "completedAt": v.optional(v.string())}),
    "PayoutInput": v.object({"eventId": v.string(), "amountKobo": v.number()}),
    "PayoutStatus": v.picklist(["requested","processing","paid","failed"]),
    "Permission": v.picklist(["view_event","manage_event","manage_guests","manage_staff","scan_passes","mark_vendors","manage_vendors","manage_tickets","manage_shop","manage_orders","manage_gifts","view_gift_book","record_gifts","view_wallet","manage_payouts","view_reports"]),
    "Picture": v.object({"base64": v.string()}),
    "Pledge": v.object({"id": v.string(), "eventId": v.string(), "displayName": v.string(), "amountKobo": v.number(), "paidKobo": v.number(), "writtenOffKobo": v.number(), "balanceKobo": v.number(), "status": v.lazy(() => validators.PledgeStatus), "fundId": v.optional(v.string()), "fundTitle": v.optional(v.string()), "guestId": v.optional(v.string()), "phone": v.optional(v.string()), "dueAt": v.optional(v.string()), "isOverdue": v.boolean(), "isReminderOn": v.boolean(), "remindAt": v.optional(v.string()), "payUrl": v.string(), "createdAt": v.string(), "payments": v.optional(v.array(v.lazy(() => validators.PledgePayment))), "lastReminder": v.optional(v.lazy(() => validators.ReminderOutcome)), "whatsAppUrl": v.optional(v.string()), "restriction": v.optional(v.lazy(() => validators.Restriction))}),
    "PledgeAmountKobo": v.number(),
    "PledgeChanges": v.object({"displayName": v.optional(v.lazy(() => validators.PledgeName)), "amountKobo": v.optional(v.lazy(() => validators.PledgeAmountKobo)), "fundId": v.optional(v.string()), "guestId": v.optional(v.string()), "phone": v.optional(v.lazy(() => validators.PledgePhone)), "dueAt": v.optional(v.string()), "isReminderOn": v.optional(v.boolean()), "isWrittenOff": v.optional(v.boolean())}),
    "PledgeInput": v.object({"displayName": v.lazy(() => validators.PledgeName), "amountKobo": v.lazy(() => validators.PledgeAmountKobo), "fundId": v.optional(v.string()), "guestId": v.optional(v.string()), "phone": v.optional(v.lazy(() => validators.PledgePhone)), "dueAt": v.optional(v.string())}),
    "PledgeName": v.string(),
    "PledgePage": v.object({"items": v.array(v.lazy(() => validators.Pledge)), "nextCursor": v.nullable(v.string())}),
    "PledgePayment": v.object({"id": v.string(), "method": v.lazy(() => validators.GiftMethod), "amountKobo": v.number(), "isCounted": v.boolean(), "recordedByName": v.optional(v.string()), "receivedAt": v.string()}),
    "PledgePhone": v.string(),
    "PledgeStatus": v.picklist(["open","paid","written_off"]),
    "PledgeTotals": v.object({"count": v.number(), "openCount": v.number(), "amountKobo": v.number(), "paidKobo": v.number(), "balanceKobo": v.number()}),
    "PreviousPaymentId": v.string(),
    "PrintedListInput": v.object({"order": v.lazy(() => validators.PrintedListOrder), "groupName": v.optional(v.lazy(() => validators.GroupFilter)), "tableLabel": v.optional(v.lazy(() => validators.TableFilter)), "subEventId": v.optional(v.lazy(() => validators.SubEventFilter))}),
    "PrintedListLink": v.object({"url": v.string()}),
    "PrintedListOrder": v.picklist(["name","table"]),
    "Product": v.object({"id": v.string(), "eventId": v.string(), "name": v.string(), "description": v.string(), "imageId": v.optional(v.string()), "imageUrl": v.optional(v.string()), "orderDeadline": v.optional(v.string()), "collectionAddress": v.string(), "collectionTimes": v.string(), "status": v.lazy(() => validators.ProductStatus), "variants": v.array(v.lazy(() => validators.ProductVariant))}),
    "ProductChanges": v.object({"name": v.optional(v.lazy(() => validators.ProductName)), "description": v.optional(v.lazy(() => validators.ProductDescription)), "imageId": v.optional(v.lazy(() => validators.ProductImageId)), "orderDeadline": v.optional(v.lazy(() => validators.OrderDeadline)), "clearOrderDeadline": v.optional(v.boolean()), "collectionAddress": v.optional(v.lazy(() => validators.CollectionAddress)), "collectionTimes": v.optional(v.lazy(() => validators.CollectionTimes)), "isArchived": v.optional(v.boolean()), "variants": v.optional(v.array(v.lazy(() => validators.VariantChanges)))}),
    "ProductDescription": v.string(),
    "ProductImageId": v.string(),
    "ProductInput": v.object({"name": v.lazy(() => validators.ProductName), "description": v.optional(v.lazy(() => validators.ProductDescription)), "imageId": v.optional(v.lazy(() => validators.ProductImageId)), "orderDeadline": v.optional(v.lazy(() => validators.OrderDeadline)), "collectionAddress": v.optional(v.lazy(() => validators.CollectionAddress)), "collectionTimes": v.optional(v.lazy(() => validators.CollectionTimes)), "variants": v.array(v.lazy(() => validators.VariantInput))}),
    "ProductName": v.string(),
    "ProductPage": v.object({"items": v.array(v.lazy(() => validators.Product)), "nextCursor": v.nullable(v.string())}),
    "ProductQuantities": v.object({"id": v.string(), "name": v.string(), "imageUrl": v.optional(v.string()), "orderedCount": v.number(), "orderedKobo": v.number(), "variants": v.array(v.lazy(() => validators.VariantQuantities))}),
    "ProductStatus": v.picklist(["on_sale","sold_out","closed","archived"]),
    "ProductVariant": v.object({"id": v.string(), "name": v.string(), "priceKobo": v.number(), "quantity": v.number(), "sold": v.number(), "reserved": v.number(), "maxOrderQuantity": v.number(), "isArchived": v.boolean()}),
    "ProfileChanges": v.object({"displayName": v.optional(v.string()), "pushToken": v.optional(v.string())}),
    "PublicEvent": v.object({"event": v.lazy(() => validators.DiscoveredEvent), "hostName": v.string(), "pageUrl": v.string(), "links": v.lazy(() => validators.EventLinks)}),
    "Question": v.object({"id": v.string(), "prompt": v.string(), "kind": v.lazy(() => validators.QuestionKind), "choices": v.array(v.string()), "isRequired": v.boolean(), "isRemoved": v.boolean()}),
    "QuestionInput": v.object({"prompt": v.optional(v.string()), "kind": v.optional(v.lazy(() => validators.QuestionKind)), "choices": v.optional(v.array(v.string())), "isRequired": v.optional(v.boolean()), "isRemoved": v.optional(v.boolean())}),
    "QuestionKind": v.picklist(["text","choice"]),
    "QuestionPage": v.object({"items": v.array(v.lazy(() => validators.Question)), "nextCursor": v.nullable(v.string())}),
    "QuestionTotals": v.object({"question": v.lazy(() => validators.Question), "answeredCount": v.number(), "choices": v.array(v.lazy(() => validators.ChoiceTotal))}),
    "QueueEntry": v.object({"id": v.string(), "guestId": v.string(), "name": v.string(), "phone": v.optional(v.string()), "groupName": v.string(), "status": v.lazy(() => validators.QueueEntryStatus), "text": v.string(), "url": v.string()}),
    "QueueEntryPage": v.object({"items": v.array(v.lazy(() => validators.QueueEntry)), "nextCursor": v.nullable(v.string())}),
    "QueueEntryResult": v.object({"entry": v.lazy(() => validators.QueueEntry), "queue": v.lazy(() => validators.WhatsAppQueue)}),
    "QueueEntryStatus": v.picklist(["pending","sent","skipped"]),
    "ReceiptLine": v.object({"name": v.string(), "quantity": v.number(), "unitPriceKobo": v.number(), "amountKobo": v.number()}),
    "ReceiptOrder": v.object({"companyName": v.optional(v.string()), "lines": v.array(v.lazy(() => validators.ReceiptLine)), "discountKobo": v.number(), "totalKobo": v.number()}),
    "ReceivedOffer": v.object({"id": v.string(), "hostName": v.string(), "expiresAt": v.string(), "title": v.string(), "startAt": v.string(), "venue": v.string(), "eventStatus": v.lazy(() => validators.EventStatus), "themeColor": v.lazy(() => validators.ThemeColor), "coverPattern": v.lazy(() => validators.CoverPattern), "coverUrl": v.optional(v.string())}),
    "ReceivedOfferPage": v.object({"items": v.array(v.lazy(() => validators.ReceivedOffer)), "nextCursor": v.nullable(v.string())}),
    "ReceivedOfferState": v.object({"eventId": v.string(), "status": v.lazy(() => validators.HandoverStatus), "terms": v.optional(v.lazy(() => validators.OfferTerms))}),
    "RecordedAmountKobo": v.number(),
    "RecordedGiftInput": v.object({"method": v.lazy(() => validators.RecordedGiftMethod), "amountKobo": v.optional(v.lazy(() => validators.RecordedAmountKobo)), "displayName": v.optional(v.lazy(() => validators.RecordedGiverName)), "guestId": v.optional(v.string()), "kind": v.optional(v.lazy(() => validators.RecordedGiftKind)), "fundId": v.optional(v.string()), "pledgeId": v.optional(v.string()), "description": v.optional(v.string()), "quantity": v.optional(v.number()), "note": v.optional(v.string())}),
    "RecordedGiftKind": v.picklist(["general","spray"]),
    "RecordedGiftMethod": v.picklist(["cash","transfer","cheque","item"]),
    "RecordedGiverName": v.string(),
    "RecordedPaymentInput": v.object({"method": v.picklist(["cash","transfer"]), "amountKobo": v.number()}),
    "RecordedTotals": v.object({"cashKobo": v.number(), "transferKobo": v.number(), "chequeKobo": v.number(), "itemCount": v.number()}),
    "RefundPreview": v.object({"walletDebitKobo": v.number(), "shortfallKobo": v.number()}),
    "RefundStatus": v.picklist(["awaiting_funds","requested","processing","needs_attention","processed","failed"]),
    "RefusalReason": v.picklist(["sold_out","discount_used_up","event_cancelled","event_ended","host_deleted","not_approved","not_owed"]),
    "Registry": v.object({"title": v.string(), "themeColor": v.lazy(() => validators.ThemeColor), "coverPattern": v.lazy(() => validators.CoverPattern), "coverUrl": v.optional(v.string()), "publicSlug": v.string(), "giftStyle": v.lazy(() => validators.GiftStyle), "registryUrl": v.string(), "isOpen": v.boolean(), "restriction": v.optional(v.lazy(() => validators.Restriction)), "presetsKobo": v.array(v.number()), "minKobo": v.number(), "maxKobo": v.number(), "transferAccount": v.optional(v.lazy(() => validators.TransferDetails)), "hasSpray": v.optional(v.boolean()), "funds": v.array(v.lazy(() => validators.Fund)), "items": v.array(v.lazy(() => validators.RegistryItem))}),
    "RegistryItem": v.object({"id": v.string(), "eventId": v.string(), "name": v.string(), "priceKobo": v.number(), "quantity": v.number(), "purchased": v.number(), "reserved": v.number(), "maxOrderQuantity": v.number(), "imageId": v.optional(v.string()), "imageUrl": v.optional(v.string()), "isArchived": v.boolean()}),
    "RegistryItemChanges": v.object({"name": v.optional(v.lazy(() => validators.RegistryItemName)), "priceKobo": v.optional(v.lazy(() => validators.RegistryItemPriceKobo)), "quantity": v.optional(v.lazy(() => validators.RegistryItemQuantity)), "imageId": v.optional(v.lazy(() => validators.RegistryItemImageId)), "isArchived": v.optional(v.boolean())}),
    "RegistryItemImageId": v.string(),
    "RegistryItemInput": v.object({"name": v.lazy(() => validators.RegistryItemName), "priceKobo": v.lazy(() => validators.RegistryItemPriceKobo), "quantity": v.lazy(() => validators.RegistryItemQuantity), "imageId": v.optional(v.lazy(() => validators.RegistryItemImageId))}),
    "RegistryItemName": v.string(),
    "RegistryItemPriceKobo": v.number(),
    "RegistryItemQuantity": v.number(),
    "RegistryPurchaseInput": v.object({"publicSlug": v.string(), "itemId": v.string(), "quantity": v.number(), "previousPaymentId": v.optional(v.lazy(() => validators.PreviousPaymentId)), "expectedAmountKobo": v.optional(v.lazy(() => validators.ExpectedAmount)), "displayName": v.optional(v.lazy(() => validators.GiverName)), "anonymous": v.optional(v.boolean()), "message": v.optional(v.lazy(() => validators.GiverMessage)), "payerEmail": v.optional(v.string()), "companyName": v.optional(v.lazy(() => validators.CompanyName)), "inviteToken": v.optional(v.lazy(() => validators.GiverInviteToken))}),
    "Reminder": v.object({"kind": v.lazy(() => validators.ReminderKind), "isOn": v.boolean(), "state": v.lazy(() => validators.ReminderState), "sendAt": v.optional(v.string()), "audience": v.lazy(() => validators.AnnouncementAudience), "guestCount": v.number(), "message": v.string(), "subEventId": v.optional(v.string())}),
    "ReminderInput": v.object({"kind": v.lazy(() => validators.ReminderKind), "isOn": v.boolean()}),
    "ReminderKind": v.picklist(["reply_by","day_before"]),
    "ReminderOutcome": v.object({"status": v.lazy(() => validators.MessageStatus), "cause": v.optional(v.string()), "createdAt": v.string()}),
    "ReminderState": v.picklist(["available","sent","no_date","too_late","event_closed"]),
    "ReplyInput": v.object({"rsvp": v.lazy(() => validators.Rsvp), "partySize": v.optional(v.number()), "subEventReplies": v.optional(v.lazy(() => validators.SubEventReplies)), "answers": v.optional(v.lazy(() => validators.Answers))}),
    "ReportReason": v.picklist(["scam","offensive","spam","other"]),
    "Restriction": v.object({"code": v.picklist(["event_draft","event_published","event_live","end_time_passed","event_ended","event_cancelled","replies_closed","spraying_paused","link_closed","link_full"]), "reason": v.string(), "isTemporary": v.boolean()}),
    "ReturnReason": v.picklist(["transfer_rejected","charge_reversed"]),
    "Role": v.picklist(["host","co_host","checker","vendor_manager","treasurer","guest","visitor"]),
    "Round": v.object({"id": v.string(), "title": v.string(), "isActive": v.boolean(), "isRemoved": v.boolean(), "totalKobo": v.number(), "netKobo": v.number(), "giftCount": v.number(), "startedAt": v.optional(v.string())}),
    "RoundChanges": v.object({"title": v.optional(v.string()), "index": v.optional(v.number())}),
    "RoundInput": v.object({"title": v.string()}),
    "RoundOption": v.object({"id": v.string(), "title": v.string()}),
    "RoundPage": v.object({"items": v.array(v.lazy(() => validators.Round)), "nextCursor": v.nullable(v.string()), "outsideRounds": v.lazy(() => validators.RoundTotal), "eventTotal": v.lazy(() => validators.RoundTotal)}),
    "RoundTotal": v.object({"totalKobo": v.number(), "netKobo": v.number(), "giftCount": v.number()}),
    "Rsvp": v.picklist(["invited","pending_request","accepted","declined","rejected"]),
    "ScanBatch": v.object({"eventId": v.string(), "deviceId": v.string(), "scans": v.array(v.lazy(() => validators.ScanUpload)), "report": v.optional(v.lazy(() => validators.DeviceReport))}),
    "ScanBatchResult": v.object({"results": v.array(v.lazy(() => validators.ScanUploadResult)), "isCheckerRemoved": v.optional(v.boolean())}),
    "ScanConflict": v.object({"id": v.string(), "checkpointId": v.optional(v.string()), "checkpointName": v.optional(v.string()), "guestName": v.string(), "partySize": v.number(), "kind": v.lazy(() => validators.ScanConflictKind), "scans": v.array(v.lazy(() => validators.GuestScan))}),
    "ScanConflictKind": v.picklist(["admitted_twice","admitted_after_revocation","admitted_without_eligibility"]),
    "ScanConflictPage": v.object({"items": v.array(v.lazy(() => validators.ScanConflict)), "nextCursor": v.nullable(v.string())}),
    "ScanStatus": v.picklist(["checked_in","duplicate","revoked","not_eligible","invalid","owing","partly_refunded"]),
    "ScanUpload": v.object({"id": v.string(), "guestId": v.optional(v.string()), "orderId": v.optional(v.string()), "passCode": v.optional(v.string()), "checkpointId": v.optional(v.string()), "scannedAt": v.string(), "admittedCount": v.optional(v.number()), "voidedAt": v.optional(v.string()), "signature": v.optional(v.string()), "voidSignature": v.optional(v.string())}),
    "ScanUploadResult": v.object({"id": v.string(), "status": v.lazy(() => validators.ScanStatus), "checkedInAt": v.nullable(v.string())}),
    "ScannerDelta": v.object({"afterVersion": v.number(), "version": v.number(), "guests": v.array(v.lazy(() => validators.ScannerGuest))}),
    "ScannerDevice": v.object({"id": v.string(), "checkerName": v.string(), "isScannerOpen": v.boolean(), "queuedCount": v.number(), "oldestQueuedAt": v.optional(v.string()), "checkpointName": v.optional(v.string()), "scanCount": v.number(), "lastContactAt": v.string()}),
    "ScannerDevicePage": v.object({"items": v.array(v.lazy(() => validators.ScannerDevice)), "nextCursor": v.nullable(v.string())}),
    "ScannerGuest": v.object({"id": v.string(), "name": v.string(), "status": v.lazy(() => validators.ScannerGuestStatus), "isReplaced": v.optional(v.boolean()), "isTransferred": v.optional(v.boolean()), "partySize": v.number(), "phoneSuffix": v.optional(v.string()), "tableLabel": v.optional(v.string()), "ticketTierName": v.optional(v.string()), "groupName": v.optional(v.string()), "tierId": v.optional(v.string()), "subEventInvitations": v.optional(v.lazy(() => validators.SubEventInvitations)), "declinedSubEventIds": v.optional(v.array(v.string())), "scans": v.array(v.lazy(() => validators.GuestScan))}),
    "ScannerGuestStatus": v.picklist(["invited","pending_request","needs_ticket","accepted","declined","rejected","refunded","removed"]),
    "ScannerList": v.object({"eventSecret": v.string(), "signingKey": v.string(), "subEvents": v.array(v.lazy(() => validators.ScannerSubEvent)), "checkpoints": v.array(v.lazy(() => validators.Checkpoint)), "orderCheckpoint": v.optional(v.lazy(() => validators.OrderCheckpoint)), "hasOrders": v.optional(v.boolean()), "guests": v.array(v.lazy(() => validators.ScannerGuest)), "version": v.number(), "hasMore": v.boolean(), "serverTime": v.string(), "restriction": v.optional(v.lazy(() => validators.Restriction))}),
    "ScannerOrder": v.object({"id": v.string(), "number": v.number(), "codeVersion": v.number(), "name": v.string(), "phoneSuffix": v.optional(v.string()), "guestId": v.optional(v.string()), "status": v.lazy(() => validators.ScannerOrderStatus), "lines": v.array(v.lazy(() => validators.ScannerOrderLine)), "scans": v.array(v.lazy(() => validators.GuestScan))}),
    "ScannerOrderLine": v.object({"productId": v.string(), "productName": v.string(), "variantName": v.string(), "quantity": v.number()}),
    "ScannerOrderList": v.object({"orders": v.array(v.lazy(() => validators.ScannerOrder)), "imageUrls": v.object({}), "isAsoEbi": v.boolean(), "version": v.number(), "guestVersion": v.number(), "hasMore": v.boolean(), "serverTime": v.string()}),
    "ScannerOrderStatus": v.picklist(["paid","owing","cancelled"]),
    "ScannerSubEvent": v.object({"id": v.string(), "title": v.string(), "startAt": v.string(), "endAt": v.string(), "hasTables": v.boolean(), "isForEveryone": v.boolean(), "groupNames": v.array(v.string()), "tierIds": v.array(v.string())}),
    "ScheduleItem": v.object({"time": v.string(), "label": v.string(), "subEventId": v.optional(v.string())}),
    "SeatingPlan": v.object({"tables": v.array(v.lazy(() => validators.Table)), "seatedCount": v.number(), "unseatedCount": v.number(), "undoableRun": v.optional(v.lazy(() => validators.SeatingRun))}),
    "SeatingRun": v.object({"id": v.string(), "seatedCount": v.number(), "unseatedCount": v.number()}),
    "SeatingSummary": v.object({"tableCount": v.number(), "seatedCount": v.number(), "unseatedCount": v.number(), "overfullTableCount": v.number(), "firstOverfullTable": v.optional(v.lazy(() => validators.Table))}),
    "SendInvitationsInput": v.object({"guestIds": v.optional(v.array(v.string())), "groupName": v.optional(v.lazy(() => validators.GroupFilter)), "tableLabel": v.optional(v.lazy(() => validators.TableFilter)), "subEventId": v.optional(v.lazy(() => validators.SubEventFilter)), "onlyFailed": v.optional(v.boolean()), "channel": v.lazy(() => validators.MessageChannel), "message": v.optional(v.string())}),
    "SendInvitationsResult": v.object({"batchId": v.string(), "queuedCount": v.number(), "unreachableCount": v.number()}),
    "SentOffer": v.object({"name": v.string(), "phone": v.optional(v.string()), "email": v.optional(v.string()), "status": v.lazy(() => validators.HandoverStatus), "expiresAt": v.string()}),
    "Session": v.object({"token": v.string(), "user": v.lazy(() => validators.User)}),
    "SharedInvitation": v.object({"token": v.string(), "event": v.lazy(() => validators.Event), "hostName": v.string(), "maxPartySize": v.number(), "needsApproval": v.boolean(), "needsTicket": v.boolean(), "restriction": v.optional(v.lazy(() => validators.Restriction)), "questions": v.optional(v.lazy(() => validators.AskedQuestions))}),
    "ShopCatalog": v.object({"event": v.lazy(() => validators.Event), "settings": v.lazy(() => validators.ShopSettings), "products": v.array(v.lazy(() => validators.Product)), "restriction": v.optional(v.lazy(() => validators.Restriction)), "needsApproval": v.boolean(), "guestName": v.optional(v.string()), "ownOrders": v.array(v.lazy(() => validators.ShopOrder))}),
    "ShopOrder": v.object({"id": v.string(), "eventId": v.string(), "number": v.optional(v.number()), "status": v.lazy(() => validators.ShopOrderStatus), "buyerName": v.string(), "buyerPhone": v.optional(v.string()), "buyerEmail": v.optional(v.string()), "guestId": v.optional(v.string()), "lines": v.array(v.lazy(() => validators.ShopOrderLine)), "totalKobo": v.number(), "paidKobo": v.number(), "owedKobo": v.number(), "disputedKobo": v.number(), "handBackKobo": v.number(), "token": v.string(), "orderUrl": v.string(), "collectionUrl": v.optional(v.string()), "collectionCode": v.optional(v.string()), "collectedAt": v.optional(v.string()), "createdAt": v.string()}),
    "ShopOrderDetails": v.object({"order": v.lazy(() => validators.ShopOrder), "payments": v.array(v.lazy(() => validators.OrderPayment)), "refunds": v.array(v.lazy(() => validators.PaymentRefund)), "collectedByName": v.optional(v.string()), "lastReminder": v.optional(v.lazy(() => validators.ReminderOutcome)), "whatsAppUrl": v.optional(v.string())}),
    "ShopOrderFilter": v.picklist(["owing","paid","collected","cancelled"]),
    "ShopOrderInput": v.object({"eventId": v.string(), "lines": v.lazy(() => validators.Basket), "buyerName": v.string(), "buyerPhone": v.optional(v.string()), "companyName": v.optional(v.lazy(() => validators.CompanyName)), "payerEmail": v.optional(v.string()), "inviteToken": v.optional(v.string()), "partAmountKobo": v.optional(v.lazy(() => validators.PartAmountKobo)), "previousPaymentId": v.optional(v.lazy(() => validators.PreviousPaymentId)), "expectedAmountKobo": v.optional(v.lazy(() => validators.ExpectedAmount))}),
    "ShopOrderLine": v.object({"variantId": v.string(), "productName": v.string(), "variantName": v.string(), "imageUrl": v.optional(v.string()), "unitPriceKobo": v.number(), "quantity": v.number(), "refundedCount": v.number(), "totalKobo": v.number()}),
    "ShopOrderPage": v.object({"items": v.array(v.lazy(() => validators.ShopOrder)), "nextCursor": v.nullable(v.string())}),
    "ShopOrderStatus": v.picklist(["pending","owing","paid","collected","cancelled"]),
    "ShopQuantities": v.object({"products": v.array(v.lazy(() => validators.ProductQuantities))}),
    "ShopRefundInput": v.object({"variantId": v.optional(v.string()), "quantity": v.optional(v.number())}),
    "ShopRefundPreview": v.object({"onlineKobo": v.number(), "handBackKobo": v.number(), "remainingTotalKobo": v.number(), "remainingOwedKobo": v.number(), "walletDebitKobo": v.number(), "shortfallKobo": v.number()}),
    "ShopReminderPreview": v.object({"owingCount": v.number(), "reachedCount": v.number(), "alreadyRemindedCount": v.number(), "unreachableCount": v.number(), "smsCount": v.number(), "emailCount": v.number(), "remainingSmsCount": v.number()}),
    "ShopReport": v.object({"orderCount": v.number(), "owingCount": v.number(), "orderedKobo": v.number(), "onlineKobo": v.number(), "cashKobo": v.number(), "transferKobo": v.number(), "owedKobo": v.number()}),
    "ShopSettings": v.object({"orderDeadline": v.optional(v.string()), "collectionAddress": v.string(), "collectionTimes": v.string(), "allowsPartPayment": v.boolean(), "minPaymentPercent": v.number(), "shopUrl": v.string(), "needsInvitation": v.boolean()}),
    "ShopSettingsChanges": v.object({"orderDeadline": v.optional(v.lazy(() => validators.OrderDeadline)), "clearOrderDeadline": v.optional(v.boolean()), "collectionAddress": v.optional(v.lazy(() => validators.CollectionAddress)), "collectionTimes": v.optional(v.lazy(() => validators.CollectionTimes)), "allowsPartPayment": v.optional(v.boolean()), "minPaymentPercent": v.optional(v.number())}),
    "ShopSummary": v.object({"productCount": v.number(), "totals": v.lazy(() => validators.ShopTotals)}),
    "ShopTotals": v.object({"orderCount": v.number(), "owingCount": v.number(), "paidCount": v.number(), "collectedCount": v.number(), "cancelledCount": v.number(), "uncollectedCount": v.number(), "orderedKobo": v.number(), "receivedKobo": v.number(), "owedKobo": v.number()}),
    "SmsLength": v.object({"length": v.number(), "capacity": v.number(), "segmentCount": v.number()}),
    "SourceRevenue": v.object({"source": v.picklist(["ticket","spray","contribution","registry","shop"]), "collectedKobo": v.number()}),
    "SprayConfig": v.object({"eventId": v.string(), "enabled": v.boolean(), "isOpen": v.boolean(), "presetsKobo": v.array(v.number()), "minKobo": v.number(), "maxKobo": v.number(), "giftStyle": v.lazy(() => validators.GiftStyle), "hideAmounts": v.boolean(), "hideLeaderboard": v.boolean(), "publicSlug": v.string(), "sprayUrl": v.string(), "bigScreenUrl": v.string(), "sprayCount": v.number(), "sprayTotalKobo": v.number()}),
    "SprayConfigChanges": v.object({"enabled": v.optional(v.boolean()), "presetsKobo": v.optional(v.array(v.number())), "minKobo": v.optional(v.number()), "maxKobo": v.optional(v.number()), "giftStyle": v.optional(v.lazy(() => validators.GiftStyle)), "hideAmounts": v.optional(v.boolean()), "hideLeaderboard": v.optional(v.boolean())}),
    "SprayEvent": v.object({"title": v.string(), "themeColor": v.lazy(() => validators.ThemeColor), "coverPattern": v.lazy(() => validators.CoverPattern), "coverUrl": v.optional(v.string()), "giftStyle": v.lazy(() => validators.GiftStyle)}),
    "SprayInput": v.object({"publicSlug": v.string(), "amountKobo": v.number(), "displayName": v.optional(v.lazy(() => validators.GiverName)), "anonymous": v.optional(v.boolean()), "message": v.optional(v.lazy(() => validators.GiverMessage)), "payerEmail": v.optional(v.string()), "inviteToken": v.optional(v.lazy(() => validators.GiverInviteToken))}),
    "SprayLink": v.picklist(["spray","big_screen"]),
    "SprayPage": v.object({"event": v.lazy(() => validators.SprayEvent), "isOpen": v.boolean(), "restriction": v.optional(v.lazy(() => validators.Restriction)), "presetsKobo": v.array(v.number()), "minKobo": v.number(), "maxKobo": v.number(), "leadFundId": v.optional(v.string()), "hasRegistry": v.boolean(), "roundTitle": v.optional(v.string()), "transferAccount": v.optional(v.lazy(() => validators.TransferDetails))}),
    "StaffAssignment": v.object({"id": v.string(), "eventId": v.string(), "userId": v.optional(v.string()), "displayName": v.optional(v.string()), "hasOpenedEvent": v.boolean(), "isUsher": v.optional(v.boolean()), "createdAt": v.optional(v.string()), "isInvitationDeferred": v.optional(v.boolean()), "phone": v.optional(v.string()), "email": v.optional(v.string()), "role": v.lazy(() => validators.StaffRole), "responsibility": v.string()}),
    "StaffChanges": v.object({"role": v.optional(v.lazy(() => validators.StaffRole)), "responsibility": v.optional(v.string())}),
    "StaffInput": v.object({"phone": v.optional(v.string()), "email": v.optional(v.string()), "role": v.lazy(() => validators.StaffRole), "responsibility": v.optional(v.string())}),
    "StaffPage": v.object({"items": v.array(v.lazy(() => validators.StaffAssignment)), "nextCursor": v.nullable(v.string())}),
    "StaffRole": v.picklist(["co_host","checker","vendor_manager","treasurer"]),
    "SubEvent": v.object({"id": v.string(), "checkpointId": v.string(), "title": v.string(), "startAt": v.string(), "endAt": v.string(), "venue": v.string(), "hasTables": v.boolean(), "isForEveryone": v.boolean(), "groupNames": v.array(v.string()), "tierIds": v.array(v.string()), "invitedCount": v.number(), "addedCount": v.number(), "excludedCount": v.number(), "expectedPeople": v.number()}),
    "SubEventAttendance": v.object({"id": v.string(), "title": v.string(), "guests": v.lazy(() => validators.GuestCounts)}),
    "SubEventColumn": v.object({"subEventId": v.optional(v.string())}),
    "SubEventFilter": v.string(),
    "SubEventGuestsInput": v.object({"guestIds": v.array(v.string()), "isInvited": v.boolean()}),
    "SubEventInput": v.object({"title": v.optional(v.string()), "startAt": v.optional(v.string()), "endAt": v.optional(v.string()), "venue": v.optional(v.string()), "isForEveryone": v.optional(v.boolean()), "groupNames": v.optional(v.array(v.string())), "tierIds": v.optional(v.array(v.string())), "hasTables": v.optional(v.boolean()), "originalTitle": v.optional(v.string())}),
    "SubEventInvitations": v.object({}),
    "SubEventPage": v.object({"items": v.array(v.lazy(() => validators.SubEvent)), "nextCursor": v.nullable(v.string()), "uninvitedCount": v.number()}),
    "SubEventReplies": v.object({}),
    "SubEventSummary": v.object({"id": v.string(), "title": v.string(), "startAt": v.string(), "endAt": v.string(), "venue": v.string(), "hasTables": v.boolean()}),
    "Table": v.object({"id": v.string(), "label": v.string(), "capacity": v.number(), "groupName": v.string(), "seatedCount": v.number(), "seatedGroupNames": v.array(v.string())}),
    "TableAssignment": v.object({"guestIds": v.array(v.string()), "tableLabel": v.string()}),
    "TableChanges": v.object({"label": v.optional(v.string()), "capacity": v.optional(v.number()), "groupName": v.optional(v.string())}),
    "TableFilter": v.string(),
    "TablePage": v.object({"items": v.array(v.lazy(() => validators.Table)), "nextCursor": v.nullable(v.string())}),
    "TablesInput": v.object({"count": v.number(), "capacity": v.number(), "groupName": v.optional(v.string())}),
    "ThankYou": v.object({"id": v.string(), "name": v.string(), "phone": v.optional(v.string()), "giftCount": v.number(), "amountKobo": v.number(), "itemNames": v.optional(v.string()), "status": v.lazy(() => validators.QueueEntryStatus), "thankedAt": v.optional(v.string()), "text": v.string(), "url": v.string()}),
    "ThankYouChange": v.object({"thankYou": v.lazy(() => validators.ThankYou), "queue": v.lazy(() => validators.ThankYouQueue)}),
    "ThankYouPage": v.object({"items": v.array(v.lazy(() => validators.ThankYou)), "nextCursor": v.nullable(v.string())}),
    "ThankYouQueue": v.object({"message": v.string(), "pendingCount": v.number(), "sentCount": v.number(), "skippedCount": v.number(), "upcoming": v.array(v.lazy(() => validators.ThankYou)), "previous": v.optional(v.lazy(() => validators.ThankYou))}),
    "ThemeColor": v.picklist(["#3434A8","#9C1C47","#0C7552","#C2480F","#7229A0","#0A6E85","#C92A6E","#87591A"]),
    "Ticket": v.object({"id": v.string(), "tierId": v.string(), "guestId": v.string(), "status": v.lazy(() => validators.TicketStatus), "isDisputed": v.boolean(), "refundStatus": v.optional(v.lazy(() => validators.RefundStatus)), "priceKobo": v.number(), "discountCode": v.optional(v.string()), "isComplimentary": v.optional(v.boolean()), "inviteUrl": v.optional(v.string()), "holderName": v.string(), "holderPhone": v.optional(v.string()), "holderEmail": v.optional(v.string()), "transferredAt": v.optional(v.string()), "buyerName": v.string(), "buyerPhone": v.optional(v.string()), "buyerEmail": v.optional(v.string()), "checkedInAt": v.optional(v.string()), "createdAt": v.string()}),
    "TicketCatalog": v.object({"event": v.lazy(() => validators.Event), "tiers": v.array(v.lazy(() => validators.TicketTier)), "discount": v.optional(v.lazy(() => validators.AppliedDiscount)), "discountError": v.optional(v.string()), "needsApproval": v.boolean(), "guestName": v.optional(v.string()), "questions": v.optional(v.lazy(() => validators.AskedQuestions))}),
    "TicketOrder": v.object({"event": v.lazy(() => validators.Event), "tierName": v.string(), "quantity": v.number(), "totalKobo": v.number(), "isBuyerUnreachable": v.boolean(), "passes": v.array(v.lazy(() => validators.TicketPass))}),
    "TicketOrderInput": v.object({"tierId": v.string(), "quantity": v.number(), "buyerName": v.string(), "buyerPhone": v.optional(v.string()), "payerEmail": v.optional(v.string()), "inviteToken": v.optional(v.string()), "discountCode": v.optional(v.lazy(() => validators.EnteredDiscountCode)), "previousPaymentId": v.optional(v.lazy(() => validators.PreviousPaymentId)), "expectedAmountKobo": v.optional(v.lazy(() => validators.ExpectedAmount)), "attendeeNames": v.optional(v.array(v.string())), "attendeeContacts": v.optional(v.array(v.lazy(() => validators.HolderContact))), "companyName": v.optional(v.lazy(() => validators.CompanyName)), "attendeeAnswers": v.optional(v.array(v.lazy(() => validators.Answers)))}),
    "TicketPage": v.object({"items": v.array(v.lazy(() => validators.Ticket)), "nextCursor": v.nullable(v.string())}),
    "TicketPass": v.object({"ticketId": v.string(), "guestId": v.string(), "holderName": v.string(), "status": v.lazy(() => validators.TicketStatus), "isDisputed": v.boolean(), "refundStatus": v.optional(v.lazy(() => validators.RefundStatus)), "passCode": v.optional(v.string()), "inviteUrl": v.optional(v.string()), "isTransferred": v.optional(v.boolean())}),
    "TicketPriceKobo": v.number(),
    "TicketRecipient": v.object({"name": v.lazy(() => validators.HolderName), "contact": v.lazy(() => validators.HolderContact)}),
    "TicketSales": v.object({"tiers": v.array(v.lazy(() => validators.TicketTier)), "sold": v.number(), "capacity": v.number(), "revenueKobo": v.number(), "salesUrl": v.optional(v.string())}),
    "TicketStatus": v.picklist(["valid","refunded"]),
    "TicketTier": v.object({"id": v.string(), "eventId": v.string(), "name": v.string(), "description": v.string(), "priceKobo": v.number(), "quantity": v.number(), "sold": v.number(), "reserved": v.number(), "salesStart": v.optional(v.string()), "salesEnd": v.optional(v.string()), "status": v.lazy(() => validators.TicketTierStatus), "isHidden": v.optional(v.boolean()), "discountedPriceKobo": v.optional(v.number()), "maxOrderQuantity": v.number(), "revenueKobo": v.optional(v.number()), "subEvents": v.optional(v.array(v.lazy(() => validators.TierSubEvent)))}),
    "TicketTierChanges": v.object({"name": v.optional(v.lazy(() => validators.TicketTierName)), "description": v.optional(v.lazy(() => validators.TicketTierDescription)), "priceKobo": v.optional(v.lazy(() => validators.TicketPriceKobo)), "quantity": v.optional(v.lazy(() => validators.TicketTierQuantity)), "salesStart": v.optional(v.string()), "salesEnd": v.optional(v.string()), "clearSalesWindow": v.optional(v.boolean()), "isHidden": v.optional(v.boolean()), "isArchived": v.optional(v.boolean())}),
    "TicketTierDescription": v.string(),
    "TicketTierInput": v.object({"name": v.lazy(() => validators.TicketTierName), "description": v.optional(v.lazy(() => validators.TicketTierDescription)), "priceKobo": v.lazy(() => validators.TicketPriceKobo), "quantity": v.lazy(() => validators.TicketTierQuantity), "salesStart": v.optional(v.string()), "salesEnd": v.optional(v.string()), "isHidden": v.optional(v.boolean())}),
    "TicketTierName": v.string(),
    "TicketTierPage": v.object({"items": v.array(v.lazy(() => validators.TicketTier)), "nextCursor": v.nullable(v.string())}),
    "TicketTierQuantity": v.number(),
    "TicketTierStatus": v.picklist(["on_sale","reserved","sold_out","scheduled","ended","archived"]),
    "TicketTransferInput": v.object({"guestId": v.string(), "name": v.lazy(() => validators.HolderName), "contact": v.lazy(() => validators.HolderContact)}),
    "TierReport": v.object({"id": v.string(), "name": v.string(), "sold": v.number(), "quantity": v.number(), "revenueKobo": v.number()}),
    "TierSubEvent": v.object({"id": v.string(), "title": v.string(), "startAt": v.string()}),
    "TimeBucket": v.object({"startAt": v.string(), "count": v.number()}),
    "TimeSeries": v.object({"bucketMinutes": v.number(), "buckets": v.array(v.lazy(() => validators.TimeBucket))}),
    "Topic": v.picklist(["announcements","checkins","collection","event","gifts","guests","registry","shop","spray","staff","tickets","vendors","wallet"]),
    "TransactionFilter": v.picklist(["spray","contribution","registry","ticket","shop","refund","payout"]),
    "TransactionKind": v.picklist(["credit","fee_correction","refund","refund_reversal","dispute","dispute_reversal","payout","payout_reversal"]),
    "TransactionSource": v.picklist(["spray","contribution","registry","ticket","shop","top_up"]),
    "TransferAccount": v.object({"enabled": v.boolean(), "status": v.lazy(() => validators.TransferAccountStatus), "bankName": v.optional(v.string()), "accountNumber": v.optional(v.string()), "accountName": v.optional(v.string()), "hideSenderNames": v.boolean(), "isDelayed": v.boolean(), "failureReason": v.optional(v.string()), "details": v.optional(v.lazy(() => validators.TransferDetails))}),
    "TransferAccountChanges": v.object({"enabled": v.optional(v.boolean()), "hideSenderNames": v.optional(v.boolean())}),
    "TransferAccountStatus": v.picklist(["unavailable","none","creating","active","failed","closed"]),
    "TransferDetails": v.object({"bankName": v.string(), "accountNumber": v.string(), "accountName": v.string(), "showsSenderName": v.boolean(), "fund": v.optional(v.lazy(() => validators.TransferFund))}),
    "TransferFund": v.object({"id": v.string(), "title": v.string()}),
    "UpcomingMessages": v.object({"queues": v.array(v.lazy(() => validators.WhatsAppQueueSummary)), "reminders": v.array(v.lazy(() => validators.Reminder)), "scheduled": v.array(v.lazy(() => validators.Announcement))}),
    "UploadedImage": v.object({"id": v.string(), "url": v.string(), "width": v.number(), "height": v.number()}),
    "User": v.object({"id": v.string(), "displayName": v.string(), "phone": v.optional(v.string()), "email": v.optional(v.string()), "pushToken": v.optional(v.string()), "createdAt": v.string()}),
    "UsherSession": v.object({"token": v.string(), "user": v.lazy(() => validators.User), "eventId": v.string(), "eventTitle": v.string(), "checkpointId": v.optional(v.string())}),
    "VariantChanges": v.object({"id": v.optional(v.string()), "name": v.optional(v.lazy(() => validators.VariantName)), "priceKobo": v.optional(v.lazy(() => validators.VariantPriceKobo)), "quantity": v.optional(v.lazy(() => validators.VariantQuantity)), "isRemoved": v.optional(v.boolean())}),
    "VariantInput": v.object({"name": v.lazy(() => validators.VariantName), "priceKobo": v.lazy(() => validators.VariantPriceKobo), "quantity": v.lazy(() => validators.VariantQuantity)}),
    "VariantName": v.string(),
    "VariantPriceKobo": v.number(),
    "VariantQuantities": v.object({"id": v.string(), "name": v.string(), "orderedCount": v.number(), "collectedCount": v.number(), "inStockCount": v.number()}),
    "VariantQuantity": v.number(),
    "Vendor": v.object({"id": v.string(), "eventId": v.string(), "name": v.string(), "category": v.string(), "contact": v.string(), "phone": v.optional(v.string()), "assignment": v.string(), "feeKobo": v.optional(v.number()), "paidKobo": v.optional(v.number()), "arrivedAt": v.optional(v.string())}),
    "VendorFilter": v.picklist(["expected","arrived"]),
    "VendorInput": v.object({"name": v.optional(v.string()), "category": v.optional(v.string()), "contact": v.optional(v.string()), "assignment": v.optional(v.string()), "feeKobo": v.optional(v.number()), "paidKobo": v.optional(v.number()), "confirmOverpayment": v.optional(v.boolean())}),
    "VendorPage": v.object({"items": v.array(v.lazy(() => validators.Vendor)), "nextCursor": v.nullable(v.string())}),
    "VendorTotals": v.object({"vendorCount": v.number(), "arrivedCount": v.number(), "feeKobo": v.optional(v.number()), "paidKobo": v.optional(v.number()), "owedKobo": v.optional(v.number())}),
    "Visibility": v.picklist(["public","private"]),
    "Wallet": v.object({"eventId": v.string(), "availableKobo": v.number(), "pendingKobo": v.number(), "collectedKobo": v.number(), "revenue": v.optional(v.array(v.lazy(() => validators.SourceRevenue))), "toppedUpKobo": v.number(), "feeKobo": v.number(), "providerFeeKobo": v.number(), "platformFeeKobo": v.number(), "refundedKobo": v.number(), "paidOutKobo": v.number(), "unfundedRefundKobo": v.number(), "failedRefundKobo": v.number(), "openDisputeKobo": v.number(), "shortfallKobo": v.number(), "topUpPriceKobo": v.optional(v.number()), "minPayoutKobo": v.number(), "maxPayoutKobo": v.number(), "canClose": v.boolean(), "isClosed": v.boolean(), "isFrozen": v.boolean(), "giftStyle": v.lazy(() => validators.GiftStyle), "expectedSettlementAt": v.optional(v.string()), "bankAccount": v.optional(v.lazy(() => validators.BankAccount))}),
    "WalletTransaction": v.object({"id": v.string(), "kind": v.lazy(() => validators.TransactionKind), "source": v.optional(v.lazy(() => validators.TransactionSource)), "label": v.string(), "grossKobo": v.number(), "feeKobo": v.number(), "providerFeeKobo": v.number(), "platformFeeKobo": v.number(), "isFeeEstimated": v.boolean(), "isRefunded": v.boolean(), "netKobo": v.number(), "createdAt": v.string(), "settledAt": v.optional(v.string()), "payout": v.optional(v.lazy(() => validators.Payout))}),
    "WalletTransactionPage": v.object({"items": v.array(v.lazy(() => validators.WalletTransaction)), "nextCursor": v.nullable(v.string())}),
    "WhatsAppLink": v.object({"url": v.string()}),
    "WhatsAppQueue": v.object({"id": v.string(), "summary": v.lazy(() => validators.WhatsAppQueueSummary), "message": v.string(), "next": v.optional(v.lazy(() => validators.QueueEntry)), "previous": v.optional(v.lazy(() => validators.QueueEntry)), "restriction": v.optional(v.lazy(() => validators.Restriction))}),
    "WhatsAppQueueChanges": v.object({"message": v.optional(v.string()), "isStopped": v.optional(v.boolean())}),
    "WhatsAppQueueSummary": v.object({"id": v.string(), "audience": v.optional(v.lazy(() => validators.AnnouncementAudience)), "groupName": v.optional(v.lazy(() => validators.GroupFilter)), "tableLabel": v.optional(v.lazy(() => validators.TableFilter)), "subEventId": v.optional(v.lazy(() => validators.SubEventFilter)), "pendingCount": v.number(), "sentCount": v.number(), "skippedCount": v.number()}),
    "WrapUp": v.object({"pendingGiverCount": v.number(), "receivedKobo": v.number()}),
};

/** The validator of each GET operation's JSON response. */
export const responseValidators = {
    "/banks": v.lazy(() => validators.BankPage),
    "/discount-links/{token}": v.lazy(() => validators.DiscountLink),
    "/discover": v.lazy(() => validators.DiscoveredEventPage),
    "/discover/{id}": v.lazy(() => validators.PublicEvent),
    "/events": v.lazy(() => validators.EventPage),
    "/events/{id}": v.lazy(() => validators.Event),
    "/events/{id}/analytics": v.lazy(() => validators.Analytics),
    "/events/{id}/announcement-audience": v.lazy(() => validators.AudienceGuestPage),
    "/events/{id}/announcements": v.lazy(() => validators.AnnouncementPage),
    "/events/{id}/answer-totals": v.lazy(() => validators.AnswerTotals),
    "/events/{id}/cancellation-preview": v.lazy(() => validators.CancellationPreview),
    "/events/{id}/checkpoints": v.lazy(() => validators.CheckpointPage),
    "/events/{id}/collection-conflicts": v.lazy(() => validators.CollectionConflictPage),
    "/events/{id}/command-center": v.lazy(() => validators.CommandCenter),
    "/events/{id}/dashboard": v.lazy(() => validators.Dashboard),
    "/events/{id}/discount-codes": v.lazy(() => validators.DiscountCodePage),
    "/events/{id}/gift-options": v.lazy(() => validators.GiftOptions),
    "/events/{id}/gift-totals": v.lazy(() => validators.GiftTotals),
    "/events/{id}/gifts": v.lazy(() => validators.GiftPage),
    "/events/{id}/giver-suggestions": v.lazy(() => validators.GiverSuggestionPage),
    "/events/{id}/guest-groups": v.lazy(() => validators.GuestGroupList),
    "/events/{id}/guests": v.lazy(() => validators.GuestPage),
    "/events/{id}/guests/counts": v.lazy(() => validators.GuestCounts),
    "/events/{id}/guests/ids": v.lazy(() => validators.GuestIdList),
    "/events/{id}/handover": v.lazy(() => validators.Handover),
    "/events/{id}/hidden-names": v.lazy(() => validators.HiddenNamePage),
    "/events/{id}/host-contact": v.lazy(() => validators.HostContact),
    "/events/{id}/invitation-progress": v.lazy(() => validators.InvitationProgress),
    "/events/{id}/invite-links": v.lazy(() => validators.InviteLinkPage),
    "/events/{id}/invite-links/{linkId}/story-picture": v.lazy(() => validators.Picture),
    "/events/{id}/mc-link": v.object({"url": v.optional(v.string())}),
    "/events/{id}/message-batches": v.lazy(() => validators.NoticeBatchPage),
    "/events/{id}/message-batches/{batchId}": v.lazy(() => validators.MessageCounts),
    "/events/{id}/message-batches/{batchId}/messages": v.lazy(() => validators.MessageOutcomePage),
    "/events/{id}/owed-refunds": v.lazy(() => validators.OwedRefundPage),
    "/events/{id}/pledge-totals": v.lazy(() => validators.PledgeTotals),
    "/events/{id}/pledges": v.lazy(() => validators.PledgePage),
    "/events/{id}/pledges/{pledgeId}": v.lazy(() => validators.Pledge),
    "/events/{id}/products": v.lazy(() => validators.ProductPage),
    "/events/{id}/questions": v.lazy(() => validators.QuestionPage),
    "/events/{id}/questions/{questionId}/answers": v.lazy(() => validators.GuestAnswerPage),
    "/events/{id}/registry": v.lazy(() => validators.Registry),
    "/events/{id}/rounds": v.lazy(() => validators.RoundPage),
    "/events/{id}/scan-conflicts": v.lazy(() => validators.ScanConflictPage),
    "/events/{id}/scanner": v.lazy(() => validators.ScannerList),
    "/events/{id}/scanner-devices": v.lazy(() => validators.ScannerDevicePage),
    "/events/{id}/scanner-orders": v.lazy(() => validators.ScannerOrderList),
    "/events/{id}/seating": v.lazy(() => validators.SeatingPlan),
    "/events/{id}/shop": v.lazy(() => validators.ShopSettings),
    "/events/{id}/shop-catalog": v.lazy(() => validators.ShopCatalog),
    "/events/{id}/shop-orders": v.lazy(() => validators.ShopOrderPage),
    "/events/{id}/shop-orders/{orderId}": v.lazy(() => validators.ShopOrderDetails),
    "/events/{id}/shop-orders/{orderId}/refund-preview": v.lazy(() => validators.ShopRefundPreview),
    "/events/{id}/shop-quantities": v.lazy(() => validators.ShopQuantities),
    "/events/{id}/shop-reminders": v.lazy(() => validators.ShopReminderPreview),
    "/events/{id}/shop-totals": v.lazy(() => validators.ShopTotals),
    "/events/{id}/spray-config": v.lazy(() => validators.SprayConfig),
    "/events/{id}/staff": v.lazy(() => validators.StaffPage),
    "/events/{id}/sub-events": v.lazy(() => validators.SubEventPage),
    "/events/{id}/tables": v.lazy(() => validators.TablePage),
    "/events/{id}/thank-you-queue": v.lazy(() => validators.ThankYouQueue),
    "/events/{id}/thank-yous": v.lazy(() => validators.ThankYouPage),
    "/events/{id}/thank-yous/{giftId}": v.lazy(() => validators.ThankYou),
    "/events/{id}/ticket-catalog": v.lazy(() => validators.TicketCatalog),
    "/events/{id}/ticket-sales": v.lazy(() => validators.TicketSales),
    "/events/{id}/ticket-tiers": v.lazy(() => validators.TicketTierPage),
    "/events/{id}/ticket-tiers/{tierId}/tickets": v.lazy(() => validators.TicketPage),
    "/events/{id}/tickets/{ticketId}/refund-preview": v.lazy(() => validators.RefundPreview),
    "/events/{id}/transfer-account": v.lazy(() => validators.TransferAccount),
    "/events/{id}/upcoming-messages": v.lazy(() => validators.UpcomingMessages),
    "/events/{id}/vendors": v.lazy(() => validators.VendorPage),
    "/events/{id}/vendors/totals": v.lazy(() => validators.VendorTotals),
    "/events/{id}/wallet": v.lazy(() => validators.Wallet),
    "/events/{id}/wallet/transactions": v.lazy(() => validators.WalletTransactionPage),
    "/events/{id}/whatsapp-queues/{queueId}": v.lazy(() => validators.WhatsAppQueue),
    "/events/{id}/whatsapp-queues/{queueId}/entries": v.lazy(() => validators.QueueEntryPage),
    "/gate-codes/{token}": v.lazy(() => validators.GateCodePreview),
    "/healthz": v.object({"status": v.string()}),
    "/help-links": v.lazy(() => validators.HelpLinks),
    "/invitations": v.lazy(() => validators.InvitationPage),
    "/invitations/{token}": v.lazy(() => validators.Invitation),
    "/invite-links/{token}": v.lazy(() => validators.SharedInvitation),
    "/me": v.lazy(() => validators.User),
    "/me/blocked-hosts": v.lazy(() => validators.BlockedHostPage),
    "/me/handover-offers": v.lazy(() => validators.ReceivedOfferPage),
    "/me/handover-offers/{offerId}": v.lazy(() => validators.ReceivedOfferState),
    "/payments/{id}": v.lazy(() => validators.Payment),
    "/payments/{id}/notes": v.lazy(() => validators.NoteStack),
    "/payments/{id}/shop-order": v.lazy(() => validators.BuyerOrder),
    "/readyz": v.object({"status": v.string()}),
    "/registries/{publicSlug}": v.lazy(() => validators.Registry),
    "/shop-orders/{token}": v.lazy(() => validators.BuyerOrder),
    "/spray-pages/{publicSlug}": v.lazy(() => validators.SprayPage),
    "/ticket-orders/{id}": v.lazy(() => validators.TicketOrder),
};
