import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { EmptyState, IconIllustration } from '../../../components/ui/EmptyState';
import { UploadIcon } from '../../../components/ui/icons';
import { ProgressStatus } from '../../../components/ui/ProgressStatus';
import { Page } from '../../../components/ui/Screen';
import { Footnote } from '../../../components/ui/Section';
import { useServices } from '../../../hooks/runtime-context';
import { useProgressTask } from '../../../hooks/use-progress-task';
import { openFile } from '../../../lib/actions/open-file';
import { describeFileProblem } from '../../../lib/format/import-text';
import { FileProblem } from '../../../lib/import/file-text';
import type { ScreenProps } from '../../navigation/routes';
import { ImportPage } from './ImportPage';
import { RestorePage } from './RestorePage';

export function OpenFileScreen({ navigation }: ScreenProps<'OpenFile'>): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const {
    result: file,
    error,
    progress,
    start,
  } = useProgressTask(async (onProgress) => {
    const pickedFile = await files.pickFile();
    return pickedFile && openFile(pickedFile, onProgress);
  });
  const pageProps = { onExit: navigation.goBack, onDone: navigation.popToTop };
  if (file?.kind === 'backup') return <RestorePage {...pageProps} {...file} />;
  if (file?.kind === 'table')
    return <ImportPage {...pageProps} {...file} onChooseAnother={start} />;

  const footer =
    progress === null ? (
      <Button
        label={t(error ? 'importing.chooseAnother' : 'importing.chooseFile')}
        onPress={start}
      />
    ) : (
      <ProgressStatus label={t('importing.reading')} fraction={progress} />
    );
  return (
    <Page
      title={t('importing.title')}
      exit="back"
      onExit={navigation.goBack}
      footer={footer}
      scrollToTopOn={error}
    >
      {error && (
        <Banner
          tone="danger"
          title={t('importing.refusedTitle')}
          body={
            error instanceof FileProblem ? describeFileProblem(error) : t('importing.unreadable')
          }
        />
      )}
      <EmptyState
        illustration={<IconIllustration icon={UploadIcon} />}
        title={t('importing.introTitle')}
        body={t('importing.introBody')}
      >
        <Footnote align="center">{t('importing.columnsHint')}</Footnote>
      </EmptyState>
    </Page>
  );
}
