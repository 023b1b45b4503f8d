import {formatEffectiveDate} from '@tallyday/domain/audit/auditText';
import {
  formatFieldValue,
  getFieldLabel,
} from '@tallyday/domain/audit/fieldLabels';
import {addDays} from '@tallyday/domain/common/dates';
import {getTerm} from '@tallyday/domain/terms/terms';
import {useState} from 'react';
import {useProfile} from '../../hooks/profile/useProfile';
import {settingsEndpoints} from '../../services/settings.service';
import {joinDetails} from '../../utils/common/text';
import {showSuccessToast} from '../../utils/ui/toast';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {IconAction} from '../ui/IconAction';
import {ListRow} from '../ui/ListRow';
import {LockedMonthBanner} from './LockedMonthBanner';

/** One of `listDatedValues` for `subject`, which can be removed after a confirmation. */
export function DatedValueRow({subject, datedValue}) {
  const {field, effectiveDate, value} = datedValue;
  const {company} = useProfile();
  const [removeDatedValue] = settingsEndpoints.removeDatedValue.useMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = joinDetails(subject.name, getFieldLabel(field));
  const dateText = formatEffectiveDate(field, effectiveDate);
  const [previousText, valueText] = [
    getTerm(subject.terms, field, addDays(effectiveDate, -1)),
    value,
  ].map(fieldValue => formatFieldValue(field, fieldValue, company));

  async function confirmRemoval() {
    await removeDatedValue({path: subject.path, field, effectiveDate}).unwrap();
    showSuccessToast('Change removed');
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={`${previousText} → ${valueText}`}
        trailing={
          <IconAction
            icon="trash-2"
            size={18}
            color="secondary"
            label={`Remove ${title} from ${dateText}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Remove this change?"
          message={`${title} will be ${previousText} again from ${dateText}, instead of ${valueText}.`}
          confirmLabel="Remove"
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirming(false)}>
          <LockedMonthBanner date={effectiveDate} />
        </ConfirmSheet>
      )}
    </>
  );
}
