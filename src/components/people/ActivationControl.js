import {useState} from 'react';
import {ActionButton} from '../ui/ActionButton';
import {DeactivationSheet} from './DeactivationSheet';
import {ReactivationSheet} from './ReactivationSheet';

/** Deactivates or reactivates `person`, after a confirmation. */
export function ActivationControl({person}) {
  // The sheet keeps the record that it opened with, which its own save replaces.
  const [sheetPerson, setSheetPerson] = useState(null);
  const Sheet = sheetPerson?.active ? DeactivationSheet : ReactivationSheet;
  const buttonProps = person.active
    ? {variant: 'danger', icon: 'user-x', label: 'Deactivate'}
    : {variant: 'secondary', icon: 'user-check', label: 'Reactivate'};
  return (
    <>
      <ActionButton {...buttonProps} onPress={() => setSheetPerson(person)} />
      {sheetPerson && (
        <Sheet person={sheetPerson} onClose={() => setSheetPerson(null)} />
      )}
    </>
  );
}
