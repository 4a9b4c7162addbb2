export { MailboxNotificationsScreen as default } from "../../../../lib/screens/settings/MailboxNotificationsScreen";
