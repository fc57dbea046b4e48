import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LatinName } from '@/components/species/LatinName';
import { SpeciesPicture } from '@/components/species/SpeciesPicture';
import { AppText, Banner, Card, Column, Icon, ProgressBar, Row, Touchable } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import type { IdentificationCandidate } from '@/domain/identify/types';
import type { Species } from '@/domain/species/types';
import { openSpeciesDetail } from '@/hooks/species/openSpeciesDetail';
import { useSpecies } from '@/hooks/species/useSpecies';
import { useSpeciesText } from '@/hooks/species/useSpeciesText';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

import { DangerousLookAlikes } from './DangerousLookAlikes';
import { HazardTag } from './HazardTag';

interface CandidateProps {
  candidate: IdentificationCandidate;
}

export function CandidateCard({ candidate }: CandidateProps) {
  const species = useSpecies(candidate.speciesId);
  return (
    <Card role="listitem">
      {species ? (
        <RecordedCandidate candidate={candidate} species={species} />
      ) : (
        <UnknownCandidate candidate={candidate} />
      )}
    </Card>
  );
}

/** Omits the caution tags, because "Poisonous raw" implies that cooking makes the find safe. */
function RecordedCandidate({ candidate, species }: CandidateProps & { species: Species }) {
  const text = useSpeciesText()(species);
  return (
    <>
      <Touchable role="link" onPress={() => openSpeciesDetail(species.id)} style={styles.link}>
        <SpeciesPicture species={species} style={styles.picture} />
        <Row>
          <Column fill>
            <Row wrap>
              <AppText variant="heading">{text.commonName}</AppText>
              <HazardTag hazard={candidate.hazard} />
            </Row>
            <LatinName species={species} variant="caption" />
          </Column>
          <Icon name="chevron-forward" size={18} />
        </Row>
      </Touchable>
      <ConfidenceBar candidate={candidate} />
      <AppText variant="caption">{text.habitat}</AppText>
      <DangerousLookAlikes species={species} />
    </>
  );
}

function UnknownCandidate({ candidate }: CandidateProps) {
  const { t } = useTranslation('identify');
  return (
    <>
      <Row wrap>
        <AppText variant="heading" italic>
          {candidate.name}
        </AppText>
        <HazardTag hazard={candidate.hazard} />
      </Row>
      <ConfidenceBar candidate={candidate} />
      <Banner
        tone="warning"
        icon="help-circle"
        title={t('candidate.unknownTitle')}
        message={t('candidate.unknownMessage')}
      />
    </>
  );
}

function ConfidenceBar({ candidate: { confidence } }: CandidateProps) {
  const { t } = useTranslation('identify');
  const { colors } = useTheme();
  const label = t('candidate.confidence', {
    percent: useFormatter().formatPercent(confidence * 100),
  });
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      <ProgressBar value={confidence} max={1} label={label} color={colors.border} />
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { gap: spacing.md },
  picture: { height: 150, borderRadius: radii.row },
});
