import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, OfflineBanner } from '@/components/ui';
import { getErrorCode } from '@/domain/errorCode';
import { openSpecimenEntry } from '@/hooks/identify/openSpecimenEntry';
import type { Specimen } from '@/hooks/identify/specimen';
import { useAnalysis } from '@/hooks/identify/useAnalysis';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';

import { IdentifyPage } from './IdentifyPage';
import { ProgressPage } from './ProgressPage';
import { ResultPage } from './ResultPage';

interface AnalysisFlowProps {
  userId: string;
  /** Null while there are no photos to analyse. */
  specimen: Specimen | null;
  subtitle?: string;
  titleAction: ReactNode;
  /** The photos, shown before the analysis and after a failure. */
  children: ReactNode;
}

export function AnalysisFlow({
  userId,
  specimen,
  subtitle,
  titleAction,
  children,
}: AnalysisFlowProps) {
  const { t } = useTranslation(['identify', 'common']);
  const isOnline = useIsOnline();
  const { state, startAnalysis, resetAnalysis } = useAnalysis(userId, specimen?.fileKeys ?? []);

  if (specimen && state.status === 'done') {
    return (
      <ResultPage
        specimen={specimen}
        response={state.response}
        titleAction={titleAction}
        onChangePhotos={resetAnalysis}
      />
    );
  }
  if (specimen && (state.status === 'uploading' || state.status === 'analysing')) {
    return <ProgressPage fileKeys={specimen.fileKeys} progress={state} />;
  }

  const hasFailed = state.status === 'failed';
  const analyseButton = (
    <Button
      icon={hasFailed ? 'refresh' : 'scan'}
      label={hasFailed ? t('common:actions.retry') : t('analyse')}
      disabled={!specimen || !isOnline}
      onPress={startAnalysis}
    />
  );
  const saveButton = specimen?.source === 'draft' && (
    <Button
      variant={isOnline ? 'link' : 'primary'}
      label={t('saveUnidentified')}
      onPress={() => openSpecimenEntry(specimen)}
    />
  );
  return (
    <IdentifyPage subtitle={subtitle} titleAction={titleAction} actions={analyseButton}>
      <OfflineBanner message={t(`offline.${specimen?.source ?? 'draft'}`)} />
      {!isOnline && saveButton}
      {isOnline && hasFailed && <FailureBanner error={state.error} />}
      {children}
      <AppText variant="caption" centered>
        {t('disclosure')}
      </AppText>
      {isOnline && saveButton}
    </IdentifyPage>
  );
}

function FailureBanner({ error }: { error: unknown }) {
  const { t } = useTranslation('identify');
  const getErrorMessage = useErrorMessage();
  const messagesByCode: Partial<Record<string, string>> = {
    'resource-exhausted': t('errors.dailyLimit'),
    unavailable: t('errors.noAnswer'),
  };
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      title={t('errors.title')}
      message={messagesByCode[getErrorCode(error)] ?? getErrorMessage(error)}
    />
  );
}
