import {useSelector} from 'react-redux';
import {useFormField} from '../../hooks/forms/useFormField';
import {useImagePicker} from '../../hooks/uploads/useImagePicker';
import {selectUploadProgress} from '../../store/outbox/outboxSlice';
import {ActionButton} from '../ui/ActionButton';
import {Banner} from '../ui/Banner';
import {Footnote} from '../ui/Footnote';
import {FieldFrame} from '../forms/FieldFrame';
import {Stack} from '../ui/Stack';
import {TextAction} from '../ui/TextAction';
import {PhotoThumbnails} from './PhotoThumbnails';

const SOURCES = {
  camera: {icon: 'camera', deniedTitle: 'Camera access is off'},
  library: {icon: 'image', deniedTitle: 'Photo access is off'},
};

function describeUpload({photoIndex, fraction}, index) {
  if (index === photoIndex) {
    return `${Math.round(fraction * 100)}% sent`;
  }
  return index < photoIndex ? 'Sent' : 'Waiting';
}

/**
 * The field `name` of `form`: up to `limit` photos for the outbox entry
 * `entryId`. `buttonLabels` names the button of each offered source.
 */
export function PhotoField({
  form,
  name,
  label,
  hint,
  noun,
  limit,
  buttonLabels,
  entryId,
}) {
  const {value: photos, setValue, error, isReadOnly} = useFormField(form, name);
  const {pickImages, isDenied} = useImagePicker(pickedPhotos =>
    setValue([...photos, ...pickedPhotos]),
  );
  const progress = useSelector(selectUploadProgress);
  const sources = Object.keys(buttonLabels);

  function renderFooter(index) {
    if (progress && progress.entryId === entryId) {
      return (
        <Footnote align="center">{describeUpload(progress, index)}</Footnote>
      );
    }
    return (
      !isReadOnly && (
        <TextAction
          variant="status"
          color="danger"
          label="Remove"
          onPress={() =>
            setValue(photos.filter((_, photoIndex) => photoIndex !== index))
          }
        />
      )
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Stack gap="sm">
        {photos.length > 0 && (
          <PhotoThumbnails
            photos={photos}
            noun={noun}
            renderFooter={renderFooter}
          />
        )}
        {photos.length < limit && (
          <Stack isRow gap="md" align="stretch">
            {sources.map(source => (
              <ActionButton
                key={source}
                isStretched
                variant="secondary"
                icon={SOURCES[source].icon}
                label={buttonLabels[source]}
                isDisabled={isReadOnly || isDenied[source]}
                onPress={() => pickImages(source, limit - photos.length)}
              />
            ))}
          </Stack>
        )}
        {sources
          .filter(source => isDenied[source])
          .map(source => (
            <Banner
              key={source}
              icon="camera-off"
              title={SOURCES[source].deniedTitle}
              message="To use it, allow it for Tallyday in your phone's settings."
            />
          ))}
      </Stack>
    </FieldFrame>
  );
}
