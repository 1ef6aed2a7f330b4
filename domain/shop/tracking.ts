const TRACKING_NAMES =
  /^(utm|mc|pk|mtm|pf_rd|pd_rd|hsa|cm|ref|sc|ir|ga|gad|ad|wt|ns)[_.-]|^_(ga|gl|gac|hs.*|trk.*|kx|ke|sid|pos|psq|ss|v|branch.*)$|clid|click|^aff|campaign|track|session|braid$|^(ref|referr?er|tag|ascsubtag|linkcode|linkid|camp|creative|crid|qid|sprefix|sr|sid|cid|icid|cmpid?|scid|uid|spm|src|source|from|origin|via|si|igsh|igshid|srsltid|awc|epik|irgwc|cjevent|cjdata|campid|customid|toolid|mk(cid|rid|evt)|ran(mid|eaid|siteid)|siteid|partner|subid|token|email)$/i;

/** No list of names is complete, so a value that looks like an identifier goes too. */
const IDENTIFIER = /(?=[\w.-]*\d)[\w.-]{16,}|@/;

export function isTracking(name: string, value: string): boolean {
  return TRACKING_NAMES.test(name) || IDENTIFIER.test(value);
}
