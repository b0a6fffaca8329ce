import { fireEventAsync, screen } from '@testing-library/react-native';
import { BarChart, LineChart } from '../../app/src/components/index.js';
import { seriesColors } from '../../app/src/constants/theme.js';
import { renderPushedScreen } from '../support/screens/renderPushedScreen.js';

const moveCursorToFirstValue = async () => {
  const plot = screen.getByRole('adjustable');
  await fireEventAsync(plot, 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  await fireEventAsync(plot, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
};

test('LineChart reads out the point under the cursor', async () => {
  const points = [
    { x: 3, y: 12.5 },
    { x: 4, y: 14 },
  ];
  await renderPushedScreen(() => <LineChart title="Speed" points={points} />);
  await moveCursorToFirstValue();
  expect(screen.getByText('12.5 · 3')).toBeVisible();
});

test('LineChart shows its empty message when every point is a gap', async () => {
  await renderPushedScreen(() => (
    <LineChart points={[{ x: 0, y: null }]} emptyMessage="No motion data" />
  ));
  expect(screen.getByText('No motion data')).toBeVisible();
});

test('a stacked BarChart reads out the total of the selected group', async () => {
  const series = ['feed', 'vet'].map((key, index) => ({
    key,
    label: key,
    color: seriesColors[index],
  }));
  const groups = [{ label: 'Jan', values: { feed: 30, vet: 12 } }];
  await renderPushedScreen(() => <BarChart series={series} groups={groups} />);
  await moveCursorToFirstValue();
  expect(screen.getByText('42 · Jan')).toBeVisible();
});
