import { AppError } from "../errors/AppError";

/** The message exists, but in `mailboxId` and not in the active mailbox. */
export class OtherMailboxError extends AppError {
  readonly mailboxId: string;

  constructor(mailboxId: string) {
    super("message_not_found");
    this.mailboxId = mailboxId;
  }
}
