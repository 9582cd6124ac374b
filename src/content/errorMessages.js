// What a painter reads for each StudyError and Billing error code.
import {
  FREE_STUDY_LIMIT,
  MAX_SOURCE_BYTE_COUNT,
  MAX_SOURCE_PIXEL_COUNT,
} from '../constants/limits';

const ERROR_MESSAGES = {
  unreadableFile: {
    title: "This file can't be read",
    detail: 'It may be damaged, or not a picture. Try another one.',
  },
  fileTooLarge: {
    title: 'This file is too large',
    detail: `Pictures can be up to ${MAX_SOURCE_BYTE_COUNT / 1e6} MB. Try a smaller copy.`,
  },
  tooManyPixels: {
    title: 'This picture is too large',
    detail: `Pictures can be up to ${MAX_SOURCE_PIXEL_COUNT / 1e6} megapixels. Try a smaller copy.`,
  },
  noSpace: {
    title: 'Not enough space to save',
    detail: 'Free up some storage on this device, then try again.',
  },
  analysisFailed: {
    title: "Couldn't analyse this image",
    detail: 'Your picture is still here. Try again.',
  },
  studyLimit: {
    title: 'Your library is full',
    detail: `The free version keeps ${FREE_STUDY_LIMIT} studies. Delete one to make room, or keep them all with Premium.`,
  },
  damagedStudy: {
    title: "This study can't be opened",
    detail: 'One of its files is damaged or missing. Your other studies are not affected.',
  },
  newerFormat: {
    title: 'This study needs a newer Underpaint',
    detail: 'Update the app to open it. The study has not been changed.',
  },
  cancelled: { title: 'Purchase cancelled', detail: 'You have not been charged.' },
  unavailable: {
    title: "The store can't be reached",
    detail: 'Check your connection, then try again.',
  },
  savePermissionDenied: {
    title: "Underpaint can't save to your photos",
    detail: 'Allow it to add photos in Settings, or use Share instead.',
  },
};

const UNEXPECTED_ERROR_MESSAGE = { title: 'Something went wrong', detail: 'Please try again.' };

/** Returns `{ title, detail }` for any thrown value with an optional `code`. */
export function getErrorMessage(error) {
  return ERROR_MESSAGES[error.code] ?? UNEXPECTED_ERROR_MESSAGE;
}
