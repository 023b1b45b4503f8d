import {formatCount} from '@tallyday/domain/common/format';
import {useMemo} from 'react';
import {ImportIntroduction} from '../../components/imports/ImportIntroduction';
import {ImportPreview} from '../../components/imports/ImportPreview';
import {ImportResult} from '../../components/imports/ImportResult';
import {PreviewFailure} from '../../components/imports/PreviewFailure';
import {ActionButton} from '../../components/ui/ActionButton';
import {ListRow} from '../../components/ui/ListRow';
import {ListSection} from '../../components/ui/ListSection';
import {OfflineBanner} from '../../components/ui/OfflineBanner';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {Spinner} from '../../components/ui/Spinner';
import {TextAction} from '../../components/ui/TextAction';
import {usePeopleImport} from '../../hooks/imports/usePeopleImport';
import {
  formatPeopleCount,
  groupImportRows,
} from '../../utils/imports/importRows';

const TITLE = 'Import people';

function ImportButton({rowGroups: {create, update, invalid}, ...buttonProps}) {
  const changeCount = create.length + update.length;
  return (
    <ActionButton
      {...buttonProps}
      label={
        changeCount > 0
          ? `Import ${formatPeopleCount(changeCount)}`
          : 'Nothing to import'
      }
      isDisabled={changeCount === 0 || invalid.length > 0}
    />
  );
}

export function ImportPeopleScreen() {
  const {
    file,
    preview,
    error,
    isImported,
    isBusy,
    chooseFile,
    previewFile,
    importFile,
  } = usePeopleImport();
  const rowGroups = useMemo(
    () => preview && groupImportRows(preview.rows),
    [preview],
  );

  if (isImported) {
    return <ImportResult title={TITLE} rowGroups={rowGroups} />;
  }
  const fileSection = file && (
    <ListSection>
      <ListRow
        icon="file-text"
        title={file.name}
        subtitle={preview && formatCount(preview.rows.length, 'row')}
        trailing={
          <TextAction label="Change" isDisabled={isBusy} onPress={chooseFile} />
        }
      />
    </ListSection>
  );
  if (preview) {
    return (
      <ScreenLayout
        title={TITLE}
        isScrollable={false}
        footer={
          <ImportButton
            rowGroups={rowGroups}
            isBusy={isBusy}
            onPress={importFile}
          />
        }>
        <ImportPreview
          preview={preview}
          rowGroups={rowGroups}
          header={fileSection}
          onRefresh={() => previewFile()}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={TITLE}
      footer={
        !file && (
          <ActionButton
            icon="upload"
            label="Choose a file"
            onPress={chooseFile}
          />
        )
      }>
      {!error && <OfflineBanner message="Importing needs a connection." />}
      {fileSection ?? <ImportIntroduction />}
      {file && !error && <Spinner />}
      {error && <PreviewFailure error={error} onRetry={previewFile} />}
    </ScreenLayout>
  );
}
