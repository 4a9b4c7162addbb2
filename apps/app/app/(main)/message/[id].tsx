export { MessageDetailScreen as default } from "../../../lib/screens/messageDetail/MessageDetailScreen";
