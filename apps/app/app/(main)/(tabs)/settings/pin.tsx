export { ChangePinScreen as default } from "../../../../lib/screens/settings/ChangePinScreen";
