// Listing, searching, renaming, deleting and selecting studies.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { device, listFileUris, pressControl, renderApp } from '../../../tests/support/phone';
import { longPressStudy } from '../../../tests/support/studyScreenActions';

const TWO_STUDIES = [{ name: 'Café terrace' }, { name: 'Harbor' }];

function listCardNames() {
  return screen
    .queryAllByRole('button', { name: /, Today$/ })
    .map((card) => card.props['aria-label'] ?? card.props.accessibilityLabel)
    .map((label) => label.replace(', Today', ''));
}

async function enterSearchQuery(query) {
  await pressControl('Search');
  await fireEvent.changeText(await screen.findByLabelText('Search by name'), query);
}

async function openRenameDialog(name) {
  await longPressStudy(name);
  await pressControl('Rename');
  return screen.findByLabelText('Study name');
}

describe('the grid', () => {
  test('lists the newest study first', async () => {
    await renderApp({ studies: TWO_STUDIES });
    await waitFor(() => expect(listCardNames()).toEqual(['Harbor', 'Café terrace']));
  });

  test('counts studies on the free tier', async () => {
    await renderApp({ studies: TWO_STUDIES });
    expect(await screen.findByText('2/20')).toBeOnTheScreen();
  });

  test('has no counter with Premium', async () => {
    await renderApp({ studies: TWO_STUDIES, isPremium: true });
    await screen.findByText('Harbor');
    expect(screen.queryByText('2/20')).toBeNull();
  });

  test('mounts only the cards near the top of a long library', async () => {
    await renderApp({ studyCount: 120, isPremium: true });
    await screen.findByText('Copy 119');
    expect(listCardNames().length).toBeLessThan(30);
  });
});

describe('search', () => {
  test('keeps the matching studies', async () => {
    await renderApp({ studies: TWO_STUDIES });
    await enterSearchQuery('cafe');
    await waitFor(() => expect(listCardNames()).toEqual(['Café terrace']));
  });

  test('says when nothing matches', async () => {
    await renderApp({ studies: TWO_STUDIES });
    await enterSearchQuery('tulip');
    expect(await screen.findByText('No matching studies')).toBeOnTheScreen();
  });

  test('shows every study again after Cancel', async () => {
    await renderApp({ studies: TWO_STUDIES });
    await enterSearchQuery('tulip');
    await pressControl('Cancel');
    await waitFor(() => expect(listCardNames()).toHaveLength(2));
  });
});

describe('renaming', () => {
  test('stores the trimmed name', async () => {
    const { restartApp } = await renderApp({ studies: [{ name: 'Harbor' }] });
    await fireEvent.changeText(await openRenameDialog('Harbor'), '  港 🎨  ');
    await pressControl('Save');
    await screen.findByText('港 🎨');
    await restartApp();
    await waitFor(() => expect(listCardNames()).toEqual(['港 🎨']));
  });

  test('refuses a 61st character', async () => {
    await renderApp({ studies: [{ name: 'Harbor' }] });
    await fireEvent.changeText(await openRenameDialog('Harbor'), 'a'.repeat(61));
    await screen.findByText('Use 60 characters or fewer.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps the typed name when the disk is full', async () => {
    await renderApp({ studies: [{ name: 'Harbor' }] });
    await fireEvent.changeText(await openRenameDialog('Harbor'), 'Lorient');
    device.availableByteCount = 0;
    await pressControl('Save');
    await screen.findByText('Not enough space to save');
    expect(screen.getByLabelText('Study name')).toHaveDisplayValue('Lorient');
  });
});

describe('deleting', () => {
  test('keeps the study when the confirmation is cancelled', async () => {
    await renderApp({ studies: [{ name: 'Harbor' }] });
    await longPressStudy('Harbor');
    await pressControl('Delete');
    await pressControl('Cancel');
    await waitFor(() => expect(listCardNames()).toEqual(['Harbor']));
  });

  test('removes every file of the study once confirmed', async () => {
    const { services } = await renderApp({ studies: [{ name: 'Harbor' }] });
    await longPressStudy('Harbor');
    await pressControl('Delete');
    await screen.findByText('Delete this study?');
    await pressControl('Delete');
    await screen.findByText('No studies yet');
    expect(listFileUris(services.files.documentUri)).toEqual([]);
  });
});

describe('selecting two studies', () => {
  test('opens Compare', async () => {
    await renderApp({ studies: TWO_STUDIES });
    await pressControl('Compare two studies');
    await pressControl('Harbor, Today', 'checkbox');
    await pressControl('Café terrace, Today', 'checkbox');
    expect(await screen.findByRole('heading', { name: 'Compare' })).toBeOnTheScreen();
  });

  test('offers every study after a search', async () => {
    await renderApp({ studies: TWO_STUDIES });
    await enterSearchQuery('harbor');
    await longPressStudy('Harbor');
    await pressControl('Compare with…');
    expect(await screen.findByRole('checkbox', { name: 'Café terrace, Today' })).toBeOnTheScreen();
  });

  test('starts from a long press with that study selected', async () => {
    await renderApp({ studies: TWO_STUDIES });
    await longPressStudy('Harbor');
    await pressControl('Compare with…');
    expect(await screen.findByRole('checkbox', { name: 'Harbor, Today' })).toBeChecked();
  });
});

describe('a full free library', () => {
  test('frees a slot through "Delete a study"', async () => {
    await renderApp({ studyCount: 20 });
    await pressControl('Import');
    await pressControl('Delete a study');
    await pressControl('Copy 19, Today');
    await pressControl('Delete');
    expect(await screen.findByText('19/20')).toBeOnTheScreen();
  });

  test('continues to the picker after "Go Premium" succeeds', async () => {
    await renderApp({ studyCount: 20 });
    await pressControl('Import');
    await pressControl('Go Premium');
    await pressControl('Unlock for €7.99');
    await waitFor(() => expect(device.pickerLaunches).toEqual(['library']));
  });

  test('still opens studies beyond the twentieth', async () => {
    await renderApp({ studyCount: 22 });
    await pressControl('Copy 21, Today');
    expect(await screen.findByRole('heading', { name: 'Palette' })).toBeOnTheScreen();
  });
});

test('a damaged study shows its error message', async () => {
  const { services, restartApp } = await renderApp({ studies: [{ name: 'Harbor' }] });
  const recordUri = listFileUris(services.files.documentUri).find((uri) =>
    uri.endsWith('/study.json'),
  );
  await services.files.write(recordUri, '{"formatVersion":');
  await restartApp();
  await pressControl(/Can't be opened$/);
  expect(await screen.findByText("This study can't be opened")).toBeOnTheScreen();
});
