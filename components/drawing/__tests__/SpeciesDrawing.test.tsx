import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import type { DrawingTraits } from '@/domain/species/drawingTraits';

import { GradientDefinition } from '../GradientDefinition';
import { SpeciesDrawing } from '../SpeciesDrawing';

const TRAITS: DrawingTraits = {
  form: 'gilled',
  capShape: 'convex',
  capSurface: 'warty',
  decurrent: false,
  stemShape: 'bulbous',
  stemWidth: 'slender',
  stemLength: 'medium',
  stemSurface: 'smooth',
  ring: 'skirt',
  volva: 'belts',
  clustered: false,
  substrate: 'moss',
  colors: { cap: '#E8501F', capCenter: '#C01812', underside: '#FAF6EA', stem: '#FAF6EC' },
};

function listGradientIds() {
  return screen.UNSAFE_getAllByType(GradientDefinition).map((element) => element.props.id);
}

test('defines exactly the gradients that its paths reference', () => {
  render(<SpeciesDrawing traits={TRAITS} width={358} height={190} />);

  const references = screen
    .UNSAFE_getAllByType(Path)
    .map((element) => element.props.fill)
    .filter((fill) => fill.startsWith('url('));
  expect(new Set(references)).toEqual(new Set(listGradientIds().map((id) => `url(#${id})`)));
});

test('gives each instance its own gradient ids', () => {
  render(
    <>
      <SpeciesDrawing traits={TRAITS} width={56} height={56} />
      <SpeciesDrawing traits={TRAITS} width="100%" height={190} />
    </>,
  );

  const ids = listGradientIds();
  expect(new Set(ids).size).toBe(ids.length);
});
