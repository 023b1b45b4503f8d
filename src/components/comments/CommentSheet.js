import {nanoid} from '@reduxjs/toolkit';
import {getFirstName} from '@tallyday/domain/common/format';
import {memoize} from '@tallyday/domain/common/memoize';
import {commentSchema} from '@tallyday/domain/requests/comment';
import {useState} from 'react';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {useProfile} from '../../hooks/profile/useProfile';
import {commentEndpoints} from '../../services/comments.service';
import {showSuccessToast} from '../../utils/ui/toast';
import {FormInput} from '../forms/FormInput';
import {FormSheet} from '../forms/FormSheet';

export function CommentSheet({request, onClose}) {
  const {id, employeeId, employeeName, status} = request;
  const isOwner = useProfile().employee.id === employeeId;
  const [addComment] = commentEndpoints.addComment.useMutation();
  // One key per text: a retry adds nothing, and an edited text is a new comment.
  const [getIdempotencyKey] = useState(() => memoize(() => nanoid()));
  const form = useValidatedForm({
    defaultValues: {text: ''},
    schema: commentSchema,
    onSubmit: ({text}) =>
      addComment({id, text, idempotencyKey: getIdempotencyKey(text)}).unwrap(),
    onSuccess() {
      onClose();
      showSuccessToast('Comment sent');
    },
  });
  return (
    <FormSheet
      title="Write a comment"
      form={form}
      submitLabel="Send"
      onClose={onClose}>
      <FormInput
        form={form}
        name="text"
        label="Comment"
        hint={
          status === 'pending' && !isOwner
            ? `Until ${getFirstName(employeeName)} replies, this is left out when you approve several at once.`
            : 'Everyone who can see this request can read it.'
        }
        multiline
      />
    </FormSheet>
  );
}
