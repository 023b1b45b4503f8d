import {useState} from 'react';
import {payEndpoints} from '../../services/pay.service';
import {showErrorToast, showSuccessToast} from '../../utils/ui/toast';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {Spinner} from '../ui/Spinner';
import {AdjustmentSheet} from './AdjustmentSheet';
import {PaySection} from './PaySection';

/** The editable adjustments of a draft `line`. `section` is undefined if it has none. */
export function DraftAdjustments({line, section}) {
  const [selection, setSelection] = useState(null);
  const [sendRun, {isLoading: isUpdating}] =
    payEndpoints.runPayMonth.useMutation();
  const openSheet = id =>
    setSelection({
      adjustment: line.adjustmentItems.find(item => item.id === id),
    });

  async function updateDraft(message) {
    setSelection(null);
    const {error} = await sendRun(line.month);
    if (error) {
      showErrorToast({
        message: `${message}. Run the month again to update this draft.`,
      });
    } else {
      showSuccessToast(message);
    }
  }

  if (isUpdating) {
    return (
      <ListSection>
        <ListRow title="Updating the draft…" trailing={<Spinner />} />
      </ListSection>
    );
  }
  return (
    <>
      {section ? (
        <PaySection
          line={line}
          section={section}
          action={{label: 'Add', onPress: openSheet}}
          getRowAction={row => () => openSheet(row.key)}
        />
      ) : (
        <ListSection>
          <ListRow
            icon="plus"
            title="Add an adjustment"
            subtitle="A bonus, an advance or a deduction"
            onPress={openSheet}
          />
        </ListSection>
      )}
      {selection && (
        <AdjustmentSheet
          line={line}
          adjustment={selection.adjustment}
          onSaved={updateDraft}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
