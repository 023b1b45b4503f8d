import {formatDecimal} from '@tallyday/domain/common/format';
import {describeOmissions} from '../../utils/imports/importRows';
import {LockedMonthBanner} from '../terms/LockedMonthBanner';
import {ListSection} from '../ui/ListSection';
import {MetricPanel} from '../ui/MetricPanel';
import {PagedList} from '../ui/PagedList';
import {ACTION_LABELS, ImportRow} from './ImportRow';

const METRIC_LABELS = {...ACTION_LABELS, invalid: 'To fix'};
const METRIC_TONES = {create: 'success', invalid: 'danger'};

/** `rowGroups` is the result of `groupImportRows` for `preview`. */
export function ImportPreview({preview, rowGroups, header, onRefresh}) {
  const metrics = Object.entries(METRIC_LABELS).map(([group, label]) => ({
    label,
    value: formatDecimal(rowGroups[group].length),
    tone: rowGroups[group].length > 0 ? METRIC_TONES[group] : undefined,
  }));
  return (
    <PagedList
      list={{
        data: preview,
        selectRequestedAt: () => preview.requestedAt,
        refetch: onRefresh,
      }}
      items={Object.values(rowGroups).flat()}
      getGroupTitle={({errors}) =>
        errors.length > 0
          ? 'Fix these in the file, then choose it again'
          : 'Ready'
      }
      renderItem={row => <ImportRow row={row} />}
      header={header}
      summary={
        <>
          <ListSection
            footnote={`${describeOmissions(preview)}Nobody is e-mailed until you invite them.`}>
            <MetricPanel metrics={metrics} />
          </ListSection>
          <LockedMonthBanner
            date={preview.startDate}
            message="A new person who joined before that month counts as paid elsewhere. Any other difference that a join date makes goes into the next pay run as a correction."
          />
        </>
      }
    />
  );
}
