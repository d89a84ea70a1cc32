export { type NodeFiles, nodeFiles } from "./files";
export { folderKeyValue } from "./key-value";
export { nodeNetwork } from "./network";
export { type FolderRoll, folderRoll, type RollOptions, WHOLE_ROLL } from "./roll";
export { mdnsBrowser } from "./service-browser";
export { type NodeSql, openSql } from "./sql";
export { type NodeTransport, nodeTransport } from "./transport";
