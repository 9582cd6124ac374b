// Filters studies by name, ignoring case and accents.

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function normalizeText(text) {
  return text.normalize('NFD').replace(COMBINING_ACCENTS, '').replace(/[‘’]/g, "'").toLowerCase();
}

// Keyed by summary, so that a keystroke does not normalize every name again.
const normalizedNames = new WeakMap();

function getNormalizedName(study) {
  if (!normalizedNames.has(study)) normalizedNames.set(study, normalizeText(study.name));
  return normalizedNames.get(study);
}

/** Keeps the studies whose name contains every word of `query`. */
export function searchStudies(studies, query) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return studies;
  return studies.filter((study) => {
    const name = getNormalizedName(study);
    return words.every((word) => name.includes(word));
  });
}
