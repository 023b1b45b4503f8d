/** Lowercases `text` and removes its accents. */
function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Returns 0 unless `option` contains all `words`. Whole words outweigh a match in the label. */
function scoreOption({label, subtitle, keywords = []}, words) {
  const hasWords = container => words.every(word => container.includes(word));
  const text = normalizeText([label, subtitle, ...keywords].join(' '));
  if (!hasWords(text)) {
    return 0;
  }
  const wholeWordScore = hasWords(text.split(/[\s,()]+/)) ? 2 : 0;
  return wholeWordScore + (hasWords(normalizeText(label)) ? 2 : 1);
}

/** Returns the `options`, each `{label, subtitle?, keywords?}`, that match `searchText`, best first. */
export function searchOptions(options, searchText) {
  const words = normalizeText(searchText).match(/\S+/g);
  if (!words) {
    return options;
  }
  return options
    .map((option, index) => ({
      option,
      index,
      score: scoreOption(option, words),
    }))
    .filter(({score}) => score > 0)
    .sort((left, right) => right.score - left.score || left.index - right.index)
    .map(({option}) => option);
}
