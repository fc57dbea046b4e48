import '@/context/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { getRainHistory } from '@/domain/weather/rainHistory';
import { createCellWeather, createColumn } from '@/test/support/weatherFactory';

import { RainChart } from '../RainChart';

function renderBars(precipMm) {
  render(<RainChart days={getRainHistory(createCellWeather({ precipMm })).days} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 272 } } });
  return screen.getAllByTestId(/^bar-chart-bar/);
}

test('bar heights are proportional to the rain', () => {
  const [firstBar, secondBar] = renderBars(createColumn(10, { [-14]: 30 }));
  expect(firstBar.props.height / secondBar.props.height).toBeCloseTo(3);
});

test('a day without a value has no bar', () => {
  expect(renderBars(createColumn(2, { [-3]: null }))).toHaveLength(13);
});
