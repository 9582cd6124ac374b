// Browsing Learn, and opening it at an entry.
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { listFlatColors } from '../../../tests/support/imagePixels';
import { pressControl, renderApp, waitForDrawing } from '../../../tests/support/phone';
import { renderStudy } from '../../../tests/support/studyScreenActions';
import { MODE_LESSONS } from '../../content/learn/modeLessons';

async function renderLearn() {
  await renderApp();
  await pressControl('Learn');
}

test('lists 6 modes, 7 harmonies and 10 guides, all closed', async () => {
  await renderLearn();
  expect(await screen.findAllByRole('button', { expanded: false })).toHaveLength(23);
});

test('an open entry has its text and a drawn illustration', async () => {
  const { caption, definition, reading, exercise } = MODE_LESSONS.values;
  await renderLearn();
  await pressControl('Values');
  for (const text of [definition, reading, exercise]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  const illustration = screen.getByRole('img', { name: caption });
  expect(listFlatColors(await waitForDrawing(illustration))).toHaveLength(3);
});

test('opening an entry closes the other, so that one canvas is live', async () => {
  await renderLearn();
  await pressControl('Triadic');
  await pressControl('Framing');
  expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName('Framing');
  expect(screen.getAllByRole('img')).toHaveLength(1);
});

test('pressing an open entry closes it', async () => {
  await renderLearn();
  await pressControl('Symmetry');
  await pressControl('Symmetry');
  expect(screen.queryByText('Try this')).toBeNull();
});

test('opening an entry scrolls it to the top, once', async () => {
  await renderLearn();
  await pressControl('Framing');
  ScrollView.prototype.scrollTo.mockClear();
  for (const y of [1500, 1600]) {
    await fireEvent(screen.getByTestId('lesson-framing'), 'layout', {
      nativeEvent: { layout: { y } },
    });
  }
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 1496, animated: true }]]);
});

test('the Study screen opens it at the current mode, without an animated scroll', async () => {
  await renderStudy({ modeLabel: 'Temperature' });
  ScrollView.prototype.scrollTo.mockClear();
  await pressControl('How to read temperature', 'link');
  expect(await screen.findByRole('button', { expanded: true })).toHaveAccessibleName('Temperature');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(
    expect.objectContaining({ animated: false }),
  );
});
