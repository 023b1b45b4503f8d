import {decisionSchema} from '@tallyday/domain/requests/lifecycle';
import {getFirstName} from '@tallyday/domain/common/format';
import {useWatch} from 'react-hook-form';
import {useRequestActions} from '../../hooks/requests/useRequestActions';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {FormInput} from '../forms/FormInput';
import {FormSheet} from '../forms/FormSheet';
import {ListSection} from '../ui/ListSection';
import {RequestRow} from '../requests/RequestRow';

export function RejectSheet({request, onRejected, onClose}) {
  const {rejectRequest} = useRequestActions();
  const form = useValidatedForm({
    defaultValues: {comment: '', decision: 'reject', version: request.version},
    schema: decisionSchema,
    onSubmit: ({comment}) => rejectRequest(request, comment),
    onSuccess() {
      onRejected?.();
      onClose();
    },
  });
  const comment = useWatch({control: form.control, name: 'comment'});
  return (
    <FormSheet
      title={`Reject ${getFirstName(request.employeeName)}'s request`}
      form={form}
      submitLabel="Reject"
      submitVariant="destructive"
      isSubmitDisabled={comment.trim() === ''}
      onClose={onClose}>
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
    </FormSheet>
  );
}
