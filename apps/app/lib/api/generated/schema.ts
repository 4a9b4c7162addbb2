// Generated from openapi.json by `npm run generate:api`.

export interface paths {
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange the sign-in code for a session */
        post: operations["createSession"];
        /** Sign out */
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/callback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Redirect to the app with `state` and a single-use `code`, or an `error`: access_denied or an error code */
        get: operations["finishSignIn"];
        put?: never;
        post?: never;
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
        get: operations["getCurrentUser"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/service-info": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the eID methods, support number and portal address */
        get: operations["getServiceInfo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Rotate the refresh token and get a new access token */
        post: operations["refreshSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/authorize": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Redirect the browser to the eID provider */
        get: operations["startSignIn"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}/wipe-confirmation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record that the device erased its data; ends its session and removes its push token */
        post: operations["confirmWipe"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Tell a device, also a locked one, whether it is blocked */
        get: operations["getDeviceStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's devices */
        get: operations["listDevices"];
        put?: never;
        /** Replace the calling device's push token, language and notification settings */
        post: operations["registerDevice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mailboxes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's own mailbox first, then those they have access to */
        get: operations["listMailboxes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mailboxes/{id}/folders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the system folders, then the custom folders by name */
        get: operations["listFolders"];
        put?: never;
        /** Create a folder */
        post: operations["createFolder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/folders/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a custom folder and move its messages to the Inbox */
        delete: operations["deleteFolder"];
        options?: never;
        head?: never;
        /** Rename a custom folder */
        patch: operations["renameFolder"];
        trace?: never;
    };
    "/messages/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a message or draft without marking it as opened */
        get: operations["getMessage"];
        put?: never;
        post?: never;
        /** Permanently delete a draft, or a message that is in Trash */
        delete: operations["deleteMessage"];
        options?: never;
        head?: never;
        /** Open, flag or move a message; an incoming message cannot move to Sent */
        patch: operations["changeMessage"];
        trace?: never;
    };
    "/mailboxes/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List or search messages, newest first; in Sent the caller's drafts come first */
        get: operations["listMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Flag or move several messages: all of them or none */
        patch: operations["changeMessages"];
        trace?: never;
    };
    "/mailboxes/{id}/upcoming": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List open reply deadlines and future appointments outside Trash, soonest first */
        get: operations["listUpcoming"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mailboxes/{id}/messages/purge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Permanently delete several messages that are in Trash */
        post: operations["purgeMessages"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Save a draft or send a message; repeating a send returns the sent message */
        post: operations["submitMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attachments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download an attachment */
        get: operations["downloadAttachment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/mailboxes/{id}/attachments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload a file for a draft or message */
        post: operations["uploadAttachment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/authorities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the directory, or its matches by name and topic; recent recipients first */
        get: operations["listAuthorities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integration/inbox/{id}/acknowledgement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm that an entry is collected. A repeat returns the first time */
        post: operations["acknowledgeInboxEntry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integration/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Deliver a message as JSON */
        post: operations["deliverJson"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integration/memos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Deliver a message as MeMo XML */
        post: operations["deliverMemo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integration/attachments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download an attachment of an inbox entry */
        get: operations["downloadInboxAttachment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/integration/inbox": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the entries that are not acknowledged, oldest first */
        get: operations["listInboxEntries"];
        put?: never;
        post?: never;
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
        Session: {
            accessToken: string;
            refreshToken: string;
            /** Format: date-time */
            expiresAt: string;
            /** Format: uuid */
            deviceId: string;
            deviceSecret: string;
            user: components["schemas"]["User"];
        };
        User: {
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description The user's own mailbox.
             */
            mailboxId: string;
            name: string;
            /** Format: date */
            birthDate: string;
            /** @description Under 15 today, in Europe/Copenhagen. */
            isMinor: boolean;
            eidMethod: components["schemas"]["EidMethod"];
            /** Format: date-time */
            lastLoginAt: string;
        };
        /** @enum {string} */
        EidMethod: "current" | "legacy";
        Problem: {
            title: string;
            status: number;
            detail: string;
            fieldErrors?: components["schemas"]["FieldError"][];
            retryAfterSeconds?: number;
            code: components["schemas"]["ErrorCode"];
            /** @description With attachment_not_found: the uploads to repeat. */
            missingIds?: string[];
            /**
             * Format: date-time
             * @description With message_already_sent.
             */
            sentAt?: string;
        };
        FieldError: {
            field: string;
            /** @enum {string} */
            code: "required" | "invalid" | "too_long" | "too_many" | "too_large" | "name_taken" | "unknown_recipient" | "recipient_accepts_no_messages" | "recipient_must_be_authority";
            message: string;
        };
        /** @enum {string} */
        ErrorCode: "malformed_request" | "sign_in_failed" | "sign_in_expired" | "national_id_missing" | "unauthenticated" | "token_expired" | "session_revoked" | "device_blocked" | "read_only_access" | "route_not_found" | "device_not_found" | "mailbox_not_found" | "folder_not_found" | "message_not_found" | "attachment_not_found" | "message_already_sent" | "message_not_in_trash" | "reply_not_allowed" | "system_folder" | "request_too_large" | "attachment_too_large" | "unsupported_media_type" | "validation_failed" | "attachment_type_not_allowed" | "attachment_password_protected" | "attachment_empty" | "rate_limited" | "internal_error" | "eid_unavailable" | "service_unavailable";
        SessionRequest: {
            code: string;
            codeVerifier: string;
            device: components["schemas"]["DeviceDescription"];
            /**
             * Format: uuid
             * @description With deviceSecret: reuse this device if it is the user's and not blocked.
             */
            deviceId?: string;
            deviceSecret?: string;
        };
        DeviceDescription: {
            name: string;
            /** @enum {string} */
            platform: "ios" | "android";
            /** @enum {string} */
            formFactor: "phone" | "tablet";
        };
        ServiceInfo: {
            eidMethods: components["schemas"]["EidMethod"][];
            supportPhone: string;
            /** Format: uri */
            portalUrl: string;
        };
        Tokens: {
            accessToken: string;
            refreshToken: string;
            /** Format: date-time */
            expiresAt: string;
        };
        RefreshRequest: {
            refreshToken: string;
            /** Format: uuid */
            deviceId: string;
            deviceSecret: string;
        };
        DeviceStatus: {
            blocked: boolean;
        };
        Device: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            platform: "ios" | "android";
            /** @enum {string} */
            formFactor: "phone" | "tablet";
            blocked: boolean;
            /** Format: date-time */
            registeredAt: string;
            /** Format: date-time */
            lastUsedAt: string;
        };
        DeviceSettings: {
            pushToken: string | null;
            language: components["schemas"]["Language"];
            /** @default true */
            notificationsEnabled: boolean;
            /** @default true */
            remindersEnabled: boolean;
            /** @default [] */
            mutedMailboxIds: string[];
        };
        /** @enum {string} */
        Language: "da" | "en";
        Mailbox: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            ownerType: "self" | "delegated" | "organisation";
            ownerName: string;
            /** @enum {string} */
            accessLevel: "read" | "full";
            /** @description Incoming messages outside Trash that are unopened for this viewer. */
            unreadCount: number;
        };
        Folder: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            mailboxId: string;
            /** @description English for a system folder, which clients label by kind. */
            name: string;
            /** @enum {string} */
            kind: "inbox" | "sent" | "archive" | "trash" | "custom";
            system: boolean;
            sortOrder: number;
            unreadCount: number;
        };
        FolderRequest: {
            name: string;
        };
        FolderDeletion: {
            movedCount: number;
        };
        MessageHeader: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            mailboxId: string;
            /** Format: uuid */
            folderId: string;
            /** Format: uuid */
            threadId: string;
            /** @enum {string} */
            direction: "in" | "out";
            /** @enum {string} */
            status: "draft" | "sent" | "received";
            /** @description The authority's id; for an outgoing message, the mailbox's. */
            senderId: string;
            senderName: string;
            /** @description Empty for a draft without a recipient. */
            recipientName: string;
            /** @description Of the authority that sent or receives the message. */
            sector: components["schemas"]["Sector"] | null;
            subject: string;
            /**
             * Format: date-time
             * @description When it was delivered, sent, or last saved as a draft.
             */
            receivedAt: string;
            /**
             * Format: date-time
             * @description For this viewer. Never null for an outgoing message.
             */
            openedAt: string | null;
            flagged: boolean;
            hasAttachments: boolean;
            replyAllowed: boolean;
            /** Format: date-time */
            replyDeadline: string | null;
            /** Format: date-time */
            repliedAt: string | null;
            /**
             * Format: uuid
             * @description The earliest appointment.
             */
            appointmentId: string | null;
            /** Format: date-time */
            appointmentStart: string | null;
            legalNotification: boolean;
            /**
             * Format: date-time
             * @description When someone with full access first opened a legal notice.
             */
            servedAt: string | null;
            forwardedBy: string | null;
            /**
             * Format: date-time
             * @description When the authority confirmed that it collected the message.
             */
            acknowledgedAt: string | null;
            /** Format: date-time */
            trashedAt: string | null;
            /**
             * Format: uuid
             * @description In Trash: the folder that it came from, or null if that is deleted.
             */
            restoreFolderId: string | null;
            /** @description In search results: the text around a match outside the header. */
            excerpt?: string;
        };
        /** @enum {string} */
        Sector: "municipality" | "health" | "tax" | "justice" | "benefits" | "education" | "other";
        MessageChange: {
            /** @enum {boolean} */
            opened?: true;
            flagged?: boolean;
            /** Format: uuid */
            folderId?: string;
        };
        MessageList: {
            items: components["schemas"]["MessageHeader"][];
            nextCursor: string | null;
        };
        BatchChange: {
            ids: string[];
            flagged?: boolean;
            /** Format: uuid */
            folderId?: string;
        };
        Message: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            mailboxId: string;
            /** Format: uuid */
            folderId: string;
            /** Format: uuid */
            threadId: string;
            /** @enum {string} */
            direction: "in" | "out";
            /** @enum {string} */
            status: "draft" | "sent" | "received";
            /** @description The authority's id; for an outgoing message, the mailbox's. */
            senderId: string;
            senderName: string;
            /** @description Empty for a draft without a recipient. */
            recipientName: string;
            /** @description Of the authority that sent or receives the message. */
            sector: components["schemas"]["Sector"] | null;
            subject: string;
            /**
             * Format: date-time
             * @description When it was delivered, sent, or last saved as a draft.
             */
            receivedAt: string;
            /**
             * Format: date-time
             * @description For this viewer. Never null for an outgoing message.
             */
            openedAt: string | null;
            flagged: boolean;
            hasAttachments: boolean;
            replyAllowed: boolean;
            /** Format: date-time */
            replyDeadline: string | null;
            /** Format: date-time */
            repliedAt: string | null;
            /**
             * Format: uuid
             * @description The earliest appointment.
             */
            appointmentId: string | null;
            /** Format: date-time */
            appointmentStart: string | null;
            legalNotification: boolean;
            /**
             * Format: date-time
             * @description When someone with full access first opened a legal notice.
             */
            servedAt: string | null;
            forwardedBy: string | null;
            /**
             * Format: date-time
             * @description When the authority confirmed that it collected the message.
             */
            acknowledgedAt: string | null;
            /** Format: date-time */
            trashedAt: string | null;
            /**
             * Format: uuid
             * @description In Trash: the folder that it came from, or null if that is deleted.
             */
            restoreFolderId: string | null;
            /** @description The subject before it was cut to the limit. */
            fullSubject: string;
            recipient: components["schemas"]["Recipient"] | null;
            topic: string | null;
            /** @description Who wrote an outgoing message. */
            authorName: string | null;
            /** @description Plain text. Empty for a PDF letter that has no extracted text. */
            body: string;
            /** @description Sanitized, without remote content. */
            bodyHtml: string | null;
            /** @enum {string} */
            bodyFormat: "text" | "html" | "pdf";
            /** @description The text of a PDF letter is still being extracted. */
            bodyPending: boolean;
            attachments: components["schemas"]["Attachment"][];
            appointments: components["schemas"]["Appointment"][];
            actionLinks: components["schemas"]["ActionLink"][];
            /** @description For a sent message: the original that it answers or forwards. */
            quote: components["schemas"]["Quote"] | null;
            /** @description For a received forward: the forwarder's own words. */
            forwardNote: string | null;
            /**
             * Format: date-time
             * @description For a received forward: when the original arrived.
             */
            originalReceivedAt: string | null;
            /** @description Other people with read access who opened it. */
            seenBy: {
                name: string;
                /** Format: date-time */
                seenAt: string;
            }[];
            /** @description Oldest first, this message included, without drafts. */
            thread: components["schemas"]["ThreadEntry"][];
            /** Format: uuid */
            replyToId: string | null;
            /** Format: uuid */
            forwardOfId: string | null;
            /** @description For a draft. */
            revision: number | null;
        };
        Recipient: {
            type: components["schemas"]["RecipientType"];
            /** @description Outside a draft, the last four digits of a national ID are masked. */
            identifier: string;
            displayName: string;
        };
        /** @enum {string} */
        RecipientType: "person" | "business" | "authority";
        Attachment: {
            /** Format: uuid */
            id: string;
            fileName: string;
            mimeType: string;
            sizeBytes: number;
            /** Format: uuid */
            messageId: string;
            /**
             * @description A main file is the official version of the letter.
             * @enum {string}
             */
            role: "main" | "additional";
        };
        Appointment: {
            /** Format: uuid */
            id: string;
            title: string;
            /** Format: date-time */
            start: string;
            /** Format: date-time */
            end: string;
            location: string;
        };
        ActionLink: {
            label: string;
            /** Format: uri */
            url: string;
        };
        Quote: {
            /** @enum {string} */
            kind: "reply" | "forward";
            senderName: string;
            subject: string;
            /** Format: date-time */
            receivedAt: string;
            body: string;
        };
        ThreadEntry: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            direction: "in" | "out";
            senderName: string;
            subject: string;
            /**
             * Format: date-time
             * @description When it was delivered, sent, or last saved as a draft.
             */
            receivedAt: string;
            /**
             * Format: date-time
             * @description For this viewer. Never null for an outgoing message.
             */
            openedAt: string | null;
        };
        UpcomingItem: {
            /**
             * Format: uuid
             * @description The appointment's id; for a deadline, the message's.
             */
            id: string;
            /** @enum {string} */
            kind: "deadline" | "appointment";
            /** Format: date-time */
            dueAt: string;
            title: string;
            message: components["schemas"]["MessageHeader"];
        };
        MessageIds: {
            ids: string[];
        };
        Submission: {
            /**
             * Format: uuid
             * @description Chosen by the client; the idempotency key.
             */
            id: string;
            /** Format: uuid */
            mailboxId: string;
            /** @enum {string} */
            submitMode: "draft" | "send";
            /** @description The revision that this edit is based on. If it is stale, the stored version is kept as a second draft. */
            revision?: number | null;
            /** @description A reply always goes to the original's sender. */
            recipient?: {
                type: components["schemas"]["RecipientType"];
                identifier: string;
            } | null;
            topic?: string | null;
            /** @default  */
            subject: string;
            /**
             * @description Without the quote. For a forward: the optional note.
             * @default
             */
            body: string;
            /**
             * @description The user's uploads. The server adds a forwarded message's own files.
             * @default []
             */
            attachmentIds: string[];
            /** Format: uuid */
            replyToId?: string | null;
            /** Format: uuid */
            forwardOfId?: string | null;
        };
        Upload: {
            /** Format: uuid */
            id: string;
            fileName: string;
            mimeType: string;
            sizeBytes: number;
        };
        Authority: {
            /** @description The business number. */
            id: string;
            name: string;
            sector: components["schemas"]["Sector"];
            topics: string[];
            acceptsMessages: boolean;
            /**
             * Format: date-time
             * @description When the user last sent it a message.
             */
            lastContactedAt: string | null;
        };
        Acknowledgement: {
            /** Format: date-time */
            acknowledgedAt: string;
        };
        IntegrationProblem: {
            title: string;
            status: number;
            detail: string;
            fieldErrors?: components["schemas"]["FieldError"][];
            retryAfterSeconds?: number;
            /** @enum {string} */
            code: "malformed_request" | "sign_in_failed" | "sign_in_expired" | "national_id_missing" | "unauthenticated" | "token_expired" | "session_revoked" | "device_blocked" | "read_only_access" | "route_not_found" | "device_not_found" | "mailbox_not_found" | "folder_not_found" | "message_not_found" | "attachment_not_found" | "message_already_sent" | "message_not_in_trash" | "reply_not_allowed" | "system_folder" | "request_too_large" | "attachment_too_large" | "unsupported_media_type" | "validation_failed" | "attachment_type_not_allowed" | "attachment_password_protected" | "attachment_empty" | "rate_limited" | "internal_error" | "eid_unavailable" | "service_unavailable" | "memo_malformed" | "api_key_invalid" | "sender_mismatch" | "inbox_entry_not_found" | "message_uuid_conflict" | "message_type_not_supported";
        };
        DeliveryReceipt: {
            /** Format: uuid */
            transmissionId: string;
            /** Format: uuid */
            messageUUID: string;
            /** Format: uuid */
            messageId: string;
            /**
             * Format: date-time
             * @description When the delivery was first accepted.
             */
            timeStamp: string;
            /** @enum {string} */
            receiptStatus: "COMPLETED";
        };
        InboxEntry: {
            /** Format: uuid */
            id: string;
            /**
             * @description A user's message, or the opening of a legal notice.
             * @enum {string}
             */
            type: "message" | "service";
            /**
             * Format: uuid
             * @description The user's message, or the legal notice.
             */
            messageId: string;
            /** Format: uuid */
            threadId: string;
            /**
             * Format: date-time
             * @description The time of sending or of service.
             */
            createdAt: string;
            /** @description Who wrote the message, or who opened the legal notice. */
            author: {
                name: string;
                nationalId: string;
            };
            /** @description The mailbox's owner, if that is not the author. */
            onBehalfOf: {
                /** @enum {string} */
                type: "person" | "business";
                identifier: string;
                name: string;
            } | null;
            subject: string;
            topic: string | null;
            body: string;
            quote: {
                /** @enum {string} */
                kind: "reply" | "forward";
                senderName: string;
                subject: string;
                /** Format: date-time */
                receivedAt: string;
                body: string;
            } | null;
            /** @description The authority's letter that was answered or served. */
            original: {
                /** Format: uuid */
                messageId: string;
                /** Format: uuid */
                messageUUID: string;
                contactPoint?: unknown;
                replyData: unknown[];
            } | null;
            attachments: components["schemas"]["Upload"][];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type Session = components['schemas']['Session'];
export type User = components['schemas']['User'];
export type EidMethod = components['schemas']['EidMethod'];
export type Problem = components['schemas']['Problem'];
export type FieldError = components['schemas']['FieldError'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type SessionRequest = components['schemas']['SessionRequest'];
export type DeviceDescription = components['schemas']['DeviceDescription'];
export type ServiceInfo = components['schemas']['ServiceInfo'];
export type Tokens = components['schemas']['Tokens'];
export type RefreshRequest = components['schemas']['RefreshRequest'];
export type DeviceStatus = components['schemas']['DeviceStatus'];
export type Device = components['schemas']['Device'];
export type DeviceSettings = components['schemas']['DeviceSettings'];
export type Language = components['schemas']['Language'];
export type Mailbox = components['schemas']['Mailbox'];
export type Folder = components['schemas']['Folder'];
export type FolderRequest = components['schemas']['FolderRequest'];
export type FolderDeletion = components['schemas']['FolderDeletion'];
export type MessageHeader = components['schemas']['MessageHeader'];
export type Sector = components['schemas']['Sector'];
export type MessageChange = components['schemas']['MessageChange'];
export type MessageList = components['schemas']['MessageList'];
export type BatchChange = components['schemas']['BatchChange'];
export type Message = components['schemas']['Message'];
export type Recipient = components['schemas']['Recipient'];
export type RecipientType = components['schemas']['RecipientType'];
export type Attachment = components['schemas']['Attachment'];
export type Appointment = components['schemas']['Appointment'];
export type ActionLink = components['schemas']['ActionLink'];
export type Quote = components['schemas']['Quote'];
export type ThreadEntry = components['schemas']['ThreadEntry'];
export type UpcomingItem = components['schemas']['UpcomingItem'];
export type MessageIds = components['schemas']['MessageIds'];
export type Submission = components['schemas']['Submission'];
export type Upload = components['schemas']['Upload'];
export type Authority = components['schemas']['Authority'];
export type Acknowledgement = components['schemas']['Acknowledgement'];
export type IntegrationProblem = components['schemas']['IntegrationProblem'];
export type DeliveryReceipt = components['schemas']['DeliveryReceipt'];
export type InboxEntry = components['schemas']['InboxEntry'];
export type $defs = Record<string, never>;
export interface operations {
    createSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    finishSignIn: {
        parameters: {
            query: {
                state: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            302: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getServiceInfo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ServiceInfo"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    refreshSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tokens"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    startSignIn: {
        parameters: {
            query: {
                redirect_uri: string;
                state: string;
                code_challenge: string;
                code_challenge_method: "S256";
                method?: components["schemas"]["EidMethod"];
                ui_locales?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            302: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    confirmWipe: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getDeviceStatus: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceStatus"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listDevices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Device"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    registerDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceSettings"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listMailboxes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Mailbox"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listFolders: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Folder"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createFolder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FolderRequest"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Folder"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteFolder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FolderDeletion"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    renameFolder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FolderRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Folder"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    changeMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageChange"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageHeader"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listMessages: {
        parameters: {
            query?: {
                /** @description Default: the Inbox, or with q every folder. */
                folder?: ("inbox" | "sent" | "archive" | "trash") | string;
                filter?: "all" | "unread" | "flagged";
                q?: string;
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageList"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    changeMessages: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BatchChange"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageList"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listUpcoming: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["UpcomingItem"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    purgeMessages: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageIds"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    submitMessage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Submission"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    downloadAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    uploadAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    fileName: string;
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Upload"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listAuthorities: {
        parameters: {
            query?: {
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Authority"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    acknowledgeInboxEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Acknowledgement"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["IntegrationProblem"];
                };
            };
        };
    };
    deliverJson: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * Format: uuid
                     * @description The authority's idempotency key.
                     */
                    messageUUID: string;
                    recipient: {
                        /** @enum {string} */
                        type: "person";
                        identifier: string;
                        /** @description Names a mailbox that this delivery creates. */
                        name?: string | null;
                    } | {
                        /** @enum {string} */
                        type: "business";
                        identifier: string;
                        /** @description Names a mailbox that this delivery creates. */
                        name?: string | null;
                    };
                    subject: string;
                    /** @description Plain text. Required unless a file has the role main. */
                    body?: string | null;
                    /** @default [] */
                    files?: {
                        /**
                         * @default additional
                         * @enum {string}
                         */
                        role?: "main" | "additional" | "technical";
                        fileName: string;
                        mimeType: string;
                        content: string;
                    }[];
                    /** @default [] */
                    appointments?: {
                        title: string;
                        /** Format: date-time */
                        start: string;
                        /** Format: date-time */
                        end: string;
                        location?: string | null;
                    }[];
                    /** @default [] */
                    actionLinks?: {
                        label: string;
                        url: string;
                    }[];
                    /** @default false */
                    replyAllowed?: boolean;
                    /** Format: date-time */
                    replyDeadline?: string | null;
                    /** Format: date */
                    doNotDeliverUntilDate?: string | null;
                    /** @default false */
                    legalNotification?: boolean;
                    /**
                     * Format: uuid
                     * @description The messageId of the inbox entry that this message answers.
                     */
                    inReplyTo?: string | null;
                    contactPoint?: unknown;
                    /** @default [] */
                    replyData?: unknown[];
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeliveryReceipt"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["IntegrationProblem"];
                };
            };
        };
    };
    deliverMemo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/xml": string;
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeliveryReceipt"];
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["IntegrationProblem"];
                };
            };
        };
    };
    downloadInboxAttachment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["IntegrationProblem"];
                };
            };
        };
    };
    listInboxEntries: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["InboxEntry"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details (RFC 9457) */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["IntegrationProblem"];
                };
            };
        };
    };
}
