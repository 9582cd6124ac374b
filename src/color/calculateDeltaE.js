// The CIEDE2000 difference between two CIELAB D65 colors.
import { differenceCiede2000 } from 'culori/fn';

import { createLabColor } from './conversions';

const calculateDifference = differenceCiede2000();

export const calculateDeltaE = (firstLab, secondLab) =>
  calculateDifference(createLabColor(firstLab), createLabColor(secondLab));
