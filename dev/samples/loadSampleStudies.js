// Imports the sample pictures as studies, through the same path as a picked file.
import { Asset } from 'expo-asset';

import { writeTemporaryFile } from '../../src/studies/temporaryFiles';

// Oldest first.
const SAMPLES = [
  { name: 'Three pears', assetModule: require('./images/threePears.jpg') },
  { name: 'Evening river', assetModule: require('./images/eveningRiver.jpg') },
  { name: 'Misty ridges', assetModule: require('./images/mistyRidges.jpg') },
  { name: 'Blue jug and oranges', assetModule: require('./images/blueJug.jpg') },
];

export async function loadSampleStudies(store) {
  const { files } = store.services;
  for (const { name, assetModule } of SAMPLES) {
    const { uri, width, height } = Asset.fromModule(assetModule);
    // The dev server serves the asset. The store removes the file that it imports.
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    const pickedImage = { uri: await writeTemporaryFile(files, 'jpg', bytes), width, height };
    const studyId = await store.createStudy({ pickedImage, source: 'library', crop: null });
    await store.renameStudy(studyId, name);
  }
}
