const MAX_LABEL_LENGTH = 60;

/** The runs of ASCII letters and digits in `text`, in lower case: every header and every disk takes them. */
function splitIntoFileNameWords(text) {
  const unaccentedText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return unaccentedText.match(/[a-z0-9]+/g) ?? [];
}

/** What a file name keeps of a user's text, such as a title. It can be empty. */
export function convertToFileNameLabel(text) {
  return splitIntoFileNameWords(text).join(' ').slice(0, MAX_LABEL_LENGTH);
}

/** The headers of a download. The name `Véhicules 2027-01-12` gives `vehicules-2027-01-12.csv`. */
export function buildAttachmentHeaders({ contentType, name, extension }) {
  const fileName = `${splitIntoFileNameWords(name).join('-')}.${extension}`;
  return { 'Content-Type': contentType, 'Content-Disposition': `attachment; filename="${fileName}"` };
}
