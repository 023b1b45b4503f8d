// A cell is text, a number, a boolean, a Date or null. A cell parser returns
// `{value}` or the user's `{error}`.

const MAX_QUOTED_LENGTH = 60;
const BLANK_TEXT = /^(|[-–—]|n\/a|none)$/i;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#+)$/;

/** Returns `cell` as one trimmed line, without invisible characters. */
export function getCellText(cell) {
  return cell instanceof Date
    ? (cell.toJSON() ?? String(cell)).split('T')[0]
    : String(cell ?? '')
        .normalize('NFC')
        .replace(/[\u200B\u200E\u200F\u202A-\u202E]/g, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();
}

/** Returns the words of `cell` in lower case, without accents or punctuation. */
export function listWords(cell) {
  return (
    getCellText(cell)
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]|['’]s\b/gi, '')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

export const isBlankCell = cell => BLANK_TEXT.test(getCellText(cell));

export const isFormulaError = cell => FORMULA_ERROR.test(getCellText(cell));

export function quoteCell(cell) {
  const text = getCellText(cell);
  return text.length > MAX_QUOTED_LENGTH
    ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${text}”`;
}
