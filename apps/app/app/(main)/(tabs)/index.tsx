export { InboxScreen as default } from "../../../lib/screens/inbox/InboxScreen";
