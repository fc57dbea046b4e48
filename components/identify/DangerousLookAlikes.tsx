import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Column, Divider, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getSpeciesHazard } from '@/domain/identify/hazard';
import { compareByDanger, isDangerous } from '@/domain/species/edibility';
import type { Species } from '@/domain/species/types';
import { useCatalog } from '@/hooks/species/useCatalog';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useTheme } from '@/hooks/useTheme';

import { HazardTag } from './HazardTag';

export function DangerousLookAlikes({ species }: { species: Species }) {
  const { t } = useTranslation('identify');
  const { colors } = useTheme();
  const { speciesById } = useCatalog();
  const getSpeciesText = useSpeciesText();
  const lookAlikes = species.lookAlikeIds
    .flatMap((id) => speciesById.get(id) ?? [])
    .filter(isDangerous)
    .sort(compareByDanger);
  if (lookAlikes.length === 0) return null;

  return (
    <>
      <Divider />
      <AppText variant="label" role="heading" color={colors.danger}>
        {t('candidate.lookAlikes')}
      </AppText>
      {lookAlikes.map((lookAlike) => {
        const name = getSpeciesText(lookAlike).commonName;
        const params = { firstId: species.id, secondId: lookAlike.id };
        return (
          <Column
            key={lookAlike.id}
            gap="xs"
            style={[styles.lookAlike, { borderLeftColor: colors.danger }]}
          >
            <Row wrap>
              <Column gap="xs" style={styles.name}>
                <AppText variant="label">{name}</AppText>
                <HazardTag hazard={getSpeciesHazard(lookAlike)} />
              </Column>
              <Button
                variant="link"
                label={t('candidate.compare')}
                aria-label={t('candidate.compareWith', { name })}
                onPress={() => router.push({ pathname: '/compare', params })}
                style={styles.link}
              />
            </Row>
            <AppText variant="caption" color={colors.text}>
              {getSpeciesText(species).lookAlikeDifferences[lookAlike.id]}
            </AppText>
          </Column>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  lookAlike: { borderLeftWidth: 3, paddingLeft: spacing.md },
  name: { flexGrow: 1, flexBasis: 130 },
  link: { paddingHorizontal: 0 },
});
