// The stage, palette, easel tools, zoom and Premium modes of the Study screen.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { ScrollView } from 'react-native';

import { decodeImageFile, getChannelSpread, readColorAt } from '../../../tests/support/imagePixels';
import { drawShapes, drawStripes } from '../../../tests/support/inputImages';
import { device, goBack, pressControl, readFileBytes } from '../../../tests/support/phone';
import { readStudyView, renderStudy } from '../../../tests/support/studyScreenActions';
import { convertRgbToLab } from '../../color/conversions';
import { findNearestPigment, getPigment } from '../../color/pigments';

const RED = [200, 40, 30];
const BLUE = [30, 130, 200];
const LEFT = { x: 0.2, y: 0.4 };
const RIGHT = { x: 0.8, y: 0.4 };

function renderRedAndBlue(options) {
  return renderStudy({ image: drawStripes(['#C8281E', '#1E82C8']), ...options });
}

function waitForColor(position, expectedRgb) {
  return waitFor(() => expect(readColorAt(readStudyView(), position)).toEqual(expectedRgb));
}

function pressRedSwatch() {
  const { name } = getPigment(findNearestPigment(convertRgbToLab(RED)).pigmentId);
  return pressControl(new RegExp(`^${name}, `));
}

function waitForGrayAt(position) {
  return waitFor(() => expect(getChannelSpread(readColorAt(readStudyView(), position))).toBe(0));
}

describe('the stage', () => {
  test('shows the original while it is held, and the view again on release', async () => {
    await renderRedAndBlue({ modeLabel: 'Values' });
    await waitForGrayAt(LEFT);
    const picture = screen.getByRole('img', { name: /^Values view/ });
    await fireEvent(picture, 'longPress');
    await waitForColor(LEFT, RED);
    await fireEvent(picture, 'pressOut');
    await waitForGrayAt(LEFT);
  });

  test('has a spoken summary of the view', async () => {
    await renderRedAndBlue({ modeLabel: 'Temperature' });
    const name = 'Temperature view. 50% warm, 0% neutral, 50% cool.';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });
});

describe('Temperature', () => {
  test('shows the original with the overlay off', async () => {
    await renderRedAndBlue({ modeLabel: 'Temperature' });
    await waitFor(() => expect(readColorAt(readStudyView(), LEFT)).not.toEqual(RED));
    await pressControl('Overlay', 'switch');
    await waitForColor(LEFT, RED);
  });

  test('Relative finds a cooler part in an all-warm picture', async () => {
    await renderStudy({ image: drawStripes(['#D0501E', '#B09070']), modeLabel: 'Temperature' });
    await screen.findByText('100% warm');
    await pressControl('Relative', 'radio');
    expect(await screen.findByText('50% cooler')).toBeOnTheScreen();
  });
});

describe('the palette', () => {
  test('copies a hex code and confirms it', async () => {
    await renderRedAndBlue();
    await pressControl('Copy #C8281E');
    await screen.findByText('Copied #C8281E');
    expect(device.clipboardText).toBe('#C8281E');
  });

  test('gives a light haptic on copying', async () => {
    await renderRedAndBlue();
    const playImpact = jest.spyOn(requireNativeModule('ExpoHaptics'), 'impactAsync');
    await pressControl('Copy #C8281E');
    await waitFor(() => expect(playImpact).toHaveBeenCalledWith('light'));
  });

  test('dims everything but a tapped color', async () => {
    await renderRedAndBlue();
    await pressRedSwatch();
    await waitFor(() => expect(readColorAt(readStudyView(), RIGHT)).not.toEqual(BLUE));
    expect(readColorAt(readStudyView(), LEFT)).toEqual(RED);
  });

  test('scrolls the picture into view for a tapped color', async () => {
    await renderRedAndBlue();
    ScrollView.prototype.scrollTo.mockClear();
    await pressRedSwatch();
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
  });
});

describe('easel tools', () => {
  test('flip the picture', async () => {
    await renderRedAndBlue();
    await pressControl('Easel tools');
    await pressControl('Flip horizontally', 'switch');
    await goBack();
    await waitForColor(LEFT, BLUE);
  });

  test('draw a grid line at a division', async () => {
    await renderRedAndBlue();
    const firstDivision = { x: 0.25, y: 0.4 };
    await waitForColor(firstDivision, RED);
    await pressControl('Easel tools');
    await pressControl('Transfer grid', 'switch');
    await goBack();
    await waitFor(() => expect(readColorAt(readStudyView(), firstDivision)).not.toEqual(RED));
  });

  test('stop at two divisions', async () => {
    await renderRedAndBlue();
    await pressControl('Easel tools');
    await pressControl('Transfer grid', 'switch');
    await pressControl('Fewer divisions');
    await pressControl('Fewer divisions');
    await screen.findByText('2 × 2');
    expect(screen.getByRole('button', { name: 'Fewer divisions' })).toBeDisabled();
  });
});

describe('zoom', () => {
  async function openZoom() {
    await pressControl('Zoom');
    await screen.findByRole('button', { name: 'Close zoom' });
  }

  test('shows the flipped view', async () => {
    await renderRedAndBlue();
    await pressControl('Easel tools');
    await pressControl('Flip horizontally', 'switch');
    await goBack();
    await openZoom();
    const [viewerImage] = screen.container.queryAll(({ props }) =>
      props.source?.uri?.includes('/cache/'),
    );
    const zoomImage = await decodeImageFile(readFileBytes(viewerImage.props.source.uri));
    const [red, , blue] = readColorAt(zoomImage, LEFT);
    expect(blue).toBeGreaterThan(red);
  });

  test('keeps the screen awake only while it is open', async () => {
    await renderRedAndBlue();
    await openZoom();
    await waitFor(() => expect(device.keepAwakeTags.size).toBe(1));
    await pressControl('Close zoom');
    await waitFor(() => expect(device.keepAwakeTags.size).toBe(0));
  });
});

describe('Premium modes', () => {
  const CENTERED_DISC = `<rect width="100" height="100" fill="#DDD"/>
    <ellipse cx="50" cy="50" rx="15" ry="20" fill="#202020"/>`;

  test('Composition draws the guide that is tapped', async () => {
    await renderStudy({ image: drawShapes(CENTERED_DISC), isPremium: true });
    await pressControl('Composition', 'tab');
    await pressControl(/^Symmetry, \d+%/, 'radio');
    const name = /^Composition view\. Symmetry/;
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  test.each([
    ['Composition', 'No strong guide found'],
    ['Contrast', 'No strong contrast found'],
  ])('%s says when a flat picture has nothing to show', async (modeLabel, message) => {
    await renderStudy({ image: drawStripes(['#808080']), isPremium: true, modeLabel });
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('Contrast lists its rings', async () => {
    await renderStudy({ image: drawShapes(CENTERED_DISC), isPremium: true, modeLabel: 'Contrast' });
    expect(await screen.findByLabelText(/^Ring 1, .*\d+%$/)).toBeOnTheScreen();
  });

  test('a stored Premium preference shows nothing on the free tier', async () => {
    const { store } = await renderRedAndBlue();
    await goBack();
    await store.updatePrefs({ lastMode: 'contrast' });
    await pressControl('Subject, Today');
    expect(await screen.findByRole('img', { name: /^Original view/ })).toBeOnTheScreen();
  });
});

test('going back closes a sheet and keeps the study open', async () => {
  await renderRedAndBlue();
  await pressControl('More actions');
  await screen.findByRole('button', { name: 'Rename' });
  await goBack();
  expect(await screen.findByRole('heading', { name: 'Palette' })).toBeOnTheScreen();
});

test('deleting returns to the Library', async () => {
  await renderRedAndBlue();
  await pressControl('More actions');
  await pressControl('Delete');
  await screen.findByText('Delete this study?');
  await pressControl('Delete');
  expect(await screen.findByText('No studies yet')).toBeOnTheScreen();
});

test('a panel opens Learn at its mode', async () => {
  await renderRedAndBlue({ modeLabel: 'Saturation' });
  await pressControl('How to read saturation', 'link');
  expect(
    await screen.findByRole('button', { name: /^Saturation/, expanded: true }),
  ).toBeOnTheScreen();
});
