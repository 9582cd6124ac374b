// What a SkiaDrawing shows, and when it records and disposes its pictures.
import { observable } from '@legendapp/state';
import { Skia } from '@shopify/react-native-skia';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { readDrawing } from '../../tests/support/phone/readDrawing';
import { getPixel } from '../../tests/support/pixels';
import { SkiaDrawing } from './SkiaDrawing';

const SIZE = { width: 30, height: 20 };

const readColor = () => getPixel(readDrawing(screen.getByRole('img')), 0, 0);

function getPicture() {
  const [pictureElement] = screen.getByRole('img').queryAll(({ type }) => type === 'skPicture');
  return pictureElement.props.picture.get();
}

async function renderDrawing() {
  const color$ = observable('red');
  const draw = jest.fn((canvas) => canvas.drawColor(Skia.Color(color$.get())));
  const onRender = jest.fn();
  await render(
    <Profiler id="drawing" onRender={onRender}>
      <SkiaDrawing draw={draw} style={SIZE} accessibilityLabel="Swatch" />
    </Profiler>,
  );
  await waitFor(() => expect(readColor()).toEqual([255, 0, 0]));
  return { color$, draw, onRender };
}

test('draws at the size of its layout', async () => {
  const { draw } = await renderDrawing();
  expect(draw.mock.calls.map(([, size]) => size)).toEqual([SIZE]);
});

test('a deferred drawing is accessible at once and draws later', async () => {
  const draw = jest.fn((canvas) => canvas.drawColor(Skia.Color('red')));
  await render(<SkiaDrawing isDeferred draw={draw} style={SIZE} accessibilityLabel="Swatch" />);
  expect(screen.getByRole('img', { name: 'Swatch' })).toBeEmptyElement();
  await waitFor(() => expect(readColor()).toEqual([255, 0, 0]));
});

test('follows an observable without a React render', async () => {
  const { color$, onRender } = await renderDrawing();
  onRender.mockClear();
  color$.set('blue');
  await waitFor(() => expect(readColor()).toEqual([0, 0, 255]));
  color$.set('lime');
  await waitFor(() => expect(readColor()).toEqual([0, 255, 0]));
  expect(onRender).not.toHaveBeenCalled();
});

test('draws once for several changes within a frame', async () => {
  const { color$, draw } = await renderDrawing();
  ['black', 'white', 'blue'].forEach((color) => color$.set(color));
  await waitFor(() => expect(readColor()).toEqual([0, 0, 255]));
  expect(draw).toHaveBeenCalledTimes(2);
});

test('disposes a picture once it is replaced', async () => {
  const { color$ } = await renderDrawing();
  const disposePicture = jest.spyOn(getPicture(), 'dispose');
  color$.set('blue');
  await waitFor(() => expect(disposePicture).toHaveBeenCalledTimes(1));
  expect(readColor()).toEqual([0, 0, 255]);
});

test('disposes its picture and stops observing when it unmounts', async () => {
  const { color$, draw } = await renderDrawing();
  const disposePicture = jest.spyOn(getPicture(), 'dispose');
  await screen.unmount();
  color$.set('blue');
  await waitFor(() => expect(disposePicture).toHaveBeenCalledTimes(1));
  await new Promise(requestAnimationFrame);
  expect(draw).toHaveBeenCalledTimes(1);
});
