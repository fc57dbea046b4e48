import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, Column, Icon, Row } from '@/components/ui';
import type { Taxon } from '@/domain/identify/types';
import { useTaxonName } from '@/hooks/identify/useTaxonName';
import { useTheme } from '@/hooks/useTheme';

const MAX_NAMED_TAXA = 4;

export function DangerWarning({ dangerousTaxa }: { dangerousTaxa: Taxon[] }) {
  const { t } = useTranslation('identify');
  const { danger, onDanger } = useTheme().colors;
  const getTaxonName = useTaxonName();
  return (
    <Card role="alert" aria-live="assertive" style={{ backgroundColor: danger }}>
      <Row>
        <Icon name="skull" size={26} color={onDanger} />
        <AppText variant="heading" color={onDanger}>
          {t('danger.title')}
        </AppText>
      </Row>
      <Column gap="xs">
        <AppText color={onDanger}>
          {t(dangerousTaxa.length > 0 ? 'danger.named' : 'danger.unnamed')}
        </AppText>
        {dangerousTaxa.slice(0, MAX_NAMED_TAXA).map((taxon) => (
          <AppText key={taxon.name} variant="label" color={onDanger}>
            {t(`danger.taxon.${taxon.hazard ?? 'suspected'}`, { name: getTaxonName(taxon) })}
          </AppText>
        ))}
      </Column>
      <Button
        variant="dangerOutline"
        icon="medkit"
        label={t('danger.action')}
        onPress={() => router.navigate('/poisoning')}
      />
    </Card>
  );
}
