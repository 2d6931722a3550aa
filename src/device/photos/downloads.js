import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

const getPdfDirectory = () => new Directory(Paths.cache, 'report-pdfs');

async function removePdfs() {
  const directory = getPdfDirectory();
  if (directory.exists) directory.delete();
}

/** Opens the share sheet. The file stays until the next one, because Android reads it after this resolves. */
export async function sharePdf({ bytes, fileName, title }) {
  await removePdfs();
  const file = new File(getPdfDirectory(), fileName);
  file.create({ intermediates: true });
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}

/** Removes the cached photos and PDFs of the user who signs out. Never rejects. */
export async function clearDownloads() {
  await Promise.allSettled([removePdfs(), Image.clearMemoryCache(), Image.clearDiskCache()]);
}
