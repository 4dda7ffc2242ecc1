/** The key of the advisory lock that lets one import or migration run at a time. */
export const IMPORT_LOCK_KEY_SQL = "hashtextextended('coilside.import', 0)";
