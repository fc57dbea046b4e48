import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, Column, Icon, Row } from '@/components/ui';
import { lightTheme } from '@/constants/theme';
import type { Taxon } from '@/domain/identify/types';
import { useTaxonName } from '@/hooks/identify/useTaxonName';

const MAX_NAMED_TAXA = 4;
// The dark theme's danger color is pink, and this warning must be red in both themes.
const { danger, onDanger } = lightTheme.colors;

export function DangerWarning({ dangerousTaxa }: { dangerousTaxa: Taxon[] }) {
  const { t } = useTranslation('identify');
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
