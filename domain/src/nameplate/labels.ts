// Recognition drops spaces and confuses lookalikes in labels too: MODELNO, M0DEL, SERLAL.
const NUMBER_SUFFIX = String.raw`\.? ?(?:NUMBER|NAME|NO|N0\b|#)?[ :.]*`;

export const MODEL_LABEL = new RegExp(
  String.raw`(?:[MW][O0][DO0]EL(?:[EO]\b)?|\bMOD\b|\bMDL\b|\bM/N)${NUMBER_SUFFIX}`,
);
/** Motors and pumps often have one of these in place of a model. */
export const TYPE_LABEL = new RegExp(String.raw`\b(?:TYPE|CATALOG|CAT\b)${NUMBER_SUFFIX}`);
export const SERIAL_LABEL = new RegExp(
  String.raw`(?:\bSE[RN][IL1]?AL|SERI[AE](?!S)|\bSER\b|\bS/N)${NUMBER_SUFFIX}`,
);
export const VOLTAGE_LABEL = /VOLT(?:AGE|S)?(?: ?AC)?[ :.]*|POWER S(?:OURCE|UPPLY)[ :.]*/;
export const PHASE_LABEL = /\bPH(?:ASE)?[ :.]*/;
export const LRA_LABEL = /(?:\b[LI]\.?R\.?A|\bLR(?=[ \d])|LOCKED ?ROTOR(?: ?AMPS)?)[ :.]*/;
