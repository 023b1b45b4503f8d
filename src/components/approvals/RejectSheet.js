import {decisionSchema} from '@tallyday/domain/requests';
import {getFirstName} from '@tallyday/domain/format';
import {useWatch} from 'react-hook-form';
import {useRequestActions} from '../../hooks/useRequestActions';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {parseFormValues} from '../../utils/formValues';
import {ActionButton} from '../ActionButton';
import {BottomSheet} from '../BottomSheet';
import {FormInput} from '../forms/FormInput';
import {ListSection} from '../ListSection';
import {RequestRow} from '../requests/RequestRow';

export function RejectSheet({request, onRejected, onClose}) {
  const {rejectRequest} = useRequestActions();
  const form = useValidatedForm({
    defaultValues: {comment: '', decision: 'reject', version: request.version},
    parseValues: values => parseFormValues(decisionSchema, values),
    onSubmit: ({comment}) => rejectRequest(request, comment),
    onSuccess() {
      onRejected?.();
      onClose();
    },
  });
  const comment = useWatch({control: form.control, name: 'comment'});
  return (
    <BottomSheet
      title={`Reject ${getFirstName(request.employeeName)}'s request`}
      hasUnsavedInput={comment !== ''}
      onClose={onClose}
      footer={
        <ActionButton
          variant="destructive"
          label="Reject"
          isDisabled={comment.trim() === ''}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <ListSection>
        <RequestRow request={request} status={null} onPress={null} />
      </ListSection>
      <FormInput
        form={form}
        name="comment"
        label="Comment"
        placeholder="Say why, so that they can fix it"
        multiline
      />
    </BottomSheet>
  );
}
