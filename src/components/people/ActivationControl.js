import {useState} from 'react';
import {peopleEndpoints} from '../../services/people.service';
import {showSuccessToast} from '../../utils/ui/toast';
import {ActionButton} from '../ui/ActionButton';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {DeactivationSheet} from './DeactivationSheet';

/** Deactivates or reactivates `person`, after a confirmation. */
export function ActivationControl({person}) {
  const [savePerson] = peopleEndpoints.savePerson.useMutation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function reactivatePerson() {
    await savePerson({id: person.id, active: true}).unwrap();
    showSuccessToast(`${person.name} is active again`);
  }

  return (
    <>
      {person.active ? (
        <ActionButton
          variant="danger"
          icon="user-x"
          label="Deactivate"
          onPress={() => setOpenSheet('deactivation')}
        />
      ) : (
        <ActionButton
          variant="secondary"
          icon="user-check"
          label="Reactivate"
          onPress={() => setOpenSheet('reactivation')}
        />
      )}
      {openSheet === 'deactivation' && (
        <DeactivationSheet person={person} onClose={closeSheet} />
      )}
      {openSheet === 'reactivation' && (
        <ConfirmSheet
          title={`Reactivate ${person.name}?`}
          message="They get access again from today. The days since their last day stay unpaid and do not count as absences."
          confirmLabel="Reactivate"
          onConfirm={reactivatePerson}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
