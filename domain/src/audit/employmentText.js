import {formatDateWithYear} from '../common/format.js';
import {listEmploymentGaps} from '../people/employment.js';

const GAP_LABELS = {lastDay: 'Left on', returnDate: 'Returned on'};

const excludeGaps = (gaps, excludedGaps) =>
  gaps.filter(
    ({lastDay, returnDate}) =>
      !excludedGaps.some(
        gap => gap.lastDay === lastDay && gap.returnDate === returnDate,
      ),
  );

const formatGap = ({lastDay, returnDate}) =>
  `left on ${formatDateWithYear(lastDay)}, returned on ${formatDateWithYear(returnDate)}`;

function listGapEdits(oldGap, newGap) {
  return Object.entries(GAP_LABELS)
    .filter(([key]) => oldGap[key] !== newGap[key])
    .map(
      ([key, label]) =>
        `${label}: ${formatDateWithYear(oldGap[key])} → ${formatDateWithYear(newGap[key])}`,
    );
}

/**
 * Describes a change of `employmentPeriods` by the gaps between them that differ.
 * The join date and the last day are field changes of their own.
 */
export function describePeriodsChange({oldValue, newValue}) {
  const [oldGaps, newGaps] = [oldValue, newValue].map(listEmploymentGaps);
  const removedGaps = excludeGaps(oldGaps, newGaps);
  const addedGaps = excludeGaps(newGaps, oldGaps);
  const clauses =
    removedGaps.length === addedGaps.length
      ? removedGaps.flatMap((gap, index) => listGapEdits(gap, addedGaps[index]))
      : [
          ...removedGaps.map(gap => `Time away removed: ${formatGap(gap)}`),
          ...addedGaps.map(gap => `Time away: ${formatGap(gap)}`),
        ];
  return clauses.join('; ');
}
