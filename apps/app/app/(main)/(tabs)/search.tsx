export { SearchScreen as default } from "../../../lib/screens/search/SearchScreen";
