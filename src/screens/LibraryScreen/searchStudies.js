// Filters studies by name, ignoring case and accents.

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function normalizeText(text) {
  return text.normalize('NFD').replace(COMBINING_ACCENTS, '').replace(/[‘’]/g, "'").toLowerCase();
}

/** Keeps the studies whose name contains every word of `query`. */
export function searchStudies(studies, query) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return studies;
  return studies.filter((study) => {
    const name = normalizeText(study.name);
    return words.every((word) => name.includes(word));
  });
}
