import {useState} from 'react';
import {useUnfinishedForms} from '../../hooks/requests/useUnfinishedForms';
import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {IconAction} from '../ui/IconAction';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {Stack} from '../ui/Stack';
import {TextAction} from '../ui/TextAction';

function getNoun(form) {
  return getRequestDescriptor(form.params.type).noun.toLowerCase();
}

/** Offers the request forms that were open when the app last closed. */
export function UnfinishedForms() {
  const {forms, resumeForm, discardForm} = useUnfinishedForms();
  const [formToDiscard, setFormToDiscard] = useState(null);
  return (
    <>
      <ListSection>
        {forms.map(form => (
          <ListRow
            key={form.entryId}
            title={`Unfinished ${getNoun(form)}`}
            subtitle="Not sent yet"
            trailing={
              <Stack isRow>
                <TextAction label="Continue" onPress={() => resumeForm(form)} />
                <IconAction
                  icon="x"
                  color="secondary"
                  label={`Discard the unfinished ${getNoun(form)}`}
                  onPress={() => setFormToDiscard(form)}
                />
              </Stack>
            }
          />
        ))}
      </ListSection>
      {formToDiscard && (
        <ConfirmSheet
          isDestructive
          title="Discard what you entered?"
          message="It has not been saved or sent."
          confirmLabel="Discard"
          onConfirm={() => discardForm(formToDiscard)}
          onClose={() => setFormToDiscard(null)}
        />
      )}
    </>
  );
}
