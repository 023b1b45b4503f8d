import {getRequestType} from '@tallyday/domain/requests/requestTypes';
import {useState} from 'react';

// A newer server can preselect a type that this app cannot show.
function isSelectedByDefault({isPreselected, type}) {
  return isPreselected && getRequestType(type) !== undefined;
}

/** Which items of the queue's groups a bulk approval takes. */
export function useApprovalSelection() {
  // Only choices that differ from the default are stored, so that an item that
  // gains a warning leaves the selection.
  const [choicesById, setChoicesById] = useState(() => new Map());
  const isSelected = item =>
    choicesById.get(item.id) ?? isSelectedByDefault(item);

  /** Clears `items` if any is selected; else selects their defaults or, with none, all. */
  function toggleItems(items) {
    const isClearing = items.some(isSelected);
    const hasDefaults = items.some(isSelectedByDefault);
    const choices = new Map(choicesById);
    for (const item of items) {
      const isDefault = isSelectedByDefault(item);
      const choice = !isClearing && (isDefault || !hasDefaults);
      choices.set(item.id, choice === isDefault ? undefined : choice);
    }
    setChoicesById(choices);
  }

  return {isSelected, toggleItems};
}
