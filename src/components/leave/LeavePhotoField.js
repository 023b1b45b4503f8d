import {useState} from 'react';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {PhotoField} from '../uploads/PhotoField';

const MAX_PHOTO_COUNT = 5;

/** One row, until photos are asked for, present or required. */
export function LeavePhotoField({form, photoCount, isRequired}) {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && !isRequired && photoCount === 0) {
    return (
      <ListSection>
        {!form.isReadOnly && (
          <ListRow
            icon="paperclip"
            title="Add a photo"
            hasChevron={false}
            onPress={() => setIsOpen(true)}
          />
        )}
      </ListSection>
    );
  }
  return (
    <PhotoField
      form={form}
      name="attachments"
      label={isRequired ? 'Certificate or other proof' : 'Photos (optional)'}
      hint={`${isRequired ? '1' : 'Up'} to ${MAX_PHOTO_COUNT} photos`}
      noun="Photo"
      limit={MAX_PHOTO_COUNT}
      buttonLabels={{camera: 'Camera', library: 'Library'}}
      entryId={form.entryId}
    />
  );
}
