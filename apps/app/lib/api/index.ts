export type { Api, TransferOptions } from "./api";
