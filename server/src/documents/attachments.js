/** The runs of ASCII letters and digits in `text`, in lower case: every header and every disk takes them. */
export function splitIntoFileNameWords(text) {
  const unaccentedText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return unaccentedText.match(/[a-z0-9]+/g) ?? [];
}

/** The headers of a download. The name `Véhicules 2027-01-12` gives `vehicules-2027-01-12.csv`. */
export function buildAttachmentHeaders({ contentType, name, extension }) {
  const fileName = `${splitIntoFileNameWords(name).join('-')}.${extension}`;
  return { 'Content-Type': contentType, 'Content-Disposition': `attachment; filename="${fileName}"` };
}
