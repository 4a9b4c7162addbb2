export { FoldersScreen as default } from "../../../../lib/screens/folders/FoldersScreen";
