export { SecurityScreen as default } from "../../../../lib/screens/security/SecurityScreen";
